import { api, wholeList } from './base';
import { cachedQuery } from './cachedHooks';

const AFFECTED = ['StandingOrders', 'Orders', 'OrderViews'];

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    standingOrders: build.query({
      queryFn: wholeList((retailerUid) => ({ path: '/standing-orders', params: { retailerUid } })),
      providesTags: ['StandingOrders'],
    }),
    changeStandingOrder: build.mutation({
      query: ({ id, ...body }) => ({ method: 'PATCH', path: `/standing-orders/${id}`, body }),
      invalidatesTags: AFFECTED,
    }),
    deleteStandingOrder: build.mutation({
      query: (id) => ({ method: 'DELETE', path: `/standing-orders/${id}` }),
      invalidatesTags: AFFECTED,
    }),
  }),
});

export const useStandingOrders = cachedQuery(endpoints.standingOrders);
export const useChangeStandingOrder = endpoints.changeStandingOrder.useMutation;
export const useDeleteStandingOrder = endpoints.deleteStandingOrder.useMutation;
