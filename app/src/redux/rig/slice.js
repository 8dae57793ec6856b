import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { linkOpened, linkReported, sessionEnded, sessionStarted } from '../connection/slice';
import { settingsChanged } from '../settings/slice';

/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */
/** @typedef {import('hamdigi-core/modes.js').ModeName} ModeName */
/** @typedef {{ dialHz: number | null, rigMode: string | null, split: boolean | null }} Reading Null where the radio cannot tell. */
/** @typedef {'link' | 'watch' | 'network' | 'usb'} CatPath 'watch' is a listener's view of the dial, with no commands. */
/** @typedef {{ dialHz: number, mode: ModeName }} TuneHint */

/**
 * With a `mode` it is a table entry: that mode is chosen, and the radio is also set to USB-data.
 * @type {import('@reduxjs/toolkit').ActionCreatorWithPayload<{ dialHz: number, mode?: ModeName }>}
 */
export const tuneRequested = createAction('rig/tuneRequested');
/** Asks for the radio's mode to be made right for digital or for voice, whichever is in use. */
export const rigModeRequested = createAction('rig/rigModeRequested');
/** The dial or the radio's mode has changed or is about to, by whoever's hand. It disarms TX. */
export const rigMoved = createAction('rig/rigMoved');
export const usbListRequested = createAction('rig/usbListRequested');

/** @type {Reading} */
const UNREAD = { dialHz: null, rigMode: null, split: null };

const initialState = {
  /** Set by Connect and by a link, and cleared by Stop: the radio is left alone until the operator wants it. */
  wanted: false,
  /** Of this session's last link. It outlasts a loss of the link, during which that CAT counts as lost. */
  stationHasRadio: /** @type {boolean | null} */ (null),
  path: /** @type {CatPath | null} */ (null),
  cat: /** @type {'off' | 'connecting' | 'connected' | 'lost'} */ ('off'),
  /** Why CAT is lost; shown as `rig.error.<code>`. */
  problem: /** @type {string | null} */ (null),
  reading: UNREAD,
  /** Of the present or the last transmission. */
  swr: /** @type {number | null} */ (null),
  tuning: false,
  tuneProblem: /** @type {string | null} */ (null),
  /** What the operator says the dial is, where no radio tells us. */
  statedDialHz: /** @type {number | null} */ (null),
  tuneHint: /** @type {TuneHint | null} */ (null),
  usb: { supported: false, devices: /** @type {import('../services/types').UsbDevice[]} */ ([]) },
};

const slice = createSlice({
  name: 'rig',
  initialState,
  reducers: {
    catConnectPressed(state) {
      state.wanted = true;
    },
    catStarted(state, /** @type {Action<CatPath>} */ { payload: path }) {
      Object.assign(state, { path, cat: 'connecting', problem: null, tuneProblem: null, reading: UNREAD, swr: null });
    },
    rigRead(state, /** @type {Action<Reading>} */ { payload }) {
      Object.assign(state, { cat: 'connected', problem: null });
      Object.assign(state.reading, payload);
      if (payload.dialHz !== null) Object.assign(state, { statedDialHz: null, tuneHint: null });
    },
    swrRead(state, /** @type {Action<number | null>} */ { payload }) {
      state.swr = payload;
    },
    catLost(state, /** @type {Action<string>} */ { payload }) {
      Object.assign(state, { cat: 'lost', problem: payload, swr: null });
    },
    catEnded(state) {
      Object.assign(state, { path: null, cat: 'off', problem: null, tuneProblem: null, reading: UNREAD, swr: null });
    },
    tuneStarted(state) {
      Object.assign(state, { tuning: true, tuneProblem: null });
    },
    tuneEnded(state, /** @type {Action<{ problem: string | null }>} */ { payload }) {
      Object.assign(state, { tuning: false, tuneProblem: payload.problem });
    },
    tuneHinted(state, /** @type {Action<TuneHint | null>} */ { payload }) {
      state.tuneHint = payload;
    },
    dialStated(state, /** @type {Action<number>} */ { payload }) {
      Object.assign(state, { statedDialHz: payload, tuneHint: null });
    },
    usbListed(state, /** @type {Action<typeof initialState.usb>} */ { payload }) {
      state.usb = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(linkOpened, (state, { payload }) => {
        Object.assign(state, { wanted: true, stationHasRadio: payload.source.hasRadio });
      })
      .addCase(linkReported, (state, { payload }) => {
        state.stationHasRadio = payload.source?.hasRadio ?? state.stationHasRadio;
      })
      .addCase(sessionEnded, state => {
        state.wanted = false;
      })
      // A dial that was typed for one station says nothing about another.
      .addCase(settingsChanged, (state, { payload }) => {
        if (['connectionType', 'relayUrl', 'stationId'].some(key => key in payload))
          Object.assign(state, { statedDialHz: null, tuneHint: null });
      })
      .addMatcher(isAnyOf(sessionStarted, sessionEnded), state => {
        state.stationHasRadio = null;
      }),
});

export const {
  catConnectPressed,
  catStarted,
  rigRead,
  swrRead,
  catLost,
  catEnded,
  tuneStarted,
  tuneEnded,
  tuneHinted,
  dialStated,
  usbListed,
} = slice.actions;
export default slice.reducer;
