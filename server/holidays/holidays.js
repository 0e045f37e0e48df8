import { holidayEffects, holidayOn, holidayProblem, holidayWarnings } from '../../rules/planning/holidays.js';
import { LIMITS } from '../../rules/limits.js';
import { holidayLabel } from '../../rules/planning/schedule-words.js';
import { todayIn } from '../../rules/zoned-calendar.js';
import { findSelf, lockSelf } from '../accounts/users.js';
import { invalid, notFound } from '../base/refusals.js';
import { lockPair } from '../connections/pair-queries.js';
import { newId } from '../db/ids.js';
import { cancelOrders } from '../orders/moves.js';
import { findOrders } from '../orders/queries.js';
import { send, withdrawReminders } from '../push/send.js';
import { announceChange } from '../standing-orders/announce.js';
import { decideNow } from '../standing-orders/follow.js';
import { lockInputs } from '../standing-orders/inputs.js';
import { lockOfPair } from '../standing-orders/queries.js';
import { withdrawNewsOf, withdrawReopenings } from '../standing-orders/tell.js';
import { updateStandingOrder } from '../standing-orders/write-queries.js';
import {
  deleteHoliday,
  distributorsOf,
  insertHoliday,
  readHolidayPage,
  readHolidaysOf,
  updateHoliday,
} from './queries.js';

function holidayPush(shop, holiday, previous) {
  const name = shop.businessName;
  return {
    from: { uid: shop.uid, name },
    title: holiday ? 'Shop holiday' : 'Holiday taken back',
    body: holiday
      ? `${name} is on holiday: ${holidayLabel(holiday)}.`
      : `${name} is no longer on holiday: ${holidayLabel(previous)}.`,
    target: { type: 'day', id: (holiday ?? previous).from },
    quiet: true,
  };
}

/** Does what `holidayEffects` says with one distributor. Returns `{ orders, warnings }`. */
async function followWith(tx, distributorUid, { shop, holiday, previous }) {
  const pair = { retailerUid: shop.uid, distributorUid };
  const connected = await lockPair(tx, pair);
  const standingOrders = await lockOfPair(tx, pair);
  const { distributor, inputs } = await lockInputs(tx, pair, { connected, standingOrders });
  const { today } = inputs.calendar;
  const effects = holidayEffects(holiday, inputs, previous);

  const ids = effects.cancelled.map(({ id }) => id);
  await cancelOrders(tx, { ids }, { byUid: shop.uid, reason: 'Shop holiday', cause: 'holiday' });
  for (const standingOrder of new Set(effects.decided.map((repetition) => repetition.standingOrder))) {
    const repetitions = effects.decided.filter((repetition) => repetition.standingOrder === standingOrder);
    await decideNow(tx, { standingOrder, distributor, today, repetitions });
    await updateStandingOrder(tx, standingOrder);
    announceChange(tx, standingOrder);
  }
  for (const standingOrder of holiday ? standingOrders : []) {
    const dates = standingOrder.outcomes.map(({ date }) => date).filter((date) => holidayOn([holiday], date));
    await withdrawNewsOf(tx, standingOrder, dates);
  }
  if (holiday) await withdrawReopenings(tx, inputs, { holidays: [holiday] });
  const daysOff = holiday ? inputs.calendar.days.filter(({ date }) => holidayOn([holiday], date)) : [];
  await withdrawReminders(
    tx,
    daysOff.map(({ date }) => ({ ...pair, deliveryDate: date })),
  );
  if (connected) {
    tx.emit([distributorUid], 'holiday', { id: (holiday ?? previous).id });
    await send(tx, distributorUid, holidayPush(shop, holiday, previous));
  }
  const orders = await findOrders(tx.db, { ...pair, from: today });
  return { orders, warnings: holidayWarnings(effects, distributor.businessName) };
}

/** Follows a holiday through with every distributor, before it is stored. Returns `{ orders, warnings }`. */
async function follow(tx, change) {
  const { shop, holiday, previous } = change;
  const results = [];
  for (const uid of await distributorsOf(tx.db, shop.uid, tx.now))
    results.push(await followWith(tx, uid, change));
  tx.emit([shop.uid], 'holiday', { id: (holiday ?? previous).id });
  return {
    orders: results.flatMap((each) => each.orders),
    warnings: results.flatMap((each) => each.warnings),
  };
}

/** Locks the shop, which puts its holidays in line with each other and with its orders. */
async function lockHolidays(tx, caller) {
  const shop = await lockSelf(tx, caller);
  return { shop, today: todayIn(shop.timeZone, tx.now), holidays: await readHolidaysOf(tx.db, shop.uid) };
}

function checkDates(dates, today) {
  const problem = holidayProblem(dates, today);
  if (problem) throw invalid(problem.field, problem.message);
}

function holidayAmong(holidays, id) {
  const holiday = holidays.find((each) => each.id === id);
  if (!holiday) throw notFound('This holiday');
  return holiday;
}

export async function addHoliday(tx, caller, { from, to }) {
  const { shop, today, holidays } = await lockHolidays(tx, caller);
  checkDates({ from, to }, today);
  // Twice the same dates would leave a holiday behind when the shop takes it back.
  const same = holidays.find((each) => each.from === from && each.to === to);
  if (same) return { ...same, ...(await follow(tx, { shop, holiday: same, previous: same })) };
  if (holidays.filter((each) => each.to >= today).length >= LIMITS.holidays) {
    throw invalid('from', `A shop can plan ${LIMITS.holidays} holidays at most`);
  }

  const holiday = { id: newId(), retailerUid: shop.uid, from, to };
  const effects = await follow(tx, { shop, holiday });
  await insertHoliday(tx, holiday);
  return { ...holiday, ...effects };
}

export async function changeHoliday(tx, caller, id, dates) {
  const { shop, today, holidays } = await lockHolidays(tx, caller);
  const previous = holidayAmong(holidays, id);
  const holiday = { ...previous, from: dates.from ?? previous.from, to: dates.to ?? previous.to };
  checkDates(holiday, today);
  const effects = await follow(tx, { shop, holiday, previous });
  await updateHoliday(tx, holiday);
  return { ...holiday, ...effects };
}

export async function takeBackHoliday(tx, caller, id) {
  const { shop, holidays } = await lockHolidays(tx, caller);
  await follow(tx, { shop, holiday: null, previous: holidayAmong(holidays, id) });
  await deleteHoliday(tx, id);
}

export async function listHolidays({ db, clock }, caller, query) {
  const { timeZone } = await findSelf(db, caller);
  return readHolidayPage(db, caller, { ...query, today: todayIn(timeZone, clock.now()) });
}
