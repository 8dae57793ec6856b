import { RelayError } from 'hamdigi-core/relay/protocol.js';
import { call, getContext, put, race, select, take, takeEvery, takeLatest } from 'redux-saga/effects';
import { clearDataConfirmed, settingsChanged } from '../settings/slice';
import { fetchStations, readSavedPassword, SECRET_KEY } from './account';
import { selectAccount } from './selectors';
import {
  changesAccount,
  passwordTyped,
  registerPressed,
  relayFailed,
  savedAccountRead,
  signedOut,
  signInPressed,
  signOutPressed,
  signInTakenOver,
} from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('../services/types').Services} Services */

/** After any of these, the answer to a sign-in would belong to another account. @param {import('@reduxjs/toolkit').Action} action */
const outdatesSignIn = action =>
  (settingsChanged.match(action) && changesAccount(action.payload)) ||
  [passwordTyped, signOutPressed, signInTakenOver, clearDataConfirmed].some(({ type }) => type === action.type);

/** @returns {Saga} */
function* signIn() {
  try {
    yield race([call(fetchStations), take(outdatesSignIn)]);
  } catch (error) {
    if (!(error instanceof RelayError)) throw error;
    yield put(relayFailed(error.code));
  }
}

/** @param {Services} services @returns {Saga} */
function* signOut({ secrets }) {
  try {
    yield call(secrets.remove, SECRET_KEY);
    yield put(signedOut());
  } catch {
    yield put(relayFailed('keychain'));
  }
}

/** @param {Services} services @returns {Saga} */
function* openRegistration({ links }) {
  try {
    const { origin } = yield select(selectAccount);
    yield call(links.openUrl, `${origin}/register`);
  } catch (error) {
    yield put(relayFailed(error instanceof RelayError ? error.code : 'noBrowser'));
  }
}

/** @returns {Saga} */
export default function* relaySaga() {
  /** @type {Services} */
  const services = yield getContext('services');
  yield takeLatest(signInPressed.match, signIn);
  yield takeEvery(signOutPressed.match, signOut, services);
  yield takeEvery(registerPressed.match, openRegistration, services);

  const saved = yield call(readSavedPassword, services.secrets);
  if (saved) yield put(savedAccountRead({ origin: saved.origin, user: saved.user }));
}
