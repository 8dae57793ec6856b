import { spreadBackoffMs } from 'hamdigi-core/link/backoff.js';
import { createRelayApi } from 'hamdigi-core/relay/api.js';
import { RelayError } from 'hamdigi-core/relay/protocol.js';
import { call, getContext, put, select } from 'redux-saga/effects';
import { waitUntil } from '../effects';
import { selectSettings } from '../settings/selectors';
import { settingsChanged } from '../settings/slice';
import { readPassword } from './keychain';
import { belongsTo, selectAccount, selectGrant, selectInvitedId, selectRelay } from './selectors';
import { accessEnded, grantEnded, passwordAccepted, stationsListed } from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('../services/types').Services} Services */
/** @typedef {import('hamdigi-core/relay/api.js').Access} Access */
/** @typedef {ReturnType<typeof createRelayApi>} Api */

const APPROVAL_POLL_MS = 5000;

/** @param {unknown} error @param {...string} codes @returns {error is RelayError} */
export const isRelayError = (error, ...codes) => error instanceof RelayError && codes.includes(error.code);

/**
 * Leaves a working token and at least one station in the store, or throws a `RelayError`. It waits for a busy relay and
 * for the owner's approval.
 * @param {(code: string) => import('@reduxjs/toolkit').Action} waiting The action that says what for: busy or pending.
 * @returns {Saga}
 */
export function* fetchStations(waiting) {
  /** @type {Services} */
  const { time } = yield getContext('services');
  while (true) {
    try {
      return yield call(fetchOnce);
    } catch (error) {
      if (isRelayError(error, 'refused', 'pending')) yield put(accessEnded());
      if (!isRelayError(error, 'busy', 'pending') || !error.retryAfterMs) throw error;
      yield put(waiting(error.code));
      yield call(time.sleep, spreadBackoffMs(0, error.retryAfterMs));
    }
  }
}

/** @returns {Saga} */
function* fetchOnce() {
  /** @type {Services} */
  const { relay } = yield getContext('services');
  const api = createRelayApi((yield select(selectAccount)).origin, relay.request);
  yield call(waitUntil, state => !selectRelay(state).isReadingKeychain);
  /** @type {Access} */
  const { stations, isPending } = (yield call(reuseToken, api)) ?? (yield call(signIn, api));
  // An older relay gives no token to ask with, and locks out whoever keeps sending the password.
  if (isPending) throw new RelayError('pending', (yield select(selectGrant)).token ? APPROVAL_POLL_MS : 0);
  yield put(stationsListed(stations));
  if (stations.length === 0) throw new RelayError('noAccess');

  // A station that has gone from the list is never replaced unasked: another one is somebody else's radio.
  if ((yield select(selectSettings)).stationId) return;
  const invitedId = yield select(selectInvitedId);
  const wanted = stations.filter(({ id }) => !invitedId || id === invitedId);
  if (wanted.length === 1) yield put(settingsChanged({ stationId: wanted[0].id }));
}

/** @param {Api} api @returns {Saga} */
function* reuseToken(api) {
  const token = (yield select(selectGrant))?.token;
  if (!token || (yield select(selectRelay)).typedPassword) return null;
  try {
    return yield call(api.readAccess, token);
  } catch (error) {
    if (isRelayError(error, 'refused')) return null;
    throw error;
  }
}

/** @param {Api} api @returns {Saga} */
function* signIn(api) {
  /** @type {Services} */
  const { secrets } = yield getContext('services');
  const account = yield select(selectAccount);
  const { typedPassword } = yield select(selectRelay);
  const saved = typedPassword ? null : yield call(readPassword, secrets);
  const password = belongsTo(saved, account) ? saved.password : typedPassword;
  if (!account.user || !password) {
    if (yield select(selectGrant)) yield put(grantEnded());
    throw new RelayError('noCredentials');
  }
  const { token, ...access } = yield call(api.signIn, account.user, password);
  yield put(passwordAccepted({ grant: { ...account, token }, password }));
  return access;
}
