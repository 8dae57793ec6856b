import { normalizeCallsign } from '../callsign.js';
import { ENTITIES, PAGES } from './countries.generated.js';

/**
 * @typedef {object} DxccEntity
 * @property {number} id ADIF's number.
 * @property {string} name
 * @property {string} continent
 * @property {number} cqZone
 * @property {number} lat Degrees north.
 * @property {number} lon Degrees east.
 */

/** Suffixes that say how a station operates, and not where. */
const NO_PLACE = new Set(['P', 'M', 'A', 'R', 'B', 'J', 'QRP', 'QRPP', 'LH', 'LT', 'LGT', 'FF', 'FD', 'YL']);
const AT_SEA_OR_IN_THE_AIR = new Set(['MM', 'AM']);
const US_CALL = /^([KNW]|A[A-L])/;

/** @param {number} id @returns {DxccEntity | null} */
export function dxccById(id) {
  if (!ENTITIES[id]) return null;
  const [name, continent, cqZone, lat, lon] = ENTITIES[id];
  return { id, name, continent, cqZone, lat, lon };
}

/** A page is indexed when it is first needed, so that starting the app builds no index of 28 000 entries. @type {Map<string, Map<string, string>>} */
const indexes = new Map();

/** @param {string} name */
function indexPage(name) {
  const index = new Map();
  for (const group of PAGES[name].split(';')) {
    const [place, ...rests] = group.split(' ');
    for (const rest of rests) index.set(rest, place);
  }
  indexes.set(name, index);
  return index;
}

/** @param {'' | '='} mark @param {string} key @returns {DxccEntity | null} */
function findEntry(mark, key) {
  const name = key.slice(0, 2);
  const entry = PAGES[name] && (indexes.get(name) ?? indexPage(name)).get(mark + key.slice(2));
  if (!entry) return null;
  const [id, cqZone] = entry.split(',');
  const entity = dxccById(Number(id));
  return entity && { ...entity, cqZone: Number(cqZone) };
}

/** @param {string} call @returns {DxccEntity | null} */
function findLongestPrefix(call) {
  // Guantanamo Bay has the KG4 calls with two more letters; the others are in the fourth US district.
  if (call.startsWith('KG4') && call.length !== 3 && call.length !== 5) return findLongestPrefix('W4');
  for (let length = call.length; length > 0; length--) {
    const entity = findEntry('', call.slice(0, length));
    if (entity) return entity;
  }
  return null;
}

/** @param {string} first @param {string} second @returns {DxccEntity | null} */
function findPlace(first, second) {
  if (/^\d$/.test(second)) {
    const moved = US_CALL.test(first) ? `W${second}` : first.replace(/\d(?=\D*$)/, second);
    return findLongestPrefix(moved) ?? findLongestPrefix(first);
  }
  const [shorter, longer] = second.length < first.length ? [second, first] : [first, second];
  return findLongestPrefix(shorter) ?? findLongestPrefix(longer);
}

/**
 * Where a call is: by the list of exact calls, then by the part that names a place, then by the longest prefix.
 * @param {string} text
 * @returns {DxccEntity | null} With the call's own CQ zone. Null for an unknown prefix, a ship or an aircraft.
 */
export function lookupDxcc(text) {
  const call = normalizeCallsign(text);
  if (!/^[A-Z0-9/]{1,32}$/.test(call)) return null;
  const exact = findEntry('=', call);
  if (exact) return exact;

  const [first, ...suffixes] = call.split('/');
  if (suffixes.some(suffix => AT_SEA_OR_IN_THE_AIR.has(suffix))) return null;
  const places = suffixes.filter(suffix => !NO_PLACE.has(suffix));
  return (
    findEntry('=', [first, ...places].join('/')) ??
    (places.length ? findPlace(first, places[0]) : findLongestPrefix(first))
  );
}
