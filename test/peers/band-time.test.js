import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { START_MS, chunksOf, createListener } from '../../core/receiver/fixtures/listener.js';
import { createRandom } from '../../core/simulation/random.js';
import { openRecording } from '../../system/recording.js';

const SLOT_SAMPLES = 15 * 12000;
/** The files of one set were recorded by one clock. */
const SETS = {
  'a busy band': ['ft8lib-20m-busy', /./],
  'a thin band': ['ft8lib-191111', /./],
  'web receivers': ['ft8lib-websdr', /test([4-9]|10)/],
};

function joined([name, pattern]) {
  assert.ok(process.env.HAMDIGI_RECORDINGS, 'set HAMDIGI_RECORDINGS to a folder of off-air recordings');
  const folder = join(process.env.HAMDIGI_RECORDINGS, name);
  const files = readdirSync(folder).filter(file => pattern.test(file));
  const audio = new Int16Array(files.length * SLOT_SAMPLES);
  files.sort().forEach((file, slot) => {
    audio.set(openRecording(join(folder, file)).read(0, SLOT_SAMPLES), slot * SLOT_SAMPLES);
  });
  return audio;
}

/** The recorder's clock had an error of its own: the median DT, less the 0.1 s that a punctual station shows. */
async function recordersErrorMs(t, audio) {
  const listener = await createListener(t, { mode: 'FT8' });
  await listener.play(chunksOf(audio, { chunkMs: 500 }));
  const dtsSec = listener.decodes().map(decode => decode.dtSec);
  return 1000 * dtsSec.sort((a, b) => a - b)[dtsSec.length >> 1] - 100;
}

for (const [name, set] of Object.entries(SETS)) {
  test(`off air, on ${name}: errors from -7 to +7 s are found within two slots, to 0.2 s`, async t => {
    const audio = joined(set);
    const ownMs = await recordersErrorMs(t, audio);
    const random = createRandom(1);
    for (let errorMs = -7000; errorMs <= 7000; errorMs += 1000) {
      const first = Math.floor(random.between(0, audio.length - 2 * SLOT_SAMPLES));
      const startMs = START_MS + first / 12 - ownMs + errorMs;
      const listener = await createListener(t, { mode: 'FT8', isClockKnown: false });
      await listener.play(chunksOf(audio.subarray(first, first + 2 * SLOT_SAMPLES), { startMs, chunkMs: 200 }));
      listener.receiver.close();

      const offersMs = listener.of('findings').map(findings => findings.clockErrorMs);
      const story = `${errorMs} ms off, from ${first / 12000} s: offered [${offersMs}]`;
      assert.equal(offersMs.length > 0, errorMs !== 0, story);
      assert.ok(
        offersMs.every(offerMs => offerMs !== null && Math.abs(offerMs - errorMs) <= 200),
        story,
      );
    }
  });
}
