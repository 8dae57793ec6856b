import { constants } from 'node:os';
import { getSystemErrorName, promisify } from 'node:util';
import { SerialPort } from 'serialport';
import { explainOpenError } from './ports.js';

/** @typedef {{rts: boolean, dtr: boolean}} Levels */

/**
 * An open serial port.
 * @typedef {object} SerialLine
 * @property {(bytes: Uint8Array) => void} write
 * @property {(levels: Levels) => Promise<void>} setLevels
 * @property {(baud: number) => Promise<void>} setBaud
 * @property {() => Promise<void>} close
 */

const TIOCMSET = 0x5418;
const [TIOCM_DTR, TIOCM_RTS] = [0x002, 0x004];
/** What a virtual port answers, on Linux and macOS. It has no lines, and so nothing that could key a radio. */
const NO_LINES = /ENOTTY|EINVAL|Inappropriate ioctl/;

/** RTS and DTR did not obey, so opening the port again could key the radio. */
export class StuckLinesError extends Error {
  /** @param {string} path @param {string} message */
  constructor(path, message) {
    super(message);
    this.path = path;
  }
}

/**
 * On Linux the library ends a break before it sets the lines, and gives up if the port knows no break, as CDC-ACM
 * radios and a CP2105's second port do not. So there the system is asked directly.
 * @returns {Promise<(port: SerialPort, levels: Levels) => Promise<void>>}
 */
async function loadLineSetter() {
  if (process.platform !== 'linux') return (port, levels) => promisify(port.set.bind(port))(levels);
  const { default: koffi } = await import('koffi');
  const ioctl = koffi.load(null).func('int ioctl(int, ulong, ...)');
  return async ({ port }, { rts, dtr }) => {
    const bits = Int32Array.of((rts ? TIOCM_RTS : 0) | (dtr ? TIOCM_DTR : 0));
    if (ioctl(port?.fd ?? -1, TIOCMSET, 'void *', bits) === 0) return;
    throw new Error(getSystemErrorName(-(koffi.errno() || constants.errno.EIO)));
  };
}

const setLines = await loadLineSetter();

/**
 * Opens a port and, as the first act, sets RTS and DTR: Unix raises both on opening, and many stations key on one.
 * @param {object} options
 * @param {string} options.path
 * @param {number} options.baud
 * @param {1 | 2} options.stopBits
 * @param {Levels} options.idle
 * @param {boolean} options.keysRadio One of the lines is the PTT, so a port that has none will not do.
 * @param {(bytes: Uint8Array) => void} options.onData
 * @param {() => void} options.onGone
 * @returns {Promise<SerialLine>}
 */
export async function openSerialLine({ path, baud, stopBits, idle, keysRadio, onData, onGone }) {
  // On Unix `hupcl` drops the lines when the process dies. On Windows the same option raises DTR on opening.
  const hupcl = process.platform !== 'win32';
  const port = new SerialPort({ path, baudRate: baud, stopBits, rtscts: false, hupcl, autoOpen: false });
  const close = () => /** @type {Promise<void>} */ (new Promise(resolve => port.close(() => resolve())));
  let levels = idle;

  /** @param {Levels} wanted */
  async function setLevels(wanted) {
    levels = wanted;
    await setLines(port, wanted).catch(error => {
      if (keysRadio || !NO_LINES.test(error.message)) throw error;
    });
  }

  await promisify(port.open.bind(port))().catch(async error => {
    throw new Error(await explainOpenError(path, error));
  });
  port.on('error', onGone).on('close', onGone);
  await setLevels(idle).catch(async ({ message }) => {
    await close();
    throw new StuckLinesError(
      path,
      NO_LINES.test(message)
        ? `${path} has no RTS or DTR line to key the radio with`
        : `RTS and DTR of ${path} cannot be lowered (${message}), so it stays closed until it is plugged in again`,
    );
  });
  port.on('data', onData);
  return {
    close,
    setLevels,
    write: bytes => void port.write(bytes),
    async setBaud(baudRate) {
      if (baudRate === port.baudRate) return;
      await promisify(port.update.bind(port))({ baudRate });
      // Windows sets the lines back with the rate.
      await setLevels(levels);
    },
  };
}
