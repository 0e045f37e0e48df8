// Sorts a standing order's repetitions into what "Next 14 days" shows.
import { linesLabel } from '@rules/order-lines';
import {
  bringsMilk,
  deliveriesAhead,
  deliveriesOn,
  repetitionsAhead,
  usualOn,
} from '@rules/planning/schedule';
import { changedLines } from '@rules/usual-lines';
import { isFor, offersOn } from '@rules/planning/usual-offer';
import { alsoComing, stillComing } from '../standing/words';

const NAMED_LINES = 3;

// One row says more than a row for each day that is stopped for the same lasting reason.
const LASTING = ['paused', 'not_offered', 'disconnected'];

const isLasting = ({ state }) => LASTING.includes(state);

/** Each row is its first repetition, with the date that it runs `through`. A holiday has one row. */
function rowsOf(repetitions) {
  const rows = [];
  for (const repetition of repetitions) {
    const { state, date, holiday } = repetition;
    const last = rows.at(-1);
    if (isLasting(repetition) && last?.state === state) last.through = date;
    else if (!holiday || !rows.some((row) => row.holiday === holiday))
      rows.push({ ...repetition, through: date });
  }
  return rows;
}

/**
 * A repetition as this phone knows it. It is "waiting" while the queue holds an order or an edit for its slot. One
 * whose order a closing had ended is "reopened", with the `offer` that places that again.
 */
function asKnownHere(repetition, inputs) {
  const { date, slot, order } = repetition;
  const waiting = inputs.waiting.find(isFor(date, slot));
  if (waiting) return { date, slot, state: 'waiting', order: null, lines: waiting.lines, dropped: [] };
  const isAgain = (offer) => offer.reopened && offer.fromOrderId === order.id;
  const offer = order?.endCause === 'closed' && offersOn(inputs, date).find(isAgain);
  return offer ? { ...repetition, state: 'reopened', order: null, lines: offer.lines, offer } : repetition;
}

const isOwn = (standingOrder) => (delivery) =>
  (delivery.standingOrder?.id ?? delivery.order.standingOrderId) === standingOrder.id;

/** `{ rows, remark }`. The remark speaks for whatever else comes from that distributor. */
export function nextDays(standingOrder, inputs) {
  const ahead = repetitionsAhead(standingOrder, inputs)
    .filter(({ date }) => date > inputs.calendar.today)
    .map((repetition) => (repetition.holiday ? repetition : asKnownHere(repetition, inputs)));
  const coming = deliveriesAhead(inputs);
  if (ahead.every(isLasting)) {
    const remark =
      coming.length > 0
        ? `This standing order makes no new orders in the next 14 days. ${stillComing(standingOrder, coming)}`
        : 'Nothing comes in the next 14 days.';
    return { rows: [], remark };
  }
  const isShown = ({ date, slot, order }) =>
    ahead.some((row) =>
      row.state === 'waiting'
        ? row.date === date && row.slot === slot
        : row.order && row.order.id === order?.id,
    );
  const others = coming.filter((delivery) => !isOwn(standingOrder)(delivery) && !isShown(delivery));
  return { rows: rowsOf(ahead), remark: others.length > 0 ? alsoComing(standingOrder, others) : null };
}

/** The week stands at the top of the screen, so a day to come says only how it differs from its weekday. */
export function summaryOf(repetition, standingOrder) {
  const { state, date, slot, order, lines } = repetition;
  const all = linesLabel(lines, NAMED_LINES);
  if (state === 'reopened' || state === 'waiting') return all;
  if (!bringsMilk(repetition)) return null;
  if (state === 'replaced') return linesLabel(order.lines, NAMED_LINES);
  if (order?.orderedLines && slot === standingOrder.slot) return `Adjusted to: ${all}`;
  if (order) return slot === standingOrder.slot ? `Ordered: ${all}` : `Ordered for the ${slot}: ${all}`;
  // A line that is left out is named by the day's reason.
  const changes = changedLines(usualOn(standingOrder, date), [...lines, ...repetition.dropped]);
  if (changes.length > 0) return `Changed for this day: ${linesLabel(changes, NAMED_LINES)}`;
  return repetition.dropped.length > 0 ? `Only ${all}` : 'As usual';
}

/** For a day on which this standing order brings nothing: what comes all the same, or null. */
export function otherDeliveryRemark({ date }, inputs) {
  const [other] = deliveriesOn(inputs, date);
  return other ? `The ${other.slot} order still comes` : null;
}
