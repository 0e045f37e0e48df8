import { dateAfter } from '../../../../rules/dates.js';
import { compareText } from '../../../../rules/sorting.js';
import { ok } from '../../support/client.js';
import { TODAY } from '../../support/clock.js';
import { briefLines } from '../../support/lines.js';
import { tradingPair } from '../../support/people.js';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Day 0 is Wednesday 6 January, and day 1 is tomorrow. */
export const day = (number) => dateAfter(TODAY, number);

export const line = (item, quantity) => ({ itemId: item.id, quantity });

/** A trading pair, with short ways to set up a standing order and to see what came of it. */
export async function openShop(url, profiles) {
  const pair = await tradingPair(url, profiles);
  const { shop, dairy, toned } = pair;
  const terms = (fields) => ({
    distributorUid: dairy.uid,
    slot: 'morning',
    lines: [line(toned, 12)],
    ...fields,
  });
  const orders = async () => (await ok(shop.get('/orders?limit=500'))).data.reverse();
  return {
    ...pair,
    terms,
    orders,
    stand: (fields) => ok(shop.post('/standing-orders', terms({ weekdays: EVERY_DAY, ...fields }))),
    order: (deliveryDate, fields) => ok(shop.post('/orders', terms({ deliveryDate, ...fields }))),
    change: ({ id }, fields) => ok(shop.patch(`/standing-orders/${id}`, fields)),
    move: (who, { id }, status) => ok(who.patch(`/orders/${id}/status`, { status, reason: 'No van' })),
    setItem: ({ id }, fields) => ok(dairy.patch(`/items/${id}`, fields)),
    setHours: async (fields) =>
      ok(dairy.put('/me/ordering', { ...(await ok(dairy.get('/me/ordering'))), ...fields })),
    /** Each order as "01-07 pending 12 Toned milk", earliest first. */
    ledger: async () =>
      (await orders()).map(
        (each) => `${each.deliveryDate.slice(5)} ${each.status} ${briefLines(each.lines)}`,
      ),
    /** The shop's notices about standing orders, oldest first. */
    notices: async () =>
      (await ok(shop.get('/notices'))).data
        .filter((notice) => notice.target.type === 'standing-order')
        .sort((a, b) => compareText(a.id, b.id))
        .map(({ title, body }) => `${title}: ${body}`),
  };
}
