/** Wednesday 6 January 2027, 10:00 in Kolkata. */
export const START = '2027-01-06T04:30:00.000Z';
export const TODAY = '2027-01-06';
export const TOMORROW = '2027-01-07';

/** A clock that stands still until it is moved. */
export function createClock(instant = START) {
  let now = Date.parse(instant);
  return {
    now: () => now,
    set: (next) => void (now = Date.parse(next)),
    advance: (milliseconds) => void (now += milliseconds),
  };
}
