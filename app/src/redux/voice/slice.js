import { createAction, createSlice } from '@reduxjs/toolkit';

/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */

export const talkPressed = createAction('voice/talkPressed');
/** The finger lifted, the touch was cancelled, or the button went away. */
export const talkReleased = createAction('voice/talkReleased');
export const microphoneSettingsPressed = createAction('voice/microphoneSettingsPressed');

const slice = createSlice({
  name: 'voice',
  initialState: {
    microphone: /** @type {import('../services/types').Permission} */ ('undetermined'),
    canOpenSettings: false,
    microphoneFailed: false,
  },
  reducers: {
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

export const { permissionLearned, microphoneFailed } = slice.actions;
export default slice.reducer;
