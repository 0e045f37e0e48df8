// Entries exactly as release 1.1.0 wrote them. Only the ids and dates are filled in.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { sendQueue } from '@/store/queue/sender';
import { ok } from '../../../server/test/support/client';
import { signUp } from '../../../server/test/support/people';
import { withQueue } from '../support/queue';

const phone = withQueue();
const { queue, quantitiesOnServer } = phone;

const KEY = '9b2f6c1e-52d7-4a0b-8f3e-1c7d5e9a4b60';
const SHOWN =
  '"distributorUid":"$dairy","distributorName":"Sahyadri Dairy","deliveryDate":"$date","slot":"morning","closesAt":"$closesAt","currency":"INR","lines":[{"itemId":"$item","name":"Toned milk","unit":"L","unitPrice":5600,"quantity":7}],"note":"","total":39200';
const LINES = '"lines":[{"itemId":"$item","quantity":7,"unit":"L"}]';
const ORDER = `"kind":"order","subject":"order $dairy $date morning","order":{${SHOWN},"repeat":null},"request":{"method":"POST","path":"/orders","body":{"distributorUid":"$dairy","deliveryDate":"$date","slot":"morning",${LINES}}}`;
const EDIT = `"kind":"edit","subject":"edit $order","order":{${SHOWN},"id":"$order"},"request":{"method":"PUT","path":"/orders/$order","body":{${LINES},"version":1}}`;
const REQUEST =
  '"kind":"request","subject":"request $other","distributor":{"uid":"$other","businessName":"Gokul","area":null},"request":{"method":"POST","path":"/connections","body":{"distributorUid":"$other"}}';

const textOf = (draft, progress) =>
  `{"format":1,"entry":{${draft},"id":"a","uid":"$shop","position":1,"key":"${KEY}",${progress},"dropped":[]}}`;

/** Puts the entry on disk, beside one that cannot be read, and resolves to it. */
async function leaveBehind(draft, progress, more) {
  const { shop, dairy, toned, calendar } = phone.trade;
  const { date, morning } = calendar.days[1];
  const values = { shop: shop.uid, dairy: dairy.uid, item: toned.id, date, ...morning, ...more };
  const text = textOf(draft, progress).replace(/\$(\w+)/g, (_, name) => values[name]);
  await AsyncStorage.setItem(`queue/${shop.uid}/0`, '{"format":1,"ent');
  await AsyncStorage.setItem(`queue/${shop.uid}/a`, text);
  return JSON.parse(text).entry;
}

async function upgrade() {
  await phone.restart();
  await phone.app.dispatch(sendQueue());
}

test.each([
  ['was never tried', false, false],
  ['was lost on its way', true, false],
  ['arrived without an answer', true, true],
])('an order that %s is placed once', async (_, doubtful, hasArrived) => {
  const { request } = await leaveBehind(ORDER, `"state":"waiting","doubtful":${doubtful}`);
  if (hasArrived) await ok(phone.trade.shop.post('/orders', request.body, { 'idempotency-key': KEY }));
  await upgrade();
  expect(await quantitiesOnServer()).toEqual([[7]]);
  expect(queue()).toEqual([]);
});

test('an edit is sent', async () => {
  const { shop, draft } = phone.trade;
  const { id } = await ok(shop.post('/orders', draft({ toned: 3 }).request.body));
  await leaveBehind(EDIT, '"state":"waiting","doubtful":false', { order: id });
  await upgrade();
  expect(await quantitiesOnServer()).toEqual([[7]]);
});

test('a connection request is sent', async () => {
  const other = await signUp(phone.network.server.url, 'distributor');
  await leaveBehind(REQUEST, '"state":"waiting","doubtful":false', { other: other.uid });
  await upgrade();
  expect((await ok(other.get('/connections?status=pending'))).data).toHaveLength(1);
});

test('a refused order and a notice stay on show, and the order can be fixed', async () => {
  await leaveBehind(ORDER, '"state":"changed","doubtful":false,"accepted":{"id":"x","total":42000}');
  await upgrade();
  expect(queue()).toMatchObject([
    { state: 'changed', accepted: { total: 42000, currency: 'INR', renamed: [] } },
  ]);

  await leaveBehind(
    ORDER,
    '"state":"refused","doubtful":true,"refusal":{"code":"slot_closed","message":"Closed"}',
  );
  await upgrade();
  expect(queue()).toMatchObject([{ state: 'refused', refusal: { message: 'Closed' } }]);
  expect((await phone.place({ toned: 9 }, {}, { replaces: 'a' })).state).toBe('sent');
  expect(await quantitiesOnServer()).toEqual([[9]]);
});
