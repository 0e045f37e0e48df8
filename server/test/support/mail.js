import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { clientFor, ok } from './client.js';

const LOGIN = { username: 'codes@dairy.example', password: 'p@ss/word' };

/**
 * An operator's mail server on loopback, with the `settings` that name it. `answer(step)` may throw to refuse,
 * or never settle to hang, at "connect", "recipient" or "message". `taken` holds `{ from, to, raw, code }`.
 * With a `tls` of `{ key, cert, secure }` it takes a login only over TLS: from the start if `secure`, or by STARTTLS.
 */
export async function startMailServer(tls) {
  const mail = { taken: [], answer: () => {} };
  const answer = async (step) => void (await mail.answer(step));
  const server = new SMTPServer({
    ...(tls ?? { disabledCommands: ['STARTTLS'], allowInsecureAuth: true }),
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_, done) => answer('connect').then(done, done),
    onRcptTo: (_, __, done) => answer('recipient').then(done, done),
    onAuth: ({ username, password }, _, done) =>
      done(null, { user: username === LOGIN.username && password === LOGIN.password }),
    async onData(stream, { envelope }, done) {
      const raw = await text(stream);
      const to = envelope.rcptTo.map(({ address }) => address).join();
      const message = { from: envelope.mailFrom.address, to, raw, code: /^(\d{6}) is/m.exec(raw)?.[1] };
      await answer('message')
        .then(() => void mail.taken.push(message))
        .then(done, done);
    },
  });
  // A client that gives up resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const login = Object.values(LOGIN).map(encodeURIComponent).join(':');
  return Object.assign(mail, {
    settings: {
      SMTP_URL: `${tls?.secure ? 'smtps' : 'smtp'}://${login}@127.0.0.1:${server.server.address().port}`,
      MAIL_FROM: `Milk Orders <${LOGIN.username}>`,
    },
    countConnections: () => server.connections.size,
    stop: () => new Promise((resolve) => server.close(resolve)),
  });
}

/** Asks for a code, and reads it from the local mail version. */
export async function mailedCodeFor({ url, context }, email) {
  await ok(clientFor(url).post('/auth/email/request', { email }));
  return context.mail.sent.at(-1).code;
}

export const verifyEmail = async (server, person, email) =>
  person.post('/me/email', { email, code: await mailedCodeFor(server, email) });

/** A client for the account that has this email, with a new password and the sign-in's answer on it. */
export async function recoverByEmail(server, email, password) {
  const code = await mailedCodeFor(server, email);
  const answer = await ok(clientFor(server.url).post('/auth/password/reset', { email, code, password }));
  return { ...clientFor(server.url, answer.token), ...answer };
}
