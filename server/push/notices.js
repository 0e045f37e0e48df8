import { notFound } from '../base/refusals.js';
import { contentOf } from './content.js';
import { deleteNotice, deleteNoticesThrough, readNoticePage } from './message-queries.js';
import { announceNotices } from './send.js';

const toNotice = (row) => ({
  id: row.id,
  createdAt: row.createdAt,
  expiresAt: row.expiresAt,
  ...contentOf(row),
});

export async function listNotices({ db, clock }, uid, page) {
  const { data, next } = await readNoticePage(db, uid, new Date(clock.now()).toISOString(), page);
  return { data: data.map(toNotice), next };
}

export async function dismissNotice(tx, uid, id) {
  if (!(await deleteNotice(tx, uid, id))) throw notFound('This notice');
  announceNotices(tx, [uid]);
}

/** With the id of the newest that was on show, any that has come since then stays. */
export async function dismissNotices(tx, uid, lastId) {
  await deleteNoticesThrough(tx, uid, lastId);
  announceNotices(tx, [uid]);
}
