import { api } from './base';
import { cachedQuery } from './cachedHooks';

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    notices: build.query({
      query: () => ({ path: '/notices' }),
      transformResponse: (page) => page.data,
      providesTags: ['Notices'],
    }),
    dismissNotice: build.mutation({
      query: (id) => ({ method: 'DELETE', path: `/notices/${id}` }),
      invalidatesTags: ['Notices'],
    }),
  }),
});

export const useNotices = cachedQuery(endpoints.notices);
export const useDismissNotice = endpoints.dismissNotice.useMutation;
