import { useSelector } from 'react-redux';
import { calendarAt } from '@rules/slots';
import { selectServerMinute } from '../server/clock';
import { defineQueries, defineWrites } from './define';

export const calendarQueries = defineQueries({
  calendar: {
    query: (distributorUid) => ({ path: `/distributors/${encodeURIComponent(distributorUid)}/calendar` }),
    providesTags: ['Calendar'],
    // A shop needs every distributor's to order without a signal.
    keep: Infinity,
  },
  orderingHours: { query: () => ({ path: '/me/ordering' }), providesTags: ['Calendar'] },
});

const writes = defineWrites({
  saveOrderingHours: {
    query: (body) => ({ method: 'PUT', path: '/me/ordering', body }),
    invalidatesTags: ['Calendar'],
  },
});

export const useOrderingHours = calendarQueries.orderingHours.useAnswer;
export const useSaveOrderingHours = writes.saveOrderingHours.useMutation;

const useFetchedCalendar = calendarQueries.calendar.useAnswer;

/** A distributor's calendar as of this minute: it follows cut-offs and midnight, offline too. */
export function useCalendar(distributorUid, options) {
  const { data, error, refetch } = useFetchedCalendar(distributorUid, options);
  const now = useSelector(selectServerMinute);
  return { data: data && calendarAt(data, now), error, refetch };
}
