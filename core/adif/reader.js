import { EXACT_TEXT_PREFIX } from './text.js';
import { lengthToSee, MAX_TAG_LENGTH, readValue, restOfWord } from './value.js';

/**
 * @typedef {Record<string, string>} Fields A record's values by upper-case field name, empty ones left out.
 * @typedef {object} AdifRecord
 * @property {Fields} fields
 * @property {'damaged' | 'unfinished' | null} fault Why its call, time or mode cannot be trusted.
 * @property {boolean} isFlawed Something else in it was not as it should be.
 * @property {number} exactSize How much it holds in our fields for exact text.
 *
 * @typedef {AdifRecord & {first: string | null, size: number}} OpenRecord
 * @typedef {{name: string, length: number, isExact: boolean}} Tag
 */

/** The lengths of one record's names and values together. */
const MAX_RECORD_SIZE = 64000;
/** Our percent-encoded copies are counted apart, so that what was once imported can be imported from our export. */
const MAX_EXACT_SIZE = 12 * MAX_RECORD_SIZE;
/** What is kept of a value that has no room. */
const CUT_LENGTH = 2000;
/** White space between one field and the next, as programs write it. */
const MAX_USUAL_GAP = 4;
const MAX_REMEMBERED_TAGS = 5000;

const TAG = /^(\w[\w .-]{0,99})(?::(\d{1,12})(?::\w{0,20})?)?$/;
const IDENTIFYING = new Set(['CALL', 'QSO_DATE', 'TIME_ON']);
const ESSENTIAL = new Set([...IDENTIFYING, 'MODE']);
/** Half of one of these would be another value, so they are read to the end of the word whatever their length. */
const ONE_WORD = new Set(
  'SUBMODE BAND FREQ GRIDSQUARE MY_GRIDSQUARE RST_SENT RST_RCVD DXCC QSO_DATE_OFF TIME_OFF STATION_CALLSIGN OPERATOR'.split(
    ' ',
  ),
);

/** @returns {OpenRecord} */
const emptyRecord = () => ({ fields: {}, fault: null, isFlawed: false, first: null, size: 0, exactSize: 0 });

/** @param {AdifRecord} record */
const hasEssentials = ({ fields }) => Boolean(fields.CALL && fields.QSO_DATE && fields.TIME_ON && fields.MODE);

/** Whether a value would hold all that its record lacks of call, time and mode. @param {AdifRecord} record @param {string} value */
const holdsRestOf = (record, value) =>
  !hasEssentials(record) &&
  [...ESSENTIAL].every(name => record.fields[name] || value.toUpperCase().includes(`<${name}:`));

/** @param {string} text */
const toValue = text => (text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text).trim();

/** Reads the text of an .adi file piece by piece. Where the pieces are cut makes no difference to the records. */
export function createAdifReader() {
  /** A file has few different tags, and an interpreter finds one faster than it parses it. @type {Map<string, Tag | null>} */
  const tags = new Map();
  let text = '';
  /** Places are in `text`. */
  let at = 0;
  let record = emptyRecord();
  /** @type {AdifRecord[]} */
  let records = [];
  /**
   * A value may hold tags. But if its record then makes no sense, its length was too long, and reading goes back to it.
   * @type {{at: number, record: OpenRecord} | null}
   */
  let doubt = null;
  let distrustsUntil = -1;

  /** @param {string} inside @returns {Tag | null} */
  function parseTag(inside) {
    const match = TAG.exec(inside);
    const name = match?.[1].toUpperCase();
    const tag = name ? { name, length: Number(match?.[2] ?? 0), isExact: name.startsWith(EXACT_TEXT_PREFIX) } : null;
    if (tags.size < MAX_REMEMBERED_TAGS) tags.set(inside, tag);
    return tag;
  }

  function openRecord() {
    record = emptyRecord();
    doubt = null;
  }

  function wentBack() {
    if (!doubt || at - doubt.at > MAX_RECORD_SIZE) return false;
    distrustsUntil = at;
    ({ at, record } = doubt);
    doubt = null;
    return true;
  }

  /** @param {Tag} tag @param {string} value */
  function keep({ name, isExact }, value) {
    const earlier = record.fields[name];
    if (!value) return;
    if (earlier === undefined) {
      record.fields[name] = value;
      record.first ??= name;
      if (isExact) record.exactSize += name.length + value.length;
      else record.size += name.length + value.length;
    } else if (IDENTIFYING.has(name) && !wentBack() && earlier !== value) {
      // The record has run into the next. Where that begins is known only if it begins as this one did.
      if (name !== record.first || !hasEssentials(record)) return void (record.fault = 'damaged');
      records.push({ ...record, isFlawed: true });
      openRecord();
      keep({ name, isExact, length: 0 }, value);
    }
  }

  /** A value that does not simply end where the next tag begins. @param {Tag} tag @param {number} length @param {boolean} isCut */
  function readUnusual(tag, length, isCut) {
    const rest = text.slice(at, at + lengthToSee(length));
    const mayHoldTags = !isCut && at > distrustsUntil && !holdsRestOf(record, rest.slice(0, length));
    const { span, wrongLength, tagAt } = readValue(rest, length, mayHoldTags);
    if (tagAt !== null && !doubt) {
      const fields = { ...record.fields };
      const before = toValue(rest.slice(0, tagAt));
      if (before) fields[tag.name] ??= before;
      doubt = { at: at + tagAt, record: { ...record, fields, isFlawed: true, first: record.first ?? tag.name } };
    }
    const isShort = wrongLength === 'short';
    const end = span + (isShort && ONE_WORD.has(tag.name) ? restOfWord(rest, span).length : 0);
    at += Math.min(end, rest.length);
    if (isShort && ESSENTIAL.has(tag.name)) record.fault = 'damaged';
    if (wrongLength || isCut) record.isFlawed = true;
    // The file ends inside this value.
    if (end > rest.length) return;
    keep(tag, toValue(rest.slice(0, end)));
  }

  /** @param {Tag} tag @param {boolean} isLast @returns {boolean} Whether there was enough text. */
  function readField(tag, isLast) {
    const room = tag.isExact ? MAX_EXACT_SIZE - record.exactSize : MAX_RECORD_SIZE - record.size;
    const isCut = tag.length > room;
    if (isCut && room < CUT_LENGTH && !ESSENTIAL.has(tag.name) && !ONE_WORD.has(tag.name))
      return (record.isFlawed = true);
    const length = isCut ? Math.min(tag.length, CUT_LENGTH) : tag.length;
    const start = at;
    const end = start + length;
    const next = text.indexOf('<', start);
    const gap = next - end;
    if (!isCut && gap >= 0 && gap <= MAX_USUAL_GAP && (gap === 0 || text.slice(end, next).trim() === '')) {
      at = next;
      keep(tag, toValue(text.slice(start, end)));
    } else if (isLast || start + lengthToSee(length) <= text.length) {
      readUnusual(tag, length, isCut);
    } else {
      return false;
    }
    return true;
  }

  function closeRecord() {
    if (!hasEssentials(record) && wentBack()) return;
    if (record.first !== null) records.push(record);
    openRecord();
  }

  /** Reads on until a tag or a value needs more text. @param {boolean} isLast */
  function scan(isLast) {
    for (;;) {
      const opening = text.indexOf('<', at);
      if (opening < 0) return void (at = text.length);
      const closing = text.indexOf('>', opening);
      if (closing < 0) return void (at = Math.max(opening, text.length - MAX_TAG_LENGTH));
      const inside = closing - opening < MAX_TAG_LENGTH ? text.slice(opening + 1, closing) : '';
      const tag = tags.get(inside) ?? parseTag(inside);
      at = tag ? closing + 1 : Math.max(opening + 1, closing - MAX_TAG_LENGTH);
      if (!tag) continue;
      if (tag.length > 0) {
        if (!readField(tag, isLast)) return void (at = opening);
      } else if (tag.name === 'EOR') closeRecord();
      else if (tag.name === 'EOH') openRecord();
    }
  }

  function takeRecords() {
    const taken = records;
    records = [];
    return taken;
  }

  return {
    /** @param {string} piece @returns {AdifRecord[]} The records that it completes. */
    push(piece) {
      const from = doubt && at - doubt.at <= MAX_RECORD_SIZE ? doubt.at : at;
      text = text.slice(from) + piece;
      at -= from;
      distrustsUntil -= from;
      if (doubt) doubt.at -= from;
      scan(false);
      return takeRecords();
    },
    /** @returns {AdifRecord[]} */
    end() {
      do scan(true);
      while (wentBack());
      if (hasEssentials(record)) records.push({ ...record, isFlawed: true });
      else if (record.fields.CALL) records.push({ ...record, fault: 'unfinished' });
      return takeRecords();
    },
  };
}
