import assert from 'node:assert/strict';
import { mkdir, readdir, readFile, rmdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { openApp } from '../support/browser.js';
import { openStation, waitForTxBar } from '../support/contact.js';
import { startDecolink } from '../support/decolink.js';
import { openOnBand } from '../support/scriptedBand.js';
import { doubleTap, openTab, press, waitForState } from '../support/station.js';
import { dispatchIn } from '../support/store.js';
import { freeUdpPort } from '../support/udp.js';
import { waitFor } from '../support/waitFor.js';

test('the button that replaces Demo or Receive does not take the second tap, and Halt TX always does', async t => {
  const { page } = await openApp(t, { settings: { lanPort: await freeUdpPort() } });
  await doubleTap(page, 'Demo');
  await waitForState(page, 'Demo');
  assert.equal(await page.getByText(/^TX (in|needs)/).count(), 0);

  await doubleTap(page, 'Enable TX');
  const halt = await page.getByRole('button', { name: 'Halt TX' }).boundingBox();
  await press(page, 'Halt TX');
  const hold = await page.getByRole('switch', { name: 'Hold TX offset' }).boundingBox();
  assert.deepEqual([halt.x, halt.y], [hold.x, hold.y]);

  await press(page, 'Stop');
  await page.waitForTimeout(600);
  await doubleTap(page, 'Receive');
  await waitForState(page, 'Connecting');
});

test('when nothing arrives on the LAN, Station and Setup say so and give the address', async t => {
  const lanPort = await freeUdpPort();
  const { page } = await openApp(t, { settings: { lanPort } });
  await press(page, 'Receive');
  for (const tab of ['Station', 'Setup']) {
    await openTab(page, tab);
    await page
      .getByText(new RegExp(`^Nothing arrives.*:${lanPort}`))
      .filter({ visible: true })
      .waitFor();
  }
});

test('without CAT, Station asks for the band in one tap, and says when Voice is on', async t => {
  const lanPort = await freeUdpPort();
  await startDecolink(t, { appPort: lanPort });
  const app = await openApp(t, { settings: { lanPort } });
  const { page } = app;
  await press(page, 'Receive');
  await page.getByText('Which band is the radio on?').waitFor();
  await press(page, 'CQ');
  await page.getByText('Before TX: which band').waitFor();
  await app.screenshot('band-question');
  await press(page, '40m');
  await page.getByTestId('dial').getByText('7.074').waitFor();
  await press(page, 'CQ');
  await press(page, 'Halt TX');

  await openTab(page, 'Transmit');
  await page.getByRole('radio', { name: 'Voice' }).click();
  await openTab(page, 'Station');
  await page.getByText('Voice is on.').waitFor();
});

test('a tap on the waterfall during TX leaves the marker on the frequency that is on the air', async t => {
  const { page } = await openOnBand(t);
  await openTab(page, 'Transmit');
  await press(page, 'Tune');
  await openTab(page, 'Station');
  await waitForTxBar(page, 'TX');
  const waterfall = await page.getByRole('slider', { name: /^Waterfall/ }).boundingBox();
  await page.mouse.click(waterfall.x + waterfall.width / 4, waterfall.y + 60);
  await page.getByText('RX 850').waitFor();
  assert.ok(await page.getByText('TX 1500').isVisible());
  await press(page, 'Halt TX');
  await page.getByText('TX 850').waitFor();
});

test('another operator who holds the rig is named once, however often TX is tried', async t => {
  const { page, station } = await openOnBand(t);
  const rig = station.attach({ send() {} }).join({ id: 'other', role: 'full', call: 'DL0ZZE' });
  const holding = setInterval(() => rig.setDialHz(14_074_000), 300);
  t.after(() => clearInterval(holding));
  const notices = page.getByText('DL0ZZE is using the radio.');
  await notices.waitFor();
  await press(page, 'CQ');
  await page.waitForTimeout(300);
  assert.equal(await notices.count(), 1);
});

test('a screen that fails to draw unkeys the radio and offers a restart', async t => {
  const { page, rig, errors } = await openStation(t, { deaf: true });
  await openTab(page, 'Transmit');
  await press(page, 'Tune');
  await waitFor(rig.isKeyed);
  await dispatchIn(page, { type: 'activity/filterChosen', payload: 'no such filter' });
  await page.getByText('The screen has failed').waitFor();
  await waitFor(async () => !(await rig.isKeyed()), { timeoutMs: 5000 });
  await dispatchIn(page, { type: 'activity/filterChosen', payload: 'all' });
  await press(page, 'Restart');
  await waitForState(page, 'Not live');
  assert.ok(errors.splice(0).length > 0);
});

test('while nothing can be stored a reload asks first, and all is stored once it can be', async t => {
  const { page, dataDir } = await openApp(t);
  // A folder in the place of the draft makes every write fail, as a full disk would.
  const storage = join(dataDir, 'storage');
  const drafts = (await readdir(dataDir)).find(name => name.startsWith('drafts-'));
  const obstacle = join(dataDir, drafts, 'storage.tmp');
  await mkdir(obstacle);
  await openTab(page, 'Log');
  await press(page, 'Add');
  await page.getByRole('textbox', { name: 'Callsign' }).fill('DL1ZZA');
  await page.getByRole('textbox', { name: 'Frequency (MHz)' }).fill('14.074');
  await press(page, 'Save');
  await dispatchIn(page, { type: 'settings/settingsChanged', payload: { locator: 'JO62' } });
  await page.getByText('Settings cannot be stored.').waitFor();

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  assert.equal((await asked).type(), 'beforeunload');
  await (await asked).dismiss();

  await rmdir(obstacle);
  const stored = async () => {
    const names = (await readdir(storage)).filter(name => name.endsWith('.txt'));
    return (await Promise.all(names.map(name => readFile(join(storage, name), 'utf8')))).join();
  };
  await waitFor(async () => /DL1ZZA/.test(await stored()) && /JO62/.test(await stored()));
});
