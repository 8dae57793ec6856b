import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MODES, MODE_NAMES } from '../../core/modes.js';
import { synthesize } from '../../core/protocol/waveform.js';
import { ROW_FLOOR, ROW_STEPS_PER_DB } from '../../core/receiver/engine.js';
import { makeAudio, tonesOf } from '../../test/support/signals.js';
import { openEngine } from './index.js';

async function open(t, onEvent = () => {}) {
  const engine = await openEngine(onEvent);
  t.after(engine.close);
  return engine;
}

const median = values => values.toSorted((a, b) => a - b)[values.length >> 1];
const sine = (hz, rateHz, amplitude) =>
  Float32Array.from({ length: rateHz }, (_, index) => amplitude * Math.sin((2 * Math.PI * hz * index) / rateHz));
const noise = (rateHz = 12000) => makeAudio({ mode: 'FT8', signals: [], rateHz, durationMs: 1000 });
const sum = (a, b) => a.map((sample, index) => sample + b[index]);

async function measure(t, samples, rateHz = 12000) {
  const engine = await open(t);
  engine.writeAudio({ origin: 0, rateHz, firstSample: 0, samples });
  return engine.measure({ endPosition: 9000 });
}

test('the noise floor has the same byte at any audio level, and silence is black', async t => {
  for (const gain of [0.001, 1, 30]) {
    const { bins } = await measure(
      t,
      noise().map(sample => gain * sample),
    );
    assert.ok(Math.abs(median(bins) - ROW_FLOOR) <= ROW_STEPS_PER_DB, `${median(bins)}`);
  }
  assert.ok((await measure(t, new Float32Array(12000))).bins.every(bin => bin === 0));
});

for (const rateHz of [8000, 11025, 12000, 22050, 44100, 44101, 48000, 96000, 192000, 384000]) {
  test(`a tone sampled at ${rateHz} Hz shows at its frequency, with no alias or image`, async t => {
    const outOfBand = sine(10_500, rateHz, rateHz > 22000 ? 0.1 : 0);
    const { bins, maxHz } = await measure(t, sum(sine(3000, rateHz, 0.1), outOfBand), rateHz);
    const hzOf = bin => ((bin + 0.5) * maxHz) / bins.length;
    assert.ok(Math.abs(hzOf(median([...bins.keys()].filter(bin => bins[bin] === 255))) - 3000) < 6);
    assert.ok(
      bins.every((value, bin) => Math.abs(hzOf(bin) - 3000) < 100 || value < ROW_FLOOR),
      'the rest is 70 dB down',
    );
  });
}

test('the order of the pieces makes no difference to the audio', async t => {
  const samples = noise(44100);
  const expected = (await measure(t, samples, 44100)).bins;
  const starts = Array.from({ length: 100 }, (_, index) => 441 * index);
  const orders = fc.sample(fc.shuffledSubarray(starts, { minLength: 100 }), { seed: 1, numRuns: 5 });
  for (const order of orders) {
    const engine = await open(t);
    for (const firstSample of order) {
      engine.writeAudio({
        origin: 0,
        rateHz: 44100,
        firstSample,
        samples: samples.subarray(firstSample, firstSample + 441),
      });
    }
    assert.deepEqual((await engine.measure({ endPosition: 9000 })).bins, expected);
  }
});

test('old audio never shows through a gap', async t => {
  const engine = await open(t);
  for (const second of Array(50).keys())
    engine.writeAudio({ origin: 0, rateHz: 12000, firstSample: 12000 * second, samples: noise() });
  engine.writeAudio({ origin: 0, rateHz: 12000, firstSample: 12000 * 60, samples: noise() });
  for (const second of [2, 55, 70])
    assert.equal(Math.max(...(await engine.measure({ endPosition: 12000 * second })).bins), 0);
});

test('the level tells clipping from loud audio, and ignores samples that are not numbers', async t => {
  const loud = await measure(t, sine(1000, 12000, 0.9).fill(NaN, 10, 12).fill(Infinity, 20, 21));
  assert.deepEqual([loud.rms.toFixed(2), loud.peak.toFixed(2), loud.clipped], ['0.64', '0.90', false]);
  const flattened = new Int16Array(sine(1000, 48000, 40000).map(sample => Math.max(-32768, Math.min(32767, sample))));
  assert.equal((await measure(t, flattened, 48000)).clipped, true);
});

for (const mode of MODE_NAMES) {
  test(`${mode}: the mixer's waveform is the transmitter's, however the audio is cut`, async t => {
    const engine = await open(t);
    const signal = { mode, tones: tonesOf('CQ K0ZZB EN34', mode), offsetHz: 1234.5, amplitude: 0.5 };
    const expected = synthesize({ ...signal, rateHz: 12000 });
    const rendered = await engine.render(signal);
    assert.equal(rendered.length, expected.length);
    const errorEnergy = expected.reduce((total, sample, index) => total + (rendered[index] / 16383.5 - sample) ** 2, 0);
    assert.ok(Math.sqrt(errorEnergy / expected.length) < 0.02, `${Math.sqrt(errorEnergy / expected.length)}`);

    const count = 12 * MODES[mode].slotMs;
    const mixIn = async pieces => {
      engine.addSignal({ ...signal, position: 1001, fadeDb: 3, fadeHz: 0.2, fadePhase: 0 });
      const size = count / pieces;
      const parts = Array.from({ length: pieces }, (_, piece) =>
        engine.mix({ position: piece * size, count: size, noiseRms: 0.01, seed: 4 }),
      );
      return (await Promise.all(parts)).flatMap(part => [...part]);
    };
    assert.deepEqual(await mixIn(72), await mixIn(1));
  });
}

test('a decode job hands over its finds before it ends, and stops for its budget or a cancel', async t => {
  const events = [];
  const engine = await open(t, event => events.push(event));
  const samples = makeAudio({ mode: 'FT8', signals: [{ text: 'CQ K0ZZB EN34' }] });
  engine.writeAudio({ origin: 500_000, rateHz: 12000, firstSample: 0, samples });
  const job = { mode: 'FT8', depth: 'deep', position: 500_000, from: 0, to: 180_000, priors: new Uint8Array(0) };

  assert.equal((await engine.decode({ ...job, jobId: 1 })).cut, false);
  assert.deepEqual(
    events.map(({ jobId, offsetHz }) => [jobId, Math.round(offsetHz)]),
    [[1, 1500]],
  );
  assert.equal((await engine.decode({ ...job, jobId: 2, budgetMs: 0 })).cut, true);
  const queued = Array.from({ length: 20 }, (_, index) => engine.decode({ ...job, jobId: 3 + index }));
  engine.cancel({ jobId: 22 });
  assert.equal((await queued.at(-1)).cut, true);
  assert.equal((await engine.decode({ ...job, jobId: 23 })).cut, false);

  engine.decode({ ...job, jobId: 24 });
  engine.close();
});

test('a call that makes no sense is refused with the field, and the engine goes on', async t => {
  const engine = await open(t);
  const audio = { origin: 0, rateHz: 12000, firstSample: 0, samples: noise() };
  assert.throws(() => engine.writeAudio({ ...audio, rateHz: 100 }), /rateHz is out of range/);
  assert.throws(() => engine.writeAudio({ ...audio, origin: NaN }), /origin is out of range/);
  await assert.rejects(engine.measure({}), /lacks endPosition/);
  await assert.rejects(engine.mix({ position: 0, count: 1e12, noiseRms: 0, seed: 0 }), /count/);
  await assert.rejects(
    engine.render({ mode: 'FT4', tones: new Uint8Array(103).fill(7), offsetHz: 0, amplitude: 1 }),
    /tones/,
  );
  assert.equal((await engine.mix({ position: 0, count: 10, noiseRms: 0, seed: 0 })).length, 10);
});
