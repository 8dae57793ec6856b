import { spawnSync } from 'node:child_process';
import { promisify } from 'node:util';
import { SerialPort } from 'serialport';

/** @typedef {{rts: boolean, dtr: boolean}} Levels */

/**
 * An open serial port.
 * @typedef {object} SerialLine
 * @property {(bytes: Uint8Array) => void} write
 * @property {(levels: Levels) => Promise<void>} setLevels
 * @property {() => Promise<void>} close
 */

/**
 * Opens a port and, as the first act, sets RTS and DTR: the system raises both on opening, and many stations key on one.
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
  const setLevels = /** @type {SerialLine['setLevels']} */ (promisify(port.set.bind(port)));
  const close = () => /** @type {Promise<void>} */ (new Promise(resolve => port.close(() => resolve())));

  await promisify(port.open.bind(port))();
  port.on('error', onGone).on('close', onGone);
  try {
    await setLevels(idle);
  } catch (error) {
    // Virtual ports have no such lines, and so nothing that could key a radio.
    if (keysRadio) {
      await close();
      throw new Error(`${path} has no RTS or DTR line to key the radio with`, { cause: error });
    }
  }
  port.on('data', onData);
  return { write: bytes => void port.write(bytes), setLevels, close };
}

/** The serial ports of this computer, USB ones first. @returns {Promise<{path: string, label: string}[]>} */
export async function listSerialPorts() {
  // On Linux the library runs udevadm, and crashes the process where there is none. A port can still be typed.
  if (process.platform === 'linux' && spawnSync('udevadm', ['--version']).error) return [];
  const ports = await SerialPort.list();
  return ports
    .sort((a, b) => Number(Boolean(b.vendorId)) - Number(Boolean(a.vendorId)))
    .map(({ path, manufacturer, pnpId }) => ({
      // A cable that is plugged in again can get another ttyUSB number, but keeps this name.
      path: process.platform === 'linux' && pnpId ? `/dev/serial/by-id/${pnpId}` : path,
      label: manufacturer ? `${path} (${manufacturer})` : path,
    }));
}
