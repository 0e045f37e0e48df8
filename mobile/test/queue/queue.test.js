import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { discard, submit } from '@/store/queue/actions';
import { orderEditEntry } from '@/store/queue/entries';
import { sendQueue } from '@/store/queue/sender';
import { countOrdersWaiting } from '@/store/queue/stored';
import { runInBackground } from '@/store/runInBackground';
import { adoptProfile } from '@/store/session/adoptProfile';
import { signOut } from '@/store/account';
import { clientFor, ok } from '../../../server/test/support/client';
import { PASSWORD } from '../../../server/test/support/people';
import { launchStore } from '../support/device';
import { withQueue } from '../support/queue';
import { startTrade } from '../support/trade';

const phone = withQueue();
const { network, queue, place, loseSignal, regainSignal, quantitiesOnServer } = phone;

test('an order is retried without being asked', async () => {
  const faults = ['badGateway', 'replyLost'];
  network.proxy.faultFor = ({ method }) => (method === 'POST' && faults.shift()) || 'none';
  await place({ toned: 10 });
  await waitFor(() => expect(queue()).toEqual([]));
  expect(await quantitiesOnServer()).toEqual([[10]]);
});

test('a double tap stores one entry', async () => {
  loseSignal();
  const outcomes = await Promise.all([place({ toned: 10 }), place({ toned: 10 })]);
  expect(outcomes.map((outcome) => outcome.state)).toEqual(['waiting', 'duplicate']);
  expect((await place({ toned: 12 })).state).toBe('duplicate');
  expect(queue()).toHaveLength(1);
});

test('an order that cannot be stored is not sent, and says so', async () => {
  AsyncStorage.setItem.mockImplementationOnce(() => Promise.reject(new Error('disk full')));
  expect(await place({ toned: 10 })).toMatchObject({ state: 'failed', error: { code: 'not_stored' } });
  await phone.app.dispatch(sendQueue());
  expect(await phone.trade.ordersOnServer()).toEqual([]);
});

test('an entry that was never tried can be changed and discarded offline', async () => {
  loseSignal();
  const { entryId } = await place({ toned: 10 });
  await place({ toned: 12 }, { slot: 'evening' }, { replaces: entryId });
  const other = await place({ curd: 1 });
  expect(await phone.app.dispatch(discard(other.entryId))).toEqual({ state: 'discarded' });
  await regainSignal();
  expect(await phone.trade.ordersOnServer()).toMatchObject([{ slot: 'evening', total: 67200 }]);
});

test('an edit that a confirmation overtook is refused, and blocks nothing behind it', async () => {
  const { deliveryDate, ...shown } = phone.trade.draft({ toned: 20 }).order;
  const order = await ok(phone.trade.shop.post('/orders', phone.trade.draft({ toned: 10 }).request.body));
  loseSignal();
  await phone.app.dispatch(submit(orderEditEntry({ ...order, ...shown, deliveryDate })));
  await place({ curd: 3 }, { slot: 'evening' });
  await ok(phone.trade.dairy.patch(`/orders/${order.id}/status`, { status: 'confirmed' }));
  await regainSignal();
  expect(queue()).toMatchObject([{ kind: 'edit', state: 'refused', refusal: { code: 'not_pending' } }]);
  expect(await quantitiesOnServer()).toEqual([[3], [10]]);
});

test('an ended session keeps the queue for that account alone', async () => {
  loseSignal();
  await place({ toned: 10 });
  await ok(phone.trade.shop.post('/auth/logout'));
  await regainSignal();
  expect(phone.app.getState().session).toMatchObject({ token: null, expired: true });

  phone.app = await launchStore((await startTrade(network.server.url)).shop);
  await phone.app.dispatch(sendQueue());
  expect(queue()).toEqual([]);
  expect(await phone.trade.ordersOnServer()).toEqual([]);
  await phone.app.dispatch(signOut());
  await phone.restart();
  expect(await phone.app.dispatch(countOrdersWaiting())).toBe(1);

  const credentials = { email: phone.trade.shop.email, password: PASSWORD };
  const { token, user } = await ok(clientFor(network.server.url).post('/auth/login', credentials));
  phone.app = await launchStore({ token, ...user });
  await phone.app.dispatch(sendQueue());
  expect(await quantitiesOnServer()).toEqual([[10]]);
});

test('in the background the queue is sent, or a warning is set before the slot closes', async () => {
  loseSignal();
  await place({ toned: 10 });
  phone.app.kill();
  phone.app = await launchStore();
  await runInBackground(phone.app);
  const [warning] = await Notifications.getAllScheduledNotificationsAsync();
  const minutesBeforeClosing = (Date.parse(queue()[0].order.closesAt) - warning.trigger.date) / 60_000;
  expect(warning.content.title).toBe('Your order has not been sent');
  expect(minutesBeforeClosing).toBeCloseTo(45, 0);

  network.proxy.faultFor = () => 'none';
  await runInBackground(phone.app);
  expect(await quantitiesOnServer()).toEqual([[10]]);
  expect(await Notifications.getAllScheduledNotificationsAsync()).toEqual([]);
});

test('a profile change that arrives as an order is stored does not hide that order', async () => {
  loseSignal();
  const listKeys = AsyncStorage.getAllKeys.getMockImplementation();
  let placing;
  const placeOnce = () => (placing ??= place({ toned: 10 }));
  AsyncStorage.getAllKeys.mockImplementation(() => listKeys().finally(placeOnce));
  await phone.app.dispatch(adoptProfile({ ...phone.app.getState().session.user, area: 'Baner' }));
  await placeOnce();
  AsyncStorage.getAllKeys.mockImplementation(listKeys);
  await regainSignal();
  expect(await quantitiesOnServer()).toEqual([[10]]);
});

test('a profile change that arrives during signing out does not sign back in', async () => {
  const { user } = phone.app.getState().session;
  const leaving = phone.app.dispatch(signOut());
  // One change at each step of the way out.
  for (let step = 0; phone.app.getState().session.token; step += 1) {
    phone.app.dispatch(adoptProfile({ ...user, area: `Lane ${step}` }));
    await Promise.resolve();
    if (step === 50) break;
  }
  await leaving;
  expect(phone.app.getState().session.token).toBeNull();
  expect((await launchStore()).getState().session.token).toBeNull();
});
