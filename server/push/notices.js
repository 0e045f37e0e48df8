import { notFound } from '../base/refusals.js';
import { deleteNotice, readNoticePage } from './message-queries.js';
import { contentOf } from './outbox.js';

export async function listNotices(db, uid, page) {
  const { data, next } = await readNoticePage(db, uid, page);
  return { data: data.map((row) => ({ id: row.id, createdAt: row.createdAt, ...contentOf(row) })), next };
}

export async function dismissNotice(tx, uid, id) {
  if (!(await deleteNotice(tx, uid, id))) throw notFound('This notice');
}
