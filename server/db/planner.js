import { sql } from 'kysely';

/** A text column whose indexes the planner may not use, so that it picks a narrower one. */
export const unindexed = (column) => sql`${sql.ref(column)} || ''`;
