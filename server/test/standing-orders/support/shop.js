import { dateAfter } from '../../../../rules/dates.js';
import { indexItems } from '../../../../rules/order-lines.js';
import { withoutOwnHours } from '../../../../rules/slots.js';
import { compareText } from '../../../../rules/sorting.js';
import { ok } from '../../support/client.js';
import { TODAY } from '../../support/clock.js';
import { briefLines } from '../../support/lines.js';
import { listShop, tradingPair } from '../../support/people.js';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Day 0 is Wednesday 6 January, and day 1 is tomorrow. */
export const day = (number) => dateAfter(TODAY, number);

export const line = (item, quantity) => ({ itemId: item.id, quantity });

/**
 * A trading pair, with short ways to set up a standing order and to see what came of it. With `listed`, the shop
 * is one without an account, and the `keeper` who acts for it is the dairy.
 */
export async function openShop(url, { listed, ...profiles } = {}) {
  const pair = await tradingPair(url, profiles);
  const { shop, dairy, toned } = pair;
  const keeper = listed ? dairy : shop;
  const { retailerUid } = listed ? await listShop(dairy) : pair.connection;
  const terms = (fields) => ({
    ...(listed ? { retailerUid } : { distributorUid: dairy.uid }),
    slot: 'morning',
    lines: [line(toned, 12)],
    ...fields,
  });
  const orders = async () => (await ok(keeper.get('/orders?limit=500'))).data.reverse();
  return {
    ...pair,
    keeper,
    retailerUid,
    terms,
    orders,
    stand: (fields) => ok(keeper.post('/standing-orders', terms({ weekdays: EVERY_DAY, ...fields }))),
    order: (deliveryDate, fields) => ok(keeper.post('/orders', terms({ deliveryDate, ...fields }))),
    change: ({ id }, fields) => ok(keeper.patch(`/standing-orders/${id}`, fields)),
    adjust: ({ id, version }, reason, lines) =>
      ok(dairy.post('/orders/adjust', { reason, orders: [{ id, version, lines }] })),
    /** The ScheduleInputs and the rest of a partner, as the keeper's app gathers them. */
    async partner(connected = true) {
      const ofPair = `distributorUid=${dairy.uid}&retailerUid=${retailerUid}`;
      const rows = async (path) => (await ok(keeper.get(path))).data;
      const [calendar, items, latest, standingOrders, holidays] = await Promise.all([
        ok(keeper.get(`/distributors/${dairy.uid}/calendar`)),
        connected ? rows(`/items?distributorUid=${dairy.uid}`) : [],
        rows(`/orders?limit=40&${ofPair}`),
        rows(`/standing-orders?${ofPair}`),
        listed ? [] : rows('/holidays'),
      ]);
      return {
        calendar: listed ? withoutOwnHours(calendar) : calendar,
        itemsById: indexItems(items),
        orders: latest,
        standingOrders,
        holidays,
        connected,
        unsent: [],
      };
    },
    move: (who, { id }, status) => ok(who.patch(`/orders/${id}/status`, { status, reason: 'No van' })),
    setItem: ({ id }, fields) => ok(dairy.patch(`/items/${id}`, fields)),
    setHours: async (fields) =>
      ok(dairy.put('/me/ordering', { ...(await ok(dairy.get('/me/ordering'))), ...fields })),
    /** Each order as "01-07 pending 12 Toned milk", earliest first. */
    ledger: async () =>
      (await orders()).map(
        (each) => `${each.deliveryDate.slice(5)} ${each.status} ${briefLines(each.lines)}`,
      ),
    /** The notices about standing orders and their days, oldest first. */
    notices: async (who = keeper) =>
      (await ok(who.get('/notices'))).data
        .filter((notice) => ['standing-order', 'day'].includes(notice.target.type))
        .sort((a, b) => compareText(a.id, b.id))
        .map(({ title, body }) => `${title}: ${body}`),
  };
}

/** A daily standing order whose order for tomorrow has been `made`. `termsFor(pair)` gives any other terms. */
export async function runningShop(server, { termsFor = () => ({}), ...options } = {}) {
  const pair = await openShop(server.url, options);
  const standingOrder = await pair.stand(termsFor(pair));
  await server.runJob();
  const [made] = await pair.orders();
  return { ...pair, standingOrder, made, change: (fields) => pair.change(standingOrder, fields) };
}
