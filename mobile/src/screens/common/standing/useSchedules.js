import { indexItems } from '@rules/order-lines';
import { useCalendar } from '@/store/api/calendar';
import { useConnections } from '@/store/api/connections';
import { useItems } from '@/store/api/items';
import { useUpcomingOrders } from '@/store/api/orders';
import { useStandingOrders } from '@/store/api/standingOrders';

/**
 * A shop's standing orders with one distributor, as a query whose data is `{ standingOrders, inputs }`.
 * `inputs` is the ScheduleInputs of rules/schedule.js.
 * All of it is cached, so days can be looked at offline.
 */
export function useSchedules(distributorUid) {
  const skip = !distributorUid;
  const standingOrders = useStandingOrders();
  const connections = useConnections();
  const orders = useUpcomingOrders();
  const calendar = useCalendar(distributorUid, { skip });
  const isTheirs = (each) => each.distributorUid === distributorUid;
  const connected = connections.data?.find(isTheirs)?.status === 'accepted';
  const items = useItems(distributorUid, { skip: !connected });

  const needed = [standingOrders, connections, orders, !skip && calendar, connected && items].filter(Boolean);
  const isReady = !skip && needed.every((query) => query.data !== undefined);
  return {
    data: isReady
      ? {
          standingOrders: standingOrders.data.filter(isTheirs),
          inputs: {
            calendar: calendar.data,
            itemsById: indexItems(items.data ?? []),
            orders: orders.data.filter(isTheirs),
            connected,
          },
        }
      : undefined,
    error: needed.find((query) => query.error)?.error,
    refetch: () => needed.map((query) => query.refetch()),
  };
}

/** As `useSchedules`, with the one `standingOrder` added. The data is null once it has been deleted. */
export function useSchedule(standingOrderId) {
  const { data: all } = useStandingOrders();
  const standingOrder = all?.find(({ id }) => id === standingOrderId);
  const query = useSchedules(standingOrder?.distributorUid);
  return { ...query, data: all && !standingOrder ? null : query.data && { ...query.data, standingOrder } };
}
