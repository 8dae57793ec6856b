/** The longest call that the protocol can carry. */
export const MAX_SENDABLE_CALL_LENGTH = 11;

const CALLSIGN = /^(?=.*\d)[A-Z0-9/]{3,13}$/;

/**
 * Upper case in ASCII, whatever the keyboard: a Turkish one types İ, ı already becomes I, and a Japanese, Chinese or
 * Korean one types full-width forms.
 * @param {string} text
 */
export const toPlainUpperCase = text =>
  text
    .toUpperCase()
    .replace(/\u0130|I\u0307/g, 'I')
    .replace(/[\uff01-\uff5e]/g, wide => String.fromCharCode(wide.charCodeAt(0) - 0xfee0));

/** Amateurs write a zero with a stroke, and type it as Ø. @param {string} text */
export const toOnAirText = text => toPlainUpperCase(text).replace(/[Ø∅]/g, '0').trim();

/** A call as typed or decoded, without outer spaces or the brackets of a hash. @param {string} text */
export const normalizeCallsign = text => toOnAirText(text).replace(/^<(.*)>$/, '$1');

/** @param {string} call Normalised. */
export const isCallsign = call => CALLSIGN.test(call);

/** @param {string} call Normalised. */
export const isSendableCallsign = call => isCallsign(call) && call.length <= MAX_SENDABLE_CALL_LENGTH;

/** Letters after the last digit tell a home call from a prefix such as KH6; VP2E has them too, so length decides. */
const rankAsHomeCall = (/** @type {string} */ part) => part.length + (/\d[A-Z]+$/.test(part) ? 100 : 0);

/** The home call without prefix or suffix: G9ZZA of EA8/G9ZZA/P. The later part wins a tie. @param {string} call */
export const baseCall = call =>
  call.split('/').reduce((best, part) => (rankAsHomeCall(part) >= rankAsHomeCall(best) ? part : best));

/** Programs shorten a compound call where it does not fit, so stations are told apart by base call. */
export const isSameStation = (/** @type {string | null | undefined} */ a, /** @type {string | null | undefined} */ b) =>
  Boolean(a && b && (a === b || baseCall(a) === baseCall(b)));
