/** A row for each browser that wants reminders and was used since then, with each distributor of its shop. */
export const readRemindedBrowsers = (db, usedSince) =>
  db
    .selectFrom('devices')
    .innerJoin('sessions', 'sessions.id', 'devices.sessionId')
    .innerJoin('users', 'users.uid', 'sessions.uid')
    .innerJoin('connections', 'connections.retailerUid', 'users.uid')
    .select(['sessionId', 'reminderLead', 'remindedThrough', 'retailerUid', 'distributorUid'])
    .where('reminderLead', 'is not', null)
    .where('sessions.usedAt', '>=', usedSince)
    .where('users.notificationsOn', '=', 1)
    .where('connections.status', '=', 'accepted')
    .execute();
