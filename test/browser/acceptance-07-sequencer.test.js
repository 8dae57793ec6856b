import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertLogged,
  openStation,
  recordTexts,
  saveDemoContact,
  tapCq,
  waitForTxBar,
  waitForTxOff,
} from '../support/contact.js';
import { press } from '../support/station.js';
import { waitFor } from '../support/waitFor.js';

const statesIn = texts => [
  ...new Set(texts.map(text => /Calling|R-report sent|Report sent|RR73 sent|Done/.exec(text)?.[0])),
];

test('acceptance 7: a tapped CQ advances to done, and one record appears with both reports', async t => {
  const { page, ptt, rig, screenshot } = await openStation(t, { mode: 'FT4' });
  const panelTexts = await recordTexts(page, 'contact-panel');
  const call = await tapCq(page);
  await waitForTxBar(page, `${call} K1ABC FN42`);
  await screenshot('contact-calling');
  await saveDemoContact(page);
  assert.deepEqual(statesIn(await panelTexts()), ['Calling', 'R-report sent', 'Done']);

  await waitFor(() => ptt.keyings() >= 3, { what: 'the 73' });
  await waitForTxOff(page);
  assert.equal(await rig.isKeyed(), false);
  await screenshot('contact-done');
  await assertLogged(page, call);
});

test('my CQ is answered, worked and logged, and Halt TX ends the calling', async t => {
  const { page, rig } = await openStation(t);
  const panelTexts = await recordTexts(page, 'contact-panel');
  await press(page, 'CQ');
  await page.getByText('Save this demo contact?').waitFor({ timeout: 120_000 });
  // The dialog covers the TX bar, and has the button itself.
  await page.getByRole('button', { name: 'Halt TX' }).last().click();
  await saveDemoContact(page);
  await waitForTxOff(page);
  assert.equal(await rig.isKeyed(), false);
  const texts = await panelTexts();
  assert.deepEqual(statesIn(texts), ['Calling', 'Report sent', 'RR73 sent', 'Done']);
  await assertLogged(page, texts[0].split(' ')[0]);
});
