import { adifHeader, qsoToAdif } from '../adif/writer.js';
import { DAY_MS } from '../log/record.js';
import { PRODUCT } from '../product.js';
import { encodeUtf8 } from '../utf8.js';

// The datagrams that WSJT-X sends to loggers and maps, as its Network/NetworkMessage.hpp lays them out. There is no
// decoder, because some of the answers would start a transmission.

/**
 * @typedef {import('../modes.js').ModeName} ModeName
 * @typedef {object} Status
 * @property {number} dialHz
 * @property {ModeName} mode
 * @property {string} dxCall
 * @property {string} dxGrid
 * @property {string} report
 * @property {boolean} txEnabled
 * @property {boolean} transmitting
 * @property {boolean} decoding
 * @property {number} rxOffsetHz
 * @property {number} txOffsetHz
 * @property {string} myCall
 * @property {string} myGrid
 * @property {boolean} watchdog
 * @property {boolean} hound
 * @property {string} txMessage
 */

export const DEFAULT_LOGGER_PORT = 2237;
export const HEARTBEAT_MS = 15000;

const MAGIC = 0xadbccbda;
/** Every listener reads schema 2, and 3 differs in nothing that we send. */
const SCHEMA = 2;
const HIGHEST_SCHEMA = 3;
const TYPES = { heartbeat: 0, status: 1, decode: 2, qsoLogged: 5, close: 6, loggedAdif: 12 };
const NOT_APPLICABLE = 0xffffffff;
const HOUND = 7;
const JULIAN_DAY_OF_1970 = 2440588;
const UTC = 1;
/** WSJT-X has no mark for FT2, which is a faster FT4. The status names the mode. @type {Record<ModeName, string>} */
const MODE_MARKS = { FT8: '~', FT4: '+', FT2: '+' };

const bool = (/** @type {boolean} */ value) => [Number(value)];
const u32 = (/** @type {number} */ value) => [24, 16, 8, 0].map(shift => (value >>> shift) & 0xff);
const u64 = (/** @type {number} */ value) => [...u32(Math.floor(value / 2 ** 32)), ...u32(value)];

/** @param {number} value */
function real(value) {
  const bytes = new Uint8Array(8);
  new DataView(bytes.buffer).setFloat64(0, value);
  return Array.from(bytes);
}

/** @param {string | null | undefined} value */
function text(value) {
  const bytes = encodeUtf8(value ?? '');
  return [...u32(bytes.length), ...bytes];
}

/** @param {number} utcMs */
const timeOfDay = utcMs => u32(utcMs - DAY_MS * Math.floor(utcMs / DAY_MS));
/** @param {number} utcMs */
const dateAndTime = utcMs => [...u64(JULIAN_DAY_OF_1970 + Math.floor(utcMs / DAY_MS)), ...timeOfDay(utcMs), UTC];

/** @param {keyof TYPES} type @param {number[][]} fields */
const message = (type, fields) =>
  Uint8Array.from([u32(MAGIC), u32(SCHEMA), u32(TYPES[type]), text(PRODUCT.name), ...fields].flat());

export const heartbeatMessage = () => message('heartbeat', [u32(HIGHEST_SCHEMA), text(PRODUCT.version), text('')]);

export const closeMessage = () => message('close', []);

/** @param {Status} status */
export const statusMessage = status =>
  message('status', [
    u64(status.dialHz),
    ...[status.mode, status.dxCall, status.report, status.mode].map(text),
    ...[status.txEnabled, status.transmitting, status.decoding].map(bool),
    ...[status.rxOffsetHz, status.txOffsetHz].map(u32),
    ...[status.myCall, status.myGrid, status.dxGrid].map(text),
    bool(status.watchdog),
    text(''), // Submode
    bool(false), // Fast mode
    [status.hound ? HOUND : 0],
    u32(NOT_APPLICABLE), // Tolerance
    u32(NOT_APPLICABLE), // Period, for modes that have several
    text(PRODUCT.name), // Configuration
    text(status.txMessage),
  ]);

/** @param {Pick<import('../decoding/session.js').Decode, 'slotStartMs' | 'snrDb' | 'dtSec' | 'offsetHz' | 'mode' | 'text'>} decode */
export const decodeMessage = decode =>
  message('decode', [
    bool(true), // New
    timeOfDay(decode.slotStartMs),
    u32(decode.snrDb),
    real(decode.dtSec),
    u32(decode.offsetHz),
    text(MODE_MARKS[decode.mode]),
    text(decode.text),
    bool(false), // Low confidence
    bool(false), // From a recording
  ]);

/** Loggers take one or the other. @param {import('../log/record.js').Qso} qso @param {number} nowMs */
export const loggedMessages = (qso, nowMs) => [
  message('qsoLogged', [
    dateAndTime(qso.endMs ?? qso.startMs),
    ...[qso.call, qso.grid].map(text),
    u64(qso.freqHz ?? 0),
    ...[qso.mode, qso.rstSent, qso.rstRcvd, qso.extra?.TX_PWR, qso.notes, qso.extra?.NAME].map(text),
    dateAndTime(qso.startMs),
    ...[qso.operator, qso.stationCall, qso.myGrid].map(text),
    ...['', '', ''].map(text), // Contest exchanges and propagation mode
  ]),
  message('loggedAdif', [text(adifHeader(nowMs) + qsoToAdif(qso))]),
];
