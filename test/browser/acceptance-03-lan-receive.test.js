import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp } from '../support/browser.js';
import { startCompanion } from '../support/companion.js';
import { startDecolink } from '../support/decolink.js';
import { openTab, press, waitForMovingWaterfall, waitForState } from '../support/station.js';
import { bindUdp, freeUdpPort } from '../support/udp.js';
import { waitFor } from '../support/waitFor.js';

/** Waits until three slots in a row have each listed decodes. */
async function waitForEverySlot(page, slotSec) {
  const seconds = new Set();
  await waitFor(
    async () => {
      for (const heading of await page.getByTestId('slot-heading').allTextContents()) {
        seconds.add(Date.parse(`1970-01-01T${/\d\d:\d\d:\d\d/.exec(heading)[0]}Z`) / 1000);
      }
      const slots = new Set([...seconds].map(second => Math.ceil(second / slotSec)));
      return [...slots].some(slot => slots.has(slot + 1) && slots.has(slot + 2));
    },
    { timeoutMs: 90_000, what: 'decodes in three slots in a row' },
  );
}

test('acceptance 3: with the companion streaming, Receive gives a moving level and decodes in each slot', async t => {
  const lanPort = await freeUdpPort();
  await startCompanion(t, ['--phone', `127.0.0.1:${lanPort}`, '--simulate']);
  const app = await openApp(t);
  const { page } = app;

  await openTab(page, 'Setup');
  await page.getByLabel('Port', { exact: true }).fill(String(lanPort));
  await press(page, 'Receive');
  const levels = new Set();
  const meter = page.getByRole('meter', { name: 'Receive level' });
  await waitFor(async () => levels.add(await meter.getAttribute('aria-valuenow')).size >= 3, { timeoutMs: 40_000 });

  await page.getByTestId('tx-state').getByText('Receiving a simulated or replayed band').waitFor();
  await openTab(page, 'Station');
  await waitForState(page, 'Not live');
  await waitForMovingWaterfall(page);
  await waitForEverySlot(page, 15);
  await app.screenshot('station-receiving');
});

test("Decolink's 48 kHz stream is received and decoded in each slot", async t => {
  const lanPort = await freeUdpPort();
  await startDecolink(t, { appPort: lanPort, mode: 'FT4' });
  const { page } = await openApp(t, { settings: { lanPort, mode: 'FT4' } });
  await press(page, 'Receive');
  await waitForState(page, 'Receiving');
  await waitForEverySlot(page, 7.5);
});

test('a port in use is named, and receiving starts once it is free', async t => {
  const other = await bindUdp({ host: '0.0.0.0' });
  const lanPort = other.address().port;
  const { page } = await openApp(t, { settings: { lanPort } });
  await press(page, 'Receive');
  await page.getByText(`Port ${lanPort} is in use by another program.`).waitFor();
  assert.notEqual(await page.getByTestId('connection-state').textContent(), 'Receiving');

  other.close();
  await startDecolink(t, { appPort: lanPort });
  await waitForState(page, 'Receiving');
});
