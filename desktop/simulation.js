import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { startCompanion } from '../companion/companion.js';

/** A port of its own, so that the simulated band never mixes with a real companion's audio. */
async function findFreePort() {
  const socket = createSocket('udp4').bind(0, '127.0.0.1');
  await once(socket, 'listening');
  const { port } = socket.address();
  await once(socket.close(), 'close');
  return port;
}

/** Runs a companion with a simulated radio and band in this process, sending to the app over loopback. */
export async function startSimulation() {
  const lanPort = await findFreePort();
  const { close } = await startCompanion(
    { phone: { host: '127.0.0.1', port: lanPort }, simulate: {} },
    { report: text => console.error(`Simulated band: ${text}`) },
  );
  return { lanPort, close };
}
