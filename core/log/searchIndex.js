import { dxccById } from '../dxcc/lookup.js';
import { withoutAccents } from './letters.js';
import { parkOf } from './park.js';
import { DAY_MS } from './record.js';

/**
 * @typedef {import('./chunks.js').Chunk} Chunk
 * @typedef {import('./chunks.js').Chunks} Chunks
 * @typedef {object} SearchIndex
 * @property {string[]} texts What a search looks at, for each record. Every word has a space before it.
 * @property {number} bandlessCount
 * @property {number} lastSavedMs
 * @property {boolean} hasPark
 */

/** @type {WeakMap<Chunk, SearchIndex>} */
const indexes = new WeakMap();

/** @type {Map<number | null, string>} */
const entityNames = new Map([[null, '']]);

/** @param {string} text */
export const toSearchText = text => withoutAccents(text).toUpperCase();

/** @param {number | null} dxccId */
function entityName(dxccId) {
  if (dxccId !== null && !entityNames.has(dxccId)) entityNames.set(dxccId, toSearchText(dxccById(dxccId)?.name ?? ''));
  return entityNames.get(dxccId);
}

/** @param {Record<string, string>} extra */
const extraText = ({ COMMENT = '', NAME = '', QTH = '', MY_SIG_INFO = '', SIG_INFO = '', POTA_REF = '' }) =>
  `${COMMENT} ${NAME} ${QTH} ${MY_SIG_INFO} ${SIG_INFO} ${POTA_REF}`;

/** @param {import('./record.js').QsoRecord} record */
function searchText({ call, grid, dxccId, notes, extra }) {
  const free = extra ? `${notes} ${extraText(extra)}` : notes;
  return ` ${call} ${grid ?? ''} ${entityName(dxccId)} ${free && toSearchText(free)}`;
}

/** Computed once for a chunk. Loading asks for it early, to spread the cost. @param {Chunk} chunk */
export function searchIndexOf(chunk) {
  let index = indexes.get(chunk);
  if (index) return index;
  index = { texts: chunk.map(searchText), bandlessCount: 0, lastSavedMs: 0, hasPark: false };
  for (let at = 0; at < chunk.length; at++) {
    const { band, savedMs, extra } = chunk[at];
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
