import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createWiredRadio } from '../../core/cat/fixtures/wiredRadio.js';
import { waitFor } from './waitFor.js';

/** A pseudo-terminal at `path`, until the test ends. Gives `{write(bytes), unplug()}`. */
export async function plugInCable(t, path, onData = () => {}) {
  const socat = spawn('socat', [`pty,raw,echo=0,link=${path}`, 'stdio'], { stdio: ['pipe', 'pipe', 'inherit'] });
  await once(socat, 'spawn').catch(() => assert.fail('This test needs socat (Debian package socat).'));
  const exited = once(socat, 'exit');
  const unplug = () => (socat.kill(), exited);
  t.after(unplug);
  socat.stdout.on('data', onData);
  socat.stdin.on('error', () => {});
  await waitFor(() => existsSync(path));
  return { unplug, write: bytes => socat.stdin.write(bytes) };
}

/** A made-up radio on a pseudo-terminal, which understands only what is sent at its own rate. */
export async function plugInRadio(t, path, { isAwake = () => true, ...wired }) {
  const radio = createWiredRadio(wired);
  const cable = await plugInCable(t, path, bytes => {
    const baud = Number(spawnSync('stty', ['-F', path, 'speed'], { encoding: 'utf8' }).stdout);
    // There is no rate once the test has begun to clear up.
    if (baud && isAwake()) cable.write(radio.hear(bytes, { baud, nowMs: performance.now() }));
  });
  return radio;
}
