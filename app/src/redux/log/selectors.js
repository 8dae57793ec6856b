import { createSelector } from '@reduxjs/toolkit';
import { bandOf } from 'hamdigi-core/bands/bands.js';
import { createStandings, UNKNOWN_STANDING } from 'hamdigi-core/log/standings.js';
import { totalsOf } from 'hamdigi-core/log/summary.js';

/** @typedef {import('../store').RootState} RootState */

export const selectLog = (/** @type {RootState} */ state) => state.log;
export const selectChunks = (/** @type {RootState} */ state) => state.log.chunks;
export const selectLogLoaded = (/** @type {RootState} */ state) => state.log.loaded;
export const selectLogTotals = createSelector([selectChunks], totalsOf);

export const selectIsLogEmpty = (/** @type {RootState} */ state) => Object.keys(selectChunks(state)).length === 0;

/**
 * The function that says how a station stands with the log, which is replaced whenever the log changes.
 * Until the log is loaded nothing is wanted.
 * @type {(state: RootState) => import('hamdigi-core/log/standings.js').StandingOf}
 */
export const selectStandingOf = createSelector([selectChunks, selectLogLoaded], (chunks, loaded) =>
  loaded ? createStandings(chunks) : () => UNKNOWN_STANDING,
);

/**
 * The spec's two flags, for a spot. A call on no known band is not said to be new.
 * @type {(state: RootState) => (heard: Parameters<ReturnType<typeof selectStandingOf>>[0]) => { newEntity: boolean, newCall: boolean }}
 */
export const selectNewFlags = createSelector([selectStandingOf, selectLogLoaded], (standingOf, loaded) => heard => {
  const { want, isWorked } = standingOf(heard);
  return { newEntity: want === 'dxcc', newCall: loaded && !isWorked && bandOf(heard.freqHz) !== null };
});
