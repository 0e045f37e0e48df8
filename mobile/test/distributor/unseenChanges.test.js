import { screen, waitFor } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { IS_LONG_RUN } from '../../../server/test/support/length';
import { openDayOf, startDay, untilHeard } from '../support/day';
import { withRealServer } from '../support/device';
import { control, renderApp, restartApp, tap } from '../support/renderApp';
import { pressBack } from '../support/system';

const network = withRealServer();

const FOUR_LINES = { toned: 10, fullCream: 5, curd: 6, paneer: 2 };

async function showDay(dairy, order) {
  const app = await renderApp(dairy);
  await tap(/^Orders/, 'tab');
  await control(order.retailerName);
  return app;
}

test('a mark outlasts another order, the Dashboard and a restart, and Confirm all shows a fourth line', async () => {
  const day = await startDay(network.server.url);
  const order = await day.place(day.shop, FOUR_LINES);
  await day.place(await day.addShop('Balaji Kirana'), { toned: 4 });
  const app = await showDay(day.dairy, order);

  await day.edit(day.shop, order, { toned: 900, fullCream: 6, curd: 7, paneer: 30 });
  await screen.findByText('10 → 900 L');
  await tap('Balaji Kirana');
  await tap('Details and timeline');
  await tap('Back');
  await tap('Dashboard', 'tab');
  await restartApp(app);
  await tap(/^Orders/, 'tab');
  await screen.findByText('Changed');
  await screen.findByText('1 changed');

  await tap('Confirm all 2');
  await screen.findByText('2 → 30 kg');
  await tap('Confirm 1 order, leave 1');
  await screen.findByText('Left alone: 1 changed.');
  expect((await day.read(order)).status).toBe('pending');

  await tap('Asha Stores');
  await screen.findByText('Changed since you last saw it');
  await tap('Details and timeline');
  await screen.findByText('Edited');
  await screen.findByText('2 → 30 kg');
  await tap('Back');
  await control('Confirm all 1');
  expect(screen.queryByText('Changed')).toBeNull();
});

test('a quantity far above the usual is pointed out, though it was there before the list opened', async () => {
  const day = await startDay(network.server.url);
  await day.move(await day.place(day.shop, { toned: 10 }, 1), 'confirmed', 'delivered');
  const order = await day.place(day.shop, { toned: 100 }, 2);
  await day.place(await day.addShop('Balaji Kirana'), { toned: 100 }, 2);
  await showDay(day.dairy, order);

  await screen.findByText(/^usually 10/);
  await tap('Confirm all 2');
  await screen.findByText('Asha Stores · much more than usual');
  await tap('Confirm 1 order, leave 1');
  await screen.findByText('Left alone: 1 much more than usual.');
});

test('sharing out a shortage does not clear the mark of a change that is still unseen', async () => {
  const day = await startDay(network.server.url);
  const order = await day.place(day.shop, { toned: 10, curd: 6 });
  await showDay(day.dairy, order);
  await day.edit(day.shop, order, { toned: 900, curd: 6 });
  await screen.findByText('Changed');

  await tap('Van load');
  await tap('Share out Curd 400 g, pack');
  await tap('None today');
  await tap('Tell 1 shop');
  await tap('Confirm all 1');
  await screen.findByText('Asha Stores · changed');
  await screen.findByText('10 → 900 L');
});

const SHOPS = 3;
const anyShop = fc.nat(SHOPS - 1);
const anyEdit = fc.record({
  kind: fc.constant('edit'),
  shop: anyShop,
  items: fc.subarray(Object.keys(FOUR_LINES), { minLength: 1 }),
  waitsToBeHeard: fc.constantFrom(true, true, false),
});
const anyStep = fc.oneof(
  { arbitrary: anyEdit, weight: 4 },
  fc.record({ kind: fc.constantFrom('sheet', 'page'), shop: anyShop }),
  { arbitrary: fc.record({ kind: fc.constantFrom('dashboard', 'restart'), edit: anyEdit }), weight: 2 },
  fc.record({ kind: fc.constant('goBack') }),
);
const anyRound = fc.record({
  steps: fc.array(anyStep, { minLength: 4, maxLength: 7 }),
  betweenTaps: fc.option(anyEdit),
  takesAll: fc.boolean(),
});

test('whatever is edited, opened or restarted, Confirm all confirms no change that was not shown', async () => {
  const day = await startDay(network.server.url);
  const shops = await Promise.all(['Shop A', 'Shop B', 'Shop C'].map(day.addShop));
  let app = await renderApp(day.dairy);
  await control('Dashboard', 'tab');

  // Every edit takes quantities that no other has, so a figure on the screen tells which edit was shown.
  let nextQuantity = 11;
  const shown = new Set(Object.values(FOUR_LINES));
  const readChanges = () =>
    screen
      .queryAllByText(/→/)
      .forEach((text) => shown.add(Number(/→ (\d+)/.exec(text.props.children.join(''))[1])));
  const outcomes = new Set();

  for (const [place, round] of fc.sample(anyRound, { seed: 2027, numRuns: IS_LONG_RUN ? 13 : 3 }).entries()) {
    const orders = await Promise.all(shops.map((shop) => day.place(shop, FOUR_LINES, place + 1)));
    const quantities = shops.map(() => ({ ...FOUR_LINES }));
    const confirmAll = `Confirm all ${SHOPS}`;
    async function toList() {
      await openDayOf(orders[0]);
      await screen.findByText(new RegExp(`\\b${Number(orders[0].deliveryDate.slice(8))} [A-Z]`));
      await control(confirmAll);
    }

    const steps = {
      async edit({ shop, items, waitsToBeHeard }) {
        for (const item of items) quantities[shop][item] = nextQuantity++;
        const edited = await day.edit(shops[shop], orders[shop], quantities[shop]);
        if (waitsToBeHeard) await untilHeard(app, edited);
      },
      async sheet({ shop }, close = pressBack) {
        await tap(shops[shop].businessName);
        await control('Details and timeline');
        readChanges();
        await close();
      },
      page: (step) =>
        steps.sheet(step, async () => {
          await tap('Details and timeline');
          await screen.findByText('Timeline');
          readChanges();
          await tap('Back');
        }),
      async dashboard({ edit }) {
        await tap('Dashboard', 'tab');
        await steps.edit(edit);
        await toList();
      },
      async restart({ edit }) {
        app = await restartApp(app, () => steps.edit({ ...edit, waitsToBeHeard: false }));
        await toList();
      },
      // A question that is closed unread has shown nothing.
      async goBack() {
        await tap(confirmAll);
        await tap('Go back');
      },
    };

    await toList();
    for (const step of round.steps) await steps[step.kind](step);

    await tap(confirmAll);
    const all = `Confirm ${SHOPS} orders`;
    await control(all);
    const leaves = !round.takesAll && screen.queryByRole('button', { name: /, leave/ });
    if (!leaves) readChanges();
    if (round.betweenTaps) await steps.edit(round.betweenTaps);
    await tap(leaves ? /, leave/ : all);
    await waitFor(() =>
      expect(screen.queryByText(/^Left alone/) ?? screen.queryByText(`Deliver all ${SHOPS}`)).not.toBeNull(),
    );

    for (const { status, lines, changes } of await Promise.all(orders.map(day.read))) {
      if (changes.length > 0) outcomes.add(status);
      if (status === 'confirmed') expect(lines.filter((line) => !shown.has(line.quantity))).toEqual([]);
    }
  }
  expect(outcomes).toEqual(new Set(['confirmed', 'pending']));
}, 300_000);
