import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { WebSocketServer } from 'ws';
import { UserError } from '../system/userError.js';
import { openDataFolder } from './dataFolder.js';
import { createEntrance } from './entrance.js';
import { findLocalIp, lendAlarm, lenders } from './lenders.js';
import { serveTab } from './session.js';
import { requestHttp } from './sockets.js';

/** A reloaded tab can arrive just before its former self has gone. */
const HANDOVER_MS = 2000;
const CLOSE_OTHER_TAB = 4001;

const NOT_ADMITTED = `This address is wrong or used up: each works once. Open the last one that "hamdigi desktop" printed.
If you have not used this one, someone else on this computer may have. Stop Hamdigi and start it again.
`;

const PAGE_HEADERS = {
  // The waterfall, map and speaker pages are inline frames, which inherit this policy.
  'content-security-policy': "default-src 'self' 'unsafe-inline' data: blob:; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

/**
 * Serves the app to one browser tab on this computer. That tab can key a radio, so everything lies under a secret
 * path, and the WebSocket is given only to this server's own page.
 * @param {object} options
 * @param {number} options.port
 * @param {string} options.dataDir
 * @param {string} options.webDir
 * @param {object} options.launch Passed to the app.
 * @param {(url: string) => void} [options.onNextUrl] An address works once. This gives the one that follows it.
 */
export async function startHost({ port, dataDir, webDir, launch, onNextUrl }) {
  if (!existsSync(join(webDir, 'index.html'))) {
    throw new UserError(`the app's page is not in ${webDir}. Build it with "npm run build:web" in app/`);
  }
  const data = await openDataFolder(dataDir);
  const objects = {
    storage: data.storage,
    secrets: data.secrets,
    host: { describe: () => ({ launch, localIp: findLocalIp() }), requestHttp },
  };
  const entrance = createEntrance();
  const serveFile = sirv(webDir, { dev: true });
  const sockets = new WebSocketServer({ noServer: true });
  const server = createServer();
  const ownHost = () => `127.0.0.1:${/** @type {import('node:net').AddressInfo} */ (server.address()).port}`;
  const ticketUrl = () => `http://${ownHost()}${entrance.ticketPath()}`;

  /** @param {import('node:http').IncomingMessage} request */
  const isAdmitted = ({ url = '', headers }) => headers.host === ownHost() && entrance.isInside(url);

  server.on('request', (request, response) => {
    if (request.headers.host === ownHost() && entrance.redeem(request)) {
      response.writeHead(303, { location: entrance.pagePath }).end();
      return onNextUrl?.(ticketUrl());
    }
    if (!isAdmitted(request)) return void response.writeHead(403, { 'content-type': 'text/plain' }).end(NOT_ADMITTED);
    for (const [name, value] of Object.entries(PAGE_HEADERS)) response.setHeader(name, value);
    request.url = request.url?.slice(entrance.pagePath.length - 1);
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
      serveTab(socket, { objects, lenders: { ...lenders, folderLoss: lendAlarm(data.lost) } });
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
    url: ticketUrl(),
    folderLost: data.lost,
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
