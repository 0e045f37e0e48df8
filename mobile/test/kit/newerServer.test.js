// A phone keeps an old version for months, so every screen meets values that only a later server knows.
import { screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '@/navigation/routes';
import { ok } from '../../../server/test/support/client';
import { withRealServer } from '../support/device';
import { control, renderApp, tap } from '../support/renderApp';
import { openLink } from '../support/system';
import { startTrade } from '../support/trade';

const network = withRealServer();
const realFetch = globalThis.fetch;
afterEach(() => void (globalThis.fetch = realFetch));

/** Passes every object in the server's answers through `change`. */
function rewriteAnswers(change) {
  const revive = (_, value) => (value?.constructor === Object ? change(value) : value);
  globalThis.fetch = async (...call) => {
    const response = await realFetch(...call);
    response.json = async () => JSON.parse(await response.text(), revive);
    return response;
  };
}

let trade;
let ids;
beforeAll(async () => {
  trade = await startTrade(network.server.url);
  const repeat = { weekdays: [0, 1, 2, 3, 4, 5, 6] };
  const order = await ok(trade.shop.post('/orders', trade.draft({ toned: 10 }, { repeat }).request.body));
  ids = {
    orderId: order.id,
    standingOrderId: order.standingOrderId,
    distributorUid: trade.dairy.uid,
    connectionId: trade.connection.id,
    itemId: trade.toned.id,
  };
});

const personOf = (role) => (role === 'retailer' ? trade.shop : trade.dairy);

async function visit(app, path) {
  await openLink(`milkorders://app/${path.replace(/:(\w+)/, (_, param) => ids[param])}`);
  await waitFor(() => {
    expect(Object.values(app.getState().api.queries).filter(({ status }) => status === 'pending')).toEqual(
      [],
    );
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
}

const FORMS = {
  retailer: ['order-form?editOrderId=:orderId', 'order-form?fromOrderId=:orderId'],
  distributor: ['item-form?itemId=:itemId'],
};

const pathsOf = (role) => [
  ...ROUTES[role].flatMap((route) => route.stack ?? [route]).map(({ path }) => path),
  ...FORMS[role],
];

const UNKNOWN = [
  [
    'slot and unit',
    (each) => ({ ...each, ...(each.slot && { slot: 'noon' }), ...(each.unit && { unit: 'tub' }) }),
    /10 tubs/,
  ],
  [
    'order status',
    (each) =>
      each.status === 'pending' ? { ...each, status: 'out_for_delivery', cancelReason: 'Why' } : each,
    'Out for delivery',
  ],
  [
    'connection status',
    (each) => (each.status === 'accepted' ? { ...each, status: 'on_hold' } : each),
    'Timeline',
  ],
];

describe.each(['retailer', 'distributor'])("a %s's screens", (role) => {
  // A crash is reported through console.error, which fails the test.
  test.each(UNKNOWN)('all open with an unknown %s', async (_, change, shownOnOrder) => {
    rewriteAnswers(change);
    const app = await renderApp(personOf(role));
    await control('Profile', 'tab');
    for (const path of pathsOf(role)) await visit(app, path);
    await visit(app, 'orders/:orderId');
    expect(screen.getAllByText(shownOnOrder)).not.toEqual([]);
  });

  test("show the server's total, and open Orders for a notice about something unknown", async () => {
    const notice = { id: 'n', title: 'Your bill', body: 'It is ready.', target: { type: 'bill', id: 'b' } };
    rewriteAnswers((each) => (each.history ? { ...each, total: 12345 } : each));
    const rewriting = globalThis.fetch;
    globalThis.fetch = async (address, options) => {
      const response = await rewriting(address, options);
      if (address.includes('/notices')) response.json = async () => ({ data: [notice] });
      return response;
    };
    const app = await renderApp(personOf(role));
    await tap('Open');
    await waitFor(async () => expect(await control(/^Orders/, 'tab')).toBeSelected());
    await screen.findAllByText(/123\.45/);
    await visit(app, 'orders/:orderId');
    await screen.findByText('Timeline');
    expect(screen.getByText(/123\.45/)).toBeOnTheScreen();
  });
});
