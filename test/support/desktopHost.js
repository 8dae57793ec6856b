import { spawn } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { get } from 'node:http';
import { createServer } from 'node:net';
import { join } from 'node:path';

export const follow = url =>
  new Promise((resolve, reject) =>
    get(url, { agent: false }, reply => resolve(new URL(reply.resume().headers.location, url).href)).on(
      'error',
      reject,
    ),
  );

/**
 * Runs `hamdigi desktop` from the checkout at `root`.
 * `ntp`, `cluster` and `pskReporter` are ports on loopback; one that is left out leads to a
 * local socket that never answers, so no test can reach the real service. Nor can it reach the user's keychain on Linux.
 * `url` is the page's own address, to which the printed one has led.
 */
export async function startDesktopHost({ root, dataDir, ntp, cluster, pskReporter, args = [], env = {}, spawnHost }) {
  const silentUdp = createSocket('udp4').bind(0, '127.0.0.1');
  const silentTcp = createServer(socket => socket.destroy()).listen(0, '127.0.0.1');
  await Promise.all([once(silentUdp, 'listening'), once(silentTcp, 'listening')]);
  const at = (port, silent) => `127.0.0.1:${port ?? silent.address().port}`;
  const flags = [
    '--ntp',
    at(ntp, silentUdp),
    '--cluster',
    at(cluster, silentTcp),
    '--psk-reporter',
    at(pskReporter, silentUdp),
  ];
  const all = ['--no-open', '--data', dataDir, ...flags, ...args];
  const noBus = { DBUS_SESSION_BUS_ADDRESS: `unix:path=${join(dataDir, 'no-bus')}` };
  const options = { env: { ...process.env, ...noBus, ...env }, stdio: ['ignore', 'pipe', 'pipe'] };
  const child = spawnHost?.(all) ?? spawn(process.execPath, [join(root, 'bin/hamdigi.js'), 'desktop', ...all], options);
  const exited = once(child, 'exit').finally(() => (silentUdp.close(), silentTcp.close()));

  let output = '';
  const printed = await new Promise((resolve, reject) => {
    const read = text => {
      output += text;
      const found = output.match(/(http:\/\/127\.0\.0\.1:\S+)\n/);
      if (found) resolve(found[1]);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    child.once('close', () => reject(new Error(`hamdigi desktop ended:\n${output}`)));
  });

  return {
    url: await follow(printed),
    pid: child.pid,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      child.kill('SIGCONT');
      await exited;
    },
  };
}
