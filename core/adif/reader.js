import { bytesToLatin1 } from '../utf8.js';
import { EXACT_TEXT_PREFIX } from './text.js';
import { bytesToSee, isBeyondDoubt, MAX_TAG_BYTES, readValue, TAG_PATTERN } from './value.js';

/**
 * @typedef {Record<string, string>} Fields A record's values by upper-case field name, empty ones left out.
 * @typedef {{fields: Fields, fault: 'tooLong' | 'damaged' | 'unfinished' | null}} AdifRecord
 */

/** Names and values of one record together. */
const MAX_RECORD_BYTES = 32000;
/** Our percent-encoded copies are counted apart, so that what was once imported can be imported from our export. */
const MAX_EXACT_BYTES = 12 * MAX_RECORD_BYTES;

const TAG = new RegExp(TAG_PATTERN, 'g');
/** Two of these in one record mean that a wrong length has swallowed an `<EOR>`. */
const IDENTIFYING_FIELDS = new Set(['CALL', 'QSO_DATE', 'TIME_ON']);

/** Reads an .adi file piece by piece. Where the pieces are cut makes no difference to the records. */
export function createAdifReader() {
  let unread = '';
  /** @type {AdifRecord} */
  let record = { fields: {}, fault: null };
  let recordBytes = 0;
  let exactBytes = 0;

  function takeRecord() {
    const taken = record;
    record = { fields: {}, fault: null };
    recordBytes = exactBytes = 0;
    return taken;
  }

  /** @param {string} name @param {string} value */
  function keep(name, value) {
    const earlier = record.fields[name];
    if (earlier === undefined) record.fields[name] = value;
    else if (earlier !== value && IDENTIFYING_FIELDS.has(name)) record.fault ??= 'damaged';
  }

  /** @param {boolean} isLast */
  function scan(isLast) {
    /** @type {AdifRecord[]} */
    const records = [];
    const text = unread;
    let at = 0;
    for (;;) {
      TAG.lastIndex = at;
      const tag = TAG.exec(text);
      if (!tag) {
        at = Math.max(at, text.length - MAX_TAG_BYTES);
        break;
      }
      const name = tag[1].toUpperCase();
      const start = TAG.lastIndex;
      const length = tag[2] ? Number(tag[2]) : 0;
      at = start;
      if (length === 0) {
        if (name === 'EOH') takeRecord();
        if (name === 'EOR' && (recordBytes > 0 || record.fault)) records.push(takeRecord());
        continue;
      }
      const isExact = name.startsWith(EXACT_TEXT_PREFIX);
      if (name.length + length > (isExact ? MAX_EXACT_BYTES - exactBytes : MAX_RECORD_BYTES - recordBytes)) {
        // The length may be the damage, and following it could swallow the rest of the file.
        record.fault = 'tooLong';
        continue;
      }
      const furthest = start + bytesToSee(length);
      if (furthest > text.length && !isLast) {
        at = tag.index;
        break;
      }
      let value = text.slice(start, start + length);
      let span = length;
      if (!isBeyondDoubt(value, text.charAt(start + length))) {
        const reading = readValue(text.slice(start, furthest), length);
        ({ value, span } = reading);
        record.fault ??= reading.fault ?? null;
      }
      at = start + span;
      if (isExact) exactBytes += name.length + length;
      else recordBytes += name.length + length;
      value = value.trim();
      if (value) keep(name, value);
    }
    unread = text.slice(at);
    return records;
  }

  return {
    /** @param {Uint8Array} bytes @returns {AdifRecord[]} The records that these bytes complete. */
    push(bytes) {
      unread += bytesToLatin1(bytes);
      return scan(false);
    },
    /** @returns {AdifRecord[]} */
    end() {
      const records = scan(true);
      if (record.fields.CALL) records.push({ ...takeRecord(), fault: 'unfinished' });
      return records;
    },
  };
}
