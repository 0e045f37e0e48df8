import { once } from 'node:events';
import { connect } from 'node:net';
import nodemailer from 'nodemailer';
import { parseConnectionUrl } from 'nodemailer/lib/shared/index.js';

/** A gateway that hands each `{ to, subject, text }` to the operator's SMTP server, or fails within `timeoutMs`. */
export function smtpGateway({ SMTP_URL, MAIL_FROM }, timeoutMs) {
  const options = parseConnectionUrl(SMTP_URL);
  const { host, secure, port = secure ? 465 : 587 } = options;

  async function sendOver(connection, { to, subject, text }) {
    await once(connection, 'connect');
    // Given a `socket` in place of a `connection`, Nodemailer would speak plain text to smtps://.
    const transport = nodemailer.createTransport({ ...options, connection });
    await transport.sendMail({ from: MAIL_FROM, to: { name: '', address: to }, subject, text });
  }

  function send(message) {
    // Nodemailer limits each step and not the whole, so the connection is ours to close.
    const connection = connect(port, host);
    let timer;
    const timeout = new Promise((_, reject) => {
      timer = setTimeout(() => {
        reject(new Error('The mail server did not answer'));
        connection.destroy();
      }, timeoutMs);
    });
    return Promise.race([sendOver(connection, message), timeout]).finally(() => clearTimeout(timer));
  }
  return { isRelay: true, send };
}
