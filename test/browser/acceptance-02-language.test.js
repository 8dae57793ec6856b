import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp } from '../support/browser.js';
import { openTab, press, waitForState } from '../support/station.js';

const tabNames = page => page.getByRole('tab').allInnerTexts();

test('acceptance 2: a German phone starts in German, and Settings switches to Japanese without a restart', async t => {
  const app = await openApp(t, { settings: null, locale: 'de-DE' });
  const { page } = app;
  assert.equal(await page.getByLabel('Sprache', { exact: true }).inputValue(), 'de');
  await page.getByRole('textbox', { name: 'Rufzeichen' }).fill('DL1ZZA');
  await page.getByRole('textbox', { name: 'Locator' }).fill('JO62');
  await press(page, 'Starten');
  await waitForState(page, 'Gestoppt');
  assert.deepEqual(await tabNames(page), ['Station', 'Senden', 'Logbuch', 'Cluster', 'Verbindung']);
  await page.evaluate(() => (window.isSameLoad = true));

  await press(page, 'Einstellungen');
  await page.getByLabel('Sprache', { exact: true }).selectOption({ label: '日本語' });
  await page.getByRole('heading', { name: '設定', exact: true }).waitFor();
  assert.deepEqual(await tabNames(page), ['運用', '送信', 'ログ', 'クラスター', '接続設定']);
  await page.locator('html[lang=ja]').waitFor();
  await openTab(page, '運用');
  await waitForState(page, '停止中');
  assert.ok(await page.evaluate(() => window.isSameLoad));

  await app.restart('SIGTERM');
  await waitForState(page, '停止中');
});

test('a phone in a language that the app lacks starts in English', async t => {
  const { page } = await openApp(t, { settings: null, locale: 'sv-SE' });
  await press(page, 'Skip to demo');
});
