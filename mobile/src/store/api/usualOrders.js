import { wholeList } from './base';
import { defineQueries } from './define';

export const usualOrderQueries = defineQueries({
  // For a distributor: each connected shop's `retailerUid`, with what `usualOf` makes of its orders before that date.
  usualOrders: {
    queryFn: wholeList((date) => ({ path: '/usual-orders', params: { date } })),
    // One order hardly moves what is usual, so this is not fetched again for each.
    providesTags: ['Connections'],
    keep: 3,
  },
});

export const useUsualOrders = usualOrderQueries.usualOrders.useAnswer;
