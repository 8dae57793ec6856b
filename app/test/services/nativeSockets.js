// Stand-ins for the native halves of the socket libraries, on real loopback sockets. They copy what the libraries'
// Java and Objective-C do where that can hurt: a close discards unsent data, and Android's early destroy is fatal.
import { createSocket } from 'node:dgram';
import { connect } from 'node:net';
import WebSocket from 'ws';

const NATIVE_THREAD_MS = 5;
const later = work => setTimeout(work, NATIVE_THREAD_MS);

const WORDING = {
  android: {
    EADDRINUSE: 'bind failed: EADDRINUSE (Address already in use)',
    ECONNREFUSED: 'failed to connect to /127.0.0.1: connect failed: ECONNREFUSED (Connection refused)',
  },
  ios: { EADDRINUSE: 'Address already in use', ECONNREFUSED: 'Connection refused' },
};
const listenerStubs = { addListener() {}, removeListeners() {} };

/** `device.killUdp()` closes every socket as iOS does, without a word. `device.losesSends` does so at the next send. */
export function udpModule(os, emit, device) {
  const sockets = new Map();
  device.killUdp = () => {
    for (const socket of sockets.values()) socket.close();
    sockets.clear();
  };
  const describe = error => (os === 'ios' ? WORDING.ios[error.code] : { message: WORDING.android[error.code] });
  return {
    createSocket: id => void sockets.set(id, createSocket('udp4')),
    bind(id, port, address, _options, callback) {
      const socket = sockets.get(id);
      socket.once('error', error => callback(describe(error)));
      socket.on('message', (data, from) => emit(`udp-${id}-data`, { ...from, data: data.toString('base64'), ts: '0' }));
      socket.bind(port, '127.0.0.1', () => callback(null, os === 'ios' ? socket.address() : { address, port }));
    },
    send: (id, data, port, address, callback) =>
      later(() => {
        if (device.losesSends) device.killUdp();
        sockets.get(id)?.send(Buffer.from(data, 'base64'), port, address, error => callback(error?.message));
      }),
    close(id, callback) {
      const socket = sockets.get(id);
      sockets.delete(id);
      later(() => (socket ? socket.close(callback) : callback()));
    },
  };
}

export function tcpModule(os, emit, crashes) {
  const sockets = new Map();
  function destroy(id) {
    if (!sockets.has(id) && os === 'android') crashes.push(`IllegalArgumentException: No socket with id ${id}`);
    sockets.get(id)?.destroy();
  }
  return {
    ...listenerStubs,
    connect: (id, host, port) =>
      later(() => {
        const socket = connect({ host, port, allowHalfOpen: os === 'android' });
        sockets.set(id, socket);
        socket.on('connect', () => emit('connect', { id, connection: socket.address() }));
        socket.on('data', data => emit('data', { id, data: data.toString('base64') }));
        socket.on('error', error => emit('error', { id, error: WORDING[os][error.code] ?? error.message }));
        socket.on('end', () => os === 'android' && emit('end', { id }));
        socket.on('close', hadError => emit('close', { id, hadError }));
      }),
    write: (id, data, msgId) =>
      later(() => sockets.get(id).write(Buffer.from(data, 'base64'), () => emit('written', { id, msgId }))),
    setNoDelay: (id, on) => sockets.get(id).setNoDelay(on),
    end: destroy,
    destroy,
  };
}

export function webSocketModule(os, emit) {
  const sockets = new Map();
  return {
    ...listenerStubs,
    connect(url, _protocols, { headers }, id) {
      const socket = new WebSocket(url, { headers });
      sockets.set(id, socket);
      socket.on('open', () => emit('websocketOpen', { id }));
      socket.onmessage = ({ data }) =>
        emit(
          'websocketMessage',
          typeof data === 'string' ? { id, type: 'text', data } : { id, type: 'binary', data: data.toString('base64') },
        );
      socket.on('error', error => emit('websocketFailed', { id, message: WORDING[os][error.code] ?? error.message }));
      socket.on('close', (code, reason) =>
        code === 1006
          ? emit('websocketFailed', { id, message: 'EOF' })
          : emit('websocketClosed', { id, code, reason: `${reason}` }),
      );
    },
    send: (text, id) => sockets.get(id).send(text),
    sendBinary: (data, id) => sockets.get(id).send(Buffer.from(data, 'base64')),
    close(code, reason, id) {
      const socket = sockets.get(id);
      if (os === 'ios' || socket.readyState === WebSocket.OPEN) socket.close(code, reason);
    },
  };
}
