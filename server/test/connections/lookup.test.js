import assert from 'node:assert/strict';
import { it } from 'node:test';
import { readSearchKey } from '../../../rules/contact.js';
import { MINUTE_MS } from '../../../rules/dates.js';
import { BYSTANDERS, FINDING, GODAVARI, REFUSED } from '../support/chat-messages.js';
import { clientFor, ok, refused } from '../support/client.js';
import { NOT_KEYS, SEARCHERS, SPELLINGS } from '../support/contact-spellings.js';
import { PASSWORD, signUp } from '../support/people.js';
import { pushesTo } from '../support/pushes.js';
import { onBothDatabases } from '../support/server.js';
import { signInBySms, verifyPhone } from '../support/sms.js';

const search = (shop, key) => shop.get(`/lookup?key=${encodeURIComponent(key)}`);
const savePhone = (dairy, phone) => dairy.put('/me', { role: 'distributor', businessName: 'Dairy', phone });

onBothDatabases('Searching for a distributor', (server) => {
  const newShop = (profile) => signUp(server.url, 'retailer', profile);
  const newDairy = (profile) => signUp(server.url, 'distributor', profile);

  it('finds the right one by every spelling', async () => {
    const [shops, dairies] = [{}, {}];
    for (const [region, phone] of Object.entries(SEARCHERS)) shops[region] = await newShop({ phone });
    for (const key of Object.keys(SPELLINGS)) {
      dairies[key] = await newDairy(key.includes('@') ? { email: key } : { phone: key });
    }
    for (const [key, byRegion] of Object.entries(SPELLINGS)) {
      for (const [region, spellings] of Object.entries(byRegion)) {
        server.clock.advance(MINUTE_MS);
        for (const spelling of spellings) {
          const { body } = await search(shops[region], spelling);
          assert.deepEqual([body.uid, body.key], [dairies[key].uid, key], `${spelling} in ${region}`);
        }
      }
    }
  });

  it('names what is wrong with a spelling that is no key', async () => {
    const shop = await newShop();
    for (const [spelling, message, incomplete] of NOT_KEYS) {
      const error = await refused(search(shop, spelling), 400, 'invalid');
      assert.match(error.message, message, spelling);
      assert.deepEqual(
        [error.field, readSearchKey(spelling, 'IN').incomplete],
        ['key', incomplete],
        spelling,
      );
    }
  });

  it('finds only a whole key, of a distributor, for a shop', async () => {
    const [shop, otherShop, dairy] = [await newShop(), await newShop(), await newDairy()];
    await ok(clientFor(server.url).post('/auth/register', { email: 'new@example.com', password: PASSWORD }));
    const keys = [shop.email, otherShop.phone, 'new@example.com', dairy.email.slice(1), '%@example.com'];
    for (const key of keys) await refused(search(shop, key), 404, 'not_found');
    await refused(shop.get(`/distributors/${otherShop.uid}`), 404, 'not_found');
    await refused(search(dairy, dairy.email), 403, 'forbidden');
  });

  it('shows whether the key is proven, and the connection so far', async () => {
    const [shop, dairy] = [await newShop(), await newDairy({ businessName: 'Gokul', area: 'Pune' })];
    const match = { uid: dairy.uid, businessName: 'Gokul', area: 'Pune', key: dairy.phone };
    assert.deepEqual(await ok(search(shop, dairy.phone)), { ...match, verified: false, connection: null });

    await ok(verifyPhone(server, dairy, dairy.phone));
    const connection = await ok(shop.post('/connections', { distributorUid: dairy.uid }));
    assert.deepEqual(await ok(search(shop, dairy.phone)), { ...match, verified: true, connection });
    assert.deepEqual(await ok(shop.get(`/distributors/${dairy.uid}`)), {
      ...match,
      key: null,
      verified: true,
      connection,
    });
    await ok(dairy.patch(`/connections/${connection.id}`, { status: 'accepted' }));
    assert.equal((await ok(shop.get(`/distributors/${dairy.uid}`))).key, dairy.phone);
    assert.equal((await ok(search(shop, dairy.email))).verified, false);
    assert.equal((await ok(search(await newShop(), dairy.phone))).connection, null);
  });

  it('answers 30 searches a minute, invite links and misses included', async () => {
    const [shop, dairy] = [await newShop(), await newDairy()];
    const kinds = [
      () => search(shop, dairy.phone),
      () => search(shop, 'no@example.com'),
      () => shop.get(`/distributors/${dairy.uid}`),
    ];
    const answers = await Promise.all(Array.from({ length: 33 }, (_, index) => kinds[index % 3]()));
    const limited = answers.filter(({ status }) => status === 429);
    assert.deepEqual(
      limited.map(({ headers }) => headers.get('retry-after')),
      ['60', '60', '60'],
    );
    await ok(search(await newShop(), dairy.phone));
    server.clock.advance(MINUTE_MS);
    await ok(search(shop, dairy.phone));
  });

  it("gives a number to one distributor, whatever the shops' numbers are", async () => {
    const shop = await newShop({ phone: '9700000001' });
    await ok(verifyPhone(server, shop, shop.phone));
    const dairies = [await newDairy(), await newDairy(), await newDairy()];
    const answers = await Promise.all(dairies.map((dairy) => savePhone(dairy, '097000 00001')));
    assert.deepEqual(answers.map(({ body }) => body.error?.code).sort(), [
      'phone_taken',
      'phone_taken',
      undefined,
    ]);
    assert.equal(
      (await ok(search(shop, '9700000001'))).uid,
      answers.find(({ status }) => status === 200).body.uid,
    );
  });

  it('moves a typed number to the distributor who verifies it, and tells the first', async () => {
    const [shop, typist, owner] = [await newShop(), await newDairy(), await newDairy()];
    await ok(verifyPhone(server, owner, typist.phone));
    const { uid, verified } = await ok(search(shop, typist.phone));
    assert.deepEqual([uid, verified], [owner.uid, true]);
    assert.match((await pushesTo(server, typist))[0].title, /no longer find you/);
    assert.equal((await ok(typist.get('/notices'))).data.length, 1);

    assert.equal((await ok(savePhone(typist, typist.phone))).foundByPhone, false);
    assert.equal((await ok(search(shop, typist.phone))).uid, owner.uid);
    assert.equal((await ok(search(shop, typist.email))).uid, typist.uid);
    assert.equal((await signInBySms(server, typist.phone)).user.uid, owner.uid);
  });

  it('lets a newcomer take back their number before Role setup, by either way of signing in', async () => {
    const byEmail = async (phone) => {
      const credentials = { email: 'owner@example.com', password: PASSWORD };
      const owner = clientFor(
        server.url,
        (await ok(clientFor(server.url).post('/auth/register', credentials))).token,
      );
      await refused(savePhone(owner, phone), 409, 'phone_taken');
      assert.equal(await ok(verifyPhone(server, owner, phone)), null);
      return owner;
    };
    const shop = await newShop();
    for (const prove of [byEmail, (phone) => signInBySms(server, phone)]) {
      const { phone } = await newDairy();
      const { uid } = await ok(savePhone(await prove(phone), phone));
      assert.equal((await ok(search(shop, phone))).uid, uid);
    }
  });

  it('gives a number back once the distributor who took it has gone, or has moved to another', async () => {
    const shop = await newShop();
    for (const leave of [(owner) => owner.delete('/account'), (owner) => savePhone(owner, '9700000003')]) {
      const [typist, owner] = [await newDairy(), await newDairy()];
      await ok(verifyPhone(server, owner, typist.phone));
      await ok(leave(owner));
      const { uid, verified } = await ok(search(shop, typist.phone));
      assert.deepEqual([uid, verified], [typist.uid, false]);
      assert.equal((await ok(typist.get('/me'))).foundByPhone, true);
      assert.deepEqual((await ok(typist.get('/notices'))).data, []);
    }
  });

  it('stops finding the old owner of a changed phone, and does not call the new number verified', async () => {
    const [shop, dairy] = [await newShop(), await newDairy()];
    await ok(verifyPhone(server, dairy, dairy.phone));
    await ok(savePhone(dairy, '9700000002'));
    await refused(search(shop, dairy.phone), 404, 'not_found');
    assert.equal((await ok(search(shop, '9700000002'))).verified, false);
  });
});

onBothDatabases('Pasting a chat message', (server) => {
  it('finds the right distributor or names what is wrong, and never finds another', async () => {
    const shop = await signUp(server.url, 'retailer');
    const godavari = await signUp(server.url, 'distributor', GODAVARI);
    for (const profile of BYSTANDERS) await signUp(server.url, 'distributor', profile);
    for (const message of FINDING) {
      server.clock.advance(MINUTE_MS);
      assert.equal((await search(shop, message)).body.uid, godavari.uid, message);
    }
    for (const [message, problem] of REFUSED) {
      const error = await refused(search(shop, message), 400, 'invalid');
      assert.match(error.message, problem, message);
    }
  });
});
