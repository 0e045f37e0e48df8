// What shops and distributors are told about standing orders. See tell.js for who gets each piece of News.
import { dateLabel } from '../../rules/dates.js';
import { formatMoney } from '../../rules/money.js';
import { unitLabel } from '../../rules/order-lines.js';
import { droppedReason } from '../../rules/planning/schedule-words.js';
import { otherSlot, slotLabel } from '../../rules/slots.js';
import { countOf, listOf } from '../../rules/text.js';
import { aboutItem, aboutOffering, aboutReopening, aboutSlot } from '../push/topics.js';

const MOST_DATES_NAMED = 4;

const newsOf = ({ id, retailerUid }, distributor) => ({
  retailerUid,
  distributor,
  target: { type: 'standing-order', id },
});

const ofOneDay = (pair, { date, slot }) => ({
  lastDay: date,
  about: aboutSlot({ ...pair, deliveryDate: date, slot }),
});

/** For a repetition that met a closed date, or lost some or all of its lines. */
export function shortfallNews(standingOrder, distributor, repetition) {
  const { date, slot, state, dropped } = repetition;
  const news = { ...newsOf(standingOrder, distributor), ...ofOneDay(standingOrder, repetition) };
  const name = distributor.businessName;
  const why = droppedReason(dropped);
  if (state === 'closed' || state === 'unavailable') {
    const title = `No order for ${slotLabel(date, slot)}`;
    return state === 'closed'
      ? { ...news, title, body: `${name} is closed that day.` }
      : {
          ...news,
          title,
          body: `${why}, so nothing was ordered from ${name}.`,
          forListed: `${why}, so nothing was ordered.`,
        };
  }
  return {
    ...news,
    title: `Smaller order for ${slotLabel(date, slot)}`,
    body: `${why}. The rest was ordered from ${name}.`,
    forListed: `${why}. The rest was ordered.`,
  };
}

export function missedNews(standingOrder, distributor, dates) {
  const { slot } = standingOrder;
  const which =
    dates.length > MOST_DATES_NAMED
      ? `${dates.length} days from ${dateLabel(dates[0])} to ${dateLabel(dates.at(-1))}`
      : listOf(dates.map(dateLabel));
  const why = 'Ordering closed before it could be placed.';
  return {
    ...newsOf(standingOrder, distributor),
    title: 'Standing order missed',
    body: `Your ${slot} order with ${distributor.businessName} was not placed for ${which}. ${why}`,
    forListed: `The ${slot} order was not placed for ${which}. ${why}`,
  };
}

/** For standing orders that hold an item whose price or unit has changed. `inOldUnit` marks those that lose it. */
export function priceNews(standingOrders, distributor, item, before) {
  const money = ({ price }) => formatMoney(price, distributor.currency, 'en');
  const rate = ({ price, unit }) => `${money({ price })} / ${unitLabel(unit)}`;
  const sameUnit = item.unit === before.unit;
  const news = `${distributor.businessName} now charges ${rate(item)}. It was ${sameUnit ? money(before) : rate(before)}.`;
  const onceBack = item.active ? '' : ', once the item is available again';
  const effect = ({ inOldUnit }) =>
    inOldUnit
      ? `It is left out of your standing order until you enter a new quantity${onceBack}.`
      : `Your standing order will use the new price${onceBack}.`;
  return standingOrders.map((each) => ({
    ...newsOf(each, distributor),
    title: `New ${sameUnit ? 'price' : 'unit'} for ${item.name}`,
    body: `${news} ${effect(each)}`,
    forListed:
      each.inOldUnit && !sameUnit && 'It is left out of a standing order until you enter a new quantity.',
    about: aboutItem(item.id),
  }));
}

/** For a standing order whose slot the distributor has stopped offering, or offers again. */
export function offeringNews(standingOrder, distributor, isOffered) {
  const { slot } = standingOrder;
  const name = distributor.businessName;
  const news = { ...newsOf(standingOrder, distributor), about: aboutOffering(standingOrder), isUrgent: true };
  if (isOffered) {
    return {
      ...news,
      title: `Deliveries in the ${slot} again`,
      body: `${name} delivers in the ${slot} again, so your ${slot} standing order will run again. Pause it if you do not want that.`,
      forListed: `Standing orders for the ${slot} will run again.`,
    };
  }
  return {
    ...news,
    title: `No more deliveries in the ${slot}`,
    body: `${name} no longer delivers in the ${slot}, so your ${slot} standing order has stopped. Orders already made still come. You can move it to the ${otherSlot(slot)}.`,
    forListed: `Standing orders for the ${slot} have stopped. You can move them to the ${otherSlot(slot)}.`,
  };
}

/** For a pair's slot that was stopped, and can be ordered again. */
export const reopenedNews = (pair, distributor, { date, slot }) => ({
  retailerUid: pair.retailerUid,
  distributor,
  target: { type: 'day', id: date },
  ...ofOneDay(pair, { date, slot }),
  isUrgent: true,
  title: `You can order for ${slotLabel(date, slot)} after all`,
  body: `${distributor.businessName} can deliver again. Nothing has been ordered for that ${slot}, so order it if you want it.`,
  forListed: 'Nothing has been ordered, so order it if it is wanted.',
});

/** For an order that was made without an item that is now back. */
export const itemBackNews = (standingOrder, distributor, repetition, item) => ({
  ...newsOf(standingOrder, distributor),
  ...ofOneDay(standingOrder, repetition),
  title: `${item.name} is available again`,
  body: `It is not in your order with ${distributor.businessName} for ${slotLabel(repetition.date, repetition.slot)}.`,
  forListed: `It is not in the order for ${slotLabel(repetition.date, repetition.slot)}.`,
});

/** Tells the distributor how many shops with an account were told that a date can be ordered again. */
export const reopenedCount = ({ uid }, date, count) => ({
  uid,
  title: `${countOf(count, 'shop')} can order for ${dateLabel(date)} again`,
  body: `We have told ${countOf(count, 'shop')} whose order had been stopped. Nothing is ordered until a shop asks for it.`,
  target: { type: 'day', id: date },
  stored: true,
  quiet: true,
  lastDay: date,
  about: aboutReopening(date),
});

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
