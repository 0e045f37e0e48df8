import { sql } from 'kysely';
import { searchableName } from '../../../rules/text.js';
import { updateFrom } from '../sets.js';

async function rewriteSearchTexts(db) {
  const users = await db
    .selectFrom('users')
    .select(['uid', 'businessName', 'area'])
    .where('businessName', 'is not', null)
    .execute();
  const rows = users.map(({ uid, businessName, area }) => ({
    uid,
    searchText: searchableName(`${businessName} ${area ?? ''}`),
  }));
  await updateFrom(db, 'users', 'uid', ['searchText'], JSON.stringify(rows)).execute();
}

// Earlier releases left a number to nobody once the distributor who took it had gone.
const passOnFreePhones = (db) =>
  sql`update "users" set "searchPhone" = "phone"
    where "role" = 'distributor' and "phone" is not null and "searchPhone" is null
      and not exists (select 1 from "users" as other where other."searchPhone" = "users"."phone")
      and not exists (
        select 1 from "users" as other
        where other."phone" = "users"."phone" and other."role" = 'distributor'
          and (other."createdAt", other."uid") < ("users"."createdAt", "users"."uid")
      )`.execute(db);

export async function up(db) {
  await db.schema
    .alterTable('connections')
    .addColumn('withdrawn', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await rewriteSearchTexts(db);
  await passOnFreePhones(db);
}
