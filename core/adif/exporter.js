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
 * @property {string[]} parts The text of the file, all ASCII.
 * @property {number} count
 * @property {number} respeltCount Contacts with text that had to be spelt in ASCII.
 * @property {number} lastSavedMs
 */

const PART_LENGTH = 32 * 1024;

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

/**
 * An ADIF file of the real contacts among these, oldest first.
 * @param {readonly QsoRecord[]} records Newest first.
 * @param {{callsign: string, nowMs: number}} own
 * @returns {import('../steps.js').Steps<Exported>}
 */
export function* exportAdif(records, own) {
  const parts = [adifHeader(own.nowMs)];
  const totals = { count: 0, respeltCount: 0, lastSavedMs: 0 };
  /** What all contacts so far have in common. @type {Parameters<typeof fileName>[0]} */
  const shared = { call: null, park: null, day: null };
  /** Of the contacts that start in one second. @type {Map<string, number>} */
  const copies = new Map();
  let part = '';

  /** @param {QsoRecord} record @param {number} at */
  function numbered(record, at) {
    if (records[at + 1]?.startMs !== record.startMs) {
      copies.clear();
      if (records[at - 1]?.startMs !== record.startMs) return record;
    }
    const identity = identityOf(record);
    const copy = (copies.get(identity) ?? 0) + 1;
    copies.set(identity, copy);
    return copy === 1 ? record : { ...record, extra: { ...record.extra, [COPY_FIELD]: String(copy) } };
  }

  for (let at = records.length - 1; at >= 0; at--) {
    const record = numbered(records[at], at);
    if (at % 20 === 0) yield;
    if (record.demo) continue;
    const line = qsoToAdif(record);
    const isFirst = totals.count++ === 0;
    if (line.includes(`<${EXACT_TEXT_PREFIX}`)) totals.respeltCount++;
    totals.lastSavedMs = Math.max(totals.lastSavedMs, record.savedMs);
    const [call, park, day] = [record.stationCall, parkOf(record), Math.floor(record.startMs / DAY_MS)];
    shared.call = isFirst || shared.call === call ? call : null;
    shared.park = isFirst || shared.park === park ? park : null;
    shared.day = isFirst || shared.day === day ? day : null;
    part += line;
    if (part.length >= PART_LENGTH) {
      parts.push(part);
      part = '';
    }
  }
  return { name: fileName(shared, own), parts: [...parts, part], ...totals };
}
