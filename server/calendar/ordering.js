import { LIMITS } from '../../rules/limits.js';
import { SLOTS, closingProblem, offeredSlots } from '../../rules/slots.js';
import { todayIn } from '../../rules/zoned-calendar.js';
import { updateUser } from '../accounts/user-queries.js';
import { lockSelf } from '../accounts/users.js';
import { invalid, unprocessable } from '../base/refusals.js';
import { connectedShops } from '../connections/pair-queries.js';
import { orderingOf } from './calendar.js';

export function describeOrdering(distributor) {
  const { hours, closedDates } = orderingOf(distributor);
  return { ...hours, closedDates, configured: distributor.hours !== null };
}

export async function announceCalendar(tx, uid) {
  tx.emit([uid, ...(await connectedShops(tx.db, uid))], 'calendar', { id: uid });
}

/** Adds a date to a distributor's closed ones, and forgets those that have passed. */
function withClosed(closedDates, date, today) {
  if (date < today) throw unprocessable('date_out_of_range', 'That date has already passed');
  const dates = new Set(closedDates.filter((each) => each >= today)).add(date);
  if (dates.size > LIMITS.listedDates)
    throw invalid('date', `At most ${LIMITS.listedDates} dates can be closed`);
  return [...dates];
}

/**
 * Changes any of a distributor's `hours` and `closedDates`, or one date to `close` or `reopen`.
 * Orders already placed stay as they are.
 */
export async function saveOrdering(tx, uid, { hours, closedDates, close, reopen }) {
  for (const slot of hours ? SLOTS : []) {
    const problem = closingProblem(slot, hours[slot]);
    if (problem) throw invalid(slot, problem);
  }
  if (hours && offeredSlots({ hours }).length === 0)
    throw invalid('evening', 'Offer the morning, the evening or both');
  const before = await lockSelf(tx, { uid });
  const kept = (closedDates ?? orderingOf(before).closedDates).filter((date) => date !== reopen);
  const dates = close ? withClosed(kept, close, todayIn(before.timeZone, tx.now)) : kept;
  const columns = {
    hours: hours ? JSON.stringify(hours) : before.hours,
    closedDates: JSON.stringify([...new Set(dates)].sort()),
  };
  await updateUser(tx, uid, columns);
  await announceCalendar(tx, uid);
  return describeOrdering(columns);
}
