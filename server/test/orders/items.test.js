import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok, refused } from '../support/client.js';
import { START } from '../support/clock.js';
import { onBothDatabases } from '../support/server.js';
import { follow } from '../support/streams.js';
import { line, together, trade } from './support.js';

const namesIn = async (call) => (await ok(call)).data.map(({ name }) => name);

onBothDatabases('items', (server) => {
  test('a new item is trimmed and active, and a patch changes only what it names', async () => {
    const { dairy } = await trade(server.url);
    const item = await ok(dairy.post('/items', { name: ' Ghee ', unit: 'kg', price: 0, description: 'Cow' }));
    assert.deepEqual(item, {
      ...{ id: item.id, distributorUid: dairy.uid, name: 'Ghee', unit: 'kg', price: 0, description: 'Cow' },
      ...{ perCrate: null, active: true, everOrdered: false, updatedAt: START },
    });
    const smuggled = { id: 'mine', distributorUid: 'theirs', everOrdered: true };
    await ok(dairy.patch(`/items/${item.id}`, { price: 65000, description: ' ', ...smuggled }));
    assert.deepEqual(await ok(dairy.get(`/items/${item.id}`)), {
      ...item,
      price: 65000,
      description: null,
      standingOrders: 0,
    });
  });

  test('how many go in a crate stays until it is cleared, or the unit changes', async () => {
    const { dairy } = await trade(server.url);
    const { id } = await ok(dairy.post('/items', { name: 'Lassi', unit: 'ml-pack', price: 1, perCrate: 24 }));
    const after = async (changes) => (await ok(dairy.patch(`/items/${id}`, changes))).perCrate;
    assert.equal(await after({ price: 2, unit: 'ml-pack' }), 24);
    assert.equal(await after({ unit: 'L' }), null);
    assert.equal(await after({ unit: 'kg', perCrate: 12 }), 12);
    assert.equal(await after({ perCrate: null }), null);
  });

  test('each limit is refused beside its field', async () => {
    const { dairy } = await trade(server.url);
    const add = (changes) => dairy.post('/items', { name: 'Ghee', unit: 'kg', price: 1, ...changes });
    const bad = {
      name: ['', '  ', 'द'.repeat(41)],
      unit: ['l'],
      price: [-1, 56.5, '56', 100_000_001],
      perCrate: [0, 1.5, '24', 1000],
      active: [1],
    };
    for (const [field, values] of Object.entries(bad)) {
      for (const value of values)
        assert.equal((await refused(add({ [field]: value }), 400, 'invalid')).field, field);
    }
    await ok(add({ name: ` ${'🥛'.repeat(40)} ` }));
  });

  test('lists go by name, and a shop sees only active items while it is connected', async () => {
    const { dairy, shop, connection, fullCream } = await trade(server.url);
    await ok(dairy.post('/items', { name: 'buttermilk', unit: 'L', price: 1 }));
    await ok(dairy.patch(`/items/${fullCream.id}`, { active: false }));
    const catalogue = `/items?distributorUid=${dairy.uid}`;
    assert.deepEqual(await namesIn(shop.get(catalogue)), ['buttermilk', 'Curd 400 g', 'Toned milk']);
    const { next } = await ok(dairy.get('/items?limit=2'));
    assert.deepEqual(await namesIn(dairy.get(`/items?cursor=${next}`)), ['Full cream', 'Toned milk']);

    await refused(shop.get('/items'), 400, 'invalid');
    await ok(dairy.patch(`/connections/${connection.id}`, { status: 'disconnected' }));
    await refused(shop.get(catalogue), 403, 'not_connected');
  });

  test('pages hold each item once, though items are renamed between them', async () => {
    const { dairy, curd, fullCream, toned } = await trade(server.url);
    const listed = [];
    let cursor = '';
    for (const [item, name] of [
      [curd, 'Yoghurt'],
      [toned, 'A2 milk'],
      [fullCream, 'Whole milk'],
    ]) {
      const { data, next } = await ok(dairy.get(`/items?limit=1${cursor}`));
      listed.push(data[0].id);
      cursor = next && `&cursor=${next}`;
      await ok(dairy.patch(`/items/${item.id}`, { name }));
    }
    assert.deepEqual([listed, cursor], [[curd.id, fullCream.id, toned.id], null]);
  });

  test("a shop's stream says nothing of an item that it cannot read", async (t) => {
    const { dairy, shop, toned } = await trade(server.url);
    const stream = await follow(server.url, shop);
    t.after(stream.close);
    await ok(dairy.post('/items', { name: 'Not yet on sale', unit: 'kg', price: 1, active: false }));
    await ok(dairy.patch(`/items/${toned.id}`, { active: false }));
    assert.equal((await stream.first('item')).id, toned.id);
  });

  test('deleting removes an unused item, and makes one that was ordered or is standing inactive', async () => {
    const { dairy, shop, toned, curd, fullCream, place, orders } = await trade(server.url);
    const order = await place();
    const standing = { distributorUid: dairy.uid, weekdays: [0], slot: 'evening', lines: [line(curd, 1)] };
    await ok(shop.post('/standing-orders', standing));

    assert.equal((await dairy.delete(`/items/${fullCream.id}`)).status, 204);
    await refused(dairy.delete(`/items/${fullCream.id}`), 404, 'not_found');
    for (const { id } of [toned, curd]) assert.equal((await ok(dairy.delete(`/items/${id}`))).active, false);
    assert.equal((await ok(dairy.get(`/items/${curd.id}`))).standingOrders, 1);
    assert.deepEqual(await orders(), [order]);
  });

  test('an item is never removed from under its first order', async () => {
    const { dairy, wish, anotherShop } = await trade(server.url);
    await together(8, async (n) => {
      const shop = await anotherShop();
      const item = await ok(dairy.post('/items', { name: `Lassi ${n}`, unit: 'L', price: 1 }));
      const calls = [
        shop.post('/orders', wish({ lines: [line(item, 1)] })),
        dairy.delete(`/items/${item.id}`),
      ];
      const [ordered, deleted] = await Promise.all(calls);
      assert.deepEqual([ordered.status, deleted.status], ordered.status === 201 ? [201, 200] : [422, 204]);
    });
  });
});
