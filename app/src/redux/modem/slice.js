import { createSlice } from '@reduxjs/toolkit';
import { clampOffsetHz, DEFAULT_OFFSET_HZ } from 'hamdigi-core/modes.js';
import { settingsChanged } from '../settings/slice';

/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */

// The mode and the TX offset are settings, so that they outlast the app.

/** @param {import('hamdigi-core/modes.js').ModeName} mode */
export const modeChosen = mode => settingsChanged({ mode });
/** By the operator's hand, after which none is chosen for them. @param {number} hz */
export const txOffsetSet = hz => settingsChanged({ txOffsetHz: clampOffsetHz(hz), isTxOffsetOwn: true });
/** By the app: a clear one, or the partner's. @param {number} hz */
export const txOffsetFound = hz => settingsChanged({ txOffsetHz: clampOffsetHz(hz), isTxOffsetOwn: false });

const slice = createSlice({
  name: 'modem',
  initialState: { isVoice: false, rxOffsetHz: DEFAULT_OFFSET_HZ },
  reducers: {
    /** True for voice, false for digital. */
    voiceChosen(state, /** @type {Action<boolean>} */ { payload }) {
      state.isVoice = payload;
    },
    rxOffsetMoved(state, /** @type {Action<number>} */ { payload }) {
      state.rxOffsetHz = clampOffsetHz(payload);
    },
  },
});

export const { voiceChosen, rxOffsetMoved } = slice.actions;
export default slice.reducer;
