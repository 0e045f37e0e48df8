import assert from 'node:assert/strict';
import { it } from 'node:test';
import { clientFor, ok, refused } from '../support/client.js';
import { mailedCodeFor, recoverByEmail, verifyEmail } from '../support/mail.js';
import { PASSWORD, listShop, signUp, tradingPair } from '../support/people.js';
import { onBothDatabases } from '../support/server.js';
import { otherThan, signInBySms, verifyPhone } from '../support/sms.js';

const NEW_PASSWORD = 'another long password';

const noticesOf = async (person) => (await ok(person.get('/notices'))).data.map(({ title }) => title);

onBothDatabases('Whoever proves an email or a number owns it', (server) => {
  const logIn = (email, password) => clientFor(server.url).post('/auth/login', { email, password });

  async function search(key) {
    const shop = await signUp(server.url, 'retailer');
    const { uid, verified } = await ok(shop.get(`/lookup?${new URLSearchParams({ key })}`));
    return { uid, verified };
  }

  async function dairyBySms(phone) {
    const dairy = await signInBySms(server, phone);
    return {
      ...dairy,
      ...(await ok(dairy.put('/me', { role: 'distributor', businessName: 'Gokul', phone }))),
    };
  }

  it('corrects an email, which a search then calls verified', async () => {
    const dairy = await signUp(server.url, 'distributor');
    const email = 'corrected@example.com';
    const code = otherThan(await mailedCodeFor(server, email));
    assert.equal((await refused(dairy.post('/me/email', { email, code }), 400, 'invalid')).field, 'code');
    assert.deepEqual(await search(dairy.email), { uid: dairy.uid, verified: false });

    await ok(verifyEmail(server, dairy, email));
    assert.deepEqual(await search(email), { uid: dairy.uid, verified: true });
    await ok(logIn(email, PASSWORD));
    await refused(logIn(dairy.email, PASSWORD), 401, 'unauthorized');
  });

  it('leaves one who had typed the email no way into the recovered account, and tells them why', async () => {
    const typist = await signUp(server.url, 'retailer');
    await ok(verifyPhone(server, typist, typist.phone));
    const owner = await recoverByEmail(server, typist.email, NEW_PASSWORD);
    assert.deepEqual([owner.user.emailVerified, owner.user.signInPhone], [true, null]);
    assert.deepEqual(await noticesOf(owner), ['Verify your number again']);

    await refused(typist.get('/me'), 401, 'unauthorized');
    assert.match((await refused(logIn(typist.email, PASSWORD), 401, 'unauthorized')).message, /was replaced/);
    const bySms = await signInBySms(server, typist.phone);
    assert.deepEqual([bySms.user, bySms.recoveredByEmail], [null, true]);

    await ok(verifyPhone(server, owner, typist.phone));
    assert.deepEqual(await noticesOf(owner), []);
    assert.equal((await signInBySms(server, typist.phone)).user.uid, typist.uid);
  });

  it('moves a typed email to its prover, and leaves the typist their own account', async () => {
    const { dairy: typist } = await tradingPair(server.url);
    const owner = await dairyBySms('+919700000031');
    await ok(verifyEmail(server, owner, typist.email));
    assert.deepEqual(await search(typist.email), { uid: owner.uid, verified: true });
    assert.equal((await recoverByEmail(server, typist.email, NEW_PASSWORD)).user.uid, owner.uid);

    const { user } = await ok(logIn(typist.email, PASSWORD));
    assert.deepEqual([user.uid, user.email, user.formerEmail], [typist.uid, null, typist.email]);
    assert.equal((await ok(typist.get('/items'))).data.length, 3);
    assert.deepEqual(await noticesOf(typist), ['Add your own email']);

    await ok(verifyEmail(server, typist, 'mine@example.com'));
    assert.deepEqual(await noticesOf(typist), []);
    await refused(logIn(typist.email, PASSWORD), 401, 'unauthorized');
  });

  it('moves a proven email only from an account with no trade', async () => {
    const { shop: inUse } = await tradingPair(server.url);
    const [empty, prover] = [await signUp(server.url, 'retailer'), await signUp(server.url, 'retailer')];
    for (const each of [inUse, empty]) await ok(verifyEmail(server, each, each.email));
    await refused(verifyEmail(server, prover, inUse.email), 409, 'email_taken');
    await ok(verifyEmail(server, prover, empty.email));
    await refused(empty.get('/me'), 401, 'unauthorized');
  });

  it('warns of an SMS account that lists the number, and takes it back from an empty second one', async () => {
    const [oldPhone, phone] = ['+919700000032', '+919700000033'];
    const real = await dairyBySms(oldPhone);
    await ok(real.put('/me', { role: 'distributor', businessName: 'Gokul', phone }));
    const second = await dairyBySms(phone);
    assert.deepEqual([second.listedByAccount, second.listedByEmailAccount], [true, false]);

    await ok(verifyPhone(server, real, phone));
    assert.deepEqual(await search(phone), { uid: real.uid, verified: true });
    assert.deepEqual(await noticesOf(real), []);
    assert.equal((await signInBySms(server, phone)).user.uid, real.uid);
    await refused(second.get('/me'), 401, 'unauthorized');
    await refused(real.get(`/auth/invites/${second.uid}`), 404, 'not_found');
  });

  it('tells an empty account that has another way in, and leaves the number with one that has an item', async () => {
    const [holder, prover] = [await signUp(server.url, 'distributor'), await signUp(server.url, 'retailer')];
    await ok(verifyPhone(server, holder, holder.phone));
    const item = await ok(holder.post('/items', { name: 'Ghee', unit: 'kg', price: 1 }));
    await refused(verifyPhone(server, prover, holder.phone), 409, 'phone_taken');

    await ok(holder.delete(`/items/${item.id}`));
    await ok(verifyPhone(server, prover, holder.phone));
    assert.equal((await ok(holder.get('/me'))).signInPhone, null);
    assert.deepEqual(await noticesOf(holder), ['Your number no longer signs in here']);
  });

  it("lets a listed shop's phone open, reveal and block nothing", async () => {
    const [dairy, phone] = [await signUp(server.url, 'distributor'), '+919700000034'];
    const listed = await listShop(dairy, { phone });
    const { user, listedByAccount } = await signInBySms(server, phone);
    assert.deepEqual([user, listedByAccount], [null, false]);
    await ok(verifyPhone(server, await signUp(server.url, 'retailer'), phone));
    assert.equal((await ok(dairy.get(`/connections/${listed.id}`))).retailerPhone, phone);

    const invite = (uid) => clientFor(server.url).get(`/auth/invites/${uid}`);
    await refused(invite(listed.retailerUid), 404, 'not_found');
    assert.deepEqual(await ok(invite(dairy.uid)), { businessName: dairy.businessName });
  });
});
