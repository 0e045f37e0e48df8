import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

const CLIENT_ID = 'web-client';

const encoded = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');

/**
 * Stands in for Google on loopback. It publishes a key, and its account chooser is a page with a link to sign in as
 * a new person and one to cancel. It returns only to the `redirectUris` that a test registers.
 */
export async function startGoogle() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const redirectUris = [];

  function newToken(nonce) {
    const sub = randomUUID();
    const account = { sub, email: `${sub}@example.com`, email_verified: true };
    // It must hold on the tests' clock and on the real one.
    const claims = { ...account, iss: 'accounts.google.com', aud: CLIENT_ID, exp: 2 ** 32, nonce };
    const signed = `${encoded({ alg: 'RS256' })}.${encoded(claims)}`;
    return `${signed}.${sign('sha256', Buffer.from(signed), privateKey).toString('base64url')}`;
  }

  function chooserFor({
    client_id: client,
    redirect_uri: redirectUri,
    response_type: type,
    scope,
    nonce,
    state,
  }) {
    const isValid = client === CLIENT_ID && type === 'id_token' && scope === 'openid email' && nonce && state;
    if (!isValid || !redirectUris.includes(redirectUri)) return '<h1>Access blocked</h1>';
    const link = (name, answer) =>
      `<a href="${redirectUri}#${new URLSearchParams({ state, ...answer })}">${name}</a>`;
    return `${link('Continue', { id_token: newToken(nonce) })} ${link('Cancel', { error: 'access_denied' })}`;
  }

  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    if (pathname === '/keys') response.end(JSON.stringify({ keys: [publicKey.export({ format: 'jwk' })] }));
    else response.setHeader('content-type', 'text/html').end(chooserFor(Object.fromEntries(searchParams)));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return {
    settings: {
      GOOGLE_CLIENT_IDS: CLIENT_ID,
      GOOGLE_JWKS_URL: `${url}/keys`,
      GOOGLE_AUTH_URL: `${url}/auth`,
    },
    redirectUris,
    newToken,
    stop: () => server.close().closeAllConnections(),
  };
}
