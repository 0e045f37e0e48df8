import { submit } from '@/store/queue/actions';
import { sendQueue } from '@/store/queue/sender';
import { selectQueue } from '@/store/queue/slice';
import { serverSilent } from '@/store/server/reachability';
import { launchStore, withRealServer } from './device';
import { startTrade } from './trade';

/** Gives each test a `trade` and its shop's `app`, with ways to work that app's queue. */
export function withQueue() {
  const network = withRealServer();
  const phone = {
    network,
    queue: () => selectQueue(phone.app.getState()),
    place: (quantities, details, options) =>
      phone.app.dispatch(submit(phone.trade.draft(quantities, details), options)),
    quantitiesOnServer: async () =>
      (await phone.trade.ordersOnServer()).map((order) => order.lines.map((line) => line.quantity)),

    loseSignal() {
      network.proxy.faultFor = () => 'requestLost';
      phone.app.dispatch(serverSilent());
    },
    async regainSignal() {
      await phone.app.dispatch(sendQueue());
      network.proxy.faultFor = () => 'none';
      await phone.app.dispatch(sendQueue());
    },
    async restart() {
      phone.app.kill();
      phone.app = await launchStore();
    },
  };
  beforeEach(async () => {
    phone.trade = await startTrade(network.server.url);
    phone.app = await launchStore(phone.trade.shop);
  });
  return phone;
}
