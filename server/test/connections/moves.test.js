import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { CONNECTION_STATUSES } from '../../../rules/connection-status.js';
import { DAY_MS, HOUR_MS } from '../../../rules/dates.js';
import { ok, refused } from '../support/client.js';
import { TOMORROW } from '../support/clock.js';
import { connect, signUp, tradingPair } from '../support/people.js';
import { pushesTo } from '../support/pushes.js';
import { onBothDatabases } from '../support/server.js';

const ALLOWED = {
  'dairy pending accepted': 'Request accepted',
  'dairy pending rejected': 'Request rejected',
  'dairy rejected accepted': 'Request accepted',
  'dairy accepted disconnected': 'Disconnected',
  'shop pending disconnected': 'Request withdrawn',
  'shop accepted disconnected': 'Disconnected',
};

const ask = ({ shop, dairy }, headers) => shop.post('/connections', { distributorUid: dairy.uid }, headers);
const move = (person, { id }, status) => person.patch(`/connections/${id}`, { status });
const statusesOf = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();

const order = ({ dairy, shop, toned }, details) =>
  shop.post('/orders', {
    distributorUid: dairy.uid,
    deliveryDate: TOMORROW,
    slot: 'morning',
    lines: [{ itemId: toned.id, quantity: 10 }],
    ...details,
  });

onBothDatabases('Connection moves', (server) => {
  const strangers = async () => ({
    shop: await signUp(server.url, 'retailer', { businessName: 'Asha Stores' }),
    dairy: await signUp(server.url, 'distributor'),
  });

  /** Brings a pair to that status through the API, from whichever it is in. */
  async function bringTo(pair, status) {
    const [current] = (await ok(pair.shop.get('/connections'))).data;
    server.clock.advance(DAY_MS);
    if (['pending', 'accepted'].includes(current?.status)) await ok(move(pair.shop, current, 'disconnected'));
    const request = await ok(ask(pair));
    return status === 'pending'
      ? request
      : ok(move(status === 'disconnected' ? pair.shop : pair.dairy, request, status));
  }

  for (const [mover, other] of [
    ['dairy', 'shop'],
    ['shop', 'dairy'],
  ]) {
    it(`allows a ${mover} its own moves and no others, and pushes each to the ${other}`, async () => {
      const pair = await strangers();
      const pushes = async () => [await pushesTo(server, pair[mover]), await pushesTo(server, pair[other])];
      for (const from of CONNECTION_STATUSES) {
        for (const to of CONNECTION_STATUSES) {
          const connection = await bringTo(pair, from);
          const before = await pushes();
          const title = ALLOWED[`${mover} ${from} ${to}`];
          const call = move(pair[mover], connection, to);
          await (title ? ok(call) : refused(call, 409, 'bad_transition'));

          assert.equal(
            (await ok(pair[other].get(`/connections/${connection.id}`))).status,
            title ? to : from,
          );
          const sent = (await pushes()).map((all, who) =>
            all.slice(before[who].length).map((push) => push.title),
          );
          assert.deepEqual(sent, [[], title ? [title] : []], `${from} to ${to}`);
        }
      }
    });
  }

  it('tells both phones of a request, and the distributor aloud', async (t) => {
    const pair = await strangers();
    const heard = [];
    for (const { uid } of [pair.shop, pair.dairy]) {
      t.after(
        server.context.events.subscribe(uid, ({ name, data }) => name === 'connection' && heard.push(data)),
      );
    }
    const { status, body } = await ask(pair);
    assert.deepEqual([status, body.status, body.decidedAt], [201, 'pending', null]);
    assert.deepEqual(heard, [{ id: body.id }, { id: body.id }]);
    assert.deepEqual(await pushesTo(server, pair.dairy), [
      {
        uid: pair.dairy.uid,
        title: 'New request',
        body: 'Asha Stores wants to order from you.',
        quiet: false,
        target: { type: 'connection', id: body.id },
      },
    ]);
  });

  it("hides others' connections, and takes requests only from a shop to a distributor", async () => {
    const [pair, others] = [await strangers(), await strangers()];
    const connection = await ok(ask(pair));
    for (const other of Object.values(others)) {
      await refused(other.get(`/connections/${connection.id}`), 404, 'not_found');
      await refused(move(other, connection, 'disconnected'), 404, 'not_found');
    }
    for (const dairy of [pair.shop, others.shop, { uid: 'nobody' }]) {
      await refused(ask({ ...pair, dairy }), 404, 'not_found');
    }
    await refused(ask({ ...pair, shop: others.dairy }), 403, 'forbidden');
  });

  it('turns at exactly 24 hours after a rejection', async () => {
    const pair = await strangers();
    const rejected = await bringTo(pair, 'rejected');
    server.clock.advance(DAY_MS - 1);
    const { retryAt } = await refused(ask(pair), 409, 'too_soon');
    assert.equal(Date.parse(retryAt), server.clock.now() + 1);
    server.clock.advance(1);
    await refused(move(pair.dairy, rejected, 'accepted'), 409, 'bad_transition');
    assert.equal((await ok(ask(pair))).id, rejected.id);

    await ok(move(pair.dairy, rejected, 'rejected'));
    server.clock.advance(DAY_MS - 1);
    await ok(move(pair.dairy, rejected, 'accepted'));
  });

  it('withdraws only a request that still waits, and tells a withdrawal from a disconnect', async () => {
    const pair = await strangers();
    const { shop, dairy } = pair;
    const request = await ok(ask(pair));
    const withdraw = () =>
      shop.patch(`/connections/${request.id}`, { status: 'disconnected', from: 'pending' });
    assert.equal((await ok(withdraw())).withdrawn, true);
    assert.equal((await ok(ask(pair))).withdrawn, false);

    await ok(move(dairy, request, 'accepted'));
    assert.equal((await refused(withdraw(), 409, 'stale')).connectionStatus, 'accepted');
    assert.equal((await ok(move(shop, request, 'disconnected'))).withdrawn, false);
  });

  it('takes five requests a day, with no wait after a withdrawal', async () => {
    const pair = await strangers();
    for (let requests = 0; requests < 5; requests += 1) {
      const request = await ok(ask(pair));
      assert.equal((await refused(ask(pair), 409, 'already_requested')).message, 'Already requested');
      await ok(move(pair.shop, request, 'disconnected'));
      server.clock.advance(HOUR_MS);
    }
    assert.equal((await refused(ask(pair), 429, 'rate_limited')).retryAfter, 19 * 3600);
    server.clock.advance(19 * HOUR_MS);
    await ok(ask(pair));
  });

  it('does a double tap once', async () => {
    const pair = await strangers();
    assert.deepEqual(await statusesOf([ask(pair), ask(pair), ask(pair)]), [201, 409, 409]);
    const [connection] = (await ok(pair.shop.get('/connections'))).data;
    const accept = () => move(pair.dairy, connection, 'accepted');
    assert.deepEqual(await statusesOf([accept(), accept()]), [200, 409]);
    await refused(ask(pair), 409, 'already_requested');
    const counts = [await pushesTo(server, pair.dairy), await pushesTo(server, pair.shop)].map(
      (all) => all.length,
    );
    assert.deepEqual(counts, [1, 1]);
    const ends = Object.values(pair).map((person) => move(person, connection, 'disconnected'));
    assert.deepEqual(await statusesOf(ends), [200, 409]);
  });

  it('does not ask again when a queued request is replayed, even after a withdrawal', async () => {
    const pair = await strangers();
    const key = { 'idempotency-key': randomUUID() };
    assert.deepEqual(await statusesOf([ask(pair, key), ask(pair, key)]), [201, 201]);
    await ok(move(pair.shop, await ok(ask(pair, key)), 'disconnected'));
    assert.equal((await ok(ask(pair, key))).status, 'disconnected');
  });

  for (const leaver of ['dairy', 'shop']) {
    it(`cancels pending orders and pauses standing ones when the ${leaver} disconnects`, async () => {
      const pair = await tradingPair(server.url);
      const { dairy, shop, connection } = pair;
      const neighbour = await signUp(server.url, 'retailer');
      await connect(neighbour, dairy);
      const untouched = await ok(order({ ...pair, shop: neighbour }));
      const pending = await ok(order(pair, { deliveryDate: '2027-01-08', repeat: { weekdays: [1] } }));
      const confirmed = await ok(order(pair));
      await ok(dairy.patch(`/orders/${confirmed.id}/status`, { status: 'confirmed' }));
      const detail = await ok(dairy.get(`/connections/${connection.id}`));
      assert.deepEqual(
        [detail.orderCount, detail.lastOrder.id, detail.pendingOrders, detail.runningStandingOrders],
        [2, pending.id, 1, 1],
      );

      await ok(move(pair[leaver], connection, 'disconnected'));
      const after = await Promise.all(
        [pending, confirmed, untouched].map(({ id }) => ok(dairy.get(`/orders/${id}`))),
      );
      assert.deepEqual(
        after.map(({ status }) => status),
        ['cancelled', 'confirmed', 'pending'],
      );
      assert.equal(after[0].history.at(-1).byUid, pair[leaver].uid);
      await refused(order(pair, { slot: 'evening' }), 403, 'not_connected');
      await ok(dairy.patch(`/orders/${confirmed.id}/status`, { status: 'delivered' }));
      await connect(shop, dairy);
      assert.equal((await ok(shop.get(`/standing-orders/${pending.standingOrderId}`))).paused, true);
    });
  }

  it('leaves no pending order or running standing order when a disconnect races them', async () => {
    const pair = await tradingPair(server.url);
    for (let round = 0; round < 20; round += 1) {
      const connection = await bringTo(pair, 'accepted');
      const deliveryDate = new Date(server.clock.now() + 2 * DAY_MS).toISOString().slice(0, 10);
      const calls = [
        () => order(pair, { deliveryDate }),
        () => order(pair, { deliveryDate, slot: 'evening', repeat: { weekdays: [1] } }),
      ];
      calls.splice(round % 3, 0, () => ok(move(pair.dairy, connection, 'disconnected')).then(() => null));
      const answers = (await Promise.all(calls.map((call) => call()))).filter(Boolean);
      for (const { status } of answers) assert.ok([201, 403].includes(status), `An order got ${status}`);
      const { pendingOrders, runningStandingOrders } = await ok(
        pair.shop.get(`/connections/${connection.id}`),
      );
      assert.deepEqual([pendingOrders, runningStandingOrders], [0, 0]);
      for (const { id } of (await ok(pair.shop.get('/standing-orders'))).data) {
        await ok(pair.shop.delete(`/standing-orders/${id}`));
      }
    }
  });
});
