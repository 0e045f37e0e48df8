import { serverAddress } from './serverAddress';
import { TimeLimitError, withinTimeLimit } from './timeLimit';

/**
 * @typedef {object} Call
 * @property {string} path
 * @property {string} [method] GET unless given.
 * @property {object} [params] The query string. Empty values are left out.
 * @property {any} [body]
 * @property {string} [token]
 * @property {string} [idempotencyKey]
 * @property {boolean} [isFile] Gives the answer as bytes.
 * @property {number} [timeLimitMs] For a call that may rightly take longer than others.
 */

/**
 * @typedef {object} ApiError The server's `error` with all its fields, or else "unreachable" or "server_down".
 * @property {string} code
 * @property {string} message A sentence to show.
 * @property {boolean} temporary Whether the same call may work later. A write that failed so may have happened.
 * @property {number} [status] The HTTP status, when the server itself answered.
 */

const UNREACHABLE = {
  code: 'unreachable',
  message: 'No connection. Check your signal and try again.',
  temporary: true,
};

export const SERVER_DOWN = {
  code: 'server_down',
  message: 'The server is not answering. Your signal is fine. Try again in a moment.',
  temporary: true,
};

// What a proxy says for a server that is down or busy.
const PROXY_FAILURES = [429, 500, 502, 503, 504];

function addressOf(path, params = {}) {
  const given = Object.entries(params).filter(([, value]) => value != null && value !== '');
  const query = new URLSearchParams(given).toString();
  return `${serverAddress()}${path}${query && `?${query}`}`;
}

async function exchange({ method = 'GET', path, params, body, token, idempotencyKey, isFile }, signal) {
  const response = await fetch(addressOf(path, params), {
    method,
    signal,
    body: JSON.stringify(body),
    headers: {
      // Left unsaid, iOS may call a write a form, which the server refuses.
      ...(method !== 'GET' && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
    },
  });
  // A proxy's error page or a Wi-Fi sign-in page is no answer from our server.
  const serverTime = response.headers.get('X-Server-Time');
  if (!serverTime) return { error: PROXY_FAILURES.includes(response.status) ? SERVER_DOWN : UNREACHABLE };

  const clockOffset = Number(serverTime) - Date.now();
  const { ok, status } = response;
  if (ok && isFile) return { clockOffset, data: new Uint8Array(await response.arrayBuffer()) };
  const answer = status === 204 ? null : await response.json();
  if (ok) return { clockOffset, data: answer };
  return { clockOffset, error: { ...answer.error, status, temporary: status >= 500 || status === 429 } };
}

/**
 * One call to the API. Resolves to `{ data }` or `{ error }`,
 * with `clockOffset` (the server's clock less ours) whenever the server itself answered, or else perhaps `timedOut`.
 */
export const request = (call) =>
  withinTimeLimit((signal) => exchange(call, signal), call.timeLimitMs).catch((cause) => ({
    error: UNREACHABLE,
    timedOut: cause instanceof TimeLimitError,
  }));
