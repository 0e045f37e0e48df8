import { useDispatch, useStore } from 'react-redux';
import { connectionChanged } from '../cache/changes';
import { callServer } from '../server/callServer';
import { pagedList, whenAnswered, wholeList } from './base';
import { defineQueries, defineSearches, defineWrites } from './define';

const oneConnection = (id) => ({ path: `/connections/${encodeURIComponent(id)}` });

const allConnections = wholeList((status) => ({ path: '/connections', params: { status } }));

const updated = (row, changed) => (row.id === changed.id ? { ...row, ...changed } : row);

/** The rows after a change, without any that no longer have the status that the list is for. */
const updatedRows = (rows, changed, status) =>
  rows.map((row) => updated(row, changed)).filter((row) => !status || row.status === status);

export const connectionQueries = defineQueries({
  connections: {
    queryFn: allConnections,
    providesTags: ['Connections'],
    isVital: true,
    patches: {
      [connectionChanged.type]: (rows, changed, status) =>
        updatedRows(rows.some(({ id }) => id === changed.id) ? rows : [...rows, changed], changed, status),
    },
  },
  connectionPages: {
    ...pagedList('/connections'),
    providesTags: ['Connections'],
    patches: {
      // A new connection is not added: only the server knows on which page it belongs.
      [connectionChanged.type]: (data, changed, { status }) => ({
        ...data,
        pages: data.pages.map((page) => ({ ...page, data: updatedRows(page.data, changed, status) })),
      }),
    },
  },
  connection: {
    query: oneConnection,
    providesTags: ['Connections', 'OrderViews', 'StandingOrders'],
    patches: { [connectionChanged.type]: updated },
  },
  // The same for a screen that shows no orders, and so is not fetched again for each one.
  connectionState: {
    query: oneConnection,
    providesTags: ['Connections'],
    patches: { [connectionChanged.type]: updated },
  },
});

const searches = defineSearches({
  findDistributor: {
    query: ({ key, uid }) =>
      uid ? { path: `/distributors/${encodeURIComponent(uid)}` } : { path: '/lookup', params: { key } },
  },
});

const writes = defineWrites({
  moveConnection: {
    query: ({ id, ...body }) => ({ method: 'PATCH', path: `/connections/${id}`, body }),
    onQueryStarted: whenAnswered((connection) => connectionChanged(connection)),
    invalidatesTags: ['Connections', 'Items', 'Orders', 'OrderViews', 'StandingOrders'],
  },
  acceptRequests: {
    query: (ids) => ({ method: 'POST', path: '/connections/accept', body: { ids } }),
    invalidatesTags: ['Connections', 'OrderViews'],
  },
});

export const useConnections = connectionQueries.connections.useAnswer;
export const useConnectionPages = connectionQueries.connectionPages.useAnswer;
export const useConnection = connectionQueries.connection.useAnswer;
export const useConnectionState = connectionQueries.connectionState.useAnswer;
export const useFindDistributor = searches.findDistributor.useMutation;
export const useMoveConnection = writes.moveConnection.useMutation;
export const useAcceptRequests = writes.acceptRequests.useMutation;

/** `fetchConnection(id)` asks the server, never the cache, and resolves to `{ data }` or `{ error }`. */
export function useFetchConnection() {
  const dispatch = useDispatch();
  return (id) => dispatch(callServer(oneConnection(id)));
}

/** `fetchRequests()` does the same for every request that is waiting. */
export function useFetchRequests() {
  const store = useStore();
  return () => allConnections('pending', store, undefined, (call) => store.dispatch(callServer(call)));
}
