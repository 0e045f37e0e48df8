import { ok } from '../../server/test/support/client.js';
import { briefLines } from '../../server/test/support/lines.js';

/** Types `{ 'Toned milk': 10 }` into an open order form, with one tap an item. */
export async function enterQuantities(phone, quantities) {
  for (const [name, quantity] of Object.entries(quantities)) {
    const field = phone.field(`Quantity of ${name}`);
    await phone.control('button', `Add ${name}`).or(field).tap();
    await field.and(phone.page.locator(':focus')).waitFor();
    await field.fill(String(quantity));
  }
}

/** Orders from the Orders tab, for the distributor, date and slot on which the form opens. */
export async function placeOrder(phone, quantities) {
  await phone.tap('New order');
  await enterQuantities(phone, quantities);
  await phone.tap('Place order');
}

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Places an order through the API, as another phone would. `lines` are `[item, quantity]` pairs. */
export const orderElsewhere = ({ shop, dairy }, deliveryDate, lines, rest) =>
  ok(
    shop.post('/orders', {
      distributorUid: dairy.uid,
      deliveryDate,
      slot: 'morning',
      lines: lines.map(([item, quantity]) => ({ itemId: item.id, quantity })),
      ...rest,
    }),
  );

/** What the server holds for a date, as "morning pending: 10 Toned milk". */
export async function ordersOn(person, date) {
  const { data } = await ok(person.get(`/orders?date=${date}`));
  return data.map(({ slot, status, lines }) => `${slot} ${status}: ${briefLines(lines)}`).sort();
}
