import { defineQueries, defineWrites } from './define';

const queries = defineQueries({
  notices: {
    query: () => ({ path: '/notices' }),
    transformResponse: (page) => page.data,
    providesTags: ['Notices'],
  },
});

const writes = defineWrites({
  dismissNotice: {
    query: (id) => ({ method: 'DELETE', path: `/notices/${id}` }),
    invalidatesTags: ['Notices'],
  },
});

export const useNotices = queries.notices.useAnswer;
export const useDismissNotice = writes.dismissNotice.useMutation;
