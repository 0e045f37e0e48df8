import { newOrderEntry } from '@/store/queue/entries';
import { indexItems, priceLines } from '@rules/order-lines';
import { ok } from '../../../server/test/support/client';
import { tradingPair } from '../../../server/test/support/people';
import { middayZone } from './realServer';

/** The weekday that many days from now. The server is on the real clock, so a fixed one could be tomorrow's. */
export const weekdayIn = (days) => (new Date().getUTCDay() + days) % 7;

/** A dairy and its shop, with the dairy's `calendar` and `draft(quantities, details)` for the queue. */
export async function startTrade(url) {
  const trade = await tradingPair(url, { dairy: { timeZone: middayZone() } });
  const { dairy, shop, toned, fullCream, curd } = trade;
  const calendar = await ok(shop.get(`/distributors/${dairy.uid}/calendar`));

  function draft(quantities, { daysAhead = 1, slot = 'morning', ...details } = {}) {
    const wanted = Object.entries(quantities).map(([item, quantity]) => ({
      itemId: trade[item].id,
      quantity,
    }));
    const day = calendar.days[daysAhead];
    return newOrderEntry({
      distributorUid: dairy.uid,
      distributorName: dairy.businessName,
      currency: dairy.currency,
      deliveryDate: day.date,
      slot,
      closesAt: day[slot].closesAt,
      lines: priceLines(wanted, indexItems([toned, fullCream, curd])).lines,
      ...details,
    });
  }

  const ordersOnServer = async () => (await ok(dairy.get('/orders?limit=500'))).data;
  return { ...trade, calendar, draft, ordersOnServer };
}
