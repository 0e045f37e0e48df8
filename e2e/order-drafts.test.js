import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok } from '../server/test/support/client.js';
import { TODAY, TOMORROW } from '../server/test/support/clock.js';
import { connect, signUp, tradingPair } from '../server/test/support/people.js';
import { enterQuantities, orderElsewhere, ordersOn, placeOrder } from './support/order-form.js';
import { waitUntilStored } from './support/storage.js';
import { inBrowser } from './support/suite.js';

const NOTE = 'Note for the distributor';

inBrowser('What is typed in the order form', (server) => {
  const noteOf = async (person, { id }) => (await ok(person.get(`/orders/${id}`))).note;

  test('quantities for one distributor stay, with their error, while another gets an order', async () => {
    const { shop, dairy, curd } = await tradingPair(server.url);
    const other = await signUp(server.url, 'distributor', { businessName: 'Amul Agency' });
    await connect(shop, other);
    await ok(other.post('/items', { name: 'Lassi', unit: 'ml-pack', price: 1000 }));
    const phone = await server.openPhone(shop, { path: `order-form?distributorUid=${dairy.uid}` });
    await enterQuantities(phone, { 'Toned milk': 12, 'Full cream': '1.5', 'Curd 400 g': '2.5' });
    await phone.page.getByLabel('Distributor', { exact: true }).selectOption(other.uid);
    await enterQuantities(phone, { Lassi: 3 });
    await phone.tap('Place order');
    await phone.waitForText('Pending');
    await phone.waitForText('Sahyadri Dairy, Thu 7 Jan, morning');
    assert.equal(await phone.text('Draft, not ordered yet').count(), 1);

    // An error on a row that has gone must not block the rest.
    await ok(dairy.patch(`/items/${curd.id}`, { active: false }));
    await waitUntilStored(phone, '2.5');
    await phone.page.reload();
    await phone.tap('Continue');
    await phone.waitForText('Use whole numbers only');
    await phone.waitForNoText('Curd 400 g');
    assert.equal(await phone.field('Quantity of Full cream').inputValue(), '1.5');
    await enterQuantities(phone, { 'Full cream': 2 });
    await phone.tap('Place order');
    await phone.waitForText('Morning · ₹808.00');
    await phone.waitForNoText('Draft, not ordered yet');
    assert.deepEqual(await ordersOn(dairy, TOMORROW), ['morning pending: 12 Toned milk, 2 Full cream']);
  });

  test('opening an edit leaves no draft, editing keeps the earlier note, and replacing shows it go', async () => {
    const pair = await tradingPair(server.url);
    const order = await orderElsewhere(pair, TOMORROW, [[pair.toned, 10]], { note: 'Back door' });
    const phone = await server.openPhone(pair.shop);
    await phone.tap('New order');
    await phone.tap('Edit it');
    await phone.control('button', 'Save changes').waitFor();
    await phone.tap('Back');

    await phone.tap('New order');
    await enterQuantities(phone, { 'Curd 400 g': 6 });
    await phone.tap('Edit it');
    await phone.tap('Back');
    await phone.waitForText('Change not saved yet');
    assert.equal(await phone.text('Change not saved yet').count(), 1);
    await phone.tap('New order');
    await phone.control('button', 'Place order').waitFor();
    await phone.control('button', 'Add Curd 400 g').waitFor();
    await phone.tap('Back');
    await phone.tap('Discard draft');

    await phone.tap('New order');
    await enterQuantities(phone, { 'Full cream': 2 });
    await phone.type(NOTE, 'Before 5');
    await phone.tap('Place order');
    await phone.tap('Edit existing order');
    await phone.tap('Save changes');
    await phone.waitForText('Morning · ₹696.00');
    assert.equal(await noteOf(pair.dairy, order), 'Back door. Before 5');

    await placeOrder(phone, { 'Toned milk': 12 });
    await phone.waitForText('Note on the order: Back door. Before 5');
    await phone.waitForText('Yours has no note.');
    await phone.tap('Replace it with the new one');
    await phone.waitForText('Morning · ₹672.00');
    assert.equal(await noteOf(pair.dairy, order), null);
    await phone.waitForNoText('Change not saved yet');
  });

  test('a line that was left out can be removed, and comes back only when asked', async () => {
    const pair = await tradingPair(server.url);
    const { dairy, fullCream, curd } = pair;
    const setActive = (item, active) => ok(dairy.patch(`/items/${item.id}`, { active }));
    const phone = await server.openPhone(pair.shop, { path: 'order-form' });
    await enterQuantities(phone, { 'Toned milk': 10, 'Full cream': 2, 'Curd 400 g': 6 });
    await setActive(fullCream, false);
    await phone.waitForText('Left out: Full cream is not available');
    await phone.tap('Remove');
    await setActive(curd, false);
    await phone.waitForText('Left out: Curd 400 g is not available');

    await Promise.all([setActive(fullCream, true), setActive(curd, true)]);
    await phone.control('button', 'Add Full cream').waitFor();
    await phone.waitForText(/^Left out, but available again: 6\spacks of Curd 400 g$/);
    await phone.waitForText('₹560.00');
    await phone.assertAccessible();
    await phone.tap('Add back');
    await phone.tap('Place order');
    await phone.waitForText('Morning · ₹770.00');
    assert.deepEqual(await ordersOn(dairy, TOMORROW), ['morning pending: 10 Toned milk, 6 Curd 400 g']);
  });

  test('a price that rises during a question is asked about, and a new note reprices nothing', async () => {
    const pair = await tradingPair(server.url);
    const { shop, dairy, toned, curd } = pair;
    await orderElsewhere(pair, TODAY, [[toned, 10]], { slot: 'evening' });
    const phone = await server.openPhone(shop);
    await placeOrder(phone, { 'Toned milk': 100, 'Curd 400 g': 6 });
    await phone.waitForText('Much more than usual');
    await ok(dairy.patch(`/items/${toned.id}`, { price: 6000 }));
    await phone.page.getByText('Price was ₹56.00').waitFor({ state: 'attached' });
    await phone.tap('Yes, that is right');
    await phone.waitForText(/^You saw ₹5,810\.00\. It now comes to ₹6,210\.00\./);
    assert.deepEqual(await ordersOn(dairy, TOMORROW), []);
    await phone.tap('Order for ₹6,210.00');
    await phone.waitForText('Evening · ₹6,210.00');
    await phone.waitForNoText('Sent at new prices');
    await phone.waitForNoText('Draft, not ordered yet');

    await ok(dairy.patch(`/items/${toned.id}`, { price: 6500 }));
    await ok(dairy.patch(`/items/${curd.id}`, { active: false }));
    await phone.tap(/Evening · ₹6,210\.00/);
    await phone.tap('Edit');
    await phone.waitForText('A new quantity costs ₹65.00');
    await phone.waitForText('No longer sold like this. It stays as agreed.');
    await phone.type(NOTE, 'Back door');
    await phone.tap('Save changes');
    await phone.waitForText(/^Order changed for .* ₹6,210\.00$/);
    const [{ total, note }] = (await ok(dairy.get(`/orders?date=${TOMORROW}`))).data;
    assert.deepEqual({ total, note }, { total: 621000, note: 'Back door' });
  });
});
