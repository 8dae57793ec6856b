import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serveLan } from '../../companion/lan.js';
import { createSimulatedRig } from '../../core/link/simulatedRig.js';
import { createStation } from '../../core/link/station.js';
import { createSimulatedBand } from '../../core/simulation/band.js';
import { openEngine } from '../../engine/node/index.js';
import { openApp } from '../support/browser.js';
import { tapCq, waitForPanel } from '../support/contact.js';
import { startShiftedNtp } from '../support/ntp.js';
import { press } from '../support/station.js';
import { freeUdpPort } from '../support/udp.js';

const FAST_MS = 3000;

/** The simulated band as a live station. Unlike the companion's, it keeps the true time, whatever the app's clock says. */
async function startBand(t, port) {
  const now = () => Date.now() - FAST_MS;
  const band = createSimulatedBand({ openEngine, now, mode: 'FT4', onAudio: chunk => station.pushAudio(chunk) });
  const output = { isReady: () => true, playTones: band.hear, playCarrier() {}, playVoice() {}, stop: band.hush };
  const station = createStation({ now, rig: createSimulatedRig(), output, info: { live: true } });
  const lan = await serveLan({ station, phone: { host: '127.0.0.1', port }, call: '', onStranger() {} });
  const ticker = setInterval(() => [station, band].forEach(part => part.tick()), 20);
  t.after(() => {
    clearInterval(ticker);
    band.close();
    return lan.close();
  });
}

test('with no time server, the band sets a fast clock and a contact completes; then the server takes over', async t => {
  const [lanPort, ntp] = await Promise.all([freeUdpPort(), startShiftedNtp({ offsetMs: -FAST_MS, isSilent: true })]);
  t.after(ntp.close);
  await startBand(t, lanPort);
  const { page, screenshot, setOnline } = await openApp(t, { ntp: ntp.port, settings: { lanPort, mode: 'FT4' } });
  const badge = page.getByTestId('clock-badge');
  await press(page, 'Receive');
  await page.getByText(/^Clock (2\.[89]|3\.[012]) s fast$/).waitFor({ timeout: 60_000 });
  await screenshot('clock-offer');
  await page.getByRole('button', { name: 'Correct', exact: true }).dblclick();
  await badge.getByText(/^≈ -(2\.[89]|3\.[012]) s$/).waitFor();

  const corrected = await badge.innerText();
  await badge.click();
  await press(page, '+1');
  await page
    .getByTestId('clock-offset')
    .getByText(/^-(1\.[89]|2\.[012]) s$/)
    .waitFor();
  await screenshot('clock-dialog');
  await press(page, '-1');
  await press(page, 'Done');
  assert.equal(await badge.innerText(), corrected);

  await tapCq(page);
  await waitForPanel(page, 'Done');

  ntp.isSilent = false;
  await setOnline(false);
  await page.waitForTimeout(1500);
  await setOnline(true);
  await badge.getByText(/^-(2\.[89]|3\.[012]) s$/).waitFor({ timeout: 90_000 });
  await press(page, 'CQ');
  await page.getByText(/^Clock off by (2\.[89]|3|3\.[12]) s$/).waitFor();
});
