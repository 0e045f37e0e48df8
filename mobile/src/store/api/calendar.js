import { useSelector } from 'react-redux';
import { calendarAt } from '@rules/slots';
import { selectServerMinute } from '../clock';
import { api } from './base';
import { cachedQuery } from './cachedHooks';

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    calendar: build.query({
      query: (distributorUid) => ({ path: `/distributors/${encodeURIComponent(distributorUid)}/calendar` }),
      providesTags: ['Calendar'],
    }),
    orderingHours: build.query({ query: () => ({ path: '/me/ordering' }), providesTags: ['Calendar'] }),
    saveOrderingHours: build.mutation({
      query: (body) => ({ method: 'PUT', path: '/me/ordering', body }),
      invalidatesTags: ['Calendar'],
    }),
  }),
});

export const useOrderingHours = cachedQuery(endpoints.orderingHours);
export const useSaveOrderingHours = endpoints.saveOrderingHours.useMutation;

const useFetchedCalendar = cachedQuery(endpoints.calendar);

/** A distributor's calendar as of this minute: it follows cut-offs and midnight, offline too. */
export function useCalendar(distributorUid, options) {
  const { data, error, refetch } = useFetchedCalendar(distributorUid, options);
  const now = useSelector(selectServerMinute);
  return { data: data && calendarAt(data, now), error, refetch };
}
