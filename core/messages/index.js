import { MAX_SENDABLE_CALL_LENGTH, isCallsign, normalizeCallsign, toOnAirText } from '../callsign.js';
import { PAYLOAD_BITS, bitsToPayload, payloadToBits } from '../protocol/bits.js';
import { createCallTable } from './callTable.js';
import { bracketedCall } from './calls.js';
import {
  packDxpedition,
  packEuVhf,
  packFieldDay,
  packRoundup,
  unpackDxpedition,
  unpackEuVhf,
  unpackFieldDay,
  unpackRoundup,
} from './contest.js';
import {
  FREE_TEXT_ALPHABET,
  FREE_TEXT_LENGTH,
  packFreeText,
  packTelemetry,
  unpackFreeText,
  unpackTelemetry,
} from './plain.js';
import { packNonStandard, packStandard, unpackNonStandard, unpackStandard } from './standard.js';

export { createCallTable };

/** @typedef {import('./fields.js').Part} Part */
/** @typedef {import('./callTable.js').CallTable} CallTable */

/**
 * @typedef {object} Message
 * @property {string} text
 * @property {string} type Such as "1" or "0.5".
 * @property {string | null} call The sender, without brackets; null if unknown.
 * @property {string | null} grid The sender's locator. Never RR73.
 * @property {Part[]} parts
 */

/** @typedef {'empty' | 'badCharacter' | 'callTooLong' | 'doesNotFit'} MessageErrorCode */

export class MessageError extends Error {
  /** @param {MessageErrorCode} code @param {string} message @param {Record<string, string | number>} [params] */
  constructor(code, message, params = {}) {
    super(message);
    this.name = 'MessageError';
    this.code = code;
    this.params = params;
  }
}

/** @type {Record<string, (bits: string, callTable: CallTable) => import('./fields.js').Content | null>} */
const UNPACKERS = {
  '0.0': unpackFreeText,
  0.1: unpackDxpedition,
  0.3: unpackFieldDay,
  0.4: unpackFieldDay,
  0.5: unpackTelemetry,
  1: unpackStandard,
  2: unpackStandard,
  3: unpackRoundup,
  4: unpackNonStandard,
  5: unpackEuVhf,
};

/** Where types 2 and 4 both fit a call with a stroke, WSJT-X picks type 4. @param {string} text */
const packStroked = text => (/(^| )[A-Z0-9]+\//.test(text) ? packNonStandard(text) : null);

/** In order of preference. A packer may bend its input: `encodeMessage` checks what would arrive. */
const PACKERS = [
  packTelemetry,
  packDxpedition,
  packFieldDay,
  packRoundup,
  packStroked,
  packStandard,
  packNonStandard,
  packEuVhf,
  packFreeText,
];

/** @param {string} bits @param {CallTable} callTable @returns {Message | null} */
function unpackBits(bits, callTable) {
  const major = parseInt(bits.slice(74), 2);
  const type = major === 0 ? `0.${parseInt(bits.slice(71, 74), 2)}` : String(major);
  const content = UNPACKERS[type]?.(bits, callTable);
  if (!content) return null;
  const [{ from, grid = null }] = content.parts;
  return { text: content.text, type, call: from, grid, parts: content.parts };
}

/**
 * Reads a payload, and enters a sender who spells out their call in `callTable`.
 * @param {Uint8Array} payload
 * @param {CallTable} callTable
 * @returns {Message | null} Null for bits that no sender makes.
 */
export const unpackMessage = (payload, callTable) => unpackBits(payloadToBits(payload), callTable);

/** @param {string} text */
function explainRefusal(text) {
  if (!text) return new MessageError('empty', 'The message is empty.');
  const character = [...text].find(candidate => !`${FREE_TEXT_ALPHABET}<>;`.includes(candidate));
  if (character) return new MessageError('badCharacter', `"${character}" cannot be sent.`, { character });

  const call = text
    .split(' ')
    .map(normalizeCallsign)
    .find(word => isCallsign(word) && word.length > MAX_SENDABLE_CALL_LENGTH);
  if (call) {
    const reason = `${call} cannot be sent: a call has at most ${MAX_SENDABLE_CALL_LENGTH} characters.`;
    return new MessageError('callTooLong', reason, { call });
  }
  const reason = `it is no standard message, nor free text of up to ${FREE_TEXT_LENGTH} characters (A-Z 0-9 + - . / ?)`;
  return new MessageError('doesNotFit', `"${text}" would not arrive as typed: ${reason}.`, { text });
}

/**
 * Packs a message so that it arrives as typed, apart from case and spacing.
 * @param {string} typed
 * @returns {Message & { payload: Uint8Array }} The message as a receiver who knows its calls reads it.
 * @throws {MessageError} If no type carries it unchanged.
 */
export function encodeMessage(typed) {
  const text = toOnAirText(typed).replace(/\s+/g, ' ');
  const callTable = createCallTable();
  for (const word of text.split(' ')) callTable.add(bracketedCall(word) ?? '');

  for (const pack of PACKERS) {
    const bits = pack(text);
    const message = bits?.length === PAYLOAD_BITS && unpackBits(bits, callTable);
    if (message && message.text === text) return { ...message, payload: bitsToPayload(bits) };
  }
  throw explainRefusal(text);
}
