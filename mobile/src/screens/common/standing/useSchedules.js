import { isListedShop } from '@rules/listed-shops';
import { indexItems } from '@rules/order-lines';
import { withoutOwnHours } from '@rules/slots';
import { useQueue } from '@/hooks/useQueue';
import { useUser } from '@/hooks/useUser';
import { useCalendar } from '@/store/api/calendar';
import { useConnections } from '@/store/api/connections';
import { useHolidays } from '@/store/api/holidays';
import { useItems } from '@/store/api/items';
import { useUpcomingOrders } from '@/store/api/orders';
import { useStandingOrder, useStandingOrders } from '@/store/api/standingOrders';
import { queuePartsOf } from '@/store/partners';
import { partnerOf } from '@/store/queue/entries';

/**
 * A query whose data is the ScheduleInputs (rules/planning/schedule.js) of this account and one other party: a shop names
 * the `distributorUid`, and a distributor the `retailerUid`. All of it is cached, so days can be looked at offline.
 */
export function useScheduleInputs(party) {
  const user = useUser();
  const isShop = user.role === 'retailer';
  const distributorUid = isShop ? party?.distributorUid : user.uid;
  const retailerUid = isShop ? undefined : party?.retailerUid;
  const skip = isShop ? !distributorUid : !retailerUid;
  const standingOrders = useStandingOrders(retailerUid, { skip });
  const orders = useUpcomingOrders(retailerUid, { skip });
  const holidays = useHolidays(retailerUid, { skip });
  const calendar = useCalendar(distributorUid, { skip });
  const connections = useConnections(undefined, { skip: !isShop });
  const isTheirs = (each) => each.distributorUid === distributorUid;
  const connected = !isShop || connections.data?.find(isTheirs)?.status === 'accepted';
  const items = useItems(distributorUid, { skip: !connected });
  const otherUid = retailerUid ?? distributorUid;
  const entries = useQueue().filter((entry) => entry.order && partnerOf(entry).uid === otherUid);

  const queries = [standingOrders, orders, holidays, calendar, isShop && connections, connected && items];
  const needed = skip ? [] : queries.filter(Boolean);
  const isReady = !skip && needed.every((query) => query.data !== undefined);
  return {
    data: isReady
      ? {
          calendar: retailerUid && isListedShop(retailerUid) ? withoutOwnHours(calendar.data) : calendar.data,
          itemsById: indexItems(items.data ?? []),
          orders: orders.data.filter(isTheirs),
          standingOrders: standingOrders.data.filter(isTheirs),
          holidays: holidays.data,
          connected,
          ...queuePartsOf(entries),
        }
      : undefined,
    error: needed.find((query) => query.error)?.error,
    refetch: () => needed.map((query) => query.refetch()),
  };
}

/**
 * A query whose data is `{ standingOrder, inputs }`. The data is null once the standing order has been deleted, or
 * is no longer this account's to change.
 */
export function useSchedule(standingOrderId) {
  const isShop = useUser().role === 'retailer';
  const isThis = ({ id }) => id === standingOrderId;
  const own = useStandingOrders(undefined, { skip: !isShop });
  // A distributor may have thousands, so it asks only whose this one is.
  const one = useStandingOrder(standingOrderId, { skip: isShop });
  const party = isShop ? own.data?.find(isThis) : one.data;
  const query = useScheduleInputs(party);

  const standingOrder = query.data?.standingOrders.find(isThis);
  const isGone = isShop ? own.data && !party : one.error?.code === 'not_found' || party?.listed === false;
  if (isGone || (query.data && !standingOrder)) return { ...query, data: null };
  if (!party) return { ...(isShop ? own : one), data: undefined };
  return { ...query, data: query.data && { standingOrder, inputs: query.data } };
}
