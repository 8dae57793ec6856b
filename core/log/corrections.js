import { lookupDxcc } from '../dxcc/lookup.js';
import { contradictsBand } from './bandNames.js';
import { UNREAD_PREFIX, withExtras, withoutExtras } from './extras.js';

/** @typedef {import('./record.js').Qso} Qso */

const PLACE_FIELDS = 'COUNTRY COUNTRY_INTL CONT CQZ ITUZ STATE CNTY REGION IOTA'.split(' ');
const OWN_PLACE_FIELDS = 'MY_COUNTRY MY_COUNTRY_INTL MY_DXCC MY_CQ_ZONE MY_ITU_ZONE'.split(' ');

/** @param {string | null} a @param {string | null} b */
function areInSamePlace(a, b) {
  const [first, second] = [lookupDxcc(a ?? ''), lookupDxcc(b ?? '')];
  return first?.id === second?.id && first?.cqZone === second?.cqZone;
}

/** @param {string | null} a @param {string | null} b */
const areInOtherSquares = (a, b) => a !== null && b !== null && !a.startsWith(b) && !b.startsWith(a);

/**
 * Other programs work out fields from the call, the locator and the band. Those that a correction makes untrue go,
 * and so does an unread value that it replaces.
 * @template {Qso} Contact
 * @param {Qso} before @param {Contact} after
 * @returns {Contact}
 */
export function withoutOutdated(before, after) {
  const changed = (/** @type {(keyof Qso)[]} */ ...fields) => fields.some(field => before[field] !== after[field]);
  const moved = changed('call') && !areInSamePlace(before.call, after.call);
  const receivedThere = (before.extra?.BAND_RX?.toLowerCase() ?? before.band) === before.band;
  /** @type {[boolean, string[]][]} */
  const rules = [
    [changed('call'), ['PFX']],
    [moved, PLACE_FIELDS],
    [
      before.stationCall !== null && changed('stationCall') && !areInSamePlace(before.stationCall, after.stationCall),
      OWN_PLACE_FIELDS,
    ],
    [areInOtherSquares(before.grid, after.grid), ['LAT', 'LON', 'DISTANCE']],
    [areInOtherSquares(before.myGrid, after.myGrid), ['MY_LAT', 'MY_LON', 'DISTANCE']],
    [changed('band') && receivedThere, ['BAND_RX', 'FREQ_RX']],
    [changed('grid'), [`${UNREAD_PREFIX}GRIDSQUARE`]],
    [changed('myGrid'), [`${UNREAD_PREFIX}MY_GRIDSQUARE`]],
    [changed('freqHz'), [`${UNREAD_PREFIX}FREQ`]],
    [changed('endMs'), [`${UNREAD_PREFIX}QSO_DATE_OFF`, `${UNREAD_PREFIX}TIME_OFF`]],
  ];
  const outdated = rules.flatMap(([applies, names]) => (applies ? names : []));
  const dxccId = moved ? (lookupDxcc(after.call)?.id ?? null) : after.dxccId;
  return { ...after, dxccId, extra: withoutExtras(after.extra, outdated) };
}

/** For a contact that has no band. A frequency that it has lies outside every band, and is put aside. @template {Qso} Contact @param {Contact} qso @param {string} band @returns {Contact} */
export function withBand(qso, band) {
  if (qso.freqHz === null || !contradictsBand(qso.freqHz, band)) return { ...qso, band };
  return {
    ...qso,
    band,
    freqHz: null,
    extra: withExtras(qso.extra, { [`${UNREAD_PREFIX}FREQ`]: String(qso.freqHz / 1e6) }),
  };
}
