import { createApi } from '@reduxjs/toolkit/query/react';
import { LIMITS } from '@rules/limits';
import { callServer } from '../server/callServer';

/**
 * "Orders" are the lists that single changes are patched into, so they are refetched only in bulk.
 * "OrderViews" is whatever the server derives from orders: counts, totals and history pages.
 */
export const ALL_TAGS = [
  'Me',
  'Notices',
  'Connections',
  'Items',
  'Calendar',
  'Orders',
  'OrderViews',
  'StandingOrders',
  'Holidays',
  'Rounds',
  'Reminders',
];

export const api = createApi({
  baseQuery: (call, { dispatch }) => dispatch(callServer(call)),
  tagTypes: ALL_TAGS,
  // An entry lasts only while something is subscribed to it. What screens show is kept in store/cache/.
  keepUnusedDataFor: 0,
  structuralSharing: false,
  endpoints: () => ({}),
});

/** A query whose data is every row of a paged list. */
export const wholeList = (callFor) => async (arg, queryApi, _options, call) => {
  const { path, params } = callFor(arg, queryApi.getState());
  const rows = [];
  let cursor;
  do {
    const { data, error } = await call({ path, params: { ...params, limit: LIMITS.pageSize, cursor } });
    if (error) return { error };
    rows.push(...data.data);
    cursor = data.next;
  } while (cursor);
  return { data: rows };
};

/** The options of a list that is fetched page by page, as it is scrolled. */
export const pagedList = (path) => ({
  infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.next },
  query: ({ queryArg, pageParam }) => ({ path, params: { ...queryArg, cursor: pageParam } }),
});

/** An endpoint's `onQueryStarted` that dispatches an action made from its answer. */
export const whenAnswered =
  (actionFor) =>
  async (arg, { dispatch, queryFulfilled }) => {
    const answer = await queryFulfilled.catch(() => null);
    if (answer) await dispatch(actionFor(answer.data, arg));
  };

export const selectIsFetching = (state) =>
  Object.values(state.api.queries).some((query) => query.status === 'pending');
