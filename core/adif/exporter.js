import { identityOf } from '../log/duplicates.js';
import { parkOf } from '../log/park.js';
import { DAY_MS } from '../log/record.js';
import { EXACT_TEXT_PREFIX } from './text.js';
import { COPY_FIELD } from './toQso.js';
import { adifHeader, qsoToAdif, toDigits } from './writer.js';

/**
 * @typedef {import('../log/record.js').QsoRecord} QsoRecord
 * @typedef {object} Exported
 * @property {string} name
 * @property {Iterable<string>} parts The text of the file, all ASCII. Each is made when it is asked for.
 * @property {number} count
 * @property {number} respeltCount Contacts with text that had to be spelt in ASCII, among the parts made so far.
 * @property {number} lastSavedMs
 */

const PART_LENGTH = 16 * 1024;
const STEP_RECORDS = 500;

/** @param {string} text */
const forFileName = text => text.replace(/[^A-Z0-9-]/gi, '_').slice(0, 20);

/**
 * One outing is named as POTA asks: `G9ZZA@GB-0001-20240610.adi`. Where the contacts differ, the operator's own call
 * and today's date stand in.
 * @param {{call: string | null, park: string | null, day: number | null}} shared @param {{callsign: string, nowMs: number}} own
 */
function fileName({ call, park, day }, { callsign, nowMs }) {
  const [date] = toDigits(day === null ? nowMs : day * DAY_MS);
  return `${forFileName(call || callsign || 'hamdigi')}${park ? `@${forFileName(park)}` : ''}-${date}.adi`;
}

/** @param {QsoRecord[]} records Oldest first. @param {number} nowMs @param {{respeltCount: number}} tally */
function* partsOf(records, nowMs, tally) {
  /** How often each contact of the present second has come. @type {Map<string, number>} */
  const copies = new Map();

  /** @param {number} at */
  function numbered(at) {
    const record = records[at];
    if (records[at - 1]?.startMs !== record.startMs) {
      copies.clear();
      if (records[at + 1]?.startMs !== record.startMs) return record;
    }
    const identity = identityOf(record);
    const copy = (copies.get(identity) ?? 0) + 1;
    copies.set(identity, copy);
    return copy === 1 ? record : { ...record, extra: { ...record.extra, [COPY_FIELD]: String(copy) } };
  }

  let part = adifHeader(nowMs);
  for (let at = 0; at < records.length; at++) {
    const line = qsoToAdif(numbered(at));
    if (line.includes(`<${EXACT_TEXT_PREFIX}`)) tally.respeltCount++;
    part += line;
    if (part.length < PART_LENGTH) continue;
    yield part;
    part = '';
  }
  yield part;
}

/**
 * An ADIF file of the real contacts among these, oldest first.
 * @param {readonly QsoRecord[]} records Newest first.
 * @param {{callsign: string, nowMs: number}} own
 * @returns {import('../steps.js').Steps<Exported>}
 */
export function* exportAdif(records, own) {
  /** @type {QsoRecord[]} */
  const real = [];
  let lastSavedMs = 0;
  /** What all contacts so far have in common. @type {Parameters<typeof fileName>[0]} */
  const shared = { call: null, park: null, day: null };
  for (let at = records.length - 1; at >= 0; at--) {
    if (at % STEP_RECORDS === 0) yield;
    const record = records[at];
    if (record.demo) continue;
    const isFirst = real.push(record) === 1;
    const park = parkOf(record);
    const day = Math.floor(record.startMs / DAY_MS);
    shared.call = isFirst || shared.call === record.stationCall ? record.stationCall : null;
    shared.park = isFirst || shared.park === park ? park : null;
    shared.day = isFirst || shared.day === day ? day : null;
    lastSavedMs = Math.max(lastSavedMs, record.savedMs);
  }
  const file = { name: fileName(shared, own), count: real.length, respeltCount: 0, lastSavedMs };
  return Object.assign(file, { parts: partsOf(real, own.nowMs, file) });
}
