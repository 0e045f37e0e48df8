import { sql } from 'kysely';
import { searchForm } from '../../rules/text.js';
import { locking } from '../db/locking.js';
import { readPageByName } from '../db/names.js';
import { prepared } from '../db/prepared.js';
import { isAnyOf } from '../db/sets.js';

export const toItem = (row) => ({ ...row, active: row.active === 1, everOrdered: row.everOrdered === 1 });

export const toItemRow = (item) => ({
  ...item,
  sortName: searchForm(item.name),
  active: Number(item.active),
  everOrdered: Number(item.everOrdered),
});

// A key lock holds off `lockOwnItem`, yet lets orders mark the item as ordered without a deadlock.
const selectForOrdering = prepared((db, { ids }) =>
  locking(
    db,
    db
      .selectFrom('items')
      .select(['id', 'distributorUid', 'name', 'unit', 'price', 'active', 'everOrdered'])
      .where(isAnyOf(db, 'id', ids))
      .orderBy('id'),
    'key',
  ),
);

/** The rows of those items, whoever owns them, which cannot be edited or deleted until the transaction ends. */
export const lockItems = (tx, ids) => selectForOrdering(tx.db, { ids: [...new Set(ids)] });

export async function markOrdered(tx, ids) {
  if (ids.length === 0) return;
  await tx.db
    .updateTable('items')
    .set({ everOrdered: 1 })
    .where(isAnyOf(tx.db, 'id', [...new Set(ids)]))
    .where('everOrdered', '=', sql.lit(0))
    .execute();
}

const ownItem = (db, distributorUid, id) =>
  db.selectFrom('items').selectAll().where('id', '=', id).where('distributorUid', '=', distributorUid);

export const findOwnItem = (db, distributorUid, id) => ownItem(db, distributorUid, id).executeTakeFirst();

export const lockOwnItem = (tx, distributorUid, id) =>
  tx.locking(ownItem(tx.db, distributorUid, id)).executeTakeFirst();

export async function readItemPage(db, { distributorUid, activeOnly, limit, cursor }) {
  const query = db
    .selectFrom('items')
    .selectAll()
    .where('distributorUid', '=', distributorUid)
    .$if(activeOnly, (all) => all.where('active', '=', 1));
  const { data, next } = await readPageByName(query, { table: 'items', key: 'id', id: 'id', limit, cursor });
  return { data: data.map(toItem), next };
}

/** What pricing needs of those items, without a lock. */
export const readItems = prepared((db, { ids }) =>
  db
    .selectFrom('items')
    .select(['id', 'name', 'unit', 'price', 'active'])
    .where(isAnyOf(db, 'id', ids)),
);

export const insertItem = (tx, item) => tx.db.insertInto('items').values(toItemRow(item)).execute();

export const updateItem = (tx, item) =>
  tx.db.updateTable('items').set(toItemRow(item)).where('id', '=', item.id).execute();

export const deleteItem = (tx, id) => tx.db.deleteFrom('items').where('id', '=', id).execute();

export const deleteItemsOf = (tx, distributorUid) =>
  tx.db.deleteFrom('items').where('distributorUid', '=', distributorUid).execute();
