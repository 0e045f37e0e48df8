import { readPage } from '../db/paging.js';
import { isAnyOf } from '../db/sets.js';

/** The columns that people type into. */
export const TYPED_FIELDS = ['note', 'rejectReason', 'cancelReason'];

const PAGE = { by: ['deliveryDate', 'id'], limit: 2000 };

const selectTexts = (db) =>
  db.selectFrom('orders').select(['id', 'deliveryDate', 'status', 'changes', ...TYPED_FIELDS]);

const ordersOf = (db, { uid, role }) => selectTexts(db).where(`${role}Uid`, '=', uid);

export const readTextsBefore = (db, user, date, cursor) =>
  readPage(ordersOf(db, user).where('deliveryDate', '<', date), { ...PAGE, cursor });

/** The texts of the orders with those `ids`, and of all the user's orders from `newFrom` on. */
export async function lockTexts(tx, user, { ids, newFrom }) {
  const lock = (query) => tx.locking(query.orderBy('id')).execute();
  return [
    ...(await lock(selectTexts(tx.db).where(isAnyOf(tx.db, 'id', ids)))),
    ...(await lock(ordersOf(tx.db, user).where('deliveryDate', '>=', newFrom))),
  ];
}
