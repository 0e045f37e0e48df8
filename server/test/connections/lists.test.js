import assert from 'node:assert/strict';
import { it } from 'node:test';
import { ok, refused } from '../support/client.js';
import { TOMORROW } from '../support/clock.js';
import { NAME_SEARCHES, namesAndSearches } from '../support/name-spellings.js';
import { connect, listShop, signUp, tradingPair } from '../support/people.js';
import { onBothDatabases } from '../support/server.js';

const list = (person, query) => ok(person.get(`/connections?${new URLSearchParams(query)}`));
const namesIn = async (dairy, query) => (await list(dairy, query)).data.map((row) => row.retailerName);

onBothDatabases('Lists of connections', (server) => {
  async function shopOf(dairy, businessName, profile) {
    const shop = await signUp(server.url, 'retailer', { businessName, ...profile });
    await connect(shop, dairy);
    return shop;
  }

  it('pages shops by name, whatever its case, while others join', async () => {
    const dairy = await signUp(server.url, 'distributor');
    for (const name of ['zed', 'Émile', 'गणेश', 'bala', 'Bala']) await shopOf(dairy, name);
    const first = await list(dairy, { status: 'accepted', limit: 1 });
    await shopOf(dairy, 'Asha');
    assert.deepEqual(
      [first.data[0].retailerName, ...(await namesIn(dairy, { status: 'accepted', cursor: first.next }))],
      ['bala', 'Bala', 'Émile', 'zed', 'गणेश'],
    );
    await refused(dairy.get('/connections?cursor=nonsense'), 400, 'invalid');
  });

  it('lists each shop once, though shops change their names between pages', async () => {
    const dairy = await signUp(server.url, 'distributor');
    const shops = [];
    for (const name of ['Asha', 'Bala', 'Chitra', 'Deepa']) shops.push(await shopOf(dairy, name));
    const rename = ({ put, role, phone }, businessName) => ok(put('/me', { role, phone, businessName }));
    const page = (cursor) => list(dairy, { limit: 2, ...(cursor && { cursor }) });

    const first = await page();
    await rename(shops[0], 'Zoya');
    await rename(shops[3], 'Aarti');
    await rename(shops[3], 'Aarav');
    const second = await page(first.next);
    assert.deepEqual(
      [...first.data, ...second.data].map((row) => row.retailerName),
      ['Asha', 'Bala', 'Chitra', 'Aarav'],
    );
    assert.equal(second.next, null);
    assert.deepEqual(await namesIn(dairy, {}), ['Aarav', 'Bala', 'Chitra', 'Zoya']);
  });

  it('lists a deleted shop last', async () => {
    const dairy = await signUp(server.url, 'distributor');
    await ok((await shopOf(dairy, 'Asha')).delete('/account'));
    await shopOf(dairy, 'गणेश');
    assert.deepEqual(await namesIn(dairy, {}), ['गणेश', 'Deleted account']);
  });

  it('searches name, area and phone, and treats wildcards as text', async () => {
    const dairy = await signUp(server.url, 'distributor');
    await shopOf(dairy, 'Café 100%', { area: 'Kothrud', phone: '9700012345' });
    await shopOf(dairy, 'गणेश किराणा', { area: 'Baner', phone: '9600055555' });
    const found = {
      'Café 100%': ['CAFE', 'kothrud  café', '%', '100', '097000 12345', '+91 97000-12', '१२३४५'],
      'गणेश किराणा': ['गणेश', ' bane '],
    };
    for (const [name, searches] of Object.entries(found)) {
      for (const search of searches) assert.deepEqual(await namesIn(dairy, { search }), [name], search);
    }
    for (const search of ['_', '\\', '!', "'", 'cafe baner'])
      assert.deepEqual(await namesIn(dairy, { search }), []);
    assert.equal((await namesIn(dairy, { search: ' ' })).length, 2);
  });

  it('finds a name however its marks, apostrophes and initials are written', async () => {
    const dairy = await signUp(server.url, 'distributor');
    for (const businessName of Object.keys(NAME_SEARCHES)) await listShop(dairy, { businessName });
    for (const [name, search] of namesAndSearches)
      assert.deepEqual(await namesIn(dairy, { search }), [name], search);
  });

  it('lists requests oldest first, and shows each phone only while it is needed', async () => {
    const dairy = await signUp(server.url, 'distributor');
    const shops = [];
    for (const businessName of ['Zed', 'Asha']) {
      shops.push(await signUp(server.url, 'retailer', { businessName }));
      await ok(shops.at(-1).post('/connections', { distributorUid: dairy.uid }));
      server.clock.advance(1000);
    }
    assert.deepEqual(await namesIn(dairy, { status: 'pending' }), ['Zed', 'Asha']);

    const [{ phone }] = shops;
    const [request] = (await list(shops[0], {})).data;
    const phonesIn = ({ retailerPhone, distributorPhone }) => [retailerPhone, distributorPhone];
    const after = async (status) => phonesIn(await ok(dairy.patch(`/connections/${request.id}`, { status })));
    assert.deepEqual(phonesIn(request), [phone, null]);
    assert.deepEqual(await after('rejected'), [null, null]);
    assert.deepEqual(await after('accepted'), [phone, dairy.phone]);
    assert.deepEqual(await after('disconnected'), [null, null]);
    assert.deepEqual(await namesIn(dairy, { search: phone }), []);
  });

  it('shows who has not ordered for a date', async () => {
    const { dairy, shop, toned } = await tradingPair(server.url);
    const elsewhere = await tradingPair(server.url, { shop: { businessName: 'Buys elsewhere' } });
    await connect(elsewhere.shop, dairy);
    const order = (from, deliveryDate, { id, distributorUid } = toned) =>
      ok(
        from.post('/orders', {
          distributorUid,
          deliveryDate,
          slot: 'morning',
          lines: [{ itemId: id, quantity: 1 }],
        }),
      );
    await order(shop, TOMORROW);
    await order(elsewhere.shop, TOMORROW, elsewhere.toned);
    await order(await shopOf(dairy, 'Another day'), '2027-01-08');
    const canceller = await shopOf(dairy, 'Cancelled');
    await ok(
      canceller.patch(`/orders/${(await order(canceller, TOMORROW)).id}/status`, { status: 'cancelled' }),
    );

    const { data } = await list(dairy, { status: 'accepted', orderedFor: TOMORROW });
    assert.deepEqual(
      data.map((row) => row.hasOrdered),
      [false, true, false, false],
    );
    assert.deepEqual(await namesIn(dairy, { notOrderedFor: TOMORROW }), [
      'Another day',
      'Buys elsewhere',
      'Cancelled',
    ]);
  });
});
