// What shops and distributors are told about standing orders.
import { dateLabel } from '../../rules/dates.js';
import { formatMoney } from '../../rules/money.js';
import { unitLabel } from '../../rules/order-lines.js';
import { droppedReason } from '../../rules/schedule-words.js';
import { countOf, listOf } from '../../rules/text.js';

const MOST_DATES_NAMED = 4;

const toShop = ({ id, retailerUid }, distributor, title, body) => ({
  uid: retailerUid,
  from: { uid: distributor.uid, name: distributor.businessName },
  title,
  body,
  target: { type: 'standing-order', id },
  quiet: true,
  stored: true,
});

/** For a repetition that met a closed date, or lost some or all of its lines. */
export function shortfallNotice(standingOrder, distributor, { date, slot, state, dropped }) {
  const when = `${dateLabel(date)}, ${slot}`;
  const name = distributor.businessName;
  const say = (title, body) => toShop(standingOrder, distributor, title, body);
  if (state === 'closed') return say(`No order for ${when}`, `${name} is closed that day.`);
  if (state === 'unavailable') {
    return say(`No order for ${when}`, `${droppedReason(dropped)}, so nothing was ordered from ${name}.`);
  }
  return say(`Smaller order for ${when}`, `${droppedReason(dropped)}. The rest was ordered from ${name}.`);
}

export function missedNotice(standingOrder, distributor, dates) {
  const which =
    dates.length > MOST_DATES_NAMED
      ? `${dates.length} days from ${dateLabel(dates[0])} to ${dateLabel(dates.at(-1))}`
      : listOf(dates.map(dateLabel));
  const body =
    `Your ${standingOrder.slot} order with ${distributor.businessName} was not placed for ${which}. ` +
    'Ordering closed before it could be placed.';
  return toShop(standingOrder, distributor, 'Standing order missed', body);
}

export function priceNotices(standingOrders, distributor, item, oldPrice) {
  const money = (amount) => formatMoney(amount, distributor.currency, 'en');
  const body =
    `${distributor.businessName} now charges ${money(item.price)} / ${unitLabel(item.unit)}. ` +
    `It was ${money(oldPrice)}. Your standing order will use the new price.`;
  return standingOrders.map((each) => toShop(each, distributor, `New price for ${item.name}`, body));
}

/** `days` is `[{ deliveryDate, count }]`, earliest first. */
export function summaryPush(distributorUid, days) {
  const total = days.reduce((sum, day) => sum + day.count, 0);
  const parts = days.map(({ deliveryDate, count }) => `${count} for ${dateLabel(deliveryDate)}`);
  return {
    uid: distributorUid,
    title: countOf(total, 'new order'),
    body: `From standing orders: ${listOf(parts)}.`,
    target: { type: 'day', id: days[0].deliveryDate },
    quiet: true,
  };
}
