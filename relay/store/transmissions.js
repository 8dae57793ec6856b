/** @typedef {{id?: number, stationId: string, call: string, startMs: number, endMs: number}} Transmission */

const KEEP_MS = 366 * 86_400_000;

/** Who transmitted when. @param {import('./database.js').Database} db @param {() => number} now */
export function createTransmissions(db, now) {
  // The station may have been deleted since the transmission began.
  const insert = db.prepare(
    'INSERT INTO transmissions (station_id, call, start_ms, end_ms) SELECT id, ?, ?, ? FROM stations WHERE id = ?',
  );
  const extend = db.prepare('UPDATE transmissions SET end_ms = ? WHERE id = ?');
  /** @type {import('better-sqlite3').Statement<[string, number, number], {id: number, call: string, startMs: number, endMs: number}>} */
  const page = db.prepare(
    `SELECT id, call, start_ms AS startMs, end_ms AS endMs FROM transmissions
     WHERE station_id = ? AND id < ? ORDER BY id DESC LIMIT ?`,
  );
  const deleteOld = db.prepare('DELETE FROM transmissions WHERE start_ms < ?');

  return {
    /** Adds a transmission, or moves the end of one that has an id. @param {Transmission} record @returns Its id. */
    save({ id, stationId, call, startMs, endMs }) {
      if (id !== undefined) {
        extend.run(endMs, id);
        return id;
      }
      const { changes, lastInsertRowid } = insert.run(call, startMs, endMs, stationId);
      return changes ? Number(lastInsertRowid) : undefined;
    },

    /** Newest first. @param {string} stationId @param {{beforeId?: number, count: number}} range */
    list: (stationId, { beforeId = Number.MAX_SAFE_INTEGER, count }) => page.all(stationId, beforeId, count),

    forgetOld: () => void deleteOld.run(now() - KEEP_MS),
  };
}
