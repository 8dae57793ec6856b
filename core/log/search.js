import { locatorToLatLon } from '../locator.js';
import { finish } from '../steps.js';
import { isBandName } from './bandNames.js';
import { createOrder, secondOf } from './order.js';
import { utcFromDigits } from './record.js';
import { searchIndexOf, toSearchText } from './searchIndex.js';
import { summaryOf } from './summary.js';

/**
 * @typedef {import('./record.js').QsoRecord} QsoRecord
 * @typedef {import('./chunks.js').Chunk} Chunk
 * @typedef {import('./searchIndex.js').SearchIndex} SearchIndex
 * @typedef {import('./chunks.js').Chunks} Chunks
 * @typedef {{text: string, band: string | null, mode: string | null, savedAfterMs?: number}} LogFilter
 * @typedef {{square: string, lat: number, lon: number, count: number}} MapSquare
 */

/** @type {LogFilter} */
export const NO_FILTER = { text: '', band: null, mode: null };
/** As a filter's band, it finds the contacts that lack one. The names of bands are in lower case. */
export const NO_BAND = 'NONE';

/** The start and end of the UTC year, month or day that a word such as 2024-06 names. @param {string} word */
function periodOf(word) {
  const [, year, month, day] = /^(\d{4})(?:-(\d\d?)(?:-(\d\d?))?)?$/.exec(word) ?? [];
  const fromMs = year
    ? utcFromDigits(year + (month ?? '1').padStart(2, '0') + (day ?? '1').padStart(2, '0'), '0000')
    : null;
  if (fromMs === null) return null;
  const [y, m, d] = [year, month, day].map(Number);
  return [fromMs, day ? Date.UTC(y, m - 1, d + 1) : month ? Date.UTC(y, m) : Date.UTC(y + 1, 0)];
}

/**
 * Gives those of some places in a chunk that pass.
 * @typedef {(places: number[], chunk: Chunk, index: SearchIndex) => number[]} Sieve
 */

/** @param {(record: QsoRecord) => boolean} holds @returns {Sieve} */
const sieveBy = holds => (places, chunk) => places.filter(at => holds(chunk[at]));

/** @param {string} word In upper case. @returns {Sieve} */
function sieveFor(word) {
  const band = word.toLowerCase();
  // In the text a band must begin a word, or 20m would find the locator JO20MA.
  if (isBandName(band))
    return (places, chunk, { texts }) => places.filter(at => chunk[at].band === band || texts[at].includes(` ${word}`));
  const period = periodOf(word);
  if (period) {
    const [from, until] = period.map(secondOf);
    // A year may also be part of a special call or a park's reference.
    const isYear = word.length === 4;
    return (places, _, { texts, seconds }) =>
      places.filter(at => (seconds[at] >= from && seconds[at] < until) || (isYear && texts[at].includes(word)));
  }
  return (places, chunk, { texts }) =>
    summaryOf(chunk).modes.has(word) || summaryOf(chunk).submodes.has(word)
      ? places.filter(at => chunk[at].mode === word || chunk[at].submode === word || texts[at].includes(word))
      : places.filter(at => texts[at].includes(word));
}

/**
 * The records that hold every word of the text, newest first.
 * @param {Chunks} chunks
 * @param {LogFilter} filter
 * @returns {import('../steps.js').Steps<QsoRecord[]>}
 */
export function* searchInSteps(chunks, { text, band, mode, savedAfterMs }) {
  const words = toSearchText(text).split(/\s+/).filter(Boolean);
  const sieves = words.map(sieveFor);
  const wantedBand = band === NO_BAND ? null : band;
  if (band) sieves.unshift(sieveBy(record => record.band === wantedBand));
  if (mode) sieves.unshift(sieveBy(record => record.mode === mode));
  if (savedAfterMs !== undefined) sieves.unshift(sieveBy(record => record.savedMs > savedAfterMs));
  const order = createOrder();
  /** @type {number[]} */
  let everyPlace = [];
  for (const chunk of Object.values(chunks)) {
    const index = searchIndexOf(chunk);
    if (everyPlace.length !== chunk.length) everyPlace = chunk.map((_, at) => at);
    yield order.add(
      chunk,
      index.seconds,
      sieves.reduce((places, sieve) => sieve(places, chunk, index), everyPlace),
    );
  }
  return yield* order.newestFirst();
}

/** @param {Chunks} chunks @param {LogFilter} filter */
export const searchLog = (chunks, filter) => finish(searchInSteps(chunks, filter));

/**
 * What a search finds once one contact has been added, changed or deleted, without sorting the log again.
 * @param {{records: QsoRecord[], chunks: Chunks, filter: LogFilter}} before @param {Chunks} chunks
 * @returns {QsoRecord[] | null} Null if more has changed.
 */
export function amendSearch(before, chunks) {
  const changed = Object.keys({ ...before.chunks, ...chunks }).filter(id => before.chunks[id] !== chunks[id]);
  if (changed.length !== 1) return null;
  const [was, is] = [before.chunks, chunks].map(log => log[changed[0]] ?? []);
  const [gone, come] = [was.filter(record => !is.includes(record)), is.filter(record => !was.includes(record))];
  if (gone.length > 1 || come.length > 1) return null;
  const records = before.records.slice();
  const goneAt = records.indexOf(gone[0]);
  if (goneAt >= 0) records.splice(goneAt, 1);
  for (const record of searchLog({ come }, before.filter)) {
    const at =
      record.startMs === gone[0]?.startMs && goneAt >= 0
        ? goneAt
        : records.findIndex(({ startMs }) => startMs <= record.startMs);
    records.splice(at < 0 ? records.length : at, 0, record);
  }
  return records;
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
