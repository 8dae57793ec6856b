import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { MODES, MODE_NAMES } from '../core/modes.js';
import { readWav } from '../core/wav/read.js';
import { jsonLines, runHamdigi, scratchFolder } from '../test/support/cli.js';

const { messages } = JSON.parse(readFileSync(new URL('../core/protocol/fixtures/vectors.json', import.meta.url)));
const vector = messages.find(({ text }) => / -\d\d$/.test(text));

for (const mode of MODE_NAMES) {
  test(`${mode}: gives the bits and tones, and a whole slot that decodes at DT 0`, async t => {
    const [name, file] = [mode.toLowerCase(), join(scratchFolder(t), 'slot.wav')];
    // Unquoted, so that the report looks like an option.
    const words = vector.text.toLowerCase().split(' ');
    const encoded = await runHamdigi([
      'encode',
      '--mode',
      name,
      '--json',
      '--out',
      file,
      '--offset-hz',
      '800',
      ...words,
    ]);
    const { bits, tones } = JSON.parse(encoded.stdout);
    assert.deepEqual([bits, tones], [vector.bits, vector[`${name}_tones`]]);

    const { rateHz, samples } = readWav(readFileSync(file));
    assert.deepEqual([rateHz, samples.length], [12000, 12 * MODES[mode].slotMs]);
    const decodes = jsonLines((await runHamdigi(['decode', '--mode', name, '--json', file])).stdout);
    assert.deepEqual(
      decodes.map(({ message, dtSec, offsetHz }) => [message, dtSec, offsetHz]),
      [[vector.text, 0, 800]],
    );
  });
}

test('refuses a message that would not arrive as typed, and writes nothing', async t => {
  const file = join(scratchFolder(t), 'slot.wav');
  const { status, stdout, stderr } = await runHamdigi(['encode', '--out', file, 'THIS IS TOO LONG TO SEND']);
  assert.deepEqual([status, stdout, existsSync(file)], [1, '', false]);
  assert.match(stderr, /^hamdigi: .*13 characters.*\n$/);
});

test('names a file that cannot be written', async t => {
  const { status, stderr } = await runHamdigi(['encode', '--out', 'no/slot.wav', 'CQ K0ZZB EN34'], {
    cwd: scratchFolder(t),
  });
  assert.deepEqual([status, stderr], [1, 'hamdigi: cannot write no/slot.wav: no such file or folder\n']);
});
