/** Letters that Unicode does not split into a base and an accent. @type {Record<string, string>} */
const SPELLINGS = {
  ß: 'ss',
  æ: 'ae',
  Æ: 'AE',
  œ: 'oe',
  Œ: 'OE',
  ø: 'o',
  Ø: 'O',
  ł: 'l',
  Ł: 'L',
  đ: 'd',
  Đ: 'D',
  ı: 'i',
  '\t': ' ',
};

const ACCENTS_AND_SPELT = new RegExp(`[\\u0300-\\u036f${Object.keys(SPELLINGS).join('')}]`, 'g');
const NOT_PLAIN = /[^ -~\n]/;
/** An interpreter tests one range twice as fast as a class that also has the tab. */
const NOT_ASCII = /[\x80-\uffff]/;
const EACH_TO_SPELL = /[\t\x80-\u{10ffff}]/gu;

/** A log has few different letters. @type {Record<string, string>} */
const spelt = {};

/** @param {string} letter */
const spell = letter =>
  (spelt[letter] ??= letter.normalize('NFKD').replace(ACCENTS_AND_SPELT, sign => SPELLINGS[sign] ?? ''));

/** Whether it is all printable ASCII and line ends. @param {string} text */
export const isPlainText = text => !NOT_PLAIN.test(text);

/** Spells Latin letters in ASCII, and leaves other scripts as they are. @param {string} text */
export const withoutAccents = text =>
  NOT_ASCII.test(text) || text.includes('\t') ? text.replace(EACH_TO_SPELL, spell) : text;

/** Half a surrogate pair has no UTF-8 form. @param {string} text */
export const toWellFormed = text => text.replace(/[\ud800-\udfff]/gu, '\ufffd');
