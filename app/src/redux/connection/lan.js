import { call, getContext, select } from 'redux-saga/effects';
import { selectSettings } from '../settings/selectors';
import { ConnectionError } from './connectionError';
import { runLink } from './link';

/** @param {number} [fixedPort] In place of the setting. @returns {import('redux-saga').SagaIterator} */
export function* runLanLink(fixedPort) {
  /** @type {import('../services/types').Services} */
  const { udp } = yield getContext('services');
  const port = fixedPort ?? (yield select(selectSettings)).lanPort;

  /** @type {import('./link').OpenTransport} */
  function open({ onBytes, onFailure }) {
    const fail = (/** @type {string} */ code) =>
      onFailure(new ConnectionError({ domain: 'connection', code, params: { port } }));
    const socket = udp.open({
      port,
      onMessage: (bytes, from) => onBytes(bytes, { address: from.host, port: from.port }),
      onClose: ({ code }) => fail(code === 'addressInUse' || code === 'permissionDenied' ? code : 'socket'),
    });
    return {
      send: (bytes, to) => void (to && socket.send(bytes, { host: to.address, port: to.port })),
      close: socket.close,
    };
  }

  yield call(runLink, { role: 'full', open });
}
