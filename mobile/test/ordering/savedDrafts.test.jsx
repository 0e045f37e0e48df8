import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { ok } from '../../../server/test/support/client';
import { connect, signUp } from '../../../server/test/support/people';
import { withRealServer } from '../support/device';
import { renderApp, tap } from '../support/renderApp';
import { startTrade } from '../support/trade';

const network = withRealServer();

const lineOf = ({ id, name, unit, price }, quantity) => ({
  itemId: id,
  name,
  unit,
  unitPrice: price,
  quantity,
});

test('a draft that 1.1.0 saved opens whole, with what was typed for another distributor', async () => {
  const { shop, dairy, toned, calendar, ordersOnServer } = await startTrade(network.server.url);
  const agency = await signUp(network.server.url, 'distributor', { businessName: 'Amul Agency' });
  await connect(shop, agency);
  const lassi = await ok(agency.post('/items', { name: 'Lassi', unit: 'ml-pack', price: 1000 }));
  const draft = {
    party: { distributorUid: dairy.uid, distributorName: dairy.businessName, currency: 'INR' },
    date: calendar.days[2].date,
    slot: 'evening',
    lines: [lineOf(toned, 12)],
    note: 'Back door',
    repeat: null,
    entryIds: [],
    linesElsewhere: { [agency.uid]: [lineOf(lassi, 3)] },
    largeLines: [],
    touched: true,
  };
  const saved = {
    values: JSON.stringify({ 'order drafts': [{ params: {}, draft }] }),
    ownerUid: JSON.stringify(shop.uid),
    _persist: JSON.stringify({ version: -1, rehydrated: true }),
  };
  await AsyncStorage.setItem('persist:saved', JSON.stringify(saved));

  await renderApp(shop);
  await screen.findByText(/^Amul Agency, .*, evening$/);
  await tap('New order');
  await screen.findByText('₹672.00');
  await tap('Place order');
  await screen.findByText('Pending');
  expect(await ordersOnServer()).toMatchObject([{ slot: 'evening', total: 67200, note: 'Back door' }]);

  await tap('Continue');
  expect(await screen.findByLabelText('Quantity of Lassi')).toHaveDisplayValue('3');
});
