import { createAction, createSlice } from '@reduxjs/toolkit';

/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */

export const talkPressed = createAction('voice/talkPressed');
/** The finger lifted, the touch was cancelled, or the button went away. */
export const talkReleased = createAction('voice/talkReleased');
export const microphoneSettingsPressed = createAction('voice/microphoneSettingsPressed');

const slice = createSlice({
  name: 'voice',
  initialState: {
    chosen: false,
    microphone: /** @type {import('../services/types').Permission} */ ('undetermined'),
    canOpenSettings: false,
    microphoneFailed: false,
  },
  reducers: {
    /** True for voice, false for digital. */
    voiceChosen(state, /** @type {Action<boolean>} */ { payload }) {
      state.chosen = payload;
    },
    permissionLearned(
      state,
      /** @type {Action<{ microphone: import('../services/types').Permission, canOpenSettings: boolean }>} */ {
        payload,
      },
    ) {
      Object.assign(state, payload, { microphoneFailed: false });
    },
    microphoneFailed(state) {
      state.microphoneFailed = true;
    },
  },
});

export const { voiceChosen, permissionLearned, microphoneFailed } = slice.actions;
export default slice.reducer;
