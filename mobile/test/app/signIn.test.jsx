import { screen } from '@testing-library/react-native';
import { openSession } from '@/store/account';
import { clientFor, ok } from '../../../server/test/support/client';
import { PASSWORD, signUp } from '../../../server/test/support/people';
import { launchStore, withRealServer } from '../support/device';
import { control, renderApp, showApp, tap, type } from '../support/renderApp';
import { openLink } from '../support/system';

const network = withRealServer();

test('with no SMS or mail, Sign in opens on Email, and says so before a code is asked for', async () => {
  const dairy = await signUp(network.server.url, 'distributor', { businessName: 'Sahyadri Dairy' });
  await renderApp();
  await control('Sign in');
  await type('Email', 'asha@example.com');
  await tap('Forgot your password?');
  await screen.findByText(/^This server sends no mail/);
  await tap('Send code');
  await control('Save and sign in');

  await tap('Back to sign in');
  await tap('Mobile number', 'tab');
  await screen.findByText(/^This server sends no SMS/);
  await openLink(`milkorders://app/invite/${dairy.uid}`);
  expect(await screen.findByText('Sahyadri Dairy invites you to order here.')).toBeOnTheScreen();
});

test("a distributor's currency is that of its contact phone, not of the device", async () => {
  const { url } = network.server;
  const { token } = await ok(
    clientFor(url).post('/auth/register', { email: 'k@example.com', password: PASSWORD }),
  );
  const app = await launchStore();
  await app.store.dispatch(openSession({ token, user: null }));
  showApp(app);
  await tap(/^Distributor/, 'radio');
  await type('Business name', 'Nairobi Dairy');
  await type('Contact phone', '+254 712 345678');
  await tap('Continue');
  await screen.findByText('Total orders');
  await screen.findByText('Keep a way back in');
  expect((await ok(clientFor(url, token).get('/me'))).currency).toBe('KES');
});
