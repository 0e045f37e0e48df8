import { dateLabel } from '../../rules/dates.js';
import { linesSummary } from '../../rules/order-lines.js';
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

function quantitiesPush(order, byUid, title, verb) {
  const { uid, from } = parties(order, byUid);
  const body = `${from.name} ${verb} for ${when(order)}: ${linesSummary(order.lines, NAMED_LINES)}`;
  return {
    uid,
    from,
    title,
    body,
    target: { type: 'order', id: order.id },
    quiet: true,
    about: aboutSlot(order),
  };
}

export const placedPush = (order) => quantitiesPush(order, order.history[0].byUid, 'New order', 'ordered');

export const editedPush = (order, byUid) =>
  quantitiesPush(order, byUid, 'Order changed', 'changed their order');

function movedPush([order, ...others], byUid) {
  const { uid, from } = parties(order, byUid);
  const loud = NEEDS_ATTENTION.includes(order.status);
  const push = { uid, from, quiet: !loud, stored: loud };
  if (others.length === 0) {
    const whose = uid === order.retailerUid ? 'your' : 'their';
    const body = `${from.name} ${order.status} ${whose} order for ${when(order)}${because(order)}`;
    const lifetime = loud && { lastDay: order.deliveryDate, about: aboutSlot(order) };
    return {
      ...push,
      ...lifetime,
      title: `Order ${order.status}`,
      body,
      target: { type: 'order', id: order.id },
    };
  }
  const dates = [order, ...others].map((each) => each.deliveryDate).sort();
  const [firstDate] = dates;
  const orders = `${others.length + 1} orders`;
  const body = `${from.name} ${order.status} ${orders}, starting ${dateLabel(firstDate)}${because(order)}`;
  return {
    ...push,
    title: `${orders} ${order.status}`,
    body,
    target: { type: 'day', id: firstDate },
    lastDay: dates.at(-1),
  };
}

/** A push for each order that `byUid` has just moved. */
export const movedPushes = (orders, byUid) => orders.map((order) => movedPush([order], byUid));

/** As `movedPushes`, but someone with several of the orders gets one push for them all. */
export function movedSummaries(orders, byUid) {
  const ordersOf = new Map(orders.map((order) => [parties(order, byUid).uid, []]));
  for (const order of orders) ordersOf.get(parties(order, byUid).uid).push(order);
  return [...ordersOf.values()].map((theirs) => movedPush(theirs, byUid));
}
