import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from '../../../rules/dates.js';
import { supplyRows } from '../../../rules/order-changes.js';
import { ok } from '../support/client.js';
import { IS_LONG_RUN } from '../support/length.js';
import { HAPPENINGS, OPENING } from './support/happenings.js';
import { Model } from './support/model.js';
import { keepPromises, notePromises } from './support/promises.js';
import { withJobOnBothDatabases } from './support/server.js';
import { openShop } from './support/shop.js';

// Santiago changes its clocks at midnight, and Lord Howe by half an hour.
const SHOPS = [
  { timeZone: 'Pacific/Kiritimati' },
  { timeZone: 'Australia/Lord_Howe' },
  { timeZone: 'Europe/London', listed: true },
  { timeZone: 'America/Santiago' },
  { timeZone: 'Pacific/Pago_Pago' },
];
const SEEDS = { sqlite: 2027, postgres: 2028 };
const DAYS = { sqlite: 366, postgres: IS_LONG_RUN ? 366 : 45 };
// How likely something is to happen to a shop between two runs of the job.
const BUSY_PERCENT = IS_LONG_RUN ? 40 : 25;

function createDice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 60_000 });
  const below = (limit) => rolls.pop() % limit;
  return {
    below,
    pick: (values) => values[below(values.length)],
    some: (values) => values.filter(() => below(4) > 0),
  };
}

const inWords = (head, rows) =>
  [...head, ...rows.map((row) => `${row.quantity} of ${row.wanted} ${row.unit} at ${row.price}`).sort()].join(
    ' ',
  );

async function ordersMade({ keeper }) {
  const orders = [];
  for (let query = ''; query !== null;) {
    const { data, next } = await ok(keeper.get(`/orders?limit=500${query}`));
    orders.push(...data);
    query = next && `&cursor=${next}`;
  }
  return orders.map((order) =>
    inWords(
      [order.deliveryDate, order.slot, order.standingOrderId, order.status],
      supplyRows(order).map((row) => ({ ...row, price: row.unitPrice })),
    ),
  );
}

const ordersExpected = ({ model }) =>
  model.orders.map(({ date, slot, plan, status, rows }) => inWords([date, slot, plan?.id, status], rows));

async function openWorld({ url, clock }, dice, { timeZone, listed }) {
  // The shop keeps its distributor's time, so that both mean the same by the days of a holiday.
  const pair = await openShop(url, { dairy: { timeZone }, shop: { timeZone }, listed });
  const items = new Map([pair.toned, pair.fullCream, pair.curd].map((item) => [item.id, { ...item }]));
  const world = { ...pair, dice, model: new Model({ timeZone, listed }, clock, items), restsUntil: '' };
  for (const happen of OPENING) await happen(world);
  return world;
}

withJobOnBothDatabases('A simulated year', (server) => {
  test('makes the orders that a separate model makes, none missed or doubled, and keeps its promises', async (t) => {
    const { clock } = server;
    const seed = Number(process.env.YEAR_SEED ?? SEEDS[server.dialect]);
    const days = DAYS[server.dialect];
    const dice = createDice(seed);
    const worlds = [];
    for (const shop of SHOPS) worlds.push(await openWorld(server, dice, shop));
    const kept = { days: 0, offers: 0 };
    async function runJob() {
      await server.runJob();
      for (const world of worlds) {
        world.model.runJob();
        for (const [name, count] of Object.entries(keepPromises(world))) kept[name] += count;
      }
    }

    const end = clock.now() + days * DAY_MS;
    while (clock.now() < end) {
      await runJob();
      const busy = worlds.filter(
        (world) => dice.below(100) < BUSY_PERCENT && world.restsUntil <= world.model.date(0),
      );
      for (const world of busy) {
        await dice.pick(HAPPENINGS)(world);
        world.promises = [];
      }
      if (busy.length > 0) await runJob();

      // The short run asks before each rest, and otherwise takes turns.
      const isAsked = (world) =>
        IS_LONG_RUN ||
        (busy.includes(world) && (world.restsUntil > world.model.date(0) || dice.below(4) === 0));
      await Promise.all(worlds.filter(isAsked).map(notePromises));
      const isDowntime = dice.below(50) === 0;
      clock.advance(dice.below(isDowntime ? 5 * 24 * 60 : 20 * 60) * MINUTE_MS);
    }

    for (const world of worlds)
      assert.deepEqual((await ordersMade(world)).sort(), ordersExpected(world).sort());
    const repetitions = worlds.flatMap(({ model }) => model.orders).filter((order) => order.plan).length;
    t.diagnostic(
      `${repetitions} repetitions in ${days} days with seed ${seed}; promises for ${kept.days} days, ${kept.offers} offers`,
    );
    assert.ok(repetitions > (500 * days) / 366, `Only ${repetitions} repetitions were made`);
    assert.ok(kept.days > days && kept.offers > 0, 'Too few promises were checked');
    assert.deepEqual(server.errors, []);
  });
});
