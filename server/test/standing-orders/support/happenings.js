// What may happen during a simulated year. Each is done to the real server and to the model alike.
import { requestedLines } from '../../../../rules/order-lines.js';
import { offersOn } from '../../../../rules/planning/usual-offer.js';
import { ok } from '../../support/client.js';
import { connect } from '../../support/people.js';
import { stands } from './model.js';

const SLOTS = ['morning', 'evening'];

function freshLines({ model, dice }) {
  const onSale = [...model.items].filter(([, item]) => item.active);
  return dice.some(onSale).map(([itemId, { unit }]) => ({ itemId, quantity: 1 + dice.below(999), unit }));
}

function freshRhythm({ model, dice }, self) {
  const slot = dice.pick(SLOTS.filter((each) => model.offered[each]));
  const isTaken = (day) =>
    model.plans.some((plan) => plan !== self && plan.slot === slot && plan.weekdays.includes(day));
  return { slot, weekdays: dice.some([0, 1, 2, 3, 4, 5, 6].filter((day) => !isTaken(day))) };
}

/** The usual lines, and perhaps others for some of those weekdays. */
function freshWeek(world, weekdays) {
  const other = { weekdays: weekdays.filter(() => world.dice.below(3) === 0), lines: freshLines(world) };
  const isWhole = other.weekdays.length > 0 && other.lines.length > 0;
  return { lines: freshLines(world), weekdayLines: isWhole ? [other] : [] };
}

const nearDate = ({ model, dice }) => model.date(dice.pick([1, 1, 1, 2, 3, 6]));

const followChoice = ({ dice }) => dice.pick(['keep', 'follow']);

const onPlan = (act) => async (world) => {
  const plan = world.dice.pick(world.model.plans);
  if (plan && world.model.connected) await act(world, plan, (fields) => world.change(plan, fields));
};

const onItem = (fieldsFor) => async (world) => {
  const [id, item] = world.dice.pick([...world.model.items]);
  const fields = fieldsFor(item, world.dice);
  await world.setItem({ id }, fields);
  Object.assign(item, fields);
};

/** Gives `act` one of tomorrow's open orders, as the model and as the server have it. */
const onTomorrows = (act) => async (world) => {
  const { model, dairy } = world;
  const order = model.orders.find((each) => each.date === model.date(1) && stands(each));
  if (!order) return;
  const { data } = await ok(
    dairy.get(`/orders?date=${order.date}&slot=${order.slot}&status=${order.status}`),
  );
  await act(world, order, data[0]);
};

async function create(world) {
  const rhythm = freshRhythm(world);
  const terms = { ...rhythm, ...freshWeek(world, rhythm.weekdays) };
  if (!world.model.connected || terms.weekdays.length === 0 || terms.lines.length === 0) return;
  world.model.create((await world.stand(terms)).id, terms);
}

async function remove(world, plan) {
  const madeOrders = followChoice(world);
  await ok(world.keeper.delete(`/standing-orders/${plan.id}?madeOrders=${madeOrders}`));
  world.model.remove(plan, madeOrders === 'follow');
}

async function edit(world, plan, change) {
  const { dice, model } = world;
  const [first, ...others] = plan.lines;
  const oneLine = { lines: [{ ...first, quantity: 1 + dice.below(999) }, ...others] };
  const terms = dice.pick([freshRhythm(world, plan), freshWeek(world, plan.weekdays), oneLine]);
  if ((terms.weekdays ?? terms.lines).length === 0) return;
  const madeOrders = followChoice(world);
  await change({ ...terms, madeOrders });
  model.edit(plan, terms, madeOrders === 'follow');
}

async function join({ model }, plan, change) {
  const isAlike = (each) => each !== plan && each.slot === plan.slot && each.pausedUntil === plan.pausedUntil;
  const other = model.plans.find(isAlike);
  if (!other) return;
  const { weekdayLines } = await change({ joins: other.id });
  model.join(plan, other);
  // Which lines become the usual ones is the server's choice, and decides the days that a later edit reaches.
  const isOwn = ({ weekdays: [day] }) => weekdayLines.some(({ weekdays }) => weekdays.includes(day));
  plan.lines = plan.weekdayLines.find((group) => !isOwn(group)).lines;
  plan.weekdayLines = plan.weekdayLines.filter(isOwn);
}

async function pause(world, plan, change) {
  const { model, dice } = world;
  const resumeOn = dice.below(3) ? model.date(1 + dice.below(6)) : null;
  const madeOrders = followChoice(world);
  await change({ paused: true, resumeOn, madeOrders });
  model.pause(plan, resumeOn ?? 'never', madeOrders === 'follow');
}

async function resume({ model, change }) {
  if (!model.connected) return;
  for (const plan of model.plans.filter(({ pausedUntil }) => pausedUntil)) {
    await change(plan, { paused: false });
    model.pause(plan, '');
  }
}

async function skipOrUndo(world, plan, change) {
  const date = nearDate(world);
  const steps = plan.skipped.has(date) ? [false] : world.dice.pick([[true], [true, true], [true, false]]);
  for (const skip of steps) {
    await change({ day: { date, skip } });
    world.model[skip ? 'skip' : 'undoSkip'](plan, date);
  }
}

async function changeDay(world, plan, change) {
  const [date, lines] = [nearDate(world), freshLines(world)];
  if (lines.length === 0) return;
  await change({ day: { date, lines } });
  world.model.changeDay(plan, date, lines);
}

async function holiday({ model, dice, shop }) {
  if (model.listed) return;
  const previous = model.holidays.find(({ to }) => to >= model.date(0));
  const first = dice.pick([0, 1, 1, 2, 9]);
  const dates = { from: model.date(first), to: model.date(Math.max(1, first + dice.below(4))) };
  if (previous && dice.below(2)) {
    await ok(shop.delete(`/holidays/${previous.id}`));
    return model.setHoliday(null, previous);
  }
  const { id } = await ok(
    previous ? shop.patch(`/holidays/${previous.id}`, dates) : shop.post('/holidays', dates),
  );
  model.setHoliday({ id, ...dates }, previous);
}

async function placeByHand({ model, order }, date, slot, lines) {
  await order(date, { slot, lines });
  model.addOrder(date, slot, model.rowsFor(lines));
}

async function orderByHand(world) {
  const { model, dice } = world;
  const [date, slot, lines] = [nearDate(world), dice.pick(SLOTS), freshLines(world)];
  if (!model.connected || !model.isOpen(date, slot) || model.isTaken(date, slot) || lines.length === 0)
    return;
  await placeByHand(world, date, slot, lines);
}

async function takeOffer(world) {
  const [offer] = offersOn(await world.partner(world.model.connected), world.model.date(1));
  if (offer) await placeByHand(world, offer.deliveryDate, offer.slot, requestedLines(offer.lines));
}

async function answer({ model, dice, shop, dairy, move }, order, real) {
  if (order.status !== 'pending') return;
  order.status = dice.pick(['rejected', 'confirmed', ...(model.listed ? [] : ['cancelled'])]);
  await move(order.status === 'cancelled' ? shop : dairy, real, order.status);
}

async function adjust({ dice, adjust: send }, order, real) {
  const row = dice.pick(order.rows);
  const [reason, quantity] = [dice.pick(['short', 'asked']), Math.ceil(row.quantity / 2)];
  if (quantity === row.quantity) return;
  order.rows = order.rows.map((each) =>
    each === row ? { ...row, quantity, wanted: reason === 'asked' ? quantity : row.wanted } : each,
  );
  await send(real, reason, requestedLines(order.rows));
}

async function closeOrReopen(world) {
  const { model, dice, dairy } = world;
  const closed = [...model.closedDates].find((date) => date > model.date(0));
  if (closed) {
    await ok(dairy.delete(`/me/closed-dates/${closed}`));
    return model.closedDates.delete(closed);
  }
  const [date, reason] = [nearDate(world), dice.pick([null, 'No van'])];
  await ok(dairy.put(`/me/closed-dates/${date}`, { reason }));
  model.closedDates.add(date);
  if (reason) model.closeOut(date);
}

async function setHours({ model, dice, dairy }) {
  const dropped = dice.pick([null, null, null, ...SLOTS]);
  model.closesAt.morning = dice.pick([
    [0, '06:00'],
    [0, '04:30'],
    [1, '18:00'],
  ]);
  const hours = {};
  for (const slot of SLOTS) {
    const [daysBefore, time] = model.closesAt[slot];
    model.offered[slot] = slot !== dropped;
    hours[slot] = { daysBefore, time, offered: model.offered[slot] };
  }
  await ok(dairy.put('/me/ordering', hours));
}

async function disconnect({ model, dairy, connection }) {
  if (!model.connected || model.listed) return;
  await ok(dairy.patch(`/connections/${connection.id}`, { status: 'disconnected' }));
  model.disconnect();
}

async function reconnect({ model, shop, dairy }) {
  if (!model.connected) await connect(shop, dairy);
  model.connected = true;
}

/** Nothing happens for two weeks, so all that is promised for them is put to the test. */
function rest(world) {
  if (world.model.connected) world.restsUntil = world.model.date(15);
}

/** Each is listed as many times as it is likely. */
export const HAPPENINGS = [
  [4, create],
  [1, onPlan(remove)],
  [8, onPlan(edit)],
  [1, onPlan(join)],
  [2, onPlan(pause)],
  [5, resume],
  [5, onPlan(skipOrUndo)],
  [4, onPlan(changeDay)],
  [4, holiday],
  [3, orderByHand],
  [1, takeOffer],
  [3, onTomorrows(answer)],
  [4, onTomorrows(adjust)],
  [3, closeOrReopen],
  [3, setHours],
  [2, onItem((_, dice) => ({ price: 1000 + dice.below(9000) }))],
  [3, onItem((item, dice) => ({ active: !item.active || dice.below(2) === 0 }))],
  [1, onItem(({ unit }) => ({ unit: unit === 'L' ? 'crate' : 'L' }))],
  [1, disconnect],
  [8, reconnect],
  [2, rest],
].flatMap(([weight, happening]) => Array(weight).fill(happening));

export const OPENING = [create, create];
