import { sql } from 'kysely';
import { isAnyOf, updateFrom } from '../sets.js';

const ROWS_AT_ONCE = 2000;
const DAY_MS = 86_400_000;

const after = (instant, days) => new Date(Date.parse(instant) + days * DAY_MS).toISOString();

// A date has ended in every zone a day and a half after it began in UTC.
const endOf = (date) => after(date, 1.5);

/** A stored notice has only its words and its target to tell how long it matters. */
function lifetimeOf({ id, title, target, createdAt }, order) {
  if (order) {
    const about = `slot ${order.retailerUid} ${order.distributorUid} ${order.deliveryDate} ${order.slot}`;
    return { id, about, expiresAt: endOf(order.deliveryDate) };
  }
  const isOfTomorrow = target.type === 'standing-order' && /^(No|Smaller) order for /.test(title);
  return { id, about: null, expiresAt: after(createdAt, isOfTomorrow ? 2 : 7) };
}

async function giveLifetimes(db, rows) {
  const notices = rows.map(({ message, ...row }) => ({ ...JSON.parse(message), ...row }));
  const ids = notices.map(({ target }) => target.id);
  const orders = await db
    .selectFrom('orders')
    .select(['id', 'retailerUid', 'distributorUid', 'deliveryDate', 'slot'])
    .where(isAnyOf(db, 'id', ids))
    .execute();
  const byId = new Map(orders.map((order) => [order.id, order]));
  const lifetimes = notices.map((notice) => lifetimeOf(notice, byId.get(notice.target.id)));
  await updateFrom(db, 'notices', 'id', ['about', 'expiresAt'], JSON.stringify(lifetimes)).execute();
}

export async function up(db, { text }) {
  for (const column of ['about', 'expiresAt'])
    await db.schema.alterTable('notices').addColumn(column, text).execute();

  const stored = db
    .selectFrom('notices')
    .select(['id', 'message', 'createdAt'])
    .orderBy('id')
    .limit(ROWS_AT_ONCE);
  let rows = await stored.execute();
  while (rows.length > 0) {
    await giveLifetimes(db, rows);
    rows = await stored.where('id', '>', rows.at(-1).id).execute();
  }

  const index = (name) => db.schema.createIndex(name).on('notices');
  await index('noticesByTopic')
    .columns(['uid', 'about'])
    .where(sql`about is not null`)
    .execute();
  await index('noticesByExpiry').column('expiresAt').execute();
}
