import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { UserError } from '../system/userError.js';
import { openFileStore } from './fileStore.js';
import { lockFolder } from './folderLock.js';
import { adoptPlainSecrets, createSecrets } from './secrets.js';

/**
 * Opens the app's data for this process alone: two hosts on one log would overwrite each other's contacts.
 * @param {string} folder
 */
export async function openDataFolder(folder) {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const { draftFolder, lost, release } = await lockFolder(folder);
    const storage = await openFileStore(join(folder, 'storage'), draftFolder);
    const credentials = await openFileStore(join(folder, 'credentials'), draftFolder);
    const secrets = createSecrets(credentials);
    await adoptPlainSecrets(secrets, join(folder, 'secrets'));
    return {
      storage,
      secrets,
      lost,
      async close() {
        await Promise.all([storage.flush(), credentials.flush()]);
        await release();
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
