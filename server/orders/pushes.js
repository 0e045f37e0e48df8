import { adjustmentReason } from '../../rules/adjustments.js';
import { dateAfter, dateLabel } from '../../rules/dates.js';
import { supplyRows } from '../../rules/order-changes.js';
import { amountLabel, firstFew, linesSummary } from '../../rules/order-lines.js';
import { isCountedOrder } from '../../rules/order-status.js';
import { slotLabel } from '../../rules/slots.js';
import { aboutSlot } from '../push/topics.js';

const NAMED_LINES = 3;
const NEEDS_ATTENTION = ['rejected', 'cancelled'];

const when = (order) => slotLabel(order.deliveryDate, order.slot);

const because = (order) => {
  const reason = order.rejectReason ?? order.cancelReason;
  return reason ? `: ${reason}` : '';
};

/** Who a push about this order goes to, and whom it names, when `byUid` acted. */
function parties(order, byUid) {
  return byUid === order.retailerUid
    ? { uid: order.distributorUid, from: { uid: byUid, name: order.retailerName } }
    : { uid: order.retailerUid, from: { uid: byUid, name: order.distributorName } };
}

/** A push about what `byUid` has made of an order's quantities. A shop keeps what its distributor did as a notice. */
function quantitiesPush(order, byUid, title, body) {
  const { uid, from } = parties(order, byUid);
  const stored = byUid === order.distributorUid;
  return {
    uid,
    from,
    title,
    body,
    target: { type: 'order', id: order.id },
    quiet: !stored,
    stored,
    lastDay: order.deliveryDate,
    about: aboutSlot(order),
  };
}

export function placedPush(order) {
  const [{ byUid }] = order.history;
  const lines = linesSummary(order.lines, NAMED_LINES);
  if (byUid === order.retailerUid) {
    return quantitiesPush(
      order,
      byUid,
      'New order',
      `${order.retailerName} ordered for ${when(order)}: ${lines}`,
    );
  }
  const body = `${order.distributorName} entered your order for ${when(order)}: ${lines}`;
  return quantitiesPush(order, byUid, 'Order entered for you', body);
}

function changedPush(order, byUid, change) {
  const body =
    byUid === order.retailerUid
      ? `${order.retailerName} changed their order for ${when(order)}: ${change}`
      : `${order.distributorName} changed your order for ${when(order)}: ${change}`;
  return quantitiesPush(order, byUid, 'Order changed', body);
}

export const editedPush = (order, byUid) => changedPush(order, byUid, linesSummary(order.lines, NAMED_LINES));

/** What the change did, then what earlier ones still hold back, since its notice takes the place of theirs. */
function adjustedSummary(order, { lines }) {
  const changed = lines.map(
    ({ name, unit, from, to }) =>
      `${linesSummary([{ name, unit, quantity: to }])} (was ${amountLabel(from, unit)})`,
  );
  const earlier = supplyRows(order)
    .filter((row) => row.quantity !== row.wanted && !lines.some(({ itemId }) => itemId === row.itemId))
    .map((row) => `${linesSummary([row])} (${amountLabel(row.wanted, row.unit)} ordered)`);
  return firstFew([...changed, ...earlier], NAMED_LINES);
}

/** Tells the shop of the order's last change, which is an adjustment. `today` is the distributor's. */
export function adjustedPush(order, today) {
  const change = order.changes.at(-1);
  const { byUid } = change;
  const { status, deliveryDate } = order;
  const why = adjustmentReason(change);
  const push = isCountedOrder(order)
    ? changedPush(order, byUid, `${adjustedSummary(order, change)}. ${why}`)
    : quantitiesPush(
        order,
        byUid,
        `Order ${status}`,
        `${order.distributorName} ${status} your order for ${when(order)}. ${why}`,
      );
  // A correction after the event must still be there when the shop next looks.
  const isAfterTheEvent = deliveryDate < today || (deliveryDate === today && status === 'delivered');
  return isAfterTheEvent ? { ...push, lastDay: dateAfter(today, 1) } : push;
}

function movedPush(order, byUid) {
  const { uid, from } = parties(order, byUid);
  const loud = NEEDS_ATTENTION.includes(order.status);
  const whose = uid === order.retailerUid ? 'your' : 'their';
  return {
    uid,
    from,
    title: `Order ${order.status}`,
    body: `${from.name} ${order.status} ${whose} order for ${when(order)}${because(order)}`,
    target: { type: 'order', id: order.id },
    quiet: !loud,
    stored: loud,
    ...(loud && { lastDay: order.deliveryDate, about: aboutSlot(order) }),
  };
}

/** A push for each order that `byUid` has just moved. */
export const movedPushes = (orders, byUid) => orders.map((order) => movedPush(order, byUid));

/** One push for them all. Each order still has a notice of its own, which goes once its slot is ordered again. */
function summedUp(orders, byUid) {
  const [order] = orders;
  const { uid, from } = parties(order, byUid);
  const [firstDate] = orders.map((each) => each.deliveryDate).sort();
  const summary = {
    uid,
    from,
    title: `${orders.length} orders ${order.status}`,
    body: `${from.name} ${order.status} ${orders.length} orders, starting ${dateLabel(firstDate)}${because(order)}`,
    target: { type: 'day', id: firstDate },
  };
  return [...movedPushes(orders, byUid).map((push) => ({ ...push, noticeOnly: true })), summary];
}

/** As `movedPushes`, for cancelled orders. Someone with several of them gets one push. */
export function movedSummaries(orders, byUid) {
  const ordersOf = new Map(orders.map((order) => [parties(order, byUid).uid, []]));
  for (const order of orders) ordersOf.get(parties(order, byUid).uid).push(order);
  return [...ordersOf.values()].flatMap((theirs) =>
    (theirs.length > 1 ? summedUp : movedPushes)(theirs, byUid),
  );
}

/** For a distributor whose order with Repeat arrived after its listed shop had joined an account. */
export const repeatLeftOutPush = (order) => ({
  uid: order.distributorUid,
  from: { uid: order.retailerUid, name: order.retailerName },
  title: 'No standing order was started',
  body: `${order.retailerName} now uses the app and keeps their own standing orders. The order for ${when(order)} is placed.`,
  target: { type: 'order', id: order.id },
  stored: true,
  about: aboutSlot(order),
});
