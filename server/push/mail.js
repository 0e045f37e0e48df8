import { Socket } from 'node:net';
import nodemailer from 'nodemailer';
import { parseConnectionUrl } from 'nodemailer/lib/shared/index.js';

/** A gateway that hands each `{ to, subject, text }` to the operator's SMTP server, or fails within `timeoutMs`. */
export function smtpGateway({ SMTP_URL, MAIL_FROM }, timeoutMs) {
  const connection = parseConnectionUrl(SMTP_URL);

  function send({ to, subject, text }) {
    // Nodemailer limits each step and not the whole, so the socket is ours to close.
    const socket = new Socket();
    const transport = nodemailer.createTransport({ ...connection, socket });
    let timer;
    const timeout = new Promise((_, reject) => {
      timer = setTimeout(() => {
        reject(new Error('The mail server did not answer'));
        socket.once('connect', () => socket.destroy()).destroy();
      }, timeoutMs);
    });
    const sending = transport.sendMail({ from: MAIL_FROM, to: { name: '', address: to }, subject, text });
    return Promise.race([sending, timeout]).finally(() => clearTimeout(timer));
  }
  return { isRelay: true, send };
}
