import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { readEmail } from '../../rules/contact.js';
import { Refusal, unauthorized, unavailable } from '../base/refusals.js';
import { lockName } from '../quotas/quotas.js';
import { emailTaken } from './passwords.js';
import { startSession } from './sessions.js';
import { insertUser, lockUser } from './user-queries.js';
import { profileOf } from './users.js';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const notAccepted = () => unauthorized('Google sign-in did not work. Please try again');

/** `{ configured, identify(idToken) }`, where `identify` gives the proven `{ googleSub, email }`. */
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

  async function identify(idToken) {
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
    if (payload.email_verified !== true || !email) throw notAccepted();
    return { googleSub: String(payload.sub), email };
  }

  return { configured: audience.length > 0, identify };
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
