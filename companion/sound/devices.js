import { UserError } from '../../system/userError.js';

/** @import { ListedDevice, SoundDevice, SoundDriver } from './drivers/types.js' */

/** A simulated band needs no driver, so none is loaded until it is wanted. @returns {Promise<SoundDriver>} */
export async function loadSoundDriver() {
  try {
    if (process.platform === 'win32') return (await import('./drivers/wasapi.js')).driver;
    if (process.platform === 'linux') return (await import('./drivers/alsa.js')).driver;
    return (await import('./drivers/decibri.js')).driver;
  } catch (error) {
    const cause = /** @type {Error} */ (error).message.split('\n')[0];
    throw new UserError(`Sound cannot be used on this ${process.platform} ${process.arch} computer: ${cause}`);
  }
}

/** @param {ListedDevice[]} devices */
export const withDistinctNames = devices =>
  devices.map(device =>
    devices.some(other => other !== device && other.name === device.name)
      ? { ...device, name: `${device.name} [${device.id}]` }
      : device,
  );

export async function listSoundDevices() {
  const { inputs, outputs } = (await loadSoundDriver()).list();
  return { inputs: withDistinctNames(inputs), outputs: withDistinctNames(outputs) };
}

/** The output of the same card as `input`. @param {ListedDevice[]} outputs @param {ListedDevice} input */
export function outputOf(outputs, input) {
  const ofCard = outputs.filter(({ card }) => card === input.card);
  return ofCard.find(({ id }) => id === input.id) ?? ofCard[0];
}

/** @param {ListedDevice[]} outputs @param {SoundDevice} output @param {(text: string) => void} warn */
export function warnOfDefaultOutput(outputs, output, warn) {
  if (!outputs.some(({ id, isDefault }) => id === output.id && isDefault)) return;
  warn(
    `Warning: “${output.name}” is this computer’s default output, so its chimes and videos can go on the air. ` +
      'Make another device the default in the system’s sound settings.',
  );
}

/** @param {SoundDevice[]} devices @param {string} text An id, a name, or a part of one name. @returns {SoundDevice} */
export function findSoundDevice(devices, text) {
  const exact = devices.filter(({ id, name }) => id === text || name === text);
  const matches = exact.length ? exact : devices.filter(({ name }) => name.toLowerCase().includes(text.toLowerCase()));
  if (matches.length === 1) return matches[0];
  // ALSA opens far more than is worth listing, such as a card that is shared through dsnoop.
  if (text.startsWith('alsa:') && text.includes('=')) return { id: text, name: text };
  const names = (matches.length ? matches : devices).map(({ id, name }) => `${name} (${id})`).join(', ');
  throw new UserError(
    matches.length
      ? `"${text}" fits several sound devices: ${names}.`
      : `No sound device is called "${text}". Found: ${names || 'none'}.`,
  );
}
