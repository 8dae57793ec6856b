import { background } from './background';
import { createDrain } from './drain';
import { createGate } from './gate';
import { askForLocalNetwork } from './permissions';
import { ServiceError, toServiceError } from './serviceError';
import { afterTimeout } from './time';
import { bindPort } from './udpPort';

/** Long enough to look a name up. */
const SEND_LIMIT_MS = 5000;

/**
 * iOS closes a socket at any error and when it suspends the app, and the library reports neither that nor the send
 * that was under way. So the native socket is replaced, on the same port, after either sign.
 * @param {import('./types').Watched<boolean>} onScreen
 * @returns {import('./types').Services['udp']}
 */
export function createUdp(onScreen) {
  /** By port, the sockets that are not quite closed yet. @type {Map<number, Promise<unknown>>} */
  const closing = new Map();

  return {
    open({ port = 0, onOpen, onMessage, onClose }) {
      const drain = createDrain();
      const gate = createGate(() => {
        stopWatching();
        const closed = bound.then(socket => drain.done().then(socket.close)).catch(() => {});
        if (port) closing.set(port, closed);
      });
      const deliver = gate.pass(onMessage);
      /** @param {unknown} cause */
      const fail = cause => gate.end(onClose)(toServiceError(cause));

      let bound = Promise.all([askForLocalNetwork(), closing.get(port)]).then(([isAllowed]) => {
        // Only the LAN link listens on a fixed port. It would wait for ever, with nothing to say why.
        if (port && !isAllowed) throw new ServiceError('permissionDenied', 'Local network access is not allowed');
        return bindPort(port, deliver);
      });
      bound.then(() => gate.pass(onOpen)(), fail);

      const replace = gate.pass(() => {
        bound = bound.then(socket => socket.close().then(() => bindPort(socket.port, deliver)));
        bound.catch(fail);
      });
      const stopWatching = onScreen.subscribe(isBack => isBack && !background.keepsRunning && replace());

      /** @type {import('./types').UdpSocket['send']} */
      async function sendInTime(bytes, to) {
        const used = bound;
        const socket = await used;
        return new Promise((resolve, reject) => {
          const cancelLimit = afterTimeout(SEND_LIMIT_MS, () => {
            if (bound === used) replace();
            resolve(new ServiceError('timeout'));
          });
          socket
            .send(bytes, to)
            .then(() => resolve(null), reject)
            .then(cancelLimit);
        });
      }

      return {
        async send(bytes, to) {
          if (!gate.isOpen()) return new ServiceError('failed', 'Already closed');
          return drain.track(sendInTime(bytes, to).catch(toServiceError));
        },
        close: gate.close,
      };
    },
  };
}
