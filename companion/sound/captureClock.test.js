import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRandom } from '../../core/simulation/random.js';
import { createCaptureClock } from './captureClock.js';

test('a sound card 100 ppm off is followed for an hour, through jitter and stalls', () => {
  for (const chunkMs of [40.004, 39.996]) {
    const clock = createCaptureClock(12000);
    const random = createRandom(1);
    let busyUntilMs = 0;
    for (let chunk = 0; chunk < 90_000; chunk++) {
      const endMs = (chunk + 1) * chunkMs;
      if (chunk % 5000 === 4000) busyUntilMs = endMs + 1500;
      const { firstSample, captureMs, slipped } = clock.date(480, Math.max(busyUntilMs, endMs + random.between(0, 30)));
      assert.ok(firstSample === 480 * chunk && !slipped);
      if (chunk > 250) assert.ok(Math.abs(captureMs - chunk * chunkMs) < 3, `chunk ${chunk}`);
    }
  }
});

test('samples that the driver dropped are noticed within a second', () => {
  const clock = createCaptureClock(12000);
  const slips = Array.from(
    { length: 200 },
    (_, chunk) => clock.date(480, 40 * chunk + (chunk < 100 ? 0 : 200)).slipped,
  );
  assert.equal(slips.indexOf(true), 124);
});
