import { clientFor, ok } from './client.js';

/** Asks for a code, and reads it from the local SMS version. */
export async function codeFor({ url, context }, phone) {
  await ok(clientFor(url).post('/auth/sms/request', { phone }));
  return context.sms.sent.at(-1).code;
}

/** A client for whoever that number opens, with the sign-in's answer on it. */
export async function signInBySms(server, phone) {
  const code = await codeFor(server, phone);
  const answer = await ok(clientFor(server.url).post('/auth/sms/verify', { phone, code }));
  return { ...clientFor(server.url, answer.token), ...answer };
}

export const verifyPhone = async (server, person, phone) =>
  person.post('/me/phone', { phone, code: await codeFor(server, phone) });

export const otherThan = (code) => (code === '000000' ? '111111' : '000000');
