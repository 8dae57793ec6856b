import { toWellFormed, withoutAccents } from '../log/letters.js';

// An .adi file may hold only ASCII, yet it is the log's backup. So a value with other characters goes out twice: in
// plain letters for every program, and percent-encoded in a field of our own.

export const EXACT_TEXT_PREFIX = 'APP_HAMDIGI_UTF8_';

/** Earlier exports are restored only while this gives what it gave them. @param {string} text */
export const toPlainText = text =>
  withoutAccents(text)
    .replace(/[^ -~\n]/gu, '?')
    .trim() || '?';

/** @param {string} text */
export const toExactText = text => encodeURIComponent(toWellFormed(text)).replaceAll('%20', ' ');

/** The exact text, unless it is damaged or another program has since changed the plain one. @param {string} plain @param {string} exact */
export function restoreText(plain, exact) {
  try {
    const text = decodeURIComponent(exact).trim();
    return text && toPlainText(text) === plain ? text : plain;
  } catch {
    return plain;
  }
}
