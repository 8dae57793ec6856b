import { isCallsign, isSendableCallsign } from '../callsign.js';
import { hashCall } from './callTable.js';
import { DIGITS, LETTERS, fromPlaces, toPlaces } from './fields.js';

const TOKENS = ['DE', 'QRZ', 'CQ'];
const FIRST_CQ_NUMBER = 3;
const FIRST_CQ_WORD = 1003;
const FIRST_HASH = 2063592;
const FIRST_STANDARD = 6257896;

const LETTER_OR_SPACE = ` ${LETTERS}`;
const CQ_WORD_PLACES = Array(4).fill(LETTER_OR_SPACE);
const STANDARD_PLACES = [` ${DIGITS}${LETTERS}`, DIGITS + LETTERS, DIGITS, ...Array(3).fill(LETTER_OR_SPACE)];

const STANDARD_CALL = /^(?!Q)([A-Z]|[A-Z][A-Z0-9]|[0-9][A-Z])[0-9][A-Z]{1,3}$/;

/** Slightly wider than what is sent: receivers also let a call without a suffix through. */
const RECEIVABLE_CALL = /^(?!Q)(?=...)([A-Z]|[A-Z][A-Z0-9]|[0-9][A-Z])[0-9][A-Z]{0,3}$/;

/**
 * @typedef {object} CallWord
 * @property {string} text As it is printed.
 * @property {string | null} call
 * @property {'token' | 'hash' | 'plain'} form
 */

/** Whether a standard message can spell `call` out, which it also can with /P or /R. @param {string} call */
export const fitsInFull = call => STANDARD_CALL.test(call.replace(/\/[PR]$/, ''));

/** The call inside `<...>`, if the word is one. @param {string} word */
export function bracketedCall(word) {
  const call = /^<(.+)>$/.exec(word)?.[1];
  return call && isSendableCallsign(call) ? call : null;
}

/** @param {string} call @returns {number | null} */
export function packStandardCall(call) {
  const prefix = STANDARD_CALL.exec(call)?.[1];
  if (!prefix) return null;
  return FIRST_STANDARD + fromPlaces((prefix.length === 1 ? ` ${call}` : call).padEnd(6), STANDARD_PLACES);
}

/** A standard or a bracketed call. @param {string} word @returns {number | null} */
export function packCall(word) {
  const hashed = bracketedCall(word);
  return hashed ? FIRST_HASH + hashCall(hashed, 22) : packStandardCall(word);
}

/** DE, QRZ, or CQ with its modifier if it has one. @param {string} text @returns {number | null} */
export function packToken(text) {
  if (TOKENS.includes(text)) return TOKENS.indexOf(text);
  if (/^CQ \d{3}$/.test(text)) return FIRST_CQ_NUMBER + Number(text.slice(3));
  if (/^CQ [A-Z]{1,4}$/.test(text)) return FIRST_CQ_WORD + fromPlaces(text.slice(3).padStart(4), CQ_WORD_PLACES);
  return null;
}

/** @param {number} value @returns {string | null} */
function unpackToken(value) {
  if (value < FIRST_CQ_NUMBER) return TOKENS[value];
  if (value < FIRST_CQ_WORD) return `CQ ${String(value - FIRST_CQ_NUMBER).padStart(3, '0')}`;
  const word = toPlaces(value - FIRST_CQ_WORD, CQ_WORD_PLACES)?.trimStart();
  return word && !word.includes(' ') ? `CQ ${word}` : null;
}

/** @param {string | null} call What the call table made of a hash. @returns {CallWord} */
export const hashedWord = call => ({ text: `<${call ?? '...'}>`, call, form: 'hash' });

/** @param {string} text @returns {CallWord} */
export const plainWord = text => ({ text, call: isCallsign(text) ? text : null, form: 'plain' });

/**
 * Reads a 28-bit field.
 * @param {number} value
 * @param {import('./fields.js').CallTable} callTable
 * @param {'to' | 'from'} role
 * @returns {CallWord | null} Null for a value that no sender makes.
 */
export function unpackCall(value, callTable, role) {
  if (value >= FIRST_STANDARD) {
    const call = toPlaces(value - FIRST_STANDARD, STANDARD_PLACES)?.trim();
    return call && RECEIVABLE_CALL.test(call) ? plainWord(call) : null;
  }
  if (value >= FIRST_HASH) return hashedWord(callTable.find(value - FIRST_HASH, 22, role));
  const text = role === 'to' && unpackToken(value);
  return text ? { text, call: null, form: 'token' } : null;
}
