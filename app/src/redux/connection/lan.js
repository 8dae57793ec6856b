import { call, getContext, put, select } from 'redux-saga/effects';
import { selectSettings } from '../settings/selectors';
import { ConnectionError } from './connectionError';
import { runLink } from './link';
import { selectConnectionError } from './selectors';
import { linkDiagnosed } from './slice';

/** A companion that is running sends several packets a second. */
const OVERDUE_MS = 4000;
const PORT_ERRORS = ['addressInUse', 'permissionDenied', 'socket'];

/** @param {number} [fixedPort] In place of the setting. @returns {import('redux-saga').SagaIterator} */
export function* runLanLink(fixedPort) {
  /** @type {import('../services/types').Services} */
  const { udp, time } = yield getContext('services');
  const port = fixedPort ?? (yield select(selectSettings)).lanPort;

  let onBound = () => {};
  const bound = new Promise(resolve => (onBound = () => resolve(true)));

  /** @type {import('./link').OpenTransport} */
  function open({ onBytes, onFailure }) {
    const fail = (/** @type {string} */ code) =>
      onFailure(new ConnectionError({ domain: 'connection', code, params: { port } }));
    const socket = udp.open({
      port,
      onOpen: onBound,
      onMessage: (bytes, from) => onBytes(bytes, { address: from.host, port: from.port }),
      onClose: ({ code }) => fail(PORT_ERRORS.includes(code) ? code : 'socket'),
    });
    return {
      send: (bytes, to) => void (to && socket.send(bytes, { host: to.address, port: to.port })),
      close: socket.close,
    };
  }

  /** @returns {import('redux-saga').SagaIterator} */
  function* whileUnheard() {
    yield call(() => bound);
    if (PORT_ERRORS.includes((yield select(selectConnectionError))?.code)) yield put(linkDiagnosed(null));
    yield call(time.sleep, OVERDUE_MS);
    yield put(linkDiagnosed({ domain: 'connection', code: 'nothing', params: { port } }));
  }

  yield call(runLink, { role: 'full', open, whileUnheard });
}
