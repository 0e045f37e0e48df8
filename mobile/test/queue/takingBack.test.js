// Discarding and editing are stored at once, whatever has become of the earlier form.
import { waitFor } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { fetchOrder, orderQueries } from '@/store/api/orders';
import { discard, submit } from '@/store/queue/actions';
import { connectionRequestEntry, orderEditEntry } from '@/store/queue/entries';
import { sendQueue } from '@/store/queue/sender';
import { ok, refused } from '../../../server/test/support/client';
import { IS_LONG_RUN } from '../../../server/test/support/length';
import { signUp } from '../../../server/test/support/people';
import { withQueue } from '../support/queue';
import { weekdayIn } from '../support/trade';

const phone = withQueue();
const { network, queue, place, loseSignal, regainSignal, restart } = phone;

const takeBack = (...entry) => phone.app.dispatch(discard(...entry));
const summaryOf = ({ status, lines }) => `${status} ${lines.map((line) => line.quantity)}`;
const onServer = async () => (await phone.trade.ordersOnServer()).map(summaryOf).sort();

async function moveOrder(...statuses) {
  const [{ id }] = await phone.trade.ordersOnServer();
  for (const status of statuses) await ok(phone.trade.dairy.patch(`/orders/${id}/status`, { status }));
}

/** Makes a write whose every try meets that fault, and then loses the signal. Resolves to its entry's id. */
async function inDoubt(fault, write = () => place({ toned: 10, curd: 6 })) {
  network.proxy.faultFor = ({ method }) => (method === 'GET' ? 'none' : fault);
  const { entryId } = await write();
  await phone.app.dispatch(sendQueue());
  loseSignal();
  return entryId;
}

test('on a network that passes nothing, a discard is stored while the order is still on its way', async () => {
  await phone.app.dispatch(orderQueries.upcomingOrders.initiate());
  const held = [];
  network.proxy.faultFor = () => new Promise((release) => held.push(release));
  const { entryId } = await place({ toned: 40 });
  expect((await takeBack(entryId)).state).toBe('waiting');
  expect(queue()).toMatchObject([{ state: 'discarding' }]);

  network.proxy.faultFor = () => 'none';
  for (const release of held) release('none');
  await waitFor(() => expect(queue()).toEqual([]));
  expect(await onServer()).toEqual(['cancelled 40']);
});

test('a discarded order that had not arrived is not sent after a restart, and cannot arrive late', async () => {
  const entryId = await inDoubt('requestLost');
  const [{ key, request }] = queue();
  await takeBack(entryId);
  await restart();
  await regainSignal();
  expect(queue()).toEqual([]);
  await refused(
    phone.trade.shop.post('/orders', request.body, { 'idempotency-key': key }),
    422,
    'key_reused',
  );
  expect(await onServer()).toEqual([]);
});

test('a discarded order that had arrived is cancelled with its Repeat, before the next is placed', async () => {
  await takeBack(
    await inDoubt('replyLost', () => place({ toned: 10 }, { repeat: { weekdays: [weekdayIn(5)] } })),
  );
  await place({ toned: 4 });
  await regainSignal();
  expect(queue()).toEqual([]);
  expect(await onServer()).toEqual(['cancelled 10', 'pending 4']);
  expect((await ok(phone.trade.shop.get('/standing-orders'))).data).toEqual([]);
});

test("discarding an order with Repeat that replaced a day's repetition spares the older standing order", async () => {
  const { shop, draft } = phone.trade;
  const older = await ok(
    shop.post('/orders', draft({ toned: 5 }, { repeat: { weekdays: [weekdayIn(5)] } }).request.body),
  );
  const { entryId } = await place(
    { toned: 10 },
    { repeat: { weekdays: [weekdayIn(6)] }, replacesRepetition: true },
  );
  expect(await takeBack(entryId)).toMatchObject({ state: 'kept', error: { code: 'replacedRepetition' } });
  await ok(shop.get(`/standing-orders/${older.standingOrderId}`));
});

test.each([[['confirmed']], [['confirmed', 'delivered']]])(
  'a discarded order that was %s meanwhile says why it stands',
  async (statuses) => {
    const { entryId } = await place({ toned: 10 });
    await moveOrder(...statuses);
    const error = { code: statuses.at(-1) };
    expect(await takeBack(entryId)).toMatchObject({ state: 'kept', error });
    await restart();
    expect(queue()).toMatchObject([{ state: 'kept', refusal: error }]);
  },
);

test('a "Not sent" order is discarded offline, for good', async () => {
  const entryId = await inDoubt('requestLost', () => place({ toned: 10 }));
  await ok(phone.trade.dairy.patch(`/items/${phone.trade.toned.id}`, { active: false }));
  await regainSignal();
  expect(queue()).toMatchObject([{ state: 'refused' }]);
  loseSignal();
  expect(await takeBack(entryId)).toEqual({ state: 'discarded' });
  expect(queue()).toEqual([]);
});

test.each(['requestLost', 'replyLost', 'none'])(
  'a line that is removed from a queued order stays out (first form: %s)',
  async (fault) => {
    const replaces = await inDoubt(fault);
    expect((await place({ toned: 12 }, {}, { replaces })).state).toBe('waiting');
    await restart();
    await regainSignal();
    expect(queue()).toEqual([]);
    expect(await onServer()).toEqual(['pending 12']);

    expect((await takeBack(replaces, 'order')).state).toBe('discarded');
    expect(await onServer()).toEqual(['cancelled 12']);
  },
);

test('a change to an order that had arrived is "Not sent" if it was confirmed, or changed elsewhere', async () => {
  const { shop, toned } = phone.trade;
  const replaces = await inDoubt('replyLost');
  await place({ toned: 12 }, {}, { replaces });
  const [{ id }] = await phone.trade.ordersOnServer();
  await ok(shop.put(`/orders/${id}`, { version: 1, lines: [{ itemId: toned.id, quantity: 7 }] }));
  await regainSignal();
  expect(queue()).toMatchObject([{ kind: 'edit', state: 'refused', refusal: { code: 'stale' } }]);
  expect(await onServer()).toEqual(['pending 7']);

  const { entryId, result } = await place({ toned: 3 }, { slot: 'evening' });
  await ok(phone.trade.dairy.patch(`/orders/${result.id}/status`, { status: 'confirmed' }));
  const outcome = await place({ toned: 4 }, { slot: 'evening' }, { replaces: entryId });
  expect(outcome).toMatchObject({ state: 'refused', error: { code: 'not_pending' } });
});

test('a change to an order with Repeat that had arrived says that it reached that day only', async () => {
  const repeat = { weekdays: [weekdayIn(5)] };
  const replaces = await inDoubt('replyLost', () => place({ toned: 10 }, { repeat }));
  await place({ toned: 12 }, { repeat }, { replaces });
  await regainSignal();
  expect(await onServer()).toEqual(['pending 12']);
  expect(queue()).toMatchObject([{ state: 'changed', accepted: { repeatUnchanged: true } }]);
});

test.each(['requestLost', 'replyLost'])('a discarded edit leaves the order as it was (%s)', async (fault) => {
  const { shop, draft } = phone.trade;
  const order = await ok(shop.post('/orders', { ...draft({ toned: 10 }).request.body, note: 'Back door' }));
  await phone.app.dispatch(orderQueries.order.initiate(order.id));
  const edit = orderEditEntry({ ...order, ...draft({ toned: 20, curd: 1 }).order });
  await takeBack(await inDoubt(fault, () => phone.app.dispatch(submit(edit))));
  await regainSignal();
  expect(queue()).toEqual([]);
  expect(await phone.app.dispatch(fetchOrder(order.id))).toMatchObject({
    lines: order.lines,
    note: 'Back door',
  });
});

test('a discarded connection request that had arrived is withdrawn', async () => {
  const other = await signUp(network.server.url, 'distributor');
  await takeBack(await inDoubt('replyLost', () => phone.app.dispatch(submit(connectionRequestEntry(other)))));
  await regainSignal();
  expect(queue()).toEqual([]);
  expect((await ok(other.get('/connections?status=pending'))).data).toEqual([]);
});

test('whatever is lost, and whenever the app restarts, the server ends with what was last asked for', async () => {
  const fault = fc.constantFrom('none', 'none', 'requestLost', 'replyLost');
  const action = fc.constantFrom('order', 'order', 'order', 'discard', 'restart', 'send');
  const plays = fc.sample(fc.tuple(fc.array(action, { minLength: 6 }), fc.array(fault, { minLength: 30 })), {
    seed: 13,
    numRuns: IS_LONG_RUN ? 26 : 10,
  });
  for (const [number, [actions, faults]] of plays.entries()) {
    const where = { daysAhead: 1 + Math.floor(number / 2), slot: number % 2 ? 'morning' : 'evening' };
    network.proxy.faultFor = ({ url }) => (url !== '/health' && faults.shift()) || 'none';
    let entryId;
    let wanted = [];
    for (const [step, name] of actions.entries()) {
      if (name === 'restart') await restart();
      if (name === 'send') await phone.app.dispatch(sendQueue());
      if (name === 'order') {
        ({ entryId } = await place({ toned: step + 1 }, where, { replaces: entryId }));
        wanted = [`pending ${step + 1}`];
      }
      if (name === 'discard' && entryId) {
        await takeBack(entryId, 'order');
        [entryId, wanted] = [undefined, []];
      }
    }
    await regainSignal();
    const { deliveryDate, slot } = phone.trade.draft({ toned: 1 }, where).order;
    const { data } = await ok(
      phone.trade.dairy.get(`/orders?date=${deliveryDate}&slot=${slot}&status=pending`),
    );
    expect({ actions, left: queue(), orders: data.map(summaryOf) }).toEqual({
      actions,
      left: [],
      orders: wanted,
    });
  }
});
