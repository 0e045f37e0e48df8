import { readSearchKey } from '../../rules/contact.js';
import { MINUTE_MS } from '../../rules/dates.js';
import { findUser } from '../accounts/user-queries.js';
import { findSelf, isPhoneVerified, phoneRegionOf } from '../accounts/users.js';
import { Refusal, accepted, notFound } from '../base/refusals.js';
import { useQuota } from '../quotas/quotas.js';
import { findConnection } from './queries.js';

const KEY_COLUMNS = { email: 'email', phone: 'searchPhone' };

const searchQuota = ({ uid }) => ({
  of: ['search', uid],
  max: 30,
  windowMs: MINUTE_MS,
  message: 'Too many searches. Please wait a minute',
});

async function findDistributor({ db, write }, caller, column, value) {
  await write((tx) => useQuota(tx, searchQuota(caller)));
  const user = await findUser(db, column, value);
  if (user?.role !== 'distributor') return null;
  const connection = await findConnection(db, { retailerUid: caller.uid, distributorUid: user.uid });
  const { uid, businessName, area } = user;
  const match = { uid, businessName, area, connection };
  if (column === 'email') return { ...match, key: value, verified: user.emailVerified === 1 };
  // A uid is no secret, so it opens the phone only to a shop that may see it anyway.
  const key = column === 'uid' ? (connection?.distributorPhone ?? null) : value;
  return { ...match, key, verified: isPhoneVerified(user) };
}

async function findByBoth(context, caller, { phone, email }) {
  const match = await findDistributor(context, caller, 'email', email);
  return match && match.uid === (await findUser(context.db, 'searchPhone', phone))?.uid ? match : null;
}

/** The one distributor with that email or phone, read in the region of the searcher's own phone. */
export async function lookUp(context, caller, text) {
  const region = phoneRegionOf(await findSelf(context.db, caller), context.settings);
  const reading = readSearchKey(text, region);
  const ofBoth = reading.pair && (await findByBoth(context, caller, reading.pair));
  if (ofBoth) return ofBoth;
  const key = accepted('key', reading);
  const match = await findDistributor(context, caller, KEY_COLUMNS[reading.kind], key);
  if (!match) throw new Refusal(404, 'not_found', `No distributor was found for ${key}`);
  return match;
}

export async function lookUpInvite(context, caller, uid) {
  const match = await findDistributor(context, caller, 'uid', uid);
  if (!match) throw notFound('This distributor');
  return match;
}
