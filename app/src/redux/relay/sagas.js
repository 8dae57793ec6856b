import { spreadBackoffMs } from 'hamdigi-core/link/backoff.js';
import { createRelayApi } from 'hamdigi-core/relay/api.js';
import { RelayError } from 'hamdigi-core/relay/protocol.js';
import { call, fork, getContext, put, race, select, take, takeEvery, takeLatest } from 'redux-saga/effects';
import { waitUntil } from '../effects';
import { clearDataConfirmed, settingsChanged } from '../settings/slice';
import { fetchStations, isRelayError } from './account';
import { readGrant, removeCredentials, saveCredentials } from './keychain';
import { selectAccount, selectGrant, selectInvitedId, selectRelay } from './selectors';
import {
  endsSignIn,
  grantEnded,
  keychainAsked,
  keychainRead,
  passwordAccepted,
  passwordTyped,
  relayFailed,
  relayPagePressed,
  revocationTried,
  signInPressed,
  signInTakenOver,
  signOutPressed,
} from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('../services/types').Services} Services */

const selectToken = (/** @type {import('../store').RootState} */ state) => selectRelay(state).grant?.token;

/** After any of these, the answer to a sign-in is no longer wanted. @param {import('@reduxjs/toolkit').Action} action */
const outdatesSignIn = action =>
  (settingsChanged.match(action) && endsSignIn(action.payload)) ||
  [passwordTyped, signOutPressed, signInTakenOver, clearDataConfirmed].some(({ type }) => type === action.type);

/** @returns {Saga} */
function* signIn() {
  try {
    yield race([call(fetchStations, relayFailed), take(outdatesSignIn)]);
  } catch (error) {
    if (!(error instanceof RelayError)) throw error;
    yield put(relayFailed(error.code));
  }
}

/** No link waits for this, since a keychain may be asking to be unlocked. @param {Services} services @param {ReturnType<typeof passwordAccepted>} accepted @returns {Saga} */
function* remember({ secrets }, { payload }) {
  try {
    yield call(saveCredentials, secrets, payload.grant, payload.password);
  } catch {
    yield put(relayFailed('keychain'));
  }
}

/** @param {Services} services @returns {Saga} */
function* forget({ secrets }) {
  try {
    yield call(removeCredentials, secrets);
    if (!(yield select(selectToken))) yield put(grantEnded());
  } catch {
    yield put(relayFailed('keychain'));
  }
}

/** @param {Services} services @param {string} origin @param {string} token @returns {Saga} */
function* revoke({ relay, time }, origin, token) {
  for (let attempt = 0; ; attempt++) {
    try {
      yield call(createRelayApi(origin, relay.request).signOut, token);
      break;
    } catch (error) {
      // It has ended already, or the relay is an older one, whose tokens last a day.
      if (isRelayError(error, 'refused', 'notARelay')) break;
    }
    yield put(revocationTried({ isDone: false }));
    yield call(time.sleep, spreadBackoffMs(attempt));
  }
  yield put(revocationTried({ isDone: true }));
}

/** Whatever drops a token: signing out, signing in anew, or Clear all data. @param {Services} services @returns {Saga} */
function* revokeDropped(services) {
  while (true) {
    const token = yield call(waitUntil, selectToken);
    const { origin } = (yield select(selectRelay)).grant;
    yield call(waitUntil, state => selectToken(state) !== token);
    yield fork(revoke, services, origin, token);
  }
}

/** An invitation's page serves those with an account and those without. @param {Services} services @returns {Saga} */
function* openRelayPage({ links }) {
  try {
    const { origin } = yield select(selectAccount);
    const invitedId = yield select(selectInvitedId);
    const path = invitedId ? `/register?station=${invitedId}` : (yield select(selectGrant)) ? '/' : '/register';
    yield call(links.openUrl, origin + path);
  } catch (error) {
    yield put(relayFailed(error instanceof RelayError ? error.code : 'noBrowser'));
  }
}

/** @returns {Saga} */
export default function* relaySaga() {
  /** @type {Services} */
  const services = yield getContext('services');
  yield takeLatest(signInPressed.match, signIn);
  yield takeEvery(passwordAccepted.match, remember, services);
  yield takeEvery(signOutPressed.match, forget, services);
  yield takeEvery(relayPagePressed.match, openRelayPage, services);
  yield fork(revokeDropped, services);

  yield put(keychainAsked());
  yield put(keychainRead(yield call(readGrant, services.secrets)));
}
