import { wholeList } from './base';
import { defineQueries, defineWrites } from './define';

export const itemQueries = defineQueries({
  items: {
    queryFn: wholeList((distributorUid) => ({ path: '/items', params: { distributorUid } })),
    providesTags: ['Items'],
    // A shop needs every distributor's to order without a signal.
    keep: Infinity,
  },
  item: {
    query: (id) => ({ path: `/items/${encodeURIComponent(id)}` }),
    providesTags: ['Items', 'StandingOrders'],
  },
});

const writes = defineWrites({
  saveItem: {
    query: ({ id, ...body }) =>
      id ? { method: 'PATCH', path: `/items/${id}`, body } : { method: 'POST', path: '/items', body },
    invalidatesTags: ['Items'],
  },
  deleteItem: {
    query: (id) => ({ method: 'DELETE', path: `/items/${id}` }),
    invalidatesTags: ['Items'],
  },
});

export const useItems = itemQueries.items.useAnswer;
export const useItem = itemQueries.item.useAnswer;
export const useSaveItem = writes.saveItem.useMutation;
export const useDeleteItem = writes.deleteItem.useMutation;
