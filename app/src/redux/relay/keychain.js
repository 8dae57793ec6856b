import { PASSWORD_KEY, TOKEN_KEY } from 'hamdigi-core/relay/secretKeys.js';

/** @typedef {import('../services/types').Services['secrets']} Secrets */
/** @typedef {import('./slice').Account} Account */
/** @typedef {import('./slice').Grant} Grant */

const VERSION = 1;

/** One that cannot be read counts as none: the operator is asked to type the password again. @param {Secrets} secrets @param {string} key */
async function read(secrets, key) {
  try {
    const saved = JSON.parse((await secrets.get(key)) ?? 'null');
    return saved?.version === VERSION ? saved : null;
  } catch {
    return null;
  }
}

/** @param {Secrets} secrets @returns {Promise<Account & { password: string } | null>} */
export const readPassword = secrets => read(secrets, PASSWORD_KEY);

/** @param {Secrets} secrets @returns {Promise<Grant | null>} */
export async function readGrant(secrets) {
  const saved = (await read(secrets, TOKEN_KEY)) ?? (await readPassword(secrets));
  return saved && { origin: saved.origin, user: saved.user, token: saved.token ?? null };
}

/** Both calls are made at once, so that no sign-out can come between them. @param {Secrets} secrets @param {Grant} grant @param {string} password */
export const saveCredentials = (secrets, { token, ...account }, password) =>
  Promise.all([
    secrets.set(TOKEN_KEY, JSON.stringify({ version: VERSION, ...account, token })),
    secrets.set(PASSWORD_KEY, JSON.stringify({ version: VERSION, ...account, password })),
  ]);

/** @param {Secrets} secrets */
export const removeCredentials = secrets => Promise.all([secrets.remove(TOKEN_KEY), secrets.remove(PASSWORD_KEY)]);
