import { createAction, createSlice } from '@reduxjs/toolkit';
import { settingsChanged } from '../settings/slice';

/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */
/** @typedef {import('hamdigi-core/relay/protocol.js').RelayStation} RelayStation */
/** @typedef {{ origin: string, user: string }} Account */
/** @typedef {Account & { token: string | null }} Grant An account that a relay has accepted. */

export const signInPressed = createAction('relay/signInPressed');
export const relayPagePressed = createAction('relay/relayPagePressed');

const AT_REST = {
  isSigningIn: false,
  /** A `relay.error` code. Failures of a link are the connection's to show. */
  error: /** @type {string | null} */ (null),
};
const UNASKED = { ...AT_REST, stations: /** @type {RelayStation[] | null} */ (null) };

const slice = createSlice({
  name: 'relay',
  initialState: {
    ...UNASKED,
    /** Here until the relay accepts it, because Receive signs in too. It then moves to the keychain. */
    typedPassword: '',
    /** Counts the passwords typed and the sign-ins, each of which outdates an earlier refusal. */
    edition: 0,
    /** A token that leaves this place is revoked. */
    grant: /** @type {Grant | null} */ (null),
    isReadingKeychain: false,
    isSignOutUnconfirmed: false,
  },
  reducers: {
    passwordTyped: (state, /** @type {Action<string>} */ { payload }) => ({
      ...state,
      ...UNASKED,
      typedPassword: payload,
      edition: state.edition + 1,
    }),
    keychainAsked(state) {
      state.isReadingKeychain = true;
    },
    keychainRead(state, /** @type {Action<Grant | null>} */ { payload }) {
      state.isReadingKeychain = false;
      state.grant ??= payload;
    },
    passwordAccepted(state, /** @type {Action<{ grant: Grant, password: string }>} */ { payload }) {
      state.grant = payload.grant;
      state.typedPassword = '';
    },
    stationsListed(state, /** @type {Action<RelayStation[]>} */ { payload }) {
      Object.assign(state, UNASKED, { stations: payload, edition: state.edition + 1 });
    },
    /** The list no longer holds. */
    accessEnded(state) {
      state.stations = null;
    },
    /** Neither a working token nor a password is left. */
    grantEnded(state) {
      state.grant = null;
    },
    relayFailed(state, /** @type {Action<string>} */ { payload }) {
      state.isSigningIn = false;
      state.error = payload;
    },
    /** Receive signs in by itself, and its failures are the connection's to show. */
    signInTakenOver: state => ({ ...state, ...AT_REST }),
    signOutPressed(state) {
      Object.assign(state, UNASKED, { typedPassword: '', edition: state.edition + 1 });
      if (state.grant) state.grant.token = null;
    },
    revocationTried(state, /** @type {Action<{ isDone: boolean }>} */ { payload }) {
      state.isSignOutUnconfirmed = !payload.isDone;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signInPressed, state => ({ ...state, isSigningIn: true, error: null }))
      .addCase(settingsChanged, (state, { payload }) => {
        if (changesAccount(payload)) Object.assign(state, UNASKED);
        else if (endsSignIn(payload)) Object.assign(state, AT_REST);
      }),
});

/** @param {Partial<import('../settings/slice').Settings>} change */
const changesAccount = change => 'relayUrl' in change || 'relayUser' in change;
/** @param {Partial<import('../settings/slice').Settings>} change */
export const endsSignIn = change => changesAccount(change) || 'connectionType' in change;

export const {
  passwordTyped,
  keychainAsked,
  keychainRead,
  passwordAccepted,
  stationsListed,
  accessEnded,
  grantEnded,
  relayFailed,
  signInTakenOver,
  signOutPressed,
  revocationTried,
} = slice.actions;
export default slice.reducer;
