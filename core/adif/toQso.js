import { bandOf } from '../bands/bands.js';
import { toPlainUpperCase } from '../callsign.js';
import { lookupDxcc } from '../dxcc/lookup.js';
import { contradictsBand, endOnOrAfter, isLoggedGrid, utcFromDigits } from '../log/record.js';
import { MODE_NAMES } from '../modes.js';
import { EXACT_TEXT_PREFIX, restoreText } from './text.js';

/**
 * @typedef {import('./reader.js').Fields} Fields
 * @typedef {'tooLong' | 'damaged' | 'unfinished' | 'noCall' | 'noTime' | 'noMode' | 'heardOnly'} SkipReason
 */

/** Special-event calls and listeners' numbers break the usual pattern, so only the length is checked. */
const MAX_CALL_LENGTH = 40;
const OUR_MODES = new Set(/** @type {string[]} */ (MODE_NAMES));
/** Always consumed. Other fields that we use stay among the extra ones when their value makes no sense. */
const USED_FIELDS = new Set(
  'CALL QSO_DATE TIME_ON MODE SUBMODE BAND RST_SENT RST_RCVD NOTES STATION_CALLSIGN OPERATOR'.split(' '),
);

/** @param {string | undefined} text */
const upperOrNull = text => (text === undefined ? null : toPlainUpperCase(text));

/** @param {Fields} raw @returns {Fields} */
function withTextRestored(raw) {
  /** @type {Fields} */
  const fields = {};
  for (const name in raw) {
    if (name.startsWith(EXACT_TEXT_PREFIX)) continue;
    const value = raw[name].includes('\r') ? raw[name].replace(/\r\n?/g, '\n') : raw[name];
    const exact = raw[EXACT_TEXT_PREFIX + name];
    fields[name] = exact ? restoreText(value, exact) : value;
  }
  return fields;
}

/** @param {string} mode @param {string | null} submode */
function normalizeMode(mode, submode) {
  if (mode === 'MFSK' && submode && OUR_MODES.has(submode)) return { mode: submode, submode: null };
  if (OUR_MODES.has(mode)) return { mode, submode: null };
  if (mode === 'USB' || mode === 'LSB') return { mode: 'SSB', submode: mode };
  return { mode, submode };
}

/** @param {string | undefined} text In MHz. */
function readFreqHz(text) {
  if (!text || !/^\d{0,7}[.,]?\d*$/.test(text)) return null;
  return Math.round(Number(text.replace(',', '.')) * 1e6) || null;
}

/** @param {string | undefined} text */
function readGrid(text) {
  const grid = upperOrNull(text);
  return grid && isLoggedGrid(grid) ? grid : null;
}

/** @param {Fields} fields @param {number} startMs */
function readEndMs({ QSO_DATE, QSO_DATE_OFF, TIME_OFF }, startMs) {
  const endMs = TIME_OFF ? utcFromDigits(QSO_DATE_OFF ?? QSO_DATE, TIME_OFF) : null;
  return endMs === null || QSO_DATE_OFF ? endMs : endOnOrAfter(startMs, endMs);
}

/**
 * @param {import('./reader.js').AdifRecord} record
 * @returns {import('../log/record.js').Qso | SkipReason}
 */
export function adifToQso(record) {
  if (record.fault) return record.fault;
  const fields = withTextRestored(record.fields);
  const call = upperOrNull(fields.CALL);
  if (!call) return 'noCall';
  if (call.length > MAX_CALL_LENGTH) return 'damaged';
  if (upperOrNull(fields.SWL) === 'Y') return 'heardOnly';
  const startMs = utcFromDigits(fields.QSO_DATE ?? '', fields.TIME_ON ?? '');
  if (startMs === null) return 'noTime';
  const statedMode = upperOrNull(fields.MODE ?? fields.SUBMODE);
  if (!statedMode) return 'noMode';

  const { mode, submode } = normalizeMode(statedMode, fields.MODE ? upperOrNull(fields.SUBMODE) : null);
  const statedHz = readFreqHz(fields.FREQ);
  const band = fields.BAND?.toLowerCase() ?? bandOf(statedHz);
  const freqHz = statedHz !== null && contradictsBand(statedHz, band) ? null : statedHz;
  const endMs = readEndMs(fields, startMs);
  const grid = readGrid(fields.GRIDSQUARE);
  const myGrid = readGrid(fields.MY_GRIDSQUARE);
  const statedDxcc = /^\d{1,3}$/.test(fields.DXCC ?? '') ? Number(fields.DXCC) : null;

  /** @type {Record<string, boolean>} */
  const understood = {
    FREQ: freqHz !== null,
    TIME_OFF: endMs !== null,
    QSO_DATE_OFF: endMs !== null,
    GRIDSQUARE: grid !== null || upperOrNull(fields.GRIDSQUARE) === 'RR73',
    MY_GRIDSQUARE: myGrid !== null,
    DXCC: true,
  };
  /** @type {Fields | null} */
  let extra = null;
  for (const name in fields) {
    if (!USED_FIELDS.has(name) && !understood[name]) (extra ??= {})[name] = fields[name];
  }

  return {
    call,
    grid,
    band,
    mode,
    submode,
    freqHz,
    startMs,
    endMs,
    rstSent: fields.RST_SENT ?? null,
    rstRcvd: fields.RST_RCVD ?? null,
    dxccId: statedDxcc ?? lookupDxcc(call)?.id ?? null,
    notes: fields.NOTES ?? '',
    stationCall: upperOrNull(fields.STATION_CALLSIGN),
    operator: upperOrNull(fields.OPERATOR),
    myGrid,
    demo: false,
    extra,
  };
}
