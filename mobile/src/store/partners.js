// Gathers the cached answers and the queue into one `Partner` for each distributor that a shop deals with.
import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { indexItems } from '@rules/order-lines';
import { calendarAt } from '@rules/slots';
import { compareNames } from '@rules/sorting';
import { calendarQueries, useCalendar } from './api/calendar';
import { connectionQueries, useConnections } from './api/connections';
import { holidayQueries, useHolidays } from './api/holidays';
import { itemQueries, useItems } from './api/items';
import { orderQueries, useRecentOrders, useUpcomingOrders } from './api/orders';
import { standingOrderQueries, useStandingOrders } from './api/standingOrders';
import { dataIn, selectAnswers } from './cache/slice';
import { isUnsent, partnerOf } from './queue/entries';
import { selectAllEntries } from './queue/slice';
import { selectServerMinute } from './server/clock';

/**
 * @typedef {object} Partner A trading partner, with all that this account has with it.
 * @property {string} uid
 * @property {string} name
 * @property {?string} area
 * @property {?string} phone
 * @property {string} currency
 * @property {boolean} connected Whether orders can be placed.
 * @property {boolean} complete Whether every list has arrived. Nothing is offered until then.
 * @property {object} [calendar] As of this minute.
 * @property {object[]} [items]
 * @property {Map<string, object>} itemsById
 * @property {object[]} orders The recent and the upcoming ones.
 * @property {object[]} standingOrders
 * @property {import('@rules/planning/schedule').Holiday[]} holidays The shop's, which hold with every distributor.
 * @property {import('./queue/entries').QueueEntry[]} entries Its orders and edits in the queue.
 * @property {import('./queue/entries').QueueEntry[]} allEntries Those, and the ones that have been sent.
 * @property {object[]} unsent The `order` of each entry that has not been sent.
 * @property {object[]} waiting Those of them that will go out by themselves.
 */

const NONE = [];

/** Several lists may hold an order, and its newest version counts. */
export const newestOfEach = (orders) => [
  ...new Map([...orders].sort((a, b) => a.version - b.version).map((order) => [order.id, order])).values(),
];

/** The fields of a Partner that come from its orders and edits in the queue. */
export const queuePartsOf = (entries) => ({
  entries: entries.filter(({ state }) => state !== 'sent'),
  allEntries: entries,
  unsent: entries.filter(isUnsent).map((entry) => entry.order),
  waiting: entries.filter(({ state }) => state === 'waiting').map((entry) => entry.order),
});

function gatherPartner(party, answers, queue, now) {
  const { distributorUid: uid } = party;
  const isTheirs = (each) => each.distributorUid === uid;
  const connected = party.status === 'accepted';
  const calendar = dataIn(answers, calendarQueries.calendar, uid);
  const items = dataIn(answers, itemQueries.items, uid);
  const recent = dataIn(answers, orderQueries.recentOrders, uid);
  const upcoming = dataIn(answers, orderQueries.upcomingOrders);
  const standingOrders = dataIn(answers, standingOrderQueries.standingOrders);
  const holidays = dataIn(answers, holidayQueries.holidays);
  return {
    uid,
    name: party.distributorName,
    area: party.distributorArea,
    phone: party.distributorPhone,
    currency: party.currency,
    connected,
    complete: Boolean(
      calendar && upcoming && standingOrders && holidays && (!connected || (items && recent)),
    ),
    calendar: calendar && calendarAt(calendar, now),
    items,
    itemsById: indexItems(items ?? NONE),
    orders: newestOfEach([...(recent ?? NONE), ...(upcoming ?? NONE).filter(isTheirs)]),
    standingOrders: (standingOrders ?? NONE).filter(isTheirs),
    holidays: holidays ?? NONE,
    ...queuePartsOf(queue.filter((entry) => entry.order && partnerOf(entry).uid === uid)),
  };
}

const selectPartners = createSelector(
  [selectAnswers, selectAllEntries, selectServerMinute],
  (answers, queue, now) => {
    const connections = dataIn(answers, connectionQueries.connections) ?? NONE;
    // Orders and standing orders outlast a connection, and stay on show.
    const ordered = [
      ...(dataIn(answers, standingOrderQueries.standingOrders) ?? NONE),
      ...queue.filter(({ state }) => state !== 'sent').flatMap((entry) => entry.order ?? NONE),
      ...(dataIn(answers, orderQueries.upcomingOrders) ?? NONE),
    ];
    const parties = new Map(ordered.map((each) => [each.distributorUid, each]));
    for (const connection of connections) {
      const { distributorUid, status } = connection;
      if (status === 'accepted' || parties.has(distributorUid)) parties.set(distributorUid, connection);
    }
    return [...parties.values()]
      .map((party) => gatherPartner(party, answers, queue, now))
      .sort((a, b) => compareNames(a.name, b.name));
  },
);

/** Several queries as one, which has `data` once each has its own. */
export const together = (queries, data) => ({
  data: queries.every((query) => query.data !== undefined) ? data : undefined,
  error: queries.find((query) => query.error && query.data === undefined)?.error,
  refetch: () => Promise.all(queries.map((query) => query.refetch())),
});

/** A shop's partners by name. Their calendars, items and past orders are fetched by `usePartnerQueries`. */
export function usePartners() {
  const queries = [useConnections(), useUpcomingOrders(), useStandingOrders()];
  // Ordering by hand does not wait for these.
  useHolidays();
  const partners = useSelector(selectPartners);
  const query = together(queries, partners);
  // What waits in the queue is shown even if the lists have never arrived.
  return partners.some(({ entries }) => entries.length > 0) ? { ...query, data: partners } : query;
}

/** The partner of a `{ distributorUid, distributorName, currency }`: an empty one if nothing is left with it. */
export const partnerFor = (partners, party) =>
  partners.find(({ uid }) => uid === party.distributorUid) ?? gatherPartner(party, {}, NONE);

/** Keeps one partner fresh, and gives it as a query. */
export function usePartnerQueries(partner) {
  const skip = !partner?.connected;
  const calendar = useCalendar(partner?.uid, { skip: !partner });
  const items = useItems(partner?.uid, { skip });
  const recent = useRecentOrders(partner?.uid, { skip });
  return together(skip ? NONE : [calendar, items, recent], partner);
}
