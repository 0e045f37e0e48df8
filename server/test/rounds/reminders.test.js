import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, dateAfter } from '../../../rules/dates.js';
import { pruneExpiredRows } from '../../workflows/pruning.js';
import { freshKey, line, together, trade } from '../orders/support.js';
import { EVERY_DAY, rowsAt, shopTakingUpTheApp } from '../shops/support.js';
import { withJobOnBothDatabases } from '../standing-orders/support/server.js';
import { ok, refused } from '../support/client.js';
import { TOMORROW } from '../support/clock.js';
import { IS_LONG_RUN } from '../support/length.js';
import { listShop } from '../support/people.js';
import { pushesTo } from '../support/pushes.js';

const LATER = dateAfter(TOMORROW, 2);
const RACES = IS_LONG_RUN ? 12 : 4;

const isReminder = ({ title }) => title === 'Reminder to order';
const remindersOf = async (shop) => (await rowsAt(shop, '/notices')).filter(isReminder);
const remind = async (dairy, body, headers) =>
  (await ok(dairy.post('/reminders', { date: TOMORROW, ...body }, headers))).reminded;

const standFor = (shop, { dairy, toned }, weekdays = EVERY_DAY) =>
  ok(
    shop.post('/standing-orders', {
      distributorUid: dairy.uid,
      weekdays,
      slot: 'morning',
      lines: [line(toned, 5, 'L')],
    }),
  );

withJobOnBothDatabases('reminders', (server) => {
  test('go to the shops with an account from which nothing is coming, unless they are on holiday', async () => {
    const world = await trade(server.url);
    const { dairy, shop, place, anotherShop } = world;
    const [ordered, away, standing, gone] = await together(4, () => anotherShop());
    await listShop(dairy);
    await place({ deliveryDate: LATER, slot: 'evening' }, ordered);
    await ok(away.post('/holidays', { from: LATER, to: LATER }));
    await standFor(standing, world);
    const [{ id }] = await rowsAt(gone, '/connections');
    await ok(gone.patch(`/connections/${id}`, { status: 'disconnected' }));

    assert.equal(await remind(dairy, { date: LATER, note: ' Van leaves at 4 ' }), 1);
    const [{ body, target }] = (await pushesTo(server, shop)).filter(isReminder);
    assert.equal(body, 'Sahyadri Dairy has no order from you for Sat 9 Jan yet. “Van leaves at 4”');
    assert.deepEqual(target, { type: 'day', id: LATER });
    for (const other of [ordered, away, standing, gone]) assert.deepEqual(await remindersOf(other), []);
    assert.deepEqual(await ok(dairy.get(`/reminders?date=${LATER}`)), {
      reminded: [{ retailerUid: shop.uid, createdAt: new Date(server.clock.now()).toISOString() }],
      standing: [standing.uid],
    });
  });

  test('reach each shop once for a date: when chosen, in a race, and after a lost reply', async () => {
    const { dairy, shop, anotherShop } = await trade(server.url);
    const others = await together(3, () => anotherShop());
    const stranger = (await trade(server.url)).shop;
    const [key, chosen] = [freshKey(), { retailerUids: [shop.uid, stranger.uid] }];
    assert.deepEqual([await remind(dairy, chosen, key), await remind(dairy, chosen, key)], [1, 1]);
    assert.equal(await remind(dairy, { retailerUids: [] }), 0);

    assert.deepEqual((await together(4, () => remind(dairy))).sort(), [0, 0, 0, 3]);
    for (const each of [shop, ...others])
      assert.equal((await pushesTo(server, each)).filter(isReminder).length, 1);
    assert.deepEqual(await remindersOf(stranger), []);
    assert.equal(await remind(dairy, { date: LATER }), 4);
  });

  test('are refused for a date that shops cannot order for', async () => {
    const { dairy } = await trade(server.url);
    await ok(dairy.put(`/me/closed-dates/${TOMORROW}`));
    await refused(dairy.post('/reminders', { date: TOMORROW }), 422, 'slot_closed');
    for (const days of [-2, 14])
      await refused(dairy.post('/reminders', { date: dateAfter(TOMORROW, days) }), 422, 'date_out_of_range');
  });

  const ENDINGS = {
    'the shop orders': ({ place }) => place({ slot: 'evening' }),
    'the distributor orders for it': ({ postFor, shop }) => ok(postFor(shop.uid)),
    'a standing order orders': (world) => standFor(world.shop, world, [4]),
    'the shop takes a holiday': ({ shop }) => ok(shop.post('/holidays', { from: TOMORROW, to: TOMORROW })),
    'the date is closed': ({ dairy }) => ok(dairy.put(`/me/closed-dates/${TOMORROW}`)),
  };
  for (const [cause, act] of Object.entries(ENDINGS)) {
    test(`go for their date alone once ${cause}`, async () => {
      const world = await trade(server.url);
      for (const date of [TOMORROW, LATER]) await remind(world.dairy, { date });
      await act(world);
      await server.runJob();
      assert.deepEqual(
        (await remindersOf(world.shop)).map(({ target }) => target.id),
        [LATER],
      );
    });
  }

  test('go as soon as a standing order covers their date, however far off', async () => {
    const world = await trade(server.url);
    const { dairy, shop, place } = world;
    const [saturday, sunday, monday, tuesday] = [0, 1, 2, 3].map((days) => dateAfter(LATER, days));
    for (const date of [saturday, sunday, monday, tuesday]) await remind(dairy, { date });
    const datesLeft = async () => (await remindersOf(shop)).map(({ target }) => target.id).sort();

    const { id } = await standFor(shop, world, [6]);
    assert.deepEqual(await datesLeft(), [sunday, monday, tuesday]);
    await ok(shop.patch(`/standing-orders/${id}`, { weekdays: [1, 2, 6], skipDates: [tuesday] }));
    assert.deepEqual(await datesLeft(), [sunday, tuesday]);
    await place({ slot: 'evening', repeat: { weekdays: [2] } });
    assert.deepEqual(await datesLeft(), [sunday]);
  });

  test('go with the connection, with the distributor, and when a join brings an order', async () => {
    const [ended, deleted] = await together(2, () => trade(server.url));
    const joined = await shopTakingUpTheApp(server.url);
    await joined.accept();
    await joined.placeForListed();
    for (const { dairy } of [ended, deleted, joined]) await remind(dairy);
    const shops = [ended.shop, deleted.shop, joined.account];
    const counts = () => Promise.all(shops.map(async (shop) => (await remindersOf(shop)).length));
    assert.deepEqual(await counts(), [1, 1, 1]);

    await ok(ended.dairy.patch(`/connections/${ended.connection.id}`, { status: 'disconnected' }));
    await ok(deleted.dairy.delete('/account'));
    await ok(joined.join());
    assert.deepEqual(await counts(), [0, 0, 0]);
  });

  test('never outlast an order that races with them, and are pruned after their date', async () => {
    const { dairy, shop, place } = await trade(server.url);
    for (let day = 0; day < RACES; day += 1) {
      const date = dateAfter(TOMORROW, day);
      await Promise.all([remind(dairy, { date }), place({ deliveryDate: date })]);
    }
    assert.deepEqual(await remindersOf(shop), []);

    server.clock.advance(20 * DAY_MS);
    await pruneExpiredRows(server.context);
    assert.deepEqual(await server.context.db.selectFrom('reminders').selectAll().execute(), []);
  });
});
