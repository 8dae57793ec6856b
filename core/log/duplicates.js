import { modesAgree } from './modeNames.js';
import { minuteOf } from './record.js';
import { toRow } from './rows.js';

/**
 * @typedef {import('./record.js').Qso} Qso
 * @typedef {{qso: Qso, copy: string, isDuplicate: boolean}} Incoming `copy` tells identical contacts of an export apart.
 * @typedef {{logged: Qso[], incoming: Incoming[]}} Group One call in one minute.
 */

/** No real log has this many contacts with one call in one minute. Comparing more with each other would never end. */
const MAX_COMPARED = 50;
const GROUPS_PER_STEP = 100;
/** One map of a whole log would stop the thread each time that it grows. */
const MAP_COUNT = 61;

/** Equal for contacts that differ in nothing. @param {Qso} qso */
export const identityOf = qso =>
  JSON.stringify([
    toRow({ ...qso, id: '', extra: null, savedMs: 0 }),
    Object.entries(qso.extra ?? {}).sort(([a], [b]) => (a < b ? -1 : 1)),
  ]);

/** @param {Qso} qso */
const outlineOf = ({ startMs, mode, submode, band, stationCall }) =>
  [startMs, mode, submode, band, stationCall].join('|');

/** @param {string | null} a @param {string | null} b */
const agree = (a, b) => a === null || b === null || a === b;

/** @param {Qso} a @param {Qso} b Of one call and minute. */
const mayBeSame = (a, b) =>
  (a.startMs === b.startMs || a.toMinute || b.toMinute) &&
  modesAgree(a, b) &&
  agree(a.band, b.band) &&
  agree(a.stationCall, b.stationCall);

/** @param {Incoming[]} incoming @returns {import('../steps.js').Steps<void>} */
function* markRepeats(incoming) {
  const seen = new Set();
  for (const entry of incoming) {
    entry.isDuplicate = seen.size === seen.add(identityOf(entry.qso) + entry.copy).size;
    yield;
  }
}

/** Pairs those with equal keys. @param {Group} group @param {(qso: Qso) => string} keyOf @returns {import('../steps.js').Steps<void>} */
function* pairBy(group, keyOf) {
  /** @type {Map<string, Qso[]>} */
  const unpaired = new Map();
  for (const qso of group.logged) {
    const key = keyOf(qso);
    if (!unpaired.get(key)?.push(qso)) unpaired.set(key, [qso]);
    yield;
  }
  const paired = new Set();
  for (const entry of group.incoming) {
    const twin = entry.isDuplicate ? null : unpaired.get(keyOf(entry.qso))?.pop();
    if (twin) entry.isDuplicate = Boolean(paired.add(twin));
    yield;
  }
  group.logged = group.logged.filter(qso => !paired.has(qso));
}

/** @param {Incoming} entry @param {Qso[]} unpaired */
function pairLoosely(entry, unpaired) {
  const at = entry.isDuplicate ? -1 : unpaired.findIndex(qso => mayBeSame(qso, entry.qso));
  if (at < 0) return;
  entry.isDuplicate = true;
  unpaired.splice(at, 1);
}

/** The closest matches are made first, so that each record finds its own contact. @param {Group} group @returns {import('../steps.js').Steps<void>} */
function* markAmongMany(group) {
  yield* markRepeats(group.incoming);
  if (group.logged.length > 0) yield* pairBy(group, identityOf);
  if (group.logged.length > 0) yield* pairBy(group, outlineOf);
  const unpaired = group.logged.slice(0, MAX_COMPARED);
  for (const entry of group.incoming) yield pairLoosely(entry, unpaired);
}

/**
 * Finds the records of a file that add nothing to a log. Within the file, only identical records are duplicates. A
 * contact of the log stands for one record of the file, which another program may have written with more or less detail.
 */
export function createDuplicateFinder() {
  /** @type {Map<string, Group>[]} */
  const maps = Array.from({ length: MAP_COUNT }, () => new Map());
  /** Those that may hold a duplicate. @type {Group[]} */
  const crowded = [];

  /** @param {Qso} qso @param {Incoming} [entry] Makes the group if there is none. */
  function join(qso, entry) {
    const minute = minuteOf(qso.startMs);
    const groups = maps[Math.abs(minute) % MAP_COUNT];
    const key = `${minute} ${qso.call}`;
    const group = groups.get(key);
    if (!group) return void (entry && groups.set(key, { logged: [], incoming: [entry] }));
    if (group.logged.length + group.incoming.length === 1) crowded.push(group);
    if (entry) group.incoming.push(entry);
    else group.logged.push(qso);
  }

  return {
    /** @param {Incoming} entry */
    add: entry => join(entry.qso, entry),

    /** Sets `isDuplicate` on what was added. @param {import('./chunks.js').Chunks} chunks @returns {import('../steps.js').Steps<void>} */
    *mark(chunks) {
      for (const chunk of Object.values(chunks)) yield chunk.forEach(record => record.demo || join(record));
      for (let at = 0; at < crowded.length; at++) {
        const group = crowded[at];
        if (group.incoming.length > 1) yield* markAmongMany(group);
        else pairLoosely(group.incoming[0], group.logged);
        if (at % GROUPS_PER_STEP === 0) yield;
      }
    },
  };
}
