import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { addStation, PASSWORD } from '../../relay/fixtures/relay.js';
import { databaseIn } from '../../relay/start.js';
import { openStore } from '../../relay/store/index.js';
import { scratchFolder } from './cli.js';
import { spawnCompanion } from './companion.js';
import { waitFor } from './waitFor.js';

const BIN = fileURLToPath(new URL('../../bin/hamdigi.js', import.meta.url));
/** The first simulated band compiles the engine. */
const START = { timeoutMs: 300_000 };

/** Runs `hamdigi relay ARGS` until the test ends. `exited` resolves with the exit code. `wrapper` must exec its arguments. */
export function spawnRelay(t, args, wrapper = []) {
  const [program, ...rest] = [...wrapper, process.execPath, BIN, 'relay', ...args.map(String)];
  const child = spawn(program, rest);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', text => (output += text));
  const exited = once(child, 'close').then(([code]) => code);
  const stop = (signal = 'SIGTERM') => (child.kill(signal), exited);
  t.after(() => stop());
  return { child, exited, stop, output: () => output };
}

/** The real relay, listening on a free port unless `args` name one. Adds `origin` and `port`. */
export async function startRelayProcess(t, args, wrapper) {
  const relay = spawnRelay(t, ['--port', 0, ...args], wrapper);
  const found = () => /is at (\S+:(\d+))\n/.exec(relay.output());
  await waitFor(() => found() || relay.child.exitCode !== null, START);
  if (!found()) throw new Error(`The relay stopped:\n${relay.output()}`);
  return { ...relay, origin: found()[1], port: Number(found()[2]) };
}

/** A relay with a database on disk, where K1OWN's station Hilltop has K2FUL and K3LSN as guests. */
export async function startClubRelay(t, args = []) {
  const data = scratchFolder(t);
  const store = await openStore(databaseIn(data));
  const hilltop = addStation(store, 'Hilltop', 'K1OWN', { K2FUL: 'full', K3LSN: 'listen' });
  store.close();
  const relay = await startRelayProcess(t, ['--data', data, ...args]);
  const startAgain = () => startRelayProcess(t, ['--data', data, '--port', relay.port, ...args]);
  return { ...relay, data, startAgain, hilltop: { ...hilltop, origin: relay.origin } };
}

/** The real companion, whose owner types the password at its prompt. */
export function signCompanionIn(t, origin, args, { user = 'K1OWN', password = PASSWORD, ...options } = {}) {
  const companion = spawnCompanion(t, ['--relay', origin, '--relay-user', user, ...args], options);
  companion.child.stdin.write(`${password}\n`);
  const timesOnline = () => companion.output().split('Relay: online').length - 1;
  async function online(times = 1) {
    await waitFor(() => timesOnline() >= times || companion.child.exitCode !== null, START);
    if (timesOnline() < times) throw new Error(`The companion stopped:\n${companion.output()}`);
  }
  return { ...companion, online };
}

/** A TCP path to a port that can swallow everything, as a mobile network does. */
export async function startCuttablePath(t, port) {
  const path = { isCut: false, connections: 0 };
  const sockets = [];
  const server = createServer({ noDelay: true }, near => {
    path.connections++;
    const far = connect({ host: '127.0.0.1', port, noDelay: true });
    let isBroken = false;
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.push(from);
      from.on('error', () => {});
      from.on('data', bytes => (isBroken ||= path.isCut) || to.write(bytes));
      from.on('close', () => path.isCut || to.destroy());
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => {
    server.close();
    sockets.forEach(socket => socket.destroy());
  });
  return Object.assign(path, { origin: `http://127.0.0.1:${server.address().port}` });
}

/** An authority for one test. `issue('IP:127.0.0.1')` writes the files that `args` name; `env` makes Node trust them. */
export function createAuthority(t) {
  const folder = scratchFolder(t);
  const openssl = line => execFileSync('openssl', line.split(' '), { cwd: folder, stdio: 'pipe' });
  const newKey = '-newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes';
  openssl(`req -x509 ${newKey} -keyout ca.key -out ca.pem -subj /CN=authority -days 1`);
  return {
    env: { NODE_EXTRA_CA_CERTS: join(folder, 'ca.pem') },
    args: ['--host', '127.0.0.1', '--cert', join(folder, 'cert.pem'), '--key', join(folder, 'key.pem')],
    read: () => ({ cert: readFileSync(join(folder, 'cert.pem')), key: readFileSync(join(folder, 'key.pem')) }),
    issue(name) {
      writeFileSync(join(folder, 'names'), `subjectAltName=${name}`);
      openssl(`req ${newKey} -keyout key.pem -out request.pem -subj /CN=relay`);
      openssl(
        'x509 -req -in request.pem -CA ca.pem -CAkey ca.key -CAcreateserial -extfile names -out cert.pem -days 1',
      );
    },
  };
}
