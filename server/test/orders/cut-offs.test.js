import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DEFAULT_HOURS } from '../../../rules/slots.js';
import { ok, refused } from '../support/client.js';
import { START, TODAY, TOMORROW } from '../support/clock.js';
import { onBothDatabases } from '../support/server.js';
import { trade } from './support.js';

// Neither the server's zone nor the shop's may have a say.
const SERVER_ZONE = 'Pacific/Honolulu';
const SHOP = { timeZone: 'Asia/Tokyo' };

const CLOSINGS = [
  ['Asia/Kolkata', '2027-01-07', 'morning', '2027-01-07T00:30:00.000Z'],
  ['Asia/Kolkata', '2027-01-07', 'evening', '2027-01-07T18:30:00.000Z'],
  ['Pacific/Kiritimati', '2027-01-08', 'morning', '2027-01-07T16:00:00.000Z'],
  ['America/New_York', '2027-03-13', 'morning', '2027-03-13T11:00:00.000Z'],
  ['America/New_York', '2027-03-14', 'morning', '2027-03-14T10:00:00.000Z'],
  ['America/New_York', '2027-11-07', 'morning', '2027-11-07T11:00:00.000Z'],
  ['America/New_York', '2027-11-07', 'evening', '2027-11-08T05:00:00.000Z'],
  ['Australia/Lord_Howe', '2027-04-04', 'morning', '2027-04-03T19:30:00.000Z'],
];

onBothDatabases('cut-offs', (server) => {
  const { TZ = Intl.DateTimeFormat().resolvedOptions().timeZone } = process.env;
  before(() => void (process.env.TZ = SERVER_ZONE));
  after(() => void (process.env.TZ = TZ));

  for (const [timeZone, deliveryDate, slot, closesAt] of CLOSINGS) {
    test(`in ${timeZone}, the ${slot} of ${deliveryDate} closes at ${closesAt} sharp`, async () => {
      server.clock.set(closesAt);
      const { dairy, shop, post, place } = await trade(server.url, { dairy: { timeZone }, shop: SHOP });
      const closed = slot === 'morning' ? 'slot_closed' : 'date_out_of_range';
      await refused(post({ deliveryDate, slot }), 422, closed);

      server.clock.advance(-1);
      const { today, days } = await ok(shop.get(`/distributors/${dairy.uid}/calendar`));
      assert.deepEqual([today, days[0][slot]], [deliveryDate, { open: true, closesAt }]);
      await place({ deliveryDate, slot });
    });
  }

  test('dates run from today to 14 days ahead', async () => {
    const { dairy, shop, post, place } = await trade(server.url);
    await refused(post({ deliveryDate: '2027-01-05' }), 422, 'date_out_of_range');
    await refused(post({ deliveryDate: '2027-01-21' }), 422, 'date_out_of_range');
    await place({ deliveryDate: TODAY, slot: 'evening' });
    await place({ deliveryDate: '2027-01-20' });

    server.clock.advance(1000);
    const { now, days } = await ok(shop.get(`/distributors/${dairy.uid}/calendar`));
    assert.deepEqual(
      [Date.parse(now) - Date.parse(START), days.length, days.at(-1).date],
      [1000, 15, '2027-01-20'],
    );
  });

  test('earlier hours and closed dates refuse new orders at once, and leave those placed', async () => {
    const { dairy, post, place, orders } = await trade(server.url);
    assert.deepEqual(await ok(dairy.get('/me/ordering')), {
      ...DEFAULT_HOURS,
      closedDates: [],
      configured: false,
    });
    const placed = await place({ deliveryDate: '2027-01-09' });

    const hours = { ...DEFAULT_HOURS, morning: { daysBefore: 1, time: '20:00', offered: true } };
    const saved = await ok(
      dairy.put('/me/ordering', { ...hours, closedDates: ['2027-01-10', '2027-01-09', '2027-01-10'] }),
    );
    assert.deepEqual(saved, { ...hours, closedDates: ['2027-01-09', '2027-01-10'], configured: true });
    assert.deepEqual(await ok(dairy.get('/me/ordering')), saved);
    assert.deepEqual(await orders(), [placed]);

    const { message } = await refused(
      post({ deliveryDate: '2027-01-10', slot: 'evening' }),
      422,
      'slot_closed',
    );
    assert.match(message, /closed on Sun 10 Jan/);
    server.clock.set('2027-01-06T20:00:00+05:30');
    await refused(post({ deliveryDate: TOMORROW }), 422, 'slot_closed');
    server.clock.advance(-1000);
    await place({ deliveryDate: TOMORROW });
  });

  test('a slot closes between noon on the day before and its usual time', async () => {
    const { dairy } = await trade(server.url);
    const save = (daysBefore, time) =>
      dairy.put('/me/ordering', { ...DEFAULT_HOURS, morning: { daysBefore, time }, closedDates: [] });
    for (const closing of [
      [1, '11:59'],
      [0, '06:01'],
      [2, '13:00'],
      [0, '5:00'],
      [1, '24:01'],
    ]) {
      assert.equal((await refused(save(...closing), 400, 'invalid')).field, 'morning');
    }
    for (const closing of [
      [1, '12:00'],
      [1, '24:00'],
      [0, '00:00'],
    ])
      await ok(save(...closing));
  });
});
