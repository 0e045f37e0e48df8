// What the queue does when the catalogue or the slot has changed since the order was shown.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetchOrder, orderQueries } from '@/store/api/orders';
import { dismiss } from '@/store/queue/actions';
import { sendQueue } from '@/store/queue/sender';
import { DAY_MS } from '@rules/dates';
import { noteClockOffset } from '@/store/server/clock';
import { loadQueue } from '@/store/queue/stored';
import { ok } from '../../../server/test/support/client';
import { withQueue } from '../support/queue';
import { weekdayIn } from '../support/trade';

const phone = withQueue();
const { network, queue, place, loseSignal, regainSignal, quantitiesOnServer } = phone;

const changeItem = (name, change) => ok(phone.trade.dairy.patch(`/items/${phone.trade[name].id}`, change));

test('missing curd never costs the milk, and litres never become crates', async () => {
  loseSignal();
  await place({ toned: 10, fullCream: 12, curd: 6 }, { repeat: { weekdays: [weekdayIn(5)] } });
  await changeItem('curd', { active: false });
  await changeItem('fullCream', { unit: 'crate' });
  await regainSignal();
  expect(await quantitiesOnServer()).toEqual([[10]]);
  expect(queue()).toMatchObject([
    { state: 'changed', dropped: [{ name: 'Full cream' }, { name: 'Curd 400 g' }] },
  ]);
  const [{ lines }] = (await ok(phone.trade.shop.get('/standing-orders'))).data;
  expect(lines.map(({ quantity, unit }) => `${quantity} ${unit}`)).toEqual(['10 L', '12 L', '6 ml-pack']);
});

test('a changed total stays on show until it is dismissed', async () => {
  loseSignal();
  const { entryId } = await place({ toned: 10 });
  await changeItem('toned', { price: 6000 });
  await regainSignal();
  expect(queue()).toMatchObject([{ state: 'changed', order: { total: 56000 }, accepted: { total: 60000 } }]);
  await phone.app.dispatch(dismiss(entryId));
  expect(queue()).toEqual([]);
  expect(await phone.trade.ordersOnServer()).toMatchObject([{ status: 'pending' }]);
});

test('someone who is still waiting is asked before another total or fewer lines are ordered', async () => {
  await changeItem('toned', { price: 6000 });
  await changeItem('curd', { active: false });
  const first = await place({ toned: 10, curd: 6 });
  expect(first).toMatchObject({ state: 'refused', error: { code: 'item_unavailable' } });
  const second = await place({ toned: 10 }, {}, { replaces: first.entryId });
  expect(second).toMatchObject({ state: 'refused', error: { code: 'total_changed', total: 60000 } });
  expect(await quantitiesOnServer()).toEqual([]);

  const agreed = await place({ toned: 10 }, {}, { replaces: second.entryId, expectedTotal: 60000 });
  expect(agreed).toMatchObject({ state: 'sent', result: { total: 60000 } });
  expect(queue()).toEqual([]);
});

test('a quantity changed on another phone is no news of prices', async () => {
  const { shop, toned } = phone.trade;
  network.proxy.faultFor = ({ method }) => (method === 'POST' ? 'replyLost' : 'none');
  await place({ toned: 10 });
  const [{ id }] = await phone.trade.ordersOnServer();
  await ok(shop.put(`/orders/${id}`, { version: 1, lines: [{ itemId: toned.id, quantity: 7 }] }));
  await regainSignal();
  expect(queue()).toEqual([]);
  expect(await quantitiesOnServer()).toEqual([[7]]);
});

test('an item renamed while the order waited is mentioned, until its day is over', async () => {
  loseSignal();
  await place({ toned: 10 });
  await changeItem('toned', { name: 'Double toned' });
  await regainSignal();
  const renamed = [{ from: 'Toned milk', to: 'Double toned' }];
  expect(queue()).toMatchObject([{ state: 'changed', accepted: { renamed, repriced: [] } }]);

  phone.app.dispatch(noteClockOffset(4 * DAY_MS));
  await phone.app.dispatch(loadQueue());
  expect(queue()).toEqual([]);
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain('queue/');
});

test('a queued order is no second delivery, but one placed in view of the first is', async () => {
  const { shop, dairy, draft } = phone.trade;
  await phone.app.dispatch(orderQueries.upcomingOrders.initiate());
  loseSignal();
  const { entryId } = await place({ toned: 10 });
  await phone.app.dispatch(sendQueue());
  const { id } = await ok(shop.post('/orders', draft({ toned: 8 }).request.body));
  for (const status of ['confirmed', 'delivered']) await ok(dairy.patch(`/orders/${id}/status`, { status }));
  await regainSignal();
  expect(queue()).toMatchObject([{ state: 'refused', refusal: { code: 'order_exists', orderId: id } }]);
  expect(await quantitiesOnServer()).toEqual([[8]]);

  await phone.app.dispatch(fetchOrder(id));
  expect((await place({ toned: 2 }, {}, { replaces: entryId })).state).toBe('sent');
});
