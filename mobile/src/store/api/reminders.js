import { defineQueries, defineWrites } from './define';

const queries = defineQueries({
  // For a date: `{ reminded: [{ retailerUid, createdAt }], standing: [retailerUid] }`.
  reminders: {
    query: (date) => ({ path: '/reminders', params: { date } }),
    providesTags: ['Reminders', 'StandingOrders', 'Holidays', 'Calendar', 'Items'],
    keep: 3,
  },
});

const writes = defineWrites({
  remindShops: {
    query: (body) => ({ method: 'POST', path: '/reminders', body }),
    invalidatesTags: ['Reminders'],
  },
});

export const useReminders = queries.reminders.useAnswer;
export const useRemindShops = writes.remindShops.useMutation;
