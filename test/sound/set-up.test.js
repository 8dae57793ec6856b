import assert from 'node:assert/strict';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { scratchFolder } from '../support/cli.js';
import { spawnCompanion, startCompanion } from '../support/companion.js';
import { startLinkApp } from '../support/linkApp.js';
import { startSoundCard } from '../support/pulse.js';
import { startDummyRig } from '../support/rigctld.js';
import { watchSerialLines } from '../support/serialLines.js';
import { plugInRadio } from '../support/serialRadio.js';
import { sitDown } from '../support/terminal.js';
import { waitFor } from '../support/waitFor.js';

const IC7300 = { family: 'civ', baud: 19200, civAddress: 0x94 };
const KEYING = [0x1c, 0, 1];
const pathFor = t => join(scratchFolder(t), 'radio');

async function startShack(t) {
  const card = await startSoundCard(t);
  await card.record();
  return card;
}

test('a right radio: each answer is proved, only consent keys it, and the next start and --check ask nothing', async t => {
  const { env, hiss } = await startShack(t);
  await hiss();
  const path = pathFor(t);
  const radio = await plugInRadio(t, path, IC7300);
  const app = await startLinkApp(t);
  const operator = sitDown(t, [], { env });
  await operator.pickRadio('Icom', 'IC-7300', path);
  await operator.read(/OK: the radio answers at 19200 baud and address 94\. Its dial is at 14\.074 MHz/);
  await operator.answer(/sound input[^]*Number: /, '9');
  await operator.answer(/Type a number from 1 to 3/, '1');
  await operator.read(/Listening: \[#+\.+\] -\d\d dB[^]*OK: “Rig RX” has audio/);
  await operator.answer(/sound output[^]*1 {2}Rig RX[^]*Number \[1\]: /, '2');
  await operator.read(/Key the radio now\? \(y\/n\) \[n\]: /);
  assert.deepEqual([radio.changes, existsSync(operator.configFile)], [[], false]);
  operator.child.stdin.write('y\r');
  await operator.read(/OK: the radio keyed and unkeyed/);
  const keyings = () => radio.changes.filter(change => `${change}` === `${KEYING}`).length;
  assert.deepEqual([keyings(), radio.keyed], [1, false]);
  await operator.answer(/callsign/, 'g9zza');
  await operator.answer(/Locator/, 'nowhere');
  await operator.answer(/"nowhere" is not a locator/, 'io91');
  await operator.answer(/phone’s address/, app.address);
  const { source } = await app.ready();
  assert.deepEqual([source.live, source.hasRadio, source.call, source.grid], [true, true, 'G9ZZA', 'IO91']);
  operator.child.stdin.write('\x03');
  assert.equal(await operator.exited, 0);
  assert.deepEqual(operator.saved().output, { id: 'alsa:rig_out', name: 'Rig TX' });

  const { configFile } = operator;
  const second = await startCompanion(t, [], { env, configFile });
  assert.match(second.output(), /^Sending “Rig RX”/m);
  await second.stop();

  const check = spawnCompanion(t, ['--check'], { env, configFile });
  check.child.stdin.end();
  assert.equal(await check.exited, 0);
  assert.match(check.output(), /14\.074 MHz[^]*has audio[^]*PTT was not tested[^]*The check passed/);
  assert.equal(keyings(), 1);
});

test('a wrong baud rate and address are found on a port that is opened once, and --check names a stale rate', async t => {
  const { env, hiss } = await startShack(t);
  await hiss();
  const path = pathFor(t);
  const lines = watchSerialLines(t);
  const radio = await plugInRadio(t, path, { ...IC7300, baud: 115200, civAddress: 0x88 });
  const { address } = await startLinkApp(t);
  const operator = sitDown(t, ['--phone', address, '--call', 'G9ZZA', '--locator', 'IO91'], {
    env: { ...env, ...lines.env },
  });
  await operator.pickRadio('Icom', 'IC-7300', path);
  await operator.read(/at 19200 baud…[^]*OK: the radio answers at 115200 baud and address 88/);
  await operator.pick('sound input', 'Rig RX');
  assert.deepEqual([radio.changes, lines.history()], [[], ['open rts=1 dtr=1', 'set rts=0 dtr=0']]);
  await operator.pick('sound output', 'None');
  await operator.read(/Ctrl\+C stops/);
  operator.child.stdin.write('\x03');
  await operator.exited;
  const saved = operator.saved();
  assert.deepEqual(saved.radio.serial, { radioId: 'ic7300', path, baud: 115200, civAddress: 0x88 });

  saved.radio.serial.baud = 9600;
  writeFileSync(operator.configFile, JSON.stringify(saved));
  const check = spawnCompanion(t, ['--check'], { env, configFile: operator.configFile });
  assert.equal(await check.exited, 1);
  assert.match(check.output(), /answers at 115200 baud[^]*other settings than the saved/);
});

test('a silent Yaesu: its menu items are named, and RTS is raised only after a yes', async t => {
  const { env } = await startShack(t);
  const path = pathFor(t);
  const lines = watchSerialLines(t);
  const isAwake = () => lines.history().at(-1) === 'set rts=1 dtr=0';
  const radio = await plugInRadio(t, path, { family: 'yaesu', baud: 4800, isAwake });
  const operator = sitDown(t, [], { env: { ...env, ...lines.env } });
  await operator.pickRadio('Yaesu', 'FT-991A', path);
  await operator.answer(/“CAT RTS” in its menu[^]*Try again with RTS high/, '');
  await operator.read(/does not answer on[^]*“CAT RATE”[^]*“CAT RTS”/);
  assert.ok(!lines.history().includes('set rts=1 dtr=0'));
  await operator.pick('What now', 'Try again');
  await operator.answer(/Try again with RTS high/, 'y');
  await operator.read(/OK: the radio answers at 4800 baud[^]*sound input/);
  assert.deepEqual([radio.changes, lines.history().at(-1)], [[], 'set rts=0 dtr=0']);
});

test('a missing port and a silent input are named, and giving up saves nothing', async t => {
  const { env, hiss } = await startShack(t);
  const path = pathFor(t);
  const operator = sitDown(t, [], { env });
  await operator.pickRadio('Icom', 'IC-7300', path);
  await operator.read(new RegExp(`Problem: There is no port ${path}\\. This computer has `));
  await plugInRadio(t, path, IC7300);
  await operator.pick('What now', 'Try again');
  await operator.pick('sound input', 'Rig RX');
  await operator.read(/Problem: “Rig RX” is silent \(-99 dB\)/);
  await hiss();
  await operator.pick('What now', 'Try again');
  await operator.answer(/has audio[^]*sound output[^]*Number/, '\x03');
  await operator.read(/nothing was saved/);
  assert.deepEqual([await operator.exited, existsSync(operator.configFile)], [1, false]);
});

test('the PTT test refuses a dial outside the bands, and a killed set-up leaves the radio unkeyed', async t => {
  const { env, hiss } = await startShack(t);
  await hiss();
  const rig = await startDummyRig({ dialHz: 15_000_000 });
  const configFile = join(scratchFolder(t), 'companion.json');
  const sound = { input: { id: 'alsa:rig_in', name: 'Rig RX' }, output: { id: 'alsa:rig_out', name: 'Rig TX' } };
  writeFileSync(
    configFile,
    JSON.stringify({ version: 1, ...sound, radio: { rigctld: { host: rig.host, port: rig.port } } }),
  );
  t.after(rig.close);
  function check() {
    const running = spawnCompanion(t, ['--check'], { env, configFile });
    running.child.stdin.write('y\n');
    return running;
  }
  const refused = check();
  assert.equal(await refused.exited, 1);
  assert.match(refused.output(), /15\.000 MHz is outside the amateur bands/);

  await rig.ask('F 7074000');
  const { child } = check();
  await waitFor(rig.isKeyed);
  child.kill('SIGKILL');
  await waitFor(async () => !(await rig.isKeyed()));
});
