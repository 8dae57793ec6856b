import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { after, describe, test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { launchChromium } from '../support/browser.js';
import { NO_MESSAGE_BUS } from '../support/companion.js';
import { startDesktopHost } from '../support/desktopHost.js';
import { press } from '../support/station.js';
import { bindUdp } from '../support/udp.js';
import { waitFor } from '../support/waitFor.js';

const CHECKOUT = fileURLToPath(new URL('../..', import.meta.url));
const MESSAGE = 'CQ K0ZZB EN34';
const scratch = mkdtempSync(join(tmpdir(), 'hamdigi-install-'));
after(() => rmSync(scratch, { recursive: true, force: true }));

const ENV = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^(HAMDIGI_|NODE_TEST|npm_(package|lifecycle|config_(local_)?prefix))/.test(name),
    ),
  ),
  ...NO_MESSAGE_BUS,
  PATH: dirname(process.execPath) + delimiter + process.env.PATH,
  HAMDIGI_CACHE: join(scratch, 'cache'),
  // Where SQLite has to be compiled, it is against this Node's own headers, and unoptimised to save minutes.
  npm_config_nodedir: dirname(dirname(process.execPath)),
};
const QUICK_SQLITE = { CFLAGS: '-O0', CXXFLAGS: '-O0' };

const run = async (command, args, options) =>
  (await promisify(execFile)(command, args, { env: ENV, maxBuffer: 2 ** 26, ...options })).stdout;

let packing;
const packed = () =>
  (packing ??= run('npm', ['pack', '--silent', '--pack-destination', scratch], { cwd: CHECKOUT }).then(name =>
    join(scratch, name.trim()),
  ));

/** Installs the package into an empty project, and returns the means to run its command there. */
async function install(name, spec, env = ENV) {
  const cwd = join(scratch, name);
  mkdirSync(cwd);
  writeFileSync(join(cwd, 'package.json'), '{"private": true}');
  await run('npm', ['install', spec], { cwd, env: { ...env, ...QUICK_SQLITE } });
  const bin = join(cwd, 'node_modules/.bin/hamdigi');
  return {
    cwd,
    run: (...args) => run(bin, args, { cwd, env }),
    start(t, ...args) {
      const child = spawn(bin, args, { cwd, env });
      const exited = once(child, 'close');
      let output = '';
      for (const stream of [child.stdout, child.stderr]) stream.on('data', text => (output += text));
      t.after(() => child.kill() && exited);
      return () => output;
    },
  };
}

async function assertCompanionStreams(t, hamdigi) {
  const phone = await bindUdp();
  t.after(() => phone.close());
  let audioPackets = 0;
  phone.on('message', bytes => (audioPackets += bytes.length > 500 && bytes.toString('latin1', 0, 4) === 'HFGW'));
  await hamdigi.run('encode', '--mode', 'ft8', '--out', 'play.wav', MESSAGE);
  const output = hamdigi.start(
    t,
    'companion',
    '--config',
    'companion.json',
    '--cat-port',
    '0',
    '--phone',
    `127.0.0.1:${phone.address().port}`,
    '--play',
    'play.wav',
  );
  await waitFor(() => audioPackets >= 10, { timeoutMs: 40_000 }).catch(() => assert.fail(output()));
}

for (const [source, specOf] of Object.entries({
  'npm pack': packed,
  'a git URL': () => `git+${pathToFileURL(CHECKOUT)}`,
})) {
  describe(`installed from ${source} on Node ${process.versions.node}`, () => {
    let installing;
    const installed = () =>
      (installing ??= Promise.resolve(specOf()).then(spec => install(source.replaceAll(' ', '-'), spec)));

    test('decode finds what encode wrote', async () => {
      const hamdigi = await installed();
      await hamdigi.run('encode', '--mode', 'ft8', '--out', 'slot.wav', MESSAGE);
      assert.equal(JSON.parse(await hamdigi.run('decode', '--json', 'slot.wav')).message, MESSAGE);
    });

    test('the companion streams', async t => assertCompanionStreams(t, await installed()));

    test('the relay is healthy', async t => {
      const output = (await installed()).start(t, 'relay', '--port', '0', '--data', 'relay');
      const [origin] = await waitFor(() => /http:\/\/127\.0\.0\.1:\d+/.exec(output())).catch(() =>
        assert.fail(output()),
      );
      assert.equal((await fetch(`${origin}/healthz`)).status, 200);
    });

    test('the desktop version decodes the demo', async t => {
      const { cwd } = await installed();
      const host = await startDesktopHost({
        root: join(cwd, 'node_modules/hamdigi'),
        dataDir: join(cwd, 'desktop'),
        env: { ...ENV, HAMDIGI_WEB_DIR: undefined },
      });
      t.after(() => host.stop());
      const browser = await launchChromium();
      t.after(() => browser.close());
      const page = await browser.newPage({ locale: 'en-US' });
      await page.goto(host.url);
      await press(page, 'Skip to demo');
      await page.getByTestId('decode').first().waitFor({ timeout: 60_000 });
    });
  });
}

test(`the companion installs and runs on Node ${process.versions.node} with no compiler and no React Native`, async t => {
  const tools = join(scratch, 'tools');
  mkdirSync(tools);
  for (const name of ['node', 'npm', 'sh', 'env']) {
    symlinkSync(
      ENV.PATH.split(delimiter)
        .map(folder => join(folder, name))
        .find(existsSync),
      join(tools, name),
    );
  }
  const hamdigi = await install('no-compiler', await packed(), {
    ...ENV,
    PATH: tools,
    HAMDIGI_CACHE: join(scratch, 'empty'),
  });
  assert.deepEqual(
    readdirSync(join(hamdigi.cwd, 'node_modules')).filter(name => /react/.test(name)),
    [],
  );
  await assertCompanionStreams(t, hamdigi);
  assert.match(await hamdigi.run('companion', '--list'), /ic7300/);
  await assert.rejects(hamdigi.run('decode', 'play.wav'), /needs a C\+\+17 compiler/);
});
