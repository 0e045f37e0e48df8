import { ordersChanged, selectAnswer } from '../cache/slice';
import { api, whenAnswered, wholeList } from './base';
import { cachedQuery } from './cachedHooks';

// The answer is shown at once, since a refetch on a poor signal would leave the old days on screen.
const showChanged =
  ({ orders, warnings: _warnings, ...changed }) =>
  (dispatch, getState) => {
    const known = selectAnswer(getState(), 'standingOrders') ?? [];
    const list = known.map((standingOrder) => (standingOrder.id === changed.id ? changed : standingOrder));
    dispatch(ordersChanged(orders));
    return dispatch(api.util.upsertQueryData('standingOrders', undefined, list));
  };

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    standingOrders: build.query({
      queryFn: wholeList((retailerUid) => ({ path: '/standing-orders', params: { retailerUid } })),
      providesTags: ['StandingOrders'],
    }),
    changeStandingOrder: build.mutation({
      query: ({ id, ...body }) => ({ method: 'PATCH', path: `/standing-orders/${id}`, body }),
      onQueryStarted: whenAnswered(showChanged),
      invalidatesTags: ['StandingOrders', 'OrderViews'],
    }),
    deleteStandingOrder: build.mutation({
      query: (id) => ({ method: 'DELETE', path: `/standing-orders/${id}` }),
      invalidatesTags: ['StandingOrders'],
    }),
  }),
});

export const useStandingOrders = cachedQuery(endpoints.standingOrders);
export const useChangeStandingOrder = endpoints.changeStandingOrder.useMutation;
export const useDeleteStandingOrder = endpoints.deleteStandingOrder.useMutation;
