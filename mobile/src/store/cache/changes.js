// Changes that the phone has heard of, by the stream or by a reply. Queries patch them into their answers.
import { createAction } from '@reduxjs/toolkit';

/** Takes a list of orders. `heardAt` has it patched into slow answers too, which is safe as orders have versions. */
export const ordersChanged = createAction('cache/ordersChanged', (orders) => ({
  payload: orders,
  meta: { heardAt: Date.now() },
}));

export const connectionChanged = createAction('cache/connectionChanged');
