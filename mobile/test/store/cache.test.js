import * as fc from 'fast-check';
import { answersFromDisk, answersWithinBudget } from '@/store/cache/budget';
import { provisionallyMoved } from '@/store/cache/orders';
import { pack, unpack } from '@/store/cache/packing';
import { cacheReducer, ordersChanged, selectAnswer, selectKnownOrder } from '@/store/cache/slice';

const DAY = '2027-01-07';
const order = (id, version, deliveryDate = DAY) => ({ id, version, deliveryDate });
const about = (endpointName, originalArgs) => ({ arg: { endpointName, originalArgs } });
const fetchedDay = (orders) => ({
  type: 'api/executeQuery/fulfilled',
  meta: about('dayOrders', DAY),
  payload: orders,
});
const failedDay = (temporary) => ({
  type: 'api/executeQuery/rejected',
  meta: about('dayOrders', DAY),
  payload: { temporary },
});
const after = (...actions) => ({ cache: actions.reduce(cacheReducer, undefined) });
const dayIn = (state) => selectAnswer(state, 'dayOrders', DAY);

test('the newest version of each order shows, in whatever order answers and events arrive', () => {
  const actions = [
    fetchedDay([order('a', 1)]),
    ordersChanged([order('a', 2)]),
    ordersChanged([order('a', 3), order('b', 1)]),
    ordersChanged([order('b', 2), order('c', 1, '2027-01-08')]),
  ];
  const shuffled = fc.shuffledSubarray(actions, { minLength: actions.length });
  fc.assert(
    fc.property(shuffled, (arrivals) =>
      expect(dayIn(after(...arrivals))).toEqual([order('b', 2), order('a', 3)]),
    ),
    { seed: 11 },
  );
});

test("a bulk move shows its reason at once, and gives way to the server's copy whichever comes first", () => {
  const fetched = fetchedDay([order('a', 1)]);
  const moved = ordersChanged([provisionallyMoved(order('a', 1), { status: 'rejected', reason: 'No van' })]);
  expect(dayIn(after(fetched, moved))).toMatchObject([{ version: 2, rejectReason: 'No van' }]);

  const real = { ...order('a', 2), history: ['pending', 'rejected'] };
  for (const news of [ordersChanged([real]), fetchedDay([real])]) {
    expect(dayIn(after(fetched, moved, news))).toEqual([real]);
    expect(dayIn(after(fetched, news, moved))).toEqual([real]);
  }
});

test('an unchanged answer keeps its identity, so nothing is drawn again', () => {
  const { cache } = after(fetchedDay([order('a', 1)]));
  expect(dayIn({ cache: cacheReducer(cache, fetchedDay([order('a', 1)])) })).toBe(dayIn({ cache }));
});

test('a lost signal keeps an answer, and a refusal forgets it', () => {
  expect(dayIn(after(fetchedDay([order('a', 1)]), failedDay(true)))).toEqual([order('a', 1)]);
  expect(dayIn(after(fetchedDay([order('a', 1)]), failedDay(false)))).toBeUndefined();
});

test('an order seen in a list is known without being fetched', () => {
  expect(selectKnownOrder(after(fetchedDay([order('a', 4)])), 'a')).toEqual(order('a', 4));
});

test('the newest answers that fit are stored, measured in bytes', () => {
  const answer = (letter, length) => ({ data: letter.repeat(length) });
  const answers = {
    small: answer('a', 10),
    old: answer('द', 300_000),
    new: answer('द', 300_000),
    huge: answer('a', 2e6),
  };
  expect(Object.keys(answersWithinBudget(answers))).toEqual(['small', 'new']);
});

const throughDisk = (value) => JSON.parse(JSON.stringify(value));

test('a packed answer comes back as it was', () => {
  const key = fc.constantFrom('id', 'lines', 'note', 'total');
  const answers = fc.anything({ key, values: [fc.string(), fc.integer(), fc.boolean(), fc.constant(null)] });
  fc.assert(
    fc.property(answers, (answer) => expect(unpack(throughDisk(pack(answer)))).toEqual(answer)),
    { seed: 11 },
  );
});

test('a day too large to store as it is fits once packed, beside answers that are not', () => {
  const lines = Array.from({ length: 10 }, (_, place) => ({
    itemId: `${place}`.repeat(36),
    name: 'दूध',
    quantity: 9,
  }));
  const data = Array.from({ length: 2000 }, (_, place) => ({ ...order(`id${place}`, 1), lines }));
  const answers = { small: { data: [order('a', 1)] }, day: { endpointName: 'dayOrders', arg: DAY, data } };
  expect(JSON.stringify(answers).length).toBeGreaterThan(1_500_000);
  const stored = answersWithinBudget(answers);
  expect(stored.small).toBe(answers.small);
  expect(JSON.stringify(answersFromDisk(throughDisk(stored)))).toBe(JSON.stringify(answers));
});

test('looking through many orders never pushes out the lists that screens are showing', () => {
  const fetched = (endpointName, arg, payload) => ({
    type: 'api/executeQuery/fulfilled',
    meta: about(endpointName, arg),
    payload,
  });
  const ids = Array.from({ length: 200 }, (_, number) => `id${number}`);
  const state = after(
    fetchedDay([order('a', 1)]),
    ...ids.map((id) => fetched('items', id, [])),
    ...ids.map((id) => fetched('order', id, order(id, 1))),
  );
  expect(dayIn(state)).toEqual([order('a', 1)]);
  expect(selectAnswer(state, 'items', 'id0')).toEqual([]);
  expect(selectAnswer(state, 'order', 'id0')).toBeUndefined();
  expect(selectAnswer(state, 'order', 'id199')).toBeDefined();
});
