// The token of a browser is its push subscription, as JSON text.
import { ECDH } from 'node:crypto';

const PUBLIC_KEY_BYTES = 65;
const AUTH_SECRET_BYTES = 16;

export const isBrowser = (device) => device.platform === 'web';

/** The subscription in a token, or null unless it has an HTTPS address and keys that can be encrypted for. */
export function subscriptionIn(token) {
  try {
    const { endpoint, keys } = JSON.parse(token);
    const { protocol, username, password } = new URL(endpoint);
    // This throws for a point that is not on the curve.
    const p256dh = ECDH.convertKey(keys.p256dh, 'prime256v1', 'base64url', 'base64url');
    const auth = Buffer.from(String(keys.auth), 'base64url');
    const hasPoint = Buffer.byteLength(p256dh, 'base64url') === PUBLIC_KEY_BYTES;
    const isUsable =
      protocol === 'https:' && !username && !password && hasPoint && auth.length === AUTH_SECRET_BYTES;
    return isUsable
      ? { endpoint: String(endpoint), keys: { p256dh, auth: auth.toString('base64url') } }
      : null;
  } catch {
    return null;
  }
}
