import { readPage } from '../db/paging.js';
import { notFound } from '../http/errors.js';
import { wordsOf } from './outbox.js';

export async function listNotices(db, uid, { limit, cursor }) {
  const notices = db.selectFrom('notices').selectAll().where('uid', '=', uid);
  const { data, next } = await readPage(notices, { by: ['id'], direction: 'desc', limit, cursor });
  return { data: data.map((row) => ({ id: row.id, createdAt: row.createdAt, ...wordsOf(row) })), next };
}

export async function dismissNotice(tx, uid, id) {
  const { numDeletedRows } = await tx.db
    .deleteFrom('notices')
    .where('id', '=', id)
    .where('uid', '=', uid)
    .executeTakeFirst();
  if (Number(numDeletedRows) === 0) throw notFound('This notice');
}
