import { useDispatch } from 'react-redux';
import { connectionChanged } from '../cache/slice';
import { callServer } from '../callServer';
import { api, pagedList, whenAnswered, wholeList } from './base';
import { cachedPages, cachedQuery } from './cachedHooks';

const oneConnection = (id) => ({ path: `/connections/${encodeURIComponent(id)}` });

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    connections: build.query({
      queryFn: wholeList((status) => ({ path: '/connections', params: { status } })),
      providesTags: ['Connections'],
    }),
    connectionPages: build.infiniteQuery({
      ...pagedList('/connections'),
      providesTags: ['Connections'],
    }),
    connection: build.query({
      query: oneConnection,
      providesTags: ['Connections', 'OrderViews', 'StandingOrders'],
    }),
    // A mutation, because a search is rate-limited: it is neither cached nor refreshed unasked.
    findDistributor: build.mutation({
      query: ({ key, uid }) =>
        uid ? { path: `/distributors/${encodeURIComponent(uid)}` } : { path: '/lookup', params: { key } },
    }),
    moveConnection: build.mutation({
      query: ({ id, status }) => ({ method: 'PATCH', path: `/connections/${id}`, body: { status } }),
      onQueryStarted: whenAnswered((connection) => connectionChanged(connection)),
      invalidatesTags: ['Connections', 'Items', 'Orders', 'OrderViews', 'StandingOrders'],
    }),
  }),
});

export const useConnections = cachedQuery(endpoints.connections);
export const useConnectionPages = cachedPages(endpoints.connectionPages);
export const useConnection = cachedQuery(endpoints.connection);
export const useFindDistributor = endpoints.findDistributor.useMutation;
export const useMoveConnection = endpoints.moveConnection.useMutation;

/** `fetchConnection(id)` asks the server, never the cache, and resolves to `{ data }` or `{ error }`. */
export function useFetchConnection() {
  const dispatch = useDispatch();
  return (id) => dispatch(callServer(oneConnection(id)));
}
