import { createSlice } from '@reduxjs/toolkit';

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
