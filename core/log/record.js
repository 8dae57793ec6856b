import { bandOf } from '../bands/bands.js';
import { lookupDxcc } from '../dxcc/lookup.js';
import { isLocator } from '../locator.js';
import { formatReport } from '../messages/fields.js';
import { parkFields } from './park.js';

/**
 * @typedef {object} QsoRecord One contact in the log. Times are UTC, in whole seconds, as ADIF has them.
 * @property {string} id
 * @property {string} call
 * @property {string | null} grid Upper case; 2, 4, 6 or 8 characters.
 * @property {string | null} band ADIF's name in lower case, such as `20m`.
 * @property {string} mode `FT8`, `FT4`, `FT2`, or any other ADIF mode.
 * @property {string | null} submode ADIF's submode, for modes other than our three.
 * @property {number | null} freqHz Dial plus transmit offset.
 * @property {number} startMs
 * @property {boolean} toMinute The start was given without its seconds.
 * @property {number | null} endMs
 * @property {string | null} rstSent As exchanged: `+00`, `-12`, `59`.
 * @property {string | null} rstRcvd
 * @property {number | null} dxccId 0 means "in no entity".
 * @property {string} notes
 * @property {string | null} stationCall The call used on the air.
 * @property {string | null} operator
 * @property {string | null} myGrid
 * @property {boolean} demo Made on the demo or on a simulated or replayed band.
 * @property {Record<string, string> | null} extra Other ADIF fields, by upper-case name.
 * @property {number} savedMs When it was last made or changed here, or 0 if it stands as it was imported.
 */

/** @typedef {Omit<QsoRecord, 'id' | 'savedMs'>} Qso A contact that has no place in the log yet. */

/**
 * @typedef {object} CompletedQso What the sequencer knows when a contact is complete.
 * @property {string} call
 * @property {string | null} grid
 * @property {string} mode
 * @property {number | null} freqHz Dial plus transmit offset; null when the dial is unknown.
 * @property {number} startMs
 * @property {number} endMs
 * @property {number | null} sentDb
 * @property {number | null} rcvdDb
 * @property {string} stationCall
 * @property {string | null} operator
 * @property {string | null} myGrid
 * @property {boolean} demo
 * @property {string} [park]
 */

export const DAY_MS = 86400000;
/** ADIF's dates begin here. */
export const FIRST_YEAR = 1930;

/** A log also takes a bare field and an extended square, which the air does not. */
const LOGGED_LOCATOR = /^([A-R]{2}(?:\d\d(?:[A-X]{2}(?:\d\d)?)?)?)$|^([A-R]{2}\d\d[A-X]{2}\d\d)([A-X]{2}(?:\d\d)?)$/;

/**
 * ADIF holds eight characters of a locator in one field, and any more in another.
 * @param {string} text In upper case.
 * @returns {{grid: string, extension: string | undefined} | null}
 */
export function readLocator(text) {
  if (isLocator(text)) return { grid: text, extension: undefined };
  const match = LOGGED_LOCATOR.exec(text.replace(/\s/g, ''));
  return match && match[0] !== 'RR73' ? { grid: match[1] ?? match[2], extension: match[3] } : null;
}

/**
 * @param {string} date `YYYYMMDD`
 * @param {string} time `HHMM` or `HHMMSS`
 * @returns {number | null} Null when there is no such moment.
 */
export function utcFromDigits(date, time) {
  if (!/^\d{8}$/.test(date) || !/^([01]\d|2[0-3])([0-5]\d){1,2}$/.test(time)) return null;
  const year = Number(date.slice(0, 4));
  const month = Number(date.slice(4, 6)) - 1;
  const dayMs = Date.UTC(year, month, Number(date.slice(6)));
  if (year < FIRST_YEAR || new Date(dayMs).getUTCMonth() !== month) return null;
  return dayMs + 1000 * (3600 * Number(time.slice(0, 2)) + 60 * Number(time.slice(2, 4)) + Number(time.slice(4)));
}

/** An end given without a date lies on the next day if it is before the start's minute. */
export function endOnOrAfter(/** @type {number} */ startMs, /** @type {number} */ sameDayEndMs) {
  if (sameDayEndMs >= startMs) return sameDayEndMs;
  return minuteOf(sameDayEndMs) === minuteOf(startMs) ? startMs : sameDayEndMs + DAY_MS;
}

/** @param {number} utcMs */
export const minuteOf = utcMs => Math.floor(utcMs / 60000);

/** @param {number} utcMs */
export const toWholeSecond = utcMs => 1000 * Math.floor(utcMs / 1000);

/** @param {CompletedQso} completed @returns {Qso} */
export const qsoFromCompleted = ({ call, grid, mode, freqHz, sentDb, rcvdDb, ...rest }) => ({
  call,
  grid: grid && isLocator(grid) ? grid : null,
  band: bandOf(freqHz),
  mode,
  submode: null,
  freqHz,
  startMs: toWholeSecond(rest.startMs),
  toMinute: false,
  endMs: toWholeSecond(rest.endMs),
  rstSent: sentDb === null ? null : formatReport(sentDb),
  rstRcvd: rcvdDb === null ? null : formatReport(rcvdDb),
  dxccId: lookupDxcc(call)?.id ?? null,
  notes: '',
  stationCall: rest.stationCall || null,
  operator: rest.operator || null,
  myGrid: rest.myGrid || null,
  demo: rest.demo,
  extra: rest.park ? parkFields(rest.park) : null,
});
