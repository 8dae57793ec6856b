import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { freeUdpPort } from './udp.js';
import { waitFor } from './waitFor.js';

/** WSJT-X's own listener, until the test ends. `shows` waits until it has printed a text, and gives all that it printed. */
export async function startUdpDaemon(t) {
  const port = await freeUdpPort();
  const env = {
    ...process.env,
    LC_ALL: 'C.UTF-8',
    QT_LOGGING_RULES: 'default.debug=true',
    QT_FORCE_STDERR_LOGGING: '1',
  };
  const daemon = spawn('udp_daemon', ['--port', String(port)], { env });
  await once(daemon, 'spawn');
  t.after(() => daemon.kill());
  let output = '';
  for (const stream of [daemon.stdout, daemon.stderr]) stream.on('data', text => (output += text));
  // It prints nothing when it is ready.
  const sockets = () => Promise.all(['udp', 'udp6'].map(name => readFile(`/proc/net/${name}`, 'utf8').catch(() => '')));
  const hexPort = port.toString(16).toUpperCase().padStart(4, '0');
  await waitFor(async () => String(await sockets()).includes(`:${hexPort} `), { what: 'udp_daemon to listen' });
  return {
    port,
    shows: (pattern, timeoutMs) =>
      waitFor(() => pattern.test(output) && output, { timeoutMs }).catch(() => {
        throw new Error(`udp_daemon did not show ${pattern}:\n${output}`);
      }),
  };
}
