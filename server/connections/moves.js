import {
  REQUESTS_PER_DAY,
  mayMoveConnection,
  rejectionEndsAt,
  requestObstacle,
} from '../../rules/connection-status.js';
import { DAY_MS } from '../../rules/dates.js';
import { useQuota } from '../accounts/quotas.js';
import { lockSelf, lockUser } from '../accounts/users.js';
import { newId } from '../db/ids.js';
import { conflict, notFound } from '../http/errors.js';
import { cancelOrders } from '../orders/moves.js';
import { pauseStandingOrders } from '../standing-orders/upkeep.js';
import { emitChange, pushChange } from './announce.js';
import { ofPair } from './pairs.js';
import { findConnection, lockConnection, ownedBy } from './queries.js';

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
  // The lock on the shop makes its double taps take turns, before there is a connection to lock.
  await lockSelf(tx, caller);
  const distributor = await lockUser(tx, 'uid', distributorUid, 'share');
  if (distributor?.role !== 'distributor') throw notFound('This distributor');
  const pair = { retailerUid: caller.uid, distributorUid };
  refuseRequest(await lockConnection(tx, pair), tx.now);
  await useQuota(tx, requestQuota(pair));

  const request = { status: 'pending', requestedAt: tx.at, decidedAt: null };
  await tx.db
    .insertInto('connections')
    .values({ id: newId(), ...pair, ...request })
    .onConflict((clash) => clash.columns(Object.keys(pair)).doUpdateSet(request))
    .execute();
  const connection = await findConnection(tx.db, pair);
  emitChange(tx, connection);
  await pushChange(tx, [connection], 'retailer', 'requested');
  return connection;
}

async function stopOrdering(tx, pair, byUid) {
  await pauseStandingOrders(tx, pair);
  const pendingOfPair = (orders) => orders.where(ofPair(pair)).where('orders.status', '=', 'pending');
  await cancelOrders(tx, pendingOfPair, { byUid, reason: 'The connection was ended' });
}

function badMove({ status: current }, status) {
  if (current === status) return conflict('bad_transition', `This connection is already ${status}`);
  return conflict('bad_transition', `This connection is ${current}, so you cannot mark it ${status}`);
}

export async function moveConnection(tx, caller, id, status) {
  const before = await lockConnection(tx, { id, ...ownedBy(caller) });
  if (!before) throw notFound('This connection');
  if (!mayMoveConnection(caller.role, before, status, tx.now)) throw badMove(before, status);

  await tx.db.updateTable('connections').set({ status, decidedAt: tx.at }).where('id', '=', id).execute();
  const connection = await findConnection(tx.db, { id });
  const isWithdrawal = status === 'disconnected' && before.status === 'pending';
  emitChange(tx, connection);
  await pushChange(tx, [connection], caller.role, isWithdrawal ? 'withdrawn' : status);
  if (status === 'disconnected') await stopOrdering(tx, connection, caller.uid);
  return connection;
}

/** Ends every connection of an account that is being deleted. */
export async function endConnectionsOf(tx, { uid, role }) {
  const unended = (query) => query.where(`${role}Uid`, '=', uid).where('status', '!=', 'disconnected');
  const ended = await tx
    .locking(unended(tx.db.selectFrom('connections').selectAll()).orderBy('id'))
    .execute();
  await unended(tx.db.updateTable('connections').set({ status: 'disconnected', decidedAt: tx.at })).execute();
  for (const connection of ended) emitChange(tx, connection);
  const trading = ended.filter(({ status }) => status === 'accepted');
  await pushChange(tx, trading, role, 'deleted');
}
