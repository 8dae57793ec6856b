import { bandOf } from '../bands/bands.js';
import { entryForSpot } from '../bands/dialTable.js';
import { DAY_MS, utcFromDigits } from '../log/record.js';
import { MIN_OFFSET_HZ, MODE_NAMES } from '../modes.js';

/**
 * @typedef {object} Spot
 * @property {string} spotter
 * @property {boolean} skimmer
 * @property {string} dxCall
 * @property {number} freqHz
 * @property {string} comment
 * @property {number} timeMs
 * @property {string | null} trailer The spotter's locator, state or zone.
 */

const MONTHS = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');
const CALL = '([A-Z0-9/#-]{3,20})';
const KHZ = String.raw`(\d{1,9}(?:\.\d+)?)`;
/** May follow a prompt that had no line end. The last HHMMZ is the time, since a comment can hold one too. */
const LIVE = new RegExp(String.raw`^(?:\S+ de \S+ [^>]*> ?)?DX de ${CALL}: ?${KHZ} ${CALL} (.*)(\d{4})Z ?(\S*)$`, 'i');
/** A row of the answer to `sh/dx`. */
const LISTED = new RegExp(String.raw`^${KHZ} ${CALL} (\d\d?)-([A-Z]{3})-(\d{4}) (\d{4})Z(.*)<${CALL}>$`, 'i');

/** @param {string} hhmm @param {number} nowMs */
function nearestTime(hhmm, nowMs) {
  const ofDayMs = utcFromDigits('19700101', hhmm);
  return ofDayMs === null ? null : ofDayMs + DAY_MS * Math.round((nowMs - ofDayMs) / DAY_MS);
}

/**
 * @param {{spotter: string, kHz: string, dxCall: string, comment: string, timeMs: number | null, trailer?: string}} parts
 * @returns {Spot | null}
 */
function toSpot({ spotter, kHz, dxCall, comment, timeMs, trailer }) {
  if (timeMs === null) return null;
  return {
    spotter: spotter.toUpperCase().replace(/-#$/, ''),
    skimmer: spotter.endsWith('-#'),
    dxCall: dxCall.toUpperCase(),
    freqHz: Math.round(Number(kHz) * 1000),
    comment: comment.trim(),
    timeMs,
    trailer: trailer || null,
  };
}

/** Columns shift with long calls and users' settings, so a line is read by words. @param {string} line @param {number} nowMs */
export function parseSpot(line, nowMs) {
  const words = line.trim().replace(/\s+/g, ' ');
  const live = LIVE.exec(words);
  if (live) {
    const [, spotter, kHz, dxCall, comment, hhmm, trailer] = live;
    return toSpot({ spotter, kHz, dxCall, comment, timeMs: nearestTime(hhmm, nowMs), trailer });
  }
  const listed = LISTED.exec(words);
  if (!listed) return null;
  const [, kHz, dxCall, day, monthName, year, hhmm, comment, spotter] = listed;
  const month = String(MONTHS.indexOf(monthName.toUpperCase()) + 1);
  const timeMs = utcFromDigits(year + month.padStart(2, '0') + day.padStart(2, '0'), hhmm);
  return toSpot({ spotter, kHz, dxCall, comment, timeMs });
}

/** Where every IARU region has voice and no custom has anything else, in kHz. */
const VOICE_KHZ = [
  [3610, 4000],
  [7125, 7300],
  [14112, 14350],
  [18111, 18168],
  [21151, 21450],
  [24931, 24990],
  [28320, 29000],
];
/** A signal that belongs to no entry of the table is put at least this far into the passband. */
const LOWEST_PLACE_HZ = 1000;
/** On a sideband, a carrier that lay on the dial would be silent. */
const CARRIER_PITCH_HZ = 700;

/** There is no mode field, but skimmers and most people name the mode in the comment. @param {Spot} spot */
const statedModeOf = ({ comment }) => /\b(FT8|FT4|FT2|CW|SSB|USB|LSB|RTTY)\b/i.exec(comment)?.[1].toUpperCase() ?? null;

/** A whole number of kilohertz is a dial, such as an expedition's own. Any other is the signal itself. @param {number} freqHz */
function dialBelow(freqHz) {
  const wholeHz = 1000 * Math.floor(freqHz / 1000);
  const lowerHz = wholeHz - LOWEST_PLACE_HZ;
  return wholeHz === freqHz || bandOf(lowerHz) !== bandOf(freqHz) ? wholeHz : lowerHz;
}

/**
 * @typedef {object} SpotPlace
 * @property {number} dialHz
 * @property {string | null} mode As the log would have it.
 * @property {import('../modes.js').ModeName} [ourMode]
 * @property {number | null} offsetHz
 */

/**
 * Where to listen for a spot. A digital spot may give the dial or the dial plus the audio offset, so one within the
 * passband of a table entry means that entry, unless it names another mode.
 * @param {Spot} spot
 * @param {readonly import('../bands/dialTable.js').BandEntry[]} table
 * @param {string | null} [rigMode] The mode that the radio will be in, if the spot does not change it.
 * @returns {SpotPlace}
 */
export function placeOfSpot(spot, table, rigMode) {
  const { freqHz } = spot;
  const stated = statedModeOf(spot);
  const ours = MODE_NAMES.find(name => name === stated);
  const entry = stated && !ours ? null : entryForSpot(table, freqHz, stated);
  const ourMode = ours ?? entry?.mode;
  if (ourMode) {
    const dialHz = entry?.dialHz ?? dialBelow(freqHz);
    return { dialHz, mode: ourMode, ourMode, offsetHz: freqHz - dialHz >= MIN_OFFSET_HZ ? freqHz - dialHz : null };
  }
  if (stated === 'CW' || stated === 'RTTY') {
    const side = rigMode?.endsWith('USB') ? 1 : rigMode?.endsWith('LSB') ? -1 : 0;
    return { dialHz: freqHz - side * CARRIER_PITCH_HZ, mode: stated, offsetHz: side ? CARRIER_PITCH_HZ : null };
  }
  const isVoice = stated || VOICE_KHZ.some(([low, high]) => freqHz >= 1000 * low && freqHz <= 1000 * high);
  return { dialHz: freqHz, mode: isVoice ? 'SSB' : null, offsetHz: null };
}
