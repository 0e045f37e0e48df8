import { count } from '../world';

export const cases = {
  saveStops: ({ dairy, connection }) => ({
    by: dairy,
    arg: [{ ...connection, round: 'Baner van', stop: 1 }],
    effects: () => count(dairy, '/rounds'),
  }),
  remindShops: ({ dairy, shop, calendar }) => ({
    by: dairy,
    arg: { date: calendar.days[3].date },
    answer: { reminded: 1 },
    effects: () => count(shop, '/notices', { title: 'Reminder to order' }),
  }),
};
