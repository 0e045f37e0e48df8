import * as fc from 'fast-check';
import { serverSilent } from '@/store/server/reachability';
import { submit } from '@/store/queue/actions';
import { sendQueue } from '@/store/queue/sender';
import { selectQueue } from '@/store/queue/slice';
import { SLOTS } from '@rules/slots';
import { ok } from '../../../server/test/support/client';
import { IS_LONG_RUN } from '../../../server/test/support/length';
import { connect, signUp } from '../../../server/test/support/people';
import { launchStore, withRealServer } from '../support/device';
import { middayZone } from '../support/realServer';
import { startTrade } from '../support/trade';

const network = withRealServer();

const ORDERS = IS_LONG_RUN ? 200 : 90;
const DAYS = 13;
const FAULTS = ['requestLost', 'replyLost', 'badGateway', 'badGatewayAfterSaving', 'wifiSignInPage'];

const slotOf = ({ distributorUid, deliveryDate, slot }) => `${distributorUid} ${deliveryDate} ${slot}`;
const summaryOf = (order) => `${slotOf(order)}: ${order.lines[0].quantity}`;

async function draftsForManyDairies({ shop, draft }) {
  const drafts = [];
  const dairies = [];
  while (drafts.length < ORDERS) {
    const dairy = await signUp(network.server.url, 'distributor', { timeZone: middayZone() });
    const item = await ok(dairy.post('/items', { name: 'Milk', unit: 'L', price: 5000 }));
    dairies.push({ dairy, connection: await connect(shop, dairy) });
    for (let daysAhead = 1; daysAhead <= DAYS; daysAhead += 1) {
      for (const slot of SLOTS) {
        const lines = [
          { itemId: item.id, name: 'Milk', unit: 'L', unitPrice: 5000, quantity: drafts.length + 1 },
        ];
        drafts.push(draft({}, { distributorUid: dairy.uid, daysAhead, slot, lines }));
      }
    }
  }
  return { drafts: drafts.slice(0, ORDERS), dairies };
}

test(`${ORDERS} queued orders arrive exactly once and in each distributor’s order, or stay visible with their reason`, async () => {
  const { proxy, server } = network;
  const trade = await startTrade(server.url);
  const { drafts, dairies } = await draftsForManyDairies(trade);
  let app = await launchStore(trade.shop);

  proxy.faultFor = () => 'requestLost';
  app.dispatch(serverSilent());
  for (const draft of drafts) expect((await app.dispatch(submit(draft))).state).toBe('waiting');

  const { dairy: leaver, connection } = dairies[2];
  await ok(leaver.patch(`/connections/${connection.id}`, { status: 'disconnected' }));

  const faults = fc.sample(fc.constantFrom(...FAULTS, ...FAULTS.map(() => 'none')), {
    seed: 7,
    numRuns: 5000,
  });
  let attempts = 0;
  let restarting;
  proxy.faultFor = async ({ method }) => {
    if (method !== 'POST') return 'none';
    attempts += 1;
    if (attempts === 30) return 'replyNeverComes';
    if (attempts % 130 === 0) restarting = server.crashAndRestart();
    if (attempts % 45 !== 0) return faults[attempts];
    app.kill();
    app = await launchStore();
    return 'none';
  };

  const isWaiting = (entry) => entry.state === 'waiting';
  do {
    await app.dispatch(sendQueue());
    await restarting;
    await new Promise(setImmediate);
  } while (!app.getState().session.token || selectQueue(app.getState()).some(isWaiting));

  const arrived = (await ok(trade.shop.get('/orders?limit=500'))).data.sort((a, b) => (a.id < b.id ? -1 : 1));
  const left = selectQueue(app.getState());
  const wanted = drafts.map((draft) => draft.order);
  const isLeavers = (order) => order.distributorUid === leaver.uid;
  expect(attempts).toBeGreaterThan(ORDERS * 1.5);
  const byDairy = (orders) =>
    dairies.map(({ dairy }) => orders.filter((order) => order.distributorUid === dairy.uid).map(summaryOf));
  expect(byDairy(arrived)).toEqual(byDairy(wanted.filter((order) => !isLeavers(order))));
  expect(left.map((entry) => summaryOf(entry.order))).toEqual(wanted.filter(isLeavers).map(summaryOf));
  expect(new Set(left.map((entry) => entry.refusal.code))).toEqual(new Set(['not_connected']));
});
