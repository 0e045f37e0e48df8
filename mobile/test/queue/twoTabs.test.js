// Two browser tabs are two stores over one storage.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { itemQueries } from '@/store/api/items';
import { discard, submit } from '@/store/queue/actions';
import { sendQueue } from '@/store/queue/sender';
import { selectQueue } from '@/store/queue/slice';
import { restoreSession, signOut } from '@/store/account';
import { launchStore, withRealServer } from '../support/device';
import { startTrade } from '../support/trade';

const network = withRealServer();

/** Holds back the next POST. Resolves, once it has come, to the way to let it through. */
const holdNextPost = () =>
  new Promise((onHeld) => {
    network.proxy.faultFor = ({ method }) => {
      if (method !== 'POST') return 'none';
      network.proxy.faultFor = () => 'none';
      return new Promise((resolve) => onHeld(() => resolve('none')));
    };
  });

test.each([
  ['discarded', (_trade, entryId) => discard(entryId), []],
  ['changed', (trade, entryId) => submit(trade.draft({ toned: 5 }), { replaces: entryId }), [28000]],
])('an order that is %s in one tab is not brought back by the other', async (_, takeBack, totals) => {
  const trade = await startTrade(network.server.url);
  const sending = await launchStore(trade.shop);
  const held = holdNextPost();
  const placing = sending.dispatch(submit(trade.draft({ toned: 10 })));
  const letThrough = await held;

  const other = await launchStore();
  await other.dispatch(takeBack(trade, selectQueue(other.getState())[0].id));
  await other.dispatch(sendQueue());
  letThrough();
  await Promise.all([placing, sending.dispatch(sendQueue())]);

  expect((await trade.ordersOnServer()).map(({ total }) => total)).toEqual(totals);
  expect(selectQueue(sending.getState())).toEqual([]);
});

test("signing out in one tab leaves none of the account's lists for the other to store", async () => {
  const trade = await startTrade(network.server.url);
  const staying = await launchStore(trade.shop);
  await staying.dispatch(itemQueries.items.initiate(trade.dairy.uid));
  const leaving = await launchStore();
  await leaving.dispatch(signOut());
  await staying.dispatch(restoreSession());
  await leaving.persistor.flush();
  await staying.persistor.flush();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('Toned milk');
});
