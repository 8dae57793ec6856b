import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { openApp } from '../support/browser.js';
import { startCompanion } from '../support/companion.js';
import { press } from '../support/station.js';
import { freeUdpPort } from '../support/udp.js';
import { waitFor } from '../support/waitFor.js';

const BIN = fileURLToPath(new URL('../../bin/hamdigi.js', import.meta.url));
/** A hash resolves only once its call has been heard, which a replay allows sooner than a single file does. */
const withoutHashes = text => text.replace(/<[^>]*>/g, '<>');

const decode = file =>
  execFileSync(process.execPath, [BIN, 'decode', '--json', file], { encoding: 'utf8' })
    .split('\n')
    .filter(Boolean)
    .map(line => withoutHashes(JSON.parse(line).message));

test('an off-air recording played by the companion shows what `hamdigi decode` finds in it', async t => {
  const folder = process.env.HAMDIGI_RECORDINGS;
  assert.ok(folder, 'Set HAMDIGI_RECORDINGS to a folder of off-air FT8 slots as WAV files.');
  const files = readdirSync(folder, { recursive: true }).filter(name => name.endsWith('.wav'));
  const file = files
    .sort()
    .map(name => join(folder, name))
    .find(path => decode(path).length >= 10);
  assert.ok(file, 'No recording gave ten decodes.');
  const expected = decode(file);

  const lanPort = await freeUdpPort();
  await startCompanion(t, ['--phone', `127.0.0.1:${lanPort}`, '--play', file]);
  // Tall enough for a whole slot, since the list draws only the rows in view.
  const { page } = await openApp(t, { settings: { lanPort, split: 0.15 }, viewport: { width: 500, height: 3000 } });
  await press(page, 'Receive');

  let missing = expected;
  await waitFor(
    async () => {
      const shown = (await page.getByTestId('decode-text').allTextContents()).map(withoutHashes);
      missing = expected.filter(message => !shown.includes(message));
      return missing.length === 0;
    },
    { timeoutMs: 70_000 },
  ).catch(() => {});
  assert.deepEqual(missing, []);
});
