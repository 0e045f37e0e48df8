import { act, screen, waitFor } from '@testing-library/react-native';
import { setLocalAlerts } from '@/services/localAlerts';
import { signOut } from '@/store/account';
import { HOUR_MS } from '@rules/dates';
import { ok } from '../../../server/test/support/client';
import { withRealServer } from '../support/device';
import { renderApp, tap } from '../support/renderApp';
import { startTrade } from '../support/trade';

jest.mock('@/services/localAlerts', () => ({ setLocalAlerts: jest.fn() }));

const network = withRealServer();

const reminders = () => setLocalAlerts.mock.calls.findLast(([group]) => group === 'usual')[1];
const remindedDates = () => reminders().map(({ data }) => data.target.id);

test('the reminder is set before each cut-off, and goes with the order, a holiday and the account', async () => {
  const { shop, calendar, draft } = await startTrade(network.server.url);
  await ok(shop.post('/orders', draft({ toned: 10 }, { daysAhead: 0, slot: 'evening' }).request.body));
  const dates = calendar.days.map(({ date }) => date);
  const { dispatch } = await renderApp(shop);
  await screen.findByText(/^Your usual evening order/);
  expect(reminders()).toEqual([]);

  await tap('Profile', 'tab');
  await tap('Order reminder', 'switch');
  await waitFor(() => expect(remindedDates()).toEqual(dates.slice(1, 4)));
  const ahead = Date.parse(calendar.days[1].evening.closesAt) - reminders()[0].at;
  expect(ahead / HOUR_MS).toBeCloseTo(1, 1);

  await tap('Orders', 'tab');
  await tap(/^Order \w+ · /);
  await screen.findByText(/^Ordered for /);
  expect(remindedDates()).toEqual(dates.slice(2, 4));

  await ok(shop.post('/holidays', { from: dates[2], to: dates[2] }));
  await waitFor(() => expect(remindedDates()).toEqual([dates[3]]));

  await act(() => dispatch(signOut()));
  expect(reminders()).toEqual([]);
});
