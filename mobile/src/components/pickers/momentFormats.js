import { lightFormat } from 'date-fns/lightFormat';
import { dateLabel, fromLocalTime, toLocalNoon } from '@rules/dates';

/** Between the app's text ("2027-01-07", "06:00") and the Date that a phone's picker works with. */
export const MOMENT_FORMATS = {
  date: { read: toLocalNoon, write: fromLocalTime, say: dateLabel },
  time: {
    read: (time) => new Date(2001, 0, 15, ...time.split(':').map(Number)),
    write: (moment) => lightFormat(moment, 'HH:mm'),
    say: (time) => time,
  },
};

/** The moment at which a picker opens: its value or else now, kept within the limits. */
export function openingMoment({ mode, value, min, max }) {
  const { read, write } = MOMENT_FORMATS[mode];
  const wanted = value || write(new Date());
  if (min && wanted < min) return read(min);
  return read(max && wanted > max ? max : wanted);
}

export const dateLimits = ({ min, max }) => ({
  minimumDate: min ? toLocalNoon(min) : undefined,
  maximumDate: max ? toLocalNoon(max) : undefined,
});
