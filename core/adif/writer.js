import { isPlainText } from '../log/letters.js';
import { OUR_MFSK_MODES } from '../log/modeNames.js';
import { PRODUCT } from '../product.js';
import { EXACT_TEXT_PREFIX, toExactText, toPlainText } from './text.js';

/** The first version that has FT2. */
const ADIF_VERSION = '3.1.7';

/** @param {string} name @param {string} value */
const tagged = (name, value) => `<${name}:${value.length}>${value} `;

/** @param {string} name @param {string | null | undefined} value */
function field(name, value) {
  if (!value) return '';
  const isPlain = isPlainText(value);
  const plain = tagged(name, (isPlain ? value : toPlainText(value)).replaceAll('\n', '\r\n'));
  return isPlain ? plain : plain + tagged(EXACT_TEXT_PREFIX + name, toExactText(value));
}

/** @param {number} utcMs @returns {[date: string, time: string]} */
export function toDigits(utcMs) {
  const digits = new Date(utcMs).toISOString().replace(/\D/g, '');
  return [digits.slice(0, 8), digits.slice(8, 14)];
}

/** @param {number} nowMs */
export const adifHeader = nowMs =>
  `${PRODUCT.name} ADIF export\r\n` +
  field('ADIF_VER', ADIF_VERSION) +
  field('PROGRAMID', PRODUCT.name) +
  field('PROGRAMVERSION', PRODUCT.version) +
  field('CREATED_TIMESTAMP', toDigits(nowMs).join(' ')) +
  '<EOH>\r\n';

/** One record, as a line of ASCII. @param {import('../log/record.js').Qso} qso */
export function qsoToAdif(qso) {
  const [startDate, startTime] = toDigits(qso.startMs);
  const [endDate, endTime] = qso.endMs === null ? [] : toDigits(qso.endMs);
  const isMfsk = OUR_MFSK_MODES.includes(qso.mode);
  /** @type {Record<string, string | null | undefined>} */
  const fields = {
    CALL: qso.call,
    GRIDSQUARE: qso.grid,
    MODE: isMfsk ? 'MFSK' : qso.mode,
    SUBMODE: isMfsk ? qso.mode : qso.submode,
    RST_SENT: qso.rstSent,
    RST_RCVD: qso.rstRcvd,
    QSO_DATE: startDate,
    TIME_ON: qso.toMinute ? startTime.slice(0, 4) : startTime,
    QSO_DATE_OFF: endDate,
    TIME_OFF: endTime,
    BAND: qso.band,
    FREQ: qso.freqHz === null ? null : (qso.freqHz / 1e6).toFixed(6),
    DXCC: qso.dxccId?.toString(),
    STATION_CALLSIGN: qso.stationCall,
    OPERATOR: qso.operator,
    MY_GRIDSQUARE: qso.myGrid,
    NOTES: qso.notes,
  };
  let line = '';
  for (const name in fields) line += field(name, fields[name]);
  for (const name in qso.extra) line += field(name, qso.extra[name]);
  return `${line}<EOR>\r\n`;
}
