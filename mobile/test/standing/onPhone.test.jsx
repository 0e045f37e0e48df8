import { screen } from '@testing-library/react-native';
import { dateLabel } from '@rules/dates';
import { WEEK } from '@rules/planning/schedule-words';
import { ok } from '../../../server/test/support/client';
import { withRealServer } from '../support/device';
import { renderApp, tap, type } from '../support/renderApp';
import { startTrade } from '../support/trade';

const network = withRealServer();

test('a shop skips one day and changes another', async () => {
  const { shop, dairy, toned, calendar } = await startTrade(network.server.url);
  const terms = { distributorUid: dairy.uid, slot: 'morning', weekdays: WEEK };
  const { id } = await ok(
    shop.post('/standing-orders', { ...terms, lines: [{ itemId: toned.id, quantity: 12 }] }),
  );
  const [skipped, changed] = [2, 3].map((ahead) => calendar.days[ahead].date);

  await renderApp(shop);
  await tap('Distributors', 'tab');
  await tap(/Sahyadri Dairy/);
  await tap(/Morning · Every day/);
  await tap(`Skip ${dateLabel(skipped)}`);
  await screen.findByText('Skipped');
  await tap(`Change ${dateLabel(changed)}`);
  await type('Quantity of Toned milk', '120');
  await tap('Save');
  await screen.findByText('Much more than usual');
  await tap('Change it');
  await type('Quantity of Toned milk', '12');
  await tap('More Toned milk');
  await tap('Save');
  await screen.findByText('Changed for this day: 13 L of Toned milk');

  expect(await ok(shop.get(`/standing-orders/${id}`))).toMatchObject({
    skipDates: [skipped],
    overrides: [{ date: changed, lines: [{ quantity: 13 }] }],
  });
  screen.unmount();
});

test('a shop starts a standing order with other quantities on Sunday, and sets a holiday', async () => {
  const { shop, calendar } = await startTrade(network.server.url);
  const tomorrow = calendar.days[1].date;
  await renderApp(shop);
  await tap('Distributors', 'tab');
  await tap(/Sahyadri Dairy/);
  await tap('Add a standing order');
  await tap('Add Toned milk');
  await type('Quantity of Toned milk', '12');
  await tap('Start');
  await tap('Other quantities on some days');
  await tap('Sunday', 'checkbox');
  await tap('More Toned milk');
  await tap('Save');
  await screen.findByText('Mon to Sat');

  await tap('Shop holiday');
  await screen.findByText(/^Will (not be ordered|be cancelled): /);
  await tap('Set holiday');
  await screen.findByText('Shop holiday: no milk from anyone');
  expect((await ok(shop.get('/holidays'))).data).toMatchObject([{ from: tomorrow, to: tomorrow }]);
  expect((await ok(shop.get('/standing-orders'))).data).toMatchObject([
    { lines: [{ quantity: 12 }], weekdayLines: [{ weekdays: [0], lines: [{ quantity: 13 }] }] },
  ]);
});

test('a day whose order a closing had ended is ordered again in one tap', async () => {
  const { shop, dairy, toned, calendar, ordersOnServer } = await startTrade(network.server.url);
  const { date } = calendar.days[1];
  const order = { deliveryDate: date, slot: 'morning', lines: [{ itemId: toned.id, quantity: 12 }] };
  await ok(shop.post('/orders', { ...order, distributorUid: dairy.uid, repeat: { weekdays: WEEK } }));
  await ok(dairy.put(`/me/closed-dates/${date}`, { reason: 'No van' }));
  await ok(dairy.delete(`/me/closed-dates/${date}`));

  await renderApp(shop);
  await tap('Distributors', 'tab');
  await tap(/Sahyadri Dairy/);
  await tap(/Morning · Every day/);
  await tap(`Order for ${dateLabel(date)}`);
  await screen.findByText(/^Order placed for/);
  expect(await ordersOnServer()).toMatchObject([{ status: 'pending', total: 67200 }, { status: 'rejected' }]);
  screen.unmount();
});
