// Types 0.1 (DXpedition), 0.3 and 0.4 (Field Day), 3 (RTTY Roundup) and 5 (EU VHF).
import { ARRL_SECTIONS, STATES_AND_PROVINCES } from '../protocol/tables.js';
import { hashCall } from './callTable.js';
import { bracketedCall, hashedWord, packStandardCall, unpackCall } from './calls.js';
import {
  LETTERS,
  SQUARE_PLACES,
  field,
  flag,
  formatReport,
  fromPlaces,
  joinWords,
  readFields,
  toPlaces,
} from './fields.js';

/** @typedef {import('./fields.js').Content} Content */
/** @typedef {import('./fields.js').CallTable} CallTable */

const FIRST_STATE = 8001;
const MAX_SERIAL = 7999;
const SUBSQUARE_PLACES = [...SQUARE_PLACES, LETTERS.slice(0, 24), LETTERS.slice(0, 24)];

/** @param {string} first @param {string} second */
function packPair(first, second) {
  const [a, b] = [packStandardCall(first), packStandardCall(second)];
  return a === null || b === null ? null : field(a, 28) + field(b, 28);
}

/** @param {number} first @param {number} second @param {CallTable} callTable @param {'to' | 'from'} secondRole */
function unpackPair(first, second, callTable, secondRole) {
  const [a, b] = [unpackCall(first, callTable, 'to'), unpackCall(second, callTable, secondRole)];
  return a && b && a.form !== 'token' && b.form !== 'token' ? [a, b] : null;
}

/** @param {number} serial */
const formatSerial = serial => String(serial).padStart(4, '0');

/** @param {string} text @returns {string | null} */
export function packDxpedition(text) {
  const match = /^(\S+) RR73; (\S+) (\S+) ([+-]\d\d)$/.exec(text);
  const pair = match && packPair(match[1], match[2]);
  const sender = match && bracketedCall(match[3]);
  if (!pair || !sender || Number(match[4]) < -30) return null;
  return `${pair}${field(hashCall(sender, 10), 10)}${field((Number(match[4]) + 30) >> 1, 5)}001000`;
}

/** @param {string} bits @param {CallTable} callTable @returns {Content | null} */
export function unpackDxpedition(bits, callTable) {
  const [first, second, hash, report] = readFields(bits, [28, 28, 10, 5]);
  const pair = unpackPair(first, second, callTable, 'to');
  if (!pair) return null;
  const sender = hashedWord(callTable.find(hash, 10, 'from'));
  const reportDb = 2 * report - 30;
  return {
    text: `${pair[0].text} RR73; ${pair[1].text} ${sender.text} ${formatReport(reportDb)}`,
    parts: [
      { to: pair[0].call, from: sender.call, kind: 'rr73' },
      { to: pair[1].call, from: sender.call, kind: 'report', reportDb },
    ],
  };
}

/** @param {string} text @returns {string | null} */
export function packFieldDay(text) {
  const match = /^(\S+) (\S+) (R )?([1-9]\d?)([A-H]) (\S+)$/.exec(text);
  const pair = match && packPair(match[1], match[2]);
  if (!pair) return null;
  const others = Number(match[4]) - 1;
  const exchange = field(others % 16, 4) + field(LETTERS.indexOf(match[5]), 3);
  const section = field(ARRL_SECTIONS.indexOf(match[6]) + 1, 7);
  return `${pair}${flag(match[3])}${exchange}${section}${field(others < 16 ? 3 : 4, 3)}000`;
}

/** @param {string} bits @param {CallTable} callTable @returns {Content | null} */
export function unpackFieldDay(bits, callTable) {
  const [first, second, roger, count, letter, section, subtype] = readFields(bits, [28, 28, 1, 4, 3, 7, 3]);
  const pair = unpackPair(first, second, callTable, 'from');
  if (!pair || !ARRL_SECTIONS[section - 1]) return null;
  const stationClass = `${count + (subtype === 3 ? 1 : 17)}${LETTERS[letter]}`;
  return {
    text: joinWords([pair[0].text, pair[1].text, roger && 'R', stationClass, ARRL_SECTIONS[section - 1]]),
    parts: [{ to: pair[0].call, from: pair[1].call, kind: 'other' }],
  };
}

/** @param {string} text @returns {string | null} */
export function packRoundup(text) {
  const match = /^(TU; )?(\S+) (\S+) (R )?5([2-9])9 (\S+)$/.exec(text);
  const pair = match && packPair(match[2], match[3]);
  if (!pair) return null;
  const value = /^\d{4}$/.test(match[6]) ? Number(match[6]) : FIRST_STATE + STATES_AND_PROVINCES.indexOf(match[6]);
  return flag(match[1]) + pair + flag(match[4]) + field(Number(match[5]) - 2, 3) + field(value, 13) + field(3, 3);
}

/** @param {string} bits @param {CallTable} callTable @returns {Content | null} */
export function unpackRoundup(bits, callTable) {
  const [thanks, first, second, roger, strength, value] = readFields(bits, [1, 28, 28, 1, 3, 13]);
  const pair = unpackPair(first, second, callTable, 'from');
  const exchange = value >= 1 && value <= MAX_SERIAL ? formatSerial(value) : STATES_AND_PROVINCES[value - FIRST_STATE];
  if (!pair || !exchange) return null;
  return {
    text: joinWords([thanks && 'TU;', pair[0].text, pair[1].text, roger && 'R', `5${strength + 2}9`, exchange]),
    parts: [{ to: pair[0].call, from: pair[1].call, kind: 'other' }],
  };
}

/** @param {string} text @returns {string | null} */
export function packEuVhf(text) {
  const match = /^(\S+) (\S+) (R )?5([2-9])(\d{4}) ([A-R]{2}\d\d[A-X]{2})$/.exec(text);
  if (!match) return null;
  const [to, from] = [bracketedCall(match[1]), bracketedCall(match[2])];
  if (!to || !from) return null;
  const calls = field(hashCall(to, 12), 12) + field(hashCall(from, 22), 22);
  const exchange = flag(match[3]) + field(Number(match[4]) - 2, 3) + field(Number(match[5]), 11);
  return calls + exchange + field(fromPlaces(match[6], SUBSQUARE_PLACES), 25) + field(5, 3);
}

/** @param {string} bits @param {CallTable} callTable @returns {Content | null} */
export function unpackEuVhf(bits, callTable) {
  const [first, second, roger, strength, serial, locator] = readFields(bits, [12, 22, 1, 3, 11, 25]);
  const grid = toPlaces(locator, SUBSQUARE_PLACES);
  if (!grid) return null;
  const to = hashedWord(callTable.find(first, 12, 'to'));
  const from = hashedWord(callTable.find(second, 22, 'from'));
  return {
    text: joinWords([to.text, from.text, roger && 'R', `5${strength + 2}${formatSerial(serial)}`, grid]),
    parts: [{ to: to.call, from: from.call, kind: 'other', grid }],
  };
}
