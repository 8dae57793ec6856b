import { toAsciiNumber } from '../bands/frequencyText.js';
import { toPlainUpperCase } from '../callsign.js';

/** @typedef {import('./extras.js').Extra} Extra */

const PROGRAM = 'POTA';

/**
 * A Parks on the Air reference as typed, such as `us 0001` for `US-0001`.
 * @param {string} text
 * @returns {string | null} Null if it is none.
 */
export function parsePark(text) {
  const typed = toPlainUpperCase(toAsciiNumber(text.normalize('NFKC')));
  const match = /^([A-Z]{1,2})(\d{4,5})$|^([A-Z\d]{1,4})[\s\u2010-\u2015\u2212-]+(\d{4,5})$/.exec(typed);
  return match && match.slice(1).filter(Boolean).join('-');
}

/** The fields that POTA reads an activation from. @param {string} park Empty for none. */
export const parkFields = park => ({ MY_SIG: park && PROGRAM, MY_SIG_INFO: park });

/** The two fields may hold the reference of another programme instead. @param {Extra} extra */
export const canHavePark = extra => (extra?.MY_SIG?.toUpperCase() ?? PROGRAM) === PROGRAM;

/** The park that a contact was made from, or nothing. @param {{extra: Extra}} qso */
export const parkOf = ({ extra }) => (extra?.MY_SIG_INFO && canHavePark(extra) ? extra.MY_SIG_INFO : '');
