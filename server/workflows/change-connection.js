import { moveConnection } from '../connections/moves.js';
import { pairOf } from '../connections/pair-queries.js';
import { cancelOrders } from '../orders/moves.js';
import { countOrdersOfPair, findLastOrderOfPair } from '../orders/queries.js';
import { withdrawRemindersOfPair } from '../reminders/reminders.js';
import { countRunningStandingOrders } from '../standing-orders/queries.js';
import { endStandingOrders, pauseStandingOrders } from '../standing-orders/upkeep.js';

/**
 * Moves a connection. A disconnect also cancels the pair's pending orders, and pauses its standing orders.
 * For a listed shop it is the removal, which cannot be undone, so those end.
 */
export async function changeConnection(tx, caller, id, { status, from }) {
  const connection = await moveConnection(tx, caller, id, status, from);
  if (status === 'disconnected') {
    const pair = pairOf(connection);
    await (connection.listed ? endStandingOrders : pauseStandingOrders)(tx, pair);
    await withdrawRemindersOfPair(tx, pair);
    await cancelOrders(
      tx,
      { ...pair, statuses: ['pending'] },
      {
        byUid: caller.uid,
        reason: connection.listed ? 'The shop was removed' : 'The connection was ended',
        cause: 'disconnect',
      },
    );
  }
  return connection;
}

/** What a pair has ordered, and what a disconnect would cancel and pause. */
export async function activityOf(db, pair) {
  const [counts, lastOrder, runningStandingOrders] = await Promise.all([
    countOrdersOfPair(db, pair),
    findLastOrderOfPair(db, pair),
    countRunningStandingOrders(db, pair),
  ]);
  return { ...counts, lastOrder, runningStandingOrders };
}
