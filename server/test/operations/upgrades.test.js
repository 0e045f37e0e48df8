import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import pg from 'pg';
import { DAY_MS } from '../../../rules/dates.js';
import { sqliteFileIn } from '../../db/sqlite.js';
import { runStandingOrders } from '../../standing-orders/job.js';
import { clientFor, ok } from '../support/client.js';
import { START } from '../support/clock.js';
import { briefLines } from '../support/lines.js';
import { DIALECTS, createDatabase } from '../support/databases.js';
import { PASSWORD } from '../support/people.js';
import { startTestServer } from '../support/server.js';
import { withSqlite } from './support/installation.js';

const readRelease = (file) => readFileSync(new URL(`releases/${file}`, import.meta.url), 'utf8');

async function databaseOfRelease(release, dialect, change = '') {
  const dump = readRelease(`${release}-${dialect}.sql`) + change;
  const database = await createDatabase(dialect);
  const { DATA_DIR, DATABASE_URL } = database.settings;
  if (DATA_DIR) {
    withSqlite(sqliteFileIn(DATA_DIR), (db) => db.exec(dump));
  } else {
    const client = new pg.Client(DATABASE_URL);
    await client.connect();
    await client.query(dump).finally(() => client.end());
  }
  return database;
}

/** The value with only the fields that `model` has, at any depth, since later releases add others. */
function withFieldsOf(model, value) {
  if (Array.isArray(value)) return value.map((each, index) => withFieldsOf(model?.[index], each));
  if (!model || !value || typeof value !== 'object') return value;
  return Object.fromEntries(Object.keys(model).map((name) => [name, withFieldsOf(model[name], value[name])]));
}

const signIn = { email: 'shop@example.com', password: PASSWORD };

/** SQL that stores a notice for the shop as 1.0.0 and 1.1.0 did, about its order of 7 January or else a standing order. */
const oldNotice = (dialect, title, type) => {
  const schema = dialect === 'postgres' ? 'public.' : '';
  return `insert into ${schema}notices select '${title}', "retailerUid", null,
    '{"title":"${title}","body":"","target":{"type":"${type}","id":"' || ${type === 'order' ? 'id' : "'1'"} || '"}}', '${START}'
    from ${schema}orders where "deliveryDate" = '2027-01-07' limit 1;`;
};

for (const dialect of DIALECTS) {
  test(`notices stored before they had a last day go once they are old news (${dialect})`, async (t) => {
    const notices = [
      ['Order rejected', 'order'],
      ['No order for Thu', 'standing-order'],
      ['New price', 'standing-order'],
    ];
    const inserts = notices.map((notice) => oldNotice(dialect, ...notice)).join('');
    const server = await startTestServer({ database: await databaseOfRelease('1.0.0', dialect, inserts) });
    t.after(server.stop);
    const { token } = await ok(clientFor(server.url).post('/auth/login', signIn));
    const { data } = await ok(clientFor(server.url, token).get('/notices'));
    assert.deepEqual(
      Object.fromEntries(data.map(({ title, expiresAt }) => [title, expiresAt.slice(0, 13)])),
      {
        'Order rejected': '2027-01-08T12',
        'No order for Thu': '2027-01-08T04',
        'New price': '2027-01-13T04',
      },
    );
  });

  test(`a database of 1.1.0 answers as it did, and its orders can be changed (${dialect})`, async (t) => {
    // What 1.1.0 itself answered the shop, and an order that it was sent under a key.
    const { answers, sent } = JSON.parse(readRelease(`1.1.0-${dialect}.json`));
    const server = await startTestServer({ database: await databaseOfRelease('1.1.0', dialect) });
    t.after(server.stop);
    const signedIn = async (email) =>
      clientFor(
        server.url,
        (await ok(clientFor(server.url).post('/auth/login', { ...signIn, email }))).token,
      );
    const [shop, dairy] = await Promise.all([signIn.email, 'dairy@example.com'].map(signedIn));

    for (const [path, rows] of Object.entries(answers)) {
      assert.deepEqual(withFieldsOf(rows, (await ok(shop.get(path))).data), rows, path);
    }
    const orders = (await ok(dairy.get('/orders'))).data;
    for (const order of orders) assert.deepEqual([order.orderedLines, order.changes], [null, []]);
    const [pending, , , delivered] = orders;
    assert.deepEqual(await ok(shop.post('/orders', sent.body, { 'idempotency-key': sent.key })), pending);

    // Toned milk has become dearer since both were ordered.
    const edited = await ok(shop.put(`/orders/${pending.id}`, { ...pending, note: 'Early' }));
    assert.deepEqual([edited.lines, edited.changes.map(({ version }) => version)], [pending.lines, [3]]);
    const lines = [{ ...delivered.lines[0], quantity: 14 }];
    await ok(dairy.post('/orders/adjust', { reason: 'damaged', orders: [{ ...delivered, lines }] }));
    const corrected = await ok(shop.get(`/orders/${delivered.id}`));
    assert.deepEqual([corrected.total, corrected.orderedLines], [14 * 5600, delivered.lines]);

    server.clock.advance(DAY_MS);
    await runStandingOrders(server.context);
    const [made] = (await ok(shop.get('/orders?date=2027-01-08&slot=morning'))).data;
    assert.equal(briefLines(made.lines), '6 Curd 400 g');
  });

  test(`names that 1.1.0 stored are found by today's search, and so is a number left free (${dialect})`, async (t) => {
    const users = dialect === 'postgres' ? 'public.users' : 'users';
    const change = `update ${users} set "businessName" = 'S. K. ताज़ा', "searchText" = 's. k. ताज़ा' where role = 'retailer';
      update ${users} set "searchPhone" = null;`;
    const server = await startTestServer({ database: await databaseOfRelease('1.1.0', dialect, change) });
    t.after(server.stop);
    const login = { ...signIn, email: 'dairy@example.com' };
    const { token, user } = await ok(clientFor(server.url).post('/auth/login', login));
    const { data } = await ok(
      clientFor(server.url, token).get(`/connections?search=${encodeURIComponent('sk ताजा')}`),
    );
    assert.deepEqual([data[0].retailerName, user.foundByPhone], ['S. K. ताज़ा', true]);
  });

  test(`a day that was skipped under 1.1.0 can be brought back (${dialect})`, async (t) => {
    const schema = dialect === 'postgres' ? 'public.' : '';
    const skip = `update ${schema}"standingOrders" set "skipDates" = '["2027-01-07"]';
      update ${schema}orders set status = 'cancelled' where "standingOrderId" is not null;`;
    const server = await startTestServer({ database: await databaseOfRelease('1.1.0', dialect, skip) });
    t.after(server.stop);
    const shop = clientFor(server.url, (await ok(clientFor(server.url).post('/auth/login', signIn))).token);
    const [{ id, weekdayLines }] = (await ok(shop.get('/standing-orders'))).data;
    const { orders } = await ok(shop.patch(`/standing-orders/${id}`, { skipDates: [] }));
    assert.deepEqual(
      [weekdayLines, orders.map(({ status }) => status).sort()],
      [[], ['cancelled', 'pending']],
    );
  });

  test(`a database of 1.0.0 opens whole, and its standing orders go on (${dialect})`, async (t) => {
    const server = await startTestServer({ database: await databaseOfRelease('1.0.0', dialect) });
    t.after(server.stop);
    const { token, user } = await ok(clientFor(server.url).post('/auth/login', signIn));
    assert.equal(user.businessName, 'आशा Stores');

    for (let day = 0; day < 3; day += 1) {
      server.clock.advance(DAY_MS);
      await runStandingOrders(server.context);
    }
    const { data } = await ok(clientFor(server.url, token).get('/orders'));
    const inWords = ({ deliveryDate, slot, status, lines }) =>
      `${deliveryDate} ${slot} ${status} ${briefLines(lines)}`;
    // The 8th was changed, the 9th skipped, and the weekend evenings were paused until the 10th.
    assert.deepEqual(data.map(inWords).sort(), [
      '2027-01-07 morning confirmed 12 Toned milk',
      '2027-01-08 morning pending 6 Curd 400 g',
      '2027-01-10 evening pending 4 Full cream',
      '2027-01-10 morning pending 12 Toned milk',
    ]);
    assert.equal(data.at(-1).note, "Ring the bell, don't knock");
  });
}
