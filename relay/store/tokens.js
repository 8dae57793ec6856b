import { createHash, randomBytes } from 'node:crypto';

/** @typedef {'browser' | 'app' | 'companion'} TokenKind */
/** @typedef {{id: number, kind: TokenKind, stationId: string | null, account: import('./accounts.js').Account}} Token */

const DAY_MS = 86_400_000;

/** An app's or companion's token is renewed while it is connected, so its lifetime counts from the last use. */
export const LIFETIME_MS = { browser: 14 * DAY_MS, app: 90 * DAY_MS, companion: 90 * DAY_MS };

/** For each account, kind and station, so that signing in again and again cannot fill the disk. */
const MAX_TOKENS = 50;

/** Only hashes are stored, so a copy of the database opens nothing. @param {string} secret */
const hashOf = secret => createHash('sha256').update(secret).digest();

/** @param {import('./database.js').Database} db @param {() => number} now */
export function createTokens(db, now) {
  const insert = db.prepare(
    'INSERT INTO tokens (hash, kind, account_id, station_id, label, issued_ms, expires_ms) VALUES (?, ?, ?, ?, ?, ?, ?)',
  );
  /** @type {import('better-sqlite3').Statement<[Buffer, TokenKind, number], {id: number, stationId: string | null, accountId: number, login: string, call: string}>} */
  const byHash = db.prepare(
    `SELECT t.id, t.station_id AS stationId, a.id AS accountId, a.login, a.call
     FROM tokens t JOIN accounts a ON a.id = t.account_id WHERE t.hash = ? AND t.kind = ? AND t.expires_ms > ?`,
  );
  /** @type {import('better-sqlite3').Statement<[string, number], {id: number, label: string, issuedMs: number, usedMs: number}>} */
  const byStation = db.prepare(
    `SELECT id, label, issued_ms AS issuedMs, expires_ms - ${LIFETIME_MS.companion} AS usedMs FROM tokens
     WHERE station_id = ? AND expires_ms > ? ORDER BY expires_ms DESC, id DESC`,
  );
  const extend = db.prepare('UPDATE tokens SET expires_ms = ? WHERE id = ?');
  const deleteById = db.prepare('DELETE FROM tokens WHERE id = ? AND station_id IS ?');
  const deleteSurplus = db.prepare(
    `DELETE FROM tokens WHERE id IN (SELECT id FROM tokens WHERE account_id = ? AND kind = ? AND station_id IS ?
     ORDER BY expires_ms DESC, id DESC LIMIT -1 OFFSET ${MAX_TOKENS})`,
  );
  const deleteExpired = db.prepare('DELETE FROM tokens WHERE expires_ms <= ?');

  return {
    /** @param {{kind: TokenKind, accountId: number, stationId?: string, label?: string}} grant @returns {string} The secret. */
    issue({ kind, accountId, stationId, label = '' }) {
      const secret = randomBytes(32).toString('base64url');
      insert.run(hashOf(secret), kind, accountId, stationId ?? null, label, now(), now() + LIFETIME_MS[kind]);
      deleteSurplus.run(accountId, kind, stationId ?? null);
      return secret;
    },

    /** @param {TokenKind} kind @param {string | undefined} secret @returns {Token | null} Null if unknown, expired or of another kind. */
    find(kind, secret) {
      const row = secret && byHash.get(hashOf(secret), kind, now());
      if (!row) return null;
      const { id, stationId, accountId, login, call } = row;
      return { id, kind, stationId, account: { id: accountId, login, call } };
    },

    /** @param {Token} token */
    renew: token => void extend.run(now() + LIFETIME_MS[token.kind], token.id),

    /** @param {Pick<Token, 'id' | 'stationId'>} token The station must match, so that an owner revokes only their own. */
    revoke: ({ id, stationId }) => void deleteById.run(id, stationId),

    /** The latest used first. @param {string} stationId */
    companionsOf: stationId => byStation.all(stationId, now()),

    forgetExpired: () => void deleteExpired.run(now()),
  };
}
