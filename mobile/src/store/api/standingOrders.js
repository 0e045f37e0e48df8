import { createAction } from '@reduxjs/toolkit';
import { ordersChanged } from '../cache/changes';
import { whenAnswered, wholeList } from './base';
import { defineQueries, defineWrites } from './define';

// A reply is shown at once, since a refetch on a poor signal would leave the old days on screen.
const standingOrderChanged = createAction('cache/standingOrderChanged');
const standingOrderDeleted = createAction('cache/standingOrderDeleted');

export const standingOrderQueries = defineQueries({
  standingOrders: {
    queryFn: wholeList((retailerUid) => ({ path: '/standing-orders', params: { retailerUid } })),
    providesTags: ['StandingOrders'],
    patches: {
      [standingOrderChanged.type]: (list, changed) =>
        list.map((each) => (each.id === changed.id ? changed : each)),
      [standingOrderDeleted.type]: (list, id) => list.filter((each) => each.id !== id),
    },
  },
});

const showChanged =
  ({ orders, warnings: _warnings, ...standingOrder }) =>
  (dispatch) => {
    dispatch(ordersChanged(orders));
    dispatch(standingOrderChanged(standingOrder));
  };

const writes = defineWrites({
  changeStandingOrder: {
    query: ({ id, ...body }) => ({ method: 'PATCH', path: `/standing-orders/${id}`, body }),
    onQueryStarted: whenAnswered(showChanged),
    invalidatesTags: ['StandingOrders', 'OrderViews'],
  },
  deleteStandingOrder: {
    query: (id) => ({ method: 'DELETE', path: `/standing-orders/${id}` }),
    onQueryStarted: whenAnswered((_, id) => standingOrderDeleted(id)),
    invalidatesTags: ['StandingOrders'],
  },
});

export const useStandingOrders = standingOrderQueries.standingOrders.useAnswer;
export const useChangeStandingOrder = writes.changeStandingOrder.useMutation;
export const useDeleteStandingOrder = writes.deleteStandingOrder.useMutation;
