import assert from 'node:assert/strict';
import { it } from 'node:test';
import { send } from '../../push/send.js';
import { pruneExpiredRows } from '../../workflows/pruning.js';
import { line, several, trade } from '../orders/support.js';
import { ok, refused } from '../support/client.js';
import { START, TODAY, TOMORROW } from '../support/clock.js';
import { connect, signUp } from '../support/people.js';
import { eventually, pushesTo } from '../support/pushes.js';
import { onBothDatabases } from '../support/server.js';
import { follow } from '../support/streams.js';

const target = { type: 'day', id: TODAY };

const titlesFor = async (person) => (await ok(person.get('/notices'))).data.map(({ title }) => title);

onBothDatabases('Notices and the local push version', (server) => {
  const tell = ({ uid }, title, stored) =>
    server.context.write((tx) => send(tx, uid, { title, body: 'Words', target, stored }));

  it('keeps a notice until its owner dismisses it, with notifications off too', async () => {
    const shop = await signUp(server.url, 'retailer', { notificationsOn: false });
    await tell(shop, 'First', true);
    await tell(shop, 'Passing', false);
    await tell(shop, 'Second', true);
    assert.deepEqual(await pushesTo(server, shop), []);

    const { data, next } = await ok(shop.get('/notices?limit=1'));
    const [{ id, ...notice }] = data;
    assert.deepEqual(notice, {
      title: 'Second',
      body: 'Words',
      target,
      createdAt: START,
      expiresAt: '2027-01-13T04:30:00.000Z',
    });
    assert.equal((await ok(shop.get(`/notices?cursor=${next}`))).data[0].title, 'First');
    await refused((await signUp(server.url, 'retailer')).delete(`/notices/${id}`), 404, 'not_found');
    assert.equal((await shop.delete(`/notices/${id}`)).status, 204);
    assert.deepEqual(
      (await ok(shop.get('/notices'))).data.map(({ title }) => title),
      ['First'],
    );
  });

  it('dismisses them all, or all that were on show', async () => {
    const [shop, other] = [await signUp(server.url, 'retailer'), await signUp(server.url, 'retailer')];
    await several(60, () => tell(shop, 'Old', true));
    const [newest] = (await ok(shop.get('/notices'))).data;
    for (const person of [shop, other]) await tell(person, 'New', true);
    await ok(shop.delete(`/notices?through=${newest.id}`));
    assert.deepEqual(await titlesFor(shop), ['New']);
    await ok(shop.delete('/notices'));
    assert.deepEqual([await titlesFor(shop), await titlesFor(other)], [[], ['New']]);
  });

  it('takes back a cancellation or a rejection once that slot is ordered again', async () => {
    const { dairy, shop, place, move } = await trade(server.url);
    await ok(move(await place({ slot: 'evening' }), 'cancelled', { by: shop }));
    await ok(move(await place(), 'cancelled', { by: shop }));
    const stream = await follow(server.url, dairy);
    const again = await place();
    await stream.first('notices');
    stream.close();
    const [left, ...more] = (await ok(dairy.get('/notices'))).data;
    assert.deepEqual([/evening/.test(left.body), more], [true, []]);

    await ok(move(again, 'rejected', { reason: 'No stock' }));
    assert.deepEqual(await titlesFor(shop), ['Order rejected']);
    await place();
    assert.deepEqual(await titlesFor(shop), []);
  });

  it('pushes once for several cancelled orders, and takes back the notice of each that is ordered again', async () => {
    const { dairy, shop, place } = await trade(server.url);
    for (const slot of ['morning', 'evening']) await place({ slot });
    await ok(shop.post('/holidays', { from: TOMORROW, to: TOMORROW }));
    const pushed = (await pushesTo(server, dairy)).map(({ title }) => title);
    assert.deepEqual(
      pushed.filter((title) => title.includes('cancelled')),
      ['2 orders cancelled'],
    );
    await place();
    const cancelled = (await ok(dairy.get('/notices'))).data.filter(({ body }) => body.includes('cancelled'));
    assert.deepEqual(
      cancelled.map(({ body }) => body),
      ['Asha Stores cancelled their order for Thu 7 Jan, evening: Shop holiday'],
    );
  });

  it("drops a notice when its day ends in the distributor's zone", async () => {
    const { shop, place, move } = await trade(server.url, { shop: { timeZone: 'America/Denver' } });
    await ok(move(await place(), 'rejected', { reason: 'No stock' }));
    server.clock.set('2027-01-07T18:29:59.000Z');
    assert.deepEqual(await titlesFor(shop), ['Order rejected']);
    server.clock.advance(2000);
    assert.deepEqual(await titlesFor(shop), []);
    await pruneExpiredRows(server.context);
    assert.deepEqual(
      await server.context.db.selectFrom('notices').select('id').where('uid', '=', shop.uid).execute(),
      [],
    );
  });

  it('keeps only the latest word on a price or a connection', async () => {
    const { dairy, shop, toned, connection } = await trade(server.url);
    const lines = [line(toned, 5)];
    const { id } = await ok(
      shop.post('/standing-orders', { distributorUid: dairy.uid, weekdays: [1], slot: 'morning', lines }),
    );
    for (const price of [5700, 5800]) await ok(dairy.patch(`/items/${toned.id}`, { price }));
    assert.deepEqual(await titlesFor(shop), ['New price for Toned milk']);
    await ok(shop.delete(`/standing-orders/${id}`));
    await ok(dairy.patch(`/connections/${connection.id}`, { status: 'disconnected' }));
    assert.deepEqual(await titlesFor(shop), ['Disconnected']);
    await connect(shop, dairy);
    assert.deepEqual(await titlesFor(shop), []);
  });

  it('records a push by itself, and empties the outbox', async () => {
    const { db, push } = server.context;
    const shop = await signUp(server.url, 'retailer');
    await tell(shop, 'Hello');
    const recorded = await eventually(() => push.sent.find(({ uid }) => uid === shop.uid));
    assert.deepEqual(recorded, { uid: shop.uid, title: 'Hello', body: 'Words', quiet: false, target });
    assert.deepEqual(await db.selectFrom('outbox').selectAll().execute(), []);
  });
});
