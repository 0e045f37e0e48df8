import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runStandingOrders } from '../server/standing-orders/job.js';
import { day, line, openShop } from '../server/test/standing-orders/support/shop.js';
import { ok } from '../server/test/support/client.js';
import { connect, signUp } from '../server/test/support/people.js';
import { inBrowser } from './support/suite.js';

inBrowser('Shop holiday', (server) => {
  test('it says what it stops with each distributor, and is changed and taken back', async () => {
    const { shop, dairy, connection, stand, move, ledger } = await openShop(server.url);
    const standingOrder = await stand();
    await runStandingOrders(server.context);
    const agency = await signUp(server.url, 'distributor', { businessName: 'Amul Agency' });
    await connect(shop, agency);
    const lassi = await ok(agency.post('/items', { name: 'Lassi', unit: 'ml-pack', price: 1000 }));
    const buyLassi = (deliveryDate) =>
      ok(
        shop.post('/orders', {
          distributorUid: agency.uid,
          deliveryDate,
          slot: 'evening',
          lines: [line(lassi, 3)],
        }),
      );
    await buyLassi(day(0));
    await move(agency, await buyLassi(day(3)), 'confirmed');

    const phone = await server.openPhone(shop, { path: `standing-orders/${standingOrder.id}` });
    await phone.tap('Standing order on');
    await phone.tap('Set a shop holiday instead');
    await phone.field('Last day').fill(day(3));
    await phone.waitForText('Will be cancelled: Thu 7 Jan (morning).');
    await phone.waitForText('Will not be ordered: Fri 8 Jan (morning) and Sat 9 Jan (morning).');
    await phone.waitForText(/^Amul Agency has confirmed the order for Sat 9 Jan, evening, so it still comes/);
    await phone.assertAccessible();
    await phone.tap('Set holiday');
    await phone.waitForText('Next delivery Sun 10 Jan');
    await phone.waitForText('Shop holiday, but milk is ordered for Sat 9 Jan (evening)');
    assert.deepEqual((await ledger()).slice(1, 2), ['01-07 cancelled 12 Toned milk']);

    const office = await server.openPhone(dairy, { path: `retailers/${connection.id}` });
    await office.waitForText('Thu 7 Jan to Sat 9 Jan');

    await phone.openTab('Orders');
    await phone.tap('Change the holiday of Thu 7 Jan to Sat 9 Jan');
    await phone.field('Last day').fill(day(2));
    await phone.waitForText('Will come again: Sat 9 Jan (morning).');
    await phone.tap('Save');
    await phone.waitForText('Shop holiday: no milk from anyone');
    assert.equal(await phone.control('button', /^Order Thu/).count(), 0);
    await office.waitForText('Thu 7 Jan to Fri 8 Jan');

    await phone.tap('Change the holiday of Thu 7 Jan to Fri 8 Jan');
    await phone.tap('Take back this holiday');
    await phone.waitForText('Will come again: Thu 7 Jan (morning) and Fri 8 Jan (morning).');
    await phone.tap('Take it back');
    await phone.control('button', /^Order Thu/).waitFor();
    await office.waitForNoText('Shop holiday');
    assert.ok((await ledger()).includes('01-07 pending 12 Toned milk'));
  });
});
