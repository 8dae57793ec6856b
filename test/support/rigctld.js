import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import net from 'node:net';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { waitFor } from './waitFor.js';

const HOST = '127.0.0.1';
const CPU_PRESSURE = '/proc/pressure/cpu';

export async function freeTcpPort() {
  const probe = net.createServer().listen(0, HOST);
  await once(probe, 'listening');
  const { port } = probe.address();
  await new Promise(resolve => probe.close(resolve));
  return port;
}

/** Gives a function that sends one command at a time on `socket`, and resolves with the first line of its answer. */
function askerOn(socket) {
  const lines = createInterface({ input: socket }).on('error', () => {});
  socket.on('close', () => lines.close());
  const answers = lines[Symbol.asyncIterator]();
  async function exchange(command) {
    socket.write(`${command}\n`);
    const { value, done } = await answers.next();
    if (done) throw new Error(`rigctld hung up before it answered "${command}"`);
    const hasSecondLine = /^[ms]\b/.test(command) && !value.startsWith('RPRT');
    if (hasSecondLine) await answers.next();
    return value;
  }
  let last = Promise.resolve();
  return command => (last = last.catch(() => {}).then(() => exchange(command)));
}

/**
 * Hamlib's dummy radio behind rigctld on loopback, tuned to 14.074 MHz in USB-data unless told otherwise.
 * Resolves with `{host, port, address, pid, ask(line), isKeyed(), close()}`.
 */
export async function startDummyRig({ port, dialHz = 14_074_000, mode = 'PKTUSB', vfoMode = false } = {}) {
  port ??= await freeTcpPort();
  const args = ['-m', '1', '-P', 'RIG', '-T', HOST, '-t', String(port), ...(vfoMode ? ['--vfo'] : [])];
  const child = spawn('rigctld', args, { stdio: 'ignore' });
  await once(child, 'spawn').catch(cause => {
    throw new Error('This test needs rigctld (Debian package libhamlib-utils).', { cause });
  });
  const exited = once(child, 'exit');

  // One connection throughout. rigctld closes the radio when its last client leaves, and closes each leaver's
  // descriptor three times, which can cut off a client that has just been given the same number.
  let keeper;
  while (!keeper) {
    if (child.exitCode !== null) throw new Error(`rigctld stopped with code ${child.exitCode}`);
    const socket = net.connect(port, HOST);
    keeper = await once(socket, 'connect').then(
      () => socket.on('error', () => {}),
      () => sleep(20),
    );
  }

  const ask = askerOn(keeper);
  const rig = {
    host: HOST,
    port,
    address: `${HOST}:${port}`,
    pid: child.pid,
    ask: line => ask(vfoMode ? line.replace(/^\S+/, '$& currVFO') : line),
    isKeyed: async () => (await rig.ask('t')) !== '0',
    async close() {
      keeper.destroy();
      child.kill('SIGKILL');
      await exited;
    },
  };
  await rig.ask(`F ${dialHz}`);
  await rig.ask(`M ${mode} 0`);
  return rig;
}

/** For how long, since Linux started, any program has been ready to run and has had no processor. */
const waitedForCpuMs = () =>
  existsSync(CPU_PRESSURE) ? Number(/total=(\d+)/.exec(readFileSync(CPU_PRESSURE, 'utf8'))[1]) / 1000 : 0;

/**
 * Makes the fault, and waits until the radio is unkeyed. `keyedMs` runs to the last moment at which it was seen keyed
 * and `offMs` to the first at which it was not; `loadMs` is how much of `keyedMs` the machine's load may have caused.
 */
export async function timeUnkeying(rig, fault) {
  const waitedBeforeMs = waitedForCpuMs();
  fault();
  const faultMs = performance.now();
  const seen = { keyedMs: 0, loadMs: 0 };
  await waitFor(async () => {
    const asked = { keyedMs: performance.now() - faultMs, loadMs: waitedForCpuMs() - waitedBeforeMs };
    if (!(await rig.isKeyed())) return true;
    Object.assign(seen, asked);
  });
  return { ...seen, offMs: performance.now() - faultMs };
}

/** Time in which anything waited for a processor does not count, so load cannot fail a test. `bench/ptt.js` counts it. */
export async function assertUnkeyedWithin(t, limitMs, rig, fault) {
  const { keyedMs, loadMs, offMs } = await timeUnkeying(rig, fault);
  t.diagnostic(`seen off after ${Math.round(offMs)} ms, of which ${Math.round(loadMs)} ms under load`);
  assert.ok(keyedMs - loadMs < limitMs, `still keyed after ${keyedMs} ms`);
}

/** From now on the proxy loses what `isLost` picks. It must be the lease that unkeys, and not the signal's end. */
export async function assertLeaseEnds(t, rig, proxy, isLost, fault = () => {}) {
  const endings = [];
  proxy.drop = packet => (packet.ending && endings.push(packet.ending), isLost(packet));
  await assertUnkeyedWithin(t, 1000, rig, fault);
  assert.equal(await waitFor(() => endings[0], { what: 'the station to say why' }), 'leaseExpired');
}
