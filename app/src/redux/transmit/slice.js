import { createAction, createSlice } from '@reduxjs/toolkit';
import { sessionStarted } from '../connection/slice';

/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */
/** @typedef {import('hamdigi-core/sequencer/sequencer.js').Due} Due */
/** @typedef {{ code: string, params?: Record<string, string | number> }} TxProblem Shown as `transmit.error.<code>`. */

/** What the operator wants to send. Without `text`, the message is left out of the question. @typedef {{ kind: 'digital' | 'tune' | 'voice', text?: string }} TxIntent */
/** @typedef {({ kind: 'digital', slotStartMs: number } & Due) | { kind: 'tune' } | { kind: 'voice' }} TxRequest */

/**
 * - `keying`: asked for, and not confirmed yet.
 * - `onAir`: the radio has confirmed it. With `vox`, no radio can, and all we know is that audio is going out.
 * - `unkeying`: told to stop, and not confirmed yet.
 * `startMs` and `endMs` are UTC; Tune and voice end at `endMs` at the latest.
 * @typedef {TxRequest & { phase: 'keying' | 'onAir' | 'unkeying', vox: boolean, startMs: number, endMs: number }} Transmission
 */

export const enablePressed = createAction('transmit/enablePressed');
export const cqPressed = createAction('transmit/cqPressed');
/** Starts the tone, or ends it. */
export const tunePressed = createAction('transmit/tunePressed');
/** A touch anywhere in the app, which shows the watchdog that someone is there. */
export const operatorTouched = createAction('transmit/operatorTouched');

/**
 * The only way to key the radio. It is answered by `txRefused`, or by `txBegan` and in the end `txEnded`.
 * @type {import('@reduxjs/toolkit').ActionCreatorWithPayload<TxRequest>}
 */
export const txRequested = createAction('transmit/txRequested');

const initialState = {
  current: /** @type {Transmission | null} */ (null),
  /** The app's own CAT keyed the radio and has failed to unkey it. It outlasts the warning, which can be dismissed. */
  stuck: false,
  /** The slot of the latest digital transmission that went on the air, unless the operator has halted since. */
  sentSlotMs: 0,
  /** What the operator last asked for in vain. The reason is derived, so it goes when its cause does. */
  refused: /** @type {TxIntent | null} */ (null),
  /** Why TX stopped by itself. */
  problem: /** @type {TxProblem | null} */ (null),
  /** The reading that stopped TX, until the operator has acknowledged it. */
  lockoutSwr: /** @type {number | null} */ (null),
};

/** @param {typeof initialState} state */
function stopCurrent({ current }) {
  if (current) current.phase = 'unkeying';
}

/** A radio that may still be keyed outranks all other news. @param {typeof initialState} state @param {TxProblem | null} problem */
function report(state, problem) {
  if (state.problem?.code !== 'unkeyFailed') state.problem = problem;
}

const slice = createSlice({
  name: 'transmit',
  initialState,
  reducers: {
    /** Drops PTT, disarms and ends the attempt. */
    haltPressed(state) {
      stopCurrent(state);
      Object.assign(state, { refused: null, sentSlotMs: 0 });
    },
    /** Drops PTT and disarms, but keeps the contact. */
    txDisarmed(state, /** @type {Action<TxProblem | null>} */ { payload }) {
      stopCurrent(state);
      if (payload) report(state, payload);
    },
    /** Ends the present transmission and nothing else. The last words of a voice transmission still play. */
    txReleased: stopCurrent,
    txRefused(state, /** @type {Action<TxIntent>} */ { payload }) {
      state.refused = payload;
      report(state, null);
    },
    txBegan(state, /** @type {Action<Transmission>} */ { payload }) {
      Object.assign(state, { current: payload, refused: null, problem: null });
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
      Object.assign(state, { stuck: true, problem: { code: 'unkeyFailed' } });
    },
    unkeyConfirmed(state) {
      Object.assign(state, { stuck: false, refused: null });
      if (state.problem?.code === 'unkeyFailed') state.problem = null;
    },
    swrTripped(state, /** @type {Action<number>} */ { payload }) {
      state.lockoutSwr = payload;
    },
    swrAcknowledged(state) {
      state.lockoutSwr = null;
    },
    txNoticeCleared(state) {
      Object.assign(state, { refused: null, problem: null });
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionStarted, state => {
      state.refused = null;
      report(state, null);
    }),
});

export const {
  haltPressed,
  txDisarmed,
  txReleased,
  txRefused,
  txBegan,
  txKeyed,
  txEnded,
  unkeyMissed,
  unkeyConfirmed,
  swrTripped,
  swrAcknowledged,
  txNoticeCleared,
} = slice.actions;
export default slice.reducer;
