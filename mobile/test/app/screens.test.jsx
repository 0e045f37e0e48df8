import { screen } from '@testing-library/react-native';
import { linkingFor } from '@/navigation/linking';
import { ok } from '../../../server/test/support/client';
import { listShop } from '../../../server/test/support/people';
import { withRealServer } from '../support/device';
import { control, expectNoStrayText, renderApp, tap, type } from '../support/renderApp';
import { openLink, pressBack } from '../support/system';
import { startTrade, weekdayIn } from '../support/trade';

const network = withRealServer();

// What each screen shows once its data has come.
const COMMON = {
  OrderDetail: 'Timeline',
  BusinessDetails: 'Business name',
  ChangePassword: 'New password',
  VerifyEmail: 'Send code',
  VerifyPhone: 'Send code',
  Profile: 'Sign out',
  StandingOrder: 'Next 14 days',
  StandingOrderForm: 'Full cream',
  NewStandingOrder: 'Full cream',
  History: '10 L',
};

const SHOWN = {
  retailer: {
    ...COMMON,
    Orders: 'New order',
    OrderForm: 'Full cream',
    DistributorList: 'Accepted',
    Distributor: 'Curd 400 g',
    Holiday: 'What it stops',
  },
  distributor: {
    ...COMMON,
    Dashboard: 'Total orders',
    Orders: 'Asha Stores',
    RetailerList: 'Asha Stores',
    Retailer: 'Disconnect',
    AddShop: 'Shop name',
    PasteShops: 'Your list',
    EditShop: 'Shop name',
    Invite: 'Share link',
    Items: 'Full cream',
    ItemForm: 'Save item',
    AdjustOrder: 'Add an item',
    Shortage: '1 shop ordered 10 L',
    RoundSheet: 'To load',
    Rounds: 'No rounds yet',
    Round: 'No area',
    TakeOffItem: 'Take it off 1 order',
    OrderForm: 'Asha Stores',
    UnsentOrders: 'Nothing is waiting',
    OrderingHours: 'Closed dates',
  },
};

const pathsIn = ({ screens }) =>
  Object.entries(screens).flatMap(([name, path]) => (path.screens ? pathsIn(path) : [[name, path]]));

async function tradeWithOrders() {
  const trade = await startTrade(network.server.url);
  const { body } = trade.draft(
    { toned: 10 },
    { daysAhead: 0, slot: 'evening', repeat: { weekdays: [weekdayIn(3), weekdayIn(5)] } },
  ).request;
  const order = await ok(trade.shop.post('/orders', body));
  const [standingOrder] = (await ok(trade.shop.get('/standing-orders'))).data;
  const ids = {
    orderId: order.id,
    date: order.deliveryDate,
    slot: order.slot,
    itemId: trade.toned.id,
    standingOrderId: standingOrder.id,
    distributorUid: trade.dairy.uid,
    connectionId: trade.connection.id,
  };
  // A distributor opens only the standing orders that it keeps.
  const { retailerUid } = await listShop(trade.dairy);
  const { weekdays, slot } = standingOrder;
  const { lines } = body;
  const kept = await ok(trade.dairy.post('/standing-orders', { retailerUid, weekdays, slot, lines }));
  return {
    retailer: { person: trade.shop, ids },
    distributor: { person: trade.dairy, ids: { ...ids, retailerUid, standingOrderId: kept.id } },
  };
}

describe.each(Object.keys(SHOWN))("a %s's", (role) => {
  let trade;
  beforeAll(async () => void (trade = await tradeWithOrders()));

  test.each(pathsIn(linkingFor(role).config))('%s opens by its link', async (name, path) => {
    const { person, ids } = trade[role];
    await renderApp(person);
    await control('Profile', 'tab');
    await openLink(`milkorders://app/${path.replace(/:(\w+)/g, (_, param) => ids[param])}`);
    expect(await screen.findAllByText(SHOWN[role][name])).not.toEqual([]);
    expectNoStrayText();
  });
});

test('the back button asks before typing is lost, and leaves the app only from its first tab', async () => {
  const { dairy } = await startTrade(network.server.url);
  await renderApp(dairy);
  await tap('Items', 'tab');
  await tap('Add item');
  await type('Name', 'Paneer');
  await pressBack();
  await screen.findByText('Leave without saving?');
  await pressBack();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Paneer');

  await pressBack();
  await tap('Discard changes');
  await control('Add item');
  expect(await pressBack()).toBe(true);
  expect(await control('Dashboard', 'tab')).toBeSelected();
  expect(await pressBack()).toBe(false);
});
