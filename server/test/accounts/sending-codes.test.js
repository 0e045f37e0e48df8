import assert from 'node:assert/strict';
import { after, beforeEach, it } from 'node:test';
import { HOUR_MS } from '../../../rules/dates.js';
import { smtpGateway } from '../../push/mail.js';
import { readSettings } from '../../settings.js';
import { serveInChild } from '../operations/support/command.js';
import { freshKey, several, together } from '../orders/support.js';
import { makeCertificate } from '../support/certificate.js';
import { clientFor, ok, refused } from '../support/client.js';
import { startMailServer } from '../support/mail.js';
import { PASSWORD, signUp } from '../support/people.js';
import { eventually } from '../support/pushes.js';
import { RELAY_SECRET, startRelay } from '../support/relay.js';
import { onBothDatabases, startTestServer } from '../support/server.js';
import { signInBySms } from '../support/sms.js';

const [mail, relay] = await Promise.all([startMailServer(), startRelay()]);
after(() => Promise.all([mail.stop(), relay.stop()]));

const SMS = { SMS_RELAY_URL: relay.url, RELAY_SECRET };
const statusesOf = (answers) => answers.map(({ status }) => status).sort();
const askBySms = ({ url }, phone, headers) => clientFor(url).post('/auth/sms/request', { phone }, headers);

const refusingAt = (refusedStep) => (step) => {
  if (step === refusedStep) throw Object.assign(new Error('No'), { responseCode: 550 });
};

onBothDatabases(
  'Sending a code',
  (server) => {
    const askByMail = (email, key) => clientFor(server.url).post('/auth/email/request', { email }, key);
    const reset = (email, code) =>
      clientFor(server.url).post('/auth/password/reset', { email, code, password: PASSWORD });

    beforeEach(() => {
      mail.taken = [];
      mail.answer = () => {};
      relay.answer = () => 204;
    });

    it("mails it through the operator's server", async () => {
      const { sms, mail: isMailed } = await ok(clientFor(server.url).get('/auth/options'));
      assert.deepEqual([sms, isMailed], [true, true]);
      const { email, uid } = await signUp(server.url, 'retailer');
      await ok(askByMail(email.toUpperCase()));
      const { from, to, raw, code } = mail.taken.at(-1);
      assert.deepEqual([from, to], ['codes@dairy.example', email]);
      assert.match(raw, /^Subject: Your Milk Orders code/m);
      assert.equal((await ok(reset(email, code))).user.uid, uid);
      await refused(askByMail(`${email}\r\nBcc: other@example.com`), 400, 'invalid');
    });

    it('answers, limits and mails alike, whether or not an account has the email', async () => {
      async function whatIsSeenOf(email) {
        mail.answer = refusingAt('recipient');
        const answers = [await askByMail(email)];
        mail.answer = () => {};
        for (let asked = 0; asked < 6; asked += 1) answers.push(await askByMail(email));
        const bodies = mail.taken
          .filter(({ to }) => to === email)
          .map(({ raw }) => raw.split(/^\d{6} is/m)[1]);
        return {
          bodies,
          answers: answers.map((each) => [each.status, each.body, each.headers.get('retry-after')]),
        };
      }
      const known = await whatIsSeenOf((await signUp(server.url, 'retailer')).email);
      assert.deepEqual(
        statusesOf(known.answers.map(([status]) => ({ status }))),
        [204, 204, 204, 204, 204, 429, 503],
      );
      assert.deepEqual(await whatIsSeenOf('nobody@example.com'), known);
    });

    it('uses up nothing and leaves the last code good when the mail server refuses or hangs', async (t) => {
      const { email } = await signUp(server.url, 'retailer');
      await ok(askByMail(email));
      const { code } = mail.taken.at(-1);
      const steps = ['connect', 'recipient', 'message'];
      for (const step of steps) {
        mail.answer = refusingAt(step);
        await refused(askByMail(email), 503, 'unavailable');
      }

      const impatient = t.mock.method(server.context.mail, 'send', smtpGateway(mail.settings, 250).send);
      for (const step of steps) {
        mail.answer = (reached) => reached === step && new Promise(() => {});
        await refused(askByMail(email), 503, 'unavailable');
      }
      await eventually(() => mail.countConnections() === 0);
      impatient.mock.restore();

      await ok(reset(email, code));
      mail.answer = () => {};
      assert.deepEqual(statusesOf(await together(5, () => askByMail(email))), [204, 204, 204, 204, 429]);
    });

    it('uses up nothing and leaves the last code good when the SMS relay fails', async () => {
      const phone = '+919700000041';
      await ok(askBySms(server, phone));
      const { code } = relay.taken.at(-1);
      relay.answer = () => 500;
      const key = freshKey();
      for (let round = 0; round < 5; round += 1) {
        await together(2, () => refused(askBySms(server, phone, key), 503, 'unavailable'));
      }
      await ok(clientFor(server.url).post('/auth/sms/verify', { phone, code }));

      relay.answer = () => 204;
      await ok(askBySms(server, phone, key));
      assert.deepEqual(statusesOf(await together(4, () => askBySms(server, phone))), [204, 204, 204, 429]);
    });

    it("texts only mobile numbers of the operator's countries", async () => {
      const before = relay.tried.length;
      const costly = ['+449098790000', '+870773111632', '+881612345678', '+19002345678', '+12684641234'];
      for (const phone of [...costly, '+447400123456', '+912026123456', '+9118001234567']) {
        assert.equal((await refused(askBySms(server, phone), 400, 'invalid')).field, 'phone');
      }
      assert.equal(relay.tried.length, before);
      for (const phone of ['98200 12345', '+9779841234567', '+12015550123'])
        await ok(askBySms(server, phone));
    });

    it('counts the addresses of one IPv6 /64 as one', async () => {
      const from = (address) => ({ 'x-forwarded-for': address });
      const { email } = await signUp(server.url, 'retailer');
      const guess = (address) =>
        clientFor(server.url).post('/auth/login', { email, password: 'no' }, from(address));
      await together(10, (n) => guess(`2001:db8:0:1::${n}`));
      await refused(guess('2001:DB8:0:1:ffff::1'), 429, 'rate_limited');
      await refused(guess('2001:db8:0:2::1'), 401, 'unauthorized');

      await several(300, (n) => askBySms(server, '+447400123456', from(`2001:db8:0:1::${n}`)));
      await refused(askByMail(email, from('2001:db8:0:1:ffff::1')), 429, 'rate_limited');
      await ok(askByMail(email, from('2001:db8:0:2::1')));
    });
  },
  { settings: { ...mail.settings, ...SMS, SMS_REGIONS: 'in, NP,US', TRUST_PROXY: '127.0.0.1' } },
);

it('texts a number abroad that already signs in, under the overall cap', async (t) => {
  relay.answer = () => 204;
  const earlier = await startTestServer();
  await signInBySms(earlier, '+447400123456');
  const database = { ...earlier.database, remove: () => {} };
  const server = await startTestServer({ database, settings: { ...SMS, SMS_PER_HOUR: 3 } });
  t.after(() => server.stop().then(earlier.stop));

  await ok(askBySms(server, '+447400123456'));
  await refused(askBySms(server, '+447400123457'), 400, 'invalid');
  assert.deepEqual(statusesOf(await together(3, (n) => askBySms(server, `970000005${n}`))), [204, 204, 429]);
  server.clock.advance(HOUR_MS);
  await ok(askBySms(server, '9700000059'));
});

it('says at start which codes only go to the log', async (t) => {
  const { output, stop } = await serveInChild({ DATA_DIR: ':memory:', ...mail.settings });
  t.after(() => stop());
  assert.match(output, /No SMS is sent/);
  assert.doesNotMatch(output, /No mail is sent/);
});

it('does not start with a malformed mail or SMS setting, and never shows its value', () => {
  const wrong = [
    ['MAIL_FROM', { SMTP_URL: 'smtp://user:secret@127.0.0.1' }],
    ['SMTP_URL', { ...mail.settings, SMTP_URL: 'https://user:secret@127.0.0.1' }],
    ['SMS_REGIONS', { SMS_REGIONS: 'IN, India' }],
    ['SMS_PER_HOUR', { SMS_PER_HOUR: '0' }],
  ];
  for (const [name, settings] of wrong) {
    assert.throws(() => readSettings(settings), new RegExp(`^(?!.*secret).*setting ${name} `));
  }
  assert.deepEqual(readSettings({ PHONE_REGION: 'ke' }).SMS_REGIONS, ['KE']);
});

it('mails over TLS, from the start or by STARTTLS, and only to a server that it trusts', async (t) => {
  const certificate = makeCertificate();
  const message = { to: 'asha@example.com', subject: 'Code', text: '123456 is your code' };
  for (const secure of [true, false]) {
    const server = await startMailServer({ ...certificate, secure });
    t.after(server.stop);
    const { SMTP_URL, MAIL_FROM } = server.settings;
    const sendBy = (url) => smtpGateway({ SMTP_URL: url, MAIL_FROM }, 20_000).send(message);
    await assert.rejects(sendBy(SMTP_URL), /self.signed/);
    await sendBy(`${SMTP_URL}?tls.ca=${encodeURIComponent(certificate.cert)}`);
    assert.deepEqual(
      server.taken.map(({ code }) => code),
      ['123456'],
    );
  }
});
