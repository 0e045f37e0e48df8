import { ofPair } from '../connections/pair-queries.js';
import { DUE_AT_ONCE, toRow } from './queries.js';

const PARTIES = ['id', 'retailerUid', 'distributorUid'];

export const insertStandingOrder = (tx, standingOrder) =>
  tx.db.insertInto('standingOrders').values(toRow(standingOrder)).execute();

export const updateStandingOrder = (tx, standingOrder) =>
  tx.db.updateTable('standingOrders').set(toRow(standingOrder)).where('id', '=', standingOrder.id).execute();

export const deleteRow = (tx, { id }) => tx.db.deleteFrom('standingOrders').where('id', '=', id).execute();

export const deleteRowsOf = (tx, uid) =>
  tx.db
    .deleteFrom('standingOrders')
    .where((where) => where.or({ retailerUid: uid, distributorUid: uid }))
    .returning(PARTIES)
    .execute();

export const pauseRowsOfPair = (tx, pair) =>
  tx.db
    .updateTable('standingOrders')
    .set({ paused: 1, resumeOn: null, dueAt: null })
    .where(ofPair(pair))
    .returning(PARTIES)
    .execute();

/** The job waits for the distributor's midnight, which moves with their time zone. */
export async function rescheduleStandingOrders(tx, distributorUid) {
  await tx.db
    .updateTable('standingOrders')
    .set({ dueAt: DUE_AT_ONCE })
    .where('distributorUid', '=', distributorUid)
    .where('dueAt', 'is not', null)
    .execute();
}
