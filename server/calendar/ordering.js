import { SLOTS, closingProblem } from '../../rules/slots.js';
import { updateUser } from '../accounts/user-queries.js';
import { lockSelf } from '../accounts/users.js';
import { invalid } from '../base/refusals.js';
import { connectedShops } from '../connections/pair-queries.js';
import { orderingOf } from './calendar.js';

export function describeOrdering(distributor) {
  const { hours, closedDates } = orderingOf(distributor);
  return { ...hours, closedDates, configured: distributor.hours !== null };
}

export async function announceCalendar(tx, uid) {
  tx.emit([uid, ...(await connectedShops(tx.db, uid))], 'calendar', { id: uid });
}

/** Saves when slots close. Orders already placed stay as they are. */
export async function saveOrdering(tx, uid, { closedDates, ...hours }) {
  for (const slot of SLOTS) {
    const problem = closingProblem(slot, hours[slot]);
    if (problem) throw invalid(slot, problem);
  }
  await lockSelf(tx, { uid });
  const columns = {
    hours: JSON.stringify(hours),
    closedDates: JSON.stringify([...new Set(closedDates)].sort()),
  };
  await updateUser(tx, uid, columns);
  await announceCalendar(tx, uid);
  return describeOrdering(columns);
}
