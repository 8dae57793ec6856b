import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import test from 'node:test';
import { jsonLines, runHamdigi } from '../support/cli.js';

const folder = process.env.HAMDIGI_RECORDINGS;

for (const [mode, share] of Object.entries({ ft8: 0.97, ft4: 1 })) {
  test(`off-air ${mode} gives ${100 * share} % of the messages that other decoders find between them`, async () => {
    assert.ok(
      folder,
      'set HAMDIGI_RECORDINGS to a folder of WAV files, with their messages by mode and file in known.json',
    );
    const known = JSON.parse(readFileSync(join(folder, 'known.json'), 'utf8'))[mode];
    const { stdout } = await runHamdigi(['decode', '--json', '--mode', mode, ...Object.keys(known)], { cwd: folder });
    const found = new Set(jsonLines(stdout).map(({ file, message }) => `${file} ${message.replace(/<.*?>/g, '<>')}`));
    const wanted = Object.entries(known).flatMap(([file, messages]) => messages.map(message => `${file} ${message}`));
    const confirmed = wanted.filter(line => found.has(line)).length;
    assert.ok(confirmed >= share * wanted.length, `${confirmed} of ${wanted.length}`);
  });
}
