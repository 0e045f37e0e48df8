import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { App } from '@/App';
import { ok } from '../../../server/test/support/client';
import { signUp } from '../../../server/test/support/people';
import { launchStore, withRealServer } from '../support/device';

// A build reads its scheme from the manifest, which Jest has none of.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `milkorders:/${path}`,
}));

const network = withRealServer();

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

async function openAs(role) {
  const people = {
    distributor: await signUp(network.server.url, 'distributor', { businessName: 'Sahyadri Dairy' }),
    retailer: await signUp(network.server.url, 'retailer', { businessName: 'Asha Stores' }),
  };
  const state = await launchStore(people[role]);
  render(<App state={state} />);
  await act(() => state.ready);
  return { dairy: people.distributor, shop: people.retailer };
}

test('a shop finds its distributor and sends a request', async () => {
  const { dairy } = await openAs('retailer');
  await press('tab', 'Distributors');
  fireEvent.changeText(
    await screen.findByLabelText('Search by mobile number or email'),
    `0${dairy.phone.slice(3)}`,
  );
  await press('button', 'Send request');
  await screen.findByText('Pending');
  expect((await ok(dairy.get('/connections'))).data).toMatchObject([
    { retailerName: 'Asha Stores', status: 'pending' },
  ]);
  screen.unmount();
});

test('a distributor accepts a request, and shares its invite through the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const { dairy, shop } = await openAs('distributor');
  await ok(shop.post('/connections', { distributorUid: dairy.uid }));
  await press('tab', /^Retailers/);
  await press('button', 'Accept Asha Stores');
  await screen.findByText('Accepted');

  await press('button', 'Invite');
  await screen.findByLabelText('QR code of your invite link');
  await press('button', 'Share link');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(`/app/invite/${dairy.uid}`) });
  screen.unmount();
});
