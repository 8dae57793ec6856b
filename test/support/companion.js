import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { waitFor } from './waitFor.js';

const BIN = fileURLToPath(new URL('../../bin/hamdigi.js', import.meta.url));
/** The first simulated band compiles the engine. */
const START_TIMEOUT_MS = 300_000;
/** So that a test's companion does not ask this computer to stay awake. */
export const NO_MESSAGE_BUS = { DBUS_SYSTEM_BUS_ADDRESS: 'disabled:' };

/**
 * Runs `hamdigi companion ARGS` until the test ends, with a settings file of its own unless `configFile` is given.
 * With `inTerminal` its input and output are a pseudo-terminal. Gives `{child, configFile, output(), exited}`; `exited` resolves with the exit code.
 */
export function spawnCompanion(t, args, { env = {}, configFile, inTerminal } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'hamdigi-companion-'));
  configFile ??= join(folder, 'companion.json');
  const command = [process.execPath, BIN, 'companion', '--config', configFile, ...args.map(String)];
  const quoted = command.map(word => `'${word}'`).join(' ');
  const [program, ...words] = inTerminal ? ['script', '-qefc', `exec ${quoted}`, '/dev/null'] : command;
  const child = spawn(program, words, { env: { ...process.env, ...NO_MESSAGE_BUS, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', text => (output += text));
  const exited = once(child, 'close').then(([code]) => code);
  t.after(async () => {
    child.kill();
    await exited;
    rmSync(folder, { recursive: true, force: true });
  });
  return { child, configFile, exited, output: () => output };
}

/**
 * The real companion, running. For example:
 *
 *     const companion = await startCompanion(t, ['--phone', `127.0.0.1:${port}`, '--simulate', '--rigctld', rig.address]);
 *
 * Its CAT port is a free one unless `args` name one. Adds `catPort`, `parentPid()`, `workerPid()` and `stop()`.
 */
export async function startCompanion(t, args, options) {
  const companion = spawnCompanion(t, ['--cat-port', '0', ...args], options);
  const { child, output, exited } = companion;
  await waitFor(() => output().includes('Ctrl+C stops') || child.exitCode !== null, {
    timeoutMs: START_TIMEOUT_MS,
    what: 'the companion to start',
  });
  if (child.exitCode !== null) throw new Error(`The companion stopped:\n${output()}`);
  return {
    ...companion,
    catPort: Number(/CAT is on port (\d+)/.exec(output())?.[1]),
    parentPid: () => child.pid,
    workerPid: () => Number(execFileSync('pgrep', ['-P', String(child.pid), '-f', 'worker.js'], { encoding: 'utf8' })),
    async stop() {
      child.kill();
      await exited;
    },
  };
}
