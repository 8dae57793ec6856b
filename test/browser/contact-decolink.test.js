import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp } from '../support/browser.js';
import { assertLogged, tapCq, waitForDial, waitForPanel, waitForTxOff } from '../support/contact.js';
import { startDecolink } from '../support/decolink.js';
import { press } from '../support/station.js';
import { freeUdpPort } from '../support/udp.js';

test('a contact completes through the Decolink stand-in, with streamed audio between T 1 and T 0', async t => {
  const lanPort = await freeUdpPort();
  const decolink = await startDecolink(t, { appPort: lanPort, mode: 'FT4' });
  const cat = { catKind: 'network', catHost: '127.0.0.1', catPort: decolink.catPort, timeoutTimerConfirmed: true };
  const { page } = await openApp(t, { settings: { lanPort, mode: 'FT4', ...cat } });
  await press(page, 'Receive');
  await waitForDial(page);
  const call = await tapCq(page);
  await waitForPanel(page, 'Done');
  await waitForTxOff(page);

  const { radio, played } = decolink;
  assert.equal(radio.keyed, false);
  assert.match(radio.commands.filter(line => line.startsWith('T ')).join(), /^T 0(,T 1,T 0){3,}$/);
  // The stream has no stamps, so any wait for a processor shifts it against PTT. The exact margins are tested on a
  // simulated clock, in core/link/decolink.test.js.
  const sounding = played.filter(({ samples }) => samples.some(Boolean));
  const keyedMs = sounding.filter(({ keyed }) => keyed).map(({ startMs }) => startMs);
  assert.ok(keyedMs.length > 0.8 * sounding.length, `${keyedMs.length} of ${sounding.length} packets played keyed`);
  const strays = sounding.filter(({ startMs }) => keyedMs.every(ms => Math.abs(ms - startMs) > 1000));
  assert.equal(strays.length, 0, 'audio played outside any transmission');
  await assertLogged(page, call);
});
