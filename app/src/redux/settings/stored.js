import { MODE_NAMES } from 'hamdigi-core/modes.js';
import { LOCALES } from '../../../assets/locales';
import { DEFAULTS } from './slice';

/** @typedef {import('../services/types').Storage} Storage */
/** @typedef {import('./slice').Settings} Settings */

const KEY = 'settings';
const VERSION = 1;

/** @type {Record<string, unknown[]>} */
const CHOICES = {
  language: Object.keys(LOCALES),
  theme: ['system', 'sunlight', 'night'],
  orientation: ['auto', 'portrait', 'landscape'],
  depth: ['fast', 'normal', 'deep'],
  mode: MODE_NAMES,
  connectionType: ['lan', 'relay'],
  catKind: ['none', 'network', 'usb'],
};

/** A key that this release does not know is kept for the one that does. @param {[string, unknown]} setting */
function isUsable([key, value]) {
  if (key in CHOICES) return CHOICES[key].includes(value);
  if (key === 'userBands')
    return Array.isArray(value) && value.every(entry => CHOICES.mode.includes(entry?.mode) && entry.dialHz > 0);
  const usual = DEFAULTS[/** @type {keyof Settings} */ (key)];
  return usual === null || usual === undefined || typeof value === typeof usual;
}

/** @param {string} text @returns {Partial<Settings> | null} */
function parse(text) {
  try {
    const { version, values } = JSON.parse(text);
    return version === VERSION && values && typeof values === 'object' ? values : null;
  } catch {
    return null;
  }
}

/**
 * Settings that this release cannot read are copied to a key of their own, so that the next save does not destroy them.
 * One value that it cannot use costs only that value.
 * @param {Storage} storage
 * @param {number} nowMs
 * @returns {Promise<{ values: Partial<Settings>, unreadable: boolean }>}
 */
export async function readSettings(storage, nowMs) {
  const text = await storage.get(KEY);
  if (text === null) return { values: {}, unreadable: false };
  const stored = parse(text);
  if (stored && Object.entries(stored).every(isUsable)) return { values: stored, unreadable: false };
  const values = Object.fromEntries(Object.entries(stored ?? {}).filter(isUsable));
  await storage.set(`${KEY}.unreadable.${Math.round(nowMs)}`, text);
  await (stored ? writeSettings(storage, values) : storage.remove(KEY));
  return { values, unreadable: true };
}

/** @param {Storage} storage @param {Partial<Settings>} values */
export const writeSettings = (storage, values) => storage.set(KEY, JSON.stringify({ version: VERSION, values }));
