import { toPlainUpperCase } from '../callsign.js';
import { locatorToLatLon } from '../locator.js';
import { DAY_MS, FIRST_YEAR } from './record.js';
import { summaryOf } from './summary.js';

/**
 * @typedef {import('./record.js').QsoRecord} QsoRecord
 * @typedef {{text: string, band: string | null, mode: string | null}} LogFilter
 * @typedef {{square: string, lat: number, lon: number, count: number}} MapSquare
 */

/** @type {LogFilter} */
export const NO_FILTER = { text: '', band: null, mode: null };

const DATE_WORD = /^(\d{4})-(\d\d)(?:-(\d\d))?$/;
const EPOCH_MS = Date.UTC(FIRST_YEAR, 0);

/** The UTC month or day that a word such as 2024-06 names. @param {string | undefined} word */
function periodOf(word) {
  const [year, month, day] =
    DATE_WORD.exec(word ?? '')
      ?.slice(1)
      .map(Number) ?? [];
  if (!year) return { fromMs: -Infinity, untilMs: Infinity };
  const fromMs = Date.UTC(year, month - 1, day || 1);
  return { fromMs, untilMs: day ? fromMs + DAY_MS : Date.UTC(year, month) };
}

/**
 * An interpreter spends most of a sort in the comparator. So each record's second and place go into one number,
 * which a typed array sorts by itself.
 * @param {QsoRecord[]} records
 */
function newestFirst(records) {
  const count = records.length;
  const keys = new Float64Array(count);
  // In a large log, a year mistyped by thousands would leave its key no room for the place.
  const lastSecond = Math.floor(Number.MAX_SAFE_INTEGER / count) - 1;
  for (let i = 0; i < count; i++) {
    const second = Math.floor((records[i].startMs - EPOCH_MS) / 1000);
    keys[i] = (second < lastSecond ? second : lastSecond) * count + i;
  }
  keys.sort();
  const sorted = [];
  for (let i = count - 1; i >= 0; i--) sorted.push(records[keys[i] % count]);
  return sorted;
}

/**
 * The records that hold every word of the text, newest first.
 * @param {import('./chunks.js').Chunks} chunks
 * @param {LogFilter} filter
 */
export function searchLog(chunks, { text, band, mode }) {
  const typed = toPlainUpperCase(text).split(/\s+/).filter(Boolean);
  const { fromMs, untilMs } = periodOf(typed.find(word => DATE_WORD.test(word)));
  const words = typed.filter(word => !DATE_WORD.test(word));
  const found = [];
  for (const chunk of Object.values(chunks)) {
    const { texts } = summaryOf(chunk);
    for (let i = 0; i < chunk.length; i++) {
      const record = chunk[i];
      if ((band && record.band !== band) || (mode && record.mode !== mode)) continue;
      if (record.startMs < fromMs || record.startMs >= untilMs) continue;
      let held = 0;
      while (held < words.length && texts[i].includes(words[held])) held++;
      if (held === words.length) found.push(record);
    }
  }
  return newestFirst(found);
}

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
