import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { test } from 'node:test';
import { DEFAULT_HOURS } from '../../../rules/slots.js';
import { endSessions } from '../../accounts/sessions.js';
import { openContext } from '../../context.js';
import { MOST_STREAMS_PER_ACCOUNT } from '../../events/open-streams.js';
import { MOST_UNREAD_BYTES } from '../../events/stream.js';
import { insertOrders } from '../../orders/insert.js';
import { line, trade } from '../orders/support.js';
import { clientFor, ok } from '../support/client.js';
import { START, TOMORROW } from '../support/clock.js';
import { PASSWORD } from '../support/people.js';
import { eventually } from '../support/pushes.js';
import { onBothDatabases } from '../support/server.js';
import { follow } from '../support/streams.js';

onBothDatabases('the live stream', (server) => {
  const emit = (context, uid, name, data) => context.write(async (tx) => tx.emit([uid], name, data));

  /** The names of all that a stream has carried, once everything sent so far has arrived. */
  async function namesOn(stream, { uid }) {
    await emit(server.context, uid, 'last', {});
    await stream.first('last');
    return stream.events.map(({ name }) => name).filter((name) => !['ping', 'last'].includes(name));
  }

  /** As a command does, beside the server. */
  async function withCommandContext(work) {
    const { settings, log, clock } = server.context;
    const context = await openContext({ settings, log, clock });
    await work(context).finally(context.close);
  }

  test('it starts at once, unbuffered, and open to other origins', async () => {
    const stream = await follow(server.url, (await trade(server.url)).shop);
    assert.deepEqual(stream.events, [{ name: 'ping', data: { now: START } }]);
    assert.match(stream.headers.get('content-type'), /^text\/event-stream/);
    const names = ['x-accel-buffering', 'access-control-allow-origin', 'content-encoding'];
    assert.deepEqual(
      names.map((name) => stream.headers.get(name)),
      ['no', '*', null],
    );
  });

  test('an order reaches its two parties and nobody else, and a refused one reaches nobody', async () => {
    const { dairy, shop, post, place, move, anotherShop } = await trade(server.url);
    const neighbour = await anotherShop();
    const [dairys, shops, neighbours] = await Promise.all(
      [dairy, shop, neighbour].map((each) => follow(server.url, each)),
    );
    const order = await place();
    await post({ repeat: { weekdays: [1] } });
    const confirmed = await ok(move(order, 'confirmed'));

    assert.deepEqual(await namesOn(dairys, dairy), ['order', 'notice', 'order']);
    assert.deepEqual(await namesOn(shops, shop), ['order', 'order', 'notice']);
    assert.deepEqual(await namesOn(neighbours, neighbour), []);
    assert.deepEqual(shops.named('order'), [order, confirmed]);
  });

  test('items and hours reach the shops that are connected', async () => {
    const { dairy, shop, connection, toned, anotherShop } = await trade(server.url);
    const staying = await anotherShop();
    await ok(shop.patch(`/connections/${connection.id}`, { status: 'disconnected' }));
    const [gone, stays] = await Promise.all([shop, staying].map((each) => follow(server.url, each)));
    await ok(dairy.patch(`/items/${toned.id}`, { price: 5800 }));
    await ok(dairy.put('/me/ordering', { ...DEFAULT_HOURS, closedDates: [] }));

    assert.deepEqual(await stays.first('item'), { id: toned.id, distributorUid: dairy.uid });
    assert.deepEqual(await stays.first('calendar'), { id: dairy.uid });
    assert.deepEqual(await namesOn(gone, shop), []);
  });

  test('a change to very many orders is one event', async () => {
    const { dairy, shop, toned } = await trade(server.url);
    const stream = await follow(server.url, dairy);
    const lines = [{ ...line(toned, 1, 'L'), name: toned.name, unitPrice: toned.price }];
    const draft = {
      distributorUid: dairy.uid,
      deliveryDate: TOMORROW,
      slot: 'morning',
      lines,
      currency: 'INR',
      byUid: dairy.uid,
    };
    const drafts = Array.from({ length: 150 }, (_, n) => ({ ...draft, retailerUid: `${shop.uid}${n}` }));
    await server.context.write((tx) => insertOrders(tx, drafts));
    assert.deepEqual(await namesOn(stream, dairy), ['orders']);
    assert.deepEqual(stream.named('orders'), [{ dates: [TOMORROW] }]);
  });

  test('it ends with its own session, and carries nothing from after that', async () => {
    const { dairy, place } = await trade(server.url);
    const tablet = await ok(
      clientFor(server.url).post('/auth/login', { email: dairy.email, password: PASSWORD }),
    );
    const [leaving, staying] = await Promise.all([dairy, tablet].map((each) => follow(server.url, each)));
    await ok(dairy.post('/auth/logout'));
    await place();
    await leaving.end();
    assert.deepEqual(leaving.named('order'), []);
    assert.deepEqual(await namesOn(staying, dairy), ['order', 'notice']);
  });

  test('it carries what a command does, however long, and ends when a command ends its session', async () => {
    const { shop } = await trade(server.url);
    const stream = await follow(server.url, shop);
    const text = 'दूध 🥛 "\\'.repeat(5000);
    await withCommandContext(async (command) => {
      await emit(command, shop.uid, 'notice', { text });
      assert.deepEqual(await stream.first('notice'), { text });
      await command.write((tx) => endSessions(tx, shop.uid));
    });
    await stream.end();
  });

  test("a stream past an account's limit ends its oldest, and nobody else's", async () => {
    const { dairy, shop } = await trade(server.url);
    const streams = [await follow(server.url, dairy)];
    for (let count = 0; count <= MOST_STREAMS_PER_ACCOUNT; count += 1)
      streams.push(await follow(server.url, shop));
    await streams[1].end();
    await namesOn(streams.at(-1), shop);
    assert.equal(streams.filter(({ ended }) => ended).length, 1);
    for (const stream of streams) stream.close();
  });

  test('a reader that has stopped reading is cut off', async () => {
    const { shop } = await trade(server.url);
    const accepted = once(server.app.server, 'connection');
    const request = get(`${server.url}/events`, {
      agent: false,
      headers: { authorization: `Bearer ${shop.token}` },
    });
    const [[socket], [response]] = await Promise.all([accepted, once(request, 'response')]);
    response.on('error', () => {});

    const event = { uids: [shop.uid], name: 'notice', data: 'x'.repeat(MOST_UNREAD_BYTES / 2) };
    await eventually(() => {
      assert.ok(socket.writableLength < 2 * MOST_UNREAD_BYTES);
      server.context.events.publish([event]);
      return socket.destroyed;
    });
    request.destroy();
  });
});
