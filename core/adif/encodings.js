import { bytesToLatin1, utf8TextToLatin1 } from '../utf8.js';

/** Bytes 80 to 9F hex, which are controls in Latin-1. Five of them are unassigned. */
const WINDOWS_1252 = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ';
/** An unassigned byte, or more accents in a row than a Western word has: this is Cyrillic, Greek or East Asian text. */
const NOT_WESTERN = /[\x81\x8d\x8f\x90\x9d]|[\x80-\xff]{4}/;
/** By byte-order mark, whether the low byte comes first. */
const UTF16_MARKS = new Map([
  ['\xff\xfe', true],
  ['\xfe\xff', false],
]);

/** @param {string} bytes One character for each. @returns {string | null} Null if they are plainly in another code page. */
export const windows1252Text = bytes =>
  NOT_WESTERN.test(bytes) ? null : bytes.replace(/[\x80-\x9f]/g, byte => WINDOWS_1252[byte.charCodeAt(0) - 0x80]);

/** @param {string} bytes @param {boolean} lowFirst */
function utf16Text(bytes, lowFirst) {
  const [low, high] = lowFirst ? [0, 1] : [1, 0];
  let text = '';
  for (let at = 0; at + 1 < bytes.length; at += 2) {
    text += String.fromCharCode(bytes.charCodeAt(at + low) | (bytes.charCodeAt(at + high) << 8));
  }
  return text;
}

/**
 * Gives the pieces of a file as strings with one character for each byte. A file that begins with a UTF-16 byte-order
 * mark, as Notepad and PowerShell write, comes out as UTF-8.
 */
export function createByteStream() {
  let held = '';
  /** @type {string | undefined} */
  let mark;
  return (/** @type {Uint8Array} */ piece) => {
    const bytes = (held += bytesToLatin1(piece));
    if (!mark && bytes.length < 2) return '';
    const lowFirst = UTF16_MARKS.get((mark ??= bytes.slice(0, 2)));
    if (lowFirst === undefined) {
      held = '';
      return bytes;
    }
    // A piece may end inside a unit, or between the two units of one character.
    const text = utf16Text(bytes, lowFirst).replace(/[\ud800-\udbff]$/, '');
    held = bytes.slice(2 * text.length);
    return utf8TextToLatin1(text);
  };
}
