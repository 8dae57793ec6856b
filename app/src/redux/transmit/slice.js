import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { sessionStarted } from '../connection/slice';
import { haltPressed, txBegan, txStopped } from '../ptt/slice';

/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */
/** @typedef {import('../ptt/slice').TxProblem} TxProblem */

/**
 * What the operator wants to send. What is left out is left out of the question: `text` is the message, `offsetHz`
 * where it goes if not at the TX offset, and `place` where the station that it is for was heard.
 * @typedef {object} TxIntent
 * @property {'digital' | 'tune' | 'voice'} kind
 * @property {import('hamdigi-core/sequencer/messages.js').Step} [step]
 * @property {boolean} [wasRunning] It was armed or on the air when it was refused.
 * @property {string} [text]
 * @property {number} [offsetHz]
 * @property {(import('hamdigi-core/sequencer/exchange.js').Place & { likelyDialHz?: number | null }) | null} [place]
 */

/** Starts the carrier, or ends it. */
export const tunePressed = createAction('transmit/tunePressed');

/**
 * The only way to key the radio. It is answered by `txRefused`, or by `txBegan` and in the end `txEnded`.
 * @type {import('@reduxjs/toolkit').ActionCreatorWithPayload<import('../ptt/slice').TxRequest>}
 */
export const txRequested = createAction('transmit/txRequested');

const NO_NOTICE = {
  /** What was last wanted in vain. The reason is derived, so it goes when its cause does. */
  refused: /** @type {TxIntent | null} */ (null),
  /** The event that stopped TX. */
  problem: /** @type {TxProblem | null} */ (null),
};

const slice = createSlice({
  name: 'transmit',
  initialState: {
    ...NO_NOTICE,
    /** The reading that stopped TX, until the operator has acknowledged it. */
    lockoutSwr: /** @type {number | null} */ (null),
  },
  reducers: {
    txRefused(state, /** @type {Action<TxIntent>} */ { payload }) {
      state.refused = payload;
      // A radio that may still be keyed outranks all other news.
      if (state.problem?.code !== 'unkeyFailed') state.problem = null;
    },
    refusalLapsed(state) {
      if (state.refused?.wasRunning) state.problem ??= { code: 'interrupted' };
      state.refused = null;
    },
    swrTripped(state, /** @type {Action<number>} */ { payload }) {
      state.lockoutSwr = payload;
    },
    swrAcknowledged(state) {
      Object.assign(state, { lockoutSwr: null, refused: null });
    },
    txNoticeCleared: state => ({ ...state, ...NO_NOTICE }),
  },
  extraReducers: builder =>
    builder
      .addCase(txStopped, (state, { payload }) => {
        if (payload && state.problem?.code !== 'unkeyFailed') state.problem = payload;
      })
      .addCase(txBegan, state => ({ ...state, ...NO_NOTICE }))
      .addCase(sessionStarted, state => {
        if (state.problem?.code !== 'unkeyFailed') state.problem = null;
      })
      .addMatcher(isAnyOf(haltPressed, sessionStarted), state => {
        state.refused = null;
      }),
});

export const { txRefused, refusalLapsed, swrTripped, swrAcknowledged, txNoticeCleared } = slice.actions;
export default slice.reducer;
