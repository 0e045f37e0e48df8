import { COUNTED_STATUSES, OPEN_STATUSES, isCountedOrder } from '../../rules/order-status.js';
import { isFor } from '../../rules/planning/usual-offer.js';
import { conflict } from '../base/refusals.js';
import { inBatches } from '../db/batches.js';
import { isUnavailable } from '../db/unavailable.js';
import { onceEach } from '../idempotency/once.js';
import { markOrdered } from '../items/queries.js';
import { remindersFor, sendAll } from '../push/send.js';
import { MOST_ANNOUNCED_WHOLE, announceOrders } from './announce.js';
import { applyEdit } from './edit.js';
import { addParties, newOrder } from './fields.js';
import { isForShop, lockPricing } from './pricing.js';
import { placedPush } from './pushes.js';
import { findOrder, findOrders, lockOrders, readOrdersBetween } from './queries.js';
import { storeOrders } from './write-queries.js';

/**
 * The body of POST /orders, with the new order's `id`, both its parties, the `byUid` of whoever sent it, and
 * its idempotency `claim`.
 * @typedef {object} OrderRequest
 */

/** The OrderFilter for the slot of an order or a request. */
const inSlotOf = ({ retailerUid, distributorUid, deliveryDate, slot }, statuses) => ({
  retailerUid,
  distributorUid,
  deliveryDate,
  slot,
  statuses,
});

const SLOT_TAKEN = {
  own: {
    open: 'You already have an order for this day and time',
    delivered: 'Your order for this day and time has already been delivered',
  },
  forShop: {
    open: 'This shop already has an order for this day and time',
    delivered: "This shop's order for this day and time has already been delivered",
  },
};

function orderExists({ id, status }, request) {
  const { open, delivered } = isForShop(request) ? SLOT_TAKEN.forShop : SLOT_TAKEN.own;
  return conflict('order_exists', status === 'delivered' ? delivered : open, { orderId: id });
}

/** A delivered order leaves its slot free, but a replacement that comes so late would double it. */
export async function refuseIfDelivered(tx, request) {
  // The open ones are locked too, so that none is delivered between this check and the insert.
  const counted = await lockOrders(tx, inSlotOf(request, COUNTED_STATUSES));
  const delivered = counted.find(({ status }) => status === 'delivered');
  if (delivered) throw orderExists(delivered, request);
}

/** The entries again, with a refusal for each whose slot holds a delivered order that is not in its `seenDelivered`. */
async function refuseUnseenDeliveries(tx, entries) {
  const isChecked = ({ request, priced }) =>
    request.seenDelivered && !request.replacesRepetition && !priced.refusal;
  const checked = entries.filter(isChecked).map(({ request }) => request);
  if (checked.length === 0) return entries;
  const dates = checked.map(({ deliveryDate }) => deliveryDate).sort();
  const ordersOf = await readOrdersBetween(tx.db, checked, dates[0], dates.at(-1));

  return entries.map((entry) => {
    if (!isChecked(entry)) return entry;
    const { request } = entry;
    // An open order is refused here too, or it could be delivered between this check and the insert.
    const existing = ordersOf(request)
      .filter(isFor(request.deliveryDate, request.slot))
      .find((order) => isCountedOrder(order) && !request.seenDelivered.includes(order.id));
    return existing ? { request, priced: { refusal: orderExists(existing, request) } } : entry;
  });
}

/** The outcome of a request whose slot already held an open order. */
async function resolveTakenSlot(tx, { request, priced }) {
  const { replacesRepetition } = request;
  const filter = inSlotOf(request, OPEN_STATUSES);
  const [existing] = await (replacesRepetition ? lockOrders(tx, filter) : findOrders(tx.db, filter));
  // It has just been closed by someone else, so the slot is free after all.
  if (!existing) return (await placePriced(tx, [{ request, priced }]))[0];
  if (replacesRepetition && existing.standingOrderId && existing.status === 'pending') {
    return applyEdit(tx, existing, request, priced.catalogue);
  }
  return orderExists(existing, request);
}

/** Stores and announces each `{ request, priced }` (see `lockPricing`). Returns an Order or a Refusal for each. */
export async function placePriced(tx, unchecked) {
  const entries = await refuseUnseenDeliveries(tx, unchecked);
  const orders = entries.map(({ request, priced: { refusal, lines, parties } }) =>
    refusal ? null : newOrder(tx, { ...request, lines, currency: parties.currency }),
  );
  const stored = new Set(await storeOrders(tx, orders.filter(Boolean)));

  const outcomes = [];
  const neverOrdered = [];
  for (const [index, { request, priced }] of entries.entries()) {
    if (stored.has(orders[index])) {
      outcomes.push(addParties(orders[index], priced.parties));
      neverOrdered.push(...priced.neverOrdered);
    } else {
      outcomes.push(priced.refusal ?? (await resolveTakenSlot(tx, { request, priced })));
    }
  }
  const placed = [...stored];
  await markOrdered(tx, neverOrdered);
  announceOrders(tx, placed);
  await sendAll(tx, placed.map(placedPush), remindersFor(placed));
  return outcomes;
}

/** Places any number of OrderRequests with the same few queries. Returns an Order or a Refusal for each. */
async function placeOrders(tx, requests) {
  const price = await lockPricing(tx, requests);
  return placePriced(
    tx,
    requests.map((request) => ({ request, priced: price(request) })),
  );
}

/** Has `perform` place the requests whose keys are new, and answers the others with their first order. */
export const placeOnce = (tx, requests, perform) =>
  onceEach(tx, requests, { perform, replay: (_, id) => findOrder(tx.db, id) });

/** Returns `place(request)`, where requests that arrive together share a transaction. */
export function createOrderBatcher({ write }) {
  const placeTogether = (requests) => write((tx) => placeOnce(tx, requests, placeOrders));
  const placeAlone = (request) =>
    placeTogether([request]).then(
      ([outcome]) => outcome,
      (error) => error,
    );
  // A fault in one shop's order must not fail those that only arrived with it.
  const placeBatch = (requests) =>
    placeTogether(requests).catch((error) =>
      requests.length > 1 && !isUnavailable(error)
        ? Promise.all(requests.map(placeAlone))
        : Promise.reject(error),
    );
  return inBatches(placeBatch, { most: MOST_ANNOUNCED_WHOLE, keyOf: (request) => request.retailerUid });
}
