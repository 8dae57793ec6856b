import { toPlainUpperCase } from '../callsign.js';
import { lookupDxcc } from '../dxcc/lookup.js';
import { readBand } from '../log/bandNames.js';
import { UNREAD_PREFIX } from '../log/extras.js';
import { readMode } from '../log/modeNames.js';
import { endOnOrAfter, readLocator, utcFromDigits } from '../log/record.js';
import { EXACT_TEXT_PREFIX, restoreText } from './text.js';

/**
 * @typedef {import('./reader.js').Fields} Fields
 * @typedef {'damaged' | 'unfinished' | 'noCall' | 'noTime' | 'noMode' | 'heardOnly'} SkipReason
 */

/** Numbers the second and later of identical contacts in our export, which an import would otherwise drop. */
export const COPY_FIELD = 'APP_HAMDIGI_COPY';

/** Special-event calls and listeners' numbers break the usual pattern, so only the length is checked. */
const MAX_CALL_LENGTH = 40;
const LAST_DATE = '99991231';
const USED_FIELDS = new Set([
  ...'CALL QSO_DATE TIME_ON QSO_DATE_OFF TIME_OFF MODE SUBMODE BAND FREQ GRIDSQUARE RST_SENT RST_RCVD'.split(' '),
  ...'DXCC NOTES STATION_CALLSIGN OPERATOR MY_GRIDSQUARE'.split(' '),
  COPY_FIELD,
]);

/** @param {string | undefined} text */
const upperOrNull = text => (text === undefined ? null : toPlainUpperCase(text));

/** @param {Fields} raw @returns {Fields} */
function withTextRestored(raw) {
  /** @type {Fields} */
  const fields = {};
  for (const name in raw) {
    if (name.startsWith(EXACT_TEXT_PREFIX)) continue;
    const exact = raw[EXACT_TEXT_PREFIX + name];
    fields[name] = exact ? restoreText(raw[name], exact) : raw[name];
  }
  return fields;
}

/** @param {Fields} fields @param {number} startMs */
function readEndMs({ QSO_DATE, QSO_DATE_OFF, TIME_OFF }, startMs) {
  const endMs = TIME_OFF ? utcFromDigits(QSO_DATE_OFF ?? QSO_DATE, TIME_OFF) : null;
  return endMs === null || QSO_DATE_OFF || QSO_DATE === LAST_DATE ? endMs : endOnOrAfter(startMs, endMs);
}

/** @param {Fields} fields @param {string} name @param {Fields} extra Gets what does not fit in a locator. */
function readGrid(fields, name, extra) {
  const text = fields[name]?.toUpperCase();
  if (!text || text === 'RR73') return null;
  const locator = readLocator(text);
  if (!locator) extra[UNREAD_PREFIX + name] = fields[name];
  else if (locator.extension) extra[`${name}_EXT`] = locator.extension;
  return locator?.grid ?? null;
}

/**
 * @param {import('./reader.js').AdifRecord} record
 * @returns {import('../log/record.js').Qso | SkipReason}
 */
export function adifToQso(record) {
  if (record.fault) return record.fault;
  const fields = record.exactSize > 0 ? withTextRestored(record.fields) : record.fields;
  const call = upperOrNull(fields.CALL);
  if (!call) return 'noCall';
  if (call.length > MAX_CALL_LENGTH) return 'damaged';
  if (fields.SWL?.toUpperCase() === 'Y') return 'heardOnly';
  const startMs = utcFromDigits(fields.QSO_DATE ?? '', fields.TIME_ON ?? '');
  if (startMs === null) return 'noTime';
  const statedMode = upperOrNull(fields.MODE ?? fields.SUBMODE);
  if (!statedMode) return 'noMode';

  /** @type {Fields} */
  const extra = {};
  for (const name in fields) if (!USED_FIELDS.has(name)) extra[name] = fields[name];
  const { mode, submode } = readMode(statedMode, fields.MODE ? upperOrNull(fields.SUBMODE) : null);
  const { band, freqHz } = readBand(fields.BAND?.toLowerCase() ?? null, fields.FREQ);
  const endMs = readEndMs(fields, startMs);
  const grid = readGrid(fields, 'GRIDSQUARE', extra);
  const myGrid = readGrid(fields, 'MY_GRIDSQUARE', extra);
  for (const name of [...(freqHz === null ? ['FREQ'] : []), ...(endMs === null ? ['QSO_DATE_OFF', 'TIME_OFF'] : [])]) {
    if (fields[name]) extra[UNREAD_PREFIX + name] = fields[name];
  }
  const statedDxcc = fields.DXCC && /^\d{1,3}$/.test(fields.DXCC) ? Number(fields.DXCC) : null;

  return {
    call,
    grid,
    band,
    mode,
    submode,
    freqHz,
    startMs,
    toMinute: fields.TIME_ON.length === 4,
    endMs,
    rstSent: fields.RST_SENT ?? null,
    rstRcvd: fields.RST_RCVD ?? null,
    dxccId: statedDxcc ?? lookupDxcc(call)?.id ?? null,
    notes: fields.NOTES ?? '',
    stationCall: upperOrNull(fields.STATION_CALLSIGN),
    operator: upperOrNull(fields.OPERATOR),
    myGrid,
    demo: false,
    extra: Object.keys(extra).length > 0 ? extra : null,
  };
}
