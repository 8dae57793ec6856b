import UdpSockets from 'react-native-udp';
import { asBuffer, asBytes } from './bytes';
import { createDrain } from './drain';
import { createGate } from './gate';
import { askForLocalNetwork } from './permissions';
import { ServiceError, toServiceError } from './serviceError';

/**
 * The library's types leave out its events.
 * @typedef {(buffer: Uint8Array, from: {address: string, port: number}) => void} Listener
 * @typedef {ReturnType<typeof UdpSockets.createSocket> & {on: (event: string, listener: Listener) => void}} Socket
 */

/** By port, the sockets that are not quite closed yet. @type {Map<number, Promise<unknown>>} */
const closing = new Map();

/** @type {import('./types').Services['udp']} */
export const udp = {
  open({ port = 0, onOpen, onMessage, onClose }) {
    const socket = /** @type {Socket} */ (UdpSockets.createSocket({ type: 'udp4' }));
    const drain = createDrain();
    const gate = createGate(() => {
      const closed = bound.then(drain.done).then(() => new Promise(resolve => socket.close(() => resolve(null))));
      if (port) closing.set(port, closed);
    });
    /** @param {unknown} cause */
    const fail = cause => gate.end(onClose)(toServiceError(cause));
    socket.on('error', fail);
    socket.on('message', (buffer, from) =>
      gate.pass(onMessage)(asBytes(buffer), { host: from.address, port: from.port }),
    );

    /** @type {Promise<ServiceError | null>} */
    const bound = Promise.all([askForLocalNetwork(), closing.get(port)])
      .then(([isAllowed]) => {
        // Only the LAN link listens on a fixed port. It would wait for ever, with nothing to say why.
        if (port && !isAllowed) throw new ServiceError('permissionDenied', 'Local network access is not allowed');
        return new Promise((resolve, reject) =>
          socket.bind(port, (/** @type {unknown} */ error) => (error ? reject(error) : resolve(null))),
        );
      })
      .catch(toServiceError);
    void bound.then(error => (error ? fail(error) : gate.pass(onOpen)()));

    /** @param {Uint8Array} bytes @param {import('./types').Address} to @returns {Promise<ServiceError | null>} */
    const sendNow = (bytes, to) =>
      new Promise(resolve =>
        socket.send(asBuffer(bytes), undefined, undefined, to.port, to.host, error =>
          resolve(error ? toServiceError(error) : null),
        ),
      );

    return {
      async send(bytes, to) {
        if (!gate.isOpen()) return new ServiceError('failed', 'Already closed');
        return drain.track(bound.then(error => error ?? sendNow(bytes, to)).catch(toServiceError));
      },
      close: gate.close,
    };
  },
};
