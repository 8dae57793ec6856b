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

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

/**
 * The short path: its length, and its bearing at the start in whole degrees from north.
 * @param {{ lat: number, lon: number }} from @param {{ lat: number, lon: number }} to
 */
export function pathBetween(from, to) {
  const [a, b, east] = [from.lat * RADIANS, to.lat * RADIANS, (to.lon - from.lon) * RADIANS];
  const x = Math.cos(a) * Math.sin(b) - Math.sin(a) * Math.cos(b) * Math.cos(east);
  const y = Math.cos(b) * Math.sin(east);
  const z = Math.sin(a) * Math.sin(b) + Math.cos(a) * Math.cos(b) * Math.cos(east);
  return {
    km: Math.round(EARTH_RADIUS_KM * Math.atan2(Math.hypot(x, y), z)),
    bearingDeg: (Math.round(Math.atan2(y, x) / RADIANS) + 360) % 360,
  };
}
