/** @typedef {import('../store').RootState} RootState */

export const selectVoice = (/** @type {RootState} */ state) => state.voice;
