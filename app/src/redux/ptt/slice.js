// What is on the air. It lies low among the domains, because the link and the CAT must both outlast a transmission.
import { createSlice } from '@reduxjs/toolkit';

/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */
/** @typedef {{ code: string, params?: Record<string, string | number> }} TxProblem Shown as `transmit.error.<code>`. */
/** @typedef {{ kind: 'digital', slotStartMs: number } & import('hamdigi-core/sequencer/messages.js').Due} DigitalRequest */
/** @typedef {DigitalRequest | { kind: 'tune' } | { kind: 'voice' }} TxRequest */

/**
 * - `keying`: asked for, and not confirmed yet.
 * - `onAir`: the radio has confirmed it. With `vox`, no radio can, and all we know is that audio is going out.
 * - `unkeying`: told to stop, and not confirmed yet.
 * `startMs` and `endMs` are UTC; Tune and voice end at `endMs` at the latest.
 * @typedef {TxRequest & { phase: 'keying' | 'onAir' | 'unkeying', vox: boolean, offsetHz: number, startMs: number, endMs: number }} Transmission
 */

const initialState = {
  current: /** @type {Transmission | null} */ (null),
  /** The app's own CAT keyed the radio and has failed to unkey it. */
  stuck: false,
  /** The slot of the latest digital transmission that went on the air, unless the operator has halted since. */
  sentSlotMs: 0,
};

/** @param {typeof initialState} state */
function stopCurrent({ current }) {
  if (current) current.phase = 'unkeying';
}

const slice = createSlice({
  name: 'ptt',
  initialState,
  reducers: {
    /** Drops PTT, disarms and ends the attempt. */
    haltPressed(state) {
      stopCurrent(state);
      state.sentSlotMs = 0;
    },
    /** Drops PTT and disarms, but keeps the contact. The problem is what the operator is told of it. */
    txStopped: (state, /** @type {Action<TxProblem | null>} */ _action) => stopCurrent(state),
    /** Ends the present transmission and nothing else. The last words of a voice transmission still play. */
    txReleased: stopCurrent,
    txBegan(state, /** @type {Action<Transmission>} */ { payload }) {
      state.current = payload;
    },
    txKeyed(state) {
      if (state.current?.phase !== 'keying') return;
      state.current.phase = 'onAir';
      if (state.current.kind === 'digital') state.sentSlotMs = state.current.slotStartMs;
    },
    txEnded(state) {
      state.current = null;
    },
    unkeyMissed(state) {
      state.stuck = true;
    },
    /** By the radio, or by an operator who has looked at it. */
    unkeyConfirmed(state) {
      state.stuck = false;
    },
  },
});

export const { haltPressed, txStopped, txReleased, txBegan, txKeyed, txEnded, unkeyMissed, unkeyConfirmed } =
  slice.actions;
export default slice.reducer;
