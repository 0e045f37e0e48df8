import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { netChange } from '@/screens/common/orders/netChange';
import { useLargeLines } from '@/screens/common/orders/useLargeLines';
import { markListed, selectSeenVersions } from '@/store/seen';
import { isOpenOrder } from '@rules/order-status';

/**
 * Why an order needs a look.
 * @typedef {object} Marks
 * @property {?import('@/screens/common/orders/netChange').NetChange} change Since this phone last showed it.
 * @property {object[]} large Its lines that are far above the shop's usual.
 * @property {boolean} isNew It joined the list during this visit.
 * @property {?string} tag The word for its row.
 */

const tagOf = ({ change, large, isNew }) =>
  (change && 'Changed') || (large.length > 0 && 'Large') || (isNew && 'New') || null;

/**
 * Gives `marksOf(order)` for a date's `orders`. `loadMarks()` resolves to the same once the usual quantities
 * have come, or to null when they cannot.
 */
export function useMarks(date, orders, visit) {
  const dispatch = useDispatch();
  const focused = useIsFocused();
  const seen = useSelector((state) => selectSeenVersions(state, date));
  // Only pending orders are checked, so the usual quantities wait for those, and never hold up the list.
  const hasPending = orders?.some((order) => order.status === 'pending');
  const { largeLinesOf, load } = useLargeLines(hasPending ? date : undefined);

  const [first, setFirst] = useState(null);
  if (orders && first?.visit !== visit) setFirst({ visit, ids: new Set(orders.map(({ id }) => id)) });

  useEffect(() => {
    if (focused && orders) dispatch(markListed(orders));
  }, [dispatch, focused, orders]);

  const marksWith = (findLarge) => (order) => {
    const marks = {
      change: isOpenOrder(order) ? netChange(order, seen[order.id]) : null,
      large: findLarge(order),
      isNew: order.status === 'pending' && !first?.ids.has(order.id),
    };
    return { ...marks, tag: tagOf(marks) };
  };

  async function loadMarks() {
    const findLarge = await load();
    return findLarge && marksWith(findLarge);
  }

  return { marksOf: marksWith(largeLinesOf), loadMarks };
}
