import { createSlice } from '@reduxjs/toolkit';
import { clampOffsetHz } from 'hamdigi-core/modes.js';
import { settingsLoaded } from '../settings/slice';

/** @typedef {import('hamdigi-core/modes.js').ModeName} ModeName */
/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */

const slice = createSlice({
  name: 'tuning',
  initialState: { mode: /** @type {ModeName} */ ('FT8'), rxOffsetHz: 1500, txOffsetHz: 1500 },
  reducers: {
    modeChosen(state, /** @type {Action<ModeName>} */ { payload }) {
      state.mode = payload;
    },
    offsetsMoved(state, /** @type {Action<{ rxOffsetHz?: number, txOffsetHz?: number }>} */ { payload }) {
      state.rxOffsetHz = clampOffsetHz(payload.rxOffsetHz ?? state.rxOffsetHz);
      state.txOffsetHz = clampOffsetHz(payload.txOffsetHz ?? state.txOffsetHz);
    },
  },
  extraReducers: builder =>
    builder.addCase(settingsLoaded, (state, { payload }) => {
      state.mode = payload.mode ?? state.mode;
    }),
});

export const { modeChosen, offsetsMoved } = slice.actions;
export default slice.reducer;
