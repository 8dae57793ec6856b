import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { after, afterEach, before, test } from 'node:test';
import { openApp } from '../support/browser.js';
import { jsonLines, runHamdigi } from '../support/cli.js';
import { assertLogged, saveDemoContact, tapCq, waitForDial } from '../support/contact.js';
import { startSoundCard } from '../support/pulse.js';
import { plugInRadio } from '../support/serialRadio.js';
import { waitForState } from '../support/station.js';
import { startWindows, windowsPath } from '../support/wine.js';

let windows;
before(async () => (windows = await startWindows()));
afterEach(() => windows.stopAll());
after(() => windows.close());

const IC7300 = { family: 'civ', baud: 9600, civAddress: 0x94 };

test('every binary in the zip finds its libraries in the zip or in Windows itself', () => {
  const names = readdirSync(windows.folder, { recursive: true });
  const binaries = names.filter(name => /\.(exe|dll|node)$/i.test(name));
  assert.ok(binaries.includes('node.exe') && binaries.includes('engine/node/engine.node'));
  for (const binary of binaries) {
    const text = readFileSync(join(windows.folder, binary), 'latin1');
    assert.ok(text.startsWith('MZ'), binary);
    // Wine has its own copies of these, and a new Windows has none.
    for (const [library] of text.matchAll(/(vcruntime|msvcp1|libstdc\+\+|libgcc|libwinpthread)[\w-]*\.dll(?=\0)/gi)) {
      assert.ok(names.includes(library.toLowerCase()), `${binary} needs ${library}`);
    }
  }
});

test('decode gives the same messages as on Linux, in each mode', async () => {
  const recordings = process.env.HAMDIGI_RECORDINGS;
  assert.ok(recordings, 'This test needs HAMDIGI_RECORDINGS: a folder of off-air FT8 WAV files.');
  const offAir = readdirSync(recordings, { recursive: true }).filter(name => /ft8.*\.wav$/i.test(name));
  const cases = [
    [
      'ft8',
      ...offAir
        .sort()
        .filter((_, index) => index % 12 === 0)
        .map(name => join(recordings, name)),
    ],
  ];
  for (const mode of ['ft4', 'ft2']) {
    const file = join(windows.scratch, `${mode}.wav`);
    await windows.hamdigi(['encode', '--mode', mode, '--out', windowsPath(file), 'CQ K0ZZB EN34']);
    cases.push([mode, file]);
  }
  for (const [mode, ...files] of cases) {
    const messagesIn = text =>
      jsonLines(text.replace(/^[^{].*$/gm, ''))
        .map(({ message }) => message)
        .sort();
    const flags = ['decode', '--json', '--mode', mode];
    const expected = messagesIn((await runHamdigi([...flags, ...files])).stdout);
    assert.ok(expected.length >= files.length);
    assert.deepEqual(messagesIn((await windows.hamdigi([...flags, ...files.map(windowsPath)])).output), expected);
  }
});

test('"Try Hamdigi": Chromium completes a contact with the Windows desktop host', async t => {
  const { page } = await openApp(t, { settings: { mode: 'FT2' }, spawnHost: windows.hostOf('Try Hamdigi') });
  const call = await tapCq(page);
  await saveDemoContact(page);
  await assertLogged(page, call);
});

test('"Operate at this PC" sets the station up and receives; "Check station" and "Change settings" follow', async t => {
  const { env, hiss } = await startSoundCard(t);
  await hiss();
  const radio = await plugInRadio(t, windows.serialPath, IC7300);
  // Icom, IC-7300, another port, keyed by CAT; the second input and output; no PTT test; callsign and locator.
  const answers = ['1', '7', '1', 'COM9', '', '2', '2', 'n', 'G9ZZA', 'IO91'];
  const lines = typed => ({ env, input: `${typed.join('\r\n')}\r\n` });
  const { settingsFile } = windows;

  mkdirSync(dirname(settingsFile), { recursive: true });
  writeFileSync(settingsFile, JSON.stringify({ version: 1, catPort: 0 }));

  await t.test('the first start', async first => {
    const spawnHost = windows.hostOf('Operate at this PC', lines(answers));
    const { page } = await openApp(first, { spawnHost });
    await waitForState(page, 'Receiving');
    await waitForDial(page);
  });
  const saved = JSON.parse(readFileSync(settingsFile, 'utf8'));
  assert.deepEqual([saved.radio.serial.baud, saved.phone], [9600, undefined]);
  assert.ok(!radio.changes.some(([command, , keyed]) => command === 0x1c && keyed));

  const check = windows.launch('Check station', [], lines(['y', '']));
  await check.says(/14\.074 MHz[^]*has audio[^]*the radio keyed and unkeyed[^]*The check passed/);
  await windows.stopAll();

  const change = windows.launch('Change settings', [], lines(['1', '7', '1', 'COM7', '']));
  await change.says(/There is no port COM7\. This computer has/);
});

test('a launcher that was not unpacked says so', async () => {
  const alone = join(windows.scratch, 'alone.cmd');
  writeFileSync(alone, readFileSync(join(windows.folder, 'Start companion.cmd')));
  assert.match((await windows.finish(['cmd', '/c', windowsPath(alone)], { input: '\r\n' })).output, /Unpack the zip/);
});

test('Windows is told to stay awake, and released', async () => {
  const script = join(windows.folder, 'awake.js');
  writeFileSync(
    script,
    `import koffi from 'koffi';
     import { keepAwake } from './companion/keepAwake.js';
     const swap = koffi.load('kernel32.dll').func('uint SetThreadExecutionState(uint)');
     const read = () => { const state = swap(0x80000000); swap(state); return state.toString(16); };
     const release = await keepAwake(console.log);
     console.log(read(), (release(), read()));`,
  );
  assert.equal((await windows.node([windowsPath(script)])).output.trim(), '80000001 80000000');
});
