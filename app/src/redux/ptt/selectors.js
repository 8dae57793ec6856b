/** @typedef {import('../store').RootState} RootState */

export const selectTransmission = (/** @type {RootState} */ state) => state.ptt.current;
/** From asking for PTT until the radio has confirmed that it is off. */
export const selectIsKeyed = (/** @type {RootState} */ state) => state.ptt.current !== null;
export const selectIsStuck = (/** @type {RootState} */ state) => state.ptt.stuck;
export const selectSentSlotMs = (/** @type {RootState} */ state) => state.ptt.sentSlotMs;
