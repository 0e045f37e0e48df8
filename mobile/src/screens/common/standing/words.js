// What standing orders and holidays say on screen. Whatever speaks of a day speaks for every order on it.
import { WEEKDAY_NAMES, dateLabel } from '@rules/dates';
import { isListedShop } from '@rules/listed-shops';
import { isOpenOrder } from '@rules/order-status';
import { holidayOn, unavailableAmong } from '@rules/planning/schedule';
import { firstNames, weekdaysLabel } from '@rules/planning/schedule-words';
import { inDeliveryOrder } from '@rules/slots';

const UNAVAILABLE = { inactive: 'not available', unit: 'now in another unit' };

/** The name of the other party, for whoever keeps this standing order. */
export const otherPartyName = ({ retailerUid, retailerName, distributorName }) =>
  isListedShop(retailerUid) ? retailerName : distributorName;

/** The params by which the keeper's screens name the other party. */
export const partyParams = ({ retailerUid, distributorUid }) =>
  isListedShop(retailerUid) ? { retailerUid } : { distributorUid };

/** "Sunday", or "Mon to Sat" */
export const daysTitle = (weekdays) =>
  weekdays.length === 1 ? WEEKDAY_NAMES[weekdays[0]] : weekdaysLabel(weekdays);

/** A LineList's `remarks` on the lines that cannot be had. */
export const unavailableRemarks = (lines, itemsById) =>
  Object.fromEntries(unavailableAmong(lines, itemsById).map(({ itemId, why }) => [itemId, UNAVAILABLE[why]]));

/** "Sun 10 Jan (morning) and Sun 17 Jan (morning)", for deliveries, repetitions or orders. */
export function deliveriesLabel(deliveries) {
  const labels = deliveries
    .map(({ deliveryDate, date = deliveryDate, slot }) => ({ date, slot }))
    .sort(inDeliveryOrder(({ date }) => date))
    .map(({ date, slot }) => `${dateLabel(date)} (${slot})`);
  // Two distributors may share a slot.
  return firstNames([...new Set(labels)]);
}

/** Names deliveries that come between the two parties of this standing order, whatever it does itself. */
export function stillComing(standingOrder, deliveries) {
  const [name, when] = [otherPartyName(standingOrder), deliveriesLabel(deliveries)];
  return isListedShop(standingOrder.retailerUid)
    ? `Still going to ${name}: ${when}.`
    : `Still coming from ${name}: ${when}.`;
}

/** As `stillComing`, beside deliveries of its own. */
export function alsoComing(standingOrder, deliveries) {
  const [name, when] = [otherPartyName(standingOrder), deliveriesLabel(deliveries)];
  return isListedShop(standingOrder.retailerUid)
    ? `Also going to ${name}: ${when}.`
    : `Also coming from ${name}: ${when}.`;
}

/** `orders` are the shop's with every distributor, and those that wait to be sent. */
export function holidayRemark(holiday, orders) {
  const coming = orders.filter(
    (order) => (!order.status || isOpenOrder(order)) && holidayOn([holiday], order.deliveryDate),
  );
  return coming.length > 0
    ? `Shop holiday, but milk is ordered for ${deliveriesLabel(coming)}`
    : 'Shop holiday: no milk from anyone';
}
