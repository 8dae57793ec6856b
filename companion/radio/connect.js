import { once } from 'node:events';
import net from 'node:net';
import { radioById } from '../../core/cat/radios.js';
import { CAT_TIMEOUT_MS, CatError } from '../../core/cat/rig.js';
import { createRigctldRig } from '../../core/cat/rigctldClient.js';
import { createSerialRig } from '../../core/cat/serialRig.js';

/** @import { Radio } from '../../core/cat/radios.js' */
/** @import { Rig, StartTimer, StreamRig } from '../../core/cat/rig.js' */
/** @import { PttLine, SerialCat } from './index.js' */
/** @import { Levels, SerialLine, openSerialLine } from './serialLine.js' */
/** @typedef {{onGone(): void, openLine: typeof openSerialLine}} Surroundings */

const LOW = { rts: false, dtr: false };

/** @type {StartTimer} */
export function startTimer(delayMs, callback) {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}

const unsupported = () => Promise.reject(new CatError('unsupported'));
const unknown = async () => null;

/** @type {Rig} */
const NO_CAT = {
  ...{ readDialHz: unsupported, setDialHz: unsupported, setMode: unsupported, setPtt: unsupported },
  ...{ readMode: unknown, readSplit: unknown, readPtt: unknown, readSwr: unknown },
  close: async () => {},
};

/** @param {{host: string, port: number}} address @param {Pick<Surroundings, 'onGone'>} surroundings @returns {Promise<Rig>} */
export async function connectRigctld({ host, port }, { onGone }) {
  const socket = net.connect({ host, port, noDelay: true });
  const rig = createRigctldRig({ write: bytes => socket.write(bytes), close: () => void socket.destroy() }, startTimer);
  // An error is always followed by 'close'.
  socket.on('data', rig.receive).on('error', () => {});
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CAT_TIMEOUT_MS) });
  } catch (error) {
    socket.destroy();
    throw new Error(`No rigctld answers at ${host}:${port}`, { cause: error });
  }
  socket.on('close', () => {
    rig.disconnected();
    onGone();
  });
  return rig;
}

/** Keys through RTS or DTR, and leaves the rest to `rig`.
 * @param {Rig} rig @param {SerialLine} port @param {PttLine['line']} line @param {Levels} idle @returns {Rig} */
function withPttLine(rig, port, line, idle) {
  let keyed = false;
  // The port may apply changes on a pool of threads, where a later one could finish first.
  let lastChange = Promise.resolve();

  /** @param {boolean} wanted */
  function setPtt(wanted) {
    const change = lastChange.then(() => port.setLevels({ ...idle, [line]: wanted }));
    lastChange = change.catch(() => {});
    return change.then(
      () => void (keyed = wanted),
      error => Promise.reject(new CatError('disconnected', error.message)),
    );
  }

  return {
    ...rig,
    setPtt,
    readPtt: async () => keyed,
    async close() {
      await setPtt(false).catch(() => {});
      await Promise.all([rig.close(), port.close()]);
    },
  };
}

/** How the CAT port is opened. @param {SerialCat} cat @param {PttLine['line']} [pttLine] If it is on the same port. */
export function lineOptionsOf({ path, radioId, baud, rtsHigh = false }, pttLine) {
  const radio = /** @type {Radio} */ (radioById(radioId));
  const idle = { rts: rtsHigh, dtr: Boolean(radio.needsDtrHigh), ...(pttLine && { [pttLine]: false }) };
  return { radio, path, baud: baud ?? radio.baud, stopBits: radio.stopBits, idle, keysRadio: Boolean(pttLine) };
}

/** @param {SerialCat} cat @param {PttLine['line'] | undefined} pttLine On the same port. @param {Surroundings} surroundings */
export async function connectSerial(cat, pttLine, { onGone, openLine }) {
  const { radio, ...options } = lineOptionsOf(cat, pttLine);
  /** @type {StreamRig | null} */
  let rig = null;
  const port = await openLine({
    ...options,
    onData: bytes => rig?.receive(bytes),
    onGone() {
      rig?.disconnected();
      onGone();
    },
  });
  rig = createSerialRig({ radio, civAddress: cat.civAddress }, port, startTimer);
  return pttLine ? withPttLine(rig, port, pttLine, options.idle) : rig;
}

/** A port that only keys. @param {PttLine} pttLine @param {Surroundings} surroundings */
export async function connectPttLine({ path, line }, { onGone, openLine }) {
  const port = await openLine({ path, baud: 9600, stopBits: 1, idle: LOW, keysRadio: true, onData() {}, onGone });
  return withPttLine(NO_CAT, port, line, LOW);
}
