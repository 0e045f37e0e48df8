import { STATUS_CODES } from 'node:http';
import { isUnavailable } from '../db/unavailable.js';

/** An answer of "no", with a message fit to show. Throwing one rolls its transaction back. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

export const invalid = (field, message) => new Refusal(400, 'invalid', message, { field });

export const unauthorized = (message = 'Please sign in again') => new Refusal(401, 'unauthorized', message);

export const forbidden = (message) => new Refusal(403, 'forbidden', message);

export const notConnected = () =>
  new Refusal(403, 'not_connected', 'You are not connected to this distributor');

export const notFound = (thing) => new Refusal(404, 'not_found', `${thing} was not found`);

export const conflict = (code, message, details) => new Refusal(409, code, message, details);

export const unprocessable = (code, message, details) => new Refusal(422, code, message, details);

export const rateLimited = (message, waitMs) =>
  new Refusal(429, 'rate_limited', message, { retryAfter: Math.max(1, Math.ceil(waitMs / 1000)) });

export const unavailable = (message = 'The server cannot do this just now. Please try again soon') =>
  new Refusal(503, 'unavailable', message, { retryAfter: 2 });

/** The value of a rule's `{ value }` or `{ problem }` reading. */
export function accepted(field, { value, problem }) {
  if (problem) throw invalid(field, problem);
  return value;
}

const tooLarge = () => new Refusal(413, 'too_large', 'This request is too large');

const unreadable = () => invalid('body', 'This request could not be read');

const bodyOf = ({ code, message, details }) => ({ error: { code, message, ...details } });

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return tooLarge();
  if (error.statusCode >= 400 && error.statusCode < 500) return unreadable();
  return null;
}

export function answerError(error, request, reply) {
  let refusal = asRefusal(error);
  if (!refusal) {
    request.log.error(
      { err: error, route: `${request.method} ${request.routeOptions.url}` },
      'A request failed',
    );
    refusal = isUnavailable(error)
      ? unavailable()
      : new Refusal(500, 'internal', 'Something went wrong on the server. Please try again');
  }
  if (refusal.details.retryAfter) reply.header('retry-after', refusal.details.retryAfter);
  return reply.code(refusal.status).type('application/json; charset=utf-8').send(bodyOf(refusal));
}

/** Answers what never became a request. One that timed out is just dropped, so that its sender tries again. */
export function answerBrokenHttp({ code }, socket) {
  if (socket.writable && code?.startsWith('HPE_')) {
    const refusal = code === 'HPE_HEADER_OVERFLOW' ? tooLarge() : unreadable();
    const body = JSON.stringify(bodyOf(refusal));
    const headers = `content-type: application/json\r\ncontent-length: ${body.length}\r\nconnection: close`;
    socket.write(`HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}\r\n${headers}\r\n\r\n${body}`);
  }
  socket.destroy();
}
