import { MODES } from '../modes.js';

/** @import { ModeName } from '../modes.js' */

/**
 * Which audio to search for which signals. Times count from the slot's start.
 * @typedef {object} Search
 * @property {number} fromMs
 * @property {number} toMs In live use, the search runs when the audio has come this far.
 * @property {number} [minDtSec] With `maxDtSec`, in place of the mode's usual range.
 * @property {number} [maxDtSec]
 * @property {boolean} [priorityOnly]
 * @property {boolean} [reachesBack] Some of what it finds belongs to the slot before.
 */

/** A search can miss a signal on its very edge, so neighbours share this much. */
const SEAM_SYMBOLS = 2;

/** @param {ModeName} mode @param {number} dtSec */
export const signalEndMs = (mode, dtSec) => MODES[mode].nominalStartMs + 1000 * dtSec + MODES[mode].signalMs;

/**
 * Finds the signals that end in a slot, wherever they start. It looks back and not ahead: signals that the audio's end
 * cuts off cannot be decoded and subtracted, and strong ones are then misread as others.
 * @param {ModeName} mode @returns {Search}
 */
export function anyStartSearch(mode) {
  const { slotMs, toneSpacingHz, nominalStartMs } = MODES[mode];
  const maxDtSec = (slotMs - signalEndMs(mode, 0)) / 1000;
  const minDtSec = maxDtSec - slotMs / 1000 - SEAM_SYMBOLS / toneSpacingHz;
  return { fromMs: nominalStartMs + 1000 * minDtSec, toMs: slotMs, minDtSec, maxDtSec, reachesBack: true };
}

/**
 * For finding the time, which is wanted soon: it also takes signals whose last fifth is still to come.
 * @param {ModeName} mode @returns {Search}
 */
export function sweepSearch(mode) {
  const search = anyStartSearch(mode);
  return { ...search, maxDtSec: (search.maxDtSec ?? 0) + MODES[mode].signalMs / 5000 };
}

/** One search for everything in a slot. Many FT2 stations ignore the slots. @param {ModeName} mode @returns {Search} */
export const wholeSearch = mode => (mode === 'FT2' ? anyStartSearch(mode) : { fromMs: 0, toMs: MODES[mode].slotMs });

/**
 * In live use the whole search is split. `main` runs when nearly every signal is complete and there is still time to
 * answer. `rest` then subtracts those and looks for what lay outside it; in FT4 nothing does.
 * @type {Record<ModeName, {main: Search, rest: Search | null}>}
 */
export const LIVE_SEARCHES = {
  FT8: {
    main: { ...wholeSearch('FT8'), toMs: 14200 },
    rest: { ...wholeSearch('FT8'), minDtSec: 1, maxDtSec: 3.5 },
  },
  FT4: { main: { ...wholeSearch('FT4'), toMs: 6600 }, rest: null },
  FT2: { main: { fromMs: -550, toMs: 3300, minDtSec: -1, maxDtSec: 0.75 }, rest: wholeSearch('FT2') },
};

/** Every signal ends in sync symbols, which the decoder can spare; this pays for the audio's way to us. */
const PARTNER_LEAD_MS = 40;

/** A quick look at one offset, as the signal there ends. @param {ModeName} mode @param {number} dtSec @returns {Search} */
export const partnerSearch = (mode, dtSec) => ({
  ...wholeSearch(mode),
  toMs: signalEndMs(mode, dtSec) - PARTNER_LEAD_MS,
  ...(mode === 'FT2' && { maxDtSec: Math.max(0, dtSec) + 0.3 }),
  priorityOnly: true,
});

/** With less audio than this in a slot, no signal in it can be decoded. @param {ModeName} mode */
export const leastUsefulMs = mode => MODES[mode].signalMs / 3;
