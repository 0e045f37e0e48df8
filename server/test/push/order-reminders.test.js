import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { dateAfter } from '../../../rules/dates.js';
import { DEFAULT_HOURS } from '../../../rules/slots.js';
import { remindBrowsers } from '../../workflows/order-reminders.js';
import { line, trade } from '../orders/support.js';
import { ok } from '../support/client.js';
import { TOMORROW } from '../support/clock.js';
import { DIALECTS } from '../support/databases.js';
import { eventually } from '../support/pushes.js';
import { drained, rowsIn, serverWithBrowsers } from './support.js';

const FRIDAY = dateAfter(TOMORROW, 1);

const remindersTo = ({ taken }) =>
  taken.filter(({ title }) => title === 'You have not ordered yet').map(({ body }) => body);

/** Runs the job twice at once, as two servers would, at that time in Kolkata. */
async function runAt(server, date, time) {
  server.clock.set(`${date}T${time}+05:30`);
  await Promise.all([remindBrowsers(server.context), remindBrowsers(server.context)]);
  await drained(server);
}

for (const dialect of DIALECTS) {
  describe(`The order reminder in browsers (${dialect})`, () => {
    it('comes once to each browser that asked, at its own lead', async (t) => {
      const { server, addBrowser } = await serverWithBrowsers(t, { dialect });
      const { dairy, shop, place } = await trade(server.url);
      await place();
      const [early, late, plain] = await Promise.all(
        [180, 60, undefined].map((reminderLead) => addBrowser(shop, { reminderLead })),
      );
      const counts = () => [early, late, plain].map((browser) => remindersTo(browser).length);

      await runAt(server, FRIDAY, '02:59');
      assert.deepEqual(counts(), [0, 0, 0]);
      for (const time of ['03:00', '03:01', '05:05', '05:06']) await runAt(server, FRIDAY, time);
      assert.deepEqual(counts(), [1, 1, 0]);
      assert.deepEqual(remindersTo(late), ['Sahyadri Dairy, Fri 8 Jan, morning. Ordering closes in 1 hour.']);
      const { push, headers } = late.tried.at(-1);
      assert.deepEqual([push.target, push.quiet, headers.ttl], [{ type: 'day', id: FRIDAY }, false, '600']);

      // New hours move it, and a server that was down at the time does not send it much later.
      const hours = { ...DEFAULT_HOURS, morning: { daysBefore: 1, time: '22:00' } };
      await ok(dairy.put('/me/ordering', hours));
      await runAt(server, FRIDAY, '21:00');
      assert.deepEqual(counts(), [1, 2, 0]);

      // The shop has not opened the app for four days.
      await runAt(server, dateAfter(FRIDAY, 2), '21:00');
      assert.deepEqual(counts(), [1, 2, 0]);
    });

    it("is dropped, as the distributor's is, if it stops being true while it waits", async (t) => {
      const { server, addBrowser } = await serverWithBrowsers(t, { dialect });
      const { dairy, place, anotherShop } = await trade(server.url);
      const shops = [await anotherShop(), await anotherShop(), await anotherShop()];
      for (const shop of shops) await place({}, shop);
      const browsers = await Promise.all(shops.map((shop) => addBrowser(shop, { reminderLead: 60 })));
      await drained(server);
      for (const browser of browsers) browser.answer = () => [503];
      server.clock.set(`${FRIDAY}T05:00+05:30`);
      await remindBrowsers(server.context);
      await ok(dairy.post('/reminders', { date: FRIDAY }));
      await eventually(async () => {
        const failing = (await rowsIn(server, 'pushQueues')).filter(({ failures }) => failures > 0);
        return failing.length === shops.length;
      });

      await place({ deliveryDate: FRIDAY }, shops[1]);
      await ok(shops[2].post('/holidays', { from: FRIDAY, to: FRIDAY }));
      for (const browser of browsers) browser.answer = () => [201];
      await runAt(server, FRIDAY, '05:01');
      assert.deepEqual(
        browsers.map(({ taken }) =>
          taken.filter(({ target }) => target.id === FRIDAY).map(({ title }) => title),
        ),
        [['You have not ordered yet', 'Reminder to order'], [], []],
      );
      // A phone that is off is not reminded after ordering has closed, at midnight.
      assert.equal(browsers[0].tried.at(-1).headers.ttl, String((19 * 60 - 1) * 60));
    });

    it('never comes for a day that is ordered, paused, skipped or a holiday', async (t) => {
      const { server, addBrowser } = await serverWithBrowsers(t, { dialect });
      const { dairy, toned, place, anotherShop } = await trade(server.url);
      const lines = [line(toned, 10)];
      const repeat = (shop) =>
        ok(
          shop.post('/standing-orders', { distributorUid: dairy.uid, slot: 'morning', weekdays: [5], lines }),
        );
      const change = async (shop, changes) =>
        ok(shop.patch(`/standing-orders/${(await repeat(shop)).id}`, changes));
      const preparations = {
        forgetful() {},
        ordered: (shop) => place({ deliveryDate: FRIDAY }, shop),
        standing: repeat,
        paused: (shop) => change(shop, { paused: true }),
        skipped: (shop) => change(shop, { skipDates: [FRIDAY] }),
        holiday: (shop) => ok(shop.post('/holidays', { from: FRIDAY, to: FRIDAY })),
        muted: (shop) =>
          ok(
            shop.put('/me', {
              role: 'retailer',
              businessName: 'M',
              phone: shop.phone,
              notificationsOn: false,
            }),
          ),
      };
      const browsers = {};
      for (const [name, prepare] of Object.entries(preparations)) {
        const shop = await anotherShop();
        await place({}, shop);
        await prepare(shop);
        browsers[name] = await addBrowser(shop, { reminderLead: 60 });
      }

      await runAt(server, FRIDAY, '05:00');
      const reminded = Object.keys(browsers).filter((name) => remindersTo(browsers[name]).length > 0);
      assert.deepEqual(reminded, ['forgetful']);
    });
  });
}
