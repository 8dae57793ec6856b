import { socketRequest } from 'hamdigi-core/relay/api.js';
import { closeReasonOf, RelayError } from 'hamdigi-core/relay/protocol.js';
import { call, getContext, put, select } from 'redux-saga/effects';
import { fetchStations } from '../relay/account';
import { selectChosenStation, selectGrant } from '../relay/selectors';
import { accessEnded, signInTakenOver } from '../relay/slice';
import { ConnectionError } from './connectionError';
import { runLink } from './link';
import { selectConnectionError } from './selectors';
import { linkAttempted, linkDiagnosed, linkFailed } from './slice';

/** @typedef {import('../services/types').Services} Services */

/** A station greets a newcomer at once, so this much silence means that the way to it is blocked. */
const GREETING_MS = 10_000;

/** Only the operator or the station's owner can mend these. */
const FINAL_CODES = [
  'badAddress',
  'insecureAddress',
  'noCredentials',
  'refused',
  'pending',
  'noAccess',
  'noStation',
  'notAllowed',
];

/** The close reasons that have words of their own. */
const EXPLAINED_REASONS = ['notAllowed', 'stationOffline', 'stationFull', 'roleChanged', 'tooSlow'];

/** These last only until the stations are listed. */
const SIGN_IN_CODES = ['busy', 'pending', 'tooManyAttempts', 'cannotSave'];

/** @param {string} code @param {number} [retryAfterMs] */
const failure = (code, retryAfterMs) =>
  new ConnectionError({ domain: 'relay', code }, { final: FINAL_CODES.includes(code), retryAfterMs });

/** A wait for approval shows as an error; a busy relay only makes connecting longer. @param {string} code */
function waiting(code) {
  const error = { domain: 'relay', code };
  return code === 'pending' ? linkFailed({ error, retryAtMs: null }) : linkDiagnosed(error);
}

/**
 * One attempt: signs in if need be, and runs the link until it fails. The role is read afresh each time.
 * @returns {import('redux-saga').SagaIterator}
 */
export function* runRelayLink() {
  yield put(signInTakenOver());
  try {
    yield call(fetchStations, waiting);
  } catch (error) {
    throw error instanceof RelayError ? failure(error.code, error.retryAfterMs) : error;
  }
  if (SIGN_IN_CODES.includes((yield select(selectConnectionError))?.code)) {
    yield put(linkAttempted());
    yield put(linkDiagnosed(null));
  }
  const station = yield select(selectChosenStation);
  if (!station) throw failure('noStation');
  const { origin, token } = yield select(selectGrant);
  const request = socketRequest({ origin, token, stationId: station.id }, 'operator');
  try {
    yield call(runLink, { role: station.role, lean: true, open: socketOpener(yield getContext('services'), request) });
  } catch (error) {
    if (error instanceof ConnectionError && error.problem.code === 'notAllowed') yield put(accessEnded());
    throw error;
  }
}

/**
 * @param {Services} services @param {{ url: string, headers: Record<string, string> }} request
 * @returns {import('./link').OpenTransport}
 */
function socketOpener({ relay, time }, request) {
  return ({ onBytes, onFailure }) => {
    const stopWaiting = time.after(GREETING_MS, () => onFailure(failure('unreachable')));
    const socket = relay.openSocket({
      ...request,
      onMessage(data) {
        if (typeof data === 'string') return;
        stopWaiting();
        onBytes(data);
      },
      onClose({ code, error }) {
        const otherwise = error?.code === 'certificate' ? 'certificate' : 'lost';
        onFailure(failure(EXPLAINED_REASONS.find(reason => reason === closeReasonOf(code)) ?? otherwise));
      },
    });
    return {
      send: bytes => socket.send(bytes),
      close() {
        stopWaiting();
        socket.close();
      },
    };
  };
}
