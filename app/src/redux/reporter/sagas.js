import { PRODUCT } from 'hamdigi-core/product.js';
import { batchDelayMs, createReportQueue } from 'hamdigi-core/pskreporter/queue.js';
import { reportOf } from 'hamdigi-core/pskreporter/reportable.js';
import { call, fork, getContext, put, race, select, take, takeEvery } from 'redux-saga/effects';
import { selectNetworkPause } from '../cluster/selectors';
import { selectIsSessionOpen, selectRadioName } from '../connection/selectors';
import { networkChanged } from '../connection/slice';
import { decodesHeard } from '../decodes/slice';
import { follow, waitUntil } from '../effects';
import { selectIsClearing, selectSettings } from '../settings/selectors';
import { selectReceiver, selectReporter, selectReportingOn } from './selectors';
import { reporterChanged, reporterStopped } from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('../services/types').Services} Services */
/** @typedef {ReturnType<typeof createReportQueue>} Queue */
/** @typedef {{socket: import('../services/types').UdpSocket | null}} Sender */

const SERVICE = { host: 'report.pskreporter.info', port: 4739 };
const KEY = 'reports';
/** While receiving, what waits is stored this often at most. */
const STORE_MS = 15_000;

/** Reports are no contacts: if the storage fails they still wait in memory, and nobody need be told. */
const ignore = () => null;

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
  if (queue.size() !== (yield select(selectReporter)).waitingCount)
    yield put(reporterChanged({ waitingCount: queue.size() }));
}

/** @param {Queue} queue @returns {Saga} */
function* store(queue) {
  /** @type {Services} */
  const { storage } = yield getContext('services');
  void storage.set(KEY, queue.toText()).catch(ignore);
}

/** @param {Queue} queue @returns {Saga} */
function* keepStored(queue) {
  const { time } = yield getContext('services');
  while (true) {
    yield take(reporterChanged.match);
    yield call(time.sleep, STORE_MS);
    yield call(store, queue);
  }
}

/** The socket is kept between batches, because the service wants one source port. @param {Queue} queue @param {Sender} sender @returns {Saga} */
function* sendBatch(queue, sender) {
  /** @type {Services} */
  const { udp, launch } = yield getContext('services');
  yield call(waitUntil, state => !selectNetworkPause(state));
  let { sentCount } = yield select(selectReporter);
  let sendFailed = false;
  for (const { bytes, reportCount, confirm } of queue.batch()) {
    sender.socket ??= udp.open({ onMessage() {} });
    sendFailed = (yield call(sender.socket.send, bytes, launch.pskReporter ?? SERVICE)) !== null;
    if (sendFailed) break;
    confirm();
    sentCount += reportCount;
  }
  // A phone takes sockets away from a suspended app, so the next batch gets a new one.
  if (sendFailed) closeSocket(queue, sender);
  yield call(store, queue);
  yield put(reporterChanged({ waitingCount: queue.size(), sentCount, sendFailed }));
}

/** @param {Queue} queue @param {Sender} sender */
function closeSocket(queue, sender) {
  sender.socket?.close();
  sender.socket = null;
  queue.restart();
}

/** @param {Queue} queue @param {Sender} sender @returns {Saga} */
function* sendWhileReceiving(queue, sender) {
  const { time } = yield getContext('services');
  yield takeEvery(decodesHeard.match, collect, queue);
  yield fork(keepStored, queue);
  while (true) {
    yield call(time.sleep, batchDelayMs(Math.random));
    yield call(sendBatch, queue, sender);
  }
}

/** What waits at Stop, or after a restart, goes as soon as the five-minute rule allows. @param {Queue} queue @param {Sender} sender @returns {Saga} */
function* sendTheRest(queue, sender) {
  const { time } = yield getContext('services');
  if (queue.size() > 0) yield call(store, queue);
  while (queue.size() > 0) {
    yield call(time.sleep, queue.msUntilAllowed());
    yield call(sendBatch, queue, sender);
  }
  closeSocket(queue, sender);
}

/** @param {Queue} queue @returns {Saga} */
function* report(queue) {
  /** @type {Services} */
  const { storage } = yield getContext('services');
  /** @type {Sender} */
  const sender = { socket: null };
  queue.restore((yield call(() => storage.get(KEY).catch(ignore))) ?? '');
  yield put(reporterChanged({ waitingCount: queue.size() }));
  yield takeEvery(networkChanged.match, queue.restart);
  try {
    yield* follow(
      state => (selectIsSessionOpen(state) ? sendWhileReceiving : sendTheRest),
      send => send(queue, sender),
    );
  } finally {
    closeSocket(queue, sender);
  }
}

/** Clear all data begins with a Stop, which must send nothing. @param {import('../store').RootState} state */
const selectIsWanted = state => selectReportingOn(state) && !selectIsClearing(state);

/** @returns {Saga} */
export default function* reporterSaga() {
  /** @type {Services} */
  const { storage } = yield getContext('services');
  const { utcNow } = yield getContext('live');
  const queue = createReportQueue({ now: utcNow, random: Math.random, software: `${PRODUCT.name} ${PRODUCT.version}` });
  while (true) {
    yield call(waitUntil, selectIsWanted);
    yield race([call(report, queue), call(waitUntil, state => !selectIsWanted(state))]);
    queue.clear();
    void storage.remove(KEY).catch(ignore);
    yield put(reporterStopped());
  }
}
