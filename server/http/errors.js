import { STATUS_CODES } from 'node:http';
import { Refusal, invalid, unavailable } from '../base/refusals.js';
import { isUnavailable } from '../db/unavailable.js';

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
