import { createSlice } from '@reduxjs/toolkit';
import { MINUTE_MS } from '@rules/dates';

const startOfMinute = (instant) => instant - (instant % MINUTE_MS);

/** The server's clock as last known. Slots close and dates change on whole minutes, so screens need no more. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offset: 0, minute: 0 },
  reducers: {
    clockRead: {
      prepare: (offset) => ({ payload: { offset, minute: startOfMinute(Date.now() + offset) } }),
      reducer: (clock, { payload }) => Object.assign(clock, payload),
    },
  },
  selectors: {
    selectClockOffset: (clock) => clock.offset,
    selectServerMinute: (clock) => clock.minute,
  },
});

const { clockRead } = clockSlice.actions;
export const { selectClockOffset, selectServerMinute } = clockSlice.selectors;

const NEGLIGIBLE_DRIFT_MS = 500;

export const noteClockOffset = (offset) => (dispatch, getState) => {
  if (Math.abs(offset - selectClockOffset(getState())) > NEGLIGIBLE_DRIFT_MS) dispatch(clockRead(offset));
};

export const tick = () => (dispatch, getState) => dispatch(clockRead(selectClockOffset(getState())));

export const msUntilNextMinute = (state) => MINUTE_MS - ((Date.now() + selectClockOffset(state)) % MINUTE_MS);
