import { selectSettings } from '../settings/selectors';

/** @typedef {import('../store').RootState} RootState */

export const selectMode = (/** @type {RootState} */ state) => selectSettings(state).mode;
export const selectIsVoice = (/** @type {RootState} */ state) => state.modem.isVoice;
export const selectRxOffsetHz = (/** @type {RootState} */ state) => state.modem.rxOffsetHz;
export const selectTxOffsetHz = (/** @type {RootState} */ state) => selectSettings(state).txOffsetHz;
