import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { openApp } from '../support/browser.js';
import { startCompanion } from '../support/companion.js';
import { startDummyRig } from '../support/rigctld.js';
import { openTab, press } from '../support/station.js';
import { freeUdpPort } from '../support/udp.js';
import { waitFor } from '../support/waitFor.js';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const dialShows = (page, mhz) => page.getByTestId('rig-dial').getByText(`${mhz} MHz`).waitFor();

async function connect(page, port) {
  await openTab(page, 'Transmit');
  assert.equal(await field(page, 'Port').inputValue(), '4532');
  await field(page, 'Host').fill('127.0.0.1');
  await field(page, 'Port').fill(String(port));
  await press(page, 'Connect');
}

test("acceptance 4: network CAT shows the rig's dial, and setting 14.074 MHz changes the rig", async t => {
  const rig = await startDummyRig({ dialHz: 7_047_500, mode: 'CW' });
  t.after(rig.close);
  const phone = `127.0.0.1:${await freeUdpPort()}`;
  const companion = await startCompanion(t, ['--phone', phone, '--simulate', '--rigctld', rig.address]);
  const { page } = await openApp(t);
  await connect(page, companion.catPort);
  await dialShows(page, '7.0475');

  await field(page, 'Frequency (MHz)').fill('1407.4');
  await press(page, 'Set');
  await page.getByText('The frequency must be from 1.8 to 450 MHz.').waitFor();
  await field(page, 'Frequency (MHz)').fill('14,074');
  await press(page, 'Set');
  await dialShows(page, '14.074');
  assert.equal(await rig.ask('f'), '14074000');

  await page.getByRole('combobox', { name: 'Band and mode' }).selectOption('FT4 21140000');
  await dialShows(page, '21.140');
  await waitFor(async () => (await rig.ask('m')) === 'PKTUSB');
  assert.equal(await rig.ask('f'), '21140000');
});

test('a rigctld that goes away leaves the last dial, labelled, and is found again', async t => {
  const first = await startDummyRig();
  t.after(first.close);
  const { page } = await openApp(t);
  await connect(page, first.port);
  await dialShows(page, '14.074');
  await first.close();
  await page.getByText('Last known').waitFor();
  await dialShows(page, '14.074');
  assert.equal(await button(page, 'Set').isDisabled(), true);

  const second = await startDummyRig({ port: first.port, dialHz: 28_074_000 });
  t.after(second.close);
  await dialShows(page, '28.074');
  assert.equal(await page.getByText('Last known').count(), 0);
});

test("without CAT the operator states the dial, and the table's own entries outlast a restart", async t => {
  const app = await openApp(t);
  const { page } = app;
  const table = page.getByRole('combobox', { name: 'Band and mode' });
  await openTab(page, 'Transmit');
  await field(page, 'Frequency (MHz)').fill('14.071');
  await field(page, 'Frequency (MHz)').press('Enter');
  await press(page, 'Add this frequency to the table');
  await button(page, 'Remove this frequency from the table').waitFor();
  await waitFor(async () => (await readFile(join(app.dataDir, 'storage/settings.txt'), 'utf8')).includes('14071000'));

  await app.restart('SIGTERM');
  await openTab(page, 'Transmit');
  await table.selectOption('FT8 14071000');
  await page.getByRole('status').filter({ hasText: 'Set the radio to 14.071 MHz for FT8.' }).waitFor();
  await press(page, 'Done');
  await dialShows(page, '14.071');
  await press(page, 'Remove this frequency from the table');
  await table.locator('[value="FT8 14071000"]').waitFor({ state: 'detached' });
});
