import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { earliestToday } from '@rules/dates';
import { LIMITS } from '@rules/limits';
import { newer, provisionallyMoved } from '../cache/orders';
import { ordersChanged, selectKnownOrder } from '../cache/slice';
import { selectServerMinute } from '../clock';
import { api, pagedList, whenAnswered, wholeList } from './base';
import { cachedPages, cachedQuery } from './cachedHooks';

const RECENT_ORDERS = 60;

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

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    upcomingOrders: build.query({
      queryFn: wholeList((_, state) => ({
        path: '/orders',
        params: { from: earliestToday(selectServerMinute(state)) },
      })),
      providesTags: ['Orders'],
    }),
    recentOrders: build.query({
      query: (distributorUid) => ({ path: '/orders', params: { distributorUid, limit: RECENT_ORDERS } }),
      transformResponse: (page) => page.data,
      providesTags: ['Orders'],
    }),
    dayOrders: build.query({
      queryFn: wholeList((date) => ({ path: '/orders', params: { date } })),
      providesTags: ['Orders'],
    }),
    order: build.query({
      query: (id) => ({ path: `/orders/${encodeURIComponent(id)}` }),
      providesTags: ['Orders'],
    }),
    history: build.infiniteQuery({ ...pagedList('/orders'), providesTags: ['OrderViews'] }),
    dashboard: build.query({
      query: (date) => ({ path: '/dashboard', params: { date } }),
      providesTags: ['OrderViews', 'StandingOrders', 'Items', 'Calendar'],
    }),
    summary: build.query({
      query: () => ({ path: '/summary' }),
      providesTags: ['OrderViews', 'Connections'],
    }),

    moveOrder: build.mutation({
      query: ({ id, ...body }) => ({ method: 'PATCH', path: `/orders/${id}/status`, body }),
      onQueryStarted: whenAnswered((order) => ordersChanged([order])),
      invalidatesTags: (_, error) => (error ? ['Orders', 'OrderViews'] : ['OrderViews']),
    }),
    moveOrders: build.mutation({
      queryFn: moveInBatches,
      onQueryStarted: whenAnswered(showAsMoved),
      invalidatesTags: (outcome) =>
        outcome?.skipped.length === 0 ? ['OrderViews'] : ['Orders', 'OrderViews'],
    }),
  }),
});

export const useUpcomingOrders = cachedQuery(endpoints.upcomingOrders);
export const useRecentOrders = cachedQuery(endpoints.recentOrders);
export const useDayOrders = cachedQuery(endpoints.dayOrders);
export const useKeepDayOrders = endpoints.dayOrders.useQuerySubscription;
export const useFetchDayOrders = endpoints.dayOrders.useLazyQuery;
export const useHistory = cachedPages(endpoints.history);
export const useDashboard = cachedQuery(endpoints.dashboard);
export const useSummary = cachedQuery(endpoints.summary);
export const useMoveOrder = endpoints.moveOrder.useMutation;
export const useMoveOrders = endpoints.moveOrders.useMutation;

const isOrderChange = (action) =>
  api.util.invalidateTags.match(action) && action.payload.includes('OrderViews');

/** Calls back whenever the stream, or polling, says that orders may have changed. */
export function useOnOrderChange(callback) {
  const dispatch = useDispatch();
  const onChange = useEffectEvent(callback);
  useEffect(() => dispatch(addListener({ predicate: isOrderChange, effect: () => onChange() })), [dispatch]);
}

const useFetchedOrder = cachedQuery(endpoints.order);

export function useOrder(id, options) {
  const query = useFetchedOrder(id, options);
  const known = useSelector((state) => (id ? selectKnownOrder(state, id) : undefined));
  return { ...query, data: newer(query.data, known) };
}
