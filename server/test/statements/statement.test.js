import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { DAY_MS, datesFrom } from '../../../rules/dates.js';
import { DatabaseUnavailable } from '../../db/unavailable.js';
import { newOrder } from '../../orders/fields.js';
import { storeOrders } from '../../orders/write-queries.js';
import { ORDERS_PER_READ } from '../../statements/batches.js';
import { line, trade } from '../orders/support.js';
import { ok, refused } from '../support/client.js';
import { TODAY, TOMORROW } from '../support/clock.js';
import { connect } from '../support/people.js';
import { onBothDatabases } from '../support/server.js';
import { tradeForAMonth } from './month.js';

const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };
const NOTHING = { totals: [], items: [], parties: [], stillOpen: 0 };

const statementFor = (person, query) => ok(person.get(`/statement?${new URLSearchParams(query)}`));

async function csvFor(url, { token }, query) {
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(`${url}/statement.csv?${new URLSearchParams(query)}`, { headers });
  const text = Buffer.from(await response.arrayBuffer()).toString();
  const { data: rows } = Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true });
  return { text, rows, headers: response.headers };
}

/** `{ key: sum }` */
function tally(things, keyOf, valueOf) {
  const sums = {};
  for (const thing of things) sums[keyOf(thing)] = (sums[keyOf(thing)] ?? 0) + valueOf(thing);
  return sums;
}

const currencyOf = (row) => row.currency;
const itemOf = (row) => `${row.itemId} ${row.unit} ${row.currency}`;
const costOf = ({ price, quantity }) => price * quantity;
const billOf = ({ lines }) => lines.reduce((sum, each) => sum + costOf(each), 0);

function figuresIn({ totals, items, parties, stillOpen }) {
  const partyOf = (row) => `${row.uid} ${row.currency}`;
  const both = (rows, keyOf, count) =>
    [count, 'amount'].map((name) => tally(rows, keyOf, (row) => row[name]));
  return {
    totals: both(totals, currencyOf, 'orders'),
    items: both(items, itemOf, 'quantity'),
    parties: both(parties, partyOf, 'orders'),
    stillOpen,
  };
}

function figuresFrom(entries, other) {
  const delivered = entries.filter((entry) => entry.fate === 'delivered');
  const lines = delivered.flatMap(({ currency, lines }) => lines.map((each) => ({ ...each, currency })));
  const both = (keyOf) => [tally(delivered, keyOf, () => 1), tally(delivered, keyOf, billOf)];
  return {
    totals: both(currencyOf),
    items: [tally(lines, itemOf, (each) => each.quantity), tally(lines, itemOf, costOf)],
    parties: both((entry) => `${entry[other]} ${entry.currency}`),
    stillOpen: entries.filter((entry) => entry.fate === 'open').length,
  };
}

onBothDatabases('statements', (server) => {
  async function deliver({ move }, order) {
    for (const status of ['confirmed', 'delivered']) await ok(move(order, status));
  }

  test('a month of changing trade agrees with the notebook to the last paisa, on both sides', async () => {
    const { dairy, abroad, asha, leaver, joiner, notebook } = await tradeForAMonth(server);
    const month = notebook.filter(({ date }) => date.startsWith('2027-02'));
    const views = [
      [dairy, {}],
      [abroad, {}],
      [asha, {}],
      [joiner, {}],
      [asha, { distributorUid: dairy.uid }],
      ...[asha, leaver, joiner].map(({ uid }) => [dairy, { retailerUid: uid }]),
    ];
    for (const [person, filter] of views) {
      const { retailerUid, distributorUid } = { ...filter, [`${person.role}Uid`]: person.uid };
      const entries = month.filter(
        (entry) =>
          entry.shop === (retailerUid ?? entry.shop) && entry.dairy === (distributorUid ?? entry.dairy),
      );
      const expected = figuresFrom(entries, person.role === 'retailer' ? 'dairy' : 'shop');
      assert.deepEqual(figuresIn(await statementFor(person, { ...FEBRUARY, ...filter })), expected);

      const { rows } = await csvFor(server.url, person, { ...FEBRUARY, ...filter });
      const paiseOf = (row) => Number(/^(\d+)\.(\d\d)$/.exec(row.Amount).slice(1).join(''));
      assert.deepEqual(
        tally(rows, (row) => row.Currency, paiseOf),
        expected.totals[1],
      );
    }

    const { parties, items, stillOpen } = await statementFor(dairy, FEBRUARY);
    assert.deepEqual(
      parties.map(({ name }) => name),
      ['Deleted account', 'Joshi Tea', 'आशा स्टोअर्स'],
    );
    assert.deepEqual(
      items.map(({ name, unit }) => `${name}, ${unit}`),
      ['Paneer, kg', 'Paneer 200 g, ml-pack', 'Toned, L', 'दही ४०० ग्रॅम, ml-pack'],
    );
    assert.deepEqual((await statementFor(asha, FEBRUARY)).totals.map(currencyOf), ['INR', 'NPR']);
    assert.ok(stillOpen > 0 && month.some(({ fate }) => fate === 'ended'));
    assert.ok(month.some(({ lines }) => lines.length === 0));
  });

  test("an open order is past once its distributor's day is over", async () => {
    const { dairy, shop, place } = await trade(server.url);
    const west = await trade(server.url, { dairy: { timeZone: 'America/Los_Angeles' } });
    await connect(shop, west.dairy);
    await place({ deliveryDate: TODAY, slot: 'evening' });
    await west.place({ deliveryDate: TODAY, slot: 'evening' }, shop);
    assert.deepEqual(await statementFor(shop), NOTHING);

    const stillOpen = () =>
      Promise.all([shop, dairy, west.dairy].map(async (person) => (await statementFor(person)).stillOpen));
    server.clock.advance(DAY_MS);
    assert.deepEqual(await stillOpen(), [1, 1, 0]);
    server.clock.advance(DAY_MS);
    assert.deepEqual(await stillOpen(), [2, 1, 1]);
  });

  test('the spreadsheet has a byte order mark, keeps Devanagari, and runs no name as a formula', async () => {
    const world = await trade(server.url, {
      dairy: { businessName: '@सह्याद्री; डेअरी' },
      shop: { businessName: '=HYPERLINK("x","y")', area: '-1, Baner' },
    });
    const { dairy, shop, place } = world;
    const lassi = await ok(dairy.post('/items', { name: '+Lassi', unit: 'ml-pack', price: 5600 }));
    const order = await place({ lines: [line(lassi, 8)] });
    await deliver(world, order);
    await place({ slot: 'evening' });

    const { text, headers } = await csvFor(server.url, shop, { from: TODAY, to: TOMORROW });
    assert.equal(
      text,
      '\ufeffDate,Slot,Shop,Area,Distributor,Item,Unit,Quantity,Price,Amount,Currency,Order\r\n' +
        `2027-01-07,morning,"'=HYPERLINK(""x"",""y"")","'-1, Baner","'@सह्याद्री; डेअरी",'+Lassi,pack,8,56.00,448.00,INR,${order.id}\r\n`,
    );
    assert.equal(headers.get('content-type'), 'text/csv; charset=utf-8');
    assert.match(headers.get('content-disposition'), /"statement-from-2027-01-06-to-2027-01-07\.csv"/);
  });

  test("nobody reads another's, and dates the wrong way round are refused", async () => {
    const world = await trade(server.url);
    await deliver(world, await world.place());
    const stranger = await trade(server.url);
    const pair = { retailerUid: world.shop.uid, distributorUid: world.dairy.uid };
    for (const query of [pair, { retailerUid: pair.retailerUid }, { distributorUid: pair.distributorUid }]) {
      for (const person of [stranger.shop, stranger.dairy]) {
        assert.deepEqual(await statementFor(person, query), NOTHING);
        assert.match((await csvFor(server.url, person, query)).text, /^\ufeffDate,[\w,]+\r\n$/);
      }
    }
    for (const path of ['/statement', '/statement.csv']) {
      const refusal = await refused(world.dairy.get(`${path}?from=${TOMORROW}&to=${TODAY}`), 400, 'invalid');
      assert.equal(refusal.field, 'to');
    }
  });

  test('more orders than one read holds are each counted once, and a part never passes for all', async (t) => {
    const { dairy, shop, toned } = await trade(server.url);
    const dates = datesFrom('2020-01-01', ORDERS_PER_READ + 3);
    const lines = [{ itemId: toned.id, name: toned.name, unit: 'L', unitPrice: 5600, quantity: 1 }];
    const draft = {
      retailerUid: shop.uid,
      distributorUid: dairy.uid,
      byUid: shop.uid,
      currency: 'INR',
      lines,
    };
    await server.context.write((tx) => {
      const delivered = (deliveryDate, slot) => ({
        ...newOrder(tx, { ...draft, deliveryDate, slot }),
        status: 'delivered',
      });
      return storeOrders(
        tx,
        dates.flatMap((date) => [delivered(date, 'morning'), delivered(date, 'evening')]),
      );
    });

    const range = { from: dates[1], to: dates.at(-2) };
    const orders = 2 * (dates.length - 2);
    for (const person of [dairy, shop]) {
      const { totals } = await statementFor(person, range);
      assert.deepEqual(totals, [{ currency: 'INR', orders, amount: orders * 5600 }]);
      const { rows } = await csvFor(server.url, person, range);
      assert.deepEqual(
        rows.map((row) => row.Date),
        dates.slice(1, -1).flatMap((date) => [date, date]),
      );
    }

    const { db, log } = server.context;
    const selectFrom = db.selectFrom.bind(db);
    let readsLeft = 1;
    t.mock.method(log, 'error', () => {});
    t.mock.method(db, 'selectFrom', (table) => {
      if (table === 'orders' && readsLeft-- <= 0) throw new DatabaseUnavailable(new Error('Gone'));
      return selectFrom(table);
    });
    await assert.rejects(csvFor(server.url, dairy, range), TypeError);
    await refused(dairy.get('/statement.csv'), 503, 'unavailable');
  });
});
