import { dxccById } from '../dxcc/lookup.js';
import { oncePer } from '../oncePer.js';
import { withoutAccents } from './letters.js';
import { secondOf } from './order.js';

/**
 * @typedef {object} SearchIndex
 * @property {string[]} texts What a search looks at, for each record. Every word has a space before it.
 * @property {Float64Array} seconds When each began.
 */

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

/**
 * Spelt out, since a loop or a join over the fields would slow the loading of a log. Changing the case comes last,
 * which leaves one flat text.
 * @param {import('./record.js').QsoRecord} record
 */
function searchText({ call, grid, dxccId, notes, extra }) {
  const { COMMENT, NAME, QTH, MY_SIG_INFO, SIG_INFO, POTA_REF } = extra ?? NO_EXTRA;
  let free = notes;
  if (COMMENT) free += ` ${COMMENT}`;
  if (NAME) free += ` ${NAME}`;
  if (QTH) free += ` ${QTH}`;
  if (MY_SIG_INFO) free += ` ${MY_SIG_INFO}`;
  if (SIG_INFO) free += ` ${SIG_INFO}`;
  if (POTA_REF) free += ` ${POTA_REF}`;
  return ` ${call} ${grid ?? ''} ${entityNames.get(dxccId) ?? entityName(dxccId)} ${withoutAccents(free)}`.toUpperCase();
}

/** Loading asks for it early, to spread the cost. */
export const searchIndexOf = oncePer((/** @type {import('./chunks.js').Chunk} */ chunk) => {
  /** @type {SearchIndex} */
  const index = { texts: chunk.map(searchText), seconds: new Float64Array(chunk.length) };
  for (let at = 0; at < chunk.length; at++) index.seconds[at] = secondOf(chunk[at].startMs);
  return index;
});
