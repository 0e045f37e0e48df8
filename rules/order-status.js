export const ORDER_STATUSES = ['pending', 'confirmed', 'delivered', 'rejected', 'cancelled'];

/** A shop has at most one order in these statuses per distributor, date and slot. */
export const OPEN_STATUSES = ['pending', 'confirmed'];

/** Orders in these statuses count towards a day's totals. */
export const COUNTED_STATUSES = ['pending', 'confirmed', 'delivered'];

const MOVES = {
  retailer: { pending: ['cancelled'] },
  distributor: { pending: ['confirmed', 'rejected'], confirmed: ['delivered', 'cancelled'] },
};

export const orderMovesFor = (role, status) => MOVES[role][status] ?? [];

export const mayMoveOrder = (role, from, to) => orderMovesFor(role, from).includes(to);

export const isOpenOrder = (order) => OPEN_STATUSES.includes(order.status);

export const isCountedOrder = (order) => COUNTED_STATUSES.includes(order.status);

/** What a move to `status` sets on an order. */
export const statusFields = (status, reason) => ({
  status,
  rejectReason: (status === 'rejected' && reason) || null,
  cancelReason: (status === 'cancelled' && reason) || null,
});
