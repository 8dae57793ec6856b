import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';

/** A killed host leaves its lock behind; the next one takes it over once it has gone unrenewed for this long. */
const STALE_LOCK_MS = 5000;
const RETRY_MS = 500;
const DRAFTS = 'drafts-';

const removeFolder = (/** @type {string} */ path) => rm(path, { recursive: true, force: true, maxRetries: 3 });

/**
 * Takes a folder for this process alone, or rejects with the code ELOCKED.
 *
 * A suspended process looks like a killed one, and may wake in the middle of a write, after any check. So each holder
 * writes through a draft folder of its own, and whoever takes the lock over deletes the earlier ones.
 * @param {string} folder
 */
export async function lockFolder(folder) {
  const lost = new AbortController();
  const acquire = () =>
    lock(folder, {
      lockfilePath: join(folder, 'lock'),
      stale: STALE_LOCK_MS,
      retries: { retries: STALE_LOCK_MS / RETRY_MS + 3, factor: 1, minTimeout: RETRY_MS },
      onCompromised: () => void recover(),
    });

  let unlock = await acquire();
  for (const name of await readdir(folder)) if (name.startsWith(DRAFTS)) await removeFolder(join(folder, name));
  const draftFolder = await mkdtemp(join(folder, DRAFTS));

  /** The lock may only have been disturbed: a host that it was taken from removes it on exit. */
  async function recover() {
    try {
      if (existsSync(draftFolder)) unlock = await acquire();
    } catch {
      await removeFolder(draftFolder).catch(() => {});
      lost.abort();
    }
    if (!existsSync(draftFolder)) lost.abort();
  }

  return {
    draftFolder,
    /** Aborted once another host has taken the folder. */
    lost: lost.signal,
    async release() {
      await removeFolder(draftFolder);
      await unlock().catch(() => {}); // It rejects only for a lock that was lost.
    },
  };
}
