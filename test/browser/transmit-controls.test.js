import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { MODES, MODE_NAMES } from '../../core/modes.js';
import { writeWav } from '../../core/wav/write.js';
import { openApp } from '../support/browser.js';
import { scratchFolder } from '../support/cli.js';
import { startCompanion } from '../support/companion.js';
import { openStation } from '../support/contact.js';
import { openTab, press } from '../support/station.js';
import { freeUdpPort } from '../support/udp.js';
import { waitFor } from '../support/waitFor.js';

test('Halt TX is one tap from every screen', async t => {
  const { page, rig } = await openStation(t, { deaf: true });
  const tabs = ['Station', 'Transmit', 'Log', 'Cluster', 'Setup'].map(name => () => openTab(page, name));
  const settings = () => openTab(page, 'Station').then(() => press(page, 'Settings'));
  for (const goThere of [...tabs, settings]) {
    await openTab(page, 'Transmit');
    await press(page, 'Tune');
    await waitFor(rig.isKeyed);
    await goThere();
    await press(page, 'Halt TX');
    // Well short of the 20 s after which Tune ends by itself.
    await waitFor(async () => !(await rig.isKeyed()), { timeoutMs: 5000 });
  }
});

test("the TX marker has the signal's true width", async t => {
  const { page } = await openApp(t);
  const waterfall = await page.getByRole('slider', { name: /^Waterfall/ }).boundingBox();
  const label = page.getByText(/^TX \d+$/);
  const readHz = async () => Number((await label.innerText()).slice(3));
  const marker = () => label.locator('xpath=preceding-sibling::*[1]').boundingBox();
  const [fromHz, from] = [await readHz(), await marker()];
  await page.mouse.click(waterfall.x + 0.2 * waterfall.width, waterfall.y + 60);
  await waitFor(async () => (await readHz()) !== fromHz);
  const pixelsPerHz = ((await marker()).x - from.x) / ((await readHz()) - fromHz);
  for (const mode of MODE_NAMES) {
    await page.getByRole('combobox', { name: 'Mode', exact: true }).selectOption(mode);
    await waitFor(async () => Math.abs((await marker()).width - MODES[mode].widthHz * pixelsPerHz) < 0.5);
  }
  assert.ok(pixelsPerHz > 0);
});

test('Setup warns of clipped receive audio', async t => {
  const recording = join(scratchFolder(t), 'clipped.wav');
  const samples = Int16Array.from({ length: 45_000 }, (_, index) => (index % 12 < 6 ? 32767 : -32768));
  writeFileSync(recording, writeWav({ rateHz: 12000, samples }));
  const lanPort = await freeUdpPort();
  await startCompanion(t, ['--phone', `127.0.0.1:${lanPort}`, '--play', recording]);
  const { page } = await openApp(t, { settings: { lanPort } });
  await openTab(page, 'Setup');
  await press(page, 'Receive');
  await page.getByText('The audio is clipping.').filter({ visible: true }).first().waitFor();
});
