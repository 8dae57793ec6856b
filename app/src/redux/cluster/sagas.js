import { isDialInRange } from 'hamdigi-core/bands/frequencyText.js';
import { clusterRetryMs, createClusterSession } from 'hamdigi-core/cluster/session.js';
import { placeOfSpot } from 'hamdigi-core/cluster/spot.js';
import { buffers, channel } from 'redux-saga';
import { call, flush, getContext, put, race, select, take, takeEvery } from 'redux-saga/effects';
import { selectIsDemo } from '../connection/selectors';
import { stopPressed } from '../connection/slice';
import { selectDialTable, selectRightRigMode, selectRigMode } from '../rig/selectors';
import { dialRequested } from '../rig/slice';
import { selectIsVoice } from '../modem/selectors';
import { rxOffsetMoved, voiceChosen } from '../modem/slice';
import { follow } from '../effects';
import { selectActiveNode, selectSpotRefusal } from './selectors';
import {
  clusterAttempted,
  clusterLoggedIn,
  clusterLost,
  clusterRefused,
  clusterStopped,
  spotsHeard,
  spotTapped,
} from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('../services/types').Services} Services */
/** @typedef {import('./slice').Node} Node */
/** @typedef {import('./slice').ClusterProblem} ClusterProblem */
/** @typedef {{bytes: Uint8Array} | {end: ClusterProblem}} SocketEvent */
/** @typedef {{problem: ClusterProblem, final?: boolean}} Ending */

const LOGIN_MS = 30_000;
/** After this much silence an empty line asks for the prompt, and after as much again the connection counts as dead. */
const QUIET_MS = 240_000;
const EMPTY_LINE = Uint8Array.of(13, 10);
/** Only a connection that lasted this long starts the waits between attempts over. */
const STABLE_MS = 120_000;
/** A skimmer feed brings several spots a second. They reach the store this often at most. */
const GATHER_MS = 500;

/** @param {import('../services/types').ServiceError | null} error @returns {ClusterProblem} */
const problemOf = error => (error ? (error.code === 'unknownHost' ? 'unknownHost' : 'unreachable') : 'closed');

/** One connection, from opening to its end. @param {Node} node @returns {import('redux-saga').SagaIterator<Ending>} */
function* runConnection({ host, port, login }) {
  /** @type {Services} */
  const { tcp, time, launch } = yield getContext('services');
  const session = createClusterSession({ login, now: (yield getContext('live')).utcNow });
  /** @type {import('redux-saga').Channel<SocketEvent>} */
  const events = channel(buffers.expanding());
  const socket = tcp.open({
    ...(launch.cluster ?? { host, port }),
    onData: bytes => events.put({ bytes }),
    onClose: error => events.put({ end: problemOf(error) }),
  });
  let callSent = false;
  let loggedIn = false;
  let nudged = false;
  try {
    while (true) {
      const { first } = yield race({
        first: take(events),
        quiet: call(time.sleep, callSent || loggedIn ? QUIET_MS : LOGIN_MS),
      });
      if (!first && (nudged || !loggedIn)) return { problem: 'silent' };
      nudged = !first;
      if (nudged) socket.write(EMPTY_LINE);

      const spots = [];
      /** @type {Ending | null} */
      let ending = null;
      for (const event of /** @type {SocketEvent[]} */ (first ? [first, ...(yield flush(events))] : [])) {
        if ('end' in event) {
          ending ??= { problem: event.end };
          break;
        }
        const heard = session.receive(event.bytes);
        if (heard.send.length > 0) socket.write(heard.send);
        if (heard.loggedIn && !loggedIn) yield put(clusterLoggedIn());
        if (heard.refusal) ending = { problem: heard.refusal, final: true };
        ({ callSent, loggedIn } = heard);
        spots.push(...heard.spots);
      }
      if (spots.length > 0) yield put(spotsHeard(spots));
      if (ending) return ending;
      if (spots.length > 0) yield call(time.sleep, GATHER_MS);
    }
  } finally {
    socket.close();
  }
}

/** @param {Node} node @returns {Saga} */
function* stayConnected(node) {
  /** @type {Services} */
  const { time } = yield getContext('services');
  for (let attempt = 0; ; attempt++) {
    const startedMs = time.monotonicMs();
    yield put(clusterAttempted());
    /** @type {Ending} */
    const { problem, final } = yield call(runConnection, node);
    if (final) return yield put(clusterRefused(problem));
    if (time.monotonicMs() - startedMs >= STABLE_MS) attempt = 0;
    yield put(clusterLost(problem));
    yield call(time.sleep, clusterRetryMs(attempt));
  }
}

/** @param {ReturnType<typeof spotTapped>} action @returns {Saga} */
function* goToSpot({ payload: spot }) {
  const state = yield select();
  const rigMode = selectIsVoice(state) ? selectRightRigMode(state, spot.freqHz) : selectRigMode(state);
  const { dialHz, mode, ourMode, offsetHz } = placeOfSpot(spot, selectDialTable(state), rigMode);
  if (selectSpotRefusal(state) || !isDialInRange(dialHz)) return;
  // With Voice chosen, a move of the dial sets the sideband too.
  if (mode === 'SSB' && !selectIsVoice(state)) yield put(voiceChosen(true));
  yield put(dialRequested({ dialHz, mode: ourMode }));
  if (offsetHz !== null) yield put(rxOffsetMoved(offsetHz));
}

/** Stop leaves no socket open. Stopping the demo only ends the pause that the demo caused. @returns {Saga} */
function* stopWithStation() {
  if (!(yield select(selectIsDemo))) yield put(clusterStopped());
}

/** @returns {Saga} */
export default function* clusterSaga() {
  yield takeEvery(spotTapped.match, goToSpot);
  yield takeEvery(stopPressed.match, stopWithStation);
  yield* follow(selectActiveNode, stayConnected);
}
