import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp } from '../support/browser.js';
import { openTab, press, waitForMovingWaterfall, waitForState } from '../support/station.js';

const CONTACT_TIMEOUT_MS = 240_000;

test('acceptance 1: the demo plays a whole contact on a fresh install, and logs it only if asked', async t => {
  const app = await openApp(t, { settings: null });
  const { page } = app;
  await press(page, 'Skip to demo');
  await waitForState(page, 'Demo');
  await waitForMovingWaterfall(page);
  await page.getByTestId('decode').first().waitFor({ timeout: 15_000 });

  await page.getByText('Save this demo contact?').waitFor({ timeout: CONTACT_TIMEOUT_MS });
  await app.screenshot('demo-contact');
  await press(page, 'Discard');
  await openTab(page, 'Log');
  await page.getByText('No contacts yet. Complete a QSO or add one manually.').waitFor();

  await openTab(page, 'Station');
  await press(page, 'Stop');
  await page.getByLabel('Mode', { exact: true }).first().selectOption('FT2');
  await press(page, 'Demo');
  await page.getByText('Save this demo contact?').waitFor({ timeout: CONTACT_TIMEOUT_MS });
  await press(page, 'Save to log');
  await openTab(page, 'Log');
  await page.getByRole('button', { name: /FT2/ }).first().waitFor();
  assert.equal(await page.getByText('No contacts yet').count(), 0);
});
