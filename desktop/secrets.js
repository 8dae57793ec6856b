import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { createInTurn } from '../core/inTurn.js';
import { TOKEN_KEY } from '../core/relay/secretKeys.js';
import { openFileStore } from './fileStore.js';

/** @typedef {{version: number, entry?: string, value?: string}} Note The name of a keychain entry, or the value itself. */

const VERSION = 1;

/** @param {string} name */
async function keychainEntry(name) {
  const { AsyncEntry } = await import('@napi-rs/keyring');
  // Left to itself it falls back on the kernel's keyring, which forgets everything at a restart.
  return new AsyncEntry('Hamdigi', name, { linux: { store: 'secret-service' } });
}

/**
 * The app's secrets, in the system's keychain. Where that is missing or refuses, the relay's token goes in a file and
 * anything else lasts until the host stops.
 * @param {import('./fileStore.js').FileStore} notes Says where each one is, so that a user who has stored none is never
 *   asked to unlock a keychain.
 */
export function createSecrets(notes) {
  const inTurn = createInTurn();
  /** @type {Map<string, string>} */
  const unsaved = new Map();

  /** @param {string} key @returns {Promise<Note | null>} */
  const noteOf = key =>
    notes
      .get(key)
      .then(text => JSON.parse(text ?? 'null'))
      .catch(() => null);
  /** @param {string} key @param {Omit<Note, 'version'>} note */
  const writeNote = (key, note) => notes.set(key, JSON.stringify({ version: VERSION, ...note }));

  /** @param {string} key */
  async function get(key) {
    const note = await noteOf(key);
    return unsaved.get(key) ?? note?.value ?? (note?.entry ? (await keychainEntry(note.entry)).getPassword() : null);
  }

  /** @param {string} key @param {string} value */
  async function set(key, value) {
    const earlier = (await noteOf(key))?.entry;
    const entry = earlier ?? `${key} ${randomBytes(8).toString('hex')}`;
    // The note comes first: no entry is left without one, and a host that has lost the folder gets no further.
    await writeNote(key, { entry });
    unsaved.delete(key);
    try {
      await (await keychainEntry(entry)).setPassword(value);
    } catch {
      if (key === TOKEN_KEY) return writeNote(key, { entry: earlier, value });
      unsaved.set(key, value);
      if (!earlier) await notes.remove(key);
    }
  }

  /** @param {string} key */
  async function remove(key) {
    unsaved.delete(key);
    const entry = (await noteOf(key))?.entry;
    if (entry) {
      await writeNote(key, { entry });
      await (await keychainEntry(entry)).deleteCredential();
    }
    await notes.remove(key);
  }

  return {
    /** @param {string} key */
    get: key => inTurn(() => get(key)),
    /** @param {string} key @param {string} value */
    set: (key, value) => inTurn(() => set(key, value)),
    /** @param {string} key */
    remove: key => inTurn(() => remove(key)),
    clear: () =>
      inTurn(async () => {
        unsaved.clear();
        for (const key of await notes.keys()) await remove(key);
      }),
  };
}

/**
 * Moves in the secrets that earlier versions kept unencrypted, and deletes their folder.
 * @param {ReturnType<typeof createSecrets>} secrets @param {string} folder
 */
export async function adoptPlainSecrets(secrets, folder) {
  if (!existsSync(folder)) return;
  const plain = await openFileStore(folder);
  for (const key of await plain.keys()) await secrets.set(key, (await plain.get(key)) ?? '');
  await rm(folder, { recursive: true });
}
