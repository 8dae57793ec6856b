import { createSlice, original } from '@reduxjs/toolkit';
import { DEFAULT_OFFSET_HZ } from 'hamdigi-core/modes.js';
import { DEFAULT_REPEATS } from 'hamdigi-core/sequencer/attempt.js';

/** @typedef {import('hamdigi-core/modes.js').ModeName} ModeName */

export const DEFAULTS = {
  firstStartDone: false,
  callsign: '',
  locator: '',
  language: 'en',
  theme: /** @type {'system' | 'sunlight' | 'night'} */ ('system'),
  orientation: /** @type {'auto' | 'portrait' | 'landscape'} */ ('auto'),
  ntpServer: 'time.cloudflare.com',
  depth: /** @type {'fast' | 'normal' | 'deep'} */ ('deep'),
  /** The waterfall's share of the Station screen: above the decodes, and beside them. */
  split: 0.21,
  splitBeside: 0.42,
  mode: /** @type {ModeName} */ ('FT8'),
  connectionType: /** @type {'lan' | 'relay'} */ ('lan'),
  lanPort: 5555,
  /** Peak amplitude of transmit audio, 0 to 1. Low, so that an unadjusted radio is not overdriven. */
  txGain: 0.1,
  txOffsetHz: DEFAULT_OFFSET_HZ,
  isTxOffsetOwn: false,
  holdTxOffset: true,
  repeats: DEFAULT_REPEATS,
  timeoutTimerConfirmed: false,
  relayUrl: '',
  relayUser: '',
  stationId: /** @type {string | null} */ (null),
  catKind: /** @type {'none' | 'network' | 'usb'} */ ('none'),
  catHost: '',
  catPort: 4532,
  usbDeviceId: /** @type {string | null} */ (null),
  usbRadioId: /** @type {string | null} */ (null),
  /** Null takes the value from the table of radios. */
  usbBaud: /** @type {number | null} */ (null),
  usbCivAddress: /** @type {number | null} */ (null),
  userBands: /** @type {{ mode: ModeName, dialHz: number }[]} */ ([]),
  clusterHost: '',
  clusterPort: 7300,
  clusterLogin: '',
  pskReportEnabled: false,
  /** A POTA reference, or empty. */
  park: '',
  /** Where WSJT-X's UDP messages go. Empty is off. */
  loggerAddress: '',
};

/** @typedef {typeof DEFAULTS} Settings */
/** @typedef {'unreadable' | 'notSaved' | 'notCleared'} SettingsProblem */
/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */

/** The operator's word about the time-out timer holds for one radio. @param {Settings} settings */
const radioOf = ({ catKind, catHost, catPort, usbDeviceId }) => [catKind, catHost, catPort, usbDeviceId].join();

const slice = createSlice({
  name: 'settings',
  initialState: {
    loaded: false,
    device: { canLockOrientation: false },
    values: DEFAULTS,
    isSaved: true,
    isClearing: false,
    problem: /** @type {SettingsProblem | null} */ (null),
  },
  reducers: {
    settingsLoaded(state, /** @type {Action<Partial<Settings>>} */ { payload }) {
      state.loaded = true;
      Object.assign(state.values, payload);
    },
    deviceExamined(state, /** @type {Action<{ canLockOrientation: boolean }>} */ { payload }) {
      state.device = payload;
    },
    settingsChanged(state, /** @type {Action<Partial<Settings>>} */ { payload }) {
      const isSameRadio = radioOf(state.values) === radioOf({ ...state.values, ...payload });
      Object.assign(state.values, isSameRadio ? {} : { timeoutTimerConfirmed: false }, payload);
      state.isSaved = false;
    },
    settingsSaved(state, /** @type {Action<Settings>} */ { payload }) {
      state.isSaved = original(state.values) === payload;
      if (state.problem === 'notSaved') state.problem = null;
    },
    settingsFailed(state, /** @type {Action<SettingsProblem | null>} */ { payload }) {
      if (state.problem !== 'notCleared') state.problem = payload;
    },
    /** The operator confirmed "Clear all data". `dataCleared` follows once receiving has stopped. */
    clearDataConfirmed(state) {
      state.isClearing = true;
    },
    /** The settings stay in force, so what was half cleared is written again. */
    clearingFailed(state) {
      Object.assign(state, { isClearing: false, isSaved: false, problem: 'notCleared' });
    },
    settingsProblemDismissed(state) {
      state.problem = null;
    },
    dataCleared(state) {
      state.loaded = true;
    },
  },
});

export const {
  deviceExamined,
  settingsLoaded,
  settingsChanged,
  settingsSaved,
  settingsFailed,
  settingsProblemDismissed,
  clearDataConfirmed,
  clearingFailed,
  dataCleared,
} = slice.actions;
export default slice.reducer;
