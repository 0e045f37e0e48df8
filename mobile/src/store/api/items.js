import { wholeList } from './base';
import { defineQueries, defineWrites } from './define';

export const itemQueries = defineQueries({
  items: {
    queryFn: wholeList((distributorUid) => ({ path: '/items', params: { distributorUid } })),
    providesTags: ['Items'],
    // A shop needs every distributor's to order without a signal.
    keep: Infinity,
    isVital: true,
  },
  item: {
    query: (id) => ({ path: `/items/${encodeURIComponent(id)}` }),
    providesTags: ['Items', 'StandingOrders'],
  },
});

const changeItem = (id, body) => ({ method: 'PATCH', path: `/items/${id}`, body });

const writes = defineWrites({
  addItem: {
    query: (body) => ({ method: 'POST', path: '/items', body }),
    creates: true,
    amend: changeItem,
    invalidatesTags: ['Items'],
  },
  changeItem: { query: ({ id, ...body }) => changeItem(id, body), invalidatesTags: ['Items'] },
  deleteItem: {
    query: (id) => ({ method: 'DELETE', path: `/items/${id}` }),
    invalidatesTags: ['Items'],
  },
});

export const useItems = itemQueries.items.useAnswer;
export const useItem = itemQueries.item.useAnswer;
export const useAddItem = writes.addItem.useMutation;
export const useChangeItem = writes.changeItem.useMutation;
export const useDeleteItem = writes.deleteItem.useMutation;
