// What may happen during a simulated year. Each is done to the real server and to the model alike.
import { ok } from '../../support/client.js';
import { connect } from '../../support/people.js';

const SLOTS = ['morning', 'evening'];

function freshLines({ model, dice }) {
  const onSale = [...model.items].filter(([, item]) => item.active);
  return dice.some(onSale).map(([itemId, { unit }]) => ({ itemId, quantity: 1 + dice.below(999), unit }));
}

function freshRhythm({ model, dice }, self) {
  const slot = dice.pick(SLOTS);
  const isTaken = (day) =>
    model.plans.some((plan) => plan !== self && plan.slot === slot && plan.weekdays.includes(day));
  return { slot, weekdays: dice.some([0, 1, 2, 3, 4, 5, 6].filter((day) => !isTaken(day))) };
}

const nearDate = ({ model, dice }) => model.date(dice.pick([1, 1, 1, 2, 3, 6]));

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

async function create(world) {
  const terms = { ...freshRhythm(world), lines: freshLines(world) };
  if (!world.model.connected || terms.weekdays.length === 0 || terms.lines.length === 0) return;
  world.model.create((await world.stand(terms)).id, terms);
}

async function remove({ shop, model }, plan) {
  await ok(shop.delete(`/standing-orders/${plan.id}`));
  model.plans = model.plans.filter((other) => other !== plan);
}

async function edit(world, plan, change) {
  const terms = world.dice.pick([freshRhythm(world, plan), { lines: freshLines(world) }]);
  if ((terms.weekdays ?? terms.lines).length === 0) return;
  await change(terms);
  world.model.edit(plan, terms);
}

async function pause({ model, dice }, plan, change) {
  const resumeOn = dice.below(3) ? model.date(1 + dice.below(6)) : null;
  await change({ paused: true, resumeOn });
  model.pause(plan, resumeOn ?? 'never');
}

async function resume({ model, change }) {
  if (!model.connected) return;
  for (const plan of model.plans.filter(({ pausedUntil }) => pausedUntil > model.date(1))) {
    await change(plan, { paused: false });
    model.pause(plan, '');
  }
}

async function skipOrUndo(world, plan, change) {
  const date = nearDate(world);
  const steps = plan.skipped.has(date) ? ['undoSkip'] : world.dice.pick([['skip'], ['skip', 'undoSkip']]);
  for (const step of steps) {
    world.model[step](plan, date);
    await change({ skipDates: [...plan.skipped] });
  }
}

async function changeDay(world, plan, change) {
  const [date, lines] = [nearDate(world), freshLines(world)];
  if (lines.length === 0) return;
  await change({ day: { date, lines } });
  world.model.changeDay(plan, date, lines);
}

async function orderByHand(world) {
  const { model, dice } = world;
  const [date, slot, lines] = [nearDate(world), dice.pick(SLOTS), freshLines(world)];
  const isTaken = model.orders.some(
    (order) => order.date === date && order.slot === slot && ['pending', 'confirmed'].includes(order.status),
  );
  if (!model.connected || !model.isOpen(date, slot) || isTaken || lines.length === 0) return;
  await world.order(date, { slot, lines });
  model.orders.push({ plan: null, date, slot, status: 'pending', lines: model.priced(lines) });
}

async function moveTomorrows({ model, dice, shop, dairy, move }) {
  const order = model.orders.find(({ date, status }) => date === model.date(1) && status === 'pending');
  if (!order) return;
  const { data } = await ok(shop.get(`/orders?date=${order.date}&slot=${order.slot}&status=pending`));
  order.status = dice.pick(['cancelled', 'rejected', 'confirmed']);
  if (data[0]) await move(order.status === 'cancelled' ? shop : dairy, data[0], order.status);
}

async function setHours(world) {
  const { model, dice } = world;
  model.closedDates = new Set(
    [...model.closedDates, nearDate(world)].filter((date) => date >= model.date(0)),
  );
  model.closesAt.morning = dice.pick([
    [0, '06:00'],
    [0, '04:30'],
    [1, '18:00'],
  ]);
  const [daysBefore, time] = model.closesAt.morning;
  await world.setHours({ closedDates: [...model.closedDates], morning: { daysBefore, time } });
}

async function disconnect({ model, dairy, connection }) {
  if (!model.connected) return;
  await ok(dairy.patch(`/connections/${connection.id}`, { status: 'disconnected' }));
  model.disconnect();
}

async function reconnect({ model, shop, dairy }) {
  if (!model.connected) await connect(shop, dairy);
  model.connected = true;
}

/** Each is listed as many times as it is likely. */
export const HAPPENINGS = [
  [3, create],
  [1, onPlan(remove)],
  [5, onPlan(edit)],
  [2, onPlan(pause)],
  [5, resume],
  [6, onPlan(skipOrUndo)],
  [4, onPlan(changeDay)],
  [4, orderByHand],
  [4, moveTomorrows],
  [2, setHours],
  [2, onItem((_, dice) => ({ price: 1000 + dice.below(9000) }))],
  [3, onItem((item, dice) => ({ active: !item.active || dice.below(2) === 0 }))],
  [1, onItem(({ unit }) => ({ unit: unit === 'L' ? 'crate' : 'L' }))],
  [1, disconnect],
  [8, reconnect],
].flatMap(([weight, happening]) => Array(weight).fill(happening));

export const OPENING = [create, create];
