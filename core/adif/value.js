/**
 * @typedef {object} Reading
 * @property {number} span How much of the text the value takes.
 * @property {'short' | 'long' | null} wrongLength
 * @property {number | null} tagAt Where the value holds what looks like the next field.
 */

export const MAX_TAG_LENGTH = 140;

const NEXT_FIELD = /<(?:\w[\w .-]{0,99}:\d{1,12}(?::\w{0,20})?|EO[RH])>/i;
const CLEAN_END = /^\s*(?:<[a-z]|\/\/|$)/i;
const REST_OF_WORD = /^[^\s<]*/;

/**
 * ADIF allows only ASCII, so programs disagree on what a length counts. QRZ counts the bytes of UTF-8, Windows programs
 * in East Asia those of their code page, FT8CN UTF-16 units, and others characters.
 * @type {((codePoint: number) => number)[]}
 */
const MEASURES = [
  point => (point < 0x80 ? 1 : point < 0x800 ? 2 : point < 0x10000 ? 3 : 4),
  point => (point < 0x80 || (point >= 0xff61 && point <= 0xff9f) ? 1 : 2),
  point => (point < 0x10000 ? 1 : 2),
  () => 1,
];

/** @param {string} text @param {number} length @param {(codePoint: number) => number} measure @param {boolean} countsCr */
function spanOf(text, length, measure, countsCr) {
  let span = 0;
  let left = length;
  while (left > 0 && span < text.length) {
    const point = /** @type {number} */ (text.codePointAt(span));
    if (countsCr || point !== 13) left -= measure(point);
    span += point < 0x10000 ? 1 : 2;
  }
  return span + Math.max(0, left);
}

/** Where a value may end, the likeliest first. @param {string} text @param {number} length */
function spansOf(text, length) {
  const stated = text.slice(0, length);
  const measures = /[\u0080-\uffff]/.test(stated) ? MEASURES : null;
  const spans = measures?.map(measure => spanOf(text, length, measure, true)) ?? [length];
  if (!stated.includes('\r')) return spans;
  // A program that writes in text mode counts a line end as one, and stores two.
  return [...spans, ...(measures ?? MEASURES.slice(-1)).map(measure => spanOf(text, length, measure, false))];
}

/** @param {string} text @param {number} at */
export const restOfWord = (text, at) => /** @type {string[]} */ (REST_OF_WORD.exec(text.slice(at)))[0];

/**
 * Reads a value by its length, unless the length is plainly wrong, as an editor leaves it: then it ends inside a word,
 * or somewhere in the fields that follow.
 * @param {string} text From the start of the value, `lengthToSee(length)` of it unless the file ends first.
 * @param {number} length
 * @param {boolean} mayHoldTags
 * @returns {Reading}
 */
export function readValue(text, length, mayHoldTags) {
  const spans = spansOf(text, length);
  const found = text.search(NEXT_FIELD);
  const tagAt = found < 0 ? Infinity : found;
  const before = spans.filter(span => span <= tagAt);
  const span =
    (mayHoldTags ? spans : before).find(end => CLEAN_END.test(text.slice(end))) ??
    before.find(end => !/[\w\u0080-\uffff]/.test(restOfWord(text, end)));
  if (span !== undefined) return { span, wrongLength: null, tagAt: tagAt < span ? tagAt : null };
  if (before.length === 0) return { span: tagAt, wrongLength: 'long', tagAt: null };
  return { span: Math.max(...before), wrongLength: 'short', tagAt: null };
}

/** Enough for any reading of a value, and for a tag that its end may lie in. @param {number} length */
export const lengthToSee = length => 2 * length + MAX_TAG_LENGTH;
