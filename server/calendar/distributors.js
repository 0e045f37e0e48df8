import { prepared } from '../db/prepared.js';
import { unauthorized } from '../http/errors.js';

const distributor = (db, uid) =>
  db
    .selectFrom('users')
    .select(['timeZone', 'hours', 'closedDates'])
    .where('uid', '=', uid)
    .where('deletedAt', 'is', null);

const selectDistributor = prepared((db, { uid }) => distributor(db, uid));

/** What a distributor's calendar is made from. */
export const findDistributor = async (db, uid) => (await selectDistributor(db, { uid }))[0];

export async function ownDistributor(db, uid) {
  const row = await findDistributor(db, uid);
  if (!row) throw unauthorized();
  return row;
}

/** The caller's own row, so that nothing is added to an account while it is being deleted. */
export const lockDistributor = (tx, uid, strength) =>
  tx.locking(distributor(tx.db, uid), strength).executeTakeFirstOrThrow(() => unauthorized());

const selectStatus = prepared((db, { retailerUid, distributorUid }) =>
  db
    .selectFrom('connections')
    .select('status')
    .where('retailerUid', '=', retailerUid)
    .where('distributorUid', '=', distributorUid),
);

export const connectionStatus = async (db, retailerUid, distributorUid) =>
  (await selectStatus(db, { retailerUid, distributorUid }))[0]?.status;

export async function connectedShops(db, distributorUid) {
  const rows = await db
    .selectFrom('connections')
    .select('retailerUid')
    .where('distributorUid', '=', distributorUid)
    .where('status', '=', 'accepted')
    .execute();
  return rows.map((row) => row.retailerUid);
}
