// What the app says of the coming days, by the rules that its screens call, held against what then comes.
import assert from 'node:assert/strict';
import { weekdayOf } from '../../../../rules/dates.js';
import { bringsMilk, deliveriesOn, repetitionsAhead } from '../../../../rules/planning/schedule.js';
import { offersOn } from '../../../../rules/planning/usual-offer.js';
import { stands } from './model.js';

const inWords = (slot, lines) =>
  [
    slot,
    ...lines.map((line) => `${line.quantity} ${line.unit} at ${line.unitPrice ?? line.price}`).sort(),
  ].join();

/** Notes on the world what Orders, each standing order's 14 days and the one-tap offer now say of each date. */
export async function notePromises(world) {
  const partner = await world.partner(world.model.connected);
  const fortnights = partner.standingOrders.flatMap((standingOrder) =>
    repetitionsAhead(standingOrder, partner)
      .filter((each) => bringsMilk(each) && each.state !== 'replaced')
      .map(({ date, slot, lines }) => ({ date, words: `${standingOrder.id} ${inWords(slot, lines)}` })),
  );
  const isRepeated = ({ fromOrderId }) =>
    partner.orders.find(({ id }) => id === fromOrderId)?.standingOrderId;
  world.promises = partner.calendar.days.slice(1).map(({ date }) => ({
    date,
    orders: deliveriesOn(partner, date).map((each) => inWords(each.slot, (each.order ?? each).lines)),
    fortnights: fortnights.filter((each) => each.date === date).map(({ words }) => words),
    offers: offersOn(partner, date).map((offer) => ({
      ...offer,
      standsIn: !offer.reopened && isRepeated(offer),
    })),
  }));
}

function checkOffer({ slot, standsIn, reopened }, date, came, model) {
  // A reopened day is its own standing order's. One for other weekdays does not pause it.
  const bearsOnIt = (plan) => plan.slot === slot && (!reopened || plan.weekdays.includes(weekdayOf(date)));
  const isPaused = model.plans.some((plan) => bearsOnIt(plan) && date < plan.pausedUntil);
  assert.ok(!model.isHoliday(date), `${date} was offered on a holiday`);
  assert.ok(!isPaused, `${date} was offered during a pause`);
  // An offer that stands in for a standing order's order would double one in either slot.
  assert.ok(!came.some((order) => standsIn || order.slot === slot), `The offer for ${date} doubles it`);
}

/**
 * Checks the promises for the dates that have been decided since, and forgets them. Returns how many `days` and
 * `offers` it checked. The year's test holds the model's orders equal to the server's.
 */
export function keepPromises(world) {
  const { model, promises = [] } = world;
  const due = promises.filter(({ date }) => date <= model.date(1));
  world.promises = promises.filter((promise) => !due.includes(promise));

  // No app can know that the server will be down.
  const checked = due.filter(({ date }) => !model.late.has(date));
  for (const { date, orders, fortnights, offers } of checked) {
    const came = model.orders.filter((order) => order.date === date && stands(order));
    const words = ({ slot, rows }) => inWords(slot, rows);
    assert.deepEqual(orders.sort(), came.map(words).sort(), `Orders was wrong about ${date}`);
    assert.deepEqual(
      fortnights.sort(),
      came
        .filter(({ plan }) => model.plans.includes(plan))
        .map((order) => `${order.plan.id} ${words(order)}`)
        .sort(),
      `The 14 days were wrong about ${date}`,
    );
    for (const offer of offers) checkOffer(offer, date, came, model);
  }
  return { days: checked.length, offers: checked.flatMap(({ offers }) => offers).length };
}
