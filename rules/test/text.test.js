import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { TEXT_FIELDS, readNewPassword, readText } from '../text-fields.js';
import { countOf, lengthOf, listOf, matchingNames, searchForm, withAsciiDigits } from '../text.js';
import { anyScript, anyText, holds } from './support.js';

const field = fc.constantFrom(...Object.keys(TEXT_FIELDS));

it('reads the digits of any script', () =>
  holds(
    fc.stringMatching(/^[a-z0-9 ]*$/),
    anyScript,
    (text, inScript) => withAsciiDigits(inScript(text)) === text,
  ));

it('compares names without case, accents, spacing or invisible marks', () => {
  assert.equal(searchForm('  CAFÉ\u200b   Ｎo. ५ '), 'cafe no. 5');
  assert.notEqual(searchForm('दूध'), searchForm('दध'));
  holds(anyText, (text) => searchForm(` ${text}\u200e `) === searchForm(text));
});

it('finds a name by every word of a search, in any order', () => {
  const items = [{ name: 'Toned milk 500' }, { name: 'Milk bread' }];
  assert.deepEqual(matchingNames(items, ' MILK  ton ५'), [items[0]]);
  assert.deepEqual(matchingNames(items, ' '), items);
});

it('finds any name by itself, and by each beginning of it', () =>
  holds(
    fc.constantFrom('S. K. D’Souza-Pinto 1.5', 'गाँधी ताज़ा भण्डार', 'एस. के. आनन्द'),
    fc.nat(30),
    (name, length) => {
      assert.equal(matchingNames([{ name }], name.slice(0, length)).length, 1);
    },
  ));

it('joins and counts words', () => {
  assert.deepEqual([[], ['a'], ['a', 'b', 'c']].map(listOf), ['', 'a', 'a, b and c']);
  assert.deepEqual(
    [0, 1].map((count) => countOf(count, 'order')),
    ['0 orders', '1 order'],
  );
});

it('accepts again, unchanged, any text that it has accepted', () =>
  holds(field, anyText, (name, text) => {
    const { value, problem } = readText(name, text);
    if (problem) return;
    assert.ok(lengthOf(value) <= TEXT_FIELDS[name].max && !value.includes('\0'));
    assert.deepEqual(readText(name, ` ${value}\n`), { value });
  }));

it('measures a field in characters, after trimming', () =>
  holds(field, fc.constantFrom('a', 'द', '🥛'), (name, letter) => {
    const longest = letter.repeat(TEXT_FIELDS[name].max);
    assert.deepEqual(readText(name, `  ${longest}  `), { value: longest });
    assert.ok(readText(name, longest + letter).problem);
  }));

it('takes invisible text for none', () => {
  assert.ok(readText('itemName', ' \u200b\u00a0').problem);
  assert.deepEqual(readText('note', '\u200b'), { value: '' });
});

it('keeps a password of 8 to 200 characters as it was typed', () =>
  holds(fc.constantFrom(0, 7, 8, 200, 201), fc.constantFrom(' ', 'a', '🥛'), (length, letter) => {
    const typed = letter.repeat(length);
    return readNewPassword(typed).value === (length === 8 || length === 200 ? typed : undefined);
  }));
