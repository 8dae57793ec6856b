import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import { UserError } from '../system/userError.js';
import { openFileStore } from './fileStore.js';

/** A killed host leaves its lock behind; the next one takes it over once it has gone unrenewed for this long. */
const STALE_LOCK_MS = 5000;
const RETRY_MS = 500;

/**
 * Opens the app's data for this process alone: two hosts on one log would overwrite each other's contacts.
 * @param {string} folder
 */
export async function openDataFolder(folder) {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const unlock = await lock(folder, {
      lockfilePath: join(folder, 'lock'),
      stale: STALE_LOCK_MS,
      retries: { retries: STALE_LOCK_MS / RETRY_MS + 3, factor: 1, minTimeout: RETRY_MS },
      onCompromised: error => console.error(`hamdigi: lost the lock on ${folder}: ${error.message}`),
    });
    const storage = await openFileStore(join(folder, 'storage'));
    const secrets = await openFileStore(join(folder, 'secrets'));
    return {
      storage,
      secrets,
      async close() {
        await Promise.all([storage.flush(), secrets.flush()]);
        await unlock().catch(() => {}); // A lock that was lost has been reported already.
      },
    };
  } catch (error) {
    const { code, message } = /** @type {NodeJS.ErrnoException} */ (error);
    throw new UserError(
      code === 'ELOCKED'
        ? `the desktop version is already running on ${folder}. Close it, or give another --data folder`
        : `cannot use the data folder ${folder}: ${message}`,
    );
  }
}
