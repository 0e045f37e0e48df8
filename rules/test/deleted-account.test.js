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
    'tom.stores@example.com, sai.om.stores@example.com': 'tom.stores@example.com, sai.om.stores@example.com',
    'om.stores@example.comवर': '[removed]वर',
    'Bill 20270106, driver 9000000001': 'Bill 20270106, driver 9000000001',
  };
  for (const [text, expected] of Object.entries(erased)) assert.equal(erase(text), expected);
});

it('takes out a name only as whole words, in any script', () => {
  // A name, a text in which it is marked, and the name inside other words.
  const texts = [
    ['Om', "«Om» ordered from tomorrow, «OM»'s gate, Om2"],
    ['Shop 1', '«Shop 1», not Shop 12'],
    ['राम', '«राम», आराम से रखना। रामू, रामायण, श्रीराम, ग्राम, ❤️«राम»।'],
    ['ता\u095bा', '«ताज़ा» का, ताज़ापन'],
    ['D’Souza', "«D'Souza» or «DSouza», not D'Souzas"],
    ['রাম', '«রাম» আরাম'],
    ['ராம்', '«ராம்» ராம்குமார்'],
    ['نور', '«نور» منور'],
    ['Мир', '«мир» мирный'],
    ['明治', '«明治»さんへ'],
    ['ตา', 'ตาม'],
  ];
  for (const [businessName, marked] of texts) {
    const erased = eraserFor({ businessName })(marked.replace(/[«»]/g, ''));
    assert.equal(erased, marked.replace(/«.*?»/g, 'Deleted account'));
  }
});
