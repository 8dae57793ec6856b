import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { waitFor } from './waitFor.js';

const HOST = '127.0.0.1';

export async function freeTcpPort() {
  const probe = net.createServer().listen(0, HOST);
  await once(probe, 'listening');
  const { port } = probe.address();
  await new Promise(resolve => probe.close(resolve));
  return port;
}

/** Sends one command on a connection of its own, and gives the first line of the answer. */
async function ask(port, line) {
  const socket = net.connect(port, HOST);
  try {
    socket.write(`${line}\n`);
    return String((await once(socket, 'data'))[0]).split('\n')[0];
  } finally {
    socket.destroy();
  }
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

  // rigctld closes the radio when its last client leaves, which disturbs a client that is just arriving.
  let keeper;
  while (!keeper) {
    if (child.exitCode !== null) throw new Error(`rigctld stopped with code ${child.exitCode}`);
    const socket = net.connect(port, HOST);
    keeper = await once(socket, 'connect').then(
      () => socket.on('error', () => {}),
      () => sleep(20),
    );
  }

  const rig = {
    host: HOST,
    port,
    address: `${HOST}:${port}`,
    pid: child.pid,
    ask: line => ask(port, vfoMode ? line.replace(/^\S+/, '$& currVFO') : line),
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

/** Counts from the fault to the last moment at which the radio was seen keyed, so a slow test cannot add to it. */
export async function assertUnkeyedWithin(t, limitMs, rig, fault) {
  fault();
  const faultMs = performance.now();
  let keyedMs = 0;
  await waitFor(async () => {
    const askedMs = performance.now();
    if (!(await rig.isKeyed())) return true;
    keyedMs = askedMs - faultMs;
  });
  t.diagnostic(
    `last seen keyed after ${Math.round(keyedMs)} ms, seen off after ${Math.round(performance.now() - faultMs)} ms`,
  );
  assert.ok(keyedMs < limitMs, `still keyed after ${keyedMs} ms`);
}
