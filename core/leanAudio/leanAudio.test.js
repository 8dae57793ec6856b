import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createRandom } from '../simulation/random.js';
import { packLeanAudio } from './pack.js';
import { createLeanEncoder, unpackLeanAudio } from './index.js';

const SEEDED = { seed: 4, numRuns: 300 };
const roundTrip = samples => unpackLeanAudio(packLeanAudio(samples));
const stepOf = block => (block[2] << 8) | block[3];
const tone = (hz, peak, sec) => peak * Math.sin(2 * Math.PI * hz * sec);
const clip = value => Math.max(-32768, Math.min(32767, Math.round(value)));
const record = (count, rateHz, valueAt) => Int16Array.from({ length: count }, (_, i) => clip(valueAt(i / rateHz)));

function gaussian(seed) {
  const random = createRandom(seed);
  return rms => rms * random.gaussian();
}

/** Five seconds in blocks: the rate, and the power of what the coding added. */
function measure(valueAt) {
  const samples = record(40_000, 8000, valueAt);
  let bytes = 0;
  let errorEnergy = 0;
  for (let at = 0; at < samples.length; at += 800) {
    const block = packLeanAudio(samples.subarray(at, at + 800));
    bytes += block.length;
    unpackLeanAudio(block).forEach((sample, i) => (errorEnergy += (sample - samples[at + i]) ** 2));
  }
  return { kbitPerSec: (8 * bytes) / 5000, errorPower: errorEnergy / samples.length };
}

test('any block comes back within one step, at its own length', () => {
  const extremes = fc.array(fc.constantFrom(-32768, 0, 0, 0, 32767), { minLength: 1, maxLength: 900, size: 'max' });
  const blocks = fc.oneof(
    fc.int16Array({ minLength: 1, maxLength: 1600, size: 'max' }),
    extremes.map(a => Int16Array.from(a)),
  );
  const property = fc.property(blocks, samples => {
    const block = packLeanAudio(samples);
    const restored = unpackLeanAudio(block);
    assert.equal(restored.length, samples.length);
    assert.ok(restored.every((sample, i) => Math.abs(sample - samples[i]) <= stepOf(block) / 2));
  });
  fc.assert(property, SEEDED);
});

const twelveSignals = sec => [...Array(12).keys()].reduce((sum, n) => sum + tone(400 + 67 * n, 1500, sec + n), 0);

// A crowd of signals makes the floor read high.
for (const [name, noiseRms, signalAt, minMarginDb, maxKbitPerSec] of [
  ['a quiet band', 30, () => 0, 17, 28],
  ['a loud band', 5000, () => 0, 17, 28],
  ['one signal 55 dB over the noise', 30, sec => tone(1234, 24_000, sec), 16.5, 34],
  ['twelve strong signals', 50, twelveSignals, 15, 43],
]) {
  test(`coding noise stays ${minMarginDb} dB below the noise of ${name}`, () => {
    const noise = gaussian(1);
    const { kbitPerSec, errorPower } = measure(sec => noise(noiseRms) + signalAt(sec));
    const marginDb = 10 * Math.log10(noiseRms ** 2 / errorPower);
    assert.ok(marginDb > minMarginDb, `${marginDb} dB`);
    assert.ok(kbitPerSec < maxKbitPerSec, `${kbitPerSec} kbit/s`);
  });
}

test("a band behind a radio's steep filter costs less than one that fills the spectrum", () => {
  const random = createRandom(5);
  const parts = Array.from({ length: 300 }, () => [random.between(250, 2750), random.between(0, 1)]);
  const { kbitPerSec } = measure(sec => parts.reduce((sum, [hz, lateSec]) => sum + tone(hz, 200, sec + lateSec), 0));
  assert.ok(kbitPerSec < 23, `${kbitPerSec} kbit/s`);
});

test('a voice-like sound keeps 35 dB of signal over coding noise', () => {
  const noise = gaussian(2);
  const harmonics = sec => [...Array(20).keys()].reduce((sum, n) => sum + tone(130 * (n + 1), 6000 / (n + 1), sec), 0);
  const { kbitPerSec, errorPower } = measure(sec => harmonics(sec) * Math.sin(9 * sec) ** 2 + noise(100));
  assert.ok(10 * Math.log10(3300 ** 2 / errorPower) > 35);
  assert.ok(kbitPerSec < 44);
});

test('silence costs seven bytes and stays exact', () => {
  assert.equal(packLeanAudio(new Int16Array(800)).length, 7);
  assert.deepEqual(roundTrip(new Int16Array(800)), new Int16Array(800));
});

test('clipped audio still reads as clipped', () => {
  const noise = gaussian(3);
  const samples = record(800, 8000, () => noise(20_000));
  const restored = roundTrip(samples);
  assert.ok(samples.includes(32767) && samples.every((sample, i) => sample < 32767 || restored[i] === 32767));
});

test('a cut, lengthened, damaged or random block never throws', () => {
  const noise = gaussian(4);
  const block = packLeanAudio(record(800, 8000, sec => noise(100) + tone(700, 5000, sec)));
  for (let length = 0; length < block.length; length++) assert.equal(unpackLeanAudio(block.subarray(0, length)), null);
  assert.equal(unpackLeanAudio(Uint8Array.of(...block, 0)), null);
  const damaged = fc.tuple(fc.nat(40), fc.nat(255)).map(([at, value]) => block.with(at, value));
  const property = fc.property(fc.oneof(damaged, fc.uint8Array({ maxLength: 600, size: 'max' })), bytes => {
    assert.ok((unpackLeanAudio(bytes)?.length ?? 0) <= 1600);
  });
  fc.assert(property, { ...SEEDED, numRuns: 2000 });
});

test('every sample keeps its capture time, whatever the rate, the chunks and the gaps', () => {
  const START_MS = 1_700_000_000_000;
  const chunks = fc.array(
    fc.record({ count: fc.integer({ min: 1, max: 9000 }), lost: fc.constantFrom(0, 0, 0, 333) }),
    {
      minLength: 4,
    },
  );
  const property = fc.property(
    fc.constantFrom(8000, 12_000, 44_100, 48_000),
    fc.nat(1e9),
    chunks,
    (rateHz, first, plan) => {
      const soundAt = sec => tone(310, 8000, sec) + tone(3170, 8000, sec);
      const encoder = createLeanEncoder();
      let firstSample = first;
      let nextOutput = -1;
      let runStart = 0;
      for (const { count, lost } of plan) {
        firstSample += lost;
        const samples = record(count, rateHz, sec => soundAt(sec + firstSample / rateHz));
        const captureMs = START_MS + (1000 * firstSample) / rateHz;
        for (const block of encoder.push({ streamId: 7, firstSample, rateHz, samples, captureMs })) {
          assert.ok(Math.abs(block.captureMs - START_MS - block.firstSample / 8) < 0.001);
          assert.ok(block.firstSample >= nextOutput);
          if (block.firstSample !== nextOutput) runStart = block.firstSample;
          const restored = unpackLeanAudio(block.payload);
          nextOutput = block.firstSample + restored.length;
          // The filter needs 20 samples to fill. An error of one sample would be thousands here.
          const isRight = (sample, n) =>
            n < runStart + 20 || Math.abs(sample - soundAt(n / 8000)) < 8 + stepOf(block.payload);
          assert.ok(restored.every((sample, i) => isRight(sample, block.firstSample + i)));
        }
        firstSample += count;
      }
    },
  );
  fc.assert(property, { ...SEEDED, numRuns: 40 });
});

test('a strong signal above the band does not fold into it', () => {
  const samples = record(2400, 12_000, sec => tone(5000, 30_000, sec));
  const [block] = createLeanEncoder().push({ streamId: 1, firstSample: 0, rateHz: 12_000, samples, captureMs: 0 });
  assert.ok(
    unpackLeanAudio(block.payload)
      .subarray(40)
      .every(sample => Math.abs(sample) < 10),
  );
});
