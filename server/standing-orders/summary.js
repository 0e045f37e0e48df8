// A run spans many transactions, and each distributor gets one push for all of it.
import { compareText } from '../../rules/sorting.js';
import { sendAll } from '../push/send.js';
import { distributorsWithUnannounced, insertUnannounced, takeUnannounced } from './job-queries.js';
import { summaryPush } from './notices.js';

const DISTRIBUTORS_AT_ONCE = 500;

function addUp(entries) {
  const totals = new Map();
  for (const { distributorUid, deliveryDate, count = 1 } of entries) {
    const key = `${distributorUid} ${deliveryDate}`;
    if (!totals.has(key)) totals.set(key, { distributorUid, deliveryDate, count: 0 });
    totals.get(key).count += count;
  }
  return [...totals.values()];
}

export const noteForSummary = (tx, orders) => insertUnannounced(tx, addUp(orders));

async function announce(tx, uids) {
  const noted = await takeUnannounced(tx, uids);
  const days = addUp(noted).sort((a, b) => compareText(a.deliveryDate, b.deliveryDate));
  const daysOf = new Map(days.map((day) => [day.distributorUid, []]));
  for (const day of days) daysOf.get(day.distributorUid).push(day);
  await sendAll(
    tx,
    [...daysOf].map(([uid, theirDays]) => summaryPush(uid, theirDays)),
  );
}

/** Announces what has been noted, also by a run that was killed. */
export async function sendSummaries({ db, write }) {
  const uids = await distributorsWithUnannounced(db);
  for (let start = 0; start < uids.length; start += DISTRIBUTORS_AT_ONCE) {
    await write((tx) => announce(tx, uids.slice(start, start + DISTRIBUTORS_AT_ONCE)));
  }
}
