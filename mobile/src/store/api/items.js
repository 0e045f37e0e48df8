import { api, wholeList } from './base';
import { cachedQuery } from './cachedHooks';

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    items: build.query({
      queryFn: wholeList((distributorUid) => ({ path: '/items', params: { distributorUid } })),
      providesTags: ['Items'],
    }),
    item: build.query({
      query: (id) => ({ path: `/items/${encodeURIComponent(id)}` }),
      providesTags: ['Items', 'StandingOrders'],
    }),
    saveItem: build.mutation({
      query: ({ id, ...body }) =>
        id ? { method: 'PATCH', path: `/items/${id}`, body } : { method: 'POST', path: '/items', body },
      invalidatesTags: ['Items'],
    }),
    deleteItem: build.mutation({
      query: (id) => ({ method: 'DELETE', path: `/items/${id}` }),
      invalidatesTags: ['Items'],
    }),
  }),
});

export const useItems = cachedQuery(endpoints.items);
export const useItem = cachedQuery(endpoints.item);
export const useSaveItem = endpoints.saveItem.useMutation;
export const useDeleteItem = endpoints.deleteItem.useMutation;
