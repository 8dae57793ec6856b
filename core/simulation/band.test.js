import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tonesOf } from '../../test/support/signals.js';
import { watchEngine } from '../../test/support/watchedEngine.js';
import { MODES, MODE_NAMES, slotStartOf } from '../modes.js';
import { synthesize } from '../protocol/waveform.js';
import { START_MS } from '../receiver/fixtures/listener.js';
import { createReceiver } from '../receiver/receiver.js';
import { createSimulatedBand } from './band.js';

/** A band and a receiver on the real engine and a fake clock. */
async function tuneIn(t, { mode, startMs = START_MS, depth = 'fast', ...options }) {
  const { openEngine, settled } = watchEngine();
  const clock = { nowMs: startMs };
  const now = () => clock.nowMs;
  const [decodes, chunks] = [[], []];
  const receiver = createReceiver({ openEngine, now, emit: event => decodes.push(...(event.decodes ?? [])) });
  receiver.configure({ mode, depth });
  const onAudio = chunk => chunks.push(chunk) && receiver.pushAudio(chunk);
  const band = createSimulatedBand({ openEngine, now, mode, onAudio, ...options });
  t.after(() => [band, receiver].forEach(part => part.close()));
  await settled();

  async function run(ms) {
    for (const endMs = now() + ms; now() < endMs; await settled()) {
      clock.nowMs = Math.min(endMs, now() + 250);
      band.tick();
    }
  }
  const { slotMs, txStartMs } = MODES[mode];
  const sendTones = text =>
    band.hear({ mode, tones: tonesOf(text, mode), offsetHz: 1500, startMs: slotStartOf(mode, now()) + txStartMs });
  /** Runs through our slot and theirs, and gives what was sent to us in it. */
  async function replies() {
    const from = decodes.length;
    await run(2 * slotMs);
    return decodes.slice(from).filter(decode => decode.parts[0].to?.includes('G9ZZA'));
  }
  return { band, receiver, clock, decodes, chunks, run, sendTones, replies };
}

async function callingStation(air, mode) {
  await air.run(MODES[mode].slotMs);
  return air.decodes.findLast(decode => decode.parts[0].kind === 'cq').call;
}

for (const mode of MODE_NAMES) {
  test(`${mode}: decodes come within one slot of starting, at any time in the slot`, async t => {
    for (const share of [0.01, 0.6, 0.97]) {
      const air = await tuneIn(t, { mode, startMs: START_MS + Math.round(share * MODES[mode].slotMs) });
      await air.run(MODES[mode].slotMs);
      assert.ok(air.decodes.length >= 6 && air.decodes.every(decode => /ZZ/.test(decode.text)), `at ${share}`);
    }
  });

  test(`${mode}: a station answers our call, repeats when we are silent, and signs off`, async t => {
    const air = await tuneIn(t, { mode });
    const call = await callingStation(air, mode);
    air.sendTones(`${call} G9ZZA IO91`);
    const [report] = await air.replies();
    assert.match(report.text, new RegExp(`^G9ZZA ${call} [+-]\\d\\d$`));
    assert.deepEqual(
      (await air.replies()).map(decode => decode.text),
      [report.text],
    );
    air.sendTones(`${call} G9ZZA R-07`);
    assert.deepEqual(
      (await air.replies()).map(decode => decode.text),
      [`G9ZZA ${call} RR73`],
    );
  });
}

test('our CQ, streamed as 48 kHz audio, is answered', async t => {
  const air = await tuneIn(t, { mode: 'FT4' });
  await air.run(7500);
  const audio = synthesize({ tones: tonesOf('CQ G9ZZA IO91', 'FT4'), mode: 'FT4', offsetHz: 900, rateHz: 48000 });
  for (let first = 0; first < audio.length; first += 960) {
    air.band.hear({
      samples: audio.subarray(first, first + 960),
      rateHz: 48000,
      startMs: air.clock.nowMs + 300 + first / 48,
    });
  }
  const [answer] = await air.replies();
  assert.equal(answer.parts[0].kind, 'grid');
  air.sendTones(`${answer.call} G9ZZA -03`);
  assert.equal((await air.replies()).find(decode => decode.call === answer.call).parts[0].kind, 'rReport');
});

test('a station recognises its own call as a hash', async t => {
  const air = await tuneIn(t, { mode: 'FT2' });
  air.receiver.configure({ hints: { myCall: 'EA8/G9ZZA' } });
  const call = await callingStation(air, 'FT2');
  air.sendTones(`<${call}> EA8/G9ZZA`);
  assert.deepEqual(
    (await air.replies()).map(decode => decode.call),
    [call],
  );
});

test('nobody answers a transmission that was halted early, nor any on a deaf band', async t => {
  const [halted, deaf] = [await tuneIn(t, { mode: 'FT2' }), await tuneIn(t, { mode: 'FT2', deaf: true })];
  for (const air of [halted, deaf]) air.sendTones(`${await callingStation(air, 'FT2')} G9ZZA IO91`);
  await halted.run(800);
  halted.band.hush();
  assert.deepEqual([await halted.replies(), await deaf.replies()], [[], []]);
});

test('a busy band gives dozens of decodes a slot and does not clip', async t => {
  const air = await tuneIn(t, { mode: 'FT8', busy: true, depth: 'deep' });
  await air.run(15000);
  assert.ok(air.decodes.length >= 45, `${air.decodes.length}`);
  assert.ok(air.chunks.every(({ samples }) => samples.every(sample => Math.abs(sample) < 30000)));
});

test('the audio runs on unbroken through a change of mode, and starts afresh after a long sleep', async t => {
  const air = await tuneIn(t, { mode: 'FT8' });
  await air.run(5000);
  air.band.setMode('FT2');
  air.receiver.configure({ mode: 'FT2' });
  await air.run(6250);
  assert.ok(air.decodes.length >= 6 && air.decodes.every(decode => decode.mode === 'FT2'));
  assert.ok(
    air.chunks.every((chunk, index) => chunk.firstSample === 480 * index && chunk.captureMs === START_MS + 40 * index),
  );

  const before = air.chunks.length;
  air.clock.nowMs += 3600_000;
  await air.run(1000);
  assert.equal(air.chunks.length - before, 25);
});
