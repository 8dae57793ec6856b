import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ENCODINGS, buildWav, chunk } from './fixtures/build.js';
import { WavError, openWav, readWav } from './read.js';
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

test('reads on where the header stops short of the audio', () => {
  for (const dataSize of [2, 100, 391]) assertHolds(buildWav({ channels: [TONE], dataSize }));
  const likeAChunk = [...TONE.slice(0, 50), ...new Int16Array(Uint8Array.from(chunk('LIST', Buffer.alloc(4))).buffer)]
    .map((value, index) => (index < 50 ? value : value / 32767))
    .concat(TONE);
  assertHolds(buildWav({ channels: [likeAChunk], dataSize: 100 }), likeAChunk);
});

test('reads a file past 4 GB, whose size has wrapped around', () => {
  const header = buildWav({ channels: [[]], dataSize: 24_000_000 });
  const sizeBytes = header.length + 2 ** 32 + 24_000_000;
  const readBytes = (offset, length) =>
    offset < header.length ? header.subarray(offset, offset + length) : new Uint8Array(length).fill(1);
  const wav = openWav(readBytes, sizeBytes);
  assert.equal(wav.frameCount, 2 ** 31 + 12_000_000);
  assert.deepEqual([...wav.read(wav.frameCount - 2, 5, 0)], [257, 257]);
});

test('tags after the audio are not read as audio', () => {
  const id3v2 = Buffer.concat([Buffer.from('ID3\x03\0\0'), Buffer.alloc(900, 7)]);
  const id3v1 = Buffer.from('TAG'.padEnd(128));
  const cue = chunk('cue ', Buffer.alloc(4));
  const unpadded = chunk('LIST', Buffer.from('INFO1')).subarray(0, -1);
  for (const after of [[id3v2], [id3v1], [unpadded], [unpadded, cue], [cue, id3v1]]) {
    assertHolds(buildWav({ channels: [TONE], after }));
  }
});

test('a stream gives what a file gives, in pieces of any length', () => {
  const file = fc.record({
    encoding: fc.constantFrom(...ENCODINGS),
    dataSize: fc.constantFrom(undefined, 0, 24, 100_000, 0xffffffff),
    after: fc.constantFrom([], [chunk('LIST', Buffer.from('INFO1'))]),
  });
  fc.assert(
    fc.property(file, fc.integer({ min: 1, max: 300 }), (options, count) => {
      const bytes = buildWav({ channels: [TONE, TONE], ...options });
      const stream = openWav((offset, length) => bytes.subarray(offset, offset + length), Infinity);
      const samples = [];
      while (samples.length < stream.frameCount) samples.push(...stream.read(samples.length, count, 0));
      const whole = readWav(bytes);
      assert.deepEqual([samples, stream.truncated], [[...whole.samples], whole.truncated]);
    }),
    { seed: 1, numRuns: 300 },
  );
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
    [buildWav({ channels: [TONE], rateHz: 768000 }), /768000 Hz.*6000 and 384000/],
    [buildWav({ channels: [TONE], rateHz: 4000 }), /4000 Hz/],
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
