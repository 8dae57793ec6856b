/** @typedef {import('../store').RootState} RootState */

export const selectVoice = (/** @type {RootState} */ state) => state.voice;
export const selectIsVoice = (/** @type {RootState} */ state) => state.voice.chosen;
