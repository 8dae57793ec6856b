import { MODE_NAMES } from '../modes.js';
import { bandOf } from './bands.js';

/** @import { ModeName } from "../modes.js" */
/** @typedef {{mode: ModeName, dialHz: number}} UserEntry As stored in the settings. */
/** @typedef {UserEntry & {band: string | null, userAdded: boolean, isMain: boolean, isDxpedition?: boolean}} BandEntry */

/**
 * Customary dial frequencies in kHz, a band to a row, the main one of each mode first. They are those that WSJT-X
 * lists for FT8 and FT4, and Decodium and MSHV for FT2. On HF the second FT8 dial is for DXpeditions.
 * They are habits, not permissions.
 * @type {Partial<Record<ModeName, number[]>>[]}
 */
const CUSTOMARY_KHZ = [
  { FT8: [1840], FT4: [1840], FT2: [1843] },
  { FT8: [3573, 3567], FT4: [3575, 3568], FT2: [3578, 3568] },
  { FT8: [5357], FT4: [5357], FT2: [5360] },
  { FT8: [7074, 7056], FT4: [7047.5], FT2: [7052, 7062] },
  { FT8: [10136, 10131], FT4: [10140], FT2: [10144] },
  { FT8: [14074, 14090], FT4: [14080], FT2: [14084] },
  { FT8: [18100, 18095], FT4: [18104], FT2: [18108] },
  { FT8: [21074, 21091], FT4: [21140], FT2: [21144] },
  { FT8: [24915, 24911], FT4: [24919], FT2: [24923] },
  { FT8: [28074, 28091], FT4: [28180], FT2: [28184] },
  { FT8: [50313, 50323], FT4: [50318], FT2: [50316, 50320] },
  { FT8: [70154], FT4: [70159], FT2: [70157, 70159] },
  { FT8: [144174], FT4: [144170], FT2: [144177] },
  { FT8: [222174], FT2: [222177] },
  { FT8: [432174], FT4: [432170], FT2: [432177, 432170] },
];

/** How far above a dial frequency its signals lie. */
const PASSBAND_HZ = 3000;

/** @type {BandEntry[]} */
const CUSTOMARY = CUSTOMARY_KHZ.flatMap(row =>
  MODE_NAMES.flatMap(mode =>
    (row[mode] ?? []).map((khz, index) => ({
      band: bandOf(khz * 1000),
      mode,
      dialHz: khz * 1000,
      userAdded: false,
      isMain: index === 0,
      isDxpedition: mode === 'FT8' && index > 0 && khz < 30_000,
    })),
  ),
);

/** @param {UserEntry} a @param {UserEntry} b */
export const isSameEntry = (a, b) => a.mode === b.mode && a.dialHz === b.dialHz;

/** The customary entries and the user's own, lowest first. @param {readonly UserEntry[]} [userEntries] @returns {BandEntry[]} */
export const dialTable = (userEntries = []) =>
  [
    ...CUSTOMARY,
    ...userEntries.map(({ mode, dialHz }) => ({ band: bandOf(dialHz), mode, dialHz, userAdded: true, isMain: false })),
  ].sort((a, b) => a.dialHz - b.dialHz);

/**
 * Where to go for `mode` on the band of `dialHz`: nowhere else if that is already an entry for the mode.
 * @param {readonly BandEntry[]} table @param {ModeName} mode @param {number} dialHz
 * @returns {BandEntry | null}
 */
export function entryForMode(table, mode, dialHz) {
  const band = bandOf(dialHz);
  const entries = table.filter(entry => band !== null && entry.band === band && entry.mode === mode);
  return entries.find(entry => entry.dialHz === dialHz) ?? entries.find(entry => entry.isMain) ?? entries[0] ?? null;
}

/**
 * The entry whose passband holds a spotted frequency. Where passbands overlap, one in `preferredMode` wins, and
 * then the nearest.
 * @param {readonly BandEntry[]} table @param {number} freqHz @param {string | null} [preferredMode]
 * @returns {BandEntry | null}
 */
export function entryForSpot(table, freqHz, preferredMode) {
  const entries = table
    .filter(({ dialHz }) => freqHz >= dialHz && freqHz <= dialHz + PASSBAND_HZ)
    .sort((a, b) => b.dialHz - a.dialHz);
  return entries.find(entry => entry.mode === preferredMode) ?? entries[0] ?? null;
}
