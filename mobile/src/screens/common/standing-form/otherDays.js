import { requestedLines } from '@rules/order-lines';
import { weekdayLinesOf } from '@rules/planning/schedule';
import { linesDiffer } from '@rules/planning/schedule-change';
import { sortedUnique } from '@rules/sorting';

/**
 * The fields that give the `chosen` weekdays these lines. Days that `had` them and are not chosen go back to the usual
 * lines, and a chosen day that the standing order lacks is added to it.
 */
export function withOtherDays(standingOrder, { had, chosen, lines }) {
  const rest = weekdayLinesOf(standingOrder)
    .map((group) => ({
      weekdays: group.weekdays.filter((day) => !had.includes(day) && !chosen.includes(day)),
      lines: requestedLines(group.lines),
    }))
    .filter((group) => group.weekdays.length > 0);
  const differs = chosen.length > 0 && linesDiffer(standingOrder.lines, lines);
  const weekdays = sortedUnique([...standingOrder.weekdays, ...chosen]);
  return {
    weekdayLines: differs ? [...rest, { weekdays: chosen, lines }] : rest,
    ...(weekdays.length > standingOrder.weekdays.length && { weekdays }),
  };
}
