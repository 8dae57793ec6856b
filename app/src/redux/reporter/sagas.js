import { PRODUCT } from 'hamdigi-core/product.js';
import { batchDelayMs, createReportQueue } from 'hamdigi-core/pskreporter/queue.js';
import { reportOf } from 'hamdigi-core/pskreporter/reportable.js';
import { call, fork, getContext, put, race, select, take, takeEvery } from 'redux-saga/effects';
import { selectNetworkPause } from '../cluster/selectors';
import { selectIsSessionOpen, selectSource } from '../connection/selectors';
import { networkChanged } from '../connection/slice';
import { decodesHeard } from '../decodes/slice';
import { selectSettings } from '../settings/selectors';
import { waitUntil } from '../waitUntil';
import {
  selectReceiver,
  selectReporter,
  selectReportingOn,
  selectReportObstacle,
  selectTrustedDialHz,
} from './selectors';
import { reporterChanged, reporterStopped } from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('../services/types').Services} Services */
/** @typedef {ReturnType<typeof createReportQueue>} Queue */
/** @typedef {{hz: number | null, sinceMs: number}} Dial */

const SERVICE = { host: 'report.pskreporter.info', port: 4739 };

/**
 * Notes since when the same station has had its dial standing still, so that a slot in which either changed is not
 * reported.
 * @param {Dial} dial @returns {Saga}
 */
function* followDial(dial) {
  const { utcNow } = yield getContext('live');
  let lastCall;
  while (true) {
    const state = yield select();
    const hz = selectTrustedDialHz(state);
    const stationCall = selectSource(state)?.call;
    if (hz !== dial.hz || stationCall !== lastCall) Object.assign(dial, { hz, sinceMs: utcNow() });
    lastCall = stationCall;
    yield take('*');
  }
}

/** @param {Queue} queue @param {Dial} dial @param {ReturnType<typeof decodesHeard>} action @returns {Saga} */
function* collect(queue, { hz: dialHz, sinceMs: dialSinceMs }, { payload }) {
  if (dialHz === null || (yield select(selectReportObstacle))) return;
  const receiver = yield select(selectReceiver);
  const ownCalls = [receiver.call, (yield select(selectSettings)).callsign];
  for (const decode of payload.decodes) {
    const report = decode.demo ? null : reportOf(decode, { dialHz, dialSinceMs, ownCalls });
    if (report) queue.add(receiver, report);
  }
  yield put(reporterChanged({ waitingCount: queue.size() }));
}

/** @param {Queue} queue @returns {Saga} */
function* sendBatches(queue) {
  /** @type {Services} */
  const { udp, time, launch } = yield getContext('services');
  /** Kept between batches, because the service wants one source port. @type {import('../services/types').UdpSocket | null} */
  let socket = null;
  let { sentCount } = yield select(selectReporter);
  try {
    while (true) {
      yield call(time.sleep, batchDelayMs(Math.random));
      if (yield select(selectNetworkPause)) continue;
      let sendFailed = false;
      for (const { bytes, reportCount, confirm } of queue.batch()) {
        socket ??= udp.open({ onMessage() {} });
        sendFailed = (yield call(socket.send, bytes, launch.pskReporter ?? SERVICE)) !== null;
        if (sendFailed) break;
        confirm();
        sentCount += reportCount;
      }
      if (sendFailed) {
        // A phone takes sockets away from a suspended app, so the next batch gets a new one.
        socket?.close();
        socket = null;
        queue.restart();
      }
      yield put(reporterChanged({ waitingCount: queue.size(), sentCount, sendFailed }));
    }
  } finally {
    socket?.close();
  }
}

/** @param {Queue} queue @returns {Saga} */
function* report(queue) {
  /** @type {Dial} */
  const dial = { hz: null, sinceMs: Infinity };
  queue.restart();
  yield fork(followDial, dial);
  yield takeEvery(decodesHeard.match, collect, queue, dial);
  yield takeEvery(networkChanged.match, queue.restart);
  yield call(sendBatches, queue);
}

/** Stop ends the socket and the timer. What is waiting goes with the next session's first batch. @param {Queue} queue @returns {Saga} */
function* reportInSessions(queue) {
  while (true) {
    yield call(waitUntil, selectIsSessionOpen);
    yield race([call(report, queue), call(waitUntil, state => !selectIsSessionOpen(state))]);
  }
}

/** @returns {Saga} */
export default function* reporterSaga() {
  const { utcNow } = yield getContext('live');
  const queue = createReportQueue({ now: utcNow, random: Math.random, software: `${PRODUCT.name} ${PRODUCT.version}` });
  while (true) {
    yield call(waitUntil, selectReportingOn);
    yield race([call(reportInSessions, queue), call(waitUntil, state => !selectReportingOn(state))]);
    queue.clear();
    yield put(reporterStopped());
  }
}
