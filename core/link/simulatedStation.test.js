import assert from 'node:assert/strict';
import { test } from 'node:test';
import { watchEngine } from '../../test/support/watchedEngine.js';
import { START_MS } from '../receiver/fixtures/listener.js';
import { createReceiver } from '../receiver/receiver.js';
import { createLinkClient } from './client.js';
import { createSimulatedStation } from './simulatedStation.js';

for (const errorMs of [-3000, 3000, 3_600_000 + 5000]) {
  test(`the band keeps the app's time on a computer whose clock is off by ${errorMs} ms`, async t => {
    const { openEngine, settled } = watchEngine();
    let elapsedMs = 0;
    const [monotonic, now] = [() => elapsedMs, () => START_MS + elapsedMs];
    const [decodes, inFlight] = [[], []];
    const receiver = createReceiver({ openEngine, now, emit: event => decodes.push(...(event.decodes ?? [])) });
    receiver.configure({ mode: 'FT4', depth: 'fast' });
    const station = createSimulatedStation({ openEngine, monotonic, now: () => now() + errorMs, mode: 'FT4' });
    t.after(() => [station, receiver].forEach(part => part.close()));
    const client = createLinkClient({
      now,
      monotonic,
      send: bytes => inFlight.push(() => port.receive('app', bytes)),
      emit: event => event.type === 'audio' && receiver.pushAudio(event.chunk),
    });
    client.setMode('FT4');
    const port = station.attach({ send: (_, bytes) => inFlight.push(() => client.receive(bytes)) });
    port.join({ id: 'app', role: 'full', call: '' });

    for (; elapsedMs < 23_000; elapsedMs += 100) {
      [station, client, receiver].forEach(part => part.tick());
      await settled();
      while (inFlight.length) inFlight.shift()();
    }
    const settledDecodes = decodes.filter(({ slotStartMs }) => slotStartMs === START_MS + 15_000);
    assert.ok(settledDecodes.length >= 6, `${settledDecodes.length} decodes`);
    assert.ok(settledDecodes.every(({ dtSec }) => Math.abs(dtSec) < 0.8));
  });
}
