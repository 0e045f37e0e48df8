// A distributor's listed shops. They are read as connections.
import { connectionChanged } from '../cache/changes';
import { whenAnswered } from './base';
import { defineWrites } from './define';

const changeShop = (id, body) => ({ method: 'PATCH', path: `/shops/${id}`, body });

const showConnection = whenAnswered((connection) => connectionChanged(connection));

// Orders and standing orders carry their shop's uid and name.
const ALL_OF_A_SHOP = ['Connections', 'Orders', 'OrderViews', 'StandingOrders'];

const writes = defineWrites({
  addShop: {
    query: (body) => ({ method: 'POST', path: '/shops', body }),
    creates: true,
    amend: changeShop,
    onQueryStarted: showConnection,
    invalidatesTags: ['Connections'],
  },
  // The server leaves out shops that it has, so a list that is changed and sent again doubles nothing.
  importShops: {
    query: (shops) => ({ method: 'POST', path: '/shops/import', body: { shops } }),
    invalidatesTags: ['Connections'],
  },
  changeShop: {
    query: ({ id, ...body }) => changeShop(id, body),
    onQueryStarted: showConnection,
    invalidatesTags: ALL_OF_A_SHOP,
  },
  joinShop: {
    query: ({ id, joins }) => ({
      method: 'PATCH',
      path: `/connections/${id}`,
      body: { status: 'accepted', joins },
    }),
    onQueryStarted: showConnection,
    invalidatesTags: ALL_OF_A_SHOP,
  },
});

export const useAddShop = writes.addShop.useMutation;
export const useImportShops = writes.importShops.useMutation;
export const useChangeShop = writes.changeShop.useMutation;
export const useJoinShop = writes.joinShop.useMutation;
