// Sorts a shop's partners into what the Orders tab shows.
import { dateAfter } from '@rules/dates';
import { isCountedOrder } from '@rules/order-status';
import { holidayOn, isWithdrawn, repetitionsOn } from '@rules/planning/schedule';
import { SLOTS, dayAt, dayOf, inDeliveryOrder, isOffered, isSlotOpen } from '@rules/slots';
import { usualSlots } from '@rules/usual';
import { isFor, offersOn } from '@rules/planning/usual-offer';
import { isOnItsWay, needsAttention } from '@/screens/common/queue/entryStates';
import { isCancelling, looksLike } from '@/store/queue/entries';

const earliestFirst = inDeliveryOrder((order) => order.deliveryDate);

/** A repetition needs no row where an order, sent or waiting, the day's holiday or an offer already speaks for it. */
function needsRow({ state, date, slot, order, dropped }, partner, offers) {
  if (order) return dropped.length > 0;
  if (state === 'holiday' || partner.waiting.some(isFor(date, slot))) return false;
  return state !== 'reopened' || !offers.some(({ offer }) => offer.slot === slot);
}

const activeOrders = ({ waiting, orders }) => [...waiting, ...orders.filter(isCountedOrder)];

/** Whether an order that has ended would only repeat what its day's holiday, or the order in its place, says. */
function isSuperseded(order, partner) {
  const { deliveryDate: date, slot, endCause } = order;
  if (endCause === 'moved' || (endCause && holidayOn(partner.holidays, date))) return true;
  return (isWithdrawn(order) || endCause === 'closed') && activeOrders(partner).some(isFor(date, slot));
}

/**
 * Orders and due entries on those dates, as `{ order, entry }`. A waiting edit stands in for its order, and so does
 * a discarded order that had arrived.
 */
function rowsOf(partner, isShown) {
  const due = partner.entries.filter((entry) => isOnItsWay(entry, partner.orders));
  const hasStandIn = (order) =>
    due.some(
      (entry) => (entry.state === 'waiting' && entry.order.id === order.id) || isCancelling(entry, order),
    );
  const orders = partner.orders
    .filter((order) => !hasStandIn(order) && !isSuperseded(order, partner))
    .sort((a, b) => isCountedOrder(b) - isCountedOrder(a));
  return [
    ...due.map((entry) => ({ key: entry.id, order: entry.order, entry })),
    ...orders.map((order) => ({ key: order.id, order })),
  ]
    .filter(({ order }) => isShown(order.deliveryDate))
    .sort((a, b) => earliestFirst(a.order, b.order));
}

/** The slots that would have an offer, had their cut-off not passed. */
function missedSlots(partner, date) {
  const { calendar } = partner;
  const beforeAnyCutOff = { ...calendar, days: calendar.days.map((day) => dayAt(day, calendar.hours, 0)) };
  return offersOn({ ...partner, calendar: beforeAnyCutOff }, date)
    .map(({ slot }) => slot)
    .filter((slot) => !isSlotOpen(calendar, date, slot));
}

/** The shop's one usual slot, if the distributor has stopped offering it and no standing order's row says so. */
function stoppedSlot(partner, date) {
  const [slot, other] = usualSlots(partner.orders);
  const isUnexplained =
    partner.connected && !holidayOn(partner.holidays, date) && partner.standingOrders.length === 0;
  const isOrdered = activeOrders(partner).some(({ deliveryDate }) => deliveryDate === date);
  return slot && !other && !isOffered(partner.calendar, slot) && isUnexplained && !isOrdered ? slot : null;
}

function dayCard(partner, date, justOrdered) {
  const tappedOffers = justOrdered
    .filter(({ uid, offer }) => uid === partner.uid && offer.deliveryDate === date)
    // Once its order is refused, changed or cancelled, the offer no longer says what will come.
    .filter(
      ({ offer, entryId }) => !entryId || activeOrders(partner).some((order) => looksLike(offer, order)),
    );
  const fresh = partner.complete ? offersOn(partner, date) : [];
  // An offer that was just ordered keeps its place, so that a second tap cannot land on the next one.
  const offers = SLOTS.flatMap((slot) => {
    const tappedOffer = tappedOffers.find(({ offer }) => offer.slot === slot);
    const offer = tappedOffer?.offer ?? fresh.find((each) => each.slot === slot);
    return offer ? [{ offer, tappedOffer }] : [];
  });
  // Under an offer that was just ordered, or that brings this very order back, a row would look like a second order.
  const isOnOffer = (order) =>
    offers.some(({ offer, tappedOffer }) =>
      tappedOffer ? offer.slot === order.slot : offer.reopened && offer.fromOrderId === order.id,
    );
  return {
    partner,
    date,
    offers,
    // Shown as closed, because a usual distributor that is simply missing would look like a fault.
    isClosed:
      partner.connected &&
      partner.complete &&
      dayOf(partner.calendar, date).closed &&
      !holidayOn(partner.holidays, date) &&
      usualSlots(partner.orders).length > 0,
    stopped: partner.complete && date > partner.calendar.today ? stoppedSlot(partner, date) : null,
    missed: partner.complete ? missedSlots(partner, date) : [],
    rows: rowsOf(partner, (shown) => shown === date).filter(({ order }) => !isOnOffer(order)),
    repetitions: partner.complete
      ? repetitionsOn(partner, date).filter((each) => needsRow(each, partner, offers))
      : [],
  };
}

const hasContent = ({ isClosed, stopped, offers, missed, rows, repetitions }) =>
  isClosed || stopped || offers.length + missed.length + rows.length + repetitions.length > 0;

const offersFirst = (a, b) => (b.offers.length > 0) - (a.offers.length > 0);

/**
 * `{ queueProblems, days, later, laterHolidays }`: the entries that need the shop's attention, tomorrow and today with a
 * card for each distributor, and the orders and holidays after them.
 * Each distributor has its own today; `ownToday` is for one whose calendar is not known.
 */
export function arrangeDays(partners, justOrdered, ownToday, holidays = []) {
  const todayOf = (partner) => partner.calendar?.today ?? ownToday;

  function day(title, offset) {
    const all = partners.map((partner) => dayCard(partner, dateAfter(todayOf(partner), offset), justOrdered));
    const cards = all.filter(hasContent).sort(offersFirst);
    const dates = new Set((cards.length > 0 ? cards : all).map((card) => card.date));
    const holiday = holidayOn(holidays, all[0]?.date ?? dateAfter(ownToday, offset));
    return { title, date: dates.size === 1 ? [...dates][0] : null, cards, holiday };
  }

  const [today, tomorrow] = [day('Today', 0), day('Tomorrow', 1)];
  const isTodayDue = today.cards.some((card) => card.offers.length > 0);
  return {
    queueProblems: partners.flatMap((partner) =>
      partner.entries
        .filter((entry) => needsAttention(entry, partner.orders, todayOf(partner)))
        .map((entry) => ({ partner, entry })),
    ),
    days: isTodayDue ? [today, tomorrow] : [tomorrow, today],
    laterHolidays: holidays.filter(
      (holiday) => holiday.from > ownToday && holiday !== today.holiday && holiday !== tomorrow.holiday,
    ),
    later: partners
      .map((partner) => ({ partner, rows: rowsOf(partner, (date) => date > dateAfter(todayOf(partner), 1)) }))
      .filter(({ rows }) => rows.length > 0),
  };
}
