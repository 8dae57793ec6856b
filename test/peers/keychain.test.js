import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { PASSWORD_KEY, TOKEN_KEY } from '../../core/relay/secretKeys.js';
import { prepareHosts } from '../../desktop/fixtures/tab.js';
import { scratchFolder } from '../support/cli.js';
import { waitFor } from '../support/waitFor.js';

const PASSWORD = JSON.stringify({
  version: 1,
  origin: 'https://relay.invalid',
  user: 'k2ful',
  password: 'Geheim ü 73',
});
const TOKEN = 'a-revocable-token';

/** GNOME's Secret Service, unlocked, on a bus of its own that can start nothing else. */
async function startKeyring(t) {
  const children = [];
  t.after(() => children.forEach(child => child.kill('SIGKILL')));
  const home = scratchFolder(t);
  const env = {
    PATH: process.env.PATH,
    HOME: home,
    XDG_RUNTIME_DIR: home,
    DBUS_SESSION_BUS_ADDRESS: `unix:path=${home}/bus`,
  };
  const rules = '<allow own="*"/><allow send_destination="*"/><allow receive_sender="*"/>';
  const config = `<busconfig><listen>${env.DBUS_SESSION_BUS_ADDRESS}</listen><policy context="default">${rules}</policy></busconfig>`;
  writeFileSync(join(home, 'bus.conf'), config);
  children.push(spawn('dbus-daemon', ['--config-file', join(home, 'bus.conf'), '--print-address'], { env }));
  await once(children[0].stdout, 'data');
  children.push(spawn('gnome-keyring-daemon', ['--foreground', '--unlock', '--components=secrets'], { env }));
  children[1].stdin.end('login password');

  const run = (program, line) => promisify(execFile)(program, line.split(' '), { env }).then(({ stdout }) => stdout);
  const service =
    '--session --print-reply --dest=org.freedesktop.secrets /org/freedesktop/secrets org.freedesktop.Secret.Service';
  await waitFor(() =>
    run('dbus-send', `${service}.ReadAlias string:default`).then(
      text => text.includes('login'),
      () => false,
    ),
  );
  return {
    env: { DBUS_SESSION_BUS_ADDRESS: env.DBUS_SESSION_BUS_ADDRESS },
    /** As libsecret's own tool sees it. */
    contents: () => run('secret-tool', 'search --all service Hamdigi'),
    lock: () => run('dbus-send', `${service}.Lock array:objpath:/org/freedesktop/secrets/collection/login`),
  };
}

const filesIn = folder =>
  readdirSync(folder, { recursive: true })
    .map(name => join(folder, name))
    .filter(path => statSync(path).isFile());
const textIn = folder =>
  filesIn(folder)
    .map(path => readFileSync(path, 'utf8'))
    .join('\n');
const secretsOf = async host => [
  (await host.ask('secrets', 'get', PASSWORD_KEY)).result,
  (await host.ask('secrets', 'get', TOKEN_KEY)).result,
];

/** Starts a host on the folder as version 0.1 left it, and stores a token. */
async function upgrade(t, env) {
  const { dataDir, start } = prepareHosts(t);
  mkdirSync(join(dataDir, 'secrets'), { recursive: true });
  for (const name of ['relay%50assword.txt', 'unfinished.tmp']) writeFileSync(join(dataDir, 'secrets', name), PASSWORD);
  const host = await start(env);
  await host.ask('secrets', 'set', TOKEN_KEY, TOKEN);
  assert.deepEqual(await secretsOf(host), [PASSWORD, TOKEN]);
  await host.stop();
  assert.equal(existsSync(join(dataDir, 'secrets')), false);
  return { dataDir, host: await start(env) };
}

test('with a keychain the old password file moves into it, and no secret stays in a file', async t => {
  const keyring = await startKeyring(t);
  const { dataDir, host } = await upgrade(t, keyring.env);
  assert.deepEqual(await secretsOf(host), [PASSWORD, TOKEN]);
  assert.match(await keyring.contents(), /Geheim/);
  assert.doesNotMatch(textIn(dataDir), /Geheim|revocable/);

  await host.ask('secrets', 'clear');
  assert.deepEqual(await secretsOf(host), [null, null]);
  assert.equal(await keyring.contents(), '');
});

test('without a keychain only the token outlasts the host, in a private file', async t => {
  const { dataDir, host } = await upgrade(t);
  assert.deepEqual(await secretsOf(host), [null, TOKEN]);
  await host.ask('secrets', 'set', PASSWORD_KEY, PASSWORD);
  assert.doesNotMatch(textIn(dataDir), /Geheim/);
  assert.deepEqual(
    filesIn(dataDir).map(path => statSync(path).mode & 0o077),
    [0],
  );

  assert.equal((await host.ask('secrets', 'clear')).error, undefined);
  assert.deepEqual(filesIn(dataDir), []);
});

test('a locked keychain lets no password into a file, and a removal that it refuses is an error', async t => {
  const keyring = await startKeyring(t);
  const { dataDir, host } = await upgrade(t, keyring.env);
  await keyring.lock();
  await host.ask('secrets', 'set', PASSWORD_KEY, PASSWORD);
  await host.ask('secrets', 'set', TOKEN_KEY, 'a-newer-token');
  assert.deepEqual(await secretsOf(host), [PASSWORD, 'a-newer-token']);
  assert.doesNotMatch(textIn(dataDir), /Geheim/);
  assert.ok((await host.ask('secrets', 'remove', PASSWORD_KEY)).error);
});
