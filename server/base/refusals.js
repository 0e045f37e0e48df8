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

export const notConnected = (message = 'You are not connected to this distributor') =>
  new Refusal(403, 'not_connected', message);

export const notFound = (thing) => new Refusal(404, 'not_found', `${thing} was not found`);

export const conflict = (code, message, details) => new Refusal(409, code, message, details);

export const unprocessable = (code, message, details) => new Refusal(422, code, message, details);

export const rateLimited = (message, waitMs) =>
  new Refusal(429, 'rate_limited', message, { retryAfter: Math.max(1, Math.ceil(waitMs / 1000)) });

export const unavailable = (message = 'The server cannot do this just now. Please try again soon') =>
  new Refusal(503, 'unavailable', message, { retryAfter: 2 });

/** Takes a rule's `{ value }` or `{ problem }`, and returns the value or refuses that field. */
export function accepted(field, { value, problem }) {
  if (problem) throw invalid(field, problem);
  return value;
}
