import { hash } from 'node:crypto';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { readEmail } from '../../rules/contact.js';
import { BOUND_NONCE } from '../../rules/google-return.js';
import { Refusal, unauthorized, unavailable } from '../base/refusals.js';
import { lockName } from '../quotas/quotas.js';
import { emailTaken } from './passwords.js';
import { startSession } from './sessions.js';
import { insertUser, lockUser } from './user-queries.js';
import { profileOf } from './users.js';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const notAccepted = () => unauthorized('Google sign-in did not work. Please try again');

/** A token that is bound to an attempt needs that attempt's verifier, and a verifier goes with no other token. */
const belongTogether = (nonce, verifier) =>
  verifier === undefined
    ? !String(nonce).startsWith(BOUND_NONCE)
    : nonce === BOUND_NONCE + hash('sha256', verifier);

/** `{ client, identify }`: what the app asks Google with, if that is set up, and what proves `{ googleSub, email }`. */
export function createGoogleVerifier({ settings, clock, log }) {
  const audience = settings.GOOGLE_CLIENT_IDS.split(/[\s,]+/).filter(Boolean);
  const publishedKeys = createRemoteJWKSet(new URL(settings.GOOGLE_JWKS_URL));

  async function keyFor(header) {
    try {
      return await publishedKeys(header);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) {
        throw error;
      }
      log.warn({ reason: error.message }, "Google's keys could not be fetched");
      throw unavailable('We could not reach Google. Please try again');
    }
  }

  async function identify({ idToken, verifier }) {
    if (audience.length === 0) {
      throw new Refusal(503, 'not_configured', 'This server has not set up Google sign-in');
    }
    const { payload } = await jwtVerify(idToken, keyFor, {
      issuer: ISSUERS,
      audience,
      algorithms: ['RS256'],
      requiredClaims: ['sub', 'exp', 'email'],
      currentDate: new Date(clock.now()),
    }).catch((error) => Promise.reject(error instanceof Refusal ? error : notAccepted()));
    const { value: email } = readEmail(String(payload.email));
    if (payload.email_verified !== true || !email || !belongTogether(payload.nonce, verifier))
      throw notAccepted();
    return { googleSub: String(payload.sub), email };
  }

  const client = audience.length > 0 ? { clientId: audience[0], authUrl: settings.GOOGLE_AUTH_URL } : null;
  return { client, identify };
}

/** An account is keyed on Google's id. An email alone never opens one that was made another way. */
export const signInByGoogle = ({ write }, identity) =>
  write(async (tx) => {
    await lockName(tx, 'google', identity.googleSub);
    const user =
      (await lockUser(tx, 'googleSub', identity.googleSub)) ??
      (await insertUser(tx, { ...identity, emailVerified: 1 }));
    if (!user) throw await emailTaken(tx.db, identity.email, 'It was made with another Google account');
    return { token: await startSession(tx, user.uid, 'google'), user: profileOf(user) };
  });
