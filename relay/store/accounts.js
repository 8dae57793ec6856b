import { normalizeCallsign } from '../../core/callsign.js';
import { DECOY_HASH, verifyPassword } from './passwords.js';

/** @typedef {{id: number, login: string, call: string}} Account The login is the callsign, except in the demo. */

/** @param {import('./database.js').Database} db */
export function createAccounts(db) {
  /** @type {import('better-sqlite3').Statement<[string], Account & {passwordHash: string}>} */
  const byLogin = db.prepare('SELECT id, login, call, password_hash AS passwordHash FROM accounts WHERE login = ?');
  const insert = db.prepare('INSERT INTO accounts (login, call, password_hash) VALUES (?, ?, ?)');
  const updateHash = db.prepare('UPDATE accounts SET password_hash = ? WHERE id = ?');
  const deleteTokens = db.prepare('DELETE FROM tokens WHERE account_id = ?');
  const deleteAccount = db.prepare('DELETE FROM accounts WHERE id = ?');

  /** @param {string} login As typed. */
  const hashOf = login => byLogin.get(normalizeCallsign(login))?.passwordHash;

  /** @param {string} login As typed. @returns {Account | null} */
  function find(login) {
    const row = byLogin.get(normalizeCallsign(login));
    return row ? { id: row.id, login: row.login, call: row.call } : null;
  }

  return {
    find,

    /** @param {{call: string, login?: string, passwordHash: string}} account @returns {Account} */
    create({ call, login = call, passwordHash }) {
      return { id: Number(insert.run(login, call, passwordHash).lastInsertRowid), login, call };
    },

    /** @param {string} login @param {string} password @returns {Promise<Account | null>} */
    async authenticate(login, password) {
      const hash = hashOf(login) ?? DECOY_HASH;
      // The password may have been changed while the old one was being checked.
      return (await verifyPassword(password, hash)) && hashOf(login) === hash ? find(login) : null;
    },

    /** Whoever knew the old password may hold a token, so every token of the account ends with it. */
    setPassword: db.transaction((/** @type {number} */ accountId, /** @type {string} */ passwordHash) => {
      updateHash.run(passwordHash, accountId);
      deleteTokens.run(accountId);
    }),

    /** Its stations, roles and tokens go with it. @param {number} accountId */
    remove: accountId => void deleteAccount.run(accountId),
  };
}
