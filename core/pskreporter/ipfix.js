import { encodeUtf8 } from '../utf8.js';

/**
 * @typedef {{call: string, grid: string}} Receiver The station with the antenna.
 * @typedef {{call: string, grid: string | null, freqHz: number, mode: string, snrDb: number, timeMs: number}} Report
 */

const IPFIX_VERSION = 10;
const HEADER_BYTES = 16;
const ENTERPRISE = 30351;
const TEMPLATE_SET = 2;
const OPTIONS_TEMPLATE_SET = 3;
const RECEIVER_SET = 0x9992;
const SENDER_SET = 0x9993;
const VARIABLE_LENGTH = 0xffff;
const MAX_STRING_BYTES = 254;
const DECODED_AUTOMATICALLY = 1;

/** Small enough not to be fragmented on any path. */
export const MAX_DATAGRAM_BYTES = 1200;

const u16 = (/** @type {number} */ value) => [(value >>> 8) & 0xff, value & 0xff];
const u32 = (/** @type {number} */ value) => [...u16(value >>> 16), ...u16(value)];
const seconds = (/** @type {number} */ utcMs) => u32(Math.floor(utcMs / 1000));

/** @param {string} text */
function string(text) {
  const bytes = encodeUtf8(text);
  if (bytes.length > MAX_STRING_BYTES) throw new RangeError('Text too long for a PSK Reporter field');
  return [bytes.length, ...bytes];
}

/** @param {number} id @param {number[]} content */
function set(id, content) {
  const padding = Array(-content.length & 3).fill(0);
  return [...u16(id), ...u16(4 + content.length + padding.length), ...content, ...padding];
}

/** One of PSK Reporter's own fields. @param {number} id */
const own = (id, lengthBytes = VARIABLE_LENGTH) => [...u16(0x8000 + id), ...u16(lengthBytes), ...u32(ENTERPRISE)];

const RECEIVER_FIELDS = { receiverCallsign: own(2), receiverLocator: own(4), decoderSoftware: own(8) };
const SENDER_FIELDS = {
  senderCallsign: own(1),
  frequency: own(5, 4),
  sNR: own(6, 1),
  mode: own(10),
  senderLocator: own(3),
  informationSource: own(11, 1),
  flowStartSeconds: [...u16(150), ...u16(4)],
};

/** @param {number} id @param {Record<string, number[]>} fields @param {number[]} scope */
const template = (id, fields, scope) => [
  ...u16(id),
  ...u16(Object.keys(fields).length),
  ...scope,
  ...Object.values(fields).flat(),
];

const TEMPLATES = [
  ...set(OPTIONS_TEMPLATE_SET, template(RECEIVER_SET, RECEIVER_FIELDS, u16(1))),
  ...set(TEMPLATE_SET, template(SENDER_SET, SENDER_FIELDS, [])),
];

/** @param {Receiver} receiver @param {string} software */
function receiverRecord({ call, grid }, software) {
  const record = [call, grid, software].flatMap(string);
  // Three bytes of padding would read as a second receiver with three empty strings.
  return record.length % 4 === 1 ? [call, grid, `${software} `].flatMap(string) : record;
}

/** @param {Report} report In the order of `SENDER_FIELDS`. */
const senderRecord = ({ call, grid, freqHz, mode, snrDb, timeMs }) => [
  ...string(call),
  ...u32(freqHz),
  Math.max(-128, Math.min(127, Math.round(snrDb))) & 0xff,
  ...string(mode),
  ...string(grid ?? ''),
  DECODED_AUTOMATICALLY,
  ...seconds(timeMs),
];

/**
 * Packs as many of the reports as fit, from the first on.
 * @param {object} datagram
 * @param {number} datagram.nowMs
 * @param {number} datagram.sequence How many reports were sent before.
 * @param {number} datagram.sessionId
 * @param {boolean} datagram.withTemplates
 * @param {Receiver} datagram.receiver
 * @param {string} datagram.software
 * @param {Report[]} datagram.reports
 */
export function encodeDatagram({ nowMs, sequence, sessionId, withTemplates, receiver, software, reports }) {
  const opening = [...(withTemplates ? TEMPLATES : []), ...set(RECEIVER_SET, receiverRecord(receiver, software))];
  const roomBytes = MAX_DATAGRAM_BYTES - HEADER_BYTES - opening.length - set(SENDER_SET, []).length;
  /** @type {number[]} */
  const records = [];
  let reportCount = 0;
  for (const report of reports) {
    const record = senderRecord(report);
    if (records.length + record.length > roomBytes) break;
    records.push(...record);
    reportCount++;
  }
  const sets = [...opening, ...set(SENDER_SET, records)];
  const header = [
    ...u16(IPFIX_VERSION),
    ...u16(HEADER_BYTES + sets.length),
    ...seconds(nowMs),
    ...u32(sequence),
    ...u32(sessionId),
  ];
  return { bytes: Uint8Array.from([...header, ...sets]), reportCount };
}
