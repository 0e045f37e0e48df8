import assert from 'node:assert/strict';
import { it } from 'node:test';
import { eraserFor } from '../deleted-account.js';

it("takes an account's name, email and phones out of text, however they were typed", () => {
  const erase = eraserFor({
    businessName: 'Om (Pune) Stores',
    email: 'om.stores@example.com',
    phone: '+919820012345',
    signInPhone: '+919123456789',
  });
  const erased = {
    'For OM (PUNE)  stores, by 6': 'For Deleted account, by 6',
    'Write to Om.Stores@Example.com.': 'Write to [removed].',
    'Call +91 98200-12345 or 091234 56789': 'Call [removed] or [removed]',
    'फोन ९८२०० १२३४५': 'फोन [removed]',
    'Bill 20270106, driver 9000000001': 'Bill 20270106, driver 9000000001',
  };
  for (const [text, expected] of Object.entries(erased)) assert.equal(erase(text), expected);
});

it('leaves words that only contain the name', () => {
  assert.equal(
    eraserFor({ businessName: 'Om' })('Om ordered from tomorrow'),
    'Deleted account ordered from tomorrow',
  );
  assert.equal(eraserFor({ businessName: '明治' })('明治さんへ'), 'Deleted accountさんへ');
});
