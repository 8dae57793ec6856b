import { isCallsign, MAX_SENDABLE_CALL_LENGTH, normalizeCallsign } from 'hamdigi-core/callsign.js';
import { parseLocator } from 'hamdigi-core/locator.js';

/** @param {string} text */
export const parseCallsign = text => (isCallsign(normalizeCallsign(text)) ? normalizeCallsign(text) : null);

/**
 * What is odd about a call that is valid all the same: a listener's may be long, and a special call may look like a
 * locator.
 * @param {string} text @returns {'common.callIsLocator' | 'common.callTooLong' | null} The key of the warning.
 */
export function doubtOfCallsign(text) {
  const call = parseCallsign(text);
  if (call && parseLocator(call)) return 'common.callIsLocator';
  return call && call.length > MAX_SENDABLE_CALL_LENGTH ? 'common.callTooLong' : null;
}
