import assert from 'node:assert/strict';
import { it } from 'node:test';
import { readTimeZone } from '../../accounts/zones-and-currencies.js';
import { clientFor, ok, refused } from '../support/client.js';
import { START, TOMORROW } from '../support/clock.js';
import { signUp, tradingPair } from '../support/people.js';
import { onBothDatabases } from '../support/server.js';

const save = (person, changes) => {
  const { role, businessName, phone } = person;
  return person.put('/me', { role, businessName, phone, ...changes });
};

onBothDatabases('Profiles', (server) => {
  it('starts with the default zone and currency, and shows nothing secret', async () => {
    const profile = { email: 'asha@example.com', businessName: '  Asha Stores ', phone: '098200 12345' };
    const shop = await signUp(server.url, 'retailer', profile);
    assert.deepEqual(await ok(shop.get('/me')), {
      uid: shop.uid,
      role: 'retailer',
      businessName: 'Asha Stores',
      email: 'asha@example.com',
      phone: '+919820012345',
      signInPhone: null,
      area: null,
      timeZone: 'Asia/Kolkata',
      currency: 'INR',
      notificationsOn: true,
      phoneVerified: false,
      foundByPhone: false,
      emailVerified: false,
      formerEmail: null,
      hasPassword: true,
      createdAt: START,
    });
  });

  it('keeps what is left out, and clears an area that is emptied', async () => {
    const details = { area: 'Leeds', notificationsOn: false, timeZone: 'europe/london', currency: ' gbp' };
    const dairy = await signUp(server.url, 'distributor', { phone: '+44 7400 123456', ...details });
    const { area, notificationsOn, timeZone, currency, phone } = await ok(
      save(dairy, { phone: '07400 123457' }),
    );
    assert.deepEqual(
      [area, notificationsOn, timeZone, currency, phone],
      ['Leeds', false, 'Europe/London', 'GBP', '+447400123457'],
    );
    for (const empty of [' ', null]) assert.equal((await ok(save(dairy, { area: empty }))).area, null);
    assert.equal((await ok(save(dairy, { timeZone: 'asia/kolkata' }))).timeZone, 'Asia/Kolkata');
  });

  it('refuses an unfit field by name, and saves nothing', async () => {
    const dairy = await signUp(server.url, 'distributor');
    const before = await ok(dairy.get('/me'));
    const unfit = {
      timeZone: ['Mars/Base', '+05:30', ''],
      currency: ['rupees', 'ABC', ''],
      phone: ['98200', 'call me', ''],
      businessName: [' ', 'x'.repeat(81)],
      role: ['admin'],
      notificationsOn: ['yes'],
    };
    for (const [field, values] of Object.entries(unfit)) {
      for (const value of values) {
        const error = await refused(save(dairy, { area: 'New', [field]: value }), 400, 'invalid');
        assert.equal(error.field, field);
      }
    }
    await refused(save(dairy, { role: 'retailer' }), 409, 'role_fixed');
    assert.deepEqual(await ok(dairy.get('/me')), before);
  });

  it("offers Role setup the server's region, and zones by today's names", async () => {
    const { phoneRegion, timeZones, currencies } = await ok(clientFor(server.url).get('/auth/options'));
    assert.equal(phoneRegion, 'IN');
    assert.ok(timeZones.includes('Asia/Kolkata') && currencies.includes('INR'));
    assert.deepEqual(timeZones.map(readTimeZone), timeZones);
    assert.deepEqual(['Asia/Calcutta', 'europe/kiev'].map(readTimeZone), ['Asia/Kolkata', 'Europe/Kyiv']);
  });

  it('fixes the currency at the first order', async () => {
    const { dairy, shop, toned } = await tradingPair(server.url);
    await ok(save(dairy, { currency: 'NPR' }));
    const lines = [{ itemId: toned.id, quantity: 1 }];
    const order = { distributorUid: dairy.uid, deliveryDate: TOMORROW, slot: 'morning', lines };
    await refused(shop.post('/orders', { ...order, expectedCurrency: 'INR' }), 409, 'currency_changed');
    await ok(shop.post('/orders', { ...order, expectedCurrency: 'NPR' }));
    await refused(save(dairy, { currency: 'INR' }), 409, 'currency_fixed');
    await ok(save(dairy, { currency: 'NPR' }));
  });

  it('fixes it at a standing order too, which would else order in money that the shop never saw', async () => {
    const { dairy, shop, toned } = await tradingPair(server.url);
    const lines = [{ itemId: toned.id, quantity: 1 }];
    await ok(
      shop.post('/standing-orders', { distributorUid: dairy.uid, weekdays: [1], slot: 'morning', lines }),
    );
    await refused(save(dairy, { currency: 'NPR' }), 409, 'currency_fixed');
  });

  it("tells the owner's other phones of a change, and the shops of what they show", async (t) => {
    const { dairy, shop } = await tradingPair(server.url);
    const heard = { dairy: [], shop: [] };
    for (const [who, { uid }] of Object.entries({ dairy, shop })) {
      t.after(server.context.events.subscribe(uid, ({ name, data }) => heard[who].push([name, data.id])));
    }
    await ok(save(dairy, { area: 'Pune' }));
    await ok(save(dairy, { timeZone: 'Asia/Dubai' }));
    const [profile, calendar, partner] = ['profile', 'calendar', 'partner'].map((name) => [name, dairy.uid]);
    assert.deepEqual(heard, { dairy: [profile, calendar, profile], shop: [partner, calendar] });
  });
});
