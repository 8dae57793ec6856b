import { bytesToLatin1, latin1ToUtf8Text } from '../utf8.js';
import { EXACT_TEXT_PREFIX } from './text.js';

/**
 * @typedef {Record<string, string>} Fields A record's values by upper-case field name, empty ones left out.
 * @typedef {{fields: Fields, fault: 'tooLong' | 'damaged' | 'unfinished' | null}} AdifRecord
 */

/** Names and values of one record together. */
const MAX_RECORD_BYTES = 32000;
/** Our percent-encoded copies are counted apart, so that what was once imported can be imported from our export. */
const MAX_EXACT_BYTES = 12 * MAX_RECORD_BYTES;

const TAG = /<(\w[\w .-]{0,99})(?::(\d{1,12})(?::\w{0,20})?)?>/g;
const MAX_TAG_BYTES = 140;
const NON_ASCII = /[\x80-\xff]/;
const UTF8_CHARACTER = /[^\x80-\xbf][\x80-\xbf]{0,3}/g;
const LOOK_AHEAD_BYTES = 64;
/** What may follow a value, the surer sign first. */
const VALUE_ENDS = [/^\s*(?:<|\/\/|$)/, /^\s/];
/** Two of these in one record mean that a wrong length has swallowed an `<EOR>`. */
const IDENTIFYING_FIELDS = new Set(['CALL', 'QSO_DATE', 'TIME_ON']);

/** How many bytes hold `count` characters. @param {string} bytes @param {number} count @param {1 | 2} astralCount */
function spanOfCharacters(bytes, count, astralCount) {
  let span = 0;
  let left = count;
  for (const character of bytes.match(UTF8_CHARACTER) ?? []) {
    if (left <= 0) break;
    span += character.length;
    left -= character.length === 4 ? astralCount : 1;
  }
  return span;
}

/**
 * ADIF allows only ASCII, so programs disagree: QRZ counts UTF-8 bytes, FT8CN UTF-16 units, others code points, and
 * WSJT-X writes Latin-1.
 * @param {string} bytes From the start of the value, with enough to spare for any of the readings.
 * @param {number} length
 */
function readNonAscii(bytes, length) {
  const spans = [length, spanOfCharacters(bytes, length, 2), spanOfCharacters(bytes, length, 1)];
  for (const valueEnd of [...VALUE_ENDS, /^/]) {
    for (const span of spans) {
      const value = valueEnd.test(bytes.slice(span)) ? latin1ToUtf8Text(bytes.slice(0, span)) : null;
      if (value !== null) return { value, span };
    }
  }
  return { value: bytes.slice(0, length), span: length };
}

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
      const furthest = start + 4 * length + LOOK_AHEAD_BYTES;
      if (furthest > text.length && !isLast) {
        at = tag.index;
        break;
      }
      let value = text.slice(start, start + length);
      let span = length;
      if (NON_ASCII.test(value)) ({ value, span } = readNonAscii(text.slice(start, furthest), length));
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
