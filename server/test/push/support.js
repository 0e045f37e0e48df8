import pino from 'pino';
import { sendAll } from '../../push/send.js';
import { clientFor, ok } from '../support/client.js';
import { TODAY } from '../support/clock.js';
import { PASSWORD } from '../support/people.js';
import { REACHING, startPushService } from '../support/push-service.js';
import { eventually } from '../support/pushes.js';
import { startTestServer } from '../support/server.js';

export const target = { type: 'day', id: TODAY };

export const never = () => new Promise(() => {});

export const tell = ({ context }, people, titles, fields) =>
  context.write((tx) =>
    sendAll(
      tx,
      titles.flatMap((title) => people.map(({ uid }) => ({ uid, title, body: '', target, ...fields }))),
    ),
  );

export const rowsIn = ({ context }, table) => context.db.selectFrom(table).selectAll().execute();

export const drained = (server) =>
  eventually(
    async () => (await rowsIn(server, 'outbox')).length + (await rowsIn(server, 'pushQueues')).length === 0,
  );

/** A server and a push service for one test. `addBrowser` signs the person in once more, and subscribes there. */
export async function serverWithBrowsers(t, options) {
  const warnings = [];
  const log = pino({ level: 'warn' }, { write: (line) => warnings.push(JSON.parse(line).reason) });
  const server = await startTestServer({ pushNetwork: REACHING, log, ...options });
  const service = await startPushService();
  t.after(() => server.stop().finally(service.stop));
  const anyone = clientFor(server.url);
  const { webPushKey } = await ok(anyone.get('/auth/options'));

  async function addBrowser({ email }, { host, reminderLead } = {}) {
    const { token } = await ok(anyone.post('/auth/login', { email, password: PASSWORD }));
    const browser = Object.assign(service.subscribe(webPushKey, host), {
      session: clientFor(server.url, token),
    });
    await ok(browser.session.put('/devices', { platform: 'web', token: browser.token, reminderLead }));
    return browser;
  }
  return { server, service, webPushKey, warnings, addBrowser };
}
