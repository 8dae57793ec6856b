import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { buildRequest, readReply } from '../../core/sntp/packet.js';
import { bindUdp } from './udp.js';

const HOST = '127.0.0.1';

const addressOf = port => ({ host: HOST, port, address: `${HOST}:${port}` });

/** One exchange with a server on loopback. Null if it does not answer. */
export async function askNtp(port, timeoutMs = 2000) {
  const socket = await bindUdp();
  const request = buildRequest(Math.random);
  const sentMs = Date.now();
  socket.send(request, port, HOST);
  try {
    const [reply] = await once(socket, 'message', { signal: AbortSignal.timeout(timeoutMs) });
    return readReply(reply, { request, sentMs, arrivedMs: Date.now() });
  } catch {
    return null;
  } finally {
    socket.close();
  }
}

/** chronyd on loopback, serving this computer's time without touching it. Resolves with `{host, port, address, close}`. */
export async function startChrony({ synchronised = true } = {}) {
  const probe = await bindUdp();
  const { port } = probe.address();
  await new Promise(resolve => probe.close(resolve));
  const folder = await mkdtemp(path.join(tmpdir(), 'hamdigi-chrony-'));
  const config = path.join(folder, 'chrony.conf');
  const lines = [`port ${port}`, `bindaddress ${HOST}`, `allow ${HOST}`, 'cmdport 0', 'bindcmdaddress /'];
  await writeFile(config, [...lines, `pidfile ${folder}/pid`, synchronised ? 'local stratum 8' : '', ''].join('\n'));

  const child = spawn('chronyd', ['-4', '-d', '-x', '-U', '-u', userInfo().username, '-f', config], {
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let output = '';
  child.stderr.on('data', text => (output += text));
  await once(child, 'spawn').catch(cause => {
    throw new Error('This test needs chronyd (Debian package chrony).', { cause });
  });
  const exited = once(child, 'exit');
  while (!(await askNtp(port, 200))) if (child.exitCode !== null) throw new Error(`chronyd stopped:\n${output}`);
  return {
    ...addressOf(port),
    async close() {
      child.kill();
      await exited;
      await rm(folder, { recursive: true, force: true });
    },
  };
}

/**
 * chrony, behind a hop that adds `offsetMs` to the times in its replies: a server by which our clock is wrong.
 * Resolves with `{host, port, address, close}`, `offsetMs` and `isSilent`, which can be changed, and a count of `requests`.
 */
export async function startShiftedNtp({ offsetMs = 0, isSilent = false } = {}) {
  const chrony = await startChrony();
  const socket = await bindUdp();
  const server = {
    ...addressOf(socket.address().port),
    offsetMs,
    isSilent,
    requests: 0,
    async close() {
      socket.close();
      await chrony.close();
    },
  };
  let clientPort = 0;
  socket.on('message', (packet, from) => {
    if (server.isSilent) return;
    if (from.port !== chrony.port) {
      clientPort = from.port;
      server.requests++;
      return socket.send(packet, chrony.port, HOST);
    }
    const shift = (BigInt(Math.round(server.offsetMs)) << 32n) / 1000n;
    for (const at of [32, 40]) packet.writeBigUInt64BE(BigInt.asUintN(64, packet.readBigUInt64BE(at) + shift), at);
    socket.send(packet, clientPort, HOST);
  });
  return server;
}
