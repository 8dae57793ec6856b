import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { UserError } from '../system/userError.js';
import { createRigctldSession } from '../core/cat/rigctldServer.js';

/** @import { AddressInfo, Socket } from 'node:net' */
/** @import { Address } from '../core/address.js' */
/** @import { Station } from '../core/link/station.js' */

const PEER_ID = 'phone';
/** An app that vanished leaves its connection open. The oldest makes room, so it never blocks a new one. */
const MAX_CAT_CONNECTIONS = 8;

/** @param {NodeJS.ErrnoException} error @param {number} port */
const describeListenError = (error, port) =>
  error.code === 'EADDRINUSE'
    ? `CAT port ${port} is in use, perhaps by rigctld or another companion. Stop that program or choose another --cat-port.`
    : `CAT port ${port} cannot be opened: ${error.message}`;

/**
 * Serves one phone on the local network: the link over UDP, and the rigctld protocol over TCP. Anything from another
 * address is dropped unread.
 * @param {object} options
 * @param {Station} options.station
 * @param {Address} options.phone
 * @param {string} options.call
 * @param {(host: string) => void} options.onStranger
 */
export async function serveLan({ station, phone: firstPhone, call, onStranger }) {
  let phone = firstPhone;
  // A phone on this computer, such as the desktop version, is no reason to open a port to the network.
  const localHost = phone.host.startsWith('127.') ? '127.0.0.1' : '0.0.0.0';
  const udp = createSocket('udp4');
  await once(udp.bind(0, localHost), 'listening');
  // A phone that is switched off or out of range makes sends fail, and the status line shows that already.
  udp.on('error', () => {});

  const port = station.attach({ send: (_, bytes) => udp.send(bytes, phone.port, phone.host) });
  const join = () => port.join({ id: PEER_ID, role: 'owner', call });
  let rig = join();
  udp.on('message', (bytes, from) => {
    if (from.address === phone.host) port.receive(PEER_ID, bytes);
  });

  /** @type {Set<Socket>} */
  const connections = new Set();
  const tcp = createServer({ noDelay: true }, socket => {
    socket.on('error', () => socket.destroy());
    if (socket.remoteAddress !== phone.host) {
      if (socket.remoteAddress) onStranger(socket.remoteAddress);
      return void socket.destroy();
    }
    if (connections.size >= MAX_CAT_CONNECTIONS) [...connections][0].destroy();
    connections.add(socket);
    const session = createRigctldSession({
      rig,
      // A client that sends and never reads must not fill our memory.
      write: text => void (socket.write(text) || socket.destroy()),
      hangUp: () => socket.destroySoon(),
    });
    socket.setEncoding('latin1').on('data', session.receive);
    socket.on('close', () => {
      connections.delete(socket);
      session.ended();
    });
  });
  const hangUpAll = () => connections.forEach(socket => socket.destroy());

  return {
    /** @param {number} catPort @returns {Promise<number>} The port, which the system picks for 0. */
    async listenForCat(catPort) {
      await once(tcp.listen(catPort, localHost), 'listening').catch(error => {
        throw new UserError(describeListenError(error, catPort));
      });
      return /** @type {AddressInfo} */ (tcp.address()).port;
    },

    /** Ends whatever the old phone has on the air. @param {Address} next */
    switchTo(next) {
      hangUpAll();
      port.leave(PEER_ID);
      phone = next;
      rig = join();
    },

    async close() {
      port.close();
      hangUpAll();
      tcp.close();
      await once(udp.close(), 'close');
    },
  };
}
