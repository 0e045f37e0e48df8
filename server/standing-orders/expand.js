// One transaction of the job: a chunk of due standing orders, in a fixed number of queries.
import { indexItems } from '../../rules/order-lines.js';
import { datesAfter, isPausedOn, isToBeOrdered, repetitionOn } from '../../rules/schedule.js';
import { calendarOf } from '../calendar/calendar.js';
import { locking } from '../db/locking.js';
import { prepared } from '../db/prepared.js';
import { hasKeyIn, updateFrom } from '../db/sets.js';
import { carryOut } from './carry-out.js';
import {
  announceChange,
  fromRow,
  itemIdsOf,
  readDistributors,
  readItems,
  readOrdersBetween,
  selectStandingOrders,
} from './queries.js';
import { noteForSummary } from './summary.js';

const PROGRESS = [
  'decidedThrough',
  'dueAt',
  'lastGeneratedDate',
  'outcomes',
  'paused',
  'resumeOn',
  'skipDates',
  'overrides',
];

// SQLite stores the rows in this order, so it finds them without a second index.
const KEY = ['distributorUid', 'id'];

// A disconnect pauses these rows before it cancels orders, so their locks put it wholly before or after.
const lockStandingOrders = prepared((db, { keys }) =>
  locking(
    db,
    selectStandingOrders(db)
      .where(hasKeyIn(db, 'standingOrders', KEY, keys))
      .orderBy('id'),
  ),
);

const storeProgress = prepared((db, { rows }) => updateFrom(db, 'standingOrders', 'id', PROGRESS, rows));

async function plan(tx, standingOrders) {
  const uids = [...new Set(standingOrders.map((standingOrder) => standingOrder.distributorUid))];
  const distributors = new Map((await readDistributors(tx.db, { uids })).map((row) => [row.uid, row]));
  const itemsById = indexItems(await readItems(tx.db, { ids: itemIdsOf(standingOrders) }));

  // Nearly every row of a chunk has the same dates to decide.
  const spans = new Map();
  const due = standingOrders.map((standingOrder) => {
    const distributor = distributors.get(standingOrder.distributorUid);
    const calendar = calendarOf(distributor, tx.now);
    const tomorrow = calendar.days[1].date;
    const span = `${standingOrder.decidedThrough} ${tomorrow}`;
    if (!spans.has(span)) spans.set(span, datesAfter(standingOrder.decidedThrough, tomorrow));
    return { standingOrder, distributor, calendar, dates: spans.get(span) };
  });

  const everyDate = [...spans.values()].flat().sort();
  const ordersOf = await readOrdersBetween(tx.db, standingOrders, everyDate[0] ?? '', everyDate.at(-1) ?? '');
  return due.map(({ standingOrder, distributor, calendar, dates }) => {
    // A pair that is not connected has no standing order that is due.
    const facts = { calendar, itemsById, orders: ordersOf(standingOrder), connected: true };
    const repetitions = dates.map((date) => repetitionOn(standingOrder, date, facts)).filter(Boolean);
    return { standingOrder, distributor, calendar, today: calendar.today, dates, repetitions };
  });
}

function progressOf({ standingOrder, calendar, today, dates }) {
  const paused = isPausedOn(standingOrder, calendar.days[1].date);
  return {
    id: standingOrder.id,
    decidedThrough: dates.at(-1) ?? standingOrder.decidedThrough,
    dueAt: calendar.days[0].endsAt,
    lastGeneratedDate: standingOrder.lastGeneratedDate,
    outcomes: standingOrder.outcomes,
    paused: Number(paused),
    resumeOn: paused ? standingOrder.resumeOn : null,
    skipDates: standingOrder.skipDates.filter((date) => date >= today),
    overrides: standingOrder.overrides.filter(({ date }) => date >= today),
  };
}

// A repetition that runs as agreed shows through its order alone.
const isNews = ({ standingOrder, repetitions }) =>
  standingOrder.paused || repetitions.some((each) => !isToBeOrdered(each) || each.dropped.length > 0);

/** Decides every date up to tomorrow for those of `keys` that are still due. Returns how many orders it made. */
export async function expand(tx, keys) {
  const rows = await lockStandingOrders(tx.db, { keys: JSON.stringify(keys, KEY) });
  // Another run, or a pause, may have got here first.
  const standingOrders = rows.filter(({ dueAt }) => dueAt !== null && dueAt <= tx.at).map(fromRow);
  if (standingOrders.length === 0) return 0;

  const plans = await plan(tx, standingOrders);
  const made = await carryOut(tx, plans);
  await storeProgress(tx.db, { rows: JSON.stringify(plans.map(progressOf)) });
  await noteForSummary(tx, made);
  for (const { standingOrder } of plans.filter(isNews)) announceChange(tx, standingOrder);
  return made.length;
}
