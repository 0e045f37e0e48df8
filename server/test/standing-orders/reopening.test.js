import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requestedLines } from '../../../rules/order-lines.js';
import { DEFAULT_HOURS } from '../../../rules/slots.js';
import { offersOn } from '../../../rules/planning/usual-offer.js';
import { ok, refused } from '../support/client.js';
import { withJobOnBothDatabases } from './support/server.js';
import { EVERY_DAY, day, line, openShop, runningShop } from './support/shop.js';

const PENDING = '01-07 pending 12 Toned milk';
const TOMORROW_CLOSED = `/me/closed-dates/${day(1)}`;
const CAN_ORDER = /^You can order for Thu 7 Jan, morning after all: .* Nothing has been ordered/;

const morning = (offered) => ({ morning: { ...DEFAULT_HOURS.morning, offered } });

/** Ways for a distributor to stop tomorrow, and to let it go on again. */
const STOPS = {
  date: ({ dairy }, isOn) => ok(isOn ? dairy.delete(TOMORROW_CLOSED) : dairy.put(TOMORROW_CLOSED)),
  item: ({ setItem, toned }, active) => setItem(toned, { active }),
  unit: ({ setItem, toned }, isOn) => setItem(toned, { unit: isOn ? 'L' : 'crate' }),
  slot: ({ setHours }, isOn) => setHours(morning(isOn)),
};

withJobOnBothDatabases('A day that can be ordered again', (server) => {
  async function reopened(switchOn) {
    const pair = await openShop(server.url);
    const standingOrder = await pair.stand();
    await switchOn(pair, false);
    await server.runJob();
    await switchOn(pair, true);
    await server.runJob();
    return { ...pair, change: (fields) => pair.change(standingOrder, fields) };
  }

  async function closedOut() {
    const pair = await runningShop(server);
    await ok(pair.dairy.put(TOMORROW_CLOSED, { reason: 'No van' }));
    return pair;
  }

  const ofTomorrow = async ({ notices }) =>
    (await notices()).filter((notice) => notice.includes('Thu 7 Jan'));

  async function takeOffer({ partner, order }) {
    const [{ reopened: isReopened, slot, lines, total }] = offersOn(await partner(), day(1));
    assert.ok(isReopened);
    return order(day(1), { slot, lines: requestedLines(lines), expectedTotal: total });
  }

  for (const [name, switchOn] of Object.entries(STOPS)) {
    test(`after its ${name} returns: nothing is ordered, both are told, and one tap orders it`, async () => {
      const pair = await reopened(switchOn);
      assert.deepEqual(await pair.ledger(), []);
      assert.match((await ofTomorrow(pair)).join('|'), new RegExp(`${CAN_ORDER.source}[^|]*$`));
      assert.match((await pair.notices(pair.dairy)).join(), /^1 shop can order for Thu 7 Jan again/);

      await takeOffer(pair);
      await server.runJob();
      assert.deepEqual([await pair.ledger(), await ofTomorrow(pair)], [[PENDING], []]);
    });
  }

  test('is not ordered by an edit or by switching off and on, but is by saving that day', async () => {
    const { change, toned, ledger } = await reopened(STOPS.item);
    for (const fields of [{ lines: [line(toned, 14)] }, { paused: true }, { paused: false }]) {
      await change(fields);
      await server.runJob();
    }
    assert.deepEqual(await ledger(), []);
    assert.deepEqual((await change({ day: { date: day(1), lines: [line(toned, 14)] } })).warnings, []);
    assert.deepEqual(await ledger(), ['01-07 pending 14 Toned milk']);
  });

  test('saving a day that still cannot be had says so', async () => {
    const pair = await reopened(STOPS.item);
    await STOPS.item(pair, false);
    assert.deepEqual([await ofTomorrow(pair), await pair.notices(pair.dairy)], [[], []]);
    const { warnings } = await pair.change({ day: { date: day(1), lines: [line(pair.toned, 12)] } });
    assert.deepEqual(warnings, ['Nothing is coming on Thu 7 Jan. Toned milk is not available.']);
  });

  test('is no longer spoken of once the shop does not want it', async () => {
    const goOnHoliday = ({ shop }) => ok(shop.post('/holidays', { from: day(1), to: day(2) }));
    for (const refuse of [({ change }) => change({ paused: true }), goOnHoliday]) {
      const neverMade = await reopened(STOPS.date);
      const [refusedLate, refusedEarly] = [await closedOut(), await closedOut()];
      await refuse(refusedEarly);
      for (const pair of [refusedLate, refusedEarly]) await STOPS.date(pair, true);
      for (const pair of [neverMade, refusedLate]) await refuse(pair);
      for (const pair of [neverMade, refusedLate, refusedEarly])
        assert.deepEqual([await ofTomorrow(pair), offersOn(await pair.partner(), day(1))], [[], []]);
    }
  });

  test('offers again the orders that closing the date had ended', async () => {
    const pair = await runningShop(server);
    await pair.order(day(1), { slot: 'evening', lines: [line(pair.curd, 4)] });
    await ok(pair.dairy.put(TOMORROW_CLOSED, { reason: 'No van' }));
    await ok(pair.dairy.delete(TOMORROW_CLOSED));
    await server.runJob();
    assert.equal((await ofTomorrow(pair)).length, 2);
    assert.match((await pair.notices(pair.dairy)).join(), /^1 shop can order/);

    await pair.move(pair.shop, await takeOffer(pair), 'cancelled');
    await takeOffer(pair);
    await takeOffer(pair);
    assert.deepEqual((await pair.ledger()).slice(3), [PENDING, '01-07 pending 4 Curd 400 g']);
  });

  test('an order that was made without an item stays so when that is back, and the shop is told', async () => {
    const { stand, setItem, toned, curd, ledger, notices } = await openShop(server.url);
    await stand({ lines: [line(toned, 12), line(curd, 6)] });
    await setItem(curd, { active: false });
    await server.runJob();
    await setItem(curd, { active: true });
    assert.deepEqual(
      [await ledger(), await notices()],
      [
        [PENDING],
        [
          'Curd 400 g is available again: It is not in your order with Sahyadri Dairy for Thu 7 Jan, morning.',
        ],
      ],
    );
  });
});

withJobOnBothDatabases('A slot that is not offered', (server) => {
  test('takes no new order or standing order, from either party', async () => {
    const { shop, dairy, terms, setHours, stand } = await openShop(server.url);
    const evenings = await stand({ slot: 'evening', weekdays: [1] });
    await setHours(morning(false));
    const forShop = { distributorUid: undefined, retailerUid: shop.uid };
    for (const call of [
      shop.post('/orders', terms({ deliveryDate: day(2) })),
      dairy.post('/orders', terms({ deliveryDate: day(2), ...forShop })),
      shop.post('/standing-orders', terms({ weekdays: EVERY_DAY })),
      shop.patch(`/standing-orders/${evenings.id}`, { slot: 'morning' }),
    ]) {
      assert.equal(
        (await refused(call, 422, 'slot_closed')).message,
        'There are no deliveries in the morning',
      );
    }
    const neither = { ...morning(false), evening: { ...DEFAULT_HOURS.evening, offered: false } };
    await refused(dairy.put('/me/ordering', neither), 400, 'invalid');
  });

  test('lets its orders be edited until their cut-off, by hand and with the standing order', async () => {
    const { shop, made, toned, change, setHours, ledger } = await runningShop(server);
    const edit = (version) => shop.put(`/orders/${made.id}`, { lines: [line(toned, 9)], version });
    await setHours(morning(false));
    await ok(edit(1));
    assert.deepEqual((await change({ day: { date: day(1), lines: [line(toned, 7)] } })).warnings, []);
    assert.deepEqual(await ledger(), ['01-07 pending 7 Toned milk']);

    server.clock.set('2027-01-07T00:30:00.000Z');
    assert.match((await refused(edit(3), 422, 'slot_closed')).message, /^Ordering has closed/);
  });

  test('keeps its orders, and stops its standing orders with one notice until they move', async () => {
    const { change, setHours, orders, notices } = await runningShop(server);
    await setHours(morning(false));
    await server.passDays(2);
    assert.match(
      (await notices()).join('|'),
      /^No more deliveries in the morning: [^|]* move it to the evening\.$/,
    );

    await change({ slot: 'evening', madeOrders: 'follow' });
    await server.runJob();
    const made = (await orders()).map(
      ({ deliveryDate, slot, status }) => `${deliveryDate} ${slot} ${status}`,
    );
    assert.deepEqual(
      [made, await notices()],
      [[`${day(1)} morning pending`, `${day(3)} evening pending`], []],
    );
  });
});
