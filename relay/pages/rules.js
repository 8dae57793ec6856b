import { isCallsign } from '../../core/callsign.js';

/** The pages put these limits on their inputs, and the checks below hold them. */
export const RULES = {
  password: { min: 10, max: 200 },
  stationName: { min: 3, max: 40 },
  stationsPerOwner: 5,
};

/** @param {string} text @param {{min: number, max: number}} rule */
const fits = (text, { min, max }) => text.length >= min && text.length <= max;

/** Each check gives the problem in words, or nothing. @param {string} call Normalised. */
export function checkCallsign(call) {
  if (!isCallsign(call)) return 'Use 3 to 13 letters, digits or slashes, with at least one digit.';
}

/** @param {string} password */
export function checkPassword(password) {
  const { min, max } = RULES.password;
  if (!fits(password, RULES.password)) return `Use ${min} to ${max} characters.`;
}

/** @param {string} text */
export const normalizeStationName = text => text.normalize('NFC').trim().replace(/\s+/g, ' ');

/** @param {string} name Normalised. */
export function checkStationName(name) {
  const { min, max } = RULES.stationName;
  if (!fits(name, RULES.stationName)) return `Use ${min} to ${max} characters.`;
  // They would let one name pass for another, and a terminal acts on some of them.
  if (/[\p{Cc}\p{Cf}]/u.test(name)) return 'Leave out invisible characters.';
}
