import { baseCall, isSendableCallsign } from '../callsign.js';
import { DIGITS, LETTERS, fromLongText } from './fields.js';

export const CALL_ALPHABET = ` ${DIGITS}${LETTERS}/`;
export const CALL_PLACES = 11;

const HASH_MULTIPLIER = 47055833459n;

/** A fuller table would mostly put wrong names on the short hashes of stations that were never heard. */
const MAX_CALLS = 1000;

/** @typedef {10 | 12 | 22} HashWidth */

/** @param {string} call @param {HashWidth} width */
export function hashCall(call, width) {
  const product = BigInt.asUintN(64, HASH_MULTIPLIER * fromLongText(call.padEnd(CALL_PLACES), CALL_ALPHABET));
  return Number(product >> BigInt(64 - width));
}

/**
 * @typedef {object} CallTable The calls heard in full, by which hashes are read.
 * @property {(call: string) => void} add
 * @property {(calls: { myCall?: string | null, dxCall?: string | null }) => void} prefer The operator's call and the
 *   partner's: never forgotten, and the winners of a collision as addressee and as sender.
 * @property {(hash: number, width: HashWidth, role: 'to' | 'from') => string | null} find
 */

/** @returns {CallTable} */
export function createCallTable() {
  /** @type {Map<string, number>} Each call's 22-bit hash, the latest last. The shorter hashes are its top bits. */
  const heard = new Map();
  /** @type {Record<'to' | 'from', Array<[string, number]>>} */
  let preferred = { to: [], from: [] };

  /** @param {string | null | undefined} call @returns {Array<[string, number]>} */
  const entriesFor = call =>
    call && isSendableCallsign(call) ? [call, baseCall(call)].map(form => [form, hashCall(form, 22)]) : [];

  return {
    add(call) {
      if (!isSendableCallsign(call)) return;
      const hash = heard.get(call) ?? hashCall(call, 22);
      heard.delete(call);
      heard.set(call, hash);
      if (heard.size > MAX_CALLS) heard.delete(/** @type {string} */ (heard.keys().next().value));
    },

    prefer({ myCall, dxCall }) {
      const [mine, partners] = [entriesFor(myCall), entriesFor(dxCall)];
      preferred = { to: [...mine, ...partners], from: partners };
    },

    find(hash, width, role) {
      const shift = 22 - width;
      let found = preferred[role].find(entry => entry[1] >> shift === hash)?.[0] ?? null;
      if (found) return found;
      heard.forEach((full, call) => {
        if (full >> shift === hash) found = call;
      });
      return found;
    },
  };
}
