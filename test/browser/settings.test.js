import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp } from '../support/browser.js';
import { press } from '../support/station.js';
import { waitFor } from '../support/waitFor.js';

const choice = (page, name, options) => page.getByRole('radio', { name, exact: true, ...options });

/** Text is light on a dark ground. */
const isDark = page =>
  page
    .getByLabel('Callsign')
    .evaluate(field => Math.max(...getComputedStyle(field).color.match(/\d+/g).slice(0, 3).map(Number)) > 128);

test('the theme follows the system until one is chosen, and theme and depth outlast a restart', async t => {
  const app = await openApp(t);
  const { page } = app;
  await press(page, 'Settings');
  for (const [theme, colorScheme, dark] of [
    ['System', 'dark', true],
    ['System', 'light', false],
    ['Night', 'light', true],
    ['Sunlight', 'dark', false],
  ]) {
    await page.emulateMedia({ colorScheme });
    await choice(page, theme).click();
    await waitFor(async () => (await isDark(page)) === dark, { what: `${theme} on a ${colorScheme} system` });
  }
  await choice(page, 'Fast').click();

  await page.reload();
  await press(page, 'Settings');
  for (const name of ['Sunlight', 'Fast']) await choice(page, name, { checked: true }).waitFor();
  assert.equal(await isDark(page), false);
});
