import { screen } from '@testing-library/react-native';
import { ok } from '../../../server/test/support/client';
import { listShop } from '../../../server/test/support/people';
import { startDay, untilHeard } from '../support/day';
import { withRealServer } from '../support/device';
import { control, renderApp, switchPhone, tap, type } from '../support/renderApp';
import { openLink } from '../support/system';

const network = withRealServer();

async function openAt(person, path) {
  const app = await renderApp(person);
  await control('Profile', 'tab');
  await openLink(`milkorders://app/${path}`);
  return app;
}

test('a shortfall needs its reason, an added item takes today’s price, and the shop sees both', async () => {
  const day = await startDay(network.server.url);
  const order = await day.place(day.shop, { toned: 15 });
  await ok(day.dairy.patch(`/items/${day.toned.id}`, { price: 9900 }));
  await openAt(day.dairy, 'orders');

  await tap('Asha Stores');
  await tap('Adjust');
  await type('Quantity of Toned milk', '10');
  await tap('Add an item');
  await tap('Paneer');
  await type('Note for the shop', 'The tanker was late');
  await tap('Save');
  await screen.findByText('Choose why the order changes.');
  await tap('Short');
  await tap('Save');
  await screen.findByText('Order adjusted');
  await control('₹960.00');
  expect(screen.queryByText('Changed')).toBeNull();

  await day.move(order, 'confirmed', 'delivered');
  await switchPhone(day.shop);
  await tap('History', 'tab');
  await tap('Delivered');
  for (const words of ['15 ordered · short', 'Adjusted · Short', '15 → 10 L', 'The tanker was late']) {
    await screen.findByText(words);
  }
  expect(screen.getAllByRole('button')).toEqual([await control('Back')]);
});

test('an order that changes during an adjustment keeps the typing, and the shop’s other change', async () => {
  const day = await startDay(network.server.url);
  const order = await day.place(day.shop, { toned: 12, curd: 6 });
  const app = await openAt(day.dairy, `orders/${order.id}/adjust?lines=${day.toned.id}:18`);

  let edited;
  network.proxy.faultFor = async ({ url }) => {
    if (url === '/orders/adjust') edited ??= await day.edit(day.shop, order, { toned: 12, curd: 9 });
    return 'none';
  };
  await tap('Save');
  await screen.findByText(/^Nothing was saved, because the order changed meanwhile/);
  await untilHeard(app, edited);
  await screen.findByText('6 → 9 packs');
  expect(screen.getByLabelText('Quantity of Toned milk')).toHaveDisplayValue('18');

  await tap('Save');
  await tap('Save my quantities');
  await screen.findByText('Order adjusted');
  expect(await day.quantitiesOf(order)).toEqual([18, 9]);
});

test('an adjustment that gets no reply says that it was saved once the order shows it', async () => {
  const day = await startDay(network.server.url);
  const order = await day.place(day.shop, { toned: 12 });
  await openAt(day.dairy, `orders/${order.id}/adjust?lines=${day.toned.id}:18`);

  network.proxy.faultFor = ({ url }) => (url === '/orders/adjust' ? 'badGatewayAfterSaving' : 'none');
  await tap('Save');
  await screen.findByText(/^It was saved/);
  expect(screen.queryByText(/may or may not/)).toBeNull();
});

test('a shortage points out the shops that no message reaches', async () => {
  const day = await startDay(network.server.url);
  const { deliveryDate, slot, lines } = await day.place(day.shop, { toned: 10 });
  const { retailerUid } = await listShop(day.dairy);
  await ok(day.dairy.post('/orders', { retailerUid, deliveryDate, slot, lines }));
  await openAt(day.dairy, 'orders');

  await tap('Van load');
  await tap('Share out Toned milk, L');
  await screen.findByText('Joshi Tea Stall has no app, so tell them yourself.');
  expect(screen.getAllByText(/^ordered 10\sL · no\sapp$/)).toHaveLength(1);
});

test('an open order that is emptied says first how it will end', async () => {
  const day = await startDay(network.server.url);
  const order = await day.place(day.shop, { toned: 1 });
  await day.move(order, 'confirmed');
  await openAt(day.dairy, `orders/${order.id}`);

  await tap('Adjust');
  await tap('Less Toned milk');
  await tap('Damaged');
  await screen.findByText(/this order will be cancelled/);
  await tap('Save and cancel');
  await screen.findByText('Order adjusted');
  expect(await day.read(order)).toMatchObject({ status: 'cancelled', total: 0 });
  expect(screen.queryByRole('button', { name: 'Adjust' })).toBeNull();
});

test('a shortage leaves and names an order that changed meanwhile, and then offers it what is left', async () => {
  const day = await startDay(network.server.url);
  const sweets = await day.addShop('Sai Sweets');
  const [small, large] = [await day.place(day.shop, { toned: 10 }), await day.place(sweets, { toned: 30 })];
  const app = await openAt(day.dairy, 'orders');

  await tap('Van load');
  await tap('Share out Toned milk, L');
  await type('Quantity of Toned milk in stock', '20');
  await type('Quantity of Asha Stores', '11');
  await screen.findByText(/^Asha Stores: 10 is the most/);
  await type('Quantity of Asha Stores', '6');
  await screen.findByText('The shares come to 1 L more than you have.');
  await tap('Less Sai Sweets');
  await untilHeard(app, await day.edit(sweets, large, { toned: 40 }));
  await tap('Tell 2 shops');

  await screen.findByText('These changed meanwhile, and were left alone: Sai Sweets.');
  expect([await day.quantitiesOf(small), await day.quantitiesOf(large)]).toEqual([[6], [40]]);
  await screen.findByText('14 of 14 L');
  await tap('Tell 1 shop');
  await control('Van load');
  expect(await day.read(large)).toMatchObject({
    lines: [{ quantity: 14 }],
    orderedLines: [{ quantity: 40 }],
  });
});

test('None today on a narrowed Van load can be widened, and the item given back later', async () => {
  const day = await startDay(network.server.url);
  const mixed = await day.place(day.shop, { toned: 10, curd: 6 });
  const only = await day.place(await day.addShop('Sai Sweets'), { toned: 2 });
  await openAt(day.dairy, 'orders?search=asha');

  await tap('Van load');
  await tap('Share out Toned milk, L');
  await tap('None today');
  await control('Tell 1 shop');
  await tap('Count all orders');
  await screen.findByText(/^1 order will have nothing left/);
  await tap('Tell 2 shops');
  await screen.findByText('2 orders adjusted');
  expect([await day.quantitiesOf(mixed), (await day.read(only)).status]).toEqual([[6], 'rejected']);

  await tap('Van load');
  await tap('Share out Toned milk, L');
  await type('Quantity of Toned milk in stock', '1500');
  await tap('Tell 1 shop');
  await screen.findByText('1 order adjusted');
  expect(await day.read(mixed)).toMatchObject({ total: mixed.total, orderedLines: null });
});

test('making an item inactive names its open orders, and takes it off them when asked', async () => {
  const day = await startDay(network.server.url);
  const mixed = await day.place(day.shop, { toned: 10, curd: 6 });
  const only = await day.place(await day.addShop('Sai Sweets'), { curd: 2 }, 2);
  await openAt(day.dairy, `item-form?itemId=${day.curd.id}`);

  await screen.findByText('Shops can order it');
  await tap('Delete item');
  await tap(/^(Make inactive|Delete)$/);
  await control('Asha Stores');
  await control('Sai Sweets');
  await tap('Take it off 2 orders');
  await screen.findByText(/^1 order will have nothing left/);
  await tap('Take it off');
  await screen.findByText('2 orders adjusted');
  expect(await day.quantitiesOf(mixed)).toEqual([10]);
  expect((await day.read(only)).status).toBe('rejected');
});
