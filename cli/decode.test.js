import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { chunksOf, createListener } from '../core/receiver/fixtures/listener.js';
import { buildWav, chunk } from '../core/wav/fixtures/build.js';
import { writeWav } from '../core/wav/write.js';
import { openEngine } from '../engine/node/index.js';
import { jsonLines, runHamdigi, scratchFolder } from '../test/support/cli.js';
import { makeAudio, toPcm } from '../test/support/signals.js';

const CQ = 'CQ K0ZZB EN34';
const ONE = [{ text: CQ, offsetHz: 1512, dtSec: 0.2, snrDb: -10 }];
const wavOf = (options, rateHz = 12000) => writeWav({ samples: makeAudio({ rateHz, ...options }), rateHz });

// So that no test below sees the compiler's progress line.
before(async () => (await openEngine(() => {})).close());

/** Runs in a folder that holds `files`, with those as the last arguments. */
async function decode(t, args, files) {
  const cwd = scratchFolder(t);
  for (const [name, bytes] of Object.entries(files)) if (bytes) writeFileSync(join(cwd, name), bytes);
  return runHamdigi(['decode', ...args.split(' '), ...Object.keys(files)], { cwd });
}

test('prints a line of JSON for each decode, with the file as it was given', async t => {
  const { status, stdout, stderr } = await decode(t, '--mode ft8 --depth normal --json', {
    './a b.wav': wavOf({ mode: 'FT8', signals: ONE }),
  });
  const [{ snrDb, ...rest }, ...others] = jsonLines(stdout);
  assert.deepEqual([status, stderr, others], [0, '', []]);
  assert.deepEqual(rest, { file: './a b.wav', dtSec: 0.2, offsetHz: 1512, message: CQ });
  assert.ok(Math.abs(snrDb + 10) <= 1);
});

test('prints a table by default, with the time of each slot in a long recording', async t => {
  const signals = [0, 2, 9].map(slot => ({ ...ONE[0], dtSec: 0.2 + 7.5 * slot }));
  const { stdout } = await decode(t, '--mode FT4', {
    'long.wav': wavOf({ mode: 'FT4', signals, durationMs: 74_000 }, 8000),
  });
  const row = time => `  ${time} +-\\d+  \\+0.2  151\\d  ${CQ}\n`;
  assert.match(
    stdout,
    new RegExp(
      `^long.wav\n  Slot .* Message\n${['0:00', '0:15', '1:07'].map(row).join('')}\n3 decodes in 10 FT4 slots\n$`,
    ),
  );
});

test('reads WAV files as people have them', async t => {
  const audio = (rateHz, durationMs) => makeAudio({ mode: 'FT4', signals: ONE, rateHz, durationMs });
  const [cd, studio] = [audio(44100), audio(96000)];
  const files = {
    'phone.wav': buildWav({ channels: [audio(8000)], rateHz: 8000 }),
    'right-only.wav': buildWav({
      channels: [cd.map(() => 0), cd],
      rateHz: 44100,
      after: [chunk('LIST', Buffer.from('INFO1'))],
    }),
    'opposite.wav': buildWav({
      channels: [studio, studio.map(sample => -sample)],
      rateHz: 96000,
      encoding: 'i24',
      extensible: true,
    }),
    'float.wav': buildWav({
      channels: [audio(48000)],
      rateHz: 48000,
      encoding: 'f32',
      before: [chunk('JUNK', Buffer.alloc(28))],
    }),
    'low.wav': buildWav({ channels: [audio(6000)], rateHz: 6000 }),
    'sdr.wav': buildWav({ channels: [audio(384000)], rateHz: 384000 }),
    'stale-header.wav': buildWav({ channels: [audio(12000)], dataSize: 4096 }),
    'short.wav': buildWav({ channels: [audio(12000, 5500)] }),
    'a-little-long.wav': buildWav({ channels: [audio(11025, 7900)], rateHz: 11025 }),
  };
  const { stdout, stderr } = await decode(t, '--mode ft4 --json', files);
  assert.equal(stderr, '');
  assert.deepEqual(
    jsonLines(stdout).map(({ file, message }) => [file, message]),
    Object.keys(files).map(file => [file, CQ]),
  );
  assert.ok(
    jsonLines(stdout).every(
      ({ dtSec, snrDb, offsetHz }) =>
        Math.abs(dtSec - 0.2) < 0.015 && Math.abs(snrDb + 10) <= 2 && Math.abs(offsetHz - 1512) <= 1,
    ),
  );
});

test('reads standard input', async () => {
  const { stdout } = await runHamdigi(['decode', '--mode', 'ft2', '--json', '-'], {
    input: wavOf({ mode: 'FT2', signals: ONE }),
  });
  assert.deepEqual(
    jsonLines(stdout).map(line => line.message),
    [CQ],
  );
});

test('standard input is decoded as it comes, on whichever channel the radio turns up', async t => {
  const signals = [1, 3].map(slot => ({ ...ONE[0], dtSec: 0.2 + 7.5 * slot }));
  const radio = makeAudio({ mode: 'FT4', signals, durationMs: 30_000 }).fill(0, 0, 90_000);
  const bytes = buildWav({ channels: [radio.map(() => 0), radio], dataSize: 360_000 });
  const bin = fileURLToPath(new URL('../bin/hamdigi.js', import.meta.url));
  const child = spawn(process.execPath, [bin, 'decode', '--mode', 'ft4', '--json', '-']);
  t.after(() => child.kill());
  let stdout = '';
  child.stdout.on('data', text => (stdout += text));
  child.stdin.write(bytes.subarray(0, -300_000));
  await once(child.stdout, 'data');
  child.stdin.end(bytes.subarray(-300_000));
  assert.deepEqual(await once(child, 'close'), [0, null]);
  assert.deepEqual(
    jsonLines(stdout).map(({ slot, message }) => [slot, message]),
    [1, 3].map(slot => [slot, CQ]),
  );
});

test('standard input that is empty, short or cut off is treated as a file is', async () => {
  const good = wavOf({ mode: 'FT4', signals: ONE });
  for (const [length, status, line, slots] of [
    [0, 1, /- is empty/, []],
    [2044, 1, /- is cut off after 0.1 s of audio/, []],
    [150_045, 0, /- is cut off after 6.3 s; decoding/, [undefined]],
  ]) {
    const result = await runHamdigi(['decode', '--mode', 'ft4', '--json', '-'], { input: good.subarray(0, length) });
    assert.match(result.stderr, line);
    assert.deepEqual([result.status, jsonLines(result.stdout).map(({ slot }) => slot)], [status, slots]);
  }
});

test('FT2 bursts that straddle slots, and files, are each printed once', async t => {
  const signals = [0.9, 2.74, 6.1, 7.75, 11.2].map((dtSec, index) => ({
    text: `CQ K${index}ZZB EN34`,
    dtSec,
    offsetHz: 500 + 400 * index,
    snrDb: -6,
  }));
  const samples = makeAudio({ mode: 'FT2', signals, durationMs: 15000 });
  const half = index => writeWav({ samples: samples.subarray(90000 * index, 90000 * (index + 1)), rateHz: 12000 });
  const lines = jsonLines((await decode(t, '--mode ft2 --json', { 0: half(0), 1: half(1) })).stdout);
  const startOf = ({ file, slot, dtSec }) => (7.5 * file + 3.75 * slot + dtSec).toFixed(1);
  assert.deepEqual(
    lines.map(line => [line.message, startOf(line)]),
    signals.map(({ text, dtSec }) => [text, dtSec.toFixed(1)]),
  );
});

test('a recording that begins mid-slot gets a hint, and --any-start decodes it', async t => {
  const files = { 'a.wav': wavOf({ mode: 'FT8', signals: [{ ...ONE[0], dtSec: 9 }], durationMs: 30000 }) };
  assert.match((await decode(t, '--depth fast', files)).stdout, /0 decodes.*\n.*--any-start/);
  assert.deepEqual(
    jsonLines((await decode(t, '--any-start --json', files)).stdout).map(line => 15 * line.slot + line.dtSec),
    [9],
  );
});

test('each bad file gets one line that names it, and the good ones are still decoded', async t => {
  const good = wavOf({ mode: 'FT4', signals: ONE });
  const files = {
    'missing.wav': null,
    '.': null,
    'empty.wav': new Uint8Array(0),
    'notes.txt': 'These are not samples.',
    'header.wav': good.subarray(0, 30),
    'stub.wav': good.subarray(0, 2044),
    'most.wav': good.subarray(0, 150_045),
    'good.wav': good,
  };
  const { status, stdout, stderr } = await decode(t, '--mode ft4 --json', files);
  assert.equal(status, 1);
  assert.deepEqual(
    jsonLines(stdout).map(line => line.file),
    ['most.wav', 'good.wav'],
  );
  assert.deepEqual(
    stderr
      .trim()
      .split('\n')
      .map(line => line.replace(/^hamdigi: |;.*/g, '')),
    [
      'cannot read missing.wav: no such file or folder',
      'cannot read .: it is a folder',
      'empty.wav is empty',
      'notes.txt is not a WAV file',
      'header.wav is cut off before its audio begins',
      'stub.wav is cut off after 0.1 s of audio, and an FT4 signal lasts 5.0 s',
      'most.wav is cut off after 6.3 s',
    ],
  );
});

test('a bad option is refused with what is allowed', async () => {
  const cases = {
    '--mode jt65': /ft8, ft4 and ft2/,
    '--depth 3': /fast, normal, deep/,
    '--rx-hz 14074000': /200 to 3000/,
    '--my-call ?': /callsign/,
  };
  for (const [args, hint] of Object.entries(cases)) {
    const { status, stderr } = await runHamdigi(['decode', ...args.split(' '), 'a.wav']);
    assert.equal(status, 1);
    assert.match(stderr, hint);
  }
});

test('the live receiver finds what the command finds in the same audio', async t => {
  const signals = Array.from({ length: 24 }, (_, index) => ({
    text: `CQ K${index % 10}ZZ${'BCD'[Math.floor(index / 10)]} EN34`,
    offsetHz: 300 + 97 * index,
    dtSec: -0.8 + ((index * 7) % 24) / 8,
    snrDb: -19 + ((index * 5) % 24),
  }));
  const samples = toPcm(makeAudio({ mode: 'FT8', signals }));
  const { stdout } = await decode(t, '--json', { 'a.wav': writeWav({ samples, rateHz: 12000 }) });
  const listener = await createListener(t, { mode: 'FT8', depth: 'deep' });
  await listener.play(chunksOf(samples));
  assert.equal(jsonLines(stdout).length, signals.length);
  assert.deepEqual(
    listener.texts().sort(),
    jsonLines(stdout)
      .map(line => line.message)
      .sort(),
  );
});
