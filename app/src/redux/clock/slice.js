import { createSlice } from '@reduxjs/toolkit';
import { decodesHeard } from '../decodes/slice';

/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */
/** @typedef {import('hamdigi-core/sntp/packet.js').SntpProblem | 'noAnswer'} ClockProblem */

const DTS_KEPT = 30;

const slice = createSlice({
  name: 'clock',
  initialState: {
    offsetMs: 0,
    lastSyncMs: /** @type {number | null} */ (null),
    stale: false,
    problem: /** @type {ClockProblem | null} */ (null),
    /** Of the decodes since the last sync. */
    dtsSec: /** @type {number[]} */ ([]),
  },
  reducers: {
    clockSynced: (_, /** @type {Action<{ offsetMs: number, atMs: number }>} */ { payload }) => ({
      offsetMs: payload.offsetMs,
      lastSyncMs: payload.atMs,
      stale: false,
      problem: null,
      dtsSec: [],
    }),
    syncFailed(state, /** @type {Action<ClockProblem>} */ { payload }) {
      state.stale = state.lastSyncMs !== null;
      state.problem = payload;
    },
    /** The device stepped its clock or slept, so the offset may no longer hold. */
    clockJumped(state) {
      state.stale = state.lastSyncMs !== null;
      state.dtsSec = [];
    },
  },
  extraReducers: builder =>
    builder.addCase(decodesHeard, (state, { payload }) => {
      // Many FT2 stations send without regard to slots, so their DT says nothing about the time.
      const timed = payload.decodes.filter(decode => !decode.demo && decode.mode !== 'FT2');
      if (timed.length > 0) state.dtsSec = [...state.dtsSec, ...timed.map(decode => decode.dtSec)].slice(-DTS_KEPT);
    }),
});

export const { clockSynced, syncFailed, clockJumped } = slice.actions;
export default slice.reducer;
