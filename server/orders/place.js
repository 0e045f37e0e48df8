import { COUNTED_STATUSES } from '../../rules/order-status.js';
import { lockUser } from '../accounts/users.js';
import { lockPair } from '../connections/pairs.js';
import { inBatches } from '../db/batches.js';
import { isUnavailable } from '../db/unavailable.js';
import { Refusal, conflict } from '../http/errors.js';
import { onceEach } from '../idempotency/once.js';
import { markOrdered } from '../items/queries.js';
import { sendAll } from '../push/send.js';
import { startRepeating } from '../standing-orders/create.js';
import { MOST_ANNOUNCED_WHOLE, announceOrders } from './announce.js';
import { reviseOrder } from './edit.js';
import { newOrder, storeOrders } from './insert.js';
import { placedPush } from './pushes.js';
import { findOrder, findOrders, isOpen, lockOrders } from './queries.js';
import { lockTerms } from './terms.js';

const withParties = (
  order,
  { retailerName, retailerArea, retailerPhone, distributorName, distributorPhone },
) => Object.assign(order, { retailerName, retailerArea, retailerPhone, distributorName, distributorPhone });

const inSlotOf =
  ({ retailerUid, distributorUid, deliveryDate, slot }) =>
  (query) =>
    query.where((where) => where.and({ retailerUid, distributorUid, deliveryDate, slot }));

const orderExists = ({ id }, message) => conflict('order_exists', message, { orderId: id });

/** A delivered order leaves its slot free, but a replacement that comes so late would double it. */
async function refuseIfDelivered(tx, wish) {
  // The open ones are locked too, so that none is delivered between this look and the insert.
  const counted = (query) => inSlotOf(wish)(query).where('orders.status', 'in', COUNTED_STATUSES);
  const delivered = (await lockOrders(tx, counted)).find(({ status }) => status === 'delivered');
  if (delivered) throw orderExists(delivered, 'Your order for this day and time has already been delivered');
}

/** The wish as an order that is not stored yet, or a Refusal. */
async function draft(tx, wish, { refusal, pair, lines }) {
  if (refusal) return refusal;
  if (wish.replacesRepetition) await refuseIfDelivered(tx, wish);
  const standingOrderId = wish.repeat && (await startRepeating(tx, { ...wish, lines }));
  return newOrder(tx, { ...wish, lines, currency: pair.currency, standingOrderId });
}

/** What comes of an order whose slot was taken. */
async function meetExisting(tx, wish, terms, order) {
  const inSlot = (query) => inSlotOf(order)(query).where(isOpen);
  const [existing] = await (wish.replacesRepetition ? lockOrders(tx, inSlot) : findOrders(tx.db, inSlot));
  // It has just been closed by someone else, so the slot is free after all.
  if (!existing) return (await storeAll(tx, [{ wish, terms, order }]))[0];
  if (wish.replacesRepetition && existing.standingOrderId && existing.status === 'pending') {
    return reviseOrder(tx, existing, order);
  }
  return orderExists(existing, 'You already have an order for this day and time');
}

async function storeAll(tx, entries) {
  const drafted = entries.map(({ order }) => order).filter((order) => !(order instanceof Refusal));
  const stored = new Set(await storeOrders(tx, drafted));
  const outcomes = [];
  const placed = [];
  const neverOrdered = [];
  for (const { wish, terms, order } of entries) {
    if (stored.has(order)) {
      placed.push(withParties(order, terms.pair));
      neverOrdered.push(...terms.neverOrdered);
      outcomes.push(placed.at(-1));
    } else {
      outcomes.push(order instanceof Refusal ? order : await meetExisting(tx, wish, terms, order));
    }
  }
  await markOrdered(tx, neverOrdered);
  announceOrders(tx, placed);
  await sendAll(tx, placed.map(placedPush));
  return outcomes;
}

/** Places the wishes of different shops with the same few queries, however many there are. */
async function placeAll(tx, wishes) {
  const termsOf = await lockTerms(tx, wishes);
  const entries = [];
  for (const wish of wishes) {
    const terms = termsOf(wish);
    entries.push({ wish, terms, order: await draft(tx, wish, terms) });
  }
  return storeAll(tx, entries);
}

const placeOnce = (tx, wishes) =>
  onceEach(tx, wishes, { perform: placeAll, replay: (_, id) => findOrder(tx.db, id) });

/**
 * For a wish that changes more than a batch may: a refusal rolls back its standing order too, and its lock
 * on an order that it replaces cannot meet those of a bulk move out of turn.
 */
async function placeApart(tx, wish) {
  // Users are locked before their connection, as everywhere.
  for (const uid of [wish.retailerUid, wish.distributorUid]) await lockUser(tx, 'uid', uid, 'share');
  await lockPair(tx, wish);
  const [outcome] = await placeOnce(tx, [wish]);
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/** Returns `place(wish)`, where a wish is the body of POST /orders with an `id`, `retailerUid` and `claim`. */
export function createOrderDesk({ write }) {
  const placeTogether = (wishes) => write((tx) => placeOnce(tx, wishes));
  const placeAlone = (wish) =>
    placeTogether([wish]).then(
      ([outcome]) => outcome,
      (error) => error,
    );
  // A fault in one shop's order must not fail those that only arrived with it.
  const placeBatch = (wishes) =>
    placeTogether(wishes).catch((error) =>
      wishes.length > 1 && !isUnavailable(error)
        ? Promise.all(wishes.map(placeAlone))
        : Promise.reject(error),
    );
  const placeInBatch = inBatches(placeBatch, {
    most: MOST_ANNOUNCED_WHOLE,
    laneOf: (wish) => wish.retailerUid,
  });
  return (wish) =>
    wish.repeat || wish.replacesRepetition ? write((tx) => placeApart(tx, wish)) : placeInBatch(wish);
}
