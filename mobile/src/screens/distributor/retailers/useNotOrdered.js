import { holidayOn } from '@rules/planning/holidays';
import { isCountedOrder } from '@rules/order-status';
import { dayOf } from '@rules/slots';
import { useUser } from '@/hooks/useUser';
import { useCalendar } from '@/store/api/calendar';
import { useDayOrders } from '@/store/api/orders';
import { useReminders } from '@/store/api/reminders';
import { together } from '@/store/partners';
import { useOrderingDate, useShops } from '@/store/shops';
import { matchingShops } from '../order-for-shop/matchingShops';
import { isNamed } from '../rounds/roundBook';

function hasOrdered({ orders, entries }, date) {
  const waiting = entries.filter(({ state }) => state === 'waiting').map(({ order }) => order);
  return [...orders.filter(isCountedOrder), ...waiting].some(({ deliveryDate }) => deliveryDate === date);
}

/**
 * A query of the Shops on a `round` from which nothing is coming on a `date`, each with its `remindedAt`. An order that
 * waits to sync counts. The date is the one `asked` for while that can be ordered, or else the one now being ordered for.
 * `shown` are those that match the search. `onHoliday` and `standing` count the shops that are left out for those reasons.
 */
export function useNotOrdered({ notOrderedFor: asked, book, round, search }) {
  const calendar = useCalendar(useUser().uid).data;
  const orderingDate = useOrderingDate();
  const date = calendar && dayOf(calendar, asked) ? asked : orderingDate;
  const shops = useShops();
  const orders = useDayOrders(date, { skip: !date });
  // The list does not wait for these, so that it opens without a signal.
  const reminders = useReminders(date, { skip: !date });
  const { reminded = [], standing = [] } = reminders.data ?? {};
  const remindedAt = new Map(reminded.map(({ retailerUid, createdAt }) => [retailerUid, createdAt]));
  const expected = new Set(standing);

  const without = book.on(
    round,
    (shops.data ?? [])
      .filter((shop) => !hasOrdered(shop, date))
      .map((shop) => ({ ...shop, retailerUid: shop.uid, remindedAt: remindedAt.get(shop.uid) })),
  );
  const trading = without.filter((shop) => !holidayOn(shop.holidays, date));
  const missing = trading.filter((shop) => !expected.has(shop.uid));
  const query = together(
    date ? [shops, orders] : [shops],
    isNamed(round) ? [...missing].sort(book.byStop) : missing,
  );
  return {
    ...query,
    refetch: () => Promise.all([query.refetch(), date && reminders.refetch()]),
    shown: matchingShops(query.data ?? [], search),
    date,
    calendar,
    onHoliday: without.length - trading.length,
    standing: trading.length - missing.length,
  };
}
