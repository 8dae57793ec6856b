import { dxccById } from '../dxcc/lookup.js';
import { withoutAccents } from './letters.js';
import { secondOf } from './order.js';
import { parkOf } from './park.js';
import { DAY_MS } from './record.js';

/**
 * @typedef {import('./chunks.js').Chunk} Chunk
 * @typedef {import('./chunks.js').Chunks} Chunks
 * @typedef {object} SearchIndex
 * @property {string[]} texts What a search looks at, for each record. Every word has a space before it.
 * @property {Float64Array} seconds When each began.
 * @property {Set<string | null>} modes And submodes.
 * @property {number} bandlessCount
 * @property {number} lastSavedMs
 * @property {boolean} hasPark
 */

/** @type {WeakMap<Chunk, SearchIndex>} */
const indexes = new WeakMap();

/** @type {Record<string, string>} */
const NO_EXTRA = {};

/** @type {Map<number | null, string>} */
const entityNames = new Map();

/** @param {string} text */
export const toSearchText = text => withoutAccents(text).toUpperCase();

/** @param {number | null} dxccId */
function entityName(dxccId) {
  const name = toSearchText(dxccById(dxccId ?? 0)?.name ?? '');
  entityNames.set(dxccId, name);
  return name;
}

/** Joining gives one flat text, where a template would keep all its parts. @param {import('./record.js').QsoRecord} record */
function searchText({ call, grid, dxccId, notes, extra }) {
  const { COMMENT, NAME, QTH, MY_SIG_INFO, SIG_INFO, POTA_REF } = extra ?? NO_EXTRA;
  const free = toSearchText([notes, COMMENT, NAME, QTH, MY_SIG_INFO, SIG_INFO, POTA_REF].join(' '));
  return ['', call, grid, entityNames.get(dxccId) ?? entityName(dxccId), free].join(' ');
}

/** Computed once for a chunk. Loading asks for it early, to spread the cost. @param {Chunk} chunk */
export function searchIndexOf(chunk) {
  const known = indexes.get(chunk);
  if (known) return known;
  /** @type {SearchIndex} */
  const index = {
    texts: chunk.map(searchText),
    seconds: new Float64Array(chunk.length),
    modes: new Set(),
    bandlessCount: 0,
    lastSavedMs: 0,
    hasPark: false,
  };
  for (let at = 0; at < chunk.length; at++) {
    const { band, mode, submode, startMs, extra, savedMs } = chunk[at];
    index.seconds[at] = secondOf(startMs);
    index.modes.add(mode);
    if (submode) index.modes.add(submode);
    if (band === null) index.bandlessCount++;
    if (savedMs > index.lastSavedMs) index.lastSavedMs = savedMs;
    if (extra?.MY_SIG_INFO) index.hasPark = true;
  }
  indexes.set(chunk, index);
  return index;
}

/** @param {Chunks} chunks */
export const countBandless = chunks =>
  Object.values(chunks).reduce((sum, chunk) => sum + searchIndexOf(chunk).bandlessCount, 0);

/** The real contacts that were made or changed after a time. @param {Chunks} chunks @param {number} sinceMs */
export const countSavedSince = (chunks, sinceMs) =>
  Object.values(chunks)
    .filter(chunk => searchIndexOf(chunk).lastSavedMs > sinceMs)
    .reduce((sum, chunk) => sum + chunk.filter(({ savedMs, demo }) => savedMs > sinceMs && !demo).length, 0);

/**
 * The contacts that count towards an activation: POTA takes a station once for each band and mode in a UTC day.
 * @param {Chunks} chunks @param {string} park @param {number} day Counted from 1970.
 */
export function countFromPark(chunks, park, day) {
  const worked = new Set();
  for (const chunk of Object.values(chunks)) {
    if (!searchIndexOf(chunk).hasPark) continue;
    for (const record of chunk) {
      const counts = Math.floor(record.startMs / DAY_MS) === day && !record.demo && parkOf(record) === park;
      if (counts) worked.add(`${record.call} ${record.band} ${record.mode}`);
    }
  }
  return worked.size;
}
