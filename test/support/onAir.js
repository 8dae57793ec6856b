import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { signalAt, TONE } from '../../core/link/fixtures/world.js';
import { startCompanion } from './companion.js';
import { startLinkApp } from './linkApp.js';
import { startDummyRig } from './rigctld.js';
import { startUdpProxy } from './udp.js';

/** The real companion between a link client and Hamlib's dummy radio. `start` is given its flags. */
export async function startStation(t, { before = () => {}, start = startCompanion } = {}) {
  const rig = await startDummyRig();
  await before(rig);
  const app = await startLinkApp(t);
  const proxy = await startUdpProxy(t, { appPort: app.port });
  const starting = start(t, ['--phone', proxy.address, '--simulate', '--rigctld', rig.address]);
  t.after(rig.close);
  const companion = await starting;
  await app.ready();
  return { rig, app, proxy, companion };
}

export const START = {
  digital: client => client.transmit(signalAt(Date.now() + 300, 'FT8')),
  tune: client => client.tune(TONE),
  voice: client => client.startVoice({ gain: 1 }),
};

/** The same, a second into a transmission. */
export async function startOnAir(t, { kind = 'digital', start } = {}) {
  const station = await startStation(t, { start });
  START[kind](station.app.client);
  await station.app.next('ptt', event => event.on);
  await sleep(1000);
  assert.ok(await station.rig.isKeyed(), 'renewals keep the radio keyed past the first lease');
  return station;
}
