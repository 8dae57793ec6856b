import { mkdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { UserError } from '../../system/userError.js';
import { MIGRATIONS } from './migrations.js';

/** @typedef {import('better-sqlite3').Database} Database */

export const IN_MEMORY = ':memory:';

const NO_ACCOUNTS = "it holds no relay's data. Restore it from a backup, or delete it to start without any accounts";

/**
 * Opens the database, creating it if need be, and brings it to the newest version.
 * @param {string} file @param {string[]} [migrations]
 * @returns {Promise<Database>}
 */
export async function openDatabase(file, migrations = MIGRATIONS) {
  const { default: Sqlite } = await import('better-sqlite3').catch(cause => {
    throw new UserError('the relay needs the optional package better-sqlite3, which did not install here', { cause });
  });
  let db;
  let isNew = false;
  try {
    isNew = file === IN_MEMORY || createPrivateFile(file);
    db = new Sqlite(file);
    migrate(db, migrations, isNew);
    db.pragma('journal_mode = WAL');
    db.pragma('synchronous = FULL');
    db.pragma('foreign_keys = ON');
    db.pragma('secure_delete = ON');
    return db;
  } catch (cause) {
    db?.close();
    if (isNew && file !== IN_MEMORY) rmSync(file);
    throw new UserError(`cannot open ${file}: ${/** @type {Error} */ (cause).message}`, { cause });
  }
}

/**
 * It holds password hashes. SQLite gives its journal files the same permissions.
 * @param {string} file @returns {boolean} False if it was there already.
 */
function createPrivateFile(file) {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const found = statSync(file, { throwIfNoEntry: false });
  // SQLite would take it for a new one, and delete the journal beside it.
  if (found?.size === 0) throw new Error(NO_ACCOUNTS);
  if (!found) writeFileSync(file, '', { flag: 'wx', mode: 0o600 });
  return !found;
}

/** All steps are one transaction, so a failed upgrade leaves the old version whole. @param {Database} db @param {string[]} migrations @param {boolean} isNew */
function migrate(db, migrations, isNew) {
  db.transaction(() => {
    const version = Number(db.pragma('user_version', { simple: true }));
    if (version === 0 && !isNew) throw new Error(NO_ACCOUNTS);
    if (version > migrations.length) {
      throw new Error(`a newer Hamdigi wrote it (format ${version}; this one reads up to ${migrations.length})`);
    }
    for (const step of migrations.slice(version)) db.exec(step);
    if (version < migrations.length) db.pragma(`user_version = ${migrations.length}`);
  }).immediate();
}
