import { ordersChanged, selectAnswer } from '../cache/slice';
import { api, whenAnswered, wholeList } from './base';
import { cachedQuery } from './cachedHooks';

// An answer is shown at once, since a refetch on a poor signal would leave the old days on screen.
const showInPlaceOf = (id, replacements) => (dispatch, getState) => {
  const known = selectAnswer(getState(), 'standingOrders') ?? [];
  const list = known.flatMap((standingOrder) => (standingOrder.id === id ? replacements : standingOrder));
  return dispatch(api.util.upsertQueryData('standingOrders', undefined, list));
};

const showChanged =
  ({ orders, warnings: _warnings, ...changed }) =>
  (dispatch) => {
    dispatch(ordersChanged(orders));
    return dispatch(showInPlaceOf(changed.id, [changed]));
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
      onQueryStarted: whenAnswered((_, id) => showInPlaceOf(id, [])),
      invalidatesTags: ['StandingOrders'],
    }),
  }),
});

export const useStandingOrders = cachedQuery(endpoints.standingOrders);
export const useChangeStandingOrder = endpoints.changeStandingOrder.useMutation;
export const useDeleteStandingOrder = endpoints.deleteStandingOrder.useMutation;
