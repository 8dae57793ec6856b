import { PRODUCT } from 'hamdigi-core/product.js';
import { batchDelayMs, createReportQueue } from 'hamdigi-core/pskreporter/queue.js';
import { reportOf } from 'hamdigi-core/pskreporter/reportable.js';
import { call, getContext, put, race, select, takeEvery } from 'redux-saga/effects';
import { selectNetworkPause } from '../cluster/selectors';
import { selectIsSessionOpen, selectRadioName } from '../connection/selectors';
import { networkChanged } from '../connection/slice';
import { decodesHeard } from '../decodes/slice';
import { selectSettings } from '../settings/selectors';
import { waitUntil } from '../effects';
import { selectReceiver, selectReporter, selectReportingOn } from './selectors';
import { reporterChanged, reporterStopped } from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('../services/types').Services} Services */
/** @typedef {ReturnType<typeof createReportQueue>} Queue */

const SERVICE = { host: 'report.pskreporter.info', port: 4739 };

/** @param {Queue} queue @param {ReturnType<typeof decodesHeard>} action @returns {Saga} */
function* collect(queue, { payload }) {
  const receiver = yield select(selectReceiver);
  if (!receiver) return;
  const ownCalls = [receiver.call, (yield select(selectSettings)).callsign];
  const radio = yield select(selectRadioName);
  for (const decode of payload.decodes) {
    // What one station heard is not reported under the call of the next.
    const report = decode.reportable && !decode.demo && decode.radio === radio && reportOf(decode, ownCalls);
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
  queue.restart();
  yield takeEvery(decodesHeard.match, collect, queue);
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
