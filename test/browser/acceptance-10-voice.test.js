import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp } from '../support/browser.js';
import { startCompanion } from '../support/companion.js';
import { startDummyRig } from '../support/rigctld.js';
import { openTab, press } from '../support/station.js';
import { freeUdpPort, startUdpProxy } from '../support/udp.js';
import { waitFor } from '../support/waitFor.js';

/** The app in voice, receiving from the real companion with Hamlib's dummy radio on 40 m. */
async function startInVoice(t, options) {
  const rig = await startDummyRig({ dialHz: 7_150_000 });
  t.after(rig.close);
  const lanPort = await freeUdpPort();
  const sent = [];
  const drop = (packet, toward) => void (toward === 'station' && sent.push(packet));
  const tap = await startUdpProxy(t, { appPort: lanPort, drop });
  await startCompanion(t, ['--phone', tap.address, '--simulate', '--rigctld', rig.address]);

  const app = await openApp(t, { settings: { lanPort }, hasTouch: true, ...options });
  const { page } = app;
  await press(page, 'Receive');
  await openTab(page, 'Transmit');
  await page.getByText('Through the companion').waitFor();
  await page.getByTestId('rig-dial').getByText('7.150').waitFor();
  await page.getByRole('radio', { name: 'Voice' }).click();
  await page.getByText('LSB-D').waitFor();

  const devtools = await page.context().newCDPSession(page);
  const talk = page.getByRole('button', { name: 'Hold to talk' });
  async function touch(type) {
    const { x, y, width, height } = await talk.boundingBox();
    const points = { touchStart: [{ x: x + width / 2, y: y + height / 2 }], touchMove: [{ x: x + 10, y: y - 150 }] };
    await devtools.send('Input.dispatchTouchEvent', { type, touchPoints: points[type] ?? [] });
  }
  return { app, page, rig, sent, talk, touch };
}

test('acceptance 10: with the microphone denied, holding the voice button sends nothing and shows the hint', async t => {
  const { page, rig, sent, talk, touch } = await startInVoice(t, { microphone: 'denied' });
  await touch('touchStart');
  await page.getByText("Allow it in the browser's site settings.").waitFor();
  assert.equal(await rig.isKeyed(), false);
  await touch('touchEnd');
  assert.equal(await talk.isDisabled(), true);
  assert.deepEqual(new Set(sent.map(packet => packet.type)), new Set(['ping', 'utc', 'cat']));
  assert.ok(!sent.some(packet => packet.text?.startsWith('T')));
});

test('voice keys the radio while held, and lets go on lifting, on a cancelled touch and on leaving the screen', async t => {
  const { app, page, rig, sent, touch } = await startInVoice(t);
  await page.context().grantPermissions(['microphone']);
  for (const letGo of [() => touch('touchEnd'), () => touch('touchCancel'), () => app.setHidden(true)]) {
    sent.length = 0;
    await touch('touchStart');
    await page.getByText('Release to listen').waitFor();
    await touch('touchMove');
    await waitFor(() => sent.some(packet => packet.type === 'voiceAudio' && packet.data.some(byte => byte !== 0)));
    assert.equal(await rig.isKeyed(), true);
    await letGo();
    await waitFor(async () => !(await rig.isKeyed()));
    await page.getByText('Hold to talk').waitFor();
  }
});

test('the speaker is hushed for an over, and the same page plays the reply', async t => {
  const { page, rig, touch } = await startInVoice(t);
  await page.context().grantPermissions(['microphone']);
  const speaker = await (await page.waitForSelector('iframe[title=""]', { state: 'attached' })).contentFrame();
  await speaker.waitForFunction(() => window.host, null, { polling: 50 });
  await speaker.evaluate(() => {
    window.calls = [];
    for (const name of ['start', 'stop']) AudioBufferSourceNode.prototype[name] = () => window.calls.push(name);
  });
  const lastCallIs = name => speaker.waitForFunction(name => window.calls.at(-1) === name, name, { polling: 50 });

  await lastCallIs('start');
  await touch('touchStart');
  await waitFor(rig.isKeyed);
  await lastCallIs('stop');
  await touch('touchEnd');
  await lastCallIs('start');
});
