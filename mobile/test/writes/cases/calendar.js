import { DEFAULT_HOURS } from '@rules/slots';
import { ok } from '../../../../server/test/support/client';
import { count } from '../world';

export const cases = {
  saveOrderingHours: ({ dairy, tomorrow }) => ({
    by: dairy,
    arg: { ...DEFAULT_HOURS, close: tomorrow },
    effects: () => count(dairy, '/me/ordering', { configured: true, closedDates: [tomorrow] }),
  }),
  async closeDate({ dairy, tomorrow, place }) {
    await place();
    return {
      by: dairy,
      arg: { date: tomorrow, reason: 'Holi' },
      effects: () => count(dairy, '/orders', { status: 'rejected', version: 2 }),
    };
  },
  async reopenDate({ dairy, tomorrow }) {
    await ok(dairy.put(`/me/closed-dates/${tomorrow}`));
    return { by: dairy, arg: tomorrow, effects: () => count(dairy, '/me/ordering', { closedDates: [] }) };
  },
};
