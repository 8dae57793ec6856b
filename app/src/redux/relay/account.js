import { createRelayApi } from 'hamdigi-core/relay/api.js';
import { RelayError } from 'hamdigi-core/relay/protocol.js';
import { call, getContext, put, select } from 'redux-saga/effects';
import { selectSettings } from '../settings/selectors';
import { settingsChanged } from '../settings/slice';
import { selectAccount, selectRelay } from './selectors';
import { accessEnded, passwordSaved, relayFailed, signedIn } from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('../services/types').Services} Services */
/** @typedef {import('./slice').Account} Account */
/** @typedef {ReturnType<typeof createRelayApi>} Api */

export const SECRET_KEY = 'relayPassword';
const SECRET_VERSION = 1;

/** @param {unknown} error @param {...string} codes */
const isRelayError = (error, ...codes) => error instanceof RelayError && codes.includes(error.code);

/**
 * One that cannot be read counts as none: the operator is asked to type it again.
 * @param {Services['secrets']} secrets @returns {Promise<Account & { password: string } | null>}
 */
export async function readSavedPassword(secrets) {
  try {
    const saved = JSON.parse((await secrets.get(SECRET_KEY)) ?? 'null');
    return saved?.version === SECRET_VERSION ? saved : null;
  } catch {
    return null;
  }
}

/** Leaves a working token and the current station list in the store, or throws a `RelayError`. @returns {Saga} */
export function* fetchStations() {
  /** @type {Services} */
  const { relay } = yield getContext('services');
  /** @type {Account} */
  const account = yield select(selectAccount);
  const api = createRelayApi(account.origin, relay.request);
  try {
    const access = (yield call(reuseToken, api)) ?? (yield call(signIn, api, account));
    yield put(signedIn(access));
    // A station that has gone from the list is never replaced unasked: another one is somebody else's radio.
    const { stationId } = yield select(selectSettings);
    if (!stationId && access.stations.length === 1) yield put(settingsChanged({ stationId: access.stations[0].id }));
  } catch (error) {
    if (isRelayError(error, 'refused', 'pending')) yield put(accessEnded());
    throw error;
  }
}

/** @param {Api} api @returns {Saga} */
function* reuseToken(api) {
  const { token } = yield select(selectRelay);
  try {
    return token ? { token, stations: yield call(api.listStations, token) } : null;
  } catch (error) {
    if (isRelayError(error, 'refused')) return null;
    throw error;
  }
}

/** @param {Api} api @param {Account} account @returns {Saga} */
function* signIn(api, account) {
  /** @type {Services} */
  const { secrets } = yield getContext('services');
  const { typedPassword } = yield select(selectRelay);
  const saved = typedPassword ? null : yield call(readSavedPassword, secrets);
  const password = saved?.origin === account.origin && saved.user === account.user ? saved.password : typedPassword;
  if (!account.user || !password) throw new RelayError('noCredentials');
  try {
    const access = yield call(api.signIn, account.user, password);
    if (typedPassword) yield call(savePassword, account, password);
    return access;
  } catch (error) {
    // The password was right, and will be needed once the owner has approved.
    if (typedPassword && isRelayError(error, 'pending')) yield call(savePassword, account, password);
    throw error;
  }
}

/** @param {Account} account @param {string} password @returns {Saga} */
function* savePassword(account, password) {
  /** @type {Services} */
  const { secrets } = yield getContext('services');
  try {
    yield call(secrets.set, SECRET_KEY, JSON.stringify({ version: SECRET_VERSION, ...account, password }));
    yield put(passwordSaved(account));
  } catch {
    yield put(relayFailed('keychain'));
  }
}
