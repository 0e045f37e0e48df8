import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../rules/dates.js';
import { ok } from '../server/test/support/client.js';
import { TODAY, TOMORROW } from '../server/test/support/clock.js';
import { listShop } from '../server/test/support/people.js';
import { openDairy } from './support/dairy.js';
import { enterQuantities } from './support/order-form.js';
import { assertFitsWidth } from './support/overflow.js';
import { inBrowser } from './support/suite.js';

const [DAWN_TODAY, EVENING_TODAY, AFTER_THE_ROUND] = [
  `${TODAY}T05:00`,
  `${TODAY}T19:00`,
  `${TOMORROW}T08:00`,
].map((time) => `${time}+05:30`);

// Full cream costs 68 and toned milk 56. Three quarters of the full cream came, and one of Asha's 12 L leaked.
const SUPPLIED = {
  'Asha Stores': { toned: 11, fullCream: 9, total: '1,228.00' },
  'Joshi Tea Stall': { fullCream: 6, total: '408.00' },
  'Patil General Store': { fullCream: 15, total: '1,020.00' },
  'Sai Sweets': { toned: 10, fullCream: 30, total: '2,600.00' },
};

/** The row of a delivered order that shows those quantities and that total. */
function rowOf(phone, name, { total, ...quantities }) {
  const row = phone.control('button', new RegExp(`^${name}.*Delivered ₹${total}`));
  return Object.values(quantities).reduce((found, litres) => found.filter({ hasText: `${litres} L` }), row);
}

inBrowser("A distributor's whole book", (server) => {
  test('after phoned orders, a shortage and a leak, every total on both sides is what was supplied', async () => {
    server.clock.set(DAWN_TODAY);
    const trade = await openDairy(server.url);
    const { dairy, shop: asha } = trade;
    const linesOf = (quantities) =>
      Object.entries(quantities).map(([item, quantity]) => ({ itemId: trade[item].id, quantity }));
    const joshi = await listShop(dairy);
    await listShop(dairy, { businessName: 'Patil General Store' });
    const usuals = { [asha.uid]: { toned: 12, fullCream: 12 }, [joshi.retailerUid]: { fullCream: 8 } };
    for (const [retailerUid, quantities] of Object.entries(usuals)) {
      const order = { retailerUid, deliveryDate: TODAY, slot: 'morning', lines: linesOf(quantities) };
      await trade.move(await ok(dairy.post('/orders', order)), 'confirmed', 'delivered');
    }
    server.clock.set(EVENING_TODAY);
    const { shop: sai } = await trade.addOrder('Sai Sweets', {
      lines: linesOf({ toned: 10, fullCream: 40 }),
    });
    let phone = await server.openPhone(dairy, { path: 'retailers' });
    const ashasPhone = await server.openPhone(asha);

    await phone.tap('Not ordered 3');
    for (const name of ['Asha Stores', 'Joshi Tea Stall']) {
      const toOrder = await phone.countTaps(async () => {
        await phone.tap(`Order for ${name}`);
        await phone.tap('Place order');
        await phone.waitForText(new RegExp(`^Order placed for ${name}`));
      });
      assert.equal(toOrder, 2);
    }
    await phone.tap('Order for Patil General Store');
    await enterQuantities(phone, { 'Full cream': 20 });
    await phone.tap('Place order');

    await phone.openTab('Orders');
    await phone.control('button', 'Confirm all 4').waitFor();
    const toShareOut = await phone.countTaps(async () => {
      await phone.tap('Van load');
      await phone.tap('Share out Full cream, L');
      await phone.waitForText('4 shops ordered 80 L');
      await phone.type('Quantity of Full cream in stock', 60);
      await phone.waitForText('20 L short');
      await phone.assertAccessible();
      await phone.tap('Tell 4 shops');
      await phone.waitForText('4 orders adjusted');
    });
    assert.equal(toShareOut, 4);
    await ashasPhone.waitForText('12 ordered · short');
    await ashasPhone.waitForText('9 L');

    const toConfirm = await phone.countTaps(async () => {
      await phone.tap('Confirm all 4');
      await phone.tap('Confirm 4 orders');
      await phone.waitForText('4 orders confirmed');
    });
    assert.equal(toConfirm, 2);

    server.clock.set(AFTER_THE_ROUND);
    phone = await server.openPhone(dairy, { path: 'orders' });
    await phone.waitForText('Today, 7 Jan');
    await phone.tap('Deliver all 4');
    await phone.tap('Mark 4 orders delivered');
    await phone.tap(/^Asha Stores.*Delivered/);
    await phone.tap('Adjust');
    await phone.tap('Less Toned milk');
    await phone.tap('Damaged');
    await phone.assertAccessible();
    await phone.tap('Save');

    for (const [name, supplied] of Object.entries(SUPPLIED)) await rowOf(phone, name, supplied).waitFor();
    await phone.tap('Van load');
    await phone.control('row', /^Full cream, L 0 0 60/).waitFor();
    await phone.control('row', /^Toned milk, L 0 0 21/).waitFor();
    await phone.tap('Close');
    await phone.openTab('Dashboard');
    await phone.control('row', /^Full cream.* 60$/).waitFor();
    await phone.control('row', /^Toned milk.* 21$/).waitFor();
    await phone.tap('Order history');
    for (const [name, supplied] of Object.entries(SUPPLIED)) await rowOf(phone, name, supplied).waitFor();

    const saisPhone = await server.openPhone(sai, { path: 'history' });
    await rowOf(saisPhone, 'Sahyadri Dairy', SUPPLIED['Sai Sweets']).waitFor();
    await ashasPhone.openTab('History');
    await rowOf(ashasPhone, 'Sahyadri Dairy', SUPPLIED['Asha Stores']).tap();
    for (const words of ['₹1,228.00', '12 ordered · damaged', '12 → 9 L', '12 → 11 L']) {
      await ashasPhone.waitForText(words);
    }
    // The toast about the leak, with its Open, may still be on show.
    assert.equal(
      await ashasPhone.control('button', /^(?!Open$)/).count(),
      1,
      'The shop is offered only Back',
    );
    await assertFitsWidth(ashasPhone.page, 320);

    await rowOf(phone, 'Sai Sweets', SUPPLIED['Sai Sweets']).tap();
    await phone.tap('Adjust');
    await phone.waitForText('Why?');
    server.clock.advance(4 * DAY_MS);
    await phone.page.reload();
    await phone.waitForText(/can be adjusted for 3 days after its date/);
  });
});
