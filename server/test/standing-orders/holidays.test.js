import assert from 'node:assert/strict';
import { test } from 'node:test';
import { holidayEffects } from '../../../rules/planning/holidays.js';
import { LIMITS } from '../../../rules/limits.js';
import { ok, refused } from '../support/client.js';
import { connect } from '../support/people.js';
import { pushesTo } from '../support/pushes.js';
import { follow } from '../support/streams.js';
import { withJobOnBothDatabases } from './support/server.js';
import { EVERY_DAY, day, line, openShop, runningShop } from './support/shop.js';

const dates = (first, last) => ({ from: day(first), to: day(last) });
const statuses = (orders) => orders.map(({ deliveryDate, status }) => `${deliveryDate.slice(8)} ${status}`);

withJobOnBothDatabases('A shop holiday', (server) => {
  test('stops every distributor, cancels pending orders and names confirmed ones, as previewed', async () => {
    const { shop, dairy, order, move, orders, partner, notices } = await runningShop(server);
    const other = await openShop(server.url, { dairy: { businessName: 'Kulkarni Milk' } });
    await connect(shop, other.dairy);
    await ok(shop.post('/standing-orders', other.terms({ weekdays: EVERY_DAY })));
    await move(dairy, await order(day(2), { slot: 'evening' }), 'confirmed');
    await server.runJob();

    const { stopped, cancelled, staying } = holidayEffects(dates(1, 3), await partner());
    assert.deepEqual(
      stopped.map(({ date }) => date),
      [day(2), day(3)],
    );
    assert.deepEqual([statuses(cancelled), statuses(staying)], [['07 pending'], ['08 confirmed']]);
    const { status, body } = await shop.post('/holidays', dates(1, 3));
    assert.deepEqual(
      [status, body.warnings],
      [
        201,
        [
          'Sahyadri Dairy has confirmed the order for Fri 8 Jan, evening, so it still comes. Please call them to stop it.',
        ],
      ],
    );
    assert.deepEqual((await ok(dairy.get(`/dashboard?date=${day(2)}`))).expected, []);

    await server.passDays(3);
    assert.deepEqual(statuses(await orders()), [
      '07 cancelled',
      '07 cancelled',
      '08 confirmed',
      '10 pending',
      '10 pending',
    ]);
    assert.deepEqual(await notices(), []);
  });

  test('can be moved in one write, and an order placed during it stands', async () => {
    const { shop, order, toned, ledger } = await runningShop(server);
    await order(day(4), { slot: 'evening' });
    const { id } = await ok(shop.post('/holidays', dates(1, 2)));
    await order(day(2), { lines: [line(toned, 3)] });
    assert.equal((await ok(shop.post('/holidays', dates(1, 2)))).id, id);

    const { warnings } = await ok(shop.patch(`/holidays/${id}`, dates(2, 4)));
    assert.match(warnings.join(), /^Your order with Sahyadri Dairy for Fri 8 Jan, morning was placed during/);
    await server.passDays(3);
    assert.deepEqual(await ledger(), [
      '01-07 cancelled 12 Toned milk',
      '01-07 pending 12 Toned milk',
      '01-08 pending 3 Toned milk',
      '01-10 cancelled 12 Toned milk',
    ]);
  });

  test('taken back, brings tomorrow again unless another holiday or a skip holds it', async () => {
    const { shop, change, orders } = await runningShop(server);
    const [first, second] = [
      await ok(shop.post('/holidays', dates(1, 2))),
      await ok(shop.post('/holidays', dates(0, 1))),
    ];
    await ok(shop.delete(`/holidays/${first.id}`));
    await change({ day: { date: day(1), skip: true } });
    await ok(shop.delete(`/holidays/${second.id}`));
    await server.runJob();
    assert.deepEqual(statuses(await orders()), ['07 cancelled']);
    await change({ day: { date: day(1), skip: false } });
    assert.deepEqual(statuses(await orders()), ['07 cancelled', '07 pending']);
  });

  test('shortened, names the cancelled orders that nothing brings back, and no others', async () => {
    const { shop, change, order } = await runningShop(server);
    await change({ paused: true });
    await order(day(2));
    const { id } = await ok(shop.post('/holidays', dates(1, 3)));
    await order(day(2));
    assert.deepEqual((await ok(shop.patch(`/holidays/${id}`, dates(3, 3)))).warnings, [
      'The order with Sahyadri Dairy for Thu 7 Jan, morning was cancelled, and is not placed again.',
    ]);
  });

  test('set while the job runs, leaves no order on its dates', async () => {
    const { shop, stand, orders } = await openShop(server.url);
    await stand();
    await Promise.all([server.runJob(), ok(shop.post('/holidays', dates(1, 1)))]);
    assert.ok((await orders()).every(({ status }) => status === 'cancelled'));
  });

  test('is seen by connected distributors only, until it is over or the shop is gone', async (t) => {
    const { shop, dairy, connection } = await openShop(server.url);
    const stream = await follow(server.url, dairy);
    t.after(stream.close);
    const { id } = await ok(shop.post('/holidays', dates(1, 2)));
    await stream.first('holiday', (event) => event.id === id);
    assert.equal(
      (await pushesTo(server, dairy)).at(-1).body,
      'Asha Stores is on holiday: Thu 7 Jan to Fri 8 Jan.',
    );

    const seenBy = async (who, query = '') => (await ok(who.get(`/holidays${query}`))).data;
    assert.deepEqual(await seenBy(dairy, `?date=${day(2)}`), [{ id, retailerUid: shop.uid, ...dates(1, 2) }]);
    assert.deepEqual(await seenBy(dairy, `?date=${day(3)}`), []);
    await ok(dairy.patch(`/connections/${connection.id}`, { status: 'disconnected' }));
    assert.deepEqual([(await seenBy(shop)).length, await seenBy(dairy)], [1, []]);
    await server.passDays(3);
    assert.deepEqual(await seenBy(shop), []);

    await ok(shop.delete('/account'));
    const left = server.context.db.selectFrom('holidays').select('id').where('id', '=', id);
    assert.deepEqual(await left.execute(), []);
  });

  test('is refused for dates that make none, and past the limit', async () => {
    const { shop } = await openShop(server.url);
    for (const bad of [dates(3, 2), dates(-3, -1), dates(1, 367), dates(-400, 1)]) {
      await refused(shop.post('/holidays', bad), 400, 'invalid');
    }
    for (let count = 1; count <= LIMITS.holidays; count += 1)
      await ok(shop.post('/holidays', dates(count, count)));
    const { message } = await refused(shop.post('/holidays', dates(40, 41)), 400, 'invalid');
    assert.equal(message, 'A shop can plan 24 holidays at most');
  });
});
