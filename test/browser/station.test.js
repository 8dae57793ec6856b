import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANDSCAPE, openApp, PORTRAIT } from '../support/browser.js';
import { startCompanion } from '../support/companion.js';
import { openTab, press } from '../support/station.js';
import { freeUdpPort } from '../support/udp.js';
import { waitFor } from '../support/waitFor.js';

test('the first start checks callsign and locator, and takes them as they are really typed', async t => {
  const app = await openApp(t, { settings: null });
  const { page } = app;
  await page.getByLabel('Callsign').fill('NOCALL');
  await page.getByLabel('Locator').fill('ZZ99');
  await press(page, 'Start');
  await page.getByText('with at least one digit').waitFor();
  await page.getByText('Use 4 or 6 characters').waitFor();

  await page.getByLabel('Callsign').fill(' ıkØzzi ');
  await page.getByLabel('Locator').fill('ｊｎ６１ｆｖ27');
  await press(page, 'Start');
  await press(page, 'Settings');
  assert.equal(await page.getByLabel('Callsign').inputValue(), 'IK0ZZI');
  assert.equal(await page.getByLabel('Locator').inputValue(), 'JN61FV');
});

test('the first start questions a locator typed as a callsign, and says at once when a call is too long', async t => {
  const { page } = await openApp(t, { settings: null });
  await page.getByLabel('Callsign').fill('VP2E/G9ZZA/P');
  await page.getByText('Too long to send').waitFor();
  await page.getByLabel('Callsign').fill('jo62qm');
  await page.getByLabel('Locator').fill('JO62');
  await press(page, 'Start');
  await page.getByText('Is JO62QM your callsign?').waitFor();
});

test('Clear all data asks first, and then leads to the first start', async t => {
  const app = await openApp(t);
  const { page } = app;
  await press(page, 'Settings');
  await press(page, 'Clear all data');
  await press(page, 'Cancel');
  assert.equal(await page.getByLabel('Callsign').inputValue(), 'K1ABC');

  await press(page, 'Clear all data');
  await press(page, 'Clear');
  await page.getByRole('button', { name: 'Skip to demo' }).waitFor();
  await app.restart();
  await page.getByRole('button', { name: 'Skip to demo' }).waitFor();
});

test('Back saves the field that has the focus, and asks before it drops text that was refused', async t => {
  const { page } = await openApp(t);
  // As on a phone, the press leaves the focus in the field.
  const back = () => page.getByRole('button', { name: 'Back' }).dispatchEvent('click');
  await press(page, 'Settings');
  await page.getByLabel('Callsign').fill('k0zzb');
  await back();
  await press(page, 'Settings');
  assert.equal(await page.getByLabel('Callsign').inputValue(), 'K0ZZB');

  await page.getByLabel('Callsign').fill('NOCALL');
  await back();
  await press(page, 'Keep editing');
  await page.getByText('with at least one digit').waitFor();
  await back();
  await press(page, 'Discard');
  await press(page, 'Settings');
  assert.equal(await page.getByLabel('Callsign').inputValue(), 'K0ZZB');
});

test('a refusal moves no button, and is in view however large the waterfall is', async t => {
  const { page } = await openApp(t, { settings: { split: 0.9 } });
  const enable = page.getByRole('button', { name: 'Enable TX' });
  const before = await enable.boundingBox();
  await enable.click();
  const notice = page.getByText('TX needs the station.');
  await waitFor(async () => {
    const { y, height } = await notice.boundingBox();
    return y + height <= before.y;
  });
  assert.deepEqual(await enable.boundingBox(), before);
});

test('a tap on the waterfall sets the offset, within 200 to 3000 Hz, and the handle resizes it', async t => {
  const { page } = await openApp(t);
  const waterfall = page.getByRole('slider', { name: /^Waterfall/ });
  const before = await waterfall.boundingBox();
  const tap = share => page.mouse.click(before.x + share * before.width, before.y + 60);

  await tap(0.25);
  await page.getByText('RX 850').waitFor();
  await page.getByText('TX 850').waitFor();
  await tap(0.005);
  await page.getByText('RX 200').waitFor();
  await tap(0.995);
  await page.getByText('TX 3000').waitFor();

  const handle = await page.getByRole('slider', { name: 'Size of the waterfall' }).boundingBox();
  await page.mouse.move(handle.x + handle.width - 30, handle.y + 20);
  await page.mouse.down();
  await page.mouse.move(handle.x + handle.width - 30, handle.y + 120, { steps: 10 });
  await page.mouse.up();
  await waitFor(async () => (await waterfall.boundingBox()).height > before.height + 80);
});

test('on a busy band rows hold still under a finger, and rotation loses neither them nor an edit', async t => {
  const lanPort = await freeUdpPort();
  await startCompanion(t, ['--phone', `127.0.0.1:${lanPort}`, '--simulate']);
  const { page } = await openApp(t, { settings: { lanPort, mode: 'FT2' } });
  await press(page, 'Receive');
  const heading = page.getByTestId('slot-heading').first();
  await heading.waitFor();

  const box = await heading.boundingBox();
  await page.mouse.move(box.x + 20, box.y + 5);
  await page.mouse.down();
  const listed = () => page.getByTestId('slot-heading').allTextContents();
  await page.waitForTimeout(300);
  const held = await listed();
  await page.waitForTimeout(9000);
  assert.deepEqual(await listed(), held);
  await page.mouse.up();
  await waitFor(async () => String(await listed()) !== String(held));

  await press(page, 'CQ');
  await openTab(page, 'Transmit');
  const message = page.getByRole('textbox', { name: /Tx ?6/i });
  await message.fill('CQ DX K1ABC FN42');
  await page.setViewportSize(LANDSCAPE);
  await message.scrollIntoViewIfNeeded();
  assert.equal(await message.inputValue(), 'CQ DX K1ABC FN42');
  const halt = await page.getByRole('button', { name: 'Halt TX' }).boundingBox();
  assert.ok(halt.y + halt.height <= LANDSCAPE.height);
  await openTab(page, 'Station');
  await press(page, 'Stop');
  const newest = await page.getByTestId('decode-text').allTextContents();
  await page.setViewportSize(PORTRAIT);
  await page.waitForTimeout(300);
  assert.ok((await page.getByTestId('decode-text').allTextContents()).some(text => newest.includes(text)));
});
