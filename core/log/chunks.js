import { readRow, ROWS_VERSION, toRow } from './rows.js';

/**
 * The log is a set of chunks, in memory and in storage alike. A chunk is small, stands alone and is never changed in
 * place, so a save writes one value and whatever is derived from a chunk can be kept for as long as the chunk lives.
 * @typedef {import('./record.js').QsoRecord} QsoRecord
 * @typedef {readonly QsoRecord[]} Chunk
 * @typedef {Readonly<Record<string, Chunk>>} Chunks By chunk id.
 * @typedef {'unreadable' | 'newer'} ChunkFault
 */

const MAX_CHUNK_RECORDS = 200;
/** With room for every note in the chunk to grow, this stays under the 2 MB that Android can read back. */
const MAX_CHUNK_CHARACTERS = 150000;
const FIXED_ROW_CHARACTERS = 150;

/** Known sizes, so that a save need not measure the whole log to find room. @type {WeakMap<Chunk, number>} */
const sizes = new WeakMap();

/** Frozen, which also tells the store not to walk the records. @param {QsoRecord[]} records @param {number} characters @returns {Chunk} */
function sized(records, characters) {
  sizes.set(records, characters);
  return Object.freeze(records);
}

/** @param {Chunk} chunk */
export const encodeChunk = chunk => JSON.stringify({ version: ROWS_VERSION, rows: chunk.map(toRow) });

/** @param {string} text */
function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** A row opens with its id. No text inside a row can look like that, because its quotes are escaped. */
const ROW_START = /(?=\["[\w-]+",)/;
const TEXT_OR_ROW_END = /"[^"\\]*(?:\\.[^"\\]*)*"|\]/g;

/** What is left of the rows in a text that is no longer JSON. @param {string} text @returns {unknown[]} */
const findRows = text =>
  text.split(ROW_START).map(part => {
    TEXT_OR_ROW_END.lastIndex = 0;
    let token;
    do token = TEXT_OR_ROW_END.exec(part);
    while (token && token[0] !== ']');
    return parseOrNull(part.slice(0, TEXT_OR_ROW_END.lastIndex));
  });

/**
 * A damaged chunk gives the rows that are whole. Its text must be put aside before the chunk is written again.
 * @param {string} text
 * @returns {{chunk: Chunk, isDamaged: boolean} | ChunkFault}
 */
export function decodeChunk(text) {
  const stored = parseOrNull(text);
  if ((stored?.version ?? /^\{"version":(\d+)/.exec(text)?.[1]) > ROWS_VERSION) return 'newer';
  const isWhole = Array.isArray(stored?.rows);
  /** @type {unknown[]} */
  const rows = isWhole ? stored.rows : findRows(text);
  const read = rows.map(readRow);
  const records = /** @type {QsoRecord[]} */ (read.includes(null) ? read.filter(Boolean) : read);
  const isDamaged = !isWhole || records.length < rows.length;
  return isDamaged && records.length === 0 ? 'unreadable' : { chunk: sized(records, text.length), isDamaged };
}

/** @param {QsoRecord} record */
const charactersOf = ({ notes, extra }) =>
  FIXED_ROW_CHARACTERS + notes.length + (extra ? JSON.stringify(extra).length : 0);

/** @param {QsoRecord[]} records */
export const toChunk = records =>
  sized(
    records,
    records.reduce((sum, record) => sum + charactersOf(record), 0),
  );

/** @param {Chunk} chunk */
export const hasRoom = chunk =>
  chunk.length < MAX_CHUNK_RECORDS && (sizes.get(chunk) ?? Infinity) < MAX_CHUNK_CHARACTERS;

/** Cuts a stream of records into full chunks. */
export function createChunkPacker() {
  /** @type {QsoRecord[]} */
  let records = [];
  let characters = 0;

  /** @returns {Chunk | null} What is left over. */
  function flush() {
    const chunk = records.length > 0 ? sized(records, characters) : null;
    records = [];
    characters = 0;
    return chunk;
  }

  return {
    flush,
    /** @param {QsoRecord} record @returns {Chunk | null} The chunk that this record fills. */
    add(record) {
      records.push(record);
      characters += charactersOf(record);
      return records.length >= MAX_CHUNK_RECORDS || characters >= MAX_CHUNK_CHARACTERS ? flush() : null;
    },
  };
}

/** @param {Chunks} chunks @param {string} id @returns {{chunkId: string, record: QsoRecord} | null} */
export function findRecord(chunks, id) {
  for (const chunkId in chunks) {
    const record = chunks[chunkId].find(candidate => candidate.id === id);
    if (record) return { chunkId, record };
  }
  return null;
}
