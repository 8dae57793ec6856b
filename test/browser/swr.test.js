import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { createRigctldSession } from '../../core/cat/rigctldServer.js';
import { createSimulatedRig } from '../../core/link/simulatedRig.js';
import { LANDSCAPE, openApp } from '../support/browser.js';
import { startCompanion } from '../support/companion.js';
import { waitForDial } from '../support/contact.js';
import { press } from '../support/station.js';
import { freeUdpPort } from '../support/udp.js';
import { waitFor } from '../support/waitFor.js';

/** Hamlib's dummy radio measures no SWR, so this is our own server in front of a radio that does. */
async function serveRadio(t, swr) {
  const rig = { ...createSimulatedRig(), readSwr: async () => swr };
  const server = createServer(socket => {
    const session = createRigctldSession({ rig, write: text => socket.write(text), hangUp: () => socket.end() });
    socket.setEncoding('latin1').on('data', session.receive).on('close', session.ended);
    socket.on('error', () => {});
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => void server.close());
  return { rig, address: `127.0.0.1:${server.address().port}` };
}

test('SWR 4:1 stops TX, and it stays locked until the operator unlocks it', async t => {
  const [lanPort, { rig, address }] = await Promise.all([freeUdpPort(), serveRadio(t, 4)]);
  await startCompanion(t, ['--phone', `127.0.0.1:${lanPort}`, '--simulate', '--deaf', '--rigctld', address]);
  const { page, screenshot } = await openApp(t, { settings: { lanPort, mode: 'FT4' } });
  await press(page, 'Receive');
  await waitForDial(page);
  await press(page, 'CQ');
  const title = page.getByText('SWR 4.0:1');
  await title.waitFor({ timeout: 60_000 });
  await waitFor(async () => !(await rig.readPtt()));
  await screenshot('swr-lockout');
  await page.setViewportSize(LANDSCAPE);
  await page.emulateMedia({ colorScheme: 'dark' });
  await screenshot('swr-lockout-landscape');

  await press(page, 'Enable TX');
  await press(page, 'Unlock TX');
  await title.waitFor({ state: 'detached' });
  await page.getByRole('button', { name: 'Enable TX' }).waitFor();
  assert.equal(await rig.readPtt(), false);
});
