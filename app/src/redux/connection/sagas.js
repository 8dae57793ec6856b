import { backoffMs, spreadBackoffMs } from 'hamdigi-core/link/backoff.js';
import { buffers } from 'redux-saga';
import { actionChannel, call, fork, getContext, put, race, select, take, takeEvery } from 'redux-saga/effects';
import { channelOf } from '../channels';
import { selectSettings } from '../settings/selectors';
import { settingsChanged } from '../settings/slice';
import { selectIsKeyed } from '../ptt/selectors';
import { haltPressed } from '../ptt/slice';
import { waitUntil } from '../effects';
import { ConnectionError } from './connectionError';
import { runDemoLink } from './demo';
import { runLanLink } from './lan';
import { runRelayLink } from './relay';
import { selectIsRelay, selectMayTakeOver, selectSessionType, selectWayIn } from './selectors';
import {
  demoPressed,
  linkAttempted,
  linkFailed,
  linkOpened,
  networkChanged,
  receivePressed,
  sessionEnded,
  sessionFailed,
  sessionStarted,
  stopPressed,
  takeOverPressed,
} from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('../services/types').Services} Services */

/** After Stop the link stays up at most this long, to carry the command that unkeys the radio. */
const UNKEY_WAIT_MS = 1000;
/** A link that lasted this long was a success, and the pauses start again from the shortest. */
const STEADY_MS = 5000;
const COMMANDS = [receivePressed, demoPressed, stopPressed, sessionFailed].map(({ type }) => type);

/** @param {import('@reduxjs/toolkit').Action} action */
const cameOnline = action => networkChanged.match(action) && action.payload.online;

/** Runs one link after another, with growing pauses, until a refusal. @param {() => Saga} runOneLink @returns {Saga} */
function* keepLinked(runOneLink) {
  /** @type {Services} */
  const { time } = yield getContext('services');
  const live = yield getContext('live');
  let openedMs = Infinity;
  yield takeEvery(linkOpened.match, () => (openedMs = time.monotonicMs()));
  const pauseMsOf = (yield select(selectIsRelay)) ? spreadBackoffMs : backoffMs;
  for (let attempt = 0; ; attempt++) {
    let pauseMs = 0;
    try {
      yield call(runOneLink);
    } catch (error) {
      if (!(error instanceof ConnectionError) || error.final) throw error;
      if (time.monotonicMs() - openedMs >= STEADY_MS) attempt = 0;
      openedMs = Infinity;
      pauseMs = pauseMsOf(attempt, error.retryAfterMs);
      yield put(linkFailed({ error: error.problem, retryAtMs: live.utcNow() + pauseMs }));
    }
    yield race([call(time.sleep, pauseMs), take(cameOnline)]);
    yield put(linkAttempted());
  }
}

/** An owner's Halt TX ends a guest's transmission too. Taking the rig keeps the guest from keying again. @returns {Saga} */
function* haltGuests() {
  while (true) {
    yield take(haltPressed.match);
    if (yield select(selectMayTakeOver)) yield put(takeOverPressed());
  }
}

/** Waits for a command that ends the session, and returns it. @param {import('redux-saga').Channel<{}>} commands @returns {Saga} */
function* untilEnded(commands) {
  const { time } = yield getContext('services');
  const [command] = yield race([take(commands), call(haltGuests)]);
  // An owner who merely leaves halts nobody else.
  yield put(haltPressed());
  yield race([call(waitUntil, state => !selectIsKeyed(state)), call(time.sleep, UNKEY_WAIT_MS)]);
  return command;
}

/**
 * Gives the command that ended the session, or null if a refusal did.
 * @param {import('./slice').ConnectionType} type @param {() => Saga} runOneLink @param {import('redux-saga').Channel<{}>} commands
 * @returns {Saga}
 */
function* runSession(type, runOneLink, commands) {
  /** @type {import('redux-saga').AnyAction | null} */
  let command = null;
  /** @type {import('./slice').Problem | null} */
  let error = null;
  yield put(sessionStarted(type));
  try {
    [command] = yield race([call(untilEnded, commands), call(keepLinked, runOneLink)]);
    if (sessionFailed.match(command)) error = command.payload;
  } catch (thrown) {
    const cause = String(thrown);
    error =
      thrown instanceof ConnectionError
        ? thrown.problem
        : { domain: 'connection', code: 'unexpected', params: { cause } };
  }
  yield put(sessionEnded({ error, way: yield select(selectWayIn) }));
  return command;
}

/** @returns {Saga} */
function* followNetwork() {
  /** @type {Services} */
  const { network } = yield getContext('services');
  const changes = channelOf(network.subscribe);
  try {
    while (true) {
      yield put(networkChanged(network.current()));
      yield take(changes);
    }
  } finally {
    changes.close();
  }
}

/** @returns {Saga} */
export default function* connectionSaga() {
  /** @type {Services} */
  const { launch } = yield getContext('services');
  // The desktop version may bring a band of its own, which is heard until the operator enters a port.
  let launchPort = launch.receive?.lanPort;
  yield takeEvery(settingsChanged.match, ({ payload }) => (launchPort = payload.lanPort ? undefined : launchPort));
  const live = yield getContext('live');
  yield takeEvery(takeOverPressed.match, () => live.link?.takeOver());
  yield fork(followNetwork);

  const links = { lan: () => runLanLink(launchPort), relay: runRelayLink, demo: runDemoLink };
  const commands = yield actionChannel(COMMANDS, buffers.sliding(1));
  /** @type {import('./slice').ConnectionType | null} */
  let type = (yield select(selectSessionType)) ?? (launchPort ? 'lan' : null);
  try {
    while (true) {
      const command = (type && (yield call(runSession, type, links[type], commands))) ?? (yield take(commands));
      const { connectionType } = yield select(selectSettings);
      type = receivePressed.match(command) ? connectionType : demoPressed.match(command) ? 'demo' : null;
    }
  } finally {
    commands.close();
  }
}
