import { CatError } from './rig.js';

/** @import { CatErrorCode } from './rig.js' */

/** Hamlib's RPRT numbers for each failure. The server sends the first. @type {[CatErrorCode, number[]][]} */
const NUMBERS = [
  ['timeout', [-5, -20]],
  ['disconnected', [-6]],
  ['badReply', [-8, -13, -14]],
  ['unsupported', [-11, -4]],
  ['denied', [-22, -19]],
  ['refused', [-9]],
];

/** @param {number} report */
export const errorOfReport = report =>
  new CatError(NUMBERS.find(([, numbers]) => numbers.includes(report))?.[0] ?? 'refused', `RPRT ${report}`);

/** @param {unknown} error */
export const reportOfError = error =>
  NUMBERS.find(([code]) => error instanceof CatError && error.code === code)?.[1][0] ?? -9;
