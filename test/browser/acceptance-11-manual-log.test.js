import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp } from '../support/browser.js';
import { mapOf, pressAgain } from '../support/log.js';
import { openTab, press } from '../support/station.js';

test('acceptance 11: a contact is added, edited and deleted, and its map marker comes and goes', async t => {
  const app = await openApp(t);
  const { page } = app;
  const empty = page.getByText('No contacts yet. Complete a QSO or add one manually.');
  const row = page.getByTestId('qso-row');
  const marker = mapOf(page).getByRole('button', { name: 'JO62: 1' });
  await openTab(page, 'Log');
  await empty.waitFor();

  await press(page, 'Add');
  await page.getByRole('textbox', { name: 'Callsign' }).fill('dl1zza');
  await page.getByRole('textbox', { name: 'Locator', exact: true }).fill('jo62');
  await page.getByRole('textbox', { name: 'Frequency (MHz)' }).fill('14,074');
  await press(page, 'Save');
  assert.match(await row.innerText(), /DL1ZZA.*Germany.*20m FT8.*JO62/s);

  await row.click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('First contact from the park');
  await press(page, 'Save');
  await row.getByText('First contact from the park').waitFor();

  await pressAgain(page, 'Map', 'radio');
  await marker.click();
  await row.click();
  await press(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await mapOf(page).getByRole('img', { name: 'My position' }).waitFor();
  await marker.waitFor({ state: 'detached' });

  await page.getByRole('radio', { name: 'List' }).click();
  await empty.waitFor();
  assert.equal(await row.count(), 0);
});
