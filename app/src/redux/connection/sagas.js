import { backoffMs } from 'hamdigi-core/link/backoff.js';
import { buffers } from 'redux-saga';
import { actionChannel, all, call, fork, getContext, put, race, select, take, takeEvery } from 'redux-saga/effects';
import { channelOf } from '../channels';
import { runReceiver } from '../decodes/sagas';
import { runRelayLink } from '../relay/link';
import { selectSettings } from '../settings/selectors';
import { dataCleared, settingsChanged } from '../settings/slice';
import { selectIsKeyed } from '../transmit/selectors';
import { haltPressed } from '../transmit/slice';
import { waitUntil } from '../waitUntil';
import { ConnectionError } from './connectionError';
import { runDemoLink } from './demo';
import { runLanLink } from './lan';
import {
  demoPressed,
  linkAttempted,
  linkFailed,
  linkOpened,
  networkChanged,
  receivePressed,
  sessionEnded,
  sessionStarted,
  stopPressed,
} from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('../services/types').Services} Services */

/** After Stop the link stays up at most this long, to carry the command that unkeys the radio. */
const UNKEY_WAIT_MS = 1000;
/** A link that lasted this long was a success, and the pauses start again from the shortest. */
const STEADY_MS = 5000;

/** @param {import('@reduxjs/toolkit').Action} action */
const cameOnline = action => networkChanged.match(action) && action.payload.online;

/** Runs one link after another, with growing pauses, until a refusal. @param {() => Saga} runOneLink @returns {Saga} */
function* keepLinked(runOneLink) {
  /** @type {Services} */
  const { time } = yield getContext('services');
  const live = yield getContext('live');
  let openedMs = Infinity;
  yield takeEvery(linkOpened.match, () => (openedMs = time.monotonicMs()));
  for (let attempt = 0; ; attempt++) {
    try {
      yield call(runOneLink);
    } catch (error) {
      if (!(error instanceof ConnectionError) || error.final) throw error;
      if (time.monotonicMs() - openedMs >= STEADY_MS) attempt = 0;
      openedMs = Infinity;
      yield put(linkFailed({ error: error.problem, retryAtMs: live.utcNow() + backoffMs(attempt) }));
    }
    yield race([call(time.sleep, backoffMs(attempt)), take(cameOnline)]);
    yield put(linkAttempted());
  }
}

/** Waits for a command that ends the session, and returns it. @param {import('redux-saga').Channel<{}>} commands @returns {Saga} */
function* untilEnded(commands) {
  const { time } = yield getContext('services');
  const command = yield take(commands);
  if (yield select(selectIsKeyed)) {
    yield put(haltPressed());
    yield race([call(waitUntil, state => !selectIsKeyed(state)), call(time.sleep, UNKEY_WAIT_MS)]);
  }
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
      yield race([take(changes), take(dataCleared.match)]);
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
  yield fork(followNetwork);

  const links = { lan: () => runLanLink(launchPort), relay: runRelayLink, demo: runDemoLink };
  const commands = yield actionChannel(
    [receivePressed.match, demoPressed.match, stopPressed.match],
    buffers.sliding(1),
  );
  /** @type {import('./slice').ConnectionType | null} */
  let type = launchPort ? 'lan' : null;
  while (true) {
    let command = null;
    if (type) {
      let error = null;
      yield put(sessionStarted(type));
      try {
        [command] = yield race([call(untilEnded, commands), all([call(runReceiver), call(keepLinked, links[type])])]);
      } catch (thrown) {
        error =
          thrown instanceof ConnectionError
            ? thrown.problem
            : { domain: 'connection', code: 'unexpected', params: { cause: String(thrown) } };
      }
      yield put(sessionEnded({ error }));
    }
    command ??= yield take(commands);
    const { connectionType } = yield select(selectSettings);
    type = stopPressed.match(command) ? null : demoPressed.match(command) ? 'demo' : connectionType;
  }
}
