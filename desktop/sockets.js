import { createSocket } from 'node:dgram';
import { connect } from 'node:net';
import { WebSocket } from 'ws';
import { describeError } from './session.js';

/** @typedef {import('./session.js').Emit} Emit */

/** Several seconds of 48 kHz audio, so that a busy moment on this computer loses no packet. */
const RECEIVE_BUFFER_BYTES = 1 << 20;
const MAX_RELAY_MESSAGE_BYTES = 1 << 20;

/** By port, the sockets that are still sending their last datagrams. @type {Map<number, Promise<unknown>>} */
const closing = new Map();

/** @param {{port?: number}} options @param {Emit} emit */
export function lendUdp({ port = 0 }, emit) {
  const socket = createSocket({ type: 'udp4', recvBufferSize: RECEIVE_BUFFER_BYTES });
  /** @type {Promise<void>} */
  const bound = Promise.resolve(closing.get(port)).then(
    () => new Promise((resolve, reject) => socket.once('error', reject).bind(port, resolve)),
  );
  /** @type {Set<Promise<unknown>>} */
  const sending = new Set();
  bound.then(
    () => emit('onOpen'),
    error => emit('onClose', describeError(error)),
  );
  socket.on('error', error => emit('onClose', describeError(error)));
  socket.on('message', (bytes, from) => emit('onMessage', bytes, { host: from.address, port: from.port }));
  return {
    /** @param {Uint8Array} bytes @param {{host: string, port: number}} to */
    send(bytes, to) {
      const sent = bound.then(
        () =>
          new Promise((resolve, reject) =>
            socket.send(bytes, to.port, to.host, error => (error ? reject(error) : resolve(null))),
          ),
      );
      sending.add(sent);
      return sent.finally(() => sending.delete(sent));
    },
    // The last datagram is often a Halt, which must leave before the socket goes.
    close() {
      const closed = Promise.allSettled([bound, ...sending]).then(() => socket.close());
      if (port) closing.set(port, closed);
    },
  };
}

/** @param {{host: string, port: number, lastWords?: string}} options @param {Emit} emit */
export function lendTcp({ host, port, lastWords = '' }, emit) {
  const socket = connect({ host, port, noDelay: true, keepAlive: true, keepAliveInitialDelay: 30_000 });
  socket.on('connect', () => emit('onOpen'));
  socket.on('data', bytes => emit('onData', bytes));
  socket.on('error', error => emit('onClose', describeError(error)));
  socket.on('close', () => emit('onClose', null));
  return {
    /** @param {Uint8Array} bytes */
    write: bytes => void socket.write(bytes),
    orphaned: () => void (socket.connecting || socket.write(lastWords)),
    // Destroying a socket with unread replies resets it, and the peer may then lose a last "PTT off".
    close() {
      if (socket.connecting) return void socket.destroy();
      socket.end();
      setTimeout(() => socket.destroy(), 1000).unref();
    },
  };
}

/** @param {{url: string, headers?: Record<string, string>}} options @param {Emit} emit */
export function lendWebSocket({ url, headers }, emit) {
  const socket = new WebSocket(url, {
    headers,
    rejectUnauthorized: true,
    perMessageDeflate: false,
    maxPayload: MAX_RELAY_MESSAGE_BYTES,
  });
  socket.on('open', () => emit('onOpen'));
  socket.on('message', (data, isBinary) => emit('onMessage', isBinary ? data : data.toString()));
  socket.on('error', error => emit('onClose', describeError(error)));
  socket.on('close', (code, reason) => emit('onClose', null, { code, reason: reason.toString() }));
  return {
    /** @param {Uint8Array | string} data */
    send: data => void (socket.readyState === WebSocket.OPEN && socket.send(data)),
    close: () => socket.close(1000),
  };
}

/** @param {{url: string, method?: string, headers?: Record<string, string>, body?: string, timeoutMs: number}} request */
export async function requestHttp({ url, method, headers, body, timeoutMs }) {
  // A redirect would carry the password to a host that the operator never named.
  const reply = await fetch(url, { method, headers, body, redirect: 'manual', signal: AbortSignal.timeout(timeoutMs) });
  return { status: reply.status, text: await reply.text() };
}
