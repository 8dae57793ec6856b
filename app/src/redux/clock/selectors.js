import { createSelector } from '@reduxjs/toolkit';
import { blocksTransmit, gradeOffset } from 'hamdigi-core/sntp/clockQuality.js';
import { selectIsNotLive } from '../connection/selectors';
import { isFresh } from './slice';

/** @typedef {import('../store').RootState} RootState */

/**
 * Where the time comes from: nowhere but the device, a server, a server that no longer answers, or the operator. Only
 * a server's fresh answer is ever 'good'.
 * @typedef {{ source: 'none' | 'server' | 'stale' | 'operator', grade: 'good' | 'warn' | 'bad' | 'unknown', offsetMs: number }} ClockBadge
 */

export const selectClockOffsetMs = (/** @type {RootState} */ state) => state.clock.offsetMs;
export const selectHasSynced = (/** @type {RootState} */ state) => state.clock.lastSyncMs !== null;
export const selectIsClockFresh = (/** @type {RootState} */ state) => isFresh(state.clock);
const selectIsCorrected = (/** @type {RootState} */ state) => state.clock.correctionMs !== 0;

/** The band has no say while a server answers, nor where it is simulated or replayed and so follows our own clock. */
export const selectIsClockKnown = (/** @type {RootState} */ state) =>
  selectIsClockFresh(state) || selectIsNotLive(state);

/** The correction on offer: how far our clock is ahead of the band's. Null if there is none. */
export const selectBandErrorMs = (/** @type {RootState} */ state) =>
  selectIsClockKnown(state) ? null : state.clock.bandErrorMs;

/** @type {(state: RootState) => ClockBadge} */
export const selectClockBadge = createSelector(
  [selectHasSynced, selectIsClockFresh, selectIsCorrected, selectClockOffsetMs],
  /** @returns {ClockBadge} */
  (hasSynced, fresh, isCorrected, offsetMs) => {
    if (isCorrected || !hasSynced) return { source: isCorrected ? 'operator' : 'none', grade: 'unknown', offsetMs };
    const grade = gradeOffset(offsetMs);
    return { source: fresh ? 'server' : 'stale', grade: !fresh && grade === 'good' ? 'warn' : grade, offsetMs };
  },
);

/** A time that the operator has set blocks nothing. */
export const selectClockBlocksTx = (/** @type {RootState} */ state) =>
  !selectIsCorrected(state) && blocksTransmit(selectClockOffsetMs(state));

/** Why the last query failed; shown as `clock.error.<code>`. */
export const selectClockProblem = (/** @type {RootState} */ state) => state.clock.problem;
