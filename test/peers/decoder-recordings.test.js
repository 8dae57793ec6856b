import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import test from 'node:test';
import { wholeSearch } from '../../core/receiver/searches.js';
import { openSlotDecoder } from '../../core/receiver/slotDecoder.js';
import { readWav } from '../../core/wav/read.js';
import { openEngine } from '../../engine/node/index.js';
import { jsonLines, runHamdigi } from '../support/cli.js';

const folder = process.env.HAMDIGI_RECORDINGS;
const comparable = text => text.replace(/<.*?>/g, '<>');

function knownIn(mode) {
  assert.ok(
    folder,
    'set HAMDIGI_RECORDINGS to a folder of WAV files, with their messages by mode and file in known.json',
  );
  return JSON.parse(readFileSync(join(folder, 'known.json'), 'utf8'))[mode];
}

/** Each file's name and message, when all are decoded in order. */
async function decodeInOrder(mode) {
  const { stdout } = await runHamdigi(['decode', '--json', '--mode', mode, ...Object.keys(knownIn(mode))], {
    cwd: folder,
  });
  return new Set(jsonLines(stdout).map(({ file, message }) => `${file} ${comparable(message)}`));
}
const runs = {};
const foundInOrder = mode => (runs[mode] ??= decodeInOrder(mode));

const samplesOf = file => readWav(readFileSync(join(folder, file))).samples;

/** With no memory of earlier slots. */
async function decodeAlone(samples) {
  const decoder = await openSlotDecoder(openEngine);
  decoder.engine.writeAudio({ origin: 0, rateHz: 12000, firstSample: 0, samples });
  const decodes = [];
  const job = { slot: { mode: 'FT8', slotStartMs: 0 }, position: 0, search: wholeSearch('FT8'), depth: 'deep' };
  await decoder.run(job, ({ text, snrDb }) => decodes.push({ text: comparable(text), snrDb }));
  decoder.engine.close();
  return decodes;
}

for (const [mode, share] of Object.entries({ ft8: 0.98, ft4: 1 })) {
  test(`off-air ${mode} gives ${100 * share} % of the messages that other decoders find between them`, async () => {
    const found = await foundInOrder(mode);
    const wanted = Object.entries(knownIn(mode)).flatMap(([file, messages]) =>
      messages.map(message => `${file} ${message}`),
    );
    const confirmed = wanted.filter(line => found.has(line)).length;
    assert.ok(confirmed >= share * wanted.length, `${confirmed} of ${wanted.length}`);
  });
}

test('memory of earlier slots costs no message of -10 dB or more', async () => {
  const found = await foundInOrder('ft8');
  const strong = [];
  for (const file of Object.keys(knownIn('ft8'))) {
    for (const { text, snrDb } of await decodeAlone(samplesOf(file))) if (snrDb >= -10) strong.push(`${file} ${text}`);
  }
  assert.ok(strong.length > 0);
  assert.deepEqual(
    strong.filter(line => !found.has(line)),
    [],
  );
});

test('a slot that is cut 2.2 s early gives no strong message that was not sent', async () => {
  const found = await foundInOrder('ft8');
  const files = Object.keys(knownIn('ft8')).slice(0, 10);
  let count = 0;
  for (const [index, file] of files.entries()) {
    if (index === 0 || dirname(file) !== dirname(files[index - 1])) continue;
    const samples = Float32Array.from([...samplesOf(files[index - 1]).subarray(153_600), ...samplesOf(file)]);
    for (const { text, snrDb } of await decodeAlone(samples.subarray(0, 180_000))) {
      assert.ok(snrDb < 0 || found.has(`${file} ${text}`), `${file}: ${text} at ${snrDb} dB`);
      count++;
    }
  }
  assert.ok(count > 0);
});
