import assert from 'node:assert/strict';

/** Calls the API over real HTTP. Each method resolves to `{ status, body, headers }`. */
export function clientFor(url, token) {
  const caller = (method) => async (path, body, headers) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : null, headers: response.headers };
  };
  return {
    token,
    get: caller('GET'),
    post: caller('POST'),
    put: caller('PUT'),
    patch: caller('PATCH'),
    delete: caller('DELETE'),
  };
}

/** The body of a call that must succeed. */
export async function ok(call) {
  const { status, body } = await call;
  assert.ok(status < 300, `Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}

/** The error of a call that must be refused with that status and code. */
export async function refused(call, status, code) {
  const answer = await call;
  assert.deepEqual([answer.status, answer.body?.error?.code], [status, code], JSON.stringify(answer.body));
  return answer.body.error;
}
