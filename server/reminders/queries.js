import { hasOrderOn } from '../connections/queries.js';
import { isListedIn } from '../connections/listed-queries.js';
import { insertRows } from '../db/sets.js';

/** The connected shops that have an account, and no order for the date: `{ retailerUid }`. */
export const readAccountsWithoutOrder = (db, distributorUid, date) =>
  db
    .selectFrom('connections')
    .select('retailerUid')
    .where((where) => where.and({ distributorUid, status: 'accepted' }))
    .where((where) => where.not(isListedIn('retailerUid')(where)))
    .where((where) => where.not(where.parens(hasOrderOn(date)(where))))
    .execute();

/** The reminders with those values in their columns. */
export const readReminders = (db, columns) =>
  db
    .selectFrom('reminders')
    .selectAll()
    .where((where) => where.and(columns))
    .execute();

export const insertReminders = (tx, reminders) => insertRows(tx.db, 'reminders', reminders);

/** Returns the reminders that went. */
export const deleteRemindersOf = (tx, { role, uid }) =>
  tx.db.deleteFrom('reminders').where(`${role}Uid`, '=', uid).returningAll().execute();
