import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { prepareHosts } from '../../desktop/fixtures/tab.js';
import { openFileStore } from '../../desktop/fileStore.js';
import { launchChromium, openApp, PORTRAIT } from '../support/browser.js';
import { openTab, press, waitForMovingWaterfall, waitForState } from '../support/station.js';
import { waitFor } from '../support/waitFor.js';

async function addContact(page, call) {
  await press(page, 'Add');
  await page.getByRole('textbox', { name: 'Callsign' }).fill(call);
  await page.getByRole('textbox', { name: 'Frequency (MHz)' }).fill('14.074');
  await press(page, 'Save');
}

async function exportedText(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export')]);
  return readFileSync(await download.path(), 'utf8');
}

test('with --simulate the app decodes a band at once, and again after a reload', async t => {
  const { page } = await openApp(t, { args: ['--simulate'], settings: { mode: 'FT2' } });
  for (const reload of [false, true]) {
    if (reload) await page.reload();
    await waitForState(page, 'Not live');
    await page.getByTestId('decode').first().waitFor({ timeout: 60_000 });
  }
});

test('a second tab is told why it gets nothing, and the first goes on', async t => {
  const { page } = await openApp(t);
  const second = await page.context().newPage();
  await second.goto(page.url());
  await second.getByRole('alert').getByText('open in another tab').waitFor();
  await press(page, 'Demo');
  await waitForState(page, 'Demo');
});

test('a setting outlives a killed host, and a page without its host says so', async t => {
  const app = await openApp(t);
  const port = () => app.page.getByRole('textbox', { name: /port/i });
  await openTab(app.page, 'Setup');
  await port().fill('6001');
  await port().blur();
  await waitFor(() => readFileSync(join(app.dataDir, 'storage/settings.txt'), 'utf8').includes('6001'));

  await Promise.all([app.page.getByRole('alert').getByText('has stopped').waitFor(), app.restart('SIGKILL')]);
  await openTab(app.page, 'Setup');
  assert.equal(await port().inputValue(), '6001');
});

test('a contact that a killed host never stored can be exported', async t => {
  const app = await openApp(t, { args: ['--simulate'], settings: { mode: 'FT2' } });
  const { page } = app;
  await page.getByTestId('decode').first().waitFor({ timeout: 60_000 });
  await app.killHost();
  await page.getByRole('alert').getByText('has stopped').waitFor();
  await app.screenshot('host-gone');
  await openTab(page, 'Log');
  await addContact(page, 'G9ZZB');
  await page.getByText('Writing failed.').waitFor();
  await app.screenshot('host-gone-log');
  assert.match(await exportedText(page), /G9ZZB/);
});

test('a host that dies with calls unanswered ends the session, and the page takes none of them for a fault', async t => {
  const app = await openApp(t);
  const { page } = app;
  await press(page, 'Demo');
  await waitForMovingWaterfall(page);
  app.freezeHost();
  await page.getByLabel('Mode', { exact: true }).selectOption('FT4');
  await openTab(page, 'Log');
  await addContact(page, 'G9ZZB');
  await app.killHost();
  await page.getByText('Writing failed.').waitFor();
  await openTab(page, 'Station');
  await page.getByRole('button', { name: 'Demo', exact: true }).waitFor();
  assert.deepEqual(app.errors, []);
});

test('a host that wakes without its folder says so, overwrites nothing, and its new contact can be exported', async t => {
  const browser = await launchChromium();
  t.after(() => browser.close());
  const { dataDir, launch } = prepareHosts(t);
  const storage = join(dataDir, 'storage');
  const values = { firstStartDone: true, callsign: 'K1ABC', locator: 'FN42' };
  await (await openFileStore(storage)).set('settings', JSON.stringify({ version: 1, values }));
  const stored = () =>
    readdirSync(storage)
      .map(name => readFileSync(join(storage, name), 'utf8'))
      .join();

  async function open() {
    const host = await launch();
    const page = await browser.newPage({ locale: 'en-US', viewport: PORTRAIT });
    await page.goto((await waitFor(() => /again: (\S+)\n/.exec(host.output())))[1]);
    await openTab(page, 'Log');
    return { ...host, page, add: call => addContact(page, call) };
  }

  const first = await open();
  await first.add('DL1ZZA');
  await waitFor(() => stored().includes('DL1ZZA'));
  process.kill(first.pid, 'SIGSTOP');
  await first.add('G9ZZB');
  const second = await open();
  await second.add('JA0ZZC');
  await waitFor(() => stored().includes('JA0ZZC'));
  const before = stored();

  process.kill(first.pid, 'SIGCONT');
  await first.page.getByRole('alert').getByText('Another Hamdigi has taken over').waitFor();
  await first.page.getByText('Writing failed.').waitFor();
  await first.page.screenshot({ path: join(process.env.HAMDIGI_SCREENSHOTS ?? 'out/screenshots', 'folder-taken.png') });
  assert.match(await exportedText(first.page), /G9ZZB/);
  assert.equal(stored(), before);
});
