import { createAction, createSlice } from '@reduxjs/toolkit';

/** @typedef {import('hamdigi-core/modes.js').ModeName} ModeName */

const DEFAULTS = {
  firstStartDone: false,
  callsign: '',
  locator: '',
  language: 'en',
  theme: /** @type {'system' | 'sunlight' | 'night'} */ ('system'),
  orientation: /** @type {'auto' | 'portrait' | 'landscape'} */ ('auto'),
  ntpServer: 'time.cloudflare.com',
  depth: /** @type {'fast' | 'normal' | 'deep'} */ ('deep'),
  /** The waterfall's share of the Station screen. */
  split: 0.36,
  mode: /** @type {ModeName} */ ('FT8'),
  connectionType: /** @type {'lan' | 'relay'} */ ('lan'),
  lanPort: 5555,
  /** Peak amplitude of transmit audio, 0 to 1. Low, so that an unadjusted radio is not overdriven. */
  txGain: 0.1,
  holdTxOffset: false,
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
};

/** @typedef {typeof DEFAULTS} Settings */
/** @typedef {'unreadable' | 'notSaved' | 'notCleared'} SettingsProblem */
/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */

/** The operator confirmed "Clear all data". `dataCleared` follows once nothing is receiving or keyed. */
export const clearDataConfirmed = createAction('settings/clearDataConfirmed');

const slice = createSlice({
  name: 'settings',
  initialState: {
    loaded: false,
    device: { canLockOrientation: false },
    values: DEFAULTS,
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
      Object.assign(state.values, payload);
    },
    settingsSaved(state) {
      if (state.problem === 'notSaved') state.problem = null;
    },
    settingsFailed(state, /** @type {Action<SettingsProblem>} */ { payload }) {
      state.problem = payload;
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
  dataCleared,
} = slice.actions;
export default slice.reducer;
