import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { dateLabel } from '@rules/dates';
import { ok } from '../../../server/test/support/client';
import { signUp } from '../../../server/test/support/people';
import { setConnected } from '../setup/netInfo';
import { withRealServer } from '../support/device';
import { control, renderApp, switchPhone, tap, type } from '../support/renderApp';
import { startTrade } from '../support/trade';

const network = withRealServer();

async function fillOrderForm(quantity) {
  await tap('New order');
  await tap(/^Tomorrow/, 'radio');
  await tap(/Morning/, 'radio');
  await tap('Add Toned milk');
  await type('Quantity of Toned milk', quantity);
}

test('an order is placed, confirmed and delivered', async () => {
  const { shop, dairy, calendar, ordersOnServer } = await startTrade(network.server.url);
  await renderApp(shop);
  await fillOrderForm('10');
  await screen.findByText('₹560.00');
  await tap('Place order');
  await screen.findByText('Pending');

  await switchPhone(dairy);
  await tap('Orders, 1 waiting', 'tab');
  await tap('Asha Stores');
  await tap('Confirm');
  await tap('Confirmed');
  await tap('Mark delivered');
  await screen.findByText('Mark it delivered before its day?');
  await tap('Mark delivered now');
  await screen.findByText(/^Order (marked )?delivered/);
  expect(await ordersOnServer()).toMatchObject([
    { deliveryDate: calendar.days[1].date, slot: 'morning', total: 56000, status: 'delivered' },
  ]);

  await switchPhone(shop);
  await tap('History', 'tab');
  await tap('Delivered');
  expect(await screen.findByText('Timeline')).toBeOnTheScreen();
});

test('an order placed with no signal waits, is sent, and is confirmed live', async () => {
  const { shop, dairy, ordersOnServer } = await startTrade(network.server.url);
  await renderApp(shop);
  await fillOrderForm('4');
  network.proxy.faultFor = () => 'requestLost';
  setConnected(false);
  await tap('Place order');
  await screen.findByText('Waiting to sync');
  expect(await ordersOnServer()).toEqual([]);

  network.proxy.faultFor = () => 'none';
  setConnected(true);
  await screen.findByText('Pending');
  const [order] = await ordersOnServer();
  await ok(dairy.patch(`/orders/${order.id}/status`, { status: 'confirmed' }));
  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});

test('Repeat makes a standing order, and one of its days is skipped', async () => {
  const { shop, calendar } = await startTrade(network.server.url);
  await renderApp(shop);
  await fillOrderForm('12');
  await tap('Repeat', 'switch');
  await tap('Every day');
  await tap(/^Place order/);
  await screen.findByText('Pending');

  await tap('Distributors', 'tab');
  await tap(/Sahyadri Dairy/);
  await tap(/Morning · Every day/);
  const { date } = calendar.days[3];
  await tap(`Skip ${dateLabel(date)}`);
  await control(`Undo skip of ${dateLabel(date)}`);
  expect((await ok(shop.get('/standing-orders'))).data).toMatchObject([
    { weekdays: [0, 1, 2, 3, 4, 5, 6], skipDates: [date], lines: [{ name: 'Toned milk', quantity: 12 }] },
  ]);
});

test('a shop finds a distributor, who accepts its request and shares an invite', async () => {
  const dairy = await signUp(network.server.url, 'distributor', { businessName: 'Krishna Farms' });
  const shop = await signUp(network.server.url, 'retailer', { businessName: 'Asha Stores' });
  await renderApp(shop);
  await tap('Distributors', 'tab');
  await type('Search by mobile number or email', `0${dairy.phone.slice(3)}`);
  await tap('Send request');
  await screen.findByText('Pending');

  await switchPhone(dairy);
  await tap('Retailers, 1 waiting', 'tab');
  await tap('Accept Asha Stores');
  await waitFor(async () =>
    expect((await ok(shop.get('/connections'))).data).toMatchObject([{ status: 'accepted' }]),
  );

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await tap('Invite');
  await screen.findByLabelText('QR code of your invite link');
  await tap('Share link');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(`/app/invite/${dairy.uid}`) });
});

test("a distributor's waiting order that is sent while it is edited becomes an adjustment", async () => {
  const { dairy, ordersOnServer } = await startTrade(network.server.url);
  await renderApp(dairy);
  await tap('Orders', 'tab');
  await tap('Order for a shop');
  await tap(/^Asha Stores/);
  await tap('Add Toned milk');
  network.proxy.faultFor = () => 'requestLost';
  setConnected(false);
  await tap('Place order');
  await tap('See them');
  await tap('Edit');
  await tap('More Toned milk');

  network.proxy.faultFor = () => 'none';
  setConnected(true);
  await waitFor(async () => expect(await ordersOnServer()).toHaveLength(1));
  await tap('Save changes');
  await tap('Adjust order');
  await tap('Save');
  await screen.findByText('Nothing is waiting');
  expect(await ordersOnServer()).toMatchObject([{ status: 'pending', lines: [{ quantity: 2 }] }]);
});
