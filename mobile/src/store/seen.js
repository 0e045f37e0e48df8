import { createSlice } from '@reduxjs/toolkit';
import { dateAfter, earliestToday } from '@rules/dates';
import { changesSince } from '@rules/order-changes';
import { isOpenOrder } from '@rules/order-status';
import { selectServerMinute } from './server/clock';

const NONE = {};
// Orders that are never closed would otherwise fill the phone's storage.
const PAST_DAYS_KEPT = 7;

/** The version at which this phone last showed each open order to the distributor, by delivery date and order id. */
export const seenSlice = createSlice({
  name: 'seen',
  initialState: { days: {} },
  reducers: {
    versionsSeen({ days }, { payload: { orders, keepFrom } }) {
      for (const date of Object.keys(days)) {
        if (date < keepFrom && date !== orders[0].deliveryDate) delete days[date];
      }
      for (const order of orders) {
        const day = (days[order.deliveryDate] ??= {});
        if (isOpenOrder(order)) day[order.id] = Math.max(order.version, day[order.id] ?? 0);
        else delete day[order.id];
      }
    },
  },
  selectors: { selectSeenVersions: ({ days }, date) => days[date] ?? NONE },
});

export const { selectSeenVersions } = seenSlice.selectors;

export const selectSeenVersion = (state, order) => selectSeenVersions(state, order.deliveryDate)[order.id];

/** Records that these orders, and every change that led to them, have been shown in full. */
export const markSeen = (orders) => (dispatch, getState) => {
  if (orders.length === 0) return;
  const keepFrom = dateAfter(earliestToday(selectServerMinute(getState())), -PAST_DAYS_KEPT);
  dispatch(seenSlice.actions.versionsSeen({ orders, keepFrom }));
};

/** Records each open order's first showing in a list, and forgets closed ones. A row never shows a change in full. */
export const markListed = (orders) => (dispatch, getState) => {
  const isRecorded = (order) => selectSeenVersion(getState(), order) !== undefined;
  dispatch(markSeen(orders.filter((order) => isOpenOrder(order) !== isRecorded(order))));
};

/** Records this phone's own adjustment of these orders, but not over an earlier change that is still unseen. */
export const markAdjusted = (orders) => (dispatch, getState) => {
  const wasSeen = (order) =>
    changesSince(order, selectSeenVersion(getState(), order) ?? order.version).length === 0;
  dispatch(markSeen(orders.filter(wasSeen).map((order) => ({ ...order, version: order.version + 1 }))));
};
