// Sorts a shop's supplies into what the Orders tab shows.
import { dateAfter } from '@rules/dates';
import { isCountedOrder } from '@rules/order-status';
import { isWithdrawn } from '@rules/schedule';
import { SLOTS, dayOf, inDeliveryOrder } from '@rules/slots';
import { usualSlots } from '@rules/usual';
import { changedLines } from '@rules/usual-lines';
import { isFor, offersOn, repetitionsOn } from '@rules/usual-offer';

const earliestFirst = inDeliveryOrder((order) => order.deliveryDate);

/** An order speaks for itself, unless it is smaller than its standing order. */
const needsRow = ({ order, dropped }) => !order || dropped.length > 0;

const inForce = ({ unsent, orders }) => [...unsent, ...orders.filter(isCountedOrder)];

/** The stream can bring an order whose own reply was lost. Shown twice, it would look doubled. */
const hasArrived = ({ kind, doubtful, order: sent }, orders) =>
  kind === 'order' &&
  doubtful &&
  orders
    .filter(isFor(sent.deliveryDate, sent.slot))
    .some((order) => isCountedOrder(order) && changedLines(sent.lines, order.lines).length === 0);

/** Orders and waiting entries on those dates, as `{ order, entry }`. A waiting edit stands in for its order. */
function rowsOf(supply, isShown) {
  const waiting = supply.entries.filter(
    (entry) => entry.state === 'waiting' && !hasArrived(entry, supply.orders),
  );
  const isBeingEdited = (order) => waiting.some((entry) => entry.order.id === order.id);
  const isOrderedAgain = (order) =>
    isWithdrawn(order) && inForce(supply).some(isFor(order.deliveryDate, order.slot));
  const orders = supply.orders
    .filter((order) => !isBeingEdited(order) && !isOrderedAgain(order))
    .sort((a, b) => isCountedOrder(b) - isCountedOrder(a));
  return [
    ...waiting.map((entry) => ({ key: entry.id, order: entry.order, entry })),
    ...orders.map((order) => ({ key: order.id, order })),
  ]
    .filter(({ order }) => isShown(order.deliveryDate))
    .sort((a, b) => earliestFirst(a.order, b.order));
}

function dayCard(supply, date, justOrdered) {
  const taken = justOrdered
    .filter(({ uid, offer }) => uid === supply.uid && offer.deliveryDate === date)
    .filter(({ offer, entryId }) => !entryId || inForce(supply).some(isFor(date, offer.slot)));
  const fresh = supply.complete ? offersOn(supply, date) : [];
  // An offer that was just taken keeps its place, so that a second tap cannot land on the next one.
  const offers = SLOTS.flatMap((slot) => {
    const taking = taken.find(({ offer }) => offer.slot === slot);
    const offer = taking?.offer ?? fresh.find((each) => each.slot === slot);
    return offer ? [{ offer, taking }] : [];
  });
  return {
    supply,
    date,
    offers,
    // A regular distributor that vanished from the day without a word would look like a fault.
    isClosed:
      supply.connected &&
      supply.complete &&
      dayOf(supply.calendar, date).closed &&
      usualSlots(supply.orders).length > 0,
    rows: rowsOf(supply, (shown) => shown === date),
    repetitions: supply.complete ? repetitionsOn(supply, date).filter(needsRow) : [],
  };
}

const hasContent = ({ isClosed, offers, rows, repetitions }) =>
  isClosed || offers.length + rows.length + repetitions.length > 0;

const offersFirst = (a, b) => (b.offers.length > 0) - (a.offers.length > 0);

/**
 * `{ troubled, days, later }`: the entries that need the shop's attention, tomorrow and today with a card for
 * each distributor, and the orders after them. Each distributor has its own today; `ownToday` is for one
 * whose calendar is not known.
 */
export function arrangeDays(supplies, justOrdered, ownToday) {
  const todayOf = (supply) => supply.calendar?.today ?? ownToday;

  function day(title, offset) {
    const all = supplies.map((supply) => dayCard(supply, dateAfter(todayOf(supply), offset), justOrdered));
    const cards = all.filter(hasContent).sort(offersFirst);
    const dates = new Set((cards.length > 0 ? cards : all).map((card) => card.date));
    return { title, date: dates.size === 1 ? [...dates][0] : null, cards };
  }

  const [today, tomorrow] = [day('Today', 0), day('Tomorrow', 1)];
  const isTodayDue = today.cards.some((card) => card.offers.length > 0);
  return {
    troubled: supplies.flatMap((supply) =>
      supply.entries
        .filter((entry) => entry.state !== 'waiting' || entry.order.deliveryDate < todayOf(supply))
        .map((entry) => ({ supply, entry })),
    ),
    days: isTodayDue ? [today, tomorrow] : [tomorrow, today],
    later: supplies
      .map((supply) => ({ supply, rows: rowsOf(supply, (date) => date > dateAfter(todayOf(supply), 1)) }))
      .filter(({ rows }) => rows.length > 0),
  };
}
