import { createAction, createSlice } from '@reduxjs/toolkit';
import { settingsChanged } from '../settings/slice';

/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */
/** @typedef {import('hamdigi-core/relay/protocol.js').RelayStation} RelayStation */
/** @typedef {{ origin: string, user: string }} Account */

export const signInPressed = createAction('relay/signInPressed');
export const signOutPressed = createAction('relay/signOutPressed');
export const registerPressed = createAction('relay/registerPressed');

const SIGNED_OUT = {
  /** Kept so that a reconnect need not send the password. */
  token: /** @type {string | null} */ (null),
  stations: /** @type {RelayStation[] | null} */ (null),
  isSigningIn: false,
  /** A `relay.error` code. Failures of a link are the connection's to show. */
  error: /** @type {string | null} */ (null),
};

const slice = createSlice({
  name: 'relay',
  initialState: {
    ...SIGNED_OUT,
    /** Here until the relay accepts it, because Receive signs in too. It then moves to the keychain. */
    typedPassword: '',
    /** Counts the passwords typed and the sign-ins, each of which outdates an earlier refusal. */
    edition: 0,
    /** Whose password the keychain holds. */
    savedAccount: /** @type {Account | null} */ (null),
  },
  reducers: {
    passwordTyped: (state, /** @type {Action<string>} */ { payload }) => ({
      ...state,
      ...SIGNED_OUT,
      typedPassword: payload,
      edition: state.edition + 1,
    }),
    savedAccountRead(state, /** @type {Action<Account>} */ { payload }) {
      state.savedAccount = payload;
    },
    passwordSaved(state, /** @type {Action<Account>} */ { payload }) {
      state.savedAccount = payload;
      state.typedPassword = '';
    },
    signedIn(state, /** @type {Action<{ token: string, stations: RelayStation[] }>} */ { payload }) {
      Object.assign(state, payload, { isSigningIn: false, edition: state.edition + 1 });
    },
    /** The token no longer opens anything. */
    accessEnded(state) {
      state.token = null;
      state.stations = null;
    },
    relayFailed(state, /** @type {Action<string>} */ { payload }) {
      state.isSigningIn = false;
      state.error = payload;
    },
    /** Receive signs in by itself, and its failures are the connection's to show. */
    signInTakenOver: state => ({ ...state, isSigningIn: false, error: null }),
    signedOut: state => ({ ...state, ...SIGNED_OUT, typedPassword: '', savedAccount: null }),
  },
  extraReducers: builder =>
    builder
      .addCase(signInPressed, state => ({ ...state, isSigningIn: true, error: null }))
      .addCase(settingsChanged, (state, { payload }) =>
        changesAccount(payload) ? { ...state, ...SIGNED_OUT } : state,
      ),
});

/** @param {Partial<import('../settings/slice').Settings>} change */
export const changesAccount = change => 'relayUrl' in change || 'relayUser' in change;

export const {
  passwordTyped,
  savedAccountRead,
  passwordSaved,
  signedIn,
  accessEnded,
  relayFailed,
  signInTakenOver,
  signedOut,
} = slice.actions;
export default slice.reducer;
