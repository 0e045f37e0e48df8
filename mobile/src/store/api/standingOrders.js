import { createAction } from '@reduxjs/toolkit';
import { ordersChanged } from '../cache/changes';
import { whenAnswered, wholeList } from './base';
import { defineQueries, defineWrites } from './define';

// A reply is shown at once, since a refetch on a poor signal would leave the old days on screen.
const standingOrderSaved = createAction('cache/standingOrderSaved');
const standingOrderDeleted = createAction('cache/standingOrderDeleted');

function withSaved(list, saved, retailerUid) {
  if (list.some(({ id }) => id === saved.id))
    return list.map((each) => (each.id === saved.id ? saved : each));
  return !retailerUid || retailerUid === saved.retailerUid ? [...list, saved] : list;
}

const pathOf = (id) => `/standing-orders/${encodeURIComponent(id)}`;

export const standingOrderQueries = defineQueries({
  standingOrders: {
    queryFn: wholeList((retailerUid) => ({ path: '/standing-orders', params: { retailerUid } })),
    providesTags: ['StandingOrders'],
    patches: {
      [standingOrderSaved.type]: withSaved,
      [standingOrderDeleted.type]: (list, id) => list.filter((each) => each.id !== id),
    },
  },
  standingOrder: { query: (id) => ({ path: pathOf(id) }), providesTags: ['StandingOrders'] },
});

const showSaved =
  ({ orders, warnings: _warnings, ...standingOrder }, { joins }) =>
  (dispatch) => {
    if (orders) dispatch(ordersChanged(orders));
    if (joins) dispatch(standingOrderDeleted(joins));
    // A repeated request is answered with the id alone once its standing order has been deleted.
    if (standingOrder.lines) dispatch(standingOrderSaved(standingOrder));
  };

const change = (id, body) => ({ method: 'PATCH', path: pathOf(id), body });

const writes = defineWrites({
  addStandingOrder: {
    query: (body) => ({ method: 'POST', path: '/standing-orders', body }),
    creates: true,
    amend: (id, { weekdays, slot, lines }) => change(id, { weekdays, slot, lines, madeOrders: 'follow' }),
    onQueryStarted: whenAnswered(showSaved),
    invalidatesTags: ['StandingOrders'],
  },
  changeStandingOrder: {
    query: ({ id, ...body }) => change(id, body),
    onQueryStarted: whenAnswered(showSaved),
    // A join passes orders from one standing order to the other without giving them a new version.
    invalidatesTags: (_data, _error, { joins }) => [
      'StandingOrders',
      'OrderViews',
      ...(joins ? ['Orders'] : []),
    ],
  },
  deleteStandingOrder: {
    query: ({ id, ...params }) => ({ method: 'DELETE', path: pathOf(id), params }),
    onQueryStarted: whenAnswered((_, { id }) => standingOrderDeleted(id)),
    invalidatesTags: ['StandingOrders', 'Orders', 'OrderViews'],
  },
});

export const useStandingOrders = standingOrderQueries.standingOrders.useAnswer;
export const useStandingOrder = standingOrderQueries.standingOrder.useAnswer;
export const useAddStandingOrder = writes.addStandingOrder.useMutation;
export const useChangeStandingOrder = writes.changeStandingOrder.useMutation;
export const useDeleteStandingOrder = writes.deleteStandingOrder.useMutation;
