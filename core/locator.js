import { toOnAirText, toPlainUpperCase } from './callsign.js';

const LOCATOR = /^[A-R]{2}[0-9]{2}([A-X]{2})?$/;

/** @param {string} text */
export const normalizeLocator = text => toPlainUpperCase(text.trim());

/** RR73 has the shape of a square in the Arctic Ocean, but it is a sign-off. @param {string} locator Normalised. */
export const isLocator = locator => LOCATOR.test(locator) && locator !== 'RR73';

/**
 * The middle of a 4- or 6-character Maidenhead square, in degrees north and east.
 * @param {string} locator Normalised.
 * @returns {{ lat: number, lon: number } | null}
 */
export function locatorToLatLon(locator) {
  if (!isLocator(locator)) return null;
  const letter = (/** @type {number} */ index) => locator.charCodeAt(index) - 65;
  /** In squares from the south-west corner of the world; axis 0 runs east and 1 north. @param {number} axis */
  const squares = axis =>
    10 * letter(axis) + Number(locator[2 + axis]) + (locator.length === 6 ? (letter(4 + axis) + 0.5) / 24 : 0.5);
  return { lat: squares(1) - 90, lon: 2 * squares(0) - 180 };
}

/** A typed locator. One of 8 or 10 characters is cut to the 6 that are used. @param {string} text */
export function parseLocator(text) {
  const locator = toOnAirText(text).replace(/^(\w{6})\d\d([A-X]{2})?$/, '$1');
  return isLocator(locator) ? locator : null;
}
