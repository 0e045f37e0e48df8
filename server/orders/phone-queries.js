// An order shows its parties' present phones, so it must stop showing them once the two have parted.
import { sql } from 'kysely';
import { CONNECTION_STATUSES } from '../../rules/connection-status.js';

// Listing these, unlike "not accepted", lets the index skip a distributor's many connected shops.
const PARTED_STATUSES = CONNECTION_STATUSES.filter((status) => status !== 'accepted');
const isParted = sql`"pair"."status" in (${sql.join(PARTED_STATUSES.map(sql.lit))})`;

// An order is pending only while its pair is connected, so most need no further look.
const isPending = sql`"orders"."status" = 'pending'`;

export const whileConnected = sql`${isPending} or 'accepted' = (select "pair"."status" from "connections" as "pair"
  where "pair"."retailerUid" = "orders"."retailerUid" and "pair"."distributorUid" = "orders"."distributorUid")`;

/** Names who is reading, for `shownToReader`. `dueFrom` is the earliest date that may still be today. */
export const withReader = (db, { uid, dueFrom }) =>
  db.with('reader', () => sql`(select ${uid} as "uid", ${dueFrom} as "dueFrom")`);

/**
 * As `whileConnected` for a reader in that role, whose few former partners are read once for a whole page.
 * A confirmed order outlasts its connection, so it keeps its phones until its day is over.
 */
export function shownToReader(role) {
  const [own, other] =
    role === 'retailer' ? ['retailerUid', 'distributorUid'] : ['distributorUid', 'retailerUid'];
  return sql`${isPending}
    or ("orders"."status" = 'confirmed' and "orders"."deliveryDate" >= (select "dueFrom" from "reader"))
    or ${sql.id('orders', other)} not in (select ${sql.id('pair', other)} from "connections" as "pair"
      where ${sql.id('pair', own)} = (select "uid" from "reader") and ${isParted})`;
}
