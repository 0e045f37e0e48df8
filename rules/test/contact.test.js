import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { formatPhone, readEmail, readPhone, readSearchKey, regionOfPhone } from '../contact.js';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 5, numRuns: 300 });

const digits = (length) =>
  fc.string({ unit: fc.constantFrom(...'0123456789'), minLength: length, maxLength: length });

const mobile = fc.oneof(
  ...[
    ['IN', '91', '9', 9],
    ['IN', '91', '91', 8],
    ['GB', '44', '7400', 6],
    ['US', '1', '202555', 4],
    ['KE', '254', '71', 7],
    ['NP', '977', '984', 7],
    ['BD', '880', '18', 8],
  ].map(([region, code, start, length]) =>
    digits(length).map((rest) => ({ region, code, national: start + rest, e164: `+${code}${start}${rest}` })),
  ),
);

const ZEROS = ['0', '०', '০', '٠', '௦', '０'];

/** A way to write digits: in some script, with separators and hidden marks among them. */
const handwriting = fc
  .tuple(
    fc.constantFrom(...ZEROS),
    fc.array(fc.constantFrom('', '', ' ', '-', '.', ') ', '\u00a0', '\u200e', '‑'), { minLength: 1 }),
  )
  .map(
    ([zero, gaps]) =>
      (text) =>
        text.replace(
          /\d/g,
          (digit, at) => String.fromCodePoint(zero.codePointAt(0) + Number(digit)) + gaps[at % gaps.length],
        ),
  );

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0199+ @.a<>:%(', 'tel:', 'mailto:', 'wa.me/', '98200', '.com') }),
);

describe('Reading a phone number', () => {
  it('gives the same number however it is written', () =>
    holds(mobile, handwriting, ({ region, code, national, e164 }, written) => {
      for (const prefix of ['', code, `+${code}`, `00${code}`]) {
        assert.deepEqual(readPhone(written(prefix + national), region), { value: e164 });
        assert.deepEqual(readSearchKey(written(prefix + national), region), { kind: 'phone', value: e164 });
      }
    }));

  it('reads its own formatting back in any region', () =>
    holds(mobile, mobile, ({ e164, region }, searcher) => {
      assert.equal(readPhone(formatPhone(e164), searcher.region).value, e164);
      assert.equal(regionOfPhone(e164), region);
    }));

  it('never calls a number wrong while it is being typed', () =>
    holds(mobile, fc.nat(15), ({ region, national, e164 }, length) => {
      for (const whole of [national, e164]) {
        const { value, incomplete } = readSearchKey(whole.slice(0, length), region);
        assert.ok(value || incomplete, whole.slice(0, length));
      }
    }));

  it('takes no number with a digit too many for a foreign one', () =>
    holds(mobile, digits(1), ({ region, code, national, e164 }, slip) => {
      // In Bangladesh a number starts with 1, so it is written with its 0.
      for (const prefix of region === 'BD' ? ['0'] : ['', '0']) {
        const typed = prefix + national + slip;
        const { value = e164 } = readPhone(typed, region);
        assert.ok(value.startsWith(`+${code}`), typed);
      }
    }));

  it('takes no half-typed Indian number for a whole one', () =>
    holds(digits(9), fc.nat(8), (rest, length) => {
      assert.equal(readPhone(`9${rest.slice(0, length)}`, 'IN').incomplete, true);
    }));
});

describe('Reading an email', () => {
  const email = fc.emailAddress().filter((text) => /^\w[^`]*$/.test(text) && text.length < 120);

  it('ignores case, spaces and hidden marks', () =>
    holds(email, fc.constantFrom(' ', '\u200b', '\u00a0'), (clean, gap) => {
      assert.deepEqual(readEmail([...clean.toUpperCase()].join(gap)), { value: clean });
    }));

  it('never calls an email wrong while it is being typed', () =>
    holds(
      fc.constantFrom('sai.dairy+milk@mail.example.co.in', '98200dairy@example.com'),
      fc.nat(33),
      (whole, length) => {
        const { value, incomplete } = readSearchKey(whole.slice(0, length), 'IN');
        assert.ok(value || incomplete, whole.slice(0, length));
      },
    ));
});

describe('Reading a message', () => {
  const chatter = fc.constantFrom(
    ...['[9:15 am, 06/01/2027] Sai:', '6/1/27', '5am', '9 to 5', '10 L', '₹56', 'Shop 12', 'Pune 411038'],
    ...['5.30-9.30', '6 बजे', 'फोन करा', 'call', 'Thanks.', '🙏', '24x7', '7'],
  );
  const message = (...keys) =>
    fc
      .array(chatter, { maxLength: 6 })
      .chain((words) => fc.shuffledSubarray([...words, ...keys], { minLength: words.length + keys.length }))
      .map((words) => words.join(' '));

  it('gives its one number or a message, and never another number', () =>
    holds(message('98200 12345'), (text) => {
      const { value = '+919820012345' } = readSearchKey(text, 'IN');
      assert.equal(value, '+919820012345');
    }));

  it('never chooses between two numbers', () =>
    holds(message('98200 12345', '9123456789'), (text) => Boolean(readSearchKey(text, 'IN').problem)));

  it('offers each key that it may mean', () => {
    const choicesIn = (text) => readSearchKey(text, 'IN').choices;
    assert.deepEqual(choicesIn('Call 98200 12345 91234 56789'), ['+919820012345', '+919123456789']);
    assert.deepEqual(choicesIn('It is sai dairy@x.in'), ['dairy@x.in', 'saidairy@x.in']);
  });
});

it('answers any search with a problem, or with a key that reads as itself', () =>
  holds(anyText, fc.constantFrom('IN', 'DE', undefined), (text, region) => {
    const { kind, value, problem, incomplete } = readSearchKey(text, region);
    if (problem) assert.equal(typeof incomplete, 'boolean');
    else assert.deepEqual(readSearchKey(value, 'US'), { kind, value });
  }));
