import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { openApp } from '../support/browser.js';
import { openTab, press, waitForState } from '../support/station.js';
import { waitFor } from '../support/waitFor.js';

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
