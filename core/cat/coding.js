import { CatError } from './rig.js';

/** @import { SettableMode } from './rig.js' */

/** `value` as exactly `count` decimal digits. @param {number} value @param {number} count */
export function toDigits(value, count) {
  const digits = String(Math.round(value)).padStart(count, '0');
  if (digits.length > count || !/^\d+$/.test(digits)) throw new CatError('refused', 'frequency out of range');
  return digits;
}

/** @param {string} digits */
export function fromDigits(digits) {
  if (!/^\d+$/.test(digits)) throw new CatError('badReply', JSON.stringify(digits));
  return Number(digits);
}

/** Two digits a byte, highest first. @param {number} value @param {number} byteCount */
export const toBcd = (value, byteCount) =>
  (toDigits(value, 2 * byteCount).match(/../g) ?? []).map(pair => parseInt(pair, 16));

/** @param {number[]} bytes Highest first. */
export const fromBcd = bytes => fromDigits(bytes.map(byte => byte.toString(16).padStart(2, '0')).join(''));

/** @template Code @param {Partial<Record<SettableMode, Code>>} codes @param {SettableMode} mode */
export function codeOfMode(codes, mode) {
  const code = codes[mode];
  if (code === undefined) throw new CatError('unsupported', mode);
  return code;
}

/** A mode that the table lacks is still not one to transmit in, so it is named rather than null.
 * @template Code @param {Partial<Record<SettableMode, Code>>} codes @param {Code} code */
export const modeOfCode = (codes, code) => Object.entries(codes).find(entry => entry[1] === code)?.[0] ?? 'OTHER';

/** For radios where data is a flag beside the mode. @param {SettableMode} mode */
export const splitDataMode = mode => ({
  plain: /** @type {SettableMode} */ (mode.replace(/^PKT/, '')),
  isData: mode.startsWith('PKT'),
});

/** @param {string} plain */
export const takesDataFlag = plain => ['USB', 'LSB', 'FM'].includes(plain);

/** @param {string} plain @param {boolean} isData */
export const joinDataMode = (plain, isData) => (isData && takesDataFlag(plain) ? `PKT${plain}` : plain);
