import { createSelector } from '@reduxjs/toolkit';
import { blocksTransmit, clockErrorFromDts, gradeOffset } from 'hamdigi-core/sntp/clockQuality.js';

/** @typedef {import('../store').RootState} RootState */

/**
 * `offsetMs` is null and `grade` is 'unknown' until a server has answered. A stale offset is never 'good'.
 * @typedef {{ grade: 'good' | 'warn' | 'bad' | 'unknown', offsetMs: number | null, stale: boolean }} ClockBadge
 */

/** @type {(state: RootState) => number} */
export const selectClockOffsetMs = state => state.clock.offsetMs;
/** @type {(state: RootState) => boolean} */
const selectHasSynced = state => state.clock.lastSyncMs !== null;
/** @type {(state: RootState) => boolean} */
const selectIsStale = state => state.clock.stale;

/** @type {(state: RootState) => ClockBadge} */
export const selectClockBadge = createSelector(
  [selectHasSynced, selectClockOffsetMs, selectIsStale],
  /** @returns {ClockBadge} */
  (hasSynced, offsetMs, stale) => {
    if (!hasSynced) return { grade: 'unknown', offsetMs: null, stale: false };
    const grade = gradeOffset(offsetMs);
    return { grade: stale && grade === 'good' ? 'warn' : grade, offsetMs, stale };
  },
);

/** @type {(state: RootState) => boolean} */
export const selectClockBlocksTx = state => blocksTransmit(selectClockOffsetMs(state));

/** Why the last query failed; shown as `clock.error.<code>`. */
export const selectClockProblem = (/** @type {RootState} */ state) => state.clock.problem;

/** By how many seconds the decodes say that the clock is off, while no server says better. Otherwise null. */
export function selectClockHintSec(/** @type {RootState} */ state) {
  const errorSec = selectHasSynced(state) && !selectIsStale(state) ? null : clockErrorFromDts(state.clock.dtsSec);
  return errorSec && Math.abs(errorSec);
}
