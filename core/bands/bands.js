/**
 * ADIF's band names and edges. They are wider than any country's allocation.
 * @type {readonly [name: string, lowHz: number, highHz: number][]}
 */
const ADIF_BANDS = [
  ['2190m', 135_700, 137_800],
  ['630m', 472_000, 479_000],
  ['560m', 501_000, 504_000],
  ['160m', 1_800_000, 2_000_000],
  ['80m', 3_500_000, 4_000_000],
  ['60m', 5_060_000, 5_450_000],
  ['40m', 7_000_000, 7_300_000],
  ['30m', 10_100_000, 10_150_000],
  ['20m', 14_000_000, 14_350_000],
  ['17m', 18_068_000, 18_168_000],
  ['15m', 21_000_000, 21_450_000],
  ['12m', 24_890_000, 24_990_000],
  ['10m', 28_000_000, 29_700_000],
  ['8m', 40_000_000, 45_000_000],
  ['6m', 50_000_000, 54_000_000],
  ['5m', 54_000_001, 69_900_000],
  ['4m', 70_000_000, 71_000_000],
  ['2m', 144_000_000, 148_000_000],
  ['1.25m', 222_000_000, 225_000_000],
  ['70cm', 420_000_000, 450_000_000],
  ['33cm', 902_000_000, 928_000_000],
  ['23cm', 1_240_000_000, 1_300_000_000],
  ['13cm', 2_300_000_000, 2_450_000_000],
  ['9cm', 3_300_000_000, 3_500_000_000],
  ['6cm', 5_650_000_000, 5_925_000_000],
  ['3cm', 10_000_000_000, 10_500_000_000],
];

/** Where ADIF's edges take in other services, what amateurs have in at least some countries. */
const ALLOCATED = /** @type {Record<string, [number, number] | null>} */ ({
  '60m': [5_250_000, 5_450_000],
  '8m': null,
  '5m': null,
  '4m': [70_000_000, 70_500_000],
});

/** Lowest first. */
export const BAND_NAMES = ADIF_BANDS.map(([name]) => name);

/** @param {number} freqHz */
const bandRowOf = freqHz => ADIF_BANDS.find(([, lowHz, highHz]) => freqHz >= lowHz && freqHz <= highHz);

/** @param {number | null | undefined} freqHz @returns {string | null} The ADIF name, such as `20m`. */
export const bandOf = freqHz => (freqHz == null ? null : (bandRowOf(freqHz)?.[0] ?? null));

/**
 * Whether a whole signal lies in one amateur band of any IARU region. A licence may allow less.
 * @param {number} lowHz @param {number} highHz The signal's edges on the air.
 */
export function isInsideAmateurBand(lowHz, highHz) {
  const row = bandRowOf(lowHz);
  if (!row) return false;
  const edges = row[0] in ALLOCATED ? ALLOCATED[row[0]] : row.slice(1).map(Number);
  return edges !== null && lowHz >= edges[0] && highHz <= edges[1];
}

const VOICE_WIDTH_HZ = 3000;

/** By custom, lower sideband below 10 MHz except on 60 m. @param {number} dialHz @returns {'USB' | 'LSB'} */
export const voiceSidebandOf = dialHz => (dialHz < 10_000_000 && bandOf(dialHz) !== '60m' ? 'LSB' : 'USB');

/**
 * The edges of a voice signal on the air.
 * @param {number} dialHz @param {string | null} [rigMode] The customary sideband is assumed where it is not known.
 * @returns {[lowHz: number, highHz: number]}
 */
export const voiceEdgesHz = (dialHz, rigMode) =>
  (rigMode ?? voiceSidebandOf(dialHz)).endsWith('LSB')
    ? [dialHz - VOICE_WIDTH_HZ, dialHz]
    : [dialHz, dialHz + VOICE_WIDTH_HZ];
