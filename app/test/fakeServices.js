import { ServiceError } from '../src/redux/services/serviceError';
import { afterTimeout, createTime } from '../src/redux/services/time';
import { createWatched } from '../src/redux/services/watched';

/**
 * In-memory `Services` (src/redux/services/types.js). Time follows jest's fake timers; everything else arrives on a
 * microtask, so `await jest.advanceTimersByTimeAsync(0)` settles it. What a test drives or inspects sits on each service:
 *
 *   udp.listen(address, (bytes, from, reply) => …)      a peer; returns {send(bytes, appPort), close}
 *   udp.sockets, udp.sent, udp.busyPorts, udp.sendError
 *   tcp.listen(address, peer => …)                      peer: {onData, onClose, write(bytes), close(code?), closed}
 *   usbSerial.plug(device, peer => …), usbSerial.openError
 *   relay.onRequest = request => ({status, text});  relay.onSocket = peer => …  peer: {url, headers, onMessage, send, close}
 *   storage.data (a Map), storage.writeError; the same on secrets
 *   network.set({online, localIp}), appState.set('background')
 *   microphone.status, microphone.answer, microphone.speak(samples), microphone.isOpen
 *   speaker.played, files.shared, files.toPick = {name, bytes}, haptics.played, keepAwake.on, orientation.lockedTo
 *   background.notice, background.press('stop'), links.opened
 */
export function createFakeServices(overrides = {}) {
  const links = {
    opened: [],
    openUrl: async url => void links.opened.push(url),
    openSettings: async () => void links.opened.push('settings'),
  };
  const haptics = { played: [], tick: () => haptics.played.push('tick'), alert: () => haptics.played.push('alert') };
  const keepAwake = { on: false, set: on => (keepAwake.on = on) };
  const orientation = { supported: true, lockedTo: 'auto', lock: to => (orientation.lockedTo = to) };
  return {
    udp: createUdp(),
    tcp: createTcp(),
    relay: createRelay(),
    storage: createStorage(),
    secrets: createStorage(),
    openEngine: openDeafEngine,
    time: createTime(afterTimeout),
    network: createWatched({ online: true, localIp: PHONE_IP }),
    appState: createWatched('active'),
    microphone: createMicrophone(),
    speaker: createSpeaker(),
    usbSerial: createUsbSerial(),
    files: createFiles(),
    haptics,
    keepAwake,
    orientation,
    background: createBackground(),
    languages: () => ['en-US'],
    links,
    launch: {},
    ...overrides,
  };
}

const PHONE_IP = '192.0.2.10';
const soon = callback => void Promise.resolve().then(callback);
const keyOf = ({ host, port }) => `${host}:${port}`;

/** Takes every call and hears nothing. A test that needs decodes passes the real engine as an override. */
async function openDeafEngine() {
  const silence = count => Promise.resolve(new Int16Array(count));
  return {
    writeAudio() {},
    measure: async () => ({ bins: new Uint8Array(8), maxHz: 3200, rms: 0.01, peak: 0.04, clipped: false }),
    decode: async () => ({ cut: false, elapsedMs: 0 }),
    cancel() {},
    addSignal() {},
    clearSignals() {},
    mix: ({ count }) => silence(count),
    render: () => silence(1),
    close() {},
  };
}

function createUdp() {
  const peers = new Map();
  let nextPort = 50000;
  const udp = {
    sockets: new Map(),
    sent: [],
    busyPorts: new Set(),
    sendError: null,
    listen(address, onMessage) {
      const send = (bytes, appPort) => soon(() => udp.sockets.get(appPort)?.onMessage(bytes, address));
      peers.set(keyOf(address), (bytes, from) => onMessage(bytes, from, reply => send(reply, from.port)));
      return { send, close: () => peers.delete(keyOf(address)) };
    },
    open(options) {
      const port = options.port || nextPort++;
      const busy = udp.busyPorts.has(port) || udp.sockets.has(port);
      let closed = false;
      if (!busy) udp.sockets.set(port, options);
      soon(() => closed || (busy ? options.onClose?.(new ServiceError('addressInUse')) : options.onOpen?.()));
      return {
        async send(bytes, to) {
          if (closed || busy) return new ServiceError('failed');
          if (udp.sendError) return new ServiceError(udp.sendError);
          udp.sent.push({ bytes, to });
          soon(() => peers.get(keyOf(to))?.(bytes, { host: PHONE_IP, port }));
          return null;
        },
        close() {
          if (!closed && !busy) udp.sockets.delete(port);
          closed = true;
        },
      };
    },
  };
  return udp;
}

/** Joins the app's handlers to a test's peer. `accept` is missing when nobody listens. */
function connect({ onOpen, onData, onClose }, accept, refusal, openPeers) {
  let appClosed = false;
  const peer = {
    closed: false,
    write: bytes => peer.closed || soon(() => appClosed || onData(bytes)),
    close(code) {
      if (peer.closed) return;
      peer.closed = true;
      openPeers.delete(peer);
      soon(() => appClosed || onClose(code ? new ServiceError(code) : null));
    },
  };
  openPeers.add(peer);
  soon(() => {
    if (!accept) return peer.close(refusal);
    accept(peer);
    if (!appClosed) onOpen?.();
  });
  return {
    write: bytes => appClosed || soon(() => peer.closed || peer.onData?.(bytes)),
    close() {
      appClosed = true;
      soon(() => {
        if (peer.closed) return;
        peer.close();
        peer.onClose?.();
      });
    },
  };
}

function createTcp() {
  const servers = new Map();
  const tcp = {
    peers: new Set(),
    attempts: [],
    listen(address, accept) {
      servers.set(keyOf(address), accept);
      return { close: () => servers.delete(keyOf(address)) };
    },
    open(options) {
      tcp.attempts.push({ host: options.host, port: options.port, atMs: Date.now() });
      return connect(options, servers.get(keyOf(options)), 'refused', tcp.peers);
    },
  };
  return tcp;
}

function createUsbSerial() {
  const plugged = new Map();
  const usb = {
    supported: true,
    peers: new Set(),
    openError: null,
    plug(device, accept) {
      plugged.set(device.id, { device, accept });
      return { close: () => plugged.delete(device.id) };
    },
    list: async () => [...plugged.values()].map(({ device }) => device),
    open(options) {
      const accept = usb.openError ? undefined : plugged.get(options.deviceId)?.accept;
      return connect(options, accept, usb.openError ?? 'notFound', usb.peers);
    },
  };
  return usb;
}

function createRelay() {
  const relay = {
    peers: new Set(),
    onRequest: null,
    onSocket: null,
    async request(request) {
      if (!relay.onRequest) throw new ServiceError('refused');
      return relay.onRequest(request);
    },
    openSocket({ url, headers, onOpen, onMessage, onClose }) {
      let end = { code: 1006, reason: '' };
      const accept = stream => {
        const peer = {
          url,
          headers,
          send: stream.write,
          close(code = 1000, reason = '') {
            end = { code, reason };
            stream.close(code === 1006 ? 'failed' : undefined);
          },
        };
        stream.onData = data => peer.onMessage?.(data);
        stream.onClose = () => peer.onClose?.();
        relay.onSocket(peer);
      };
      const handlers = { onOpen, onData: onMessage, onClose: error => onClose({ ...end, error }) };
      const { write, close } = connect(handlers, relay.onSocket && accept, 'refused', relay.peers);
      return { send: write, close };
    },
  };
  return relay;
}

function createStorage() {
  const write = async change => {
    if (storage.writeError) throw new ServiceError(storage.writeError);
    change();
  };
  const storage = {
    data: new Map(),
    writeError: null,
    get: async key => storage.data.get(key) ?? null,
    keys: async () => [...storage.data.keys()],
    set: (key, value) => write(() => storage.data.set(key, value)),
    remove: key => write(() => storage.data.delete(key)),
    clear: () => write(() => storage.data.clear()),
  };
  return storage;
}

function createMicrophone() {
  let listener = null;
  const microphone = {
    status: 'undetermined',
    answer: 'granted',
    get isOpen() {
      return listener !== null;
    },
    permission: async () => microphone.status,
    requestPermission: async () => (microphone.status = microphone.answer),
    speak: samples => listener?.(samples),
    open({ onSamples }) {
      listener = onSamples;
      return { close: () => (listener = null) };
    },
  };
  return microphone;
}

function createSpeaker() {
  const speaker = {
    played: [],
    isOpen: false,
    open() {
      speaker.isOpen = true;
      return { play: chunk => speaker.played.push(chunk), hush() {}, close: () => (speaker.isOpen = false) };
    },
  };
  return speaker;
}

function createFiles() {
  const files = {
    shared: [],
    toPick: null,
    clear: async () => void files.shared.splice(0),
    async share({ name, mimeType, parts }) {
      let text = '';
      for await (const part of parts) text += part;
      files.shared.push({ name, mimeType, text });
      return true;
    },
    async pick() {
      if (!files.toPick) return null;
      const { name, bytes, sizeBytes = bytes.length } = files.toPick;
      return { name, sizeBytes, read: async (offset, length) => bytes.slice(offset, offset + length), close() {} };
    },
  };
  return files;
}

function createBackground() {
  let onAction = null;
  const background = {
    keepsRunning: true,
    notice: null,
    press: action => onAction(action),
    open(notice, listener) {
      background.notice = notice;
      onAction = listener;
      return { update: next => (background.notice = next), close: () => (background.notice = null) };
    },
  };
  return background;
}
