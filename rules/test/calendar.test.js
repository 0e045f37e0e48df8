import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { DAY_MS, dateAfter, datesFrom } from '../dates.js';
import {
  DEFAULT_HOURS,
  SLOTS,
  calendarAt,
  closingProblem,
  isSlotOpen,
  nextCalendarChange,
} from '../slots.js';
import { calendarFor } from '../zoned-calendar.js';
import { holds } from './support.js';

const STEADY_ZONES = ['Asia/Kolkata', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];
// Santiago, Havana and Cairo change their clocks at midnight.
const SHIFTING_ZONES = [
  'America/New_York',
  'Australia/Lord_Howe',
  'America/Santiago',
  'America/Havana',
  'Africa/Cairo',
];

const instant = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
const closing = fc.record({
  daysBefore: fc.nat(1),
  time: fc.constantFrom('00:00', '05:15', '12:00', '21:30', '24:00'),
});
const allowed = (slot) => closing.filter((each) => !closingProblem(slot, each));

const distributorIn = (zones) =>
  fc.record({
    timeZone: fc.constantFrom(...zones),
    hours: fc.record({ morning: allowed('morning'), evening: allowed('evening') }),
    closedDates: fc.constantFrom([], datesFrom('2027-03-01', 60)),
  });
const distributor = distributorIn([...STEADY_ZONES, ...SHIFTING_ZONES]);

const clocks = new Map(
  [...STEADY_ZONES, ...SHIFTING_ZONES].map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
  ]),
);
/** "2027-01-07 06:00", from the platform's own zone rules. */
const wallTime = (timeZone, now) => clocks.get(timeZone).format(now);

it('keeps a slot open exactly while the wall clock is short of its closing time', () =>
  holds(distributor, instant, (settings, now) => {
    const calendar = calendarFor(settings, now);
    const wall = wallTime(settings.timeZone, now);
    assert.deepEqual(
      calendar.days.map((day) => day.date),
      datesFrom(wall.slice(0, 10), 15),
    );
    for (const { date } of calendar.days) {
      for (const slot of SLOTS) {
        const { daysBefore, time } = settings.hours[slot];
        const open = wall < `${dateAfter(date, -daysBefore)} ${time}` && !settings.closedDates.includes(date);
        assert.equal(isSlotOpen(calendar, date, slot), open);
      }
    }
  }));

it('ends each day of a year at the instant that the date turns', () => {
  for (const timeZone of SHIFTING_ZONES) {
    for (let now = Date.parse('2027-01-01'); now < Date.parse('2028-01-01'); now += 14 * DAY_MS) {
      for (const { date, endsAt } of calendarFor({ timeZone, hours: DEFAULT_HOURS, closedDates: [] }, now)
        .days) {
        const around = [-1, 0].map((offset) => wallTime(timeZone, Date.parse(endsAt) + offset).slice(0, 10));
        assert.deepEqual(around, [date, dateAfter(date, 1)], `${timeZone} ${endsAt}`);
      }
    }
  }
});

it('stays the same until its next change', () =>
  holds(distributor, instant, (settings, now) => {
    const calendar = calendarFor(settings, now);
    const change = nextCalendarChange(calendar);
    assert.ok(change > now);
    assert.deepEqual(calendarFor(settings, change - 1).days, calendar.days);
  }));

it("moves on offline to what the server would say, where clocks don't change", () =>
  holds(distributorIn(STEADY_ZONES), instant, fc.nat(20 * DAY_MS), (settings, now, waited) => {
    assert.deepEqual(
      calendarAt(calendarFor(settings, now), now + waited),
      calendarFor(settings, now + waited),
    );
  }));
