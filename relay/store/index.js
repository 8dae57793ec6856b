import { createAccounts } from './accounts.js';
import { openDatabase } from './database.js';
import { createStations } from './stations.js';
import { createTokens } from './tokens.js';
import { createTransmissions } from './transmissions.js';

/** @typedef {Awaited<ReturnType<typeof openStore>>} Store */

/** More than a sign-in or a form writes, so that the probe fails first. */
const PROBE_BYTES = 65_536;
const PROOF_LASTS_MS = 1000;

/** Everything that a relay keeps. @param {string} file @param {() => number} [now] */
export async function openStore(file, now = Date.now) {
  const db = await openDatabase(file);
  const accessChanges = db.prepare('SELECT count FROM access_changes').pluck();
  const probe = db.prepare(`UPDATE write_probe SET filler = randomblob(${PROBE_BYTES})`);
  let provedMs = -Infinity;

  /** @template T @param {() => T} work @returns {T} */
  const atomically = work => db.transaction(work).immediate();

  /**
   * For routine writes, which must not hold up the audio by waiting for the disk. They survive a killed process,
   * but a power cut can lose the last of them.
   * @template T @param {() => T} work
   */
  function withoutWaitingForDisk(work) {
    db.pragma('synchronous = NORMAL');
    try {
      return atomically(work);
    } finally {
      db.pragma('synchronous = FULL');
    }
  }

  return {
    accounts: createAccounts(db),
    stations: createStations(db),
    tokens: createTokens(db, now),
    transmissions: createTransmissions(db, now),
    atomically,
    withoutWaitingForDisk,

    /** Throws what a write would throw. Anyone may ask, so a success is believed for a moment. */
    proveWritable() {
      if (Math.abs(now() - provedMs) < PROOF_LASTS_MS) return;
      withoutWaitingForDisk(() => probe.run());
      provedMs = now();
    },

    /** Rises whenever a right may have been taken away. */
    countAccessChanges: () => Number(accessChanges.get()),
    close: () => void db.close(),
  };
}
