import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MODES } from '../../core/modes.js';
import { openStation, tapCq, waitForPanel } from '../support/contact.js';
import { openTab } from '../support/station.js';

test('acceptance 8: with no reply the attempt is abandoned after 5 repeats, and PTT is off', async t => {
  const { page, ptt, rig, screenshot } = await openStation(t, { deaf: true, settings: { holdTxOffset: true } });
  await tapCq(page);
  await waitForPanel(page, 'Abandoned');
  await screenshot('contact-abandoned');
  await sleep(2 * MODES.FT2.slotMs);
  assert.equal(ptt.keyings(), 6);
  assert.equal(await rig.isKeyed(), false);
  await page.getByRole('button', { name: 'Enable TX' }).waitFor();
  await openTab(page, 'Log');
  await page.getByText('No contacts yet').waitFor();
});
