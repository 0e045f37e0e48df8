import { createSlice } from '@reduxjs/toolkit';
import { earliestToday } from '@rules/dates';
import { selectServerMinute } from './server/clock';

const NONE = {};

/** The version at which this phone last showed each order to the distributor, by delivery date and order id. */
export const seenSlice = createSlice({
  name: 'seen',
  initialState: { days: {} },
  reducers: {
    versionsSeen({ days }, { payload: { orders, keepFrom } }) {
      for (const date of Object.keys(days)) if (date < keepFrom && !orders.some(isOn(date))) delete days[date];
      for (const { id, deliveryDate, version } of orders) {
        days[deliveryDate] ??= {};
        days[deliveryDate][id] = Math.max(version, days[deliveryDate][id] ?? 0);
      }
    },
  },
  selectors: { selectSeenVersions: ({ days }, date) => days[date] ?? NONE },
});

const isOn = (date) => (order) => order.deliveryDate === date;

export const { selectSeenVersions } = seenSlice.selectors;

export const selectSeenVersion = (state, order) => selectSeenVersions(state, order.deliveryDate)[order.id];

/** Records that these orders have been shown as they are, and forgets days that have passed. */
export const markSeen = (orders) => (dispatch, getState) =>
  dispatch(seenSlice.actions.versionsSeen({ orders, keepFrom: earliestToday(selectServerMinute(getState())) }));
