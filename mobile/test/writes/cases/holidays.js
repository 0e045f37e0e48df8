import { ok } from '../../../../server/test/support/client';
import { count, lacks } from '../world';

const onOneDay = (date) => ({ from: date, to: date });

export const cases = {
  addHoliday: ({ shop, tomorrow }) => ({
    by: shop,
    arg: onOneDay(tomorrow),
    effects: () => count(shop, '/holidays'),
  }),
  async changeHoliday({ shop, tomorrow, calendar }) {
    const { id } = await ok(shop.post('/holidays', onOneDay(tomorrow)));
    const to = calendar.days[3].date;
    return { by: shop, arg: { id, to }, effects: () => count(shop, '/holidays', { to }) };
  },
  takeBackHoliday: async ({ shop, tomorrow }) => ({
    by: shop,
    arg: (await ok(shop.post('/holidays', onOneDay(tomorrow)))).id,
    effects: () => lacks(shop, '/holidays'),
  }),
};
