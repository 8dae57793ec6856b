import { FIRST_YEAR } from './record.js';

/**
 * The log is a set of chunks, in memory and in storage alike. A chunk is small, stands alone and is never changed in
 * place, so a save writes one value and whatever is derived from a chunk can be kept for as long as the chunk lives.
 * @typedef {import('./record.js').QsoRecord} QsoRecord
 * @typedef {readonly QsoRecord[]} Chunk
 * @typedef {Readonly<Record<string, Chunk>>} Chunks By chunk id.
 * @typedef {'unreadable' | 'newer'} ChunkFault
 */

const VERSION = 1;
const MAX_CHUNK_RECORDS = 200;
/** With room for every note in the chunk to grow, this stays under the 2 MB that Android can read back. */
const MAX_CHUNK_CHARACTERS = 150000;
const FIXED_ROW_CHARACTERS = 150;

/** @param {QsoRecord} r The order of the columns is the stored format. */
const toRow = r => [
  r.id,
  r.call,
  r.grid,
  r.band,
  r.mode,
  r.submode,
  r.freqHz,
  r.startMs,
  r.endMs,
  r.rstSent,
  r.rstRcvd,
  r.dxccId,
  r.notes,
  r.stationCall,
  r.operator,
  r.myGrid,
  r.demo,
  r.extra,
];

/** @param {any[]} row @returns {QsoRecord} */
const fromRow = row => ({
  id: row[0],
  call: row[1],
  grid: row[2],
  band: row[3],
  mode: row[4],
  submode: row[5],
  freqHz: row[6],
  startMs: row[7],
  endMs: row[8],
  rstSent: row[9],
  rstRcvd: row[10],
  dxccId: row[11],
  notes: row[12],
  stationCall: row[13],
  operator: row[14],
  myGrid: row[15],
  demo: row[16],
  extra: row[17],
});

/** Each column's type, after a `?` if it may be null. */
const COLUMN_TYPES =
  'string string ?string ?string string ?string ?number number ?number ?string ?string ?number string ?string ?string ?string boolean ?object'.split(
    ' ',
  );
const TYPES = COLUMN_TYPES.map(type => type.replace('?', ''));
const NULLABLE = COLUMN_TYPES.map(type => type.startsWith('?'));

/** @param {unknown} row */
function isRow(row) {
  if (!Array.isArray(row) || row.length !== TYPES.length) return false;
  for (let column = 0; column < row.length; column++) {
    if (row[column] === null ? !NULLABLE[column] : typeof row[column] !== TYPES[column]) return false;
  }
  return true;
}

const [EARLIEST_MS, LATEST_MS] = [Date.UTC(FIRST_YEAR, 0), Date.UTC(10001, 0)];

/** A value of the right type can still break the list or the export of the whole log. @param {QsoRecord} record */
function isUsable({ startMs, endMs, freqHz, dxccId, extra }) {
  for (const name in extra) if (typeof extra[name] !== 'string') return false;
  return (
    startMs >= EARLIEST_MS &&
    startMs < LATEST_MS &&
    Math.abs(endMs ?? 0) < LATEST_MS &&
    Number.isFinite((freqHz ?? 0) + (dxccId ?? 0))
  );
}

/** Known sizes, so that a save need not measure the whole log to find room. @type {WeakMap<Chunk, number>} */
const sizes = new WeakMap();

/** Frozen, which also tells the store not to walk the records. @param {QsoRecord[]} records @param {number} characters @returns {Chunk} */
function sized(records, characters) {
  sizes.set(records, characters);
  return Object.freeze(records);
}

/** @param {Chunk} chunk */
export const encodeChunk = chunk => JSON.stringify({ version: VERSION, rows: chunk.map(toRow) });

/** All or nothing: a chunk read in part would lose the rest at its next write. @param {string} text @returns {Chunk | ChunkFault} */
export function decodeChunk(text) {
  let stored;
  try {
    stored = JSON.parse(text);
  } catch {
    return 'unreadable';
  }
  if (stored?.version > VERSION) return 'newer';
  if (stored?.version !== VERSION || !Array.isArray(stored.rows) || !stored.rows.every(isRow)) return 'unreadable';
  const records = stored.rows.map(fromRow);
  return records.every(isUsable) ? sized(records, text.length) : 'unreadable';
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
