import { createSelector } from '@reduxjs/toolkit';
import { createNewFlags, NOTHING_NEW, totalsOf } from 'hamdigi-core/log/summary.js';

/** @typedef {import('../store').RootState} RootState */

export const selectLog = (/** @type {RootState} */ state) => state.log;
export const selectChunks = (/** @type {RootState} */ state) => state.log.chunks;
export const selectLogLoaded = (/** @type {RootState} */ state) => state.log.loaded;
export const selectLogTotals = createSelector([selectChunks], totalsOf);

/**
 * A function from `{call, freqHz, mode}` to the two "new" flags, which is replaced whenever the log changes.
 * Until the log is loaded nothing is new.
 * @type {(state: RootState) => import('hamdigi-core/log/summary.js').NewFlagsOf}
 */
export const selectNewFlags = createSelector([selectChunks, selectLogLoaded], (chunks, loaded) =>
  loaded ? createNewFlags(chunks) : () => NOTHING_NEW,
);
