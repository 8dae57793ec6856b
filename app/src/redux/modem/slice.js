import { createSlice } from '@reduxjs/toolkit';
import { clampOffsetHz, DEFAULT_OFFSET_HZ } from 'hamdigi-core/modes.js';
import { settingsChanged } from '../settings/slice';

/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */

/** The mode is a setting, so that it outlasts the app. @param {import('hamdigi-core/modes.js').ModeName} mode */
export const modeChosen = mode => settingsChanged({ mode });

const slice = createSlice({
  name: 'modem',
  initialState: { isVoice: false, rxOffsetHz: DEFAULT_OFFSET_HZ, txOffsetHz: DEFAULT_OFFSET_HZ },
  reducers: {
    /** True for voice, false for digital. */
    voiceChosen(state, /** @type {Action<boolean>} */ { payload }) {
      state.isVoice = payload;
    },
    offsetsMoved(state, /** @type {Action<{ rxOffsetHz?: number, txOffsetHz?: number }>} */ { payload }) {
      state.rxOffsetHz = clampOffsetHz(payload.rxOffsetHz ?? state.rxOffsetHz);
      state.txOffsetHz = clampOffsetHz(payload.txOffsetHz ?? state.txOffsetHz);
    },
  },
});

export const { voiceChosen, offsetsMoved } = slice.actions;
export default slice.reducer;
