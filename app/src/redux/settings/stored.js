/** @typedef {import('../services/types').Storage} Storage */
/** @typedef {import('./slice').Settings} Settings */

const KEY = 'settings';
const VERSION = 1;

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
 * Settings that this release cannot read are moved to a key of their own, so that the next save does not destroy them.
 * @param {Storage} storage
 * @param {number} nowMs
 * @returns {Promise<{ values: Partial<Settings>, unreadable: boolean }>}
 */
export async function readSettings(storage, nowMs) {
  const text = await storage.get(KEY);
  if (text === null) return { values: {}, unreadable: false };
  const values = parse(text);
  if (values) return { values, unreadable: false };
  await storage.set(`${KEY}.unreadable.${Math.round(nowMs)}`, text);
  await storage.remove(KEY);
  return { values: {}, unreadable: true };
}

/** @param {Storage} storage @param {Settings} values */
export const writeSettings = (storage, values) => storage.set(KEY, JSON.stringify({ version: VERSION, values }));
