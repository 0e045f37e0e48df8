import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, it } from 'node:test';
import { DAY_MS } from '../../../rules/dates.js';
import { freshKey } from '../orders/support.js';
import { ok, refused } from '../support/client.js';
import { TOMORROW } from '../support/clock.js';
import { connect, signUp, tradingPair } from '../support/people.js';
import { RELAY_SECRET, startRelay } from '../support/relay.js';
import { onBothDatabases } from '../support/server.js';
import { signInBySms, verifyPhone } from '../support/sms.js';

// With the relay down, every push is still in the outbox when the account goes.
const relay = Object.assign(await startRelay(), { answer: () => 503 });
after(relay.stop);

async function tablesHolding({ db }, text) {
  const holding = [];
  for (const { name } of await db.introspection.getTables()) {
    const rows = JSON.stringify(await db.selectFrom(name).selectAll().execute());
    if (rows.toLowerCase().includes(text.toLowerCase())) holding.push(name);
  }
  return holding;
}

onBothDatabases(
  'Deleting an account',
  (server) => {
    const order = ({ dairy, shop, toned }, details) =>
      shop.post(
        '/orders',
        {
          distributorUid: dairy.uid,
          deliveryDate: TOMORROW,
          slot: 'morning',
          lines: [{ itemId: toned.id, quantity: 10 }],
          ...details,
        },
        { 'idempotency-key': randomUUID() },
      );

    /** A pair that has been through every kind of push, with a pending, a confirmed and a delivered order. */
    async function busyPair(profiles) {
      const pair = await tradingPair(server.url, profiles);
      const { dairy, shop, connection, toned } = pair;
      const move = ({ id }, status, reason) => ok(dairy.patch(`/orders/${id}/status`, { status, reason }));
      for (const person of [dairy, shop]) {
        await ok(person.put('/devices', { platform: 'android', token: `device ${person.uid}` }));
        await ok(verifyPhone(server, person, person.phone));
      }
      for (const person of [dairy, shop]) {
        await ok(order(pair));
        await ok(person.patch(`/connections/${connection.id}`, { status: 'disconnected' }));
        await connect(shop, dairy);
      }
      await move(await ok(order(pair)), 'rejected', 'No stock');
      const delivered = await move(await move(await ok(order(pair)), 'confirmed'), 'delivered');
      const confirmed = await move(await ok(order(pair, { slot: 'evening' })), 'confirmed');
      const pending = await ok(order(pair, { deliveryDate: '2027-01-08', repeat: { weekdays: [1, 3] } }));
      await ok(shop.put(`/orders/${pending.id}`, { lines: [{ itemId: toned.id, quantity: 5 }], version: 1 }));
      await ok(dairy.patch(`/items/${toned.id}`, { price: 5800 }));
      const dropped = await ok(order(pair, { deliveryDate: '2027-01-09' }));
      await ok(shop.patch(`/orders/${dropped.id}/status`, { status: 'cancelled' }));
      return { ...pair, orders: [pending, confirmed, delivered] };
    }

    it('leaves words that only hold the name, in notes, reasons, changes and notices', async () => {
      const pair = await tradingPair(server.url, { shop: { businessName: 'राम' } });
      const { dairy, shop, toned } = pair;
      const [typed, kept] = ['राम: आराम से रखना', 'Deleted account: आराम से रखना'];
      const placed = await ok(order(pair, { note: 'आराम' }));
      const edited = await ok(shop.put(`/orders/${placed.id}`, { ...placed, note: typed }));
      const lines = [{ itemId: toned.id, quantity: 5 }];
      await ok(
        dairy.post('/orders/adjust', { reason: 'other', note: typed, orders: [{ ...edited, lines }] }),
      );
      await ok(dairy.patch(`/orders/${placed.id}/status`, { status: 'rejected', reason: typed }));
      await ok(shop.delete('/account'));

      const { note, rejectReason, changes } = await ok(dairy.get(`/orders/${placed.id}`));
      assert.deepEqual([note, rejectReason, changes[1].note], [kept, kept, kept]);
      assert.deepEqual(changes[0].orderNote, { from: 'आराम', to: kept });

      const other = await tradingPair(server.url, { dairy: { businessName: 'राम' } });
      const { id } = await ok(order(other));
      await ok(other.dairy.patch(`/orders/${id}/status`, { status: 'rejected', reason: typed }));
      await ok(other.dairy.delete('/account'));
      const notices = (await ok(other.shop.get('/notices'))).data;
      assert.ok(notices.some(({ body }) => body.includes(kept)));
    });

    it('tells a shop whose request was still waiting', async () => {
      const [dairy, shop] = [await signUp(server.url, 'distributor'), await signUp(server.url, 'retailer')];
      await ok(shop.post('/connections', { distributorUid: dairy.uid }));
      await ok(dairy.delete('/account'));
      const notices = (await ok(shop.get('/notices'))).data;
      assert.deepEqual(
        notices.map(({ title }) => title),
        ['Your request has ended'],
      );
    });

    const CASES = [
      { leaver: 'shop', stayer: 'dairy', statuses: ['cancelled', 'confirmed', 'delivered'] },
      { leaver: 'dairy', stayer: 'shop', statuses: ['cancelled', 'cancelled', 'delivered'] },
    ];
    for (const { leaver, stayer, statuses } of CASES) {
      it(`leaves nothing of a ${leaver} but the other party's history`, async () => {
        const pair = await busyPair({ [leaver]: { businessName: 'Zephyr "Old" Name', area: 'Quillon' } });
        const { role, email, phone, uid } = pair[leaver];
        await ok(pair[leaver].put('/me', { role, phone, businessName: 'Xylo Renamed' }));
        assert.deepEqual(await tablesHolding(server.context, 'Zephyr'), ['notices', 'outbox', 'renames']);

        assert.equal((await pair[leaver].delete('/account')).status, 204);
        await refused(pair[leaver].get('/me'), 401, 'unauthorized');
        for (const trace of ['Zephyr', 'Xylo', 'Quillon', email, phone.slice(3), `device ${uid}`]) {
          assert.deepEqual(await tablesHolding(server.context, trace), [], trace);
        }
        assert.deepEqual(
          (await tablesHolding(server.context, uid)).filter((table) =>
            /items|standing|sessions|idem/.test(table),
          ),
          [],
        );

        const read = (path) => ok(pair[stayer].get(path));
        const orders = await Promise.all(pair.orders.map(({ id }) => read(`/orders/${id}`)));
        assert.deepEqual(
          orders.map((each) => [each.status, each[`${role}Name`], each.lines[0].name]),
          statuses.map((status) => [status, 'Deleted account', 'Toned milk']),
        );
        const [connection] = (await read('/connections')).data;
        assert.deepEqual([connection.status, connection[`${role}Name`]], ['disconnected', 'Deleted account']);
        assert.deepEqual((await read('/standing-orders')).data, []);
        assert.match((await read('/notices')).data[0].title, /cancelled/i);

        assert.equal((await signInBySms(server, phone)).user, null);
        const afresh = await signUp(server.url, role, { email, phone });
        assert.deepEqual((await ok(afresh.get('/orders'))).data, []);
        await ok(afresh.delete('/account'));
      });
    }

    for (const { leaver, stayer } of CASES) {
      it(`takes a ${leaver}'s details out of notes and reasons, old and new, and leaves the rest`, async () => {
        const pair = await tradingPair(server.url, { [leaver]: { businessName: 'Yarrow Traders' } });
        const { email, phone } = pair[leaver];
        const typed = `YARROW traders: ${phone.slice(3, 8)} ${phone.slice(8)}, ${email}. Use the back door`;
        const move = ({ id }, status) =>
          ok(pair.dairy.patch(`/orders/${id}/status`, { status, reason: typed }));
        await move(await ok(order(pair, { note: typed })), 'rejected');
        await move(await move(await ok(order(pair, { note: typed })), 'confirmed'), 'cancelled');
        server.clock.advance(10 * DAY_MS);
        await ok(order(pair, { note: typed, deliveryDate: '2027-01-17' }));

        await ok(pair[leaver].delete('/account'));
        for (const trace of ['Yarrow', email, `${phone.slice(3, 8)} ${phone.slice(8)}`]) {
          assert.deepEqual(await tablesHolding(server.context, trace), [], trace);
        }
        const left = 'Deleted account: [removed], [removed]. Use the back door';
        assert.deepEqual(
          (await ok(pair[stayer].get('/orders'))).data.map((each) => [
            each.note,
            each.rejectReason ?? each.cancelReason,
          ]),
          [
            [left, 'The account was deleted'],
            [left, left],
            [left, left],
          ],
        );
      });
    }

    for (const leaver of ['shop', 'dairy']) {
      it(`leaves nothing of a ${leaver} in stored answers, or from a join, a reminder or a holiday`, async () => {
        const name = `Wombat ${leaver}`;
        const people = {
          dairy: await signUp(server.url, 'distributor'),
          shop: await signUp(server.url, 'retailer'),
        };
        const { role, email, phone } = people[leaver];
        const [asDairy, asShop] = [people.dairy, people.shop].map(
          (person) => (method, path, body) => ok(person[method](path, body, freshKey())),
        );
        await ok(people[leaver].put('/me', { role, phone, businessName: name }, freshKey()));
        const shop = await asShop('get', '/me');

        const item = await asDairy('post', '/items', { name: 'Toned milk', unit: 'L', price: 5600 });
        const listing = { businessName: shop.businessName, phone: shop.phone };
        const listed = await asDairy('post', '/shops', listing);
        await asDairy('patch', `/shops/${listed.id}`, { businessName: `${shop.businessName} 2` });
        const lines = [{ itemId: item.id, quantity: 10 }];
        const wanted = { deliveryDate: TOMORROW, slot: 'morning', lines, note: `For ${name}` };
        const placed = await asDairy('post', '/orders', { ...wanted, retailerUid: listed.retailerUid });
        await asDairy('patch', `/orders/${placed.id}/status`, { status: 'confirmed' });
        const { id } = await asShop('post', '/connections', { distributorUid: people.dairy.uid });
        await asDairy('patch', `/connections/${id}`, { status: 'accepted', joins: listed.id });
        await asDairy('put', '/rounds', { connections: [{ id, round: 'North', stop: 1 }] });
        await asDairy('post', '/reminders', { date: '2027-01-08', note: `${name}, ${phone}, ${email}` });
        await asShop('post', '/holidays', { from: TOMORROW, to: TOMORROW });

        await ok(people[leaver].delete('/account', undefined, freshKey()));
        for (const trace of [name, email, phone.slice(3)]) {
          assert.deepEqual(await tablesHolding(server.context, trace), [], trace);
        }
      });
    }

    it('cannot be found, asked or accepted afterwards', async () => {
      const dairy = await signUp(server.url, 'distributor');
      const otherDairy = await signUp(server.url, 'distributor');
      const shop = await signUp(server.url, 'retailer');
      await ok(dairy.delete('/account'));
      for (const key of [dairy.email, dairy.phone]) {
        await refused(shop.get(`/lookup?key=${encodeURIComponent(key)}`), 404, 'not_found');
      }
      await refused(shop.get(`/distributors/${dairy.uid}`), 404, 'not_found');
      await refused(shop.post('/connections', { distributorUid: dairy.uid }), 404, 'not_found');

      const path = `/connections/${(await ok(shop.post('/connections', { distributorUid: otherDairy.uid }))).id}`;
      await ok(otherDairy.patch(path, { status: 'rejected' }));
      await ok(shop.delete('/account'));
      await refused(otherDairy.patch(path, { status: 'accepted' }), 409, 'bad_transition');
    });

    it('leaves no open order or connection when it races them', async () => {
      for (let round = 0; round < 4; round += 1) {
        const pair = await tradingPair(server.url);
        const newcomer = await signUp(server.url, 'retailer');
        const answers = await Promise.all([
          order(pair),
          newcomer.post('/connections', { distributorUid: pair.dairy.uid }),
          pair.dairy.delete('/account'),
          order(pair, { slot: 'evening' }),
        ]);
        assert.deepEqual(
          answers.filter(({ status }) => status >= 500),
          [],
        );
        assert.deepEqual((await ok(pair.shop.get('/orders?status=pending'))).data, []);
        assert.deepEqual((await ok(newcomer.get('/connections?status=pending'))).data, []);
      }
    });
  },
  { settings: { PUSH_RELAY_URL: relay.url, RELAY_SECRET } },
);
