import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, afterEach, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { signalAt, TONE } from '../../core/link/fixtures/world.js';
import { encodeMessage } from '../../core/messages/index.js';
import { payloadToTones } from '../../core/protocol/tones.js';
import { decodeWithJt9 } from '../support/jt9.js';
import { startLinkApp } from '../support/linkApp.js';
import { startOnAir } from '../support/onAir.js';
import { startSoundCard } from '../support/pulse.js';
import { assertLeaseEnds, assertUnkeyedWithin } from '../support/rigctld.js';
import { plugInRadio } from '../support/serialRadio.js';
import { waitFor } from '../support/waitFor.js';
import { startWindows, windowsPath } from '../support/wine.js';

let windows;
before(async () => (windows = await startWindows()));
afterEach(() => windows.stopAll());
after(() => windows.close());

const keyed = t => startOnAir(t, { start: windows.startCompanion, kind: 'tune' });

test('the link goes silent: PTT is off within 1 s', async t => {
  const { rig, proxy } = await keyed(t);
  await assertLeaseEnds(t, rig, proxy, () => true);
});

test('the parent process is killed: PTT is off within 1 s, and the working process ends', async t => {
  const { rig, app, companion } = await keyed(t);
  const pid = companion.parentPid();
  await assertUnkeyedWithin(t, 1000, rig, () => process.kill(pid, 'SIGKILL'));
  assert.equal((await app.next('txFailed')).code, 'stationClosed');
  await waitFor(() => !companion.workerPid());
});

test('the working process is killed: PTT is off within 2 s', async t => {
  const { rig, companion } = await keyed(t);
  const pid = companion.workerPid();
  await assertUnkeyedWithin(t, 2000, rig, () => process.kill(pid, 'SIGKILL'));
  await companion.says(/Starting it again, to unkey the radio/);
});

test('log-off or shutdown waits until the radio is unkeyed', async t => {
  const { rig, app } = await keyed(t);
  await windows.finish(['wineboot', '--end-session', '--kill', '--shutdown']);
  assert.equal(await rig.isKeyed(), false);
  assert.equal((await app.next('txFailed')).code, 'stationClosed');
});

/** Runs `code` in another Windows program, which has found the companion's hidden `window`. */
function actOnCompanion(code) {
  const script = join(windows.folder, 'act.cjs');
  const preamble = `
    const [user32, kernel] = ['user32.dll', 'kernelbase.dll'].map(name => require('koffi').load(name));
    const window = user32.func('void *FindWindowW(str16, str16)')('STATIC', 'Hamdigi companion');`;
  writeFileSync(script, preamble + code);
  return windows.node([windowsPath(script)]);
}

test('the console is closed: the radio is unkeyed, and both processes end', async t => {
  const { rig, app, companion } = await keyed(t);
  // Windows runs CtrlRoutine(CTRL_CLOSE_EVENT) on a new thread of each program in the console. Wine's console never does.
  await actOnCompanion(`
    const pid = [0];
    user32.func('uint GetWindowThreadProcessId(void *, _Out_ uint *)')(window, pid);
    const target = kernel.func('void *OpenProcess(uint, int, uint)')(0x1fffff, 0, pid[0]);
    const createThread = kernel.func('void *CreateRemoteThread(void *, void *, size_t, void *, size_t, uint, void *)');
    createThread(target, null, 0, kernel.symbol('CtrlRoutine'), 2, 0, null);`);
  assert.equal((await app.next('txFailed')).code, 'stationClosed');
  assert.equal(await rig.isKeyed(), false);
  assert.equal(await companion.exited, 0);
  assert.equal(companion.workerPid(), undefined);
});

test('going to sleep waits until the radio is unkeyed, and the station comes back', async t => {
  const { rig, app, companion } = await keyed(t);
  const [WM_POWERBROADCAST, PBT_APMSUSPEND] = [0x218, 4];
  await actOnCompanion(
    `user32.func('intptr SendMessageW(void *, uint, uintptr, intptr)')(window, ${WM_POWERBROADCAST}, ${PBT_APMSUSPEND}, 0);`,
  );
  assert.equal(await rig.isKeyed(), false);
  assert.equal((await app.next('txFailed')).code, 'stationClosed');
  await companion.says(/Ctrl\+C stops[^]*Ctrl\+C stops/);
});

test('with sound through WASAPI and CAT on a COM port, jt9 decodes what was played, and Halt unkeys', async t => {
  const { env, record } = await startSoundCard(t);
  const recording = await record();
  const radio = await plugInRadio(t, windows.serialPath, { family: 'civ', baud: 19200, civAddress: 0x94 });
  const app = await startLinkApp(t);
  const devices = ['--input', 'Monitor of', '--output', 'Null Output', '--radio', 'ic7300', '--serial', 'com9'];
  await windows.startCompanion(t, ['--phone', app.address, ...devices], { env });
  await app.ready();
  await sleep(1000);

  const message = 'K0ZZB G9ZZA IO91';
  const slotMs = Date.now();
  const tones = payloadToTones(encodeMessage(message).payload, 'FT4');
  app.client.transmit({ ...signalAt(slotMs + 500, 'FT4'), tones, gain: 0.25 });
  assert.deepEqual(await decodeWithJt9('FT4', await recording.between(slotMs, slotMs + 7500)), [message]);
  assert.equal((await app.next('ptt', event => !event.on)).reason, 'done');
  await app.next('audio', ({ chunk }) => Math.max(...chunk.samples) > 8000);

  app.client.tune(TONE);
  await waitFor(() => radio.keyed);
  app.client.halt();
  assert.equal((await app.next('ptt', event => !event.on)).reason, 'halted');
  assert.equal(radio.keyed, false);
});
