import assert from 'node:assert/strict';
import { test } from 'node:test';
import { line } from '../server/test/orders/support.js';
import { ok } from '../server/test/support/client.js';
import { TOMORROW } from '../server/test/support/clock.js';
import { listShop } from '../server/test/support/people.js';
import { openDairy } from './support/dairy.js';
import { recordSharing } from './support/sharing.js';
import { inBrowser } from './support/suite.js';

// 14 spellings. Each van has 40 shops, and `ticks` are the areas that its spellings come to.
const VANS = {
  'Kothrud van': {
    spellings: [
      'Kothrud',
      'Kothrud',
      'kothrud',
      'KOTHRUD.',
      'कोथरूड',
      'Karve Nagar',
      'Karve Nagar',
      'karvenagar',
    ],
    ticks: ['Kothrud', 'कोथरूड', 'Karve Nagar'],
  },
  'Baner van': {
    spellings: ['Baner', 'Baner', 'baner', 'Baner Road', 'Aundh'],
    ticks: ['Baner Road', 'Baner', 'Aundh'],
  },
  'Camp van': {
    spellings: ['Camp', 'Camp', 'camp', 'Pune Camp', 'MG Road'],
    ticks: ['Camp', 'Pune Camp', 'MG Road'],
  },
};
const SHOPS_PER_VAN = 40;
const MARKUP = '<img src=x> & <b>back</b> door';

const chooseRound = (phone, label) => phone.control('combobox', 'Round').selectOption({ label });

const putOnRound = (dairy, round, connections) =>
  ok(
    dairy.put('/rounds', {
      connections: connections.map(({ id }, index) => ({ id, round, stop: index + 1 })),
    }),
  );

/** Shop N orders N litres, and every shop 2 packs of curd. */
async function openAgency(url) {
  const { dairy, shop, connection, toned, curd } = await openDairy(url);
  await ok(shop.patch(`/connections/${connection.id}`, { status: 'disconnected' }));
  const shops = Object.values(VANS).flatMap(({ spellings }, van) =>
    Array.from({ length: SHOPS_PER_VAN }, (_, index) => {
      const number = 101 + van * SHOPS_PER_VAN + index;
      const area = spellings[index % spellings.length];
      return { businessName: `Shop ${number}`, phone: `9820000${number}`, area };
    }),
  );
  await ok(dairy.post('/shops/import', { shops }));
  const { data } = await ok(dairy.get('/connections?status=accepted&limit=500'));
  const order = ({ retailerUid, retailerName }) => ({
    retailerUid,
    deliveryDate: TOMORROW,
    slot: 'morning',
    lines: [line(toned, Number(retailerName.slice(5))), line(curd, 2)],
    note: retailerName === 'Shop 101' ? MARKUP : undefined,
  });
  await Promise.all(data.map((each) => ok(dairy.post('/orders', order(each)))));
  return dairy;
}

inBrowser('Rounds', (server) => {
  test('a distributor with 120 shops sets up three rounds and gets each sheet', async () => {
    const phone = await server.openPhone(await openAgency(server.url), { path: 'rounds' });
    const { page } = phone;
    for (const [name, { ticks }] of Object.entries(VANS)) {
      await phone.tap('New round');
      await phone.type('Round name', name);
      for (const area of ticks) await phone.tap(new RegExp(`^${area} \\d+ shops`), 'checkbox');
      await phone.waitForText('40 shops');
      if (name === 'Kothrud van') {
        await phone.tap('Order of stops');
        await phone.type('Stop number of Shop 104', '१');
        await phone.tap('Move Shop 102 earlier');
      }
      await phone.tap('Save round');
      await phone.waitForText(`${name} is saved`);
    }
    await phone.waitForText('Every shop is on a round.');
    await phone.tap('Back');
    await phone.openTab('Orders');
    await phone.waitForText('120 pending');

    const shared = await recordSharing(phone);
    const sheets = {};
    for (const name of Object.keys(VANS)) {
      const taps = await phone.countTaps(async () => {
        for (const control of ['Round sheet', name, 'Share']) await phone.tap(control);
        sheets[name] = await shared();
      });
      assert.ok(taps <= 3, `${name} took ${taps} taps`);
      await phone.tap('Back');
    }
    const blocksOf = (name) => sheets[name].split('\n\n');
    assert.deepEqual(
      Object.keys(VANS).map((name) => [blocksOf(name).length - 2, blocksOf(name)[1]]),
      [4820, 6420, 8020].map((litres) => [40, `Load\n• Curd 400 g: 80 packs\n• Toned milk: ${litres} L`]),
    );
    const [heading, , first, second, third] = blocksOf('Kothrud van');
    assert.match(heading, /^Kothrud van\nSahyadri Dairy · Thu 7 Jan, morning\n.*\n40 stops · ₹2,72,720\.00$/);
    assert.deepEqual(
      [first, second].map((stop) => stop.split(' (')[0]),
      ['1. Shop 104', '2. Shop 102'],
    );
    assert.equal(
      third,
      `3. Shop 101 (Not confirmed)\nKothrud · +91 98200 00101\n• Toned milk: 101 L\n• Curd 400 g: 2 packs\nNote: ${MARKUP}\nAmount: ₹5,726.00`,
    );

    // A round is readable, and its sheet prints, with no signal.
    await phone.goOffline();
    await chooseRound(phone, 'Kothrud van');
    await phone.waitForText(MARKUP);
    await phone.tap('Round sheet');
    await page.evaluate(() =>
      document.addEventListener(
        'load',
        ({ target: { contentWindow: frame } }) =>
          frame?.addEventListener('beforeprint', () => (window.printed = frame.document.body.innerText)),
        { capture: true },
      ),
    );
    await phone.tap('Print');
    const printed = await (await page.waitForFunction(() => window.printed)).jsonValue();
    assert.ok(printed.startsWith('Kothrud van') && printed.includes(MARKUP), printed);
    assert.equal(printed.match(/Shop \d+/g).length, SHOPS_PER_VAN);
    assert.match(printed, /may be out of date/);
  });

  test('a round is read, loaded, shared out and confirmed by itself', async () => {
    const { dairy, connection, toned, curd, addOrder, read } = await openDairy(server.url);
    const lines = [line(toned, 10), line(curd, 6)];
    const stops = [];
    for (const name of ['Zaika Cafe', 'Balaji Stores', 'Joshi Tea Stall', 'Ambika Kirana'])
      stops.push(
        await addOrder(name, { lines, note: name === 'Balaji Stores' ? 'Back door, before 5' : null }),
      );
    const stray = await addOrder('Far Corner', { quantity: 7 });
    await putOnRound(dairy, 'Kothrud van', [...stops.map(({ shop }) => shop.connection), connection]);
    const phone = await server.openPhone(dairy, { path: 'orders' });
    await chooseRound(phone, 'Kothrud van');
    await phone.waitForText('4 pending');

    const bottomOf = async (control) => control.boundingBox().then(({ y, height }) => y + height);
    const barTop = (await phone.control('button', 'Confirm all 4').boundingBox()).y;
    assert.ok((await bottomOf(phone.control('button', /^4 Ambika Kirana/))) < barTop, 'four stops fit');

    const { id, version, note } = stops[1].order;
    await ok(stops[1].shop.put(`/orders/${id}`, { version, note, lines: [line(toned, 12)] }));
    await phone
      .control('button', /^2 Balaji Stores Changed.*changed from 10 12 L.*changed from 6 0 packs/)
      .waitFor();

    await phone.tap('Select');
    await phone.tap(/^1 Zaika/);
    await phone.tap(/^2 Balaji/);
    await phone.tap('Van load');
    await phone.waitForText(
      /^Only the 2 ticked orders are counted\.\sOnly shops on Kothrud van are counted\.$/,
    );
    await phone.page.getByRole('dialog').getByText('Back door, before 5').waitFor();
    await phone.assertAccessible();
    await phone.tap(/^Share out Toned milk/);
    await phone.waitForText('2 shops ordered 22 L');
    await phone.waitForText(/3 other shops keep their 27 L\.$/);
    await phone.tap('Back');
    await phone.tap('Done');

    await phone.tap('Confirm all 4');
    await phone.waitForText(/^Thu 7 Jan, morning · Kothrud van/);
    await phone.tap('Confirm 4 orders');
    await phone.waitForText('4 confirmed');
    await chooseRound(phone, 'No round');
    await phone.waitForText('Far Corner');
    assert.equal((await read(stray.order)).status, 'pending');

    await chooseRound(phone, 'Kothrud van');
    await chooseRound(phone, 'Edit rounds…');
    await phone.tap(/^Kothrud van/);
    await phone.field('Stop number of Asha Stores').waitFor();
    await ok(dairy.put('/rounds', { connections: [{ id: connection.id, round: null, stop: null }] }));
    await phone.waitForNoText('Asha Stores');
    await phone.tap('Clear round');
    await phone.tap('Clear the round');
    await phone.waitForText('No rounds yet');
    await phone.tap('Back');
    await phone.waitForText('Far Corner');
    assert.equal(await phone.control('button', 'Round sheet').count(), 0);
  });

  test('shops that have not ordered are reminded, a round at a time, until they order', async () => {
    const { dairy, shop, connection, addShop, place } = await openDairy(server.url);
    const [away] = [await addShop('Away Stores'), await addShop('Far Corner')];
    await ok(away.post('/holidays', { from: TOMORROW, to: TOMORROW }));
    await putOnRound(dairy, 'Kothrud van', [await listShop(dairy), away.connection, connection]);
    const phone = await server.openPhone(dairy, { path: 'retailers' });
    await phone.tap('Not ordered 3');
    await phone.waitForText('1 shop is on holiday and is not listed.');
    await phone.waitForText('Morning · Closes 06:00');

    await chooseRound(phone, 'Kothrud van');
    await phone.waitForText('2 to go');
    await phone.tap('Remind 1 shop');
    await phone.tap('Send reminders');
    await phone.control('button', /^Asha Stores.*Reminded at 10:0\d/).waitFor();
    assert.ok(await phone.control('button', 'Remind 0 shops').isDisabled());
    await phone.assertAccessible();
    await chooseRound(phone, 'All rounds');
    await phone.waitForText('Remind 1');

    const shopPhone = await server.openPhone(shop);
    const reminder = 'Sahyadri Dairy has no order from you for Thu 7 Jan yet.';
    await shopPhone.waitForText(reminder);
    await place(shop);
    await shopPhone.waitForNoText(reminder);
    await phone.waitForText('2 to go');
    await chooseRound(phone, 'Kothrud van');
    await phone.tap('All');
    await phone.control('button', /Asha Stores Kothrud van, stop 3 Ordered for tomorrow/).waitFor();
  });
});
