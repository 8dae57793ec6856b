import { createAccounts } from './accounts.js';
import { openDatabase } from './database.js';
import { createStations } from './stations.js';
import { createTokens } from './tokens.js';
import { createTransmissions } from './transmissions.js';

/** @typedef {Awaited<ReturnType<typeof openStore>>} Store */

/** Everything that a relay keeps. @param {string} file @param {() => number} [now] */
export async function openStore(file, now = Date.now) {
  const db = await openDatabase(file);
  const accessChanges = db.prepare('SELECT count FROM access_changes').pluck();

  /** @template T @param {() => T} work @returns {T} */
  const atomically = work => db.transaction(work).immediate();

  return {
    accounts: createAccounts(db),
    stations: createStations(db),
    tokens: createTokens(db, now),
    transmissions: createTransmissions(db, now),
    atomically,

    /**
     * For routine writes, which must not hold up the audio by waiting for the disk. They survive a killed process,
     * but a power cut can lose the last of them.
     * @template T @param {() => T} work
     */
    withoutWaitingForDisk(work) {
      db.pragma('synchronous = NORMAL');
      try {
        return atomically(work);
      } finally {
        db.pragma('synchronous = FULL');
      }
    },

    /** Rises whenever a right may have been taken away. */
    countAccessChanges: () => Number(accessChanges.get()),
    close: () => void db.close(),
  };
}
