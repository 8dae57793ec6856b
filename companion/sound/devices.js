import { UserError } from '../../system/userError.js';

/** @typedef {{ id: string, name: string }} SoundDevice */

/** decibri is optional, since it has no binary for some computers, and a simulated band needs none. */
export async function loadSoundLibrary() {
  try {
    return await import('decibri');
  } catch (error) {
    const cause = /** @type {Error} */ (error).message.split('\n')[0];
    throw new UserError(
      `The sound library did not load on this ${process.platform} ${process.arch} computer: ${cause}`,
    );
  }
}

/** @returns {Promise<{ inputs: SoundDevice[], outputs: SoundDevice[] }>} */
export async function listSoundDevices() {
  const { Microphone, Speaker } = await loadSoundLibrary();
  const plain = (/** @type {SoundDevice} */ { id, name }) => ({ id, name });
  return { inputs: Microphone.devices().map(plain), outputs: Speaker.devices().map(plain) };
}

/** How decibri is told which device to open. Its index changes with what is plugged in. @param {SoundDevice} device */
export const selectorOf = device => (device.id ? { id: device.id } : device.name);

/** @param {SoundDevice[]} devices @param {string} text An id, a name, or a part of one name. */
export function findSoundDevice(devices, text) {
  const exact = devices.filter(({ id, name }) => id === text || name === text);
  const matches = exact.length ? exact : devices.filter(({ name }) => name.toLowerCase().includes(text.toLowerCase()));
  if (matches.length === 1) return matches[0];
  const names = (matches.length ? matches : devices).map(({ id, name }) => `${name} (${id})`).join(', ');
  throw new UserError(
    matches.length
      ? `"${text}" fits several sound devices: ${names}.`
      : `No sound device is called "${text}". Found: ${names || 'none'}.`,
  );
}
