// What shops and distributors are told about standing orders.
import { dateLabel } from '../../rules/dates.js';
import { formatMoney } from '../../rules/money.js';
import { unitLabel } from '../../rules/order-lines.js';
import { droppedReason } from '../../rules/schedule-words.js';
import { slotLabel } from '../../rules/slots.js';
import { countOf, listOf } from '../../rules/text.js';
import { aboutItem, aboutSlot } from '../push/topics.js';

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
  const when = slotLabel(date, slot);
  const name = distributor.businessName;
  const about = aboutSlot({ ...standingOrder, deliveryDate: date, slot });
  const say = (title, body) => ({ ...toShop(standingOrder, distributor, title, body), lastDay: date, about });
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

/** For standing orders that hold an item whose price or unit has changed. `inOldUnit` marks those that lose it. */
export function priceNotices(standingOrders, distributor, item, before) {
  const money = ({ price }) => formatMoney(price, distributor.currency, 'en');
  const rate = ({ price, unit }) => `${money({ price })} / ${unitLabel(unit)}`;
  const sameUnit = item.unit === before.unit;
  const title = `New ${sameUnit ? 'price' : 'unit'} for ${item.name}`;
  const news = `${distributor.businessName} now charges ${rate(item)}. It was ${sameUnit ? money(before) : rate(before)}.`;
  const onceBack = item.active ? '' : ', once the item is available again';
  const effect = ({ inOldUnit }) =>
    inOldUnit
      ? `It is left out of your standing order until you enter a new quantity${onceBack}.`
      : `Your standing order will use the new price${onceBack}.`;
  return standingOrders.map((each) => ({
    ...toShop(each, distributor, title, `${news} ${effect(each)}`),
    about: aboutItem(item.id),
  }));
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
