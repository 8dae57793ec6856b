import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { test } from 'node:test';
import { writeWav } from '../core/wav/write.js';
import { runHamdigi, scratchFolder } from '../test/support/cli.js';
import { startCompanion } from '../test/support/companion.js';
import { startLinkApp } from '../test/support/linkApp.js';
import { waitFor } from '../test/support/waitFor.js';
import { loadSettings, saveSettings } from './config.js';

const PHONE = ['--phone', '127.0.0.1:9'];

function folderWithRecording(t) {
  const cwd = scratchFolder(t);
  writeFileSync(join(cwd, 'a.wav'), writeWav({ rateHz: 12000, samples: new Int16Array(45_000).fill(77) }));
  return { cwd, recording: join(cwd, 'a.wav') };
}

async function listen(t) {
  const server = createServer(socket => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close());
  return server.address().port;
}

test('a recording reaches the app over UDP, flagged as not live, and nothing is saved', async t => {
  const app = await startLinkApp(t);
  const args = ['--phone', app.address, '--play', folderWithRecording(t).recording, '--call', 'g9zza'];
  const companion = await startCompanion(t, args);
  const { source } = await app.ready();
  assert.deepEqual([source.kind, source.live, source.hasRadio, source.call], ['companion', false, false, 'G9ZZA']);
  assert.equal((await app.next('audio')).chunk.samples[0], 77);
  await companion.stop();
  assert.deepEqual([await companion.exited, existsSync(companion.configFile)], [0, false]);
});

test("a recording begins on the app's slot grid, whatever this computer's clock says", async t => {
  const recording = join(scratchFolder(t), 'click.wav');
  writeFileSync(recording, writeWav({ rateHz: 12000, samples: new Int16Array(45_000).fill(77, 0, 1) }));
  const app = await startLinkApp(t, { now: () => Date.now() - 1900 });
  await startCompanion(t, ['--phone', app.address, '--play', recording]);
  const isOnGrid = ({ captureMs }) => (captureMs + 400) % 3750 < 800;
  await app.next('audio', ({ chunk }) => chunk.samples[0] === 77 && isOnGrid(chunk));
});

test('mistakes get one line that names them', async t => {
  const { cwd } = folderWithRecording(t);
  writeFileSync(join(cwd, 'text.wav'), 'This is no recording, although it is long enough to be one.');
  const port = String(await listen(t));
  const withRadio = ['--play', 'a.wav', '--rigctld', `127.0.0.1:${port}`];
  const cases = [
    [['--play', 'a.wav'], /--phone/],
    [['--phone', 'my-phone'], /"my-phone" is not an IP address/],
    [[...PHONE, '--play', 'missing.wav'], /cannot read missing.wav: no such file/],
    [[...PHONE, '--play', 'text.wav'], /text.wav is not/],
    [[...PHONE, '--radio', 'ic7300'], /--radio needs --serial/],
    [[...PHONE, '--radio', 'ic718', '--serial', 'COM9'], /IC-718 cannot be keyed over CAT/],
    [[...PHONE, ...withRadio, '--cat-port', port], new RegExp(`CAT port ${port} is in use`)],
  ];
  await Promise.all(
    cases.map(async ([args, message]) => {
      const { status, stderr } = await runHamdigi(['companion', '--config', 'none.json', ...args], { cwd });
      assert.match(stderr, message);
      assert.deepEqual([status, stderr.trim().split('\n').length], [1, 1]);
    }),
  );
});

test('a replayed band never gets the saved radio', async t => {
  const { cwd, recording } = folderWithRecording(t);
  const app = await startLinkApp(t);
  const configFile = join(cwd, 'companion.json');
  const radio = { rigctld: { host: '127.0.0.1', port: await listen(t) } };
  saveSettings(configFile, { phone: { host: '127.0.0.1', port: app.port }, radio });
  await startCompanion(t, ['--play', recording], { configFile });
  assert.equal((await app.ready()).source.hasRadio, false);
});

test('another phone is refused, and served once the operator agrees', async t => {
  const first = await startLinkApp(t);
  const second = await startLinkApp(t, { host: '127.0.0.2', port: first.port });
  const radio = ['--rigctld', `127.0.0.1:${await listen(t)}`];
  const args = ['--phone', first.address, '--play', folderWithRecording(t).recording, ...radio];
  const companion = await startCompanion(t, args);
  await first.ready();
  connect({ host: '127.0.0.1', port: companion.catPort, localAddress: '127.0.0.2' }).on('error', () => {});
  await waitFor(() => companion.output().includes('127.0.0.2 asked for the radio and was refused'));
  assert.ok(second.events.every(event => event.type === 'stats'));
  companion.child.stdin.write('y\n');
  await second.ready();
});

test('the computer is kept awake for as long as the companion runs, even if that is killed', async t => {
  const { cwd, recording } = folderWithRecording(t);
  const log = join(cwd, 'log');
  const standIn = `#!/bin/sh\necho "$@" >'${log}'\nfor last; do :; done\n$last\necho released >>'${log}'\n`;
  for (const name of ['systemd-inhibit', 'caffeinate']) writeFileSync(join(cwd, name), standIn, { mode: 0o755 });
  const { address } = await startLinkApp(t);
  const env = { PATH: `${cwd}:${process.env.PATH}` };
  const companion = await startCompanion(t, ['--phone', address, '--play', recording], { env });
  const logged = () => (existsSync(log) ? readFileSync(log, 'utf8') : '');
  assert.match(await waitFor(logged), /^(--what=sleep .*|-i) cat\n$/);
  companion.child.kill('SIGKILL');
  await waitFor(() => logged().endsWith('released\n'));

  for (const name of ['systemd-inhibit', 'caffeinate']) writeFileSync(join(cwd, name), '#!/bin/sh\nexit 1\n');
  const refused = await startCompanion(t, ['--phone', address, '--play', recording], { env });
  await waitFor(() => refused.output().includes('could not keep this computer awake'));
});

test('settings are private and versioned, and a file that cannot be read is left alone', t => {
  const file = join(scratchFolder(t), 'new', 'companion.json');
  const settings = {
    phone: { host: '192.0.2.7', port: 5555 },
    input: { id: 'a', name: 'A' },
    output: null,
    call: 'G9ZZA',
  };
  saveSettings(file, { ...settings, simulate: {} });
  assert.deepEqual(JSON.parse(readFileSync(file, 'utf8')), { version: 1, ...settings });
  assert.deepEqual(loadSettings(file).phone, settings.phone);
  assert.equal(statSync(file).mode & 0o077, 0);

  for (const [text, cause] of [
    ['{"version": 2}', /version 2/],
    ['{"version": 1, "phone": {"host": "phone", "port": 1}}', /not an IP address/],
    ['{"vers', /cannot use .*companion.json/],
  ]) {
    writeFileSync(file, text);
    assert.throws(() => loadSettings(file), cause);
    assert.equal(readFileSync(file, 'utf8'), text);
  }
});
