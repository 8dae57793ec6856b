/** @typedef {'cq' | 'call' | 'grid' | 'report' | 'rReport' | 'rrr' | 'rr73' | '73' | 'other'} PartKind */

/**
 * What a message says to one addressee. A DXpedition message has two parts; every other type has one.
 * @typedef {object} Part
 * @property {string | null} to Null for a CQ, free text or an unknown hash.
 * @property {string | null} from
 * @property {PartKind} kind
 * @property {number} [reportDb]
 * @property {string} [grid]
 */

/** @typedef {{ text: string, parts: Part[] }} Content */
/** @typedef {import('./callTable.js').CallTable} CallTable */

/** @param {number | bigint} value @param {number} width */
export const field = (value, width) => value.toString(2).padStart(width, '0');

/** @param {boolean | string | undefined} isSet */
export const flag = isSet => (isSet ? '1' : '0');

/** The fields of `bits` as numbers, for widths of up to 53 bits. @param {string} bits @param {number[]} widths */
export function readFields(bits, widths) {
  let end = 0;
  return widths.map(width => parseInt(bits.slice(end, (end += width)), 2));
}

/** @param {string} text @param {string[]} alphabets One for each place, the highest first. */
export function fromPlaces(text, alphabets) {
  return alphabets.reduce((sum, alphabet, place) => sum * alphabet.length + alphabet.indexOf(text[place]), 0);
}

/** @param {number} value @param {string[]} alphabets @returns {string | null} Null if the value is too large. */
export function toPlaces(value, alphabets) {
  let text = '';
  let rest = value;
  for (let place = alphabets.length - 1; place >= 0; place--) {
    const radix = alphabets[place].length;
    text = alphabets[place][rest % radix] + text;
    rest = Math.floor(rest / radix);
  }
  return rest === 0 ? text : null;
}

/** Like `fromPlaces`, for values beyond 53 bits. @param {string} text @param {string} alphabet */
export function fromLongText(text, alphabet) {
  const radix = BigInt(alphabet.length);
  let value = 0n;
  for (const character of text) value = value * radix + BigInt(alphabet.indexOf(character));
  return value;
}

/** @param {string} bits @param {string} alphabet @param {number} length @returns {string | null} Trimmed. */
export function toLongText(bits, alphabet, length) {
  const radix = BigInt(alphabet.length);
  let rest = BigInt(`0b${bits}`);
  let text = '';
  for (; text.length < length; rest /= radix) text = alphabet[Number(rest % radix)] + text;
  return rest === 0n ? text.trim() : null;
}

export const DIGITS = '0123456789';
export const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
export const SQUARE_PLACES = [LETTERS.slice(0, 18), LETTERS.slice(0, 18), DIGITS, DIGITS];

/** A report as it is sent: a sign and two digits. @param {number} reportDb */
export const formatReport = reportDb => (reportDb < 0 ? '-' : '+') + String(Math.abs(reportDb)).padStart(2, '0');

/** @param {Array<string | false | 0>} words Those that are empty or false are left out. */
export const joinWords = words => words.filter(Boolean).join(' ');
