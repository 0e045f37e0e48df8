// An order shows its parties' present phones, so it must stop showing them once the two have parted.
import { sql } from 'kysely';

// Every other status sorts after this one. As a range, it is read from the index without the connected shops.
const isParted = sql`"tie"."status" > 'accepted'`;

// An order is pending only while its pair is connected, so most need no further look.
const isPending = sql`"orders"."status" = 'pending'`;

export const whileConnected = sql`${isPending} or 'accepted' = (select "tie"."status" from "connections" as "tie"
  where "tie"."retailerUid" = "orders"."retailerUid" and "tie"."distributorUid" = "orders"."distributorUid")`;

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
    or ${sql.id('orders', other)} not in (select ${sql.id('tie', other)} from "connections" as "tie"
      where ${sql.id('tie', own)} = (select "uid" from "reader") and ${isParted})`;
}

/** A field for `jsonText`: the party's phone, which needs no escaping, or null. */
export const phoneOf = (party, isShown) => () => [
  sql`coalesce(case when ${isShown} then '"' || ${sql.ref(`${party}.phone`)} || '"' end, 'null')`,
];
