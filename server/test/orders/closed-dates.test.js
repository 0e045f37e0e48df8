import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dateAfter, datesFrom } from '../../../rules/dates.js';
import { LIMITS } from '../../../rules/limits.js';
import { DEFAULT_HOURS } from '../../../rules/slots.js';
import { ok, refused } from '../support/client.js';
import { TODAY, TOMORROW } from '../support/clock.js';
import { signUp } from '../support/people.js';
import { onBothDatabases } from '../support/server.js';
import { trade } from './support.js';

const closing = (date) => `/me/closed-dates/${date}`;

onBothDatabases('closed dates', (server) => {
  test('dates that are closed and reopened at the same moment leave one another alone', async () => {
    const dairy = await signUp(server.url, 'distributor');
    const [first, ...others] = datesFrom(TOMORROW, 5);
    await ok(dairy.put(closing(first)));
    await Promise.all([dairy.delete(closing(first)), ...others.map((date) => dairy.put(closing(date), {}))]);
    const ordering = { ...(await ok(dairy.get('/me/ordering'))), closedDates: others, configured: false };
    assert.deepEqual(await ok(dairy.put(closing(others[0]))), ordering);
    assert.deepEqual(await ok(dairy.delete(closing(first))), ordering);
  });

  test('new hours keep the closed dates, and may add one', async () => {
    const dairy = await signUp(server.url, 'distributor');
    const save = async (more) =>
      (await ok(dairy.put('/me/ordering', { ...DEFAULT_HOURS, ...more }))).closedDates;
    await ok(dairy.put(closing(TOMORROW)));
    assert.deepEqual(await save(), [TOMORROW]);
    assert.deepEqual(await save({ close: TODAY }), [TODAY, TOMORROW]);
    assert.deepEqual(await save({ closedDates: [] }), []);
  });

  test("a reason ends that date's open orders, and each shop is told", async () => {
    const { dairy, shop, post, place, move } = await trade(server.url);
    const pending = await place();
    const confirmed = await ok(move(await place({ slot: 'evening' }), 'confirmed'));
    const later = await place({ deliveryDate: dateAfter(TOMORROW, 1) });
    const outcomes = async () => {
      const orders = await Promise.all(
        [pending, confirmed, later].map(({ id }) => ok(shop.get(`/orders/${id}`))),
      );
      return orders.map((order) => [order.status, order.rejectReason ?? order.cancelReason]);
    };

    await ok(dairy.put(closing(TOMORROW)));
    await refused(dairy.put(closing(TOMORROW), { reason: ' ' }), 400, 'invalid');
    assert.deepEqual(await outcomes(), [
      ['pending', null],
      ['confirmed', null],
      ['pending', null],
    ]);
    await ok(dairy.put(closing(TOMORROW), { reason: 'Holi' }));
    assert.deepEqual(await outcomes(), [
      ['rejected', 'Holi'],
      ['cancelled', 'Holi'],
      ['pending', null],
    ]);
    assert.equal((await ok(shop.get('/notices'))).data.length, 2);
    await refused(post(), 422, 'slot_closed');
  });

  test('a past date is refused, and only dates to come count towards the limit', async () => {
    const dairy = await signUp(server.url, 'distributor');
    const closedDates = datesFrom(dateAfter(TODAY, -1), LIMITS.listedDates);
    await ok(dairy.put('/me/ordering', { ...DEFAULT_HOURS, closedDates }));
    await refused(dairy.put(closing(closedDates[0])), 422, 'date_out_of_range');
    await ok(dairy.put(closing('2030-01-01')));
    await refused(dairy.put(closing('2030-01-02')), 400, 'invalid');
  });
});
