import { isBandName, readBand } from './bandNames.js';
import { UNREAD_PREFIX, withExtras } from './extras.js';
import { readMode } from './modeNames.js';
import { FIRST_YEAR, readLocator } from './record.js';

/** @typedef {import('./record.js').QsoRecord} QsoRecord */

export const ROWS_VERSION = 2;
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

/** Each column's type, after a `?` if it may be null. */
const COLUMN_TYPES =
  'string string ?string ?string string ?string ?number number ?number ?string ?string ?number string ?string ?string ?string boolean ?object boolean number'.split(
    ' ',
  );
const TYPES = COLUMN_TYPES.map(type => type.replace('?', ''));
const NULLABLE = COLUMN_TYPES.map(type => type.startsWith('?'));

/** @param {unknown} row @returns {row is any[]} */
function isRow(row) {
  if (!Array.isArray(row) || (row.length !== TYPES.length && row.length !== VERSION_1_COLUMNS)) return false;
  for (let column = 0; column < row.length; column++) {
    if (row[column] === null ? !NULLABLE[column] : typeof row[column] !== TYPES[column]) return false;
  }
  return true;
}

const [EARLIEST_MS, LATEST_MS] = [Date.UTC(FIRST_YEAR, 0), Date.UTC(10001, 0)];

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

/** Version 1 left these among the other fields when it could not read them. */
const ONCE_UNREAD = ['FREQ', 'GRIDSQUARE', 'MY_GRIDSQUARE', 'TIME_OFF', 'QSO_DATE_OFF'];

/** Version 1 kept modes, bands and frequencies as a file spelt them. They are read as an import now would. @param {QsoRecord} record */
function upgrade(record) {
  const { band, freqHz, extra } = record;
  // It did not note whether a time had seconds either. Where none show, it may have had none.
  record.toMinute = record.startMs % 60000 === 0 && (record.endMs ?? 0) % 60000 === 0;
  const { mode, submode } = readMode(record.mode, record.submode);
  record.mode = mode;
  record.submode = submode;
  if (!isBandName(band) || extra?.FREQ)
    Object.assign(record, readBand(band, freqHz ? String(freqHz / 1e6) : extra?.FREQ));
  if (freqHz && !record.freqHz) record.extra = withExtras(extra, { [`${UNREAD_PREFIX}FREQ`]: String(freqHz / 1e6) });
  if (!extra) return;
  for (const name of ONCE_UNREAD) {
    if (!extra[name]) continue;
    /** @type {Record<string, string | undefined>} */
    const changes = { [name]: '' };
    const field = name === 'GRIDSQUARE' ? 'grid' : name === 'MY_GRIDSQUARE' ? 'myGrid' : null;
    const locator = field && record[field] === null ? readLocator(extra[name].toUpperCase()) : null;
    if (field && locator) {
      record[field] = locator.grid;
      if (locator.extension) changes[`${name}_EXT`] = locator.extension;
    } else if (name !== 'FREQ' || freqHz || !record.freqHz) {
      changes[UNREAD_PREFIX + name] = extra[name];
    }
    record.extra = withExtras(record.extra, changes);
  }
}

/** A row of either version. @param {unknown} row @returns {QsoRecord | null} Null if it is damaged. */
export function readRow(row) {
  if (!isRow(row)) return null;
  const record = fromRow(row);
  if (!isUsable(record)) return null;
  if (row.length === VERSION_1_COLUMNS) upgrade(record);
  return record;
}
