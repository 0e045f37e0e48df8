import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import {
  DAY_MS,
  dateAfter,
  dateLabel,
  fromLocalTime,
  isDate,
  nearDayName,
  toLocalNoon,
  weekdayOf,
} from '../dates.js';
import { anyDate, holds } from './support.js';

const machineZone = fc.constantFrom('UTC', 'America/Santiago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago');

it("counts days and weekdays alike in any machine's zone", () =>
  holds(machineZone, anyDate, fc.integer({ min: -400, max: 400 }), (zone, date, days) => {
    process.env.TZ = zone;
    const later = dateAfter(date, days);
    assert.ok(isDate(later));
    assert.equal(Date.parse(later) - Date.parse(date), days * DAY_MS);
    assert.equal(weekdayOf(later), (weekdayOf(date) + days + 700) % 7);
    assert.equal(fromLocalTime(toLocalNoon(date)), date);
  }));

it('knows a date from what only looks like one', () => {
  assert.ok(isDate('2028-02-29'));
  for (const text of ['2027-02-29', '2027-13-01', '2027-1-7', '2027-01-07T00:00', '2027-01-07\n', '']) {
    assert.equal(isDate(text), false, text);
  }
});

it('names dates', () => {
  assert.equal(dateLabel('2027-01-07'), 'Thu 7 Jan');
  const names = [-2, -1, 0, 1, 2].map((days) => nearDayName(dateAfter('2027-01-01', days), '2027-01-01'));
  assert.deepEqual(names, [null, 'Yesterday', 'Today', 'Tomorrow', null]);
});

it('a month or day out of range is no date where Date rolls it over, as on Hermes', (t) => {
  const NodeDate = Date;
  t.mock.method(globalThis, 'Date', function rollingDate(text) {
    const [year, month, day] = text.split('-').map(Number);
    return new NodeDate(NodeDate.UTC(year, month - 1, day));
  });
  assert.equal(isDate('2027-12-31'), true);
  for (const text of ['2027-13-01', '2027-00-10', '2027-02-29', '2027-01-00', '2027-01-32']) {
    assert.equal(isDate(text), false, text);
  }
});
