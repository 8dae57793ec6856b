import { networkInterfaces } from 'node:os';
import { describeError } from './session.js';
import { lendTcp, lendUdp, lendWebSocket } from './sockets.js';

/** @typedef {import('./session.js').Emit} Emit */

const ADDRESS_POLL_MS = 3000;
/** Bridges of containers and virtual machines, which no companion can reach. */
const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vboxnet)|vEthernet|VirtualBox|VMware/i;

export function findLocalIp() {
  const addresses = Object.entries(networkInterfaces()).flatMap(([name, list = []]) =>
    VIRTUAL_INTERFACE.test(name) ? [] : list,
  );
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? null;
}

/** @param {number} ms @param {() => void} beat */
function repeat(ms, beat) {
  const timer = setInterval(beat, ms);
  return { close: () => clearInterval(timer) };
}

/** The page learns the method names from `onOpen`, so neither side of the bridge knows the engine's interface.
 * @param {unknown} _options @param {Emit} emit */
function lendEngine(_options, emit) {
  const opened = import('../engine/node/index.js').then(({ openEngine }) =>
    openEngine(event => emit('onEvent', event)),
  );
  /** @type {import('./session.js').Methods} */
  const thing = { close: () => void opened.then(engine => engine.close()).catch(() => {}) };
  opened.then(
    ({ close: _close, ...methods }) => emit('onOpen', Object.keys(Object.assign(thing, methods))),
    error => emit('onClose', describeError(error)),
  );
  return thing;
}

/** Emits `onAlarm` when the signal is aborted, or at once if it has been. @param {AbortSignal} signal @returns {import('./session.js').Lender} */
export const lendAlarm = signal => (_options, emit) => {
  const ring = () => emit('onAlarm');
  if (signal.aborted) queueMicrotask(ring);
  signal.addEventListener('abort', ring);
  return { close: () => signal.removeEventListener('abort', ring) };
};

/** @type {Record<string, import('./session.js').Lender>} */
export const lenders = {
  udp: lendUdp,
  tcp: lendTcp,
  webSocket: lendWebSocket,
  engine: lendEngine,
  ticks: (/** @type {{ms: number}} */ { ms }, emit) => repeat(ms, () => emit('onTick')),
  localIp: (_options, emit) => repeat(ADDRESS_POLL_MS, () => emit('onAddress', findLocalIp())),
};
