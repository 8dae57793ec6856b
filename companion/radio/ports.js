import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { SerialPort } from 'serialport';

const IS_WINDOWS = process.platform === 'win32';

/** For a Linux without udevadm, which the library runs, and crashes the process without. */
const listDeviceFiles = () =>
  readdirSync('/dev')
    .filter(name => /^tty(USB|ACM)\d+$/.test(name))
    .map(name => ({ path: `/dev/${name}` }));

/** The serial ports of this computer, USB ones first. @returns {Promise<{path: string, label: string}[]>} */
export async function listSerialPorts() {
  const isLinux = process.platform === 'linux';
  /** @type {{path: string, vendorId?: string, pnpId?: string, manufacturer?: string, friendlyName?: string}[]} */
  const ports = isLinux && spawnSync('udevadm', ['--version']).error ? listDeviceFiles() : await SerialPort.list();
  return ports
    .sort((a, b) => Number(Boolean(b.vendorId)) - Number(Boolean(a.vendorId)))
    .map(({ path, manufacturer, pnpId, friendlyName }) => {
      // A cable that is plugged in again can get another ttyUSB number, but keeps this name.
      const lasting = isLinux && pnpId ? `/dev/serial/by-id/${pnpId}` : path;
      // Only the fuller names tell a radio's two ports apart, as "Enhanced" and "Standard" or "if00" and "if01".
      const about = friendlyName?.replace(` (${path})`, '') ?? (isLinux && pnpId ? pnpId : manufacturer);
      return { path: lasting, label: about ? `${path} (${about})` : path };
    });
}

/** @param {string} path */
const identityOf = path => (IS_WINDOWS ? path.toUpperCase() : existsSync(path) ? realpathSync(path) : path);

/** @param {string} one @param {string} other */
export const isSamePort = (one, other) => identityOf(one) === identityOf(other);

/** Without opening it. A virtual port need not be in the list. @param {string} path */
export async function isPortThere(path) {
  if (!IS_WINDOWS) return existsSync(path);
  const { default: koffi } = await import('koffi');
  const findDevice = koffi.load('kernel32.dll').func('uint QueryDosDeviceW(str16, void *, uint)');
  const target = new Uint16Array(1024);
  return findDevice(path, target, target.length) > 0;
}

/** @param {string} path */
export async function explainMissingPort(path) {
  const others = (await listSerialPorts()).map(({ label }) => label).join(', ');
  return `There is no port ${path}. This computer has ${others || 'no serial port'}. Check the cable, the radio’s power and its USB driver`;
}

/** Why a port did not open, as a sentence for the operator. @param {string} path @param {Error} error */
export async function explainOpenError(path, { message }) {
  if (/no such file|not found/i.test(message)) return explainMissingPort(path);
  if (/access denied|cannot lock|busy/i.test(message)) {
    return `${path} is in use. Close any other program that controls the radio, such as WSJT-X or a logger`;
  }
  if (/permission denied/i.test(message))
    return `You may not use ${path}. Join the group that owns it, usually dialout`;
  return `${path} cannot be opened: ${message.replace(/^Error: /, '')}`;
}
