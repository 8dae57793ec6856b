const MIN_DIAL_HZ = 1_800_000;
const MAX_DIAL_HZ = 450_000_000;

/** The zeros of the digit sets that phone keypads give: Arabic, Persian, Devanagari, Bengali, Thai, full-width. */
const ZEROS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0xff10];

/** Turns any keypad's digits and decimal sign into ASCII. @param {string} text */
export const toAsciiNumber = text =>
  text
    .trim()
    .replace(/[,\u066b\u060c\uff0c\uff0e\u3002]/g, '.')
    .replace(/[^ -~]/g, character => {
      const code = character.charCodeAt(0);
      const zero = ZEROS.find(candidate => code >= candidate && code <= candidate + 9);
      return zero === undefined ? character : String(code - zero);
    });

/** A typed number of megahertz, in any range. @param {string} text @returns {number | null} Hertz. */
export function parseMhz(text) {
  const match = /^(\d{1,6})(?:\.(\d{0,6}))?$/.exec(toAsciiNumber(text));
  return match && Number(match[1] + (match[2] ?? '').padEnd(6, '0'));
}

/** @param {number} freqHz */
export const isDialInRange = freqHz => freqHz >= MIN_DIAL_HZ && freqHz <= MAX_DIAL_HZ;

/**
 * A dial frequency as people type it or a radio shows it: `14.074`, `14,074 MHz`, `14074`, `14.074.000`, `14 074 000`.
 * The range is narrow enough for the size of a number to tell its unit.
 * @param {string} text
 * @returns {{dialHz: number, error?: undefined} | {dialHz?: undefined, error: 'notAFrequency' | 'outOfRange'}}
 */
export function parseDial(text) {
  const number = toAsciiNumber(text).replace(/\s|[km]?hz$/gi, '');
  const match = /^(\d{1,9})(?:\.(\d{0,6})|\.(\d{3})\.(\d{0,3}))?$/.exec(number);
  if (!match) return { error: 'notAFrequency' };
  const [, whole, ...decimals] = match;
  const dialHz = [6, 3, 0]
    .map(power => Math.round(Number(`${whole}.${decimals.join('')}e${power}`)))
    .find(isDialInRange);
  return dialHz ? { dialHz } : { error: 'outOfRange' };
}

/** Megahertz with three decimals, or as many as it takes: `14.074`, `7.0475`. @param {number} freqHz */
export const formatMhz = freqHz => (freqHz / 1e6).toFixed(6).replace(/0{1,3}$/, '');
