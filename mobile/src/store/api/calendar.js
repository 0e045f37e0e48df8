import { createAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { calendarAt } from '@rules/slots';
import { selectServerMinute } from '../server/clock';
import { whenAnswered } from './base';
import { defineQueries, defineWrites } from './define';

const orderingSaved = createAction('cache/orderingSaved');

// Only what was asked for is shown at once: on a slow link, two replies may arrive in either order.
function withSaved(ordering, { close, reopen, ...hours }) {
  const others = ordering.closedDates.filter((date) => date !== close && date !== reopen);
  return { ...ordering, ...hours, closedDates: close ? [...others, close].sort() : others };
}

export const calendarQueries = defineQueries({
  calendar: {
    query: (distributorUid) => ({ path: `/distributors/${encodeURIComponent(distributorUid)}/calendar` }),
    providesTags: ['Calendar'],
    // A shop needs every distributor's to order without a signal.
    keep: Infinity,
    isVital: true,
  },
  orderingHours: {
    query: () => ({ path: '/me/ordering' }),
    providesTags: ['Calendar'],
    patches: { [orderingSaved.type]: withSaved },
  },
});

const closedDate = (date) => `/me/closed-dates/${date}`;

const writes = defineWrites({
  saveOrderingHours: {
    query: (body) => ({ method: 'PUT', path: '/me/ordering', body }),
    onQueryStarted: whenAnswered((_, changes) => orderingSaved({ ...changes, configured: true })),
    invalidatesTags: ['Calendar'],
  },
  closeDate: {
    query: ({ date, reason }) => ({ method: 'PUT', path: closedDate(date), body: { reason } }),
    onQueryStarted: whenAnswered((_, { date }) => orderingSaved({ close: date })),
    invalidatesTags: (_data, _error, { reason }) =>
      reason ? ['Calendar', 'Orders', 'OrderViews'] : ['Calendar'],
  },
  reopenDate: {
    query: (date) => ({ method: 'DELETE', path: closedDate(date) }),
    onQueryStarted: whenAnswered((_, date) => orderingSaved({ reopen: date })),
    invalidatesTags: ['Calendar'],
  },
});

export const useOrderingHours = calendarQueries.orderingHours.useAnswer;
export const useSaveOrderingHours = writes.saveOrderingHours.useMutation;
export const useCloseDate = writes.closeDate.useMutation;
export const useReopenDate = writes.reopenDate.useMutation;

const useFetchedCalendar = calendarQueries.calendar.useAnswer;

/** A distributor's calendar as of this minute: it follows cut-offs and midnight, offline too. */
export function useCalendar(distributorUid, options) {
  const { data, error, refetch } = useFetchedCalendar(distributorUid, options);
  const now = useSelector(selectServerMinute);
  return { data: data && calendarAt(data, now), error, refetch };
}
