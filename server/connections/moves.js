import {
  REQUESTS_PER_DAY,
  mayMoveConnection,
  rejectionEndsAt,
  requestObstacle,
} from '../../rules/connection-status.js';
import { DAY_MS } from '../../rules/dates.js';
import { lockUser } from '../accounts/user-queries.js';
import { lockSelf } from '../accounts/users.js';
import { conflict, notFound } from '../base/refusals.js';
import { useQuota } from '../quotas/quotas.js';
import { emitChange, pushChange } from './announce.js';
import { withListedMatches } from './listed-shops.js';
import {
  disconnectAll,
  findConnection,
  lockConnection,
  lockConnections,
  ownedBy,
  saveDecision,
  saveRequest,
} from './queries.js';

function refuseRequest(connection, now) {
  const obstacle = requestObstacle(connection, now);
  if (obstacle === 'already_requested') throw conflict(obstacle, 'Already requested');
  if (obstacle === 'too_soon') {
    const retryAt = new Date(rejectionEndsAt(connection)).toISOString();
    throw conflict(obstacle, 'You can ask again 24 hours after a rejection', { retryAt });
  }
}

const requestQuota = ({ retailerUid, distributorUid }) => ({
  of: ['request', retailerUid, distributorUid],
  max: REQUESTS_PER_DAY,
  windowMs: DAY_MS,
  message: `You have asked this distributor ${REQUESTS_PER_DAY} times in a day. Please try again tomorrow`,
});

export async function requestConnection(tx, caller, distributorUid) {
  // There may be no connection to lock yet, so a double tap is held back by the lock on the shop.
  await lockSelf(tx, caller);
  const distributor = await lockUser(tx, 'uid', distributorUid, 'share');
  if (distributor?.role !== 'distributor') throw notFound('This distributor');
  const pair = { retailerUid: caller.uid, distributorUid };
  refuseRequest(await lockConnection(tx, pair), tx.now);
  await useQuota(tx, requestQuota(pair));

  await saveRequest(tx, pair);
  const connection = await findConnection(tx.db, pair);
  emitChange(tx, connection);
  await pushChange(tx, [connection], 'retailer', 'requested');
  return connection;
}

function badMove({ status: current }, status) {
  if (current === status) return conflict('bad_transition', `This connection is already ${status}`);
  return conflict('bad_transition', `This connection is ${current}, so you cannot mark it ${status}`);
}

const movedMeanwhile = ({ status }) =>
  conflict('stale', `This connection is now ${status}, so nothing was changed`, { connectionStatus: status });

/**
 * Changes the connection alone, and only if its status is still `from`, when that is given.
 * What that means for the pair's orders is in workflows/change-connection.js.
 */
export async function moveConnection(tx, caller, id, status, from) {
  const before = await lockConnection(tx, { id, ...ownedBy(caller) });
  if (!before) throw notFound('This connection');
  if (from && before.status !== from) throw movedMeanwhile(before);
  if (!mayMoveConnection(caller.role, before, status, tx.now)) throw badMove(before, status);

  const withdrawn = status === 'disconnected' && before.status === 'pending';
  await saveDecision(tx, [id], status, { withdrawn });
  const connection = await findConnection(tx.db, { id });
  emitChange(tx, connection);
  await pushChange(tx, [connection], caller.role, withdrawn ? 'withdrawn' : status);
  return connection;
}

function obstacleToAccepting(request) {
  if (!request) return 'not_found';
  if (request.status !== 'pending') return 'bad_transition';
  // Accepted as it is, the shop would be in the book twice.
  return request.listedMatch ? 'matches_listed' : null;
}

/** Accepts each of the distributor's waiting requests that has one of the `ids`: `{ accepted, skipped }`. */
export async function acceptRequests(tx, caller, ids) {
  const found = await withListedMatches(tx.db, caller.uid, await lockConnections(tx, caller.uid, ids));
  const byId = new Map(found.map((request) => [request.id, request]));
  const outcomes = [...new Set(ids)].map((id) => ({ id, code: obstacleToAccepting(byId.get(id)) }));
  const accepted = outcomes.filter(({ code }) => !code).map(({ id }) => id);
  const requests = accepted.map((id) => byId.get(id));

  await saveDecision(tx, accepted, 'accepted');
  for (const request of requests) emitChange(tx, request);
  await pushChange(tx, requests, 'distributor', 'accepted');
  return { accepted, skipped: outcomes.filter(({ code }) => code) };
}

/** Ends every connection of an account that is being deleted. */
export async function endConnectionsOf(tx, { uid, role }) {
  const ended = await disconnectAll(tx, { uid, role });
  for (const connection of ended) emitChange(tx, connection);
  const thatWere = (status) => ended.filter((connection) => connection.status === status);
  await pushChange(tx, thatWere('accepted'), role, 'deleted');
  if (role === 'distributor') await pushChange(tx, thatWere('pending'), role, 'deletedUnanswered');
}
