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
  const cat = { catKind: 'network', catHost: '127.0.0.1', catPort: decolink.catPort };
  const { page } = await openApp(t, { settings: { lanPort, mode: 'FT4', ...cat } });
  await press(page, 'Receive');
  await waitForDial(page);
  const call = await tapCq(page);
  await press(page, 'It is set');
  await press(page, 'Resume');
  await waitForPanel(page, 'Done');
  await waitForTxOff(page);

  const { radio, played } = decolink;
  assert.equal(radio.keyed, false);
  assert.match(radio.commands.filter(line => line.startsWith('T ')).join(), /^T 0(,T 1,T 0){3,}$/);
  assert.ok(
    played.length > 0 && played.every(({ keyed, samples }) => keyed || !samples.some(Boolean)),
    'audio played unkeyed',
  );
  await assertLogged(page, call);
});
