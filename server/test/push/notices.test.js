import assert from 'node:assert/strict';
import { it } from 'node:test';
import { send } from '../../push/send.js';
import { ok, refused } from '../support/client.js';
import { START, TODAY } from '../support/clock.js';
import { signUp } from '../support/people.js';
import { eventually, pushesTo } from '../support/pushes.js';
import { onBothDatabases } from '../support/server.js';

const target = { type: 'day', id: TODAY };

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
    assert.deepEqual(notice, { title: 'Second', body: 'Words', target, createdAt: START });
    assert.equal((await ok(shop.get(`/notices?cursor=${next}`))).data[0].title, 'First');
    await refused((await signUp(server.url, 'retailer')).delete(`/notices/${id}`), 404, 'not_found');
    assert.equal((await shop.delete(`/notices/${id}`)).status, 204);
    assert.deepEqual(
      (await ok(shop.get('/notices'))).data.map(({ title }) => title),
      ['First'],
    );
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
