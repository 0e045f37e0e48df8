// A supply is all that a shop has with one distributor; rules/usual-offer.js says what it holds.
import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { indexItems } from '@rules/order-lines';
import { calendarAt } from '@rules/slots';
import { compareNames } from '@rules/sorting';
import { ordersChanged, selectAnswer } from '../cache/slice';
import { callServer } from '../callServer';
import { selectServerMinute } from '../clock';
import { isUnsent } from '../queue/entries';
import { selectQueue } from '../queue/slice';
import { useCalendar } from './calendar';
import { useConnections } from './connections';
import { useItems } from './items';
import { useRecentOrders, useUpcomingOrders } from './orders';
import { useStandingOrders } from './standingOrders';

const NONE = [];

function supplyOf(party, answer, queue, now) {
  const { distributorUid: uid } = party;
  const isTheirs = (each) => each.distributorUid === uid;
  const connected = party.status === 'accepted';
  const [calendar, items, recent] = ['calendar', 'items', 'recentOrders'].map((name) => answer(name, uid));
  const [upcoming, standingOrders] = [answer('upcomingOrders'), answer('standingOrders')];
  // Both lists may hold an order, and its newest version counts.
  const orders = [...(recent ?? NONE), ...(upcoming ?? NONE).filter(isTheirs)].sort(
    (a, b) => a.version - b.version,
  );
  const entries = queue.filter((entry) => entry.order && isTheirs(entry.order));
  return {
    uid,
    name: party.distributorName,
    area: party.distributorArea,
    currency: party.currency,
    connected,
    // Nothing may be offered on the strength of a list that has not arrived.
    complete: Boolean(calendar && upcoming && standingOrders && (!connected || (items && recent))),
    calendar: calendar && calendarAt(calendar, now),
    items,
    itemsById: indexItems(items ?? NONE),
    orders: [...new Map(orders.map((order) => [order.id, order])).values()],
    standingOrders: (standingOrders ?? NONE).filter(isTheirs),
    entries,
    unsent: entries.filter(isUnsent).map((entry) => entry.order),
  };
}

const selectSupplies = createSelector(
  [(state) => state.cache, selectQueue, selectServerMinute],
  (cache, queue, now) => {
    const answer = (name, arg) => selectAnswer({ cache }, name, arg);
    const connections = answer('connections') ?? NONE;
    // Orders and standing orders outlast a connection, and stay on show.
    const dealings = [
      ...(answer('standingOrders') ?? NONE),
      ...queue.flatMap((entry) => entry.order ?? NONE),
      ...(answer('upcomingOrders') ?? NONE),
    ];
    const parties = new Map(dealings.map((each) => [each.distributorUid, each]));
    for (const connection of connections) {
      const { distributorUid, status } = connection;
      if (status === 'accepted' || parties.has(distributorUid)) parties.set(distributorUid, connection);
    }
    return [...parties.values()]
      .map((party) => supplyOf(party, answer, queue, now))
      .sort((a, b) => compareNames(a.name, b.name));
  },
);

/** Several queries as one, which has `data` once each has its own. */
const together = (queries, data) => ({
  data: queries.every((query) => query.data !== undefined) ? data : undefined,
  error: queries.find((query) => query.error && query.data === undefined)?.error,
  refetch: () => Promise.all(queries.map((query) => query.refetch())),
});

/** A shop's supplies by name. Their calendars, items and past orders are fetched by `useSupplyQueries`. */
export function useSupplies() {
  const queries = [useConnections(), useUpcomingOrders(), useStandingOrders()];
  return together(queries, useSelector(selectSupplies));
}

/** The supply of a `{ distributorUid, distributorName, currency }`: an empty one if all ties have ended. */
export const supplyFor = (supplies, party) =>
  supplies.find(({ uid }) => uid === party.distributorUid) ?? supplyOf(party, () => undefined, NONE);

/** Keeps one supply fresh, and gives it as a query. */
export function useSupplyQueries(supply) {
  const skip = !supply?.connected;
  const calendar = useCalendar(supply?.uid, { skip: !supply });
  const items = useItems(supply?.uid, { skip });
  const recent = useRecentOrders(supply?.uid, { skip });
  return together(skip ? NONE : [calendar, items, recent], supply);
}

/** Fetches an order that this phone has not heard of into every list that it belongs in. */
export const learnOfOrder = (id) => async (dispatch) => {
  const { data } = await dispatch(callServer({ path: `/orders/${id}` }));
  if (data) dispatch(ordersChanged([data]));
  return data;
};
