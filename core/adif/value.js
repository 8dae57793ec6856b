import { latin1ToUtf8Text } from '../utf8.js';

/** @typedef {{value: string, span: number, fault?: 'damaged'}} Reading `span` is in bytes. */

export const TAG_PATTERN = String.raw`<(\w[\w .-]{0,99})(?::(\d{1,12})(?::\w{0,20})?)?>`;
export const MAX_TAG_BYTES = 140;

/** Bytes 80 to 9F hex, which are controls in Latin-1. Five of them are unassigned. */
const WINDOWS_1252 = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ';
const ANY_TAG = new RegExp(TAG_PATTERN);
const LEADING_TAG = new RegExp(`^${TAG_PATTERN}`);
const NON_ASCII = /[\x80-\xff]/;
const UTF8_CHARACTER = /[^\x80-\xbf][\x80-\xbf]{0,3}/g;
const CLEAN_END = /^\s*(?:<|\/\/|$)/;
/** What may follow a value, the surer sign first. */
const VALUE_ENDS = [CLEAN_END, /^\s/, /^/];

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
 * WSJT-X writes Latin-1, which Windows-1252 includes.
 * @param {string} bytes @param {number} length @returns {Reading}
 */
function readByLength(bytes, length) {
  const stated = bytes.slice(0, length);
  if (!NON_ASCII.test(stated)) return { value: stated, span: length };
  const spans = [length, spanOfCharacters(bytes, length, 2), spanOfCharacters(bytes, length, 1)];
  for (const valueEnd of VALUE_ENDS) {
    for (const span of spans) {
      const value = valueEnd.test(bytes.slice(span)) ? latin1ToUtf8Text(bytes.slice(0, span)) : null;
      if (value !== null) return { value, span };
    }
  }
  return { value: stated.replace(/[\x80-\x9f]/g, byte => WINDOWS_1252[byte.charCodeAt(0) - 0x80]), span: length };
}

/** A program that writes in text mode counts a line end as one byte, and stores two. @param {string} bytes @param {number} length */
function readWithLineEnds(bytes, length) {
  const stated = readByLength(bytes, length);
  if (!stated.value.includes('\r') || CLEAN_END.test(bytes.slice(stated.span))) return stated;
  const longer = readByLength(bytes, (bytes.match(/\r\n|[\s\S]/g) ?? []).slice(0, length).join('').length);
  return CLEAN_END.test(bytes.slice(longer.span)) ? longer : stated;
}

/**
 * Reads a value by its length, unless the length is plainly wrong, as an editor leaves it: then it ends inside a tag
 * or inside a word.
 * @param {string} bytes From the start of the value, with `bytesToSee(length)` of them unless the file ends first.
 * @param {number} length
 * @returns {Reading}
 */
export function readValue(bytes, length) {
  const { value, span } = readWithLineEnds(bytes, length);
  const tagAt = bytes.lastIndexOf('<', span - 1);
  if (tagAt >= 0 && tagAt + (LEADING_TAG.exec(bytes.slice(tagAt))?.[0].length ?? 0) > span) {
    const before = value.slice(0, value.lastIndexOf('<'));
    return { value: before, span: tagAt, fault: ANY_TAG.test(before) ? 'damaged' : undefined };
  }
  return { value, span, fault: /\w/.test(bytes.charAt(span)) ? 'damaged' : undefined };
}

/** Enough for any reading of a value, and for a tag that its end may lie in. @param {number} length */
export const bytesToSee = length => 4 * length + MAX_TAG_BYTES;

/** Nearly every value is so plain that `readValue` would give it back as it is. @param {string} stated @param {string} next */
export const isBeyondDoubt = (stated, next) => ' <\r\n'.includes(next) && !/[<\r\x80-\xff]/.test(stated);
