import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ENCODINGS, buildWav, chunk } from './fixtures/build.js';
import { WavError, readWav } from './read.js';
import { writeWav } from './write.js';

const TONE = Array.from({ length: 200 }, (_, index) => 0.8 * Math.sin(index));
const scaled = gain => TONE.map(sample => gain * sample);

function assertHolds(bytes, expected = TONE, tolerance = 1e-4) {
  const { samples } = readWav(bytes);
  assert.equal(samples.length, expected.length);
  assert.ok(expected.every((sample, index) => Math.abs(sample - samples[index]) < tolerance));
}

for (const encoding of ENCODINGS) {
  test(`reads ${encoding} samples, with a plain or an extensible header`, () => {
    for (const extensible of [false, true]) {
      assertHolds(buildWav({ channels: [TONE], encoding, extensible }), TONE, encoding === 'u8' ? 0.02 : 1e-4);
    }
  });
}

test('skips other chunks on either side of the audio, also of odd length', () => {
  const extras = [chunk('LIST', Buffer.from('INFOabc')), chunk('bext', Buffer.alloc(602))];
  assertHolds(buildWav({ channels: [TONE], before: extras, after: extras }));
});

test('takes the channel that carries the radio', () => {
  assertHolds(buildWav({ channels: [TONE, scaled(-1.2)] }));
  assertHolds(buildWav({ channels: [scaled(0.01), TONE] }));
  assertHolds(buildWav({ channels: [TONE.map(() => 0.9), TONE] }));
});

test('takes the rest of the file when the recorder never filled in the size', () => {
  for (const dataSize of [0, 0x7ffff000, 0x7fffffff, 0x80000000, 0xffffffff]) {
    const bytes = buildWav({ channels: [TONE], dataSize });
    assertHolds(bytes);
    assert.equal(readWav(bytes).truncated, false);
  }
});

test('a truncated file gives its whole samples, and says that it is truncated', () => {
  const bytes = buildWav({ channels: [TONE] }).subarray(0, 44 + 101);
  assertHolds(bytes, TONE.slice(0, 50));
  assert.equal(readWav(bytes).truncated, true);
});

test('what cannot be read is refused with its cause', () => {
  const good = buildWav({ channels: [TONE] });
  for (const [bytes, cause] of [
    [new Uint8Array(0), /is empty/],
    [Buffer.from('ID3\x04 and so on, an MP3 file'), /not a WAV/],
    [Buffer.from('RIFF....AVI LIST'), /not a WAV/],
    [good.subarray(0, 30), /cut off/],
    [good.subarray(0, 44), /no audio/],
    [buildWav({ channels: [TONE], code: 0x55 }), /compressed/],
    [buildWav({ channels: [TONE], rateHz: 192000 }), /192000 Hz/],
  ]) {
    assert.throws(() => readWav(bytes), cause);
  }
});

test('a damaged file is read or refused, and never crashes the reader', () => {
  const good = buildWav({ channels: [TONE, TONE], encoding: 'i24', extensible: true });
  const damage = fc.array(fc.tuple(fc.nat(70), fc.constantFrom(0, 1, 2, 3, 127, 254, 255)), { maxLength: 6 });
  fc.assert(
    fc.property(damage, fc.nat(good.length), (changes, length) => {
      const bytes = Uint8Array.from(good);
      for (const [at, value] of changes) bytes[at] = value;
      try {
        assert.ok(readWav(bytes.subarray(0, length)).samples.length <= length);
      } catch (error) {
        if (!(error instanceof WavError)) throw error;
      }
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test('writes the plain 16-bit form, and clips what is too loud', () => {
  const written = writeWav({ samples: Float32Array.of(0, 0.5, -1, 3), rateHz: 48000 });
  assert.deepEqual(Buffer.from(written), buildWav({ channels: [[0, 0.5, -1, 1]], rateHz: 48000 }));
});

test('a float that is no number is silence, and does not make its channel the radio’s', () => {
  for (const broken of [NaN, Infinity, 1e300]) {
    assertHolds(buildWav({ channels: [scaled(0).with(7, broken), TONE], encoding: 'f64' }));
    assertHolds(buildWav({ channels: [TONE.with(7, broken)], encoding: 'f32' }), TONE.with(7, 0));
  }
});
