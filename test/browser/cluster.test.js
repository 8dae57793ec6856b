import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { contact } from '../../core/log/fixtures/contacts.js';
import { openApp } from '../support/browser.js';
import { startNode } from '../support/clusterNode.js';
import { startDecolink } from '../support/decolink.js';
import { pressAgain, storedLog } from '../support/log.js';
import { openTab, press } from '../support/station.js';
import { startDummyRig } from '../support/rigctld.js';
import { bindUdp, freeUdpPort } from '../support/udp.js';
import { startUdpDaemon } from '../support/udpDaemon.js';
import { waitFor } from '../support/waitFor.js';

const ELEMENTS = fileURLToPath(new URL('fixtures/pskreporter-elements.xml', import.meta.url));

test('a cluster session: login, spots as text with their flags, tuning only with CAT, and a pause offline or at Stop', async t => {
  const node = await startNode(t);
  const rig = await startDummyRig();
  t.after(rig.close);
  const settings = { catKind: 'network', catHost: rig.host, catPort: rig.port, lanPort: await freeUdpPort() };
  const app = await openApp(t, { cluster: node.port, settings, storage: storedLog([contact()]) });
  const { page } = app;
  const spot = call => page.getByTestId('spot').filter({ hasText: call });

  await openTab(page, 'Cluster');
  await press(page, 'Connect');
  await page.getByText('Enter a host name or an IP address.').waitFor();
  await page.getByRole('textbox', { name: 'Host' }).fill(`127.0.0.1:${node.port}`);
  await page.getByRole('textbox', { name: 'Login' }).fill('k1abc-7');
  await press(page, 'Connect');
  assert.match(await spot('JA0ZZC').innerText(), /Japan.*7\.0485.*new.*<script>alert\(1\)<\/script>.*G4ABC 12:00/is);
  assert.match(await spot('DL1ZZA').innerText(), /14\.074\s+FT8 -12dB schöne Grüße/);
  assert.deepEqual(node.lines, ['\xff\xfe\x01K1ABC-7', 'sh/dx 30']);
  await page.getByText('Display only').waitFor();

  await openTab(page, 'Transmit');
  await press(page, 'Connect');
  await openTab(page, 'Cluster');
  await page.getByText('Tap a spot to tune.').waitFor();
  // A row that has only just come takes no tap.
  await page.waitForTimeout(600);
  await spot('JA0ZZC').click();
  await waitFor(async () => (await rig.ask('f')) === '7047500');

  await app.setOnline(false);
  await page.getByText('Offline. The cluster and PSK Reporter are paused.').waitFor();
  await waitFor(() => node.sockets.size === 0);
  await app.setOnline(true);
  await waitFor(() => node.lines.length === 4);

  await openTab(page, 'Station');
  await press(page, 'Receive');
  await pressAgain(page, 'Stop');
  await openTab(page, 'Cluster');
  await page.getByText('Stop ended the connection to 127.0.0.1').waitFor();
  await waitFor(() => node.sockets.size === 0);
  await spot('JA0ZZC').waitFor();
  await press(page, 'Connect');
  await waitFor(() => node.lines.length === 6);
  await press(page, 'Disconnect');
  await waitFor(() => node.sockets.size === 0);
});

/** Runs in the page: a wait of five minutes or more lasts until `endLongWaits()`. */
function holdLongWaits() {
  const held = [];
  const { setTimeout } = window;
  window.setTimeout = (callback, ms, ...rest) =>
    ms >= 300_000 ? void held.push(callback) : setTimeout(callback, ms, ...rest);
  window.endLongWaits = () => held.splice(0).forEach(callback => callback());
}

test("what a station hears reaches PSK Reporter's socket as IPFIX that ipfixDump parses, and WSJT-X's udp_daemon", async t => {
  const daemon = await startUdpDaemon(t);
  const service = await bindUdp();
  t.after(() => service.close());
  const lanPort = await freeUdpPort();
  // The stand-in for Decolink, unlike our companion, does not say that its band is simulated.
  const station = await startDecolink(t, { appPort: lanPort, mode: 'FT4', seed: 1 });
  station.radio.dialHz = 14_080_000;
  const settings = { lanPort, mode: 'FT4', catKind: 'network', catHost: '127.0.0.1', catPort: station.catPort };
  const { page } = await openApp(t, { pskReporter: service.address().port, settings });
  await page.evaluate(holdLongWaits);

  await press(page, 'Settings');
  await page.getByRole('textbox', { name: 'Send WSJT-X messages to' }).fill(`127.0.0.1:${daemon.port}`);
  await press(page, 'Back');
  await press(page, 'Receive');
  await openTab(page, 'Cluster');
  const toggle = page.getByRole('switch', { name: 'Report to PSK Reporter' });
  assert.equal(await toggle.isChecked(), false);
  await toggle.click();
  await page.getByText(/As K1ABC in FN42\. Waiting: [1-9]/).waitFor({ timeout: 90_000 });
  const [[datagram]] = await Promise.all([once(service, 'message'), page.evaluate(() => window.endLongWaits())]);
  const sentCount = Number(/sent: (\d+)/.exec(await page.getByText(/sent: [1-9]/).innerText())[1]);

  const dump = execFileSync('ipfixDump', ['--element-file', ELEMENTS, '--in', '-'], {
    input: datagram,
    encoding: 'utf8',
  });
  assert.match(dump, new RegExp(`1 Messages, ${sentCount + 1} Data Records, 2 Template Records`));
  const valuesOf = name =>
    [...dump.matchAll(new RegExp(` ${name} : (?:\\(len: \\d+\\) )?(.*)`, 'g'))].map(match => match[1]);
  assert.deepEqual([valuesOf('receiverCallsign'), valuesOf('receiverLocator')], [['K1ABC'], ['FN42']]);
  assert.deepEqual(valuesOf('mode'), Array(sentCount).fill('FT4'));
  assert.equal(valuesOf('frequency').filter(hz => hz > 14_080_000 && hz < 14_083_100).length, sentCount);
  await openTab(page, 'Station');
  const decodes = (await page.getByTestId('decode-text').allInnerTexts()).join('\n');
  const [calls, grids] = [valuesOf('senderCallsign'), valuesOf('senderLocator')];
  assert.ok(
    calls.some((call, index) => decodes.includes(`${call} ${grids[index]}`)),
    `${calls} in\n${decodes}`,
  );

  await daemon.shows(/Dial frequency changed to 14080000\n.*Mode changed to FT4/);
  await daemon.shows(new RegExp(`Decoded .*${calls[0]}`));
  await openTab(page, 'Log');
  await press(page, 'Add');
  await page.getByRole('textbox', { name: 'Callsign' }).fill('K0ZZB');
  await press(page, 'Save');
  await daemon.shows(/Logged K0ZZB .* freq: 14080000 .* my_call: K1ABC/);
  await openTab(page, 'Station');
  await press(page, 'Stop');
  await daemon.shows(/Removed WSJT-X instance/);
});
