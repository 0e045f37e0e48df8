import { readPage } from '../db/paging.js';
import { updateFrom } from '../db/sets.js';

/** A page of the distributor's connections that are on a round, ended ones too. */
export const readStops = (db, distributorUid, { limit, cursor }) =>
  readPage(
    db
      .selectFrom('connections')
      .select(['id', 'retailerUid', 'status', 'round', 'stop'])
      .where('distributorUid', '=', distributorUid)
      .where('round', 'is not', null),
    { by: ['id'], limit, cursor },
  );

/** `places` holds `{ id, round, stop }`, by connection. */
export const savePlaces = (tx, places) =>
  updateFrom(tx.db, 'connections', 'id', ['round', 'stop'], JSON.stringify(places)).execute();

export const deleteRoundsOf = (tx, distributorUid) =>
  tx.db
    .updateTable('connections')
    .set({ round: null, stop: null })
    .where('distributorUid', '=', distributorUid)
    .execute();
