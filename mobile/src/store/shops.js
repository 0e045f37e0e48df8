// Gathers the cached answers and the queue into one `Shop` for each shop that a distributor can order for.
import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isListedShop } from '@rules/listed-shops';
import { indexItems } from '@rules/order-lines';
import { calendarAt, nextMorning, withoutOwnHours } from '@rules/slots';
import { usualOf } from '@rules/usual';
import { calendarQueries, useCalendar } from './api/calendar';
import { connectionQueries, useConnections } from './api/connections';
import { holidayQueries, useHolidays } from './api/holidays';
import { itemQueries, useItems } from './api/items';
import { orderQueries, selectKnownOrders, useUpcomingOrders } from './api/orders';
import { roundQueries } from './api/rounds';
import { standingOrderQueries, useStandingOrders } from './api/standingOrders';
import { usualOrderQueries, useUsualOrders } from './api/usualOrders';
import { dataIn, selectAnswers } from './cache/slice';
import { newestOfEach, queuePartsOf, together } from './partners';
import { selectAllEntries } from './queue/slice';
import { selectServerMinute } from './server/clock';
import { selectIsOnline } from './server/reachability';
import { selectUid } from './session/slice';

/**
 * A Partner as a distributor has it. Its `calendar` is free of the distributor's own closing times, its `items` are
 * those on sale, and its `orders` are those that any cached answer holds.
 * @typedef {import('./partners').Partner & ShopFields} Shop
 * @typedef {object} ShopFields
 * @property {true} isShop
 * @property {boolean} listed
 * @property {string} [connectionId]
 * @property {?object} usual What `usualOf` makes of its orders.
 */

const NONE = [];

function groupedByShop(things, uidOf = (each) => each.retailerUid) {
  const groups = new Map(things.map((each) => [uidOf(each), []]));
  for (const each of things) groups.get(uidOf(each)).push(each);
  return groups;
}

const selectOwn = (endpoint) => (state) => endpoint.selectAnswer(state, selectUid(state));

const selectCalendar = createSelector(
  [selectOwn(calendarQueries.calendar), selectServerMinute],
  (calendar, now) => calendar && withoutOwnHours(calendarAt(calendar, now)),
);

const selectOrderingDate = (state) => selectCalendar(state) && nextMorning(selectCalendar(state));

const selectCatalogue = createSelector([selectOwn(itemQueries.items)], (items) => ({
  items: items?.filter((item) => item.active),
  itemsById: indexItems(items ?? NONE),
}));

// Without a signal since yesterday, what was usual then is good enough.
const selectUsualOrders = (state) =>
  usualOrderQueries.usualOrders.selectAnswer(state, selectOrderingDate(state)) ??
  Object.values(selectAnswers(state))
    .filter(({ endpointName }) => endpointName === usualOrderQueries.usualOrders.name)
    .at(-1)?.data;

const selectConnected = (state) => connectionQueries.connections.selectAnswer(state, 'accepted');

/** Gives `uidOf({ retailerUid })`. What this phone stored for a listed shop belongs to the account that it has joined. */
const selectUidFinder = createSelector([selectConnected], (connections = NONE) => {
  const joins = connections.flatMap(({ retailerUid, joinedFrom = NONE }) =>
    joinedFrom.map((uid) => [uid, retailerUid]),
  );
  const accounts = new Map(joins);
  return ({ retailerUid }) => accounts.get(retailerUid) ?? retailerUid;
});

const selectBook = createSelector(
  [
    selectAnswers,
    selectCalendar,
    selectCatalogue,
    selectUsualOrders,
    selectKnownOrders,
    selectAllEntries,
    selectUidFinder,
  ],
  (answers, calendar, catalogue, usualOrders, orders, queue, uidOf) => ({
    answers,
    uidOf,
    calendar,
    catalogue,
    usualOrders: groupedByShop(usualOrders ?? NONE),
    orders: groupedByShop(orders),
    entries: groupedByShop(
      queue.filter((entry) => entry.order),
      (entry) => uidOf(entry.order),
    ),
    holidays: groupedByShop(dataIn(answers, holidayQueries.holidays) ?? NONE),
    connections: groupedByShop(dataIn(answers, connectionQueries.connections, 'accepted') ?? NONE),
  }),
);

function gatherShop(book, named) {
  const uid = book.uidOf(named);
  const connection = book.connections.get(uid)?.[0];
  const party = connection ?? named;
  const orders = newestOfEach(book.orders.get(uid) ?? NONE);
  const standingOrders = dataIn(book.answers, standingOrderQueries.standingOrders, uid);
  return {
    isShop: true,
    uid,
    connectionId: connection?.id,
    listed: isListedShop(uid),
    name: party.retailerName,
    area: party.retailerArea,
    phone: party.retailerPhone,
    currency: party.currency,
    connected: Boolean(connection),
    complete: Boolean(book.calendar && book.catalogue.items && standingOrders),
    calendar: book.calendar,
    ...book.catalogue,
    usual: book.usualOrders.get(uid)?.[0] ?? usualOf(orders),
    orders,
    standingOrders: standingOrders ?? NONE,
    holidays: book.holidays.get(uid) ?? NONE,
    ...queuePartsOf(book.entries.get(uid) ?? NONE),
  };
}

const selectShops = createSelector([selectBook], (book) =>
  [...book.connections.values()].map(([connection]) => gatherShop(book, connection)),
);

/** Gives `shopFor(party)`, from the cache alone. A `{ retailerUid, retailerName, currency }` need not be connected. */
export function useShopFinder() {
  const book = useSelector(selectBook);
  return (party) => gatherShop(book, party);
}

/** The date that shops are now ordering for, once the calendar is known. */
export const useOrderingDate = () => useSelector(selectOrderingDate);

/** Keeps fresh all that ordering for any shop needs, and gives `data` as a query that has it once that has come. */
function useBookQueries(data) {
  const uid = useSelector(selectUid);
  const date = useOrderingDate();
  const usual = useUsualOrders(date, { skip: !date });
  useHolidays();
  // An order can be typed without the usual quantities, so only their first try is waited for.
  const isUsualSettled = useSelector(selectUsualOrders) || usual.error;
  const needed = [useCalendar(uid), useConnections('accepted'), useItems(uid)];
  return together(isUsualSettled ? needed : [...needed, usual], data);
}

/** A distributor's connected shops, by name. */
export const useShops = () => useBookQueries(useSelector(selectShops));

/** One Shop as a query. Its own orders and standing orders are fetched too, but not waited for. */
export function useShop(party) {
  const shop = useShopFinder()(party);
  useUpcomingOrders(shop.uid);
  useStandingOrders(shop.uid);
  return useBookQueries(shop);
}

/**
 * Fetches what a phoned order for that date needs, and resolves to whether it all came.
 * It does not subscribe, since these lists are long.
 */
const fetchBook = (date) => async (dispatch, getState) => {
  const fetch = (endpoint, arg) => dispatch(endpoint.initiate(arg, { subscribe: false }));
  // The usual orders cost the server most, and hardly move within a day.
  const hasUsual = usualOrderQueries.usualOrders.selectAnswer(getState(), date);
  const answers = await Promise.all([
    fetch(connectionQueries.connections, 'accepted'),
    fetch(itemQueries.items, selectUid(getState())),
    fetch(holidayQueries.holidays),
    fetch(roundQueries.stops),
    fetch(orderQueries.dayOrders, date),
    hasUsual ? {} : fetch(usualOrderQueries.usualOrders, date),
  ]);
  return !answers.some(({ error }) => error);
};

/** Gets ready to order without a signal: at launch, for each new date, and after a failure when the signal returns. */
export function useShopsReadyForOffline() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const date = useOrderingDate();
  const fetchedFor = useRef(null);
  calendarQueries.calendar.useQuerySubscription(useSelector(selectUid));

  useEffect(() => {
    if (!date || !isOnline || fetchedFor.current === date) return;
    fetchedFor.current = date;
    dispatch(fetchBook(date)).then((hasCome) => {
      if (!hasCome) fetchedFor.current = null;
    });
  }, [dispatch, date, isOnline]);
}
