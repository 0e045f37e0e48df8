import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cratesLabel, readPerCrate } from '../crates.js';

test('a quantity is whole crates and what is left loose', () => {
  const label = (quantity, unit = 'ml-pack') => cratesLabel({ quantity, unit }, { unit, perCrate: 24 });
  assert.deepEqual(
    [label(3101), label(48), label(25), label(26, 'L')],
    ['129 crates + 5 packs', '2 crates', '1 crate + 1 pack', '1 crate + 2 L'],
  );
  assert.deepEqual([label(23), label(48, 'crate')], [null, null]);
});

test('nothing is counted in crates without a number for that very unit', () => {
  for (const item of [undefined, { unit: 'L', perCrate: null }, { unit: 'ml-pack', perCrate: 24 }]) {
    assert.equal(cratesLabel({ quantity: 48, unit: 'L' }, item), null);
  }
});

test('how many go in a crate is a whole number in any digits, or nothing', () => {
  assert.deepEqual([' 24 ', '२४', ' '].map(readPerCrate), [{ value: 24 }, { value: 24 }, { value: null }]);
  for (const text of ['0', '1000', '2.5', 'dozen']) assert.match(readPerCrate(text).problem, /from 1 to 999/);
});
