import { minuteOf } from './record.js';

/** @typedef {import('./record.js').Qso} Qso */

/** Many programs drop the seconds, so a time on the minute matches any time within it. */
const isSameTime = (/** @type {number} */ aMs, /** @type {number} */ bMs) =>
  aMs === bMs || aMs % 60000 === 0 || bMs % 60000 === 0;

/** @param {string | null} a @param {string | null} b */
const agree = (a, b) => a === null || b === null || a === b;

/** @param {Qso} a @param {Qso} b */
const isSameContact = (a, b) =>
  isSameTime(a.startMs, b.startMs) && a.mode === b.mode && agree(a.band, b.band) && agree(a.stationCall, b.stationCall);

/** Tells whether a contact is already among those added. */
export function createDuplicateIndex() {
  /** @type {Map<string, Qso[]>} */
  const byCallAndMinute = new Map();
  const keyOf = (/** @type {Qso} */ qso) => `${minuteOf(qso.startMs)} ${qso.call}`;
  return {
    /** @param {Qso} qso */
    add(qso) {
      if (qso.demo) return;
      const key = keyOf(qso);
      const others = byCallAndMinute.get(key);
      if (others) others.push(qso);
      else byCallAndMinute.set(key, [qso]);
    },
    /** @param {Qso} qso */
    has: qso => byCallAndMinute.get(keyOf(qso))?.some(other => isSameContact(other, qso)) ?? false,
  };
}
