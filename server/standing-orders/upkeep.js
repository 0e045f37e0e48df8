// What changes to connections and accounts do to standing orders.
import { ofPair } from '../connections/pairs.js';
import { DUE_AT_ONCE, announceChange } from './queries.js';

const PARTIES = ['id', 'retailerUid', 'distributorUid'];

/** Pauses without an end, so that a reconnect starts nothing by itself. */
export async function pauseStandingOrders(tx, pair) {
  const paused = await tx.db
    .updateTable('standingOrders')
    .set({ paused: 1, resumeOn: null, dueAt: null })
    .where(ofPair(pair))
    .returning(PARTIES)
    .execute();
  for (const standingOrder of paused) announceChange(tx, standingOrder);
}

export async function removeStandingOrdersOf(tx, uid) {
  const removed = await tx.db
    .deleteFrom('standingOrders')
    .where((eb) => eb.or({ retailerUid: uid, distributorUid: uid }))
    .returning(PARTIES)
    .execute();
  for (const standingOrder of removed) announceChange(tx, standingOrder);
  await tx.db.deleteFrom('unannouncedOrders').where('distributorUid', '=', uid).execute();
}

/** The job waits for the distributor's midnight, which moves with their time zone. */
export async function rescheduleStandingOrders(tx, distributorUid) {
  await tx.db
    .updateTable('standingOrders')
    .set({ dueAt: DUE_AT_ONCE })
    .where('distributorUid', '=', distributorUid)
    .where('dueAt', 'is not', null)
    .execute();
}

/** Those that will order again by themselves, so a pause with an end counts. */
export async function countRunningStandingOrders(db, pair) {
  const { count } = await db
    .selectFrom('standingOrders')
    .select((eb) => eb.fn.count('dueAt').as('count'))
    .where(ofPair(pair))
    .executeTakeFirstOrThrow();
  return count;
}
