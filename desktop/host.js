import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { WebSocketServer } from 'ws';
import { UserError } from '../system/userError.js';
import { openDataFolder } from './dataFolder.js';
import { findLocalIp, lenders } from './lenders.js';
import { serveTab } from './session.js';
import { requestHttp } from './sockets.js';

/** A reloaded tab can arrive just before its former self has gone. */
const HANDOVER_MS = 2000;
const CLOSE_OTHER_TAB = 4001;

const PAGE_HEADERS = {
  // The waterfall, map and speaker pages are inline frames, which inherit this policy.
  'content-security-policy': "default-src 'self' 'unsafe-inline' data: blob:; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

/**
 * Serves the app to one browser tab on this computer. That tab can key a radio, so everything lies under a secret
 * path, and the WebSocket is given only to this server's own page.
 * @param {{port: number, dataDir: string, webDir: string, launch: object}} options `launch` is passed to the app.
 */
export async function startHost({ port, dataDir, webDir, launch }) {
  if (!existsSync(join(webDir, 'index.html'))) {
    throw new UserError(`the app's page is not in ${webDir}. Build it with "npm run build:web" in app/`);
  }
  const data = await openDataFolder(dataDir);
  const objects = {
    storage: data.storage,
    secrets: data.secrets,
    host: { describe: () => ({ launch, localIp: findLocalIp() }), requestHttp },
  };
  const prefix = Buffer.from(`/${randomBytes(16).toString('hex')}/`);
  const serveFile = sirv(webDir, { dev: true });
  const sockets = new WebSocketServer({ noServer: true });
  const server = createServer();
  const ownHost = () => `127.0.0.1:${/** @type {import('node:net').AddressInfo} */ (server.address()).port}`;

  /** @param {import('node:http').IncomingMessage} request */
  function isAdmitted({ url = '', headers }) {
    const given = Buffer.alloc(prefix.length);
    given.write(url);
    return headers.host === ownHost() && timingSafeEqual(given, prefix);
  }

  server.on('request', (request, response) => {
    if (!isAdmitted(request)) {
      response.writeHead(403, { 'content-type': 'text/plain' });
      return void response.end('Open the address that "hamdigi desktop" printed. It changes at each launch.\n');
    }
    for (const [name, value] of Object.entries(PAGE_HEADERS)) response.setHeader(name, value);
    request.url = request.url?.slice(prefix.length - 1);
    serveFile(request, response);
  });

  /** @type {import('ws').WebSocket | null} */
  let tab = null;
  server.on('upgrade', async (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    if (!isAdmitted(request) || request.headers.origin !== `http://${ownHost()}`) {
      return void stream.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
    }
    if (tab) await once(tab, 'close', { signal: AbortSignal.timeout(HANDOVER_MS) }).catch(() => {});
    sockets.handleUpgrade(request, stream, head, socket => {
      socket.on('error', () => socket.terminate());
      if (tab) return socket.close(CLOSE_OTHER_TAB);
      tab = socket.on('close', () => (tab = null));
      serveTab(socket, { objects, lenders });
    });
  });

  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  } catch (error) {
    await data.close();
    const { code, message } = /** @type {NodeJS.ErrnoException} */ (error);
    throw new UserError(code === 'EADDRINUSE' ? `port ${port} is in use. Give another with --port` : message);
  }

  return {
    url: `http://${ownHost()}${prefix}`,
    async close() {
      const closed = [...sockets.clients].map(socket => once(socket, 'close'));
      sockets.close();
      for (const socket of sockets.clients) socket.terminate();
      server.close().closeAllConnections();
      await Promise.all(closed);
      await data.close();
    },
  };
}
