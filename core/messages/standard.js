// Types 1 and 2: two calls and a locator, report or sign-off. Type 4: the same with one non-standard call.
import { isSendableCallsign } from '../callsign.js';
import { isLocator } from '../locator.js';
import { CALL_ALPHABET, CALL_PLACES, hashCall } from './callTable.js';
import { bracketedCall, hashedWord, packCall, packToken, plainWord, unpackCall } from './calls.js';
import {
  SQUARE_PLACES,
  field,
  flag,
  formatReport,
  fromLongText,
  fromPlaces,
  joinWords,
  readFields,
  toLongText,
  toPlaces,
} from './fields.js';

/** @typedef {import('./fields.js').Part} Part */
/** @typedef {import('./fields.js').Content} Content */
/** @typedef {import('./fields.js').CallTable} CallTable */
/** @typedef {import('./calls.js').CallWord} CallWord */
/** @typedef {Omit<Part, 'to' | 'from'> & { text: string }} Exchange */

/** @type {Exchange[]} In the order of their codes, in types 1, 2 and 4 alike. */
const ENDINGS = [
  { text: '', kind: 'call' },
  { text: 'RRR', kind: 'rrr' },
  { text: 'RR73', kind: 'rr73' },
  { text: '73', kind: '73' },
];
const RR73 = ENDINGS[2];

const FIRST_ENDING = 32401;

/** Reports run from -30 to +50 and then wrap to -50 to -31. A second run follows, which Decodium ends with TU. */
const FIRST_REPORT = 32405;
const REPORT_COUNT = 101;

/** @param {string} text @returns {string | null} The R flag and the 15-bit field. */
function packExchange(text) {
  // RR73 is caught here on purpose: on the air it is sent as a locator.
  const square = /^(R )?([A-R]{2}\d\d)$/.exec(text);
  if (square) return flag(square[1]) + field(fromPlaces(square[2], SQUARE_PLACES), 15);

  const report = /^(R)?([+-]\d\d)( TU)?$/.exec(text);
  if (report) {
    const index = (Number(report[2]) + 30 + REPORT_COUNT) % REPORT_COUNT;
    return flag(report[1]) + field(FIRST_REPORT + index + (report[3] ? REPORT_COUNT : 0), 15);
  }
  const ending = ENDINGS.findIndex(candidate => candidate.text === text);
  return ending < 0 ? null : `0${field(FIRST_ENDING + ending, 15)}`;
}

/** @param {number} roger @param {number} value @returns {Exchange | null} */
function unpackExchange(roger, value) {
  const grid = toPlaces(value, SQUARE_PLACES);
  if (grid) {
    const text = roger ? `R ${grid}` : grid;
    // "R" and a locator belongs to a contest, which must not look like a fresh call.
    return isLocator(grid) ? { text, kind: roger ? 'other' : 'grid', grid } : { ...RR73, text };
  }
  if (value < FIRST_REPORT) return ENDINGS[value - FIRST_ENDING] ?? null;

  const index = value - FIRST_REPORT;
  if (index >= 2 * REPORT_COUNT) return null;
  const reportDb = ((index + 20) % REPORT_COUNT) - 50;
  const text = `${roger ? 'R' : ''}${formatReport(reportDb)}${index >= REPORT_COUNT ? ' TU' : ''}`;
  return { text, kind: roger ? 'rReport' : 'report', reportDb };
}

/** @param {CallWord} to @param {CallWord} from @param {Exchange} exchange @param {CallTable} callTable @returns {Content} */
function toContent(to, from, { text, ...said }, callTable) {
  if (from.form === 'plain' && from.call) callTable.add(from.call);
  const tokenKind = to.text === 'DE' ? 'other' : 'cq';
  return {
    text: joinWords([to.text, from.text, text]),
    parts: [{ to: to.call, from: from.call, ...said, kind: to.form === 'token' ? tokenKind : said.kind }],
  };
}

/** @param {string} text @returns {string | null} */
export function packStandard(text) {
  const match = /^(CQ (?:\d{3}|[A-Z]{1,4})(?= )|\S+?)(\/[PR])? (\S+?)(\/[PR])?(?: (.+))?$/.exec(text);
  if (!match) return null;
  const [, first, firstSuffix, second, secondSuffix, rest = ''] = match;
  const to = packToken(first) ?? packCall(first);
  const from = packCall(second);
  const exchange = packExchange(rest);
  if (to === null || from === null || exchange === null) return null;
  const type = firstSuffix === '/P' || secondSuffix === '/P' ? 2 : 1;
  return field(to, 28) + flag(firstSuffix) + field(from, 28) + flag(secondSuffix) + exchange + field(type, 3);
}

/** @param {string} bits @param {CallTable} callTable @returns {Content | null} */
export function unpackStandard(bits, callTable) {
  const [first, firstFlag, second, secondFlag, roger, value, type] = readFields(bits, [28, 1, 28, 1, 1, 15, 3]);
  const to = unpackCall(first, callTable, 'to');
  const from = unpackCall(second, callTable, 'from');
  const exchange = unpackExchange(roger, value);
  if (!to || !from || !exchange) return null;

  const fitsCq = from.form === 'plain' && (value === FIRST_ENDING || (value < FIRST_ENDING && !roger));
  if (to.form === 'token' && to.text.startsWith('CQ') && !fitsCq) return null;

  /** @param {CallWord} word @param {number} hasSuffix */
  const suffixed = (word, hasSuffix) =>
    hasSuffix && word.form === 'plain' ? plainWord(word.text + (type === 2 ? '/P' : '/R')) : word;
  return toContent(suffixed(to, firstFlag), suffixed(from, secondFlag), exchange, callTable);
}

/** @param {string} text @returns {string | null} */
export function packNonStandard(text) {
  const [first, second = '', ...rest] = text.split(' ');
  const isCq = first === 'CQ' && rest.length === 0;
  const hashIsSecond = second.startsWith('<');
  const call = hashIsSecond ? first : second;
  const hashed = isCq ? call : bracketedCall(hashIsSecond ? second : first);
  const ending = ENDINGS.findIndex(candidate => candidate.text === rest.join(' '));
  if (!hashed || !isSendableCallsign(call) || ending < 0) return null;
  const calls = field(hashCall(hashed, 12), 12) + field(fromLongText(call, CALL_ALPHABET), 58);
  return calls + flag(hashIsSecond) + field(ending, 2) + flag(isCq) + field(4, 3);
}

/** @param {string} bits @param {CallTable} callTable @returns {Content | null} */
export function unpackNonStandard(bits, callTable) {
  const [hash, , hashIsSecond, ending, isCq] = readFields(bits, [12, 58, 1, 2, 1]);
  const text = toLongText(bits.slice(12, 70), CALL_ALPHABET, CALL_PLACES);
  if (!text || text.length < 3 || text.includes(' ')) return null;
  const plain = plainWord(text);
  if (isCq) return toContent({ text: 'CQ', call: null, form: 'token' }, plain, ENDINGS[0], callTable);
  const hashed = hashedWord(callTable.find(hash, 12, hashIsSecond ? 'from' : 'to'));
  const [to, from] = hashIsSecond ? [plain, hashed] : [hashed, plain];
  return toContent(to, from, ENDINGS[ending], callTable);
}
