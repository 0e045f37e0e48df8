import { useUsualOrders } from '@/store/api/usualOrders';
import { farAboveRanges } from '@rules/usual';

const NONE = [];

function finderFor(usualOrders) {
  const rangesOf = new Map(usualOrders.map(({ retailerUid, ranges }) => [retailerUid, ranges]));
  return (order) =>
    order.status === 'pending' ? farAboveRanges(order.lines, rangesOf.get(order.retailerUid) ?? NONE) : NONE;
}

/**
 * `largeLinesOf(order)` gives the lines of a pending order of that date that are far above its shop's usual.
 * `load()` resolves to the same function once the usual quantities have come, or to null when they cannot.
 */
export function useLargeLines(date) {
  const { data, refetch } = useUsualOrders(date, { skip: !date });

  async function load() {
    const usualOrders = data ?? (await refetch()).data;
    return usualOrders ? finderFor(usualOrders) : null;
  }

  return { largeLinesOf: finderFor(data ?? NONE), load };
}
