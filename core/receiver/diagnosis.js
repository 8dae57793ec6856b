import { MODES, MODE_NAMES } from '../modes.js';
import { gradeOffset } from '../sntp/clockQuality.js';
import { SAMPLES_PER_MS } from './engine.js';
import { sweepSearch } from './searches.js';
import { createTimeVotes } from './timeVotes.js';

/** @import { ModeName } from '../modes.js' */
/** @import { Search } from './searches.js' */
/** @import { Timeline } from './timeline.js' */
/** @import { Vote } from './timeVotes.js' */

/**
 * Why nothing is decoded.
 * - `silent`, `faint`, `clipped`: the audio's level.
 * - `clock`: there are signals of our mode, outside their slots.
 * - `mode`: there are signals of `heardMode`.
 * - `quiet`: the audio is good, and holds no signal of any mode at any time.
 * @typedef {{cause: 'silent' | 'faint' | 'clipped' | 'clock' | 'quiet'} | {cause: 'mode', heardMode: ModeName}} WhyEmpty
 */

/**
 * @typedef {object} Findings
 * @property {number | null} clockErrorMs How far our clock is ahead of the band's, to 0.1 s. Null if it is right or
 *   the stations do not agree.
 * @property {WhyEmpty | null} whyEmpty From the third slot in a row without a decode.
 */

/** A search of one slot's length for signals that begin at any time. @typedef {{mode: ModeName, position: number, search: Search}} Sweep */

/** @type {Findings} */
export const NO_FINDINGS = { clockErrorMs: null, whyEmpty: null };

/** A receiver's own noise is well above this, about -80 dB, at any usable level. */
export const SILENT_RMS = 1e-4;
/** Up to -60 dB it may be the sound card's own noise. */
const FAINT_RMS = 1e-3;
/** Of the level readings. A crash of static clips one or two. */
const CLIPPED_SHARE = 0.25;

/** Both parities have then been heard out. */
const EMPTY_SLOTS = 3;
/** The pause between rounds of sweeps on a band that stays empty. It is odd, so that the parities take turns. */
const LONG_PAUSE_SLOTS = 9;
/** Fewer signals of another mode may be strays. */
const OTHER_MODE_STATIONS = 2;
/** An error that has been reported stands down to here, so that it does not come and go. */
const SETTLED_MS = 300;
/** As a share of a slot. Sweeps end this much short of whole slots after listening began, so that two are over within two. */
const SWEEP_LEAD = 1 / 15;

/**
 * Finds the time from the band, and says why slots are empty. The ordinary searches miss a signal that is far from its
 * slot, so they can confirm the clock but not correct it. That takes a sweep, and none is made while the clock is known.
 * @param {ModeName} mode @param {Timeline} timeline Must hold audio already.
 */
export function createDiagnosis(mode, timeline) {
  const slotSamples = MODES[mode].slotMs * SAMPLES_PER_MS;
  const needsSweeps = mode !== 'FT2'; // Its ordinary search takes every start.
  const ordinary = createTimeVotes(mode, timeline);
  const swept = needsSweeps ? createTimeVotes(mode, timeline) : ordinary;
  let sweepCount = 0;
  let sweepEnd = timeline.head() + Math.round((1 - SWEEP_LEAD) * slotSamples);
  let [isConfirmed, hasNewVotes] = [false, false];
  /** @type {number | null} */
  let clockErrorMs = null;

  let emptySlots = 0;
  /** The modes that the present round has yet to sweep. @type {ModeName[]} */
  let round = [];
  /** The count of empty slots at which a sweep last found each mode. @type {Map<ModeName, number>} */
  const foundAt = new Map();
  /** Of the last slots, since the radio is mute in those in which it transmits. The newest is still being measured. */
  let levels = [{ rms: 0, readings: 0, clipped: 0 }];
  /** @type {WhyEmpty | null} */
  let whyEmpty = null;

  const isOff = (/** @type {number} */ errorMs) =>
    gradeOffset(errorMs) !== 'good' || (clockErrorMs !== null && Math.abs(errorMs) > SETTLED_MS);

  function judgeClock() {
    hasNewVotes = false;
    const ordinaryMs = ordinary.consensusMs();
    isConfirmed = ordinaryMs !== null && !isOff(ordinaryMs);
    if (isConfirmed && needsSweeps) swept.clear();
    // A first sweep has only part of most signals, and those that it can read are the latest.
    const errorMs = isConfirmed ? null : swept.consensusMs(sweepCount === 1 ? 2 : 1);
    clockErrorMs = errorMs !== null && isOff(errorMs) ? 100 * Math.round(errorMs / 100) : null;
  }

  /** @returns {WhyEmpty} */
  function explain() {
    const rms = Math.max(...levels.map(level => level.rms));
    const isFound = (/** @type {ModeName} */ name) =>
      emptySlots - (foundAt.get(name) ?? -Infinity) < 2 * LONG_PAUSE_SLOTS;
    const heardMode = MODE_NAMES.find(name => name !== mode && isFound(name));
    if (rms <= SILENT_RMS) return { cause: 'silent' };
    if (heardMode && clockErrorMs === null) return { cause: 'mode', heardMode };
    if (isFound(mode)) return { cause: 'clock' };
    if (levels.some(level => level.clipped > CLIPPED_SHARE * level.readings)) return { cause: 'clipped' };
    return { cause: rms <= FAINT_RMS ? 'faint' : 'quiet' };
  }

  function startOver() {
    emptySlots = 0;
    round = [];
    foundAt.clear();
    whyEmpty = null;
  }

  /** @param {ModeName} name @param {number} end @returns {Sweep} */
  const sweepOf = (name, end) => ({
    mode: name,
    position: end - MODES[name].slotMs * SAMPLES_PER_MS,
    search: sweepSearch(name),
  });

  return {
    /** @returns {Findings} */
    findings() {
      if (hasNewVotes) judgeClock();
      return { clockErrorMs, whyEmpty };
    },

    /** The dial has moved, so the empty slots so far say nothing. */
    startOver,

    clockWasSet() {
      judgeClock();
      if (whyEmpty?.cause === 'clock' && clockErrorMs === null) startOver();
    },

    /** @param {{rms: number, clipped: boolean}} reading */
    noteLevel({ rms, clipped }) {
      const level = levels[levels.length - 1];
      level.rms = Math.max(level.rms, rms);
      level.readings++;
      if (clipped) level.clipped++;
    },

    /** An ordinary search has decoded something. @param {Vote | null} vote */
    noteDecode(vote) {
      startOver();
      if (!vote) return;
      ordinary.add(vote);
      hasNewVotes = true;
    },

    /** @param {number} decodeCount */
    noteSlotEnd(decodeCount) {
      levels = [...levels.slice(-2), { rms: 0, readings: 0, clipped: 0 }];
      if (decodeCount > 0) return;
      emptySlots++;
      const pauseSlots = emptySlots < LONG_PAUSE_SLOTS ? EMPTY_SLOTS : LONG_PAUSE_SLOTS;
      if (emptySlots % pauseSlots === 0) round = MODE_NAMES.filter(name => name !== mode || needsSweeps);
      if (emptySlots >= EMPTY_SLOTS && round.length === 0) whyEmpty = explain();
    },

    /** The sweep to run now, if any. @param {boolean} isClockKnown @returns {Sweep | null} */
    takeSweep(isClockKnown) {
      const head = timeline.head();
      const next = round.shift();
      if (next) return sweepOf(next, head);
      if (head < sweepEnd) return null;
      const end = head - sweepEnd < slotSamples ? sweepEnd : head;
      sweepEnd = end + slotSamples;
      return needsSweeps && !isClockKnown && !isConfirmed ? sweepOf(mode, end) : null;
    },

    /** @param {Sweep} sweep @param {Vote[]} votes What it found. */
    noteSweep(sweep, votes) {
      if (sweep.mode === mode) {
        sweepCount++;
        votes.forEach(swept.add);
        if (votes.some(vote => isOff(swept.errorMsOf(vote)))) foundAt.set(mode, emptySlots);
        // Older votes for our clock must not outlast this news, which a changed delay in the audio can bring.
        if (isConfirmed && isOff(swept.consensusMs() ?? 0)) ordinary.clear();
        judgeClock();
      } else if (votes.length >= OTHER_MODE_STATIONS) foundAt.set(sweep.mode, emptySlots);
      if (emptySlots >= EMPTY_SLOTS && round.length === 0) whyEmpty = explain();
    },
  };
}
