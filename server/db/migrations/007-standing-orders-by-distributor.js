import { sql } from 'kysely';
import { onPostgres } from '../dialect.js';

// The job goes distributor by distributor. With their rows side by side, SQLite rewrites far fewer pages.
const STATEMENTS = [
  `alter table standingOrders rename to scattered`,
  `create table standingOrders (
    id text not null,
    retailerUid text not null,
    distributorUid text not null,
    weekdays text not null,
    slot text not null,
    lines text not null,
    paused integer not null,
    resumeOn text,
    skipDates text not null,
    overrides text not null,
    startsOn text not null,
    decidedThrough text not null,
    outcomes text not null,
    lastGeneratedDate text,
    dueAt text,
    createdAt text not null,
    primary key (distributorUid, id)
  ) without rowid`,
  `insert into standingOrders select * from scattered order by distributorUid, id`,
  `drop table scattered`,
  `create unique index standingOrdersById on standingOrders (id)`,
  `create index standingOrdersByRetailer on standingOrders (retailerUid, distributorUid)`,
  `create index standingOrdersByDueTime on standingOrders (dueAt, distributorUid, id)`,
];

export async function up(db) {
  if (onPostgres(db)) return;
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
