import TcpSockets from 'react-native-tcp-socket';
import { asBuffer, asBytes } from './bytes';
import { createDrain } from './drain';
import { createGate } from './gate';
import { askForLocalNetwork } from './permissions';
import { toServiceError } from './serviceError';

/** Android connects and closes on two shared threads, so attempts that hang would hold up every other socket. */
const CONNECT_TIMEOUT_MS = 4000;

/** @type {import('./types').Services['tcp']} */
export const tcp = {
  open({ host, port, onOpen, onData, onClose }) {
    const socket = new TcpSockets.Socket();
    const drain = createDrain();
    // Android crashes when told to destroy a socket that its connecting thread has not yet registered.
    const gate = createGate(() => void connected.then(drain.done).then(() => socket.destroy()));
    const end = gate.end(onClose);

    /** Whether it connected. After an error the library has destroyed the socket by itself. @type {Promise<boolean>} */
    const connected = new Promise(resolve => {
      socket.on('connect', () => {
        socket.setNoDelay(true);
        resolve(true);
        gate.pass(onOpen)();
      });
      socket.on('error', error => (resolve(false), end(toServiceError(error))));
      socket.on('close', () => (resolve(false), end(null)));
    });
    socket.on('data', data => gate.pass(onData)(asBytes(/** @type {Uint8Array} */ (data))));
    const connect = () => void socket.connect({ host, port, connectTimeout: CONNECT_TIMEOUT_MS });
    askForLocalNetwork().then(connect, connect);

    /** @param {Uint8Array} bytes */
    const writeNow = bytes => new Promise(resolve => socket.write(asBuffer(bytes), undefined, resolve));

    return {
      write: gate.pass(bytes => {
        // Closed before it connected: the command is stale by now, and may be one that keys the radio.
        const isLate = socket.pending;
        const write = connected.then(isUp => isUp && (!isLate || gate.isOpen()) && writeNow(bytes));
        void drain.track(write.catch(error => end(toServiceError(error))));
      }),
      close: gate.close,
    };
  },
};
