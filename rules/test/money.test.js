import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { LIMITS } from '../limits.js';
import { formatMoney, priceSpelling, readPrice } from '../money.js';
import { anyScript, anyText, holds } from './support.js';

const price = fc.integer({ min: 0, max: LIMITS.price });
const mark = fc.constantFrom('.', ',');

it('reads a price as people say it', () => {
  const spellings = ['56', '56.00', '56,00', '56.', ' 56.0 ', '₹56', 'Rs. 56/-', '56 €', '५६', '\u200e56'];
  for (const text of spellings)
    for (const each of '.,') assert.deepEqual(readPrice(text, each), { value: 5600 }, text);
  assert.deepEqual(
    [readPrice('.5'), readPrice('1,200'), readPrice('1.200', ',')].map(({ value }) => value),
    [50, 120000, 120000],
  );
});

it('never guesses', () => {
  for (const text of [
    '',
    '-5',
    '5e3',
    '56.005',
    '1,2,3',
    '1.200.50',
    '5 6',
    '56 50',
    '5½',
    '5²',
    'free',
    '1000000.01',
  ]) {
    assert.ok(readPrice(text).problem, text);
  }
  assert.match(readPrice('1,200', ',').problem, /two ways/);
});

it('reads back what it spells, in any script and on any device', () =>
  holds(price, mark, mark, anyScript, (value, written, device, inScript) => {
    assert.deepEqual(readPrice(inScript(priceSpelling(value, written)), device), { value });
  }));

it('reads back what it shows', () =>
  holds(
    price,
    fc.constantFrom('en-IN', 'en-US', 'de-DE', 'fr-FR', 'de-CH', 'mr-IN'),
    mark,
    (value, locale, device) => {
      assert.deepEqual(readPrice(formatMoney(value, 'INR', locale), device), { value });
    },
  ));

it('gives any text a price within the limit, or a problem', () =>
  holds(fc.oneof(anyText, fc.stringMatching(/^[0-9., ']{1,12}$/)), mark, (text, device) => {
    const { value, problem } = readPrice(text, device);
    assert.ok(problem ? value === undefined : Number.isInteger(value) && value >= 0 && value <= LIMITS.price);
  }));

it("shows the distributor's currency with two decimals, whatever the device", () => {
  assert.equal(formatMoney(56000, 'INR', 'en-US'), '₹560.00');
  assert.equal(formatMoney(5600, 'JPY', 'en-US'), '¥56.00');
});
