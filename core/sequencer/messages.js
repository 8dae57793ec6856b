import { isLocator } from '../locator.js';
import { fitsInFull } from '../messages/calls.js';
import { formatReport, joinWords } from '../messages/fields.js';

/** @typedef {'grid' | 'report' | 'rReport' | 'rr73' | '73' | 'cq'} Step */

/**
 * Our own side.
 * @typedef {object} Operator
 * @property {string} myCall
 * @property {string | null} [myGrid]
 * @property {number} [txOffsetHz]
 * @property {number} [repeats] How often a message is sent again when nothing is heard.
 * @property {boolean} [hound]
 * @property {string} [park]
 */

/** `place` is where the partner was heard; a CQ has none. @typedef {{ step: Step, text: string, offsetHz: number, dxCall: string | null, place: import('./exchange.js').Place | null }} Due */
/** The operator's own wording, and who we were when it was typed. @typedef {{ text: string, myCall: string, myGrid?: string | null }} Edit */

/** @type {Step[]} Operators know them as Tx1 to Tx6. */
export const STEPS = ['grid', 'report', 'rReport', 'rr73', '73', 'cq'];

/**
 * The six standard messages. A call that does not fit is hashed, never shortened, and each side's call is spelt out
 * at least once. Without a partner only the CQ has a text.
 * @param {{ myCall: string, myGrid?: string | null, dxCall?: string | null, reportDb?: number, park?: string }} contact
 * @returns {Record<Step, string>}
 */
export function standardMessages({ myCall, myGrid, dxCall, reportDb = 0, park }) {
  const mineFits = fitsInFull(myCall);
  const square = mineFits ? (myGrid ?? '').slice(0, 4) : '';
  const cq = myCall && joinWords(['CQ', park && mineFits ? 'POTA' : '', myCall, square]);
  if (!dxCall || !myCall) return { grid: '', report: '', rReport: '', rr73: '', 73: '', cq };

  // One message cannot hold both /P and /R.
  const suffixesClash = ['/P/R', '/R/P'].includes(myCall.slice(-2) + dxCall.slice(-2));
  const theirsFits = fitsInFull(dxCall) && !suffixesClash;
  const inFull = `${dxCall} ${myCall}`;
  const spellingMine = `<${dxCall}> ${myCall}`;
  const spellingTheirs = `${dxCall} <${myCall}>`;

  let [opening, exchange, closing] = [inFull, inFull, inFull];
  if (!mineFits) [opening, exchange, closing] = [spellingMine, spellingTheirs, spellingMine];
  else if (!theirsFits) [opening, exchange, closing] = [spellingMine, spellingMine, spellingTheirs];
  if (!mineFits && !theirsFits) exchange = `<${dxCall}> <${myCall}>`;

  const report = formatReport(Math.max(-30, Math.min(49, Math.round(reportDb))));
  return {
    grid: joinWords([opening, square]),
    report: `${exchange} ${report}`,
    rReport: `${exchange} R${report}`,
    rr73: `${closing} RR73`,
    73: `${closing} 73`,
    cq,
  };
}

/**
 * An edited message must not go on signing a call or a locator that is no longer ours.
 * @param {Edit} edit @param {Operator} operator @returns {string | null} Null where the standard text takes over.
 */
export function wordingOf({ text, ...then }, { myCall, myGrid }) {
  if (then.myCall !== myCall) return null;
  const square = (myGrid ?? '').slice(0, 4);
  if ((then.myGrid ?? '').slice(0, 4) === square) return text;
  return joinWords(text.split(' ').map(word => (word !== myCall && isLocator(word) ? square : word)));
}
