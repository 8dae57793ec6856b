import { FIRST_YEAR } from './record.js';
import { upgradeVersion1 } from './version1.js';

/** @typedef {import('./record.js').QsoRecord} QsoRecord */

export const ROWS_VERSION = 2;
const COLUMNS = 20;
const VERSION_1_COLUMNS = 18;

/** @param {QsoRecord} r The order of the columns is the stored format. */
export const toRow = r => [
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
  r.toMinute,
  r.savedMs,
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
  toMinute: row[18] ?? false,
  savedMs: row[19] ?? 0,
});

const [EARLIEST_MS, LATEST_MS] = [Date.UTC(FIRST_YEAR, 0), Date.UTC(10001, 0)];

/** Spelt out, since a loop over the columns would be the slowest part of loading a log. @param {QsoRecord} r */
const hasRightTypes = r =>
  typeof r.id === 'string' &&
  typeof r.call === 'string' &&
  typeof r.mode === 'string' &&
  typeof r.notes === 'string' &&
  typeof (r.grid ?? '') === 'string' &&
  typeof (r.band ?? '') === 'string' &&
  typeof (r.submode ?? '') === 'string' &&
  typeof (r.rstSent ?? '') === 'string' &&
  typeof (r.rstRcvd ?? '') === 'string' &&
  typeof (r.stationCall ?? '') === 'string' &&
  typeof (r.operator ?? '') === 'string' &&
  typeof (r.myGrid ?? '') === 'string' &&
  typeof r.startMs === 'number' &&
  typeof r.savedMs === 'number' &&
  typeof (r.endMs ?? 0) === 'number' &&
  typeof (r.freqHz ?? 0) === 'number' &&
  typeof (r.dxccId ?? 0) === 'number' &&
  typeof r.demo === 'boolean' &&
  typeof r.toMinute === 'boolean' &&
  typeof r.extra === 'object';

/** A value of the right type can still break the list or the export of the whole log. @param {QsoRecord} record */
function isUsable({ startMs, endMs, freqHz, dxccId, extra, savedMs }) {
  for (const name in extra) if (typeof extra[name] !== 'string') return false;
  return (
    startMs >= EARLIEST_MS &&
    startMs < LATEST_MS &&
    Math.abs(endMs ?? 0) < LATEST_MS &&
    Number.isFinite((freqHz ?? 0) + (dxccId ?? 0) + savedMs)
  );
}

/** A row of either version. @param {unknown} row @returns {QsoRecord | null} Null if it is damaged. */
export function readRow(row) {
  if (!Array.isArray(row) || (row.length !== COLUMNS && row.length !== VERSION_1_COLUMNS)) return null;
  const record = fromRow(row);
  if (!hasRightTypes(record) || !isUsable(record)) return null;
  if (row.length === VERSION_1_COLUMNS) upgradeVersion1(record);
  return record;
}
