import { locatorToLatLon } from '../locator.js';
import { finish } from '../steps.js';
import { isBandName } from './bandNames.js';
import { newestFirst } from './order.js';
import { utcFromDigits } from './record.js';
import { searchIndexOf, toSearchText } from './searchIndex.js';

/**
 * @typedef {import('./record.js').QsoRecord} QsoRecord
 * @typedef {import('./chunks.js').Chunks} Chunks
 * @typedef {{text: string, band: string | null, mode: string | null, savedAfterMs?: number}} LogFilter
 * @typedef {{square: string, lat: number, lon: number, count: number}} MapSquare
 */

/** @type {LogFilter} */
export const NO_FILTER = { text: '', band: null, mode: null };
/** As a filter's band, it finds the contacts that lack one. The names of bands are in lower case. */
export const NO_BAND = 'NONE';

/** The UTC year, month or day that a word such as 2024-06 names. @param {string} word */
function periodOf(word) {
  const [, year, month, day] = /^(\d{4})(?:-(\d\d?)(?:-(\d\d?))?)?$/.exec(word) ?? [];
  const fromMs = year
    ? utcFromDigits(year + (month ?? '1').padStart(2, '0') + (day ?? '1').padStart(2, '0'), '0000')
    : null;
  if (fromMs === null) return { fromMs: 0, untilMs: 0 };
  const [y, m, d] = [year, month, day].map(Number);
  return { fromMs, untilMs: day ? Date.UTC(y, m - 1, d + 1) : month ? Date.UTC(y, m) : Date.UTC(y + 1, 0) };
}

/** @param {string} word In upper case. @returns {(record: QsoRecord, text: string) => boolean} */
function testFor(word) {
  const band = word.toLowerCase();
  // In the text it must begin a word, or 20m would find the locator JO20MA.
  if (isBandName(band)) return (record, text) => record.band === band || text.includes(` ${word}`);
  const { fromMs, untilMs } = periodOf(word);
  if (untilMs > fromMs) return ({ startMs }, text) => (startMs >= fromMs && startMs < untilMs) || text.includes(word);
  return (record, text) => text.includes(word) || record.mode === word || record.submode === word;
}

/**
 * The records that hold every word of the text, newest first.
 * @param {Chunks} chunks
 * @param {LogFilter} filter
 * @returns {import('../steps.js').Steps<QsoRecord[]>}
 */
export function* searchInSteps(chunks, { text, band, mode, savedAfterMs }) {
  const tests = toSearchText(text).split(/\s+/).filter(Boolean).map(testFor);
  const wantedBand = band === NO_BAND ? null : band;
  if (band) tests.unshift(record => record.band === wantedBand);
  if (mode) tests.unshift(record => record.mode === mode);
  if (savedAfterMs !== undefined) tests.unshift(record => record.savedMs > savedAfterMs);
  /** @type {QsoRecord[]} */
  const found = [];

  /** @param {import('./chunks.js').Chunk} chunk */
  function look(chunk) {
    const { texts } = searchIndexOf(chunk);
    const testCount = tests.length;
    for (let at = 0; at < chunk.length; at++) {
      let passed = 0;
      while (passed < testCount && tests[passed](chunk[at], texts[at])) passed++;
      if (passed === testCount) found.push(chunk[at]);
    }
  }

  for (const chunk of Object.values(chunks)) yield look(chunk);
  return yield* newestFirst(found);
}

/** @param {Chunks} chunks @param {LogFilter} filter */
export const searchLog = (chunks, filter) => finish(searchInSteps(chunks, filter));

/** @param {QsoRecord} record */
const squareOf = ({ grid }) => (grid && grid.length >= 4 ? grid.slice(0, 4) : null);

/** Counts contacts by four-character square. @param {QsoRecord[]} records */
export function groupBySquare(records) {
  /** @type {Map<string | null, number>} */
  const counts = new Map();
  for (const record of records) {
    const square = squareOf(record);
    counts.set(square, (counts.get(square) ?? 0) + 1);
  }
  /** @type {MapSquare[]} */
  const squares = [];
  let unplacedCount = 0;
  counts.forEach((count, square) => {
    const place = square && locatorToLatLon(square);
    if (square && place) squares.push({ square, ...place, count });
    else unplacedCount += count;
  });
  return { squares, unplacedCount };
}

/** @param {QsoRecord[]} records @param {string[]} squares */
export function recordsInSquares(records, squares) {
  const wanted = new Set(/** @type {(string | null)[]} */ (squares));
  return records.filter(record => wanted.has(squareOf(record)));
}
