import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from '../../../rules/dates.js';
import { ok } from '../support/client.js';
import { IS_LONG_RUN } from '../support/length.js';
import { HAPPENINGS, OPENING } from './support/happenings.js';
import { Model } from './support/model.js';
import { withJobOnBothDatabases } from './support/server.js';
import { openShop } from './support/shop.js';

// Santiago changes its clocks at midnight, and Lord Howe by half an hour.
const ZONES = [
  'Pacific/Kiritimati',
  'Australia/Lord_Howe',
  'Europe/London',
  'America/Santiago',
  'Pacific/Pago_Pago',
];
const SEEDS = { sqlite: 2027, postgres: 2028 };
const DAYS = { sqlite: 366, postgres: IS_LONG_RUN ? 366 : 45 };

function createDice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 30_000 });
  const below = (limit) => rolls.pop() % limit;
  return {
    below,
    pick: (values) => values[below(values.length)],
    some: (values) => values.filter(() => below(4) > 0),
  };
}

async function ordersMade({ shop }) {
  const orders = [];
  for (let query = ''; query !== null;) {
    const { data, next } = await ok(shop.get(`/orders?limit=500${query}`));
    orders.push(...data);
    query = next && `&cursor=${next}`;
  }
  return orders.map(({ deliveryDate, slot, standingOrderId, status, lines }) => {
    const priced = lines.map((line) => `${line.quantity} ${line.unit} at ${line.unitPrice}`);
    return [deliveryDate, slot, standingOrderId, status, ...priced].join(' ');
  });
}

const ordersExpected = ({ model }) =>
  model.orders.map(({ date, slot, plan, status, lines }) =>
    [date, slot, plan?.id, status, ...lines].join(' '),
  );

withJobOnBothDatabases('A simulated year', (server) => {
  test('makes the orders that a separate model of the rules makes: none missed, none doubled', async (t) => {
    const { clock } = server;
    const seed = Number(process.env.YEAR_SEED ?? SEEDS[server.dialect]);
    const days = DAYS[server.dialect];
    const dice = createDice(seed);
    const worlds = [];
    for (const timeZone of ZONES) {
      const pair = await openShop(server.url, { dairy: { timeZone } });
      const items = new Map([pair.toned, pair.fullCream, pair.curd].map((item) => [item.id, { ...item }]));
      worlds.push({ ...pair, dice, model: new Model(timeZone, clock, items) });
    }
    async function runJob() {
      await server.runJob();
      for (const { model } of worlds) model.runJob();
    }

    for (const world of worlds) for (const happen of OPENING) await happen(world);
    const end = clock.now() + days * DAY_MS;
    while (clock.now() < end) {
      await runJob();
      for (const world of [dice.pick(worlds), dice.pick(worlds)]) {
        await dice.pick(HAPPENINGS)(world);
        await runJob();
      }
      const isDowntime = dice.below(50) === 0;
      clock.advance(dice.below(isDowntime ? 5 * 24 * 60 : 20 * 60) * MINUTE_MS);
    }

    for (const world of worlds)
      assert.deepEqual((await ordersMade(world)).sort(), ordersExpected(world).sort());
    const repetitions = worlds.flatMap(({ model }) => model.orders).filter((order) => order.plan).length;
    t.diagnostic(`${repetitions} repetitions in ${days} days with seed ${seed}`);
    assert.ok(repetitions > (500 * days) / 366, `Only ${repetitions} repetitions were made`);
    assert.deepEqual(server.errors, []);
  });
});
