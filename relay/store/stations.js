import { randomBytes } from 'node:crypto';

/** @typedef {'pending' | 'listen' | 'full' | 'owner'} MemberRole */
/** @typedef {{id: string, name: string, ownerId: number, ownerCall: string}} Station */

const COLUMNS = 's.id, s.name, s.owner_id AS ownerId, a.call AS ownerCall';
const TABLES = 'stations s JOIN accounts a ON a.id = s.owner_id';

/** Stations, and who may use them. @param {import('./database.js').Database} db */
export function createStations(db) {
  /** @type {import('better-sqlite3').Statement<[string], Station>} */
  const byId = db.prepare(`SELECT ${COLUMNS} FROM ${TABLES} WHERE s.id = ?`);
  /** @type {import('better-sqlite3').Statement<[], Station>} */
  const every = db.prepare(`SELECT ${COLUMNS} FROM ${TABLES} ORDER BY s.name`);
  /** @type {import('better-sqlite3').Statement<[number], Station & {role: MemberRole}>} */
  const byMember = db.prepare(
    `SELECT ${COLUMNS}, m.role FROM ${TABLES} JOIN members m ON m.station_id = s.id
     WHERE m.account_id = ? ORDER BY m.role <> 'owner', s.name`,
  );
  /** @type {import('better-sqlite3').Statement<[string], {accountId: number, call: string, role: MemberRole}>} */
  const members = db.prepare(
    `SELECT a.id AS accountId, a.call, m.role FROM members m JOIN accounts a ON a.id = m.account_id
     WHERE m.station_id = ? AND m.role <> 'owner' ORDER BY a.call`,
  );
  /** @type {import('better-sqlite3').Statement<[string, number], {role: MemberRole}>} */
  const role = db.prepare('SELECT role FROM members WHERE station_id = ? AND account_id = ?');
  const byName = db.prepare('SELECT 1 FROM stations WHERE name = ?');
  const insert = db.prepare('INSERT INTO stations (id, name, owner_id) VALUES (?, ?, ?)');
  const insertMember = db.prepare('INSERT INTO members VALUES (?, ?, ?) ON CONFLICT DO NOTHING');
  const guest = `station_id = ? AND account_id = ? AND role <> 'owner'`;
  const updateMember = db.prepare(`UPDATE members SET role = ? WHERE ${guest}`);
  const deleteMember = db.prepare(`DELETE FROM members WHERE ${guest}`);
  const deleteStation = db.prepare('DELETE FROM stations WHERE id = ?');

  return {
    /** @param {string} id */
    find: id => byId.get(id) ?? null,
    all: () => every.all(),
    /** @param {string} name */
    isNameTaken: name => byName.get(name) !== undefined,
    /** The account's own stations first, then those that it uses or has asked for. @param {number} accountId */
    of: accountId => byMember.all(accountId),
    /** Everyone but the owner. @param {string} stationId */
    guestsOf: stationId => members.all(stationId),
    /** @param {string} stationId @param {number} accountId */
    roleOf: (stationId, accountId) => role.get(stationId, accountId)?.role ?? null,

    create: db.transaction((/** @type {string} */ name, /** @type {number} */ ownerId) => {
      const id = randomBytes(8).toString('hex');
      insert.run(id, name, ownerId);
      insertMember.run(id, ownerId, 'owner');
      return id;
    }),
    /** @param {string} stationId */
    remove: stationId => void deleteStation.run(stationId),

    /** Asking again changes nothing. @param {string} stationId @param {number} accountId */
    askToJoin: (stationId, accountId) => void insertMember.run(stationId, accountId, 'pending'),
    /** @param {string} stationId @param {number} accountId @param {'listen' | 'full'} newRole */
    setRole: (stationId, accountId, newRole) => void updateMember.run(newRole, stationId, accountId),
    /** @param {string} stationId @param {number} accountId */
    removeGuest: (stationId, accountId) => void deleteMember.run(stationId, accountId),
  };
}
