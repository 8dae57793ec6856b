// Tells a desktop logger or map what WSJT-X would. Whatever it answers is dropped unread.
import { parseAddress } from 'hamdigi-core/address.js';
import {
  closeMessage,
  decodeMessage,
  DEFAULT_LOGGER_PORT,
  HEARTBEAT_MS,
  heartbeatMessage,
  loggedMessages,
  statusMessage,
} from 'hamdigi-core/wsjtx/messages.js';
import { all, call, getContext, put, race, select, takeEvery } from 'redux-saga/effects';
import { decodesHeard } from '../decodes/slice';
import { follow, waitUntil } from '../effects';
import { qsoAdded, qsoCompleted } from '../log/slice';
import { selectSettings } from '../settings/selectors';
import { selectActiveAddress, selectLogger, selectStatus } from './selectors';
import { contactQueued, contactSent, loggerTried } from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {(bytes: Uint8Array) => Promise<unknown>} Send Resolves with the failure, if there is one. */

/** Listeners take a decode's band and mode from the latest status, and some draw only when decoding ends. @param {Send} send @param {ReturnType<typeof decodesHeard>} action @returns {Saga} */
function* sendDecodes(send, { payload }) {
  /** @type {ReturnType<typeof selectStatus>} */
  const status = yield select(selectStatus);
  const here = payload.decodes.filter(
    ({ demo, dialHz, mode }) => !demo && dialHz === status?.dialHz && mode === status.mode,
  );
  if (!status || here.length === 0) return;
  [statusMessage({ ...status, decoding: true }), ...here.map(decodeMessage), statusMessage(status)].forEach(bytes =>
    send(bytes),
  );
}

/** Ends when a send fails. @param {Send} send @returns {Saga} */
function* sendContacts(send) {
  const { utcNow } = yield getContext('live');
  while (true) {
    const contact = yield call(waitUntil, state => selectLogger(state).unsent[0]);
    const failures = yield all(loggedMessages(contact, utcNow()).map(bytes => call(send, bytes)));
    if (failures.some(Boolean)) return;
    yield put(contactSent());
  }
}

/** Ends when a send fails. @param {Send} send @returns {Saga} */
function* beat(send) {
  const { time } = yield getContext('services');
  while (!(yield call(send, heartbeatMessage()))) {
    if ((yield select(selectLogger)).sendFailed) yield put(loggerTried({ failed: false }));
    yield call(time.sleep, HEARTBEAT_MS);
  }
}

/** @param {Send} send @returns {Saga} */
function* sendNews(send) {
  yield takeEvery(decodesHeard.match, sendDecodes, send);
  yield* follow(selectStatus, status => void send(statusMessage(status)));
}

/** A phone takes sockets away from a suspended app, so a failure is followed by a new one. @param {string} address @returns {Saga} */
function* sendTo(address) {
  /** @type {import('../services/types').Services} */
  const { udp, time } = yield getContext('services');
  const to = parseAddress(address, DEFAULT_LOGGER_PORT);
  while (to) {
    const socket = udp.open({ onMessage() {} });
    /** @type {Send} */
    const send = bytes => socket.send(bytes, to);
    try {
      yield race([beat, sendNews, sendContacts].map(saga => call(saga, send)));
    } finally {
      void send(closeMessage());
      socket.close();
    }
    yield put(loggerTried({ failed: true }));
    yield call(time.sleep, HEARTBEAT_MS);
  }
}

/** @param {ReturnType<typeof qsoCompleted | typeof qsoAdded>} action @returns {Saga} */
function* queueContact({ payload }) {
  if (!payload.demo && (yield select(selectSettings)).loggerAddress) yield put(contactQueued(payload));
}

/** @returns {Saga} */
export default function* loggerSaga() {
  yield takeEvery([qsoCompleted.type, qsoAdded.type], queueContact);
  yield* follow(selectActiveAddress, sendTo);
}
