import { createSlice } from '@reduxjs/toolkit';
import { settingsChanged } from '../settings/slice';

/** @typedef {import('hamdigi-core/log/record.js').QsoRecord} QsoRecord */
/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */

const initialState = {
  /** Oldest first. */
  unsent: /** @type {QsoRecord[]} */ ([]),
  sendFailed: false,
};

const slice = createSlice({
  name: 'logger',
  initialState,
  reducers: {
    contactQueued(state, /** @type {Action<QsoRecord>} */ { payload }) {
      state.unsent.push(payload);
    },
    contactSent(state) {
      state.unsent.shift();
    },
    loggerTried(state, /** @type {Action<{failed: boolean}>} */ { payload }) {
      state.sendFailed = payload.failed;
    },
  },
  extraReducers: builder =>
    builder.addCase(settingsChanged, (state, { payload }) => (payload.loggerAddress === '' ? initialState : state)),
});

export const { contactQueued, contactSent, loggerTried } = slice.actions;
export default slice.reducer;
