// Rounds are the distributor's own, so no shop is told of a change.
import { invalid, notFound } from '../base/refusals.js';
import { lockConnections } from '../connections/queries.js';
import { savePlaces } from './queries.js';

async function store(tx, distributorUid, places) {
  await savePlaces(tx, places);
  tx.emit([distributorUid], 'rounds', {});
}

/** Sets each `{ id, round?, stop? }`, or none if one of the connections is not the distributor's. */
export async function setRounds(tx, distributorUid, changes) {
  const ids = [...new Set(changes.map(({ id }) => id))];
  if (ids.length < changes.length) throw invalid('connections', 'Name each shop only once');
  const connections = await lockConnections(tx, distributorUid, ids);
  if (connections.length < ids.length) throw notFound('One of these shops');

  const placeOf = new Map(connections.map(({ id, place }) => [id, place]));
  const places = changes.map((change) => ({ ...placeOf.get(change.id), ...change }));
  await store(tx, distributorUid, places);
}

/** Gives a listed shop's round and stop, if it has any, to the Connection of its account. Returns that Connection. */
export async function passOnPlace(tx, { place }, account) {
  if (place.round === null) return account;
  await store(tx, account.distributorUid, [{ id: account.id, ...place }]);
  return { ...account, place };
}
