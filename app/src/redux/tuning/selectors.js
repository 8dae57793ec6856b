/** @typedef {import('../store').RootState} RootState */

export const selectMode = (/** @type {RootState} */ state) => state.tuning.mode;
export const selectRxOffsetHz = (/** @type {RootState} */ state) => state.tuning.rxOffsetHz;
export const selectTxOffsetHz = (/** @type {RootState} */ state) => state.tuning.txOffsetHz;
