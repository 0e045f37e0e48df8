// What the other subjects need to know of a shop's connection with a distributor.
import { prepared } from '../db/prepared.js';

/** The two parties of a connection, an order or a standing order. */
export const pairOf = ({ retailerUid, distributorUid }) => ({ retailerUid, distributorUid });

/** The same as one text, for the key of a Map. */
export const pairKey = ({ retailerUid, distributorUid }) => `${retailerUid} ${distributorUid}`;

/** A condition on any table that has both parties' columns. */
export const ofPair =
  ({ retailerUid, distributorUid }) =>
  (where) =>
    where.and({ retailerUid, distributorUid });

const statusOf = (db, pair) => db.selectFrom('connections').select('status').where(ofPair(pair));

const selectStatus = prepared(statusOf);

/** Undefined for a shop that has never asked. */
export const pairStatus = async (db, pair) => (await selectStatus(db, pair))[0]?.status;

/** Locks the pair's connection, which every writer of their orders takes first. True when it is accepted. */
export const lockPair = async (tx, pair) =>
  (await tx.locking(statusOf(tx.db, pair)).executeTakeFirst())?.status === 'accepted';

export async function connectedShops(db, distributorUid) {
  const rows = await db
    .selectFrom('connections')
    .select('retailerUid')
    .where('distributorUid', '=', distributorUid)
    .where('status', '=', 'accepted')
    .execute();
  return rows.map((row) => row.retailerUid);
}
