import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { decodePacket } from '../../core/link/packets.js';
import { createRandom } from '../../core/simulation/random.js';

export { freeUdpPort } from '../../desktop/freePort.js';

const HOST = '127.0.0.1';

export async function bindUdp({ host = HOST, port = 0 } = {}) {
  const socket = createSocket('udp4').bind(port, host);
  await once(socket, 'listening');
  return socket;
}

/**
 * A bad network between a station and an app that listens on `appPort`, until the test ends. Give the station the
 * proxy's `address` as its phone. These properties can be changed at any time:
 *
 * - `delayMs` one way, plus up to `jitterMs`, which also reorders
 * - `loss`, from 0 to 1
 * - `blackHole`: nothing passes, not even what is already on its way
 * - `drop(packet, toward)`: true to lose a decoded packet; `toward` is 'app' or 'station'
 */
export async function startUdpProxy(t, { appPort, seed = 1, ...conditions }) {
  const socket = await bindUdp();
  const { port } = socket.address();
  const random = createRandom(seed);
  const proxy = { port, address: `${HOST}:${port}`, delayMs: 0, jitterMs: 0, loss: 0, blackHole: false };
  Object.assign(proxy, { drop: () => false }, conditions);
  let isOpen = true;

  socket.on('message', (bytes, from) => {
    const toward = from.port === appPort ? 'station' : 'app';
    if (toward === 'app') proxy.stationPort = from.port;
    if (!proxy.stationPort || proxy.blackHole || random.between(0, 1) < proxy.loss) return;
    if (proxy.drop(decodePacket(bytes) ?? {}, toward)) return;
    const forward = () => {
      if (isOpen && !proxy.blackHole) socket.send(bytes, toward === 'app' ? appPort : proxy.stationPort, HOST);
    };
    const waitMs = proxy.delayMs + random.between(0, proxy.jitterMs);
    if (waitMs) setTimeout(forward, waitMs).unref();
    else forward();
  });
  t.after(() => {
    isOpen = false;
    socket.close();
  });
  return proxy;
}
