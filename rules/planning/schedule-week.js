// One standing order holds a whole week. These show that week, and make one of two.
import { dateAfter, weekdayOf } from '../dates.js';
import { linesDiffer } from './schedule-change.js';
import { datesAfter, isReleased, isWantedOn, weekdayLinesOf } from './schedule.js';
import { isSlotOpen } from '../slots.js';
import { compareText, sortedUnique } from '../sorting.js';

/** Its weekdays, grouped by their lines: `{ weekdays, lines, isUsual }`, with the usual lines first. */
export function weekOf(standingOrder) {
  const { weekdays, lines } = standingOrder;
  const others = weekdayLinesOf(standingOrder).map((group) => ({
    weekdays: group.weekdays.filter((day) => weekdays.includes(day)),
    lines: group.lines,
    isUsual: false,
  }));
  const usualDays = weekdays.filter((day) => !others.some((group) => group.weekdays.includes(day)));
  return [{ weekdays: usualDays, lines, isUsual: true }, ...others].filter(
    (group) => group.weekdays.length > 0,
  );
}

/** Why two standing orders of one shop and distributor cannot become one, or null when they can. */
export function joinProblem(first, second) {
  if (first.slot !== second.slot) return 'Only standing orders for the same time of day can be joined';
  const isPausedAlike = first.paused === second.paused && first.resumeOn === second.resumeOn;
  return isPausedAlike ? null : 'Switch both standing orders on before you join them';
}

/** Among the shop's standing orders with that distributor, one that this one can be joined with. */
export const joinableWith = (standingOrder, standingOrders) =>
  standingOrders.find((other) => other.id !== standingOrder.id && !joinProblem(standingOrder, other));

/** Both weeks as one. The lines that most days have become the usual ones. */
function joinedWeek(both) {
  const groups = [];
  for (const { weekdays, lines } of both.flatMap(weekOf)) {
    const same = groups.find((group) => !linesDiffer(group.lines, lines));
    if (same) same.weekdays = sortedUnique([...same.weekdays, ...weekdays]);
    else groups.push({ weekdays, lines });
  }
  const [usual, ...weekdayLines] = groups.sort((a, b) => b.weekdays.length - a.weekdays.length);
  return { weekdays: sortedUnique(both.flatMap((each) => each.weekdays)), lines: usual.lines, weekdayLines };
}

/** The first standing order, as it is once it has taken in the second. Every date brings what it would have. */
export function joined(first, second, today) {
  const both = [first, second];
  const sorted = (field) => both.flatMap((each) => each[field] ?? []).sort();
  const [startsOn] = sorted('startsOn');
  // What one of them holds for the other's weekday had no effect, and must not gain any.
  const onOwnDays = (entriesOf, dateOf) =>
    both
      .flatMap((each) => entriesOf(each).filter((entry) => each.weekdays.includes(weekdayOf(dateOf(entry)))))
      .sort((a, b) => compareText(dateOf(a), dateOf(b)));
  const beforeItsStart = (each) =>
    datesAfter(dateAfter(today, -1), dateAfter(each.startsOn, -1)).filter((date) => date >= startsOn);
  const byDate = ({ date }) => date;
  return {
    ...first,
    ...joinedWeek(both),
    startsOn,
    skipDates: sortedUnique(onOwnDays((each) => [...each.skipDates, ...beforeItsStart(each)], String)),
    overrides: onOwnDays((each) => each.overrides, byDate),
    outcomes: onOwnDays((each) => each.outcomes, byDate),
    decidedThrough: sorted('decidedThrough')[0],
    lastGeneratedDate: sorted('lastGeneratedDate').at(-1) ?? null,
  };
}

/** The first date on which a new standing order would find its slot open and empty, or null if none is in sight. */
export function firstFreeDay({ weekdays, slot }, inputs) {
  const { calendar, orders, holidays } = inputs;
  const fresh = { weekdays, startsOn: dateAfter(calendar.today, 1), skipDates: [] };
  const isTaken = (date) =>
    orders.some((order) => order.deliveryDate === date && order.slot === slot && !isReleased(order));
  const isFree = ({ date }) =>
    isWantedOn(fresh, date, holidays) && isSlotOpen(calendar, date, slot) && !isTaken(date);
  return calendar.days.find(isFree)?.date ?? null;
}
