// What shops are told when a date, a slot or an item comes back. Nothing is ordered: they may have bought elsewhere.
import { isListedShop } from '../../rules/listed-shops.js';
import { indexItems, isOnSale } from '../../rules/order-lines.js';
import { isReopened, keeperOf, repetitionOn } from '../../rules/planning/schedule.js';
import { SLOTS, isOffered, takesEdits } from '../../rules/slots.js';
import { readDistributor } from '../accounts/user-queries.js';
import { calendarOf } from '../calendar/calendar.js';
import { pairKey, pairOf } from '../connections/pair-queries.js';
import { readItems } from '../items/queries.js';
import { readOrdersBetween } from '../orders/queries.js';
import { sendAll, withdrawNotices } from '../push/send.js';
import { aboutReopening, aboutSlot } from '../push/topics.js';
import { readHolidays } from './holiday-queries.js';
import { calendarForShop } from './inputs.js';
import { standingItemIds } from './lines.js';
import { itemBackNews, offeringNews, reopenedCount, reopenedNews } from './notices.js';
import { readClosedOut, readInSlot, readMakersOf, readWithOutcomes } from './queries.js';
import { tell } from './tell.js';

/**
 * Each of a distributor's dates that fell short, with what it was under the terms `before` and is under those
 * `after`: `{ pair, date, slot, wasReopened, isReopened, standingOrder?, repetition? }`.
 * Terms are `{ distributor, item }`: the distributor's row, and the one item that differs, if any.
 */
async function compareShortfalls(tx, before, after) {
  const { uid } = after.distributor;
  const { today, days } = calendarOf(after.distributor, tx.now);
  const standingOrders = await readWithOutcomes(tx.db, uid);
  const closedOut = await readClosedOut(tx.db, uid, today);
  const pairs = [...standingOrders, ...closedOut];
  if (pairs.length === 0) return [];

  const items = await readItems(tx.db, { ids: standingItemIds(standingOrders) });
  const ordersOf = await readOrdersBetween(tx.db, pairs, today, days.at(-1).date);
  const holidaysOf = await readHolidays(tx.db, pairs, today);
  const [inputsBefore, inputsAfter] = [before, after].map(({ distributor, item }) => {
    const itemsById = indexItems(item ? [...items, item] : items);
    return (pair) => ({
      calendar: calendarForShop(pair.retailerUid, distributor, tx.now),
      itemsById,
      orders: ordersOf(pair),
      holidays: holidaysOf(pair),
      connected: true,
    });
  });

  const ofStandingOrders = standingOrders.flatMap((standingOrder) =>
    standingOrder.outcomes
      .filter(({ date }) => date >= today)
      .map(({ date }) => {
        const [was, is] = [inputsBefore, inputsAfter].map((of) =>
          repetitionOn(standingOrder, date, of(standingOrder)),
        );
        const states = { wasReopened: was?.state === 'reopened', isReopened: is?.state === 'reopened' };
        return {
          pair: pairOf(standingOrder),
          date,
          slot: standingOrder.slot,
          ...states,
          standingOrder,
          repetition: is,
        };
      }),
  );
  const makers = new Map((await readMakersOf(tx.db, uid, closedOut)).map((each) => [each.id, [each]]));
  const ofOrders = closedOut.map((order) => {
    const [was, is] = [inputsBefore, inputsAfter].map((of) =>
      isReopened(order, { ...of(order), standingOrders: makers.get(order.standingOrderId) }),
    );
    return {
      pair: pairOf(order),
      date: order.deliveryDate,
      slot: order.slot,
      wasReopened: was,
      isReopened: is,
    };
  });
  return [...ofStandingOrders, ...ofOrders];
}

/** Tells the distributor how many shops with an account can now order each of those dates. */
async function tellOfCounts(tx, distributor, shortfalls, dates) {
  const withAccount = shortfalls.filter((each) => each.isReopened && !isListedShop(each.pair.retailerUid));
  for (const date of dates) {
    const shops = new Set(
      withAccount.filter((each) => each.date === date).map(({ pair }) => pair.retailerUid),
    );
    if (shops.size > 0) await sendAll(tx, [reopenedCount(distributor, date, shops.size)]);
    else await withdrawNotices(tx, [{ uid: distributor.uid, about: aboutReopening(date) }]);
  }
}

async function tellOfReopened(tx, distributor, shortfalls) {
  const changed = shortfalls.filter((each) => each.isReopened !== each.wasReopened);
  const closedAgain = changed.filter((each) => each.wasReopened);
  await withdrawNotices(
    tx,
    closedAgain.map(({ pair, date, slot }) => ({
      uid: keeperOf(pair),
      about: aboutSlot({ ...pair, deliveryDate: date, slot }),
    })),
  );
  await tell(
    tx,
    changed.filter((each) => each.isReopened).map((each) => reopenedNews(each.pair, distributor, each)),
  );
  await tellOfCounts(tx, distributor, shortfalls, new Set(changed.map(({ date }) => date)));
}

/** After a change to a distributor's hours or closed dates. `before` is its row as it was. */
export async function tellOfCalendarChange(tx, before) {
  const distributor = await readDistributor(tx.db, before.uid);
  const [was, is] = [before, distributor].map((row) => calendarOf(row, tx.now));
  for (const slot of SLOTS.filter((each) => isOffered(was, each) !== isOffered(is, each))) {
    const running = await readInSlot(tx.db, distributor.uid, slot);
    const onePerShop = [...new Map(running.map((each) => [pairKey(each), each])).values()];
    await tell(
      tx,
      onePerShop.map((each) => offeringNews(each, distributor, isOffered(is, slot))),
    );
  }
  await tellOfReopened(
    tx,
    distributor,
    await compareShortfalls(tx, { distributor: before }, { distributor }),
  );
}

/** After an item is switched on or off, or changes its unit. `before` is the item as it was. */
export async function tellOfItemChange(tx, item, before) {
  const distributor = await readDistributor(tx.db, item.distributorUid);
  const shortfalls = await compareShortfalls(tx, { distributor, item: before }, { distributor, item });
  await tellOfReopened(tx, distributor, shortfalls);

  const isBack = ({ itemId, unit }) => itemId === item.id && isOnSale(item, unit) && !isOnSale(before, unit);
  const calendar = calendarOf(distributor, tx.now);
  const mayAdd = ({ date, slot, order }) => order?.status === 'pending' && takesEdits(calendar, date, slot);
  const without = shortfalls.filter(
    ({ repetition }) => repetition && mayAdd(repetition) && repetition.dropped.some(isBack),
  );
  await tell(
    tx,
    without.map(({ standingOrder, repetition }) =>
      itemBackNews(standingOrder, distributor, repetition, item),
    ),
  );
}
