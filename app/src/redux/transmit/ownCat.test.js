import { createFakeServices } from '../../../test/fakeServices';
import { goOnAir, isOff, onAir, until, wait } from '../../../test/onAir';
import { demoPressed, stopPressed } from '../connection/slice';
import { cqPressed, enablePressed } from '../contact/slice';
import { haltPressed } from '../ptt/slice';
import { clearDataConfirmed, settingsChanged } from '../settings/slice';
import { tunePressed, txNoticeCleared } from './slice';

test('without a lease, a radio that cannot be reached is reported, and unkeyed first when it can be', async () => {
  const app = await onAir({ ptt: 'cat' });
  app.cat.isCut = true;
  await wait(8000);
  expect([app.radio.keyed, app.isArmed(), app.notice()]).toEqual([true, false, 'unkeyFailed']);
  app.dispatch(enablePressed());
  expect([app.isArmed(), app.notice()]).toEqual([false, 'unkeyFailed']);
  app.cat.lines.length = 0;
  app.cat.isCut = false;
  await wait(30000);
  expect(app.cat.lines.find(line => !line.startsWith('\\'))).toBe('T 0');
  expect([isOff(app), app.notice(), app.radio.keyings]).toEqual([true, null, 1]);
});

test("over USB-OTG the radio is keyed around the companion's audio, and unkeyed when the link fails", async () => {
  const replies = { 0x03: [3, 0, 0x40, 0x07, 0x14, 0], 0x26: [0x26, 0, 1, 1, 1], 0x0f: [0x0f, 0] };
  const ptt = [];
  const { usbSerial } = createFakeServices();
  usbSerial.plug({ id: 'cable' }, peer => {
    peer.onData = frame => {
      const setsPtt = frame[4] === 0x1c && frame.length === 8;
      if (setsPtt) ptt.push(frame[6]);
      const reply = setsPtt ? [0xfb] : frame[4] === 0x1c ? [0x1c, 0, ptt.at(-1)] : (replies[frame[4]] ?? [0xfa]);
      peer.write(Uint8Array.of(0xfe, 0xfe, 0xe0, 0x94, ...reply, 0xfd));
    };
  });
  const settings = { catKind: 'usb', usbDeviceId: 'cable', usbRadioId: 'ic7300', timeoutTimerConfirmed: true };
  const app = await onAir({ ptt: 'vox', settings, services: { usbSerial } });
  await until(34000);
  expect([ptt, app.played.length]).toEqual([[0, 1, 0, 1], 2]);
  app.network.isCut = true;
  await wait(1000);
  expect(ptt).toEqual([0, 1, 0, 1, 0]);
});

test.each([
  ['Stop, with the warning dismissed', [stopPressed(), txNoticeCleared()]],
  ['Demo', [demoPressed()]],
  ['Demo and Stop', [demoPressed(), stopPressed()]],
])('a radio that was out of reach for a minute is unkeyed promptly, even after %s', async (_, actions) => {
  const app = await onAir({ ptt: 'cat' });
  app.cat.isCut = true;
  await wait(8000);
  for (const action of actions) {
    app.dispatch(action);
    await wait(1000);
  }
  await wait(60_000);
  app.cat.isCut = false;
  await wait(4000);
  expect([isOff(app), app.state().rig.cat]).toEqual([true, 'off']);
});

test('"done" is no proof of an unkey: it is repeated until the radio reads as receiving', async () => {
  const app = await onAir({ ptt: 'cat' });
  app.radio.missedUnkeys = 2;
  app.dispatch(haltPressed());
  await wait(600);
  expect([isOff(app), app.notice()]).toEqual([true, null]);
});

test('a radio that says "done" and goes on transmitting is reported, and gets nothing more to send', async () => {
  const app = await onAir({ ptt: 'cat' });
  app.radio.missedUnkeys = Infinity;
  await until(16000);
  expect([app.isArmed(), app.notice()]).toEqual([false, 'unkeyFailed']);
  app.dispatch(tunePressed());
  await wait(1000);
  expect([app.played.length, app.notice()]).toEqual([1, 'unkeyFailed']);
  app.radio.missedUnkeys = 0;
  await wait(1000);
  expect([isOff(app), app.notice()]).toEqual([true, null]);
});

test.each([
  ['Disconnect', 4000, settingsChanged({ catKind: 'none' })],
  ['Disconnect', 20000, settingsChanged({ catKind: 'none' })],
  ['Demo', 4000, demoPressed()],
  ['Clear all data', 4000, clearDataConfirmed()],
])('%s, %i ms into calling CQ, unkeys and disarms without a false alarm', async (_, atMs, action) => {
  const app = await onAir({ ptt: 'cat' });
  await until(atMs);
  app.dispatch(action);
  await wait(100);
  expect(isOff(app)).toBe(true);
  await until(34000);
  expect([app.played.length, app.notice()]).toEqual([1, null]);
});

test('a simulated or replayed band never keys the radio that the app is connected to', async () => {
  const app = await onAir({ ptt: 'cat', live: false });
  expect([app.state().rig.cat, app.radio.keyings]).toEqual(['connected', 0]);
});

test('when a companion comes back without its radio, the app keys by the CAT that it was given', async () => {
  const settings = { catKind: 'network', catHost: '192.0.2.20', timeoutTimerConfirmed: true };
  const app = await goOnAir({ settings });
  app.startStation({ hasRadio: false });
  await until(-500);
  app.dispatch(cqPressed());
  await until(4000);
  expect([app.state().rig.path, app.radio.keyed]).toEqual(['network', true]);
});

test.each([0, 8000])(
  'Clear all data, %i ms after CAT was cut in TX, ends neither the warning nor the retries',
  async ms => {
    const app = await onAir({ ptt: 'cat' });
    app.cat.isCut = true;
    await wait(ms);
    app.dispatch(clearDataConfirmed());
    await wait(30_000);
    expect([app.state().settings.values.callsign, app.radio.keyed, app.notice()]).toEqual(['', true, 'unkeyFailed']);
    app.cat.isCut = false;
    await wait(5000);
    expect([isOff(app), app.notice(), app.services.tcp.peers.size]).toEqual([true, null, 0]);
  },
);
