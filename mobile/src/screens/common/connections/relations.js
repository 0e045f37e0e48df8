import { compareNames } from '@rules/sorting';
import { isUnsent } from '@/store/queue/entries';

// A relation is all that a shop has with one distributor: `{ distributor, connection, entry }`,
// where `entry` is a request still in the queue. Either of the last two may be missing.

const LIST_ORDER = ['accepted', 'notSent', 'waiting', 'pending', 'rejected', 'withdrawn', 'disconnected'];

const distributorOf = (connection) => ({
  uid: connection.distributorUid,
  businessName: connection.distributorName,
  area: connection.distributorArea,
});

/** A StatusChip's status, or undefined for strangers. What the server has outranks what is queued. */
export function statusOf({ connection, entry }) {
  if (!entry || connection?.status === 'accepted' || connection?.status === 'pending')
    return connection?.withdrawn ? 'withdrawn' : connection?.status;
  return entry.state === 'refused' ? 'notSent' : 'waiting';
}

/** One relation for each distributor, those that can be ordered from first. */
export function relationsOf(connections, queue) {
  const byUid = new Map(
    connections
      // A deleted distributor's orders stay in History, but it cannot be asked again.
      .filter((connection) => !connection.distributorDeleted)
      .map((connection) => [
        connection.distributorUid,
        { distributor: distributorOf(connection), connection },
      ]),
  );
  for (const entry of queue.filter((each) => each.kind === 'request' && isUnsent(each))) {
    const { distributor } = entry;
    byUid.set(distributor.uid, { distributor, ...byUid.get(distributor.uid), entry });
  }
  const place = (relation) => LIST_ORDER.indexOf(statusOf(relation));
  return [...byUid.values()].sort(
    (a, b) => place(a) - place(b) || compareNames(a.distributor.businessName, b.distributor.businessName),
  );
}

/** The list is live and a search's answer is not, so the list's connection counts where it has one. */
export function relationWithMatch(relations, match) {
  const listed = relations.find(({ distributor }) => distributor.uid === match.uid);
  return { connection: match.connection, ...listed, distributor: match };
}
