import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MINUTE_MS } from '../../../rules/dates.js';
import { resetPassword } from '../../accounts/recovery.js';
import { runCommand } from '../operations/support/command.js';
import { freshKey, together } from '../orders/support.js';
import { clientFor, ok, refused } from '../support/client.js';
import { mailedCodeFor, recoverByEmail, verifyEmail } from '../support/mail.js';
import { PASSWORD, signUp } from '../support/people.js';
import { onBothDatabases } from '../support/server.js';
import { codeFor, otherThan, signInBySms, verifyPhone } from '../support/sms.js';

const NEW_PASSWORD = 'another long password';

onBothDatabases('A forgotten password', (server) => {
  const post = (...call) => clientFor(server.url).post(...call);
  const logIn = ({ email }, password) => post('/auth/login', { email, password });
  const reset = (proof, key) => post('/auth/password/reset', { password: NEW_PASSWORD, ...proof }, key);
  const opensNothing = (proof, key) => refused(reset(proof, key), 401, 'unauthorized');

  async function shopWithBoth() {
    const shop = await signUp(server.url, 'retailer');
    await ok(verifyPhone(server, shop, shop.phone));
    await ok(verifyEmail(server, shop, shop.email));
    return shop;
  }

  const ways = {
    email: async ({ email }) => ({ email, code: await mailedCodeFor(server, email) }),
    phone: async ({ phone }) => ({ phone, code: await codeFor(server, phone) }),
  };

  for (const [way, askForCode] of Object.entries(ways)) {
    it(`is replaced by ${way}, which lifts the lock and ends the other sessions`, async () => {
      const shop = await shopWithBoth();
      await together(10, () => logIn(shop, 'a wrong guess'));
      await refused(logIn(shop, PASSWORD), 429, 'rate_limited');

      const { token, user } = await ok(reset(await askForCode(shop)));
      assert.deepEqual([user.uid, user.phoneVerified, user.emailVerified], [shop.uid, true, true]);
      await ok(clientFor(server.url, token).get('/me'));
      await refused(shop.get('/me'), 401, 'unauthorized');
      await refused(logIn(shop, PASSWORD), 401, 'unauthorized');
      await ok(logIn(shop, NEW_PASSWORD));
    });

    it(`stays after a wrong, expired, guessed or someone else's code by ${way}`, async () => {
      const [shop, other] = [await shopWithBoth(), await shopWithBoth()];
      const proof = await askForCode(shop);
      const others = await askForCode(other);
      await opensNothing({ ...proof, code: otherThan(proof.code) });
      if (others.code !== proof.code) await opensNothing({ ...proof, code: others.code });
      server.clock.advance(5 * MINUTE_MS);
      await opensNothing(proof);

      const guessed = await askForCode(shop);
      await together(5, () => opensNothing({ ...guessed, code: otherThan(guessed.code) }));
      await opensNothing(guessed);
      await ok(shop.get('/me'));
      await ok(logIn(shop, PASSWORD));
    });

    it(`takes a code by ${way} once, and again only from a repeat of that request`, async () => {
      const shop = await shopWithBoth();
      const proof = await askForCode(shop);
      assert.equal((await refused(reset({ ...proof, password: 'short' }), 400, 'invalid')).field, 'password');
      const key = freshKey();
      await ok(reset(proof, key));
      const { token } = await ok(reset(proof, key));
      await opensNothing(proof);
      await opensNothing(proof, freshKey());
      await refused(clientFor(server.url, token).post(`/me/${way}`, proof, key), 400, 'invalid');
    });
  }

  it('is not replaced through a phone that was only typed, or an email that has no account', async () => {
    const shop = await signUp(server.url, 'retailer');
    const proof = await ways.phone(shop);
    await opensNothing(proof);
    await opensNothing({ email: shop.email, code: proof.code });
    await opensNothing(await ways.email({ email: 'nobody@example.com' }));
    await refused(reset({ ...proof, email: shop.email }), 400, 'invalid');
    await ok(logIn(shop, PASSWORD));
  });

  it('no longer locks out someone who changed it in Profile', async () => {
    const shop = await shopWithBoth();
    await together(10, () => logIn(shop, 'a wrong guess'));
    await ok((await signInBySms(server, shop.phone)).put('/me/password', { password: NEW_PASSWORD }));
    await ok(logIn(shop, NEW_PASSWORD));
  });

  it('is not said to be needless to someone who only tried their number at Sign in', async () => {
    const shop = await signUp(server.url, 'retailer');
    await signInBySms(server, shop.phone);
    assert.match((await opensNothing(await ways.phone(shop))).message, /Use your email/);
  });

  it('is set by the operator for an SMS account whose number is lost', async () => {
    const [phone, contactPhone, email] = ['+919700000022', '+919700000023', 'lost@example.com'];
    const shop = await signInBySms(server, phone);
    const profile = { role: 'retailer', businessName: 'Sai', phone: contactPhone };
    const { uid } = await ok(shop.put('/me', profile));
    const other = await shopWithBoth();
    for (const [asked, problem] of [
      [{ email: other.email, phone: contactPhone }, /Another account has the email/],
      [{ email, phone: other.phone }, /That account has an email/],
      [{ email, phone: '+919700000024' }, /No account without an email/],
    ]) {
      await assert.rejects(resetPassword(server.context, asked), problem);
    }

    const command = ['reset-password', email, '--phone', '97000 00022'];
    const { stdout, stderr } = await runCommand(command, server.database.settings);
    assert.match(stderr, /Sai \(lost@example.com\) is signed out/);
    const { user } = await ok(logIn({ email }, stdout.trim()));
    assert.deepEqual([user.uid, user.emailVerified], [uid, false]);
    await refused(shop.get('/me'), 401, 'unauthorized');
    assert.equal((await signInBySms(server, phone)).user, null);
  });

  it('lets an SMS account in by the email that it added', async () => {
    const [phone, email] = ['+919700000021', 'added@example.com'];
    const shop = await signInBySms(server, phone);
    const { uid } = await ok(shop.put('/me', { role: 'retailer', businessName: 'Sai', phone }));
    await refused(reset(await ways.phone({ phone })), 400, 'invalid');
    await ok(verifyEmail(server, shop, ' Added@Example.com'));
    const taken = await refused(post('/auth/register', { email, password: PASSWORD }), 409, 'email_taken');
    assert.doesNotMatch(taken.message, /Google/);

    const { user } = await recoverByEmail(server, email, NEW_PASSWORD);
    assert.deepEqual([user.uid, user.signInPhone, user.hasPassword], [uid, phone, true]);
  });
});
