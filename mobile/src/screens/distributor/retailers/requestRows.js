import { mayMoveConnection } from '@rules/connection-status';
import { compareText } from '@rules/sorting';

export const REJECTED_HEADING = { id: 'rejected-heading' };

const oldestFirst = (a, b) => compareText(a.requestedAt, b.requestedAt) || compareText(a.id, b.id);

/**
 * The Requests list: those that wait, oldest first, then the rejections that can still be undone.
 * Requests `answered` on this visit keep their place, so that a second tap never lands on another shop.
 */
export function requestRows({ pending, rejected, answered, now }) {
  const inPlace = new Map(pending.map((connection) => [connection.id, connection]));
  for (const answer of Object.values(answered)) {
    const askedAgain = inPlace.get(answer.id)?.requestedAt > answer.requestedAt;
    if (!askedAgain) inPlace.set(answer.id, answer);
  }
  const undoable = rejected.filter(
    (connection) =>
      !inPlace.has(connection.id) && mayMoveConnection('distributor', connection, 'accepted', now),
  );
  const requests = [...inPlace.values()].sort(oldestFirst);
  return undoable.length > 0 ? [...requests, REJECTED_HEADING, ...undoable] : requests;
}
