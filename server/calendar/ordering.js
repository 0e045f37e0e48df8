import { SLOTS, closingProblem } from '../../rules/slots.js';
import { invalid } from '../http/errors.js';
import { orderingOf } from './calendar.js';
import { connectedShops, lockDistributor } from './distributors.js';

export function describeOrdering(distributor) {
  const { hours, closedDates } = orderingOf(distributor);
  return { ...hours, closedDates, configured: distributor.hours !== null };
}

/** Saves when slots close. Orders already placed stay as they are. */
export async function saveOrdering(tx, uid, { closedDates, ...hours }) {
  for (const slot of SLOTS) {
    const problem = closingProblem(slot, hours[slot]);
    if (problem) throw invalid(slot, problem);
  }
  await lockDistributor(tx, uid, 'update');
  const columns = {
    hours: JSON.stringify(hours),
    closedDates: JSON.stringify([...new Set(closedDates)].sort()),
  };
  await tx.db.updateTable('users').set(columns).where('uid', '=', uid).execute();
  tx.emit([uid, ...(await connectedShops(tx.db, uid))], 'calendar', { id: uid });
  return describeOrdering(columns);
}
