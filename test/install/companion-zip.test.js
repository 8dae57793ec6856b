import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { unzipSync } from 'fflate';
import { scratchFolder } from '../support/cli.js';
import { startLinkApp } from '../support/linkApp.js';
import { startSoundCard } from '../support/pulse.js';
import { startDummyRig } from '../support/rigctld.js';

const SCRIPT = fileURLToPath(new URL('../../scripts/build-companion-zip.js', import.meta.url));

async function build(folder, ...args) {
  const { stdout } = await promisify(execFile)(process.execPath, [SCRIPT, '--out', folder, ...args]);
  const files = Object.entries(unzipSync(readFileSync(stdout.trim())));
  return new Map(files.map(([name, bytes]) => [name.replace('hamdigi-companion/', ''), Buffer.from(bytes)]));
}

test('the Windows zip has its launcher, Node.js and Windows binaries only', async t => {
  const folder = scratchFolder(t);
  writeFileSync(join(folder, 'given.exe'), 'stands for Node.js');
  const files = await build(folder, '--node', join(folder, 'given.exe'));
  const binaries = [...files].filter(([name]) => name.endsWith('.node'));
  assert.deepEqual(
    binaries.map(([, bytes]) => bytes.toString('latin1', 0, 2)),
    ['MZ', 'MZ'],
  );
  assert.equal(String(files.get('node.exe')), 'stands for Node.js');
  assert.match(String(files.get('Start companion.cmd')), /"%~dp0bin\\hamdigi.js" companion %\*\r\n/);
  assert.ok(files.has('bin/hamdigi.js'));
});

test('the same zip, built for this system, runs a live station', async t => {
  const folder = join(scratchFolder(t), 'with a space');
  for (const [name, bytes] of await build(folder, '--target', `${process.platform}-${process.arch}`)) {
    if (!name || name.endsWith('/')) continue;
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), bytes);
  }
  const { env } = await startSoundCard(t);
  const rig = await startDummyRig();
  t.after(rig.close);
  const app = await startLinkApp(t);
  const args = ['bin/hamdigi.js', 'companion', '--config', 'settings.json', '--phone', app.address, '--cat-port', '0'];
  const devices = ['--input', 'Rig RX', '--output', 'Rig TX', '--rigctld', rig.address];
  const stdio = ['ignore', 'ignore', 'inherit'];
  const companion = spawn(process.execPath, [...args, ...devices], { cwd: folder, env, stdio });
  const exited = once(companion, 'exit');
  try {
    await app.ready();
    app.client.tune({ offsetHz: 1000, gain: 0.1 });
    await app.next('audio', ({ chunk }) => Math.max(...chunk.samples) > 3000);
    assert.ok(await rig.isKeyed());
  } finally {
    companion.kill();
    await exited;
  }
});
