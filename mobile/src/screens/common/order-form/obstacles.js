import { dateLabel } from '@rules/dates';
import { isOpenOrder } from '@rules/order-status';
import { SLOTS, dayOf, isOffered, isSlotOpen, slotLabel, takesEdits } from '@rules/slots';
import { weekdayLabel } from '../slots/slotWords';
import { editedOrder } from './draft';

/** The nearest open choices: the day's other slot, and the same slot on a later day. */
function nearestOpenSlots(calendar, { date, slot }) {
  const later = calendar.days.find((day) => day.date > date && isSlotOpen(calendar, day.date, slot));
  const sameDay = SLOTS.filter((other) => isSlotOpen(calendar, date, other));
  return [
    ...sameDay.map((other) => ({ date, slot: other })),
    ...(later ? [{ date: later.date, slot }] : []),
  ].map((change) => ({ label: `Use ${weekdayLabel(change.date)} ${change.slot}`, change }));
}

function closedReason({ calendar, name, isShop }, { date, slot, editOrderId }) {
  const day = dayOf(calendar, date);
  if (!day) return `${dateLabel(date)} ${date < calendar.today ? 'has passed' : 'is too far ahead'}.`;
  if (!editOrderId && !isOffered(calendar, slot)) return `There are no deliveries in the ${slot}.`;
  if (day.closed && isShop) return `You are closed on ${dateLabel(date)}.`;
  return day.closed
    ? `${name} is closed on ${dateLabel(date)}.`
    : `Ordering has closed for ${slotLabel(date, slot)}.`;
}

/**
 * What keeps a draft from being sent whatever its lines, or null: `{ text, options }`. Each option is a `label` with
 * a `change` to the draft or an `orderId` to open. The date never moves unless the shop picks one.
 */
export function obstacleOf(draft, partner) {
  const order = editedOrder(draft, partner);
  const openOrder = { label: 'Open order', orderId: draft.editOrderId };
  const orderAnew = { label: 'Make it a new order', change: { editOrderId: undefined } };

  if (!partner.connected) return { text: `You are not connected to ${partner.name}.`, options: [] };
  if (order && order.status !== 'pending') {
    const text = `This order is ${order.status}, so it cannot be changed.`;
    return isOpenOrder(order)
      ? { text: `${text} You can call ${partner.name} from the order.`, options: [openOrder] }
      : { text, options: [orderAnew] };
  }
  const isOpen = draft.editOrderId ? takesEdits : isSlotOpen;
  if (!partner.calendar || isOpen(partner.calendar, draft.date, draft.slot)) return null;
  const text = closedReason(partner, draft);
  return draft.editOrderId
    ? { text: `${text} The order can no longer be changed.`, options: [openOrder] }
    : { text, options: nearestOpenSlots(partner.calendar, draft) };
}
