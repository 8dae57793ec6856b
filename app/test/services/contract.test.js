// What src/redux/services/types.js promises of sockets and stores, asked of every platform in the same words.
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer } from 'node:net';
import { Platform } from 'react-native';
import WebSocket from 'ws';
import { waitFor } from '../../../test/support/waitFor';
import { startDesktop, startPhone } from './platforms';

const HOST = '127.0.0.1';
const ALL_BYTES = Uint8Array.from({ length: 256 }, (_, byte) => byte);
const ignore = () => {};
const peers = [];
afterEach(() => peers.splice(0).forEach(peer => peer.close(ignore)));

async function listen(peer) {
  peers.push(peer);
  await once(peer.bind ? peer.bind(0, HOST) : peer.listen(0, HOST), 'listening');
  return { host: HOST, port: peer.address().port };
}

async function unusedAddress(peer) {
  const address = await listen(peer);
  await once(peers.pop().close(), 'close');
  return address;
}

async function listenForWebSockets(onConnection) {
  const server = createHttpServer();
  new WebSocket.Server({ server }).on('connection', onConnection);
  return `ws://${HOST}:${(await listen(server)).port}`;
}

// This file runs once for each phone; the desktop needs only one turn.
const PLATFORMS = [[Platform.OS, startPhone], ...(Platform.OS === 'ios' ? [['the desktop', startDesktop]] : [])];

describe.each(PLATFORMS)('on %s', (_name, start) => {
  let platform, services;
  beforeAll(async () => ({ services } = platform = await start()), 120_000);
  afterAll(() => platform.stop());

  describe('udp', () => {
    test('sends part of a buffer before it is open, and hears the answer with its sender', async () => {
      const echo = createSocket('udp4').on('message', (data, from) => echo.send(data, from.port, from.address));
      const address = await listen(echo);
      const onMessage = jest.fn();
      const socket = services.udp.open({ onMessage });
      expect(await socket.send(ALL_BYTES.subarray(100, 200), address)).toBeNull();
      await waitFor(() => onMessage.mock.calls.length);
      socket.close();
      expect(onMessage.mock.calls).toEqual([[ALL_BYTES.slice(100, 200), address]]);
    });

    test('delivers a last datagram, and its port can be opened again at once', async () => {
      const peer = createSocket('udp4');
      const address = await listen(peer);
      const { port } = await unusedAddress(createSocket('udp4'));
      const first = await new Promise(resolve => {
        const socket = services.udp.open({ port, onMessage: ignore, onOpen: () => resolve(socket) });
      });
      const arrival = once(peer, 'message');
      first.send(Uint8Array.of(7), address);
      first.close();
      await new Promise((resolve, onClose) => {
        const second = services.udp.open({ port, onMessage: ignore, onClose, onOpen: () => resolve(second.close()) });
      });
      expect([...(await arrival)[0]]).toEqual([7]);
    });

    test('names a port that is in use, and then fails to send without throwing', async () => {
      const address = await listen(createSocket('udp4'));
      const onClose = jest.fn();
      const socket = services.udp.open({ port: address.port, onMessage: ignore, onClose });
      await waitFor(() => onClose.mock.calls.length);
      expect(await socket.send(ALL_BYTES, address)).toMatchObject({ name: 'ServiceError' });
      socket.close();
      expect(onClose.mock.calls).toMatchObject([[{ code: 'addressInUse' }]]);
    });
  });

  describe('tcp', () => {
    test('carries every byte value in order, and reports an orderly end once', async () => {
      let count = 0;
      const echo = peer => peer.on('data', data => ((count += data.length) < 256 ? peer.write(data) : peer.end(data)));
      const address = await listen(createServer(echo));
      const [received, onOpen, onClose] = [[], jest.fn(), jest.fn()];
      const socket = services.tcp.open({ ...address, onOpen, onClose, onData: bytes => received.push(...bytes) });
      socket.write(ALL_BYTES.subarray(0, 9));
      socket.write(ALL_BYTES.subarray(9));
      await waitFor(() => onClose.mock.calls.length);
      socket.write(ALL_BYTES);
      socket.close();
      expect([received, onOpen.mock.calls, onClose.mock.calls]).toEqual([[...ALL_BYTES], [[]], [[null]]]);
    });

    test('delivers "PTT off" written just before closing, and then stays quiet', async () => {
      let [heard, isEnded] = ['', false];
      const server = createServer(peer => peer.on('data', data => (heard += data)).on('close', () => (isEnded = true)));
      const onClose = jest.fn();
      const onOpen = () => (socket.write(Buffer.from('T 0\n')), socket.close());
      const socket = services.tcp.open({ ...(await listen(server)), onOpen, onData: ignore, onClose });
      await waitFor(() => isEnded);
      expect([heard, onClose.mock.calls]).toEqual(['T 0\n', []]);
    });

    test('closed before it has connected, it leaves nothing open and calls nothing back', async () => {
      const open = new Set();
      const address = await listen(createServer(peer => open.add(peer.resume().on('close', () => open.delete(peer)))));
      const callback = jest.fn();
      services.tcp.open({ ...address, onOpen: callback, onData: callback, onClose: callback }).close();
      await new Promise(resolve => {
        const later = services.tcp.open({
          ...address,
          onData: ignore,
          onClose: ignore,
          onOpen: () => resolve(later.close()),
        });
      });
      await waitFor(() => open.size === 0);
      expect(callback).not.toHaveBeenCalled();
    });

    test('names a refusal', async () => {
      const address = await unusedAddress(createServer());
      const error = await new Promise(onClose => services.tcp.open({ ...address, onData: ignore, onClose }));
      expect(error.code).toBe('refused');
    });
  });

  describe('relay', () => {
    test('hands back the status and text of a refusal', async () => {
      const server = createHttpServer((request, response) =>
        request.pipe(response.writeHead(request.headers['x-answer'] ?? 404, { connection: 'close' })),
      );
      const url = `http://${HOST}:${(await listen(server)).port}/`;
      const reply = await services.relay.request({
        url,
        method: 'POST',
        headers: { 'x-answer': '401' },
        body: 'grüße',
      });
      expect(reply).toEqual({ status: 401, text: 'grüße' });
    });

    test('a redirect is refused, and carries no password to its target', async () => {
      let received = '';
      const target = createHttpServer((request, response) =>
        request
          .on('data', part => (received += part))
          .on('end', () => response.writeHead(200, { connection: 'close' }).end()),
      );
      const location = `http://${HOST}:${(await listen(target)).port}/`;
      const server = createHttpServer((_, response) =>
        response.writeHead(307, { location, connection: 'close' }).end(),
      );
      const url = `http://${HOST}:${(await listen(server)).port}/`;
      const signIn = await services.relay.request({ url, method: 'POST', body: 'password' });
      expect([received, signIn.status, (await services.relay.request({ url })).status]).toEqual(['', 307, 307]);
    });

    test('gives up on a server that does not answer', async () => {
      const url = `http://${HOST}:${(await listen(createServer(peer => peer.unref()))).port}/`;
      await expect(services.relay.request({ url, timeoutMs: 50 })).rejects.toMatchObject({ code: 'timeout' });
    });

    test('carries headers, bytes, text and the close code over a WebSocket', async () => {
      const url = await listenForWebSockets((peer, request) => {
        peer.send(request.headers.authorization);
        peer.onmessage = ({ data }) => (peer.send(data), peer.close(4003, 'revoked'));
      });
      const messages = [];
      const end = await new Promise(onClose => {
        const onOpen = () => socket.send(ALL_BYTES.subarray(250));
        const onMessage = data => messages.push(data);
        const socket = services.relay.openSocket({
          url,
          headers: { authorization: 'Bearer x' },
          onOpen,
          onMessage,
          onClose,
        });
        socket.send('too early');
      });
      expect(messages).toEqual(['Bearer x', ALL_BYTES.slice(250)]);
      expect(end).toEqual({ code: 4003, reason: 'revoked', error: null });
    });

    test('a WebSocket closed while it connects does not stay open', async () => {
      const open = new Set();
      const url = await listenForWebSockets(peer => open.add(peer.on('close', () => open.delete(peer))));
      const callback = jest.fn();
      services.relay.openSocket({ url, onOpen: callback, onMessage: callback, onClose: callback }).close();
      await new Promise(resolve => {
        const later = services.relay.openSocket({
          url,
          onMessage: ignore,
          onClose: ignore,
          onOpen: () => resolve(later.close()),
        });
      });
      await waitFor(() => open.size === 0);
      expect(callback).not.toHaveBeenCalled();
    });

    test('a WebSocket that cannot connect ends with the cause', async () => {
      const url = `ws://${HOST}:${(await unusedAddress(createServer())).port}`;
      const end = await new Promise(onClose => services.relay.openSocket({ url, onMessage: ignore, onClose }));
      expect(end).toMatchObject({ code: 1006, error: { code: 'refused' } });
    });
  });

  describe.each(['storage', 'secrets'])('%s', name => {
    test('keeps any text under any key, applies calls in order, and clears', async () => {
      const store = services[name];
      const text = `\u{1F4FB} <b>"ü"\n${'x'.repeat(100_000)}`;
      for (const value of ['1', '2', '3', text]) store.set('../Log/1', value);
      store.set('../log/1', 'another');
      store.set('gone', 'soon');
      store.remove('gone');
      store.remove('never there');
      expect(await Promise.all(['../Log/1', '../log/1', 'gone'].map(store.get))).toEqual([text, 'another', null]);
      await store.clear();
      expect(await store.get('../Log/1')).toBeNull();
    });
  });

  test('storage lists its keys, apart from the secrets', async () => {
    const { storage, secrets } = services;
    await Promise.all([storage.set('a.1', 'one'), storage.set('B 2', ''), secrets.set('password', 'secret')]);
    expect((await storage.keys()).sort()).toEqual(['B 2', 'a.1']);
    expect(await Promise.all(['a.1', 'password', 'B 2'].map(storage.get))).toEqual(['one', null, '']);
  });
});
