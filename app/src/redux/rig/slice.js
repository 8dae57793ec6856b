import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { linkOpened, sessionEnded, sessionStarted } from '../connection/slice';
import { voiceChosen } from '../modem/slice';
import { dataCleared, settingsChanged } from '../settings/slice';

/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */
/** @typedef {import('hamdigi-core/modes.js').ModeName} ModeName */
/** @typedef {{ dialHz: number | null, rigMode: string | null, split: boolean | null }} Reading Null where the radio cannot tell. */
/** @typedef {'link' | 'watch' | 'network' | 'usb'} CatPath 'watch' is a listener's view of the dial, with no commands. */

/**
 * Where the operator wants the radio, until CAT or their own hand has taken it there. With a `mode` it is set to
 * USB-data, and unless the dial `isExact` it goes to that mode's place on the band. With neither a mode nor a dial,
 * only the radio's own mode is made right.
 * @typedef {{ dialHz: number | null, mode: ModeName | null, isExact: boolean }} Wish
 */

/**
 * With a `mode`, as from the table, that mode is chosen too.
 * @type {import('@reduxjs/toolkit').ActionCreatorWithPayload<{ dialHz: number, mode?: ModeName }>}
 */
export const dialRequested = createAction('rig/dialRequested');
export const usbListRequested = createAction('rig/usbListRequested');

/** @type {Reading} */
const UNREAD = { dialHz: null, rigMode: null, split: null };
/** @type {Wish} */
const RIGHT_MODE = { dialHz: null, mode: null, isExact: false };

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
  wish: /** @type {Wish | null} */ (null),
  /** Why the radio did not move; shown as `rig.error.<code>`. */
  moveProblem: /** @type {string | null} */ (null),
  /** What the operator says the dial is, where no radio tells us. */
  statedDialHz: /** @type {number | null} */ (null),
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
      Object.assign(state, { path, cat: 'connecting', problem: null, moveProblem: null, reading: UNREAD, swr: null });
    },
    rigRead(state, /** @type {Action<Partial<Reading>>} */ { payload }) {
      Object.assign(state, { cat: 'connected', problem: null });
      if (payload.dialHz && payload.dialHz !== state.reading.dialHz) state.moveProblem = null;
      Object.assign(state.reading, payload);
      if (payload.dialHz) state.statedDialHz = null;
    },
    swrRead(state, /** @type {Action<number | null>} */ { payload }) {
      state.swr = payload;
    },
    catLost(state, /** @type {Action<string>} */ { payload }) {
      Object.assign(state, { cat: 'lost', problem: payload, swr: null });
    },
    catEnded(state) {
      Object.assign(state, { path: null, cat: 'off', problem: null, moveProblem: null, reading: UNREAD, swr: null });
    },
    moveWished(state, /** @type {Action<Wish>} */ { payload }) {
      Object.assign(state, { wish: payload, moveProblem: null });
    },
    /** Asks for the radio's mode to be made right for digital or for voice, whichever is in use. */
    rigModeRequested(state) {
      state.wish ??= { ...RIGHT_MODE };
    },
    wishDropped(state) {
      state.wish = null;
    },
    moveEnded(state, /** @type {Action<string | null>} */ { payload }) {
      Object.assign(state, { wish: null, moveProblem: payload });
    },
    moveFailed(state, /** @type {Action<string | null>} */ { payload }) {
      state.moveProblem = payload;
    },
    dialStated(state, /** @type {Action<number>} */ { payload }) {
      Object.assign(state, { statedDialHz: payload, wish: null, moveProblem: null });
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
      .addCase(sessionEnded, state => {
        state.wanted = false;
      })
      .addCase(settingsChanged, (state, { payload }) => {
        // A dial that was typed for one station says nothing about another.
        if (['connectionType', 'relayUrl', 'stationId'].some(key => key in payload)) state.statedDialHz = null;
        if (payload.mode && payload.mode !== state.wish?.mode)
          state.wish = { dialHz: state.wish?.dialHz ?? null, mode: payload.mode, isExact: false };
      })
      .addCase(voiceChosen, (state, { payload: isVoice }) => {
        if (isVoice || !state.wish) state.wish = { ...RIGHT_MODE };
      })
      .addCase(dataCleared, state => {
        Object.assign(state, { statedDialHz: null, wish: null, moveProblem: null });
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
  moveWished,
  rigModeRequested,
  wishDropped,
  moveEnded,
  moveFailed,
  dialStated,
  usbListed,
} = slice.actions;
export default slice.reducer;
