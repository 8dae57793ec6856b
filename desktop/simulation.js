import { startCompanion } from '../companion/companion.js';
import { freeUdpPort } from './freePort.js';

/** Runs a companion with a simulated radio and band in this process, sending to the app over loopback. */
export async function startSimulation() {
  // A port of its own, so that the simulated band never mixes with a real companion's audio.
  const lanPort = await freeUdpPort();
  const { close } = await startCompanion(
    { phone: { host: '127.0.0.1', port: lanPort }, simulate: {} },
    { report: text => console.error(`Simulated band: ${text}`) },
  );
  return { lanPort, close };
}
