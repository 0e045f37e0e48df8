import { waitFor } from '@testing-library/react-native';
import { selectKnownOrder } from '@/store/api/orders';
import { ok } from '../../../server/test/support/client';
import { connect, signUp } from '../../../server/test/support/people';
import { openLink } from './system';
import { startTrade } from './trade';

/** `startTrade` with a fourth item, and ways to fill a distributor's day. Quantities are like `{ toned: 10 }`. */
export async function startDay(url) {
  const trade = await startTrade(url);
  const { dairy, calendar } = trade;
  const items = {
    ...trade,
    paneer: await ok(dairy.post('/items', { name: 'Paneer', unit: 'kg', price: 40000 })),
  };
  const linesOf = (quantities) =>
    Object.entries(quantities).map(([item, quantity]) => ({ itemId: items[item].id, quantity }));
  const read = ({ id }) => ok(dairy.get(`/orders/${id}`));

  async function addShop(businessName) {
    const shop = await signUp(url, 'retailer', { businessName });
    await connect(shop, dairy);
    return shop;
  }

  function place(shop, quantities, daysAhead = 1) {
    const deliveryDate = calendar.days[daysAhead].date;
    return ok(
      shop.post('/orders', {
        distributorUid: dairy.uid,
        deliveryDate,
        slot: 'morning',
        lines: linesOf(quantities),
      }),
    );
  }

  return {
    ...items,
    read,
    addShop,
    place,
    edit: async (shop, order, quantities) =>
      ok(
        shop.put(`/orders/${order.id}`, { lines: linesOf(quantities), version: (await read(order)).version }),
      ),
    async move({ id }, ...statuses) {
      for (const status of statuses) await ok(dairy.patch(`/orders/${id}/status`, { status }));
    },
    quantitiesOf: async (order) => (await read(order)).lines.map((line) => line.quantity),
  };
}

export const openDayOf = ({ deliveryDate }) => openLink(`milkorders://app/orders?date=${deliveryDate}`);

/** Resolves once the app holds that version of the order. */
export const untilHeard = ({ store }, { id, version }) =>
  waitFor(() => expect(selectKnownOrder(store.getState(), id)?.version).toBeGreaterThanOrEqual(version));
