import { access, mkdir, open, readdir, readFile, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { createInTurn } from '../core/inTurn.js';

const SUFFIX = '.txt';

/** @typedef {Awaited<ReturnType<typeof openFileStore>>} FileStore */

/** Capitals are escaped too, because Windows and macOS would take two keys for one file. @param {string} key */
const toFileName = key =>
  encodeURIComponent(key).replace(/%..|[^a-z0-9_-]/g, text =>
    text.length > 1 ? text : `%${text.charCodeAt(0).toString(16).toUpperCase()}`,
  ) + SUFFIX;

/**
 * A key-value store with one file for each key, readable by its owner alone. Calls take effect in the order made.
 * A value is written as a draft and renamed over its file, so a kill or a power cut leaves the old value or the new.
 * @param {string} folder
 * @param {string} [draftFolder] Every change is a rename from or to it, so once it is gone none can take effect.
 */
export async function openFileStore(folder, draftFolder = folder) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const inTurn = createInTurn();
  const draftPath = join(draftFolder, `${basename(folder)}.tmp`);

  /** @param {string} key */
  const pathOf = key => join(folder, toFileName(key));
  const fileNames = async () => (await readdir(folder)).filter(name => name.endsWith(SUFFIX));

  /** @param {string} key */
  const read = key =>
    readFile(pathOf(key), 'utf8').catch(error => (error.code === 'ENOENT' ? null : Promise.reject(error)));

  /** @param {string} key @param {string} value */
  async function write(key, value) {
    const draft = await open(draftPath, 'w', 0o600);
    try {
      await draft.writeFile(value);
      await draft.sync();
    } finally {
      await draft.close();
    }
    await rename(draftPath, pathOf(key));
    await syncFolder(folder);
  }

  /** @param {string} path */
  async function discard(path) {
    await rename(path, draftPath).catch(error =>
      error.code === 'ENOENT' ? access(draftFolder) : Promise.reject(error),
    );
    await rm(draftPath, { force: true });
  }

  return {
    /** @param {string} key */
    get: key => inTurn(() => read(key)),
    /** @param {string} key @param {string} value */
    set: (key, value) => inTurn(() => write(key, value)),
    /** @param {string} key */
    remove: key => inTurn(() => discard(pathOf(key))),
    keys: () => inTurn(async () => (await fileNames()).map(name => decodeURIComponent(name.slice(0, -SUFFIX.length)))),
    clear: () =>
      inTurn(async () => {
        for (const name of await fileNames()) await discard(join(folder, name));
      }),
    /** Resolves when every earlier call is done. */
    flush: () => inTurn(async () => {}),
  };
}

/** Makes a rename durable. Windows cannot open a folder, and journals the rename by itself. @param {string} folder */
async function syncFolder(folder) {
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}
