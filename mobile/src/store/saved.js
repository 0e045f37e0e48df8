import { createSlice } from '@reduxjs/toolkit';
import { createMigrate } from 'redux-persist';

/** Small values that an account keeps on this device, such as drafts and preferences. */
export const savedSlice = createSlice({
  name: 'saved',
  initialState: { values: {} },
  reducers: {
    valueSaved(saved, { payload: { name, value } }) {
      if (value === undefined) delete saved.values[name];
      else saved.values[name] = value;
    },
  },
  selectors: { selectSaved: (saved, name) => saved.values[name] },
});

export const { valueSaved } = savedSlice.actions;
export const { selectSaved } = savedSlice.selectors;

export const ORDER_DRAFTS = 'order drafts';

/** 1.1.0 kept one draft for each way into the form, with what was typed for other distributors inside it. */
function draftsFrom({ params, draft: { linesElsewhere, touched, ...draft } }, place) {
  const { party, date, slot } = draft;
  const opening = { lines: [], note: '' };
  const blank = { ...opening, opening, date, slot, repeat: null, entryIds: [], largeLines: [] };
  const others = Object.entries(linesElsewhere)
    .filter(([uid, lines]) => uid !== party.distributorUid && lines.some(({ quantity }) => quantity > 0))
    .map(([uid, lines]) => ({
      ...blank,
      party: { ...party, distributorUid: uid, distributorName: '' },
      lines,
    }));
  return [{ ...draft, opening, fromOrderId: params.fromOrderId }, ...others].map((each) => ({
    ...each,
    id: `${place}-${each.party.distributorUid}`,
  }));
}

export const SAVED_FORMAT = {
  version: 1,
  migrate: createMigrate({
    1: (saved) => ({
      ...saved,
      values: { ...saved.values, [ORDER_DRAFTS]: saved.values[ORDER_DRAFTS]?.flatMap(draftsFrom) },
    }),
  }),
};
