import { lightFormat } from 'date-fns/lightFormat';
import { dateAfter, dateLabel, nearDayName, shortWeekdayName, weekdayOf } from '@rules/dates';
import { dayOf } from '@rules/slots';

export const weekdayLabel = (date) => shortWeekdayName(weekdayOf(date));

/** When a slot closes on the distributor's clock, which is said where it is not the phone's. */
function closingOf(calendar, date, slot) {
  const { daysBefore, time } = calendar.hours[slot];
  const onThePhone = lightFormat(dayOf(calendar, date)[slot].closesAt, 'HH:mm');
  return {
    date: dateAfter(date, -daysBefore),
    time: time === '24:00' ? 'midnight' : time,
    whose: onThePhone === time.replace('24:00', '00:00') ? '' : ', their time',
  };
}

/** "Closes 06:00", or "Closes Wed 20:00" when that is the day before. */
export function closesBriefly(calendar, date, slot) {
  const closing = closingOf(calendar, date, slot);
  const day = closing.date === date ? '' : `${weekdayLabel(closing.date)} `;
  return `Closes ${day}${closing.time}${closing.whose}`;
}

/** "closes at 06:00 tomorrow" */
export function closesInFull(calendar, date, slot) {
  const closing = closingOf(calendar, date, slot);
  const day = nearDayName(closing.date, calendar.today)?.toLowerCase() ?? `on ${dateLabel(closing.date)}`;
  return `closes at ${closing.time} ${day}${closing.whose}`;
}

/** As `closesInFull`, where the delivery date is on show: "closes at 06:00", unless that is on the day before. */
export function closesUnderDate(calendar, date, slot) {
  const closing = closingOf(calendar, date, slot);
  return closing.date === date
    ? `closes at ${closing.time}${closing.whose}`
    : closesInFull(calendar, date, slot);
}

/** "Closed at 22:00" */
export function closedAt(calendar, date, slot) {
  const { time, whose } = closingOf(calendar, date, slot);
  return `Closed at ${time}${whose}`;
}
