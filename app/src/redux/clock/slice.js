import { createSlice } from '@reduxjs/toolkit';

/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */
/** @typedef {import('hamdigi-core/sntp/packet.js').SntpProblem | 'noAnswer'} ClockProblem */

const initialState = {
  /** Added to the device's clock. It is the server's, with the operator's correction. */
  offsetMs: 0,
  /** The operator's part of it, from the band or by hand. */
  correctionMs: 0,
  lastSyncMs: /** @type {number | null} */ (null),
  stale: false,
  problem: /** @type {ClockProblem | null} */ (null),
  /** How far the stations on the band say that we are ahead, if they do. */
  bandErrorMs: /** @type {number | null} */ (null),
};

/** While this holds, the time is the server's and nobody else's. @param {typeof initialState} clock */
export const isFresh = ({ lastSyncMs, stale }) => lastSyncMs !== null && !stale;

/** @param {typeof initialState} state @param {number} byMs */
function correct(state, byMs) {
  if (isFresh(state)) return;
  state.offsetMs += byMs;
  state.correctionMs += byMs;
}

const slice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockSynced: ({ bandErrorMs }, /** @type {Action<{ offsetMs: number, atMs: number }>} */ { payload }) => ({
      ...initialState,
      offsetMs: payload.offsetMs,
      lastSyncMs: payload.atMs,
      bandErrorMs,
    }),
    syncFailed(state, /** @type {Action<ClockProblem>} */ { payload }) {
      state.stale = state.lastSyncMs !== null;
      state.problem = payload;
    },
    /** The device stepped its clock or slept, so the offset may no longer hold. */
    clockJumped(state) {
      state.stale = state.lastSyncMs !== null;
    },
    bandTimed(state, /** @type {Action<number | null>} */ { payload }) {
      state.bandErrorMs = payload;
    },
    bandTimeTaken(state) {
      if (isFresh(state) || state.bandErrorMs === null) return;
      correct(state, -state.bandErrorMs);
      state.bandErrorMs = null;
    },
    clockStepped: (state, /** @type {Action<number>} */ { payload }) => correct(state, payload),
    correctionUndone: state => correct(state, -state.correctionMs),
  },
});

export const { clockSynced, syncFailed, clockJumped, bandTimed, bandTimeTaken, clockStepped, correctionUndone } =
  slice.actions;
export default slice.reducer;
