import { screen } from '@testing-library/react-native';
import { ok } from '../../../server/test/support/client';
import { PASSWORD, signUp } from '../../../server/test/support/people';
import { withRealServer } from '../support/device';
import { control, renderApp, showApp, tap, type } from '../support/renderApp';
import { launchBy, openLink } from '../support/system';
import { startTrade } from '../support/trade';

const network = withRealServer();

async function inviteOf(businessName) {
  const { uid } = await signUp(network.server.url, 'distributor', { businessName });
  return `milkorders://app/invite/${uid}`;
}

test('an invite lasts through Sign in and Role setup', async () => {
  launchBy(await inviteOf('Krishna Farms'));
  await renderApp();
  await tap('Email', 'tab');
  await tap('New here? Create an account');
  await type('Email', 'asha@example.com');
  await type('Password', PASSWORD);
  await tap('Create account');

  await type('Business name', 'Asha Stores');
  await type('Contact phone', '98200 12345');
  await screen.findByRole('radio', { name: /Retailer/, checked: true });
  await tap('Continue');
  await control('Send request');
  expect(screen.getByText('Krishna Farms')).toBeOnTheScreen();
});

test('an invite is shown when the app is open, and when Android has kept only its bundle running', async () => {
  const state = await renderApp(await signUp(network.server.url, 'retailer'));
  await control('Profile', 'tab');
  await openLink(await inviteOf('Krishna Farms'));
  await screen.findByText('Krishna Farms');

  screen.unmount();
  launchBy(await inviteOf('Gokul Dairy'));
  showApp(state);
  expect(await screen.findByText('Gokul Dairy')).toBeOnTheScreen();
});

test("a push's link opens its order, and Google's answer leaves that on show", async () => {
  const { shop, draft } = await startTrade(network.server.url);
  const order = await ok(shop.post('/orders', draft({ toned: 10 }).request.body));
  launchBy(`milkorders://app/open?uid=${shop.uid}&type=order&id=${order.id}`);
  await renderApp(shop);
  await screen.findByText('Timeline');

  await openLink('milkorders://google#state=a&id_token=b');
  await openLink('milkorders://app/no-such-screen');
  expect(screen.getByText('Timeline')).toBeOnTheScreen();
});
