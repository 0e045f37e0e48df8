// What changes to connections and accounts do to standing orders.
import { announceChange } from './announce.js';
import { takeUnannounced } from './job-queries.js';
import { deleteStandingOrdersOfPair } from './transfer-queries.js';
import { deleteRowsOf, pauseRowsOfPair } from './write-queries.js';

/** Pauses without an end, so that a reconnect starts nothing by itself. */
export async function pauseStandingOrders(tx, pair) {
  const paused = await pauseRowsOfPair(tx, pair);
  for (const standingOrder of paused) announceChange(tx, standingOrder);
}

export async function endStandingOrders(tx, pair) {
  const ended = await deleteStandingOrdersOfPair(tx, pair);
  for (const standingOrder of ended) announceChange(tx, standingOrder);
}

export async function removeStandingOrdersOf(tx, uid) {
  const removed = await deleteRowsOf(tx, uid);
  for (const standingOrder of removed) announceChange(tx, standingOrder);
  await takeUnannounced(tx, [uid]);
}
