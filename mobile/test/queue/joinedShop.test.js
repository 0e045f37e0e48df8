// A distributor's orders for a shop that joins its account, or acts itself, while they wait on the phone.
import { discard, submit } from '@/store/queue/actions';
import { sendQueue } from '@/store/queue/sender';
import { ok } from '../../../server/test/support/client';
import { listShop } from '../../../server/test/support/people';
import { launchStore } from '../support/device';
import { withQueue } from '../support/queue';

const phone = withQueue();

test('each reaches the account once, and one that is discarded is taken back there', async () => {
  const { dairy, shop, connection, draft } = phone.trade;
  const { id, retailerUid, retailerName } = await listShop(dairy);
  phone.app.kill();
  phone.app = await launchStore(dairy);
  const forListed = { distributorUid: undefined, retailerUid, retailerName };
  const enter = (toned, daysAhead) =>
    phone.app.dispatch(submit(draft({ toned }, { daysAhead, ...forListed })));

  phone.network.proxy.faultFor = ({ method }) => (method === 'GET' ? 'none' : 'replyLost');
  const { entryId } = await enter(10, 1);
  await phone.app.dispatch(sendQueue());
  expect(await phone.quantitiesOnServer()).toEqual([[10]]);
  phone.loseSignal();
  await enter(20, 2);
  await phone.app.dispatch(discard(entryId, 'order'));
  await ok(dairy.patch(`/connections/${connection.id}`, { status: 'accepted', joins: id }));
  await phone.regainSignal();

  expect(phone.queue()).toEqual([]);
  const { data: orders } = await ok(shop.get('/orders'));
  expect(orders.map(({ status, lines }) => [status, lines[0].quantity])).toEqual([
    ['pending', 20],
    ['rejected', 10],
  ]);
});

test('one that is discarded stays if the shop has changed it meanwhile', async () => {
  const { dairy, shop, toned, draft } = phone.trade;
  phone.app.kill();
  phone.app = await launchStore(dairy);
  phone.network.proxy.faultFor = ({ method }) => (method === 'GET' ? 'none' : 'replyLost');
  const forShop = { distributorUid: undefined, retailerUid: shop.uid, retailerName: shop.businessName };
  const { entryId } = await phone.app.dispatch(submit(draft({ toned: 10 }, forShop)));
  await phone.app.dispatch(sendQueue());
  phone.loseSignal();
  await phone.app.dispatch(discard(entryId, 'order'));
  const [{ id, version }] = (await ok(shop.get('/orders'))).data;
  await ok(shop.put(`/orders/${id}`, { version, lines: [{ itemId: toned.id, quantity: 12 }] }));
  await phone.regainSignal();

  expect(phone.queue()).toMatchObject([{ state: 'kept', refusal: { code: 'editedByShop' } }]);
  expect((await ok(shop.get(`/orders/${id}`))).status).toBe('pending');
});
