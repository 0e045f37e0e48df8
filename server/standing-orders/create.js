import { dateAfter } from '../../rules/dates.js';
import { requestedLines } from '../../rules/order-lines.js';
import { weekdaysLabel } from '../../rules/schedule-words.js';
import { clashingStandingOrder } from '../../rules/schedule.js';
import { readDistributor } from '../accounts/user-queries.js';
import { conflict, notConnected } from '../base/refusals.js';
import { calendarOf } from '../calendar/calendar.js';
import { lockPair } from '../connections/pair-queries.js';
import { newId } from '../db/ids.js';
import { announceChange } from './announce.js';
import { agreeLines, linesToKeep, lockCatalogue } from './lines.js';
import { DUE_AT_ONCE, readSchedulesOfPair, sortedUnique } from './queries.js';
import { insertStandingOrder } from './write-queries.js';

/** The caller holds the pair's connection, so no other standing order of theirs can appear meanwhile. */
export async function refuseClash(tx, standingOrder) {
  const others = await readSchedulesOfPair(tx.db, standingOrder);
  const other = clashingStandingOrder(others, standingOrder);
  if (!other) return;
  const message = `You already have a standing order for the ${other.slot}: ${weekdaysLabel(other.weekdays)}`;
  throw conflict('standing_order_exists', message, { standingOrderId: other.id });
}

async function insert(tx, { weekdays, ...fields }) {
  const standingOrder = {
    id: newId(),
    weekdays: sortedUnique(weekdays),
    paused: false,
    skipDates: [],
    overrides: [],
    outcomes: [],
    dueAt: DUE_AT_ONCE,
    createdAt: tx.at,
    ...fields,
  };
  await refuseClash(tx, standingOrder);
  await insertStandingOrder(tx, standingOrder);
  announceChange(tx, standingOrder);
  return standingOrder.id;
}

/** For an order placed with Repeat on, in that order's transaction. Returns the standing order's id. */
export const startRepeating = async (
  tx,
  { retailerUid, distributorUid, deliveryDate, slot, lines, repeat },
) =>
  insert(tx, {
    retailerUid,
    distributorUid,
    weekdays: repeat.weekdays,
    slot,
    lines: repeat.lines ? await linesToKeep(tx, distributorUid, repeat.lines) : requestedLines(lines),
    startsOn: deliveryDate,
    decidedThrough: dateAfter(deliveryDate, -1),
    lastGeneratedDate: deliveryDate,
  });

/** Returns the new standing order's id. The job makes its first order, for tomorrow at the earliest. */
export async function createStandingOrder(tx, retailerUid, { distributorUid, weekdays, slot, lines }) {
  if (!(await lockPair(tx, { retailerUid, distributorUid }))) throw notConnected();
  const { today } = calendarOf(await readDistributor(tx.db, distributorUid), tx.now);
  const itemIds = lines.map((line) => line.itemId);
  return insert(tx, {
    retailerUid,
    distributorUid,
    weekdays,
    slot,
    lines: agreeLines('lines', lines, await lockCatalogue(tx, distributorUid, itemIds)),
    startsOn: dateAfter(today, 1),
    decidedThrough: today,
  });
}
