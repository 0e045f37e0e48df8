import { addListener, createSelector } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { adjustmentReason, statusAfterAdjusting } from '@rules/adjustments';
import { earliestToday } from '@rules/dates';
import { LIMITS } from '@rules/limits';
import { supplyRows } from '@rules/order-changes';
import { requestedLines } from '@rules/order-lines';
import { RECENT_ORDERS } from '@rules/usual';
import { ordersChanged } from '../cache/changes';
import { selectAnswers } from '../cache/slice';
import { callServer } from '../server/callServer';
import { selectServerMinute } from '../server/clock';
import { api, pagedList, whenAnswered, wholeList } from './base';
import { defineQueries, defineWrites } from './define';
import { newer, provisionallyMoved, withOrders } from './orderVersions';

async function moveInBatches({ orders, ...move }, _queryApi, _options, call) {
  const outcome = { moved: [], skipped: [] };
  for (let from = 0; from < orders.length; from += LIMITS.ordersPerMove) {
    const batch = orders.slice(from, from + LIMITS.ordersPerMove).map(({ id, version }) => ({ id, version }));
    const { data, error } = await call({
      method: 'POST',
      path: '/orders/status',
      body: { ...move, orders: batch },
    });
    if (error) return { error };
    outcome.moved.push(...data.moved);
    outcome.skipped.push(...data.skipped);
  }
  return { data: outcome };
}

// The list changes at once, however slow the signal.
function showAsMoved({ moved }, { orders, ...move }) {
  const ids = new Set(moved);
  const changed = orders.filter(({ id }) => ids.has(id));
  return ordersChanged(changed.map((order) => provisionallyMoved(order, move)));
}

function showAsAdjusted({ adjusted }, { orders, ...why }) {
  const ids = new Set(adjusted);
  const moveOf = (order) => ({
    status: statusAfterAdjusting(order, order.lines),
    reason: adjustmentReason(why),
  });
  return ordersChanged(
    orders.filter(({ id }) => ids.has(id)).map((order) => provisionallyMoved(order, moveOf(order))),
  );
}

// An order that was skipped is not as this phone has it.
const staleAfterMany = (outcome) =>
  outcome?.skipped.length === 0 ? ['OrderViews'] : ['Orders', 'OrderViews'];

const openOrdersOf = (itemId) => `/items/${encodeURIComponent(itemId)}/open-orders`;

const oneOrder = (id) => ({ path: `/orders/${encodeURIComponent(id)}` });

/** The options of a list that holds each order for which `belongs(order, arg)`. An order never leaves such a list. */
const orderList = (belongs) => ({
  providesTags: ['Orders'],
  ordersIn: (list) => list,
  patches: {
    [ordersChanged.type]: (list, orders, arg) =>
      withOrders(
        list,
        orders.filter((order) => belongs(order, arg)),
      ),
  },
});

// `ordersIn(data)` gives the orders that an answer holds, for `selectKnownOrders`.
const QUERIES = {
  upcomingOrders: {
    queryFn: wholeList((retailerUid, state) => ({
      path: '/orders',
      params: { retailerUid, from: earliestToday(selectServerMinute(state)) },
    })),
    ...orderList((order, retailerUid) => !retailerUid || order.retailerUid === retailerUid),
  },
  recentOrders: {
    query: (distributorUid) => ({ path: '/orders', params: { distributorUid, limit: RECENT_ORDERS } }),
    transformResponse: (page) => page.data,
    ...orderList((order, distributorUid) => order.distributorUid === distributorUid),
    // A shop needs every distributor's to order without a signal.
    keep: Infinity,
  },
  dayOrders: {
    queryFn: wholeList((date) => ({ path: '/orders', params: { date } })),
    ...orderList((order, date) => order.deliveryDate === date),
  },
  itemOrders: {
    queryFn: wholeList((itemId) => ({ path: openOrdersOf(itemId) })),
    ...orderList((order, itemId) => supplyRows(order).some((row) => row.itemId === itemId)),
    keep: 1,
  },
  itemIsOnOrder: {
    query: (itemId) => ({ path: openOrdersOf(itemId), params: { limit: 1 } }),
    transformResponse: (page) => page.data.length > 0,
    providesTags: ['OrderViews'],
  },
  order: {
    query: oneOrder,
    providesTags: ['Orders'],
    ordersIn: (order) => [order],
    patches: {
      [ordersChanged.type]: (known, orders) =>
        orders.filter(({ id }) => id === known.id).reduce(newer, known),
    },
  },
  history: {
    ...pagedList('/orders'),
    providesTags: ['OrderViews'],
    ordersIn: ({ pages }) => pages.flatMap((page) => page.data),
  },
  dashboard: {
    query: (date) => ({ path: '/dashboard', params: { date } }),
    providesTags: ['OrderViews', 'StandingOrders', 'Holidays', 'Items', 'Calendar'],
  },
  summary: { query: () => ({ path: '/summary' }), providesTags: ['OrderViews', 'Connections'] },
};

export const orderQueries = defineQueries(QUERIES);

const writes = defineWrites({
  moveOrder: {
    query: ({ id, ...body }) => ({ method: 'PATCH', path: `/orders/${id}/status`, body }),
    onQueryStarted: whenAnswered((order) => ordersChanged([order])),
    invalidatesTags: (_, error) => (error ? ['Orders', 'OrderViews'] : ['OrderViews']),
  },
  moveOrders: {
    queryFn: moveInBatches,
    onQueryStarted: whenAnswered(showAsMoved),
    invalidatesTags: staleAfterMany,
  },
  // Each of `orders` has the lines that it is to supply, and the version that was on show.
  adjustOrders: {
    query: ({ orders, ...why }) => ({
      method: 'POST',
      path: '/orders/adjust',
      body: {
        ...why,
        orders: orders.map(({ id, version, lines }) => ({ id, version, lines: requestedLines(lines) })),
      },
    }),
    onQueryStarted: whenAnswered(showAsAdjusted),
    invalidatesTags: staleAfterMany,
  },
});

export const useUpcomingOrders = orderQueries.upcomingOrders.useAnswer;
export const useRecentOrders = orderQueries.recentOrders.useAnswer;
export const useDayOrders = orderQueries.dayOrders.useAnswer;
export const useKeepDayOrders = orderQueries.dayOrders.useQuerySubscription;
export const useFetchDayOrders = orderQueries.dayOrders.useLazyQuery;
export const useItemOrders = orderQueries.itemOrders.useAnswer;
export const useItemIsOnOrder = orderQueries.itemIsOnOrder.useAnswer;
export const useHistory = orderQueries.history.useAnswer;
export const useDashboard = orderQueries.dashboard.useAnswer;
export const useSummary = orderQueries.summary.useAnswer;
export const useMoveOrder = writes.moveOrder.useMutation;
export const useMoveOrders = writes.moveOrders.useMutation;
export const useAdjustOrders = writes.adjustOrders.useMutation;

const isOrderChange = (action) =>
  api.util.invalidateTags.match(action) && action.payload.includes('OrderViews');

/** Calls back whenever the stream, or polling, says that orders may have changed. */
export function useOnOrderChange(callback) {
  const dispatch = useDispatch();
  const onChange = useEffectEvent(callback);
  useEffect(() => dispatch(addListener({ predicate: isOrderChange, effect: () => onChange() })), [dispatch]);
}

/** Fetches an order into every cached list that it belongs in. Resolves to the order, if it came. */
export const fetchOrder = (id) => async (dispatch) => {
  const { data } = await dispatch(callServer(oneOrder(id)));
  if (data) dispatch(ordersChanged([data]));
  return data;
};

/** Every copy of an order in any cached answer. */
export const selectKnownOrders = createSelector([selectAnswers], (answers) =>
  Object.values(answers).flatMap(({ endpointName, data }) => QUERIES[endpointName]?.ordersIn?.(data) ?? []),
);

/** The newest copy of one order, so that its detail opens at once and offline. */
export const selectKnownOrder = (state, id) =>
  selectKnownOrders(state)
    .filter((order) => order.id === id)
    .reduce(newer, undefined);

const useFetchedOrder = orderQueries.order.useAnswer;

export function useOrder(id, options) {
  const query = useFetchedOrder(id, options);
  const known = useSelector((state) => (id ? selectKnownOrder(state, id) : undefined));
  return { ...query, data: newer(query.data, known) };
}
