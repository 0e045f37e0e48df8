// The job that turns standing orders into orders. Each function is followed by those that it calls.
import { setTimeout as sleep } from 'node:timers/promises';
import { Cron } from 'croner';
import { indexItems } from '../../rules/order-lines.js';
import { datesAfter, isPausedOn, isToBeOrdered, repetitionOn } from '../../rules/planning/schedule.js';
import { readDistributors } from '../accounts/user-queries.js';
import { isUnavailable } from '../db/unavailable.js';
import { readItems } from '../items/queries.js';
import { readOrdersBetween } from '../orders/queries.js';
import { announceChange } from './announce.js';
import { carryOut } from './carry-out.js';
import { readHolidays } from './holiday-queries.js';
import { calendarForShop } from './inputs.js';
import { lockDue, readDue, storeProgress } from './job-queries.js';
import { standingItemIds } from './lines.js';
import { noteForSummary, sendSummaries } from './summary.js';

// Small enough that requests waiting behind a chunk hardly notice.
const CHUNK = 200;
// One chunk is planned while PostgreSQL works on the others. On SQLite they share a commit.
const CHUNKS_AT_ONCE = 4;
// On SQLite, other writers get the lock only between two transactions.
const REST_MS = 2;
const LONGEST_REST_MS = 50;

const START_KEY = { dueAt: '', distributorUid: '', id: '' };

/** Runs the job now and every minute. Returns a stop that waits for the running chunk. */
export function startStandingOrderJob(context) {
  const stopping = new AbortController();
  let running;
  const cron = new Cron('* * * * *', { protect: true }, () => {
    running = runStandingOrders(context, { signal: stopping.signal }).catch((error) =>
      context.log.error({ err: error }, 'The standing orders could not be run'),
    );
    return running;
  });
  cron.trigger();

  return async function stop() {
    cron.stop();
    stopping.abort();
    await running;
  };
}

/**
 * Runs every due standing order, and resolves to `{ made, failed }`: orders made, and rows left for the
 * next run. Any number of runs may overlap, and `signal` ends this one between two chunks.
 */
export async function runStandingOrders(context, { signal, chunksAtOnce = CHUNKS_AT_ONCE } = {}) {
  const now = new Date(context.clock.now()).toISOString();
  const most = CHUNK * chunksAtOnce;
  const tally = { made: 0, failed: 0 };
  let due = await readDue(context.db, { now, most, ...START_KEY });
  while (due.length > 0 && !signal?.aborted) {
    const chunks = [];
    for (let start = 0; start < due.length; start += CHUNK) chunks.push(due.slice(start, start + CHUNK));
    await Promise.all(chunks.map((chunk) => runChunkOrHalves(context, chunk, tally)));
    await yieldToRequests();
    due = await readDue(context.db, { now, most, ...due.at(-1) });
  }
  await sendSummaries(context);
  return tally;
}

/** Halves a chunk that fails until the bad rows stand alone. They stay due, and the rest go through. */
async function runChunkOrHalves(context, keys, tally) {
  try {
    const made = await context.write((tx) => runChunk(tx, keys));
    tally.made += made;
  } catch (error) {
    if (isUnavailable(error)) throw error;
    if (keys.length === 1) {
      tally.failed += 1;
      context.log.error({ err: error, standingOrderId: keys[0].id }, 'A standing order could not be run');
      return;
    }
    const half = Math.ceil(keys.length / 2);
    await runChunkOrHalves(context, keys.slice(0, half), tally);
    await runChunkOrHalves(context, keys.slice(half), tally);
  }
}

/** Decides every date up to tomorrow, in a fixed number of queries. Returns how many orders it made. */
async function runChunk(tx, keys) {
  const standingOrders = await lockDue(tx, keys);
  if (standingOrders.length === 0) return 0;

  const plans = await planRepetitions(tx, standingOrders);
  const made = await carryOut(tx, plans);
  await storeProgress(tx.db, { rows: JSON.stringify(plans.map(progressOf)) });
  await noteForSummary(tx, made);
  for (const { standingOrder } of plans.filter(needsEvent)) announceChange(tx, standingOrder);
  return made.length;
}

/** A Plan for each standing order, with its `calendar` and the `dates` that it decides. */
async function planRepetitions(tx, standingOrders) {
  const uids = [...new Set(standingOrders.map((standingOrder) => standingOrder.distributorUid))];
  const distributors = new Map((await readDistributors(tx.db, { uids })).map((row) => [row.uid, row]));
  const itemsById = indexItems(await readItems(tx.db, { ids: standingItemIds(standingOrders) }));

  // Nearly every row of a chunk has the same dates to decide.
  const spans = new Map();
  const due = standingOrders.map((standingOrder) => {
    const distributor = distributors.get(standingOrder.distributorUid);
    const calendar = calendarForShop(standingOrder.retailerUid, distributor, tx.now);
    const tomorrow = calendar.days[1].date;
    const span = `${standingOrder.decidedThrough} ${tomorrow}`;
    if (!spans.has(span)) spans.set(span, datesAfter(standingOrder.decidedThrough, tomorrow));
    return { standingOrder, distributor, calendar, dates: spans.get(span) };
  });

  const everyDate = [...spans.values()].flat().sort();
  const ordersOf = await readOrdersBetween(tx.db, standingOrders, everyDate[0] ?? '', everyDate.at(-1) ?? '');
  const holidaysOf = await readHolidays(tx.db, standingOrders, everyDate[0] ?? '');
  return due.map(({ standingOrder, distributor, calendar, dates }) => {
    // A disconnect pauses standing orders, so one that is due is connected.
    const orders = ordersOf(standingOrder);
    const inputs = { calendar, itemsById, orders, holidays: holidaysOf(standingOrder), connected: true };
    const repetitions = dates.map((date) => repetitionOn(standingOrder, date, inputs)).filter(Boolean);
    return { standingOrder, distributor, calendar, today: calendar.today, dates, repetitions };
  });
}

/** The columns to store once a plan has been carried out. The row is next due at the distributor's midnight. */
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

/** A repetition that runs as agreed needs no event of its own: the order's event shows it. Nor does a holiday. */
function needsEvent({ standingOrder, repetitions }) {
  const isExpected = (each) => each.state === 'holiday' || (isToBeOrdered(each) && each.dropped.length === 0);
  return standingOrder.paused || !repetitions.every(isExpected);
}

/** Rests until the requests that piled up behind a chunk have been answered. */
async function yieldToRequests() {
  const until = performance.now() + LONGEST_REST_MS;
  let isBusy;
  do {
    const before = performance.eventLoopUtilization();
    await sleep(REST_MS);
    isBusy = performance.eventLoopUtilization(before).utilization > 0.5;
  } while (isBusy && performance.now() < until);
}
