// Types 0.0 (free text) and 0.5 (telemetry).
import { DIGITS, LETTERS, field, fromLongText, toLongText } from './fields.js';

export const FREE_TEXT_ALPHABET = ` ${DIGITS}${LETTERS}+-./?`;
export const FREE_TEXT_LENGTH = 13;

/** @param {string | null} text @returns {import('./fields.js').Content | null} */
const toContent = text => (text ? { text, parts: [{ to: null, from: null, kind: 'other' }] } : null);

/** @param {string} text @returns {string | null} */
export function packFreeText(text) {
  if (text.length > FREE_TEXT_LENGTH || [...text].some(character => !FREE_TEXT_ALPHABET.includes(character))) {
    return null;
  }
  return `${field(fromLongText(text, FREE_TEXT_ALPHABET), 71)}000000`;
}

/** @param {string} bits */
export const unpackFreeText = bits => toContent(toLongText(bits.slice(0, 71), FREE_TEXT_ALPHABET, FREE_TEXT_LENGTH));

/** @param {string} text @returns {string | null} */
export const packTelemetry = text => (/^[0-9A-F]{1,18}$/.test(text) ? `${field(BigInt(`0x${text}`), 71)}101000` : null);

/** @param {string} bits */
export function unpackTelemetry(bits) {
  const digits = BigInt(`0b${bits.slice(0, 71)}`).toString(16);
  return toContent(digits === '0' ? null : digits.toUpperCase());
}
