import { BAND_NAMES, bandOf } from '../bands/bands.js';

/** ADIF's names for the bands above our table. */
const HIGHER_BANDS = ['1.25cm', '6mm', '4mm', '2.5mm', '2mm', '1mm', 'submm'];
const NAMES = new Set([...BAND_NAMES, ...HIGHER_BANDS]);
const UNITS = /^(\d+(?:\.\d+)?)(m|mtrs?|meters?|metres?|cms?|mm|mhz)?$/;
/** A band that is named in whole megahertz may begin a little higher: 10.1, 18.068, 24.89. */
const ROUNDINGS_HZ = [0, 100e3, 900e3];
/** ADIF asks for MHz. Only 3500 and 10100 to 10150 are in a band both ways, and far likelier on HF. */
const UNITS_HZ = [1e3, 1e6, 1];

/** @param {string} text In lower case. @returns {string | null} */
function bandNamed(text) {
  const [, number, unit] = UNITS.exec(text.replace(/\s/g, '').replace(',', '.')) ?? [];
  if (!number) return null;
  const lengths = unit ? [unit.replace(/^m[te].*/, 'm').replace('cms', 'cm')] : ['m', 'cm'];
  const byLength = lengths.map(length => (number + length).replace(/^75m$/, '80m')).find(name => NAMES.has(name));
  if (byLength || (unit && unit !== 'mhz')) return byLength ?? null;
  return ROUNDINGS_HZ.map(aboveHz => bandOf(Number(number) * 1e6 + aboveHz)).find(Boolean) ?? null;
}

/** A band that is not in our table, such as 6mm, is contradicted only by a frequency that is. */
export function contradictsBand(/** @type {number} */ freqHz, /** @type {string | null} */ band) {
  const bandOfFreq = bandOf(freqHz);
  return band !== null && bandOfFreq !== band && (bandOfFreq !== null || BAND_NAMES.includes(band));
}

/** @param {string | null} band */
export const isBandName = band => band !== null && NAMES.has(band);

/**
 * Band and frequency as programs and people write them. A proper band name is trusted over the frequency, and a
 * frequency over any other name. The frequency is null if it does not fit the band.
 * @param {string | null} bandText In lower case.
 * @param {string | undefined} freqText
 * @returns {{band: string | null, freqHz: number | null}}
 */
export function readBand(bandText, freqText) {
  const proper = isBandName(bandText) ? bandText : null;
  const number = freqText && /^\d{0,11}[.,]?\d*$/.test(freqText) ? Number(freqText.replace(',', '.')) : 0;
  const statedHz = Math.round(number * 1e6);
  if (proper && bandOf(statedHz) === proper) return { band: proper, freqHz: statedHz };

  const named = proper ?? (bandText && bandNamed(bandText));
  const readings = UNITS_HZ.map(unitHz => Math.round(number * unitHz)).filter(bandOf);
  const freqHz = readings.find(hz => bandOf(hz) === named) ?? (proper ? null : readings[0]);
  if (freqHz) return { band: bandOf(freqHz), freqHz };
  const band = named ?? bandText;
  return { band, freqHz: statedHz > 0 && number < 1e7 && !contradictsBand(statedHz, band) ? statedHz : null };
}
