import { latin1ToUtf8Text, percentEncode } from '../utf8.js';

// An .adi file may hold only ASCII, yet it is the log's backup. So a value with other characters goes out twice: in
// plain letters for every program, and percent-encoded in a field of our own.

export const EXACT_TEXT_PREFIX = 'APP_HAMDIGI_UTF8_';

const NOT_PLAIN = /[^ -~\n]/;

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

/** @param {string} text */
export const isPlainText = text => !NOT_PLAIN.test(text);

/** @param {string} text */
export const toPlainText = text =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~\n]/gu, character => SPELLINGS[character] ?? '?')
    .trim() || '?';

/** @param {string} text */
export const toExactText = text => percentEncode(text).replaceAll('%20', ' ');

/** The exact text, unless another program has since changed the plain one. @param {string} plain @param {string} exact */
export function restoreText(plain, exact) {
  const text = latin1ToUtf8Text(unescape(exact));
  return text && toPlainText(text) === plain ? text : plain;
}
