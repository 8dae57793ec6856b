import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { levelDbOf } from '../../core/link/pcm.js';
import { startSoundCard } from '../support/pulse.js';

/** Plays 1 kHz and goes over to 2 kHz, then to 9 kHz, which the link's rate cannot hold. Prints what it records. */
const exercise = name => `
  import { setTimeout as sleep } from 'node:timers/promises';
  import { startCapture } from './companion/sound/capture.js';
  import { driver } from './companion/sound/drivers/${name}.js';
  import { createPlayback } from './companion/sound/playback.js';
  import { steadyNow } from './companion/clock.js';
  const { inputs, outputs } = driver.list();
  const onStatus = problem => problem && console.error(problem);
  let latest;
  const playback = createPlayback({ driver, device: outputs.find(({ name }) => name === 'Rig TX'), onStatus });
  const capture = startCapture({
    driver, device: inputs.find(({ name }) => name === 'Rig RX'), onStatus, onAudio: chunk => (latest = chunk.samples),
  });
  setInterval(() => [playback, capture].forEach(part => part.tick()), 10);
  const startMs = steadyNow();
  for (const offsetHz of [1000, 2000, 9000]) {
    playback.stop();
    playback.playCarrier({ offsetHz, gain: 0.1, startMs });
    await sleep(offsetHz === 1000 ? 2000 : 500);
    console.log(JSON.stringify([...latest]));
  }
  process.exit();
`;

const pitchOf = samples =>
  (12000 * samples.filter((sample, at) => sample >= 0 && samples[at - 1] < 0).length) / samples.length;

for (const name of ['alsa', 'decibri']) {
  test(`the ${name} driver drops its queue for a new signal, and folds nothing into the band`, async t => {
    const { env, record } = await startSoundCard(t);
    await record();
    const options = { env: { ...process.env, ...env }, cwd: new URL('../..', import.meta.url) };
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--input-type=module', '-e', exercise(name)],
      options,
    );
    const [first, second, third] = stdout.trim().split('\n').map(JSON.parse);
    assert.deepEqual([first, second].map(levelDbOf), [-23, -23]);
    assert.deepEqual(
      [first, second].map(samples => Math.round(pitchOf(samples) / 100) * 100),
      [1000, 2000],
    );
    assert.ok(levelDbOf(third) < -80, `${levelDbOf(third)} dB`);
  });
}
