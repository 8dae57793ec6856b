import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import { UserError } from '../../system/userError.js';
import { MIGRATIONS } from './migrations.js';

/** @typedef {import('better-sqlite3').Database} Database */

export const IN_MEMORY = ':memory:';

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
  try {
    if (file !== IN_MEMORY) createPrivateFile(file);
    db = new Sqlite(file);
    migrate(db, migrations);
    db.pragma('journal_mode = WAL');
    db.pragma('synchronous = FULL');
    db.pragma('foreign_keys = ON');
    db.pragma('secure_delete = ON');
    return db;
  } catch (cause) {
    db?.close();
    throw new UserError(`cannot open ${file}: ${/** @type {Error} */ (cause).message}`, { cause });
  }
}

/** It holds password hashes. SQLite gives its journal files the same permissions. @param {string} file */
function createPrivateFile(file) {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  closeSync(openSync(file, 'a', 0o600));
}

/** All steps are one transaction, so a failed upgrade leaves the old version whole. @param {Database} db @param {string[]} migrations */
function migrate(db, migrations) {
  db.transaction(() => {
    const version = Number(db.pragma('user_version', { simple: true }));
    if (version > migrations.length) {
      throw new Error(`a newer Hamdigi wrote it (format ${version}; this one reads up to ${migrations.length})`);
    }
    for (const step of migrations.slice(version)) db.exec(step);
    if (version < migrations.length) db.pragma(`user_version = ${migrations.length}`);
  }).immediate();
}
