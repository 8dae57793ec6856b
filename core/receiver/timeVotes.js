import { MODES } from '../modes.js';
import { SAMPLES_PER_MS } from './engine.js';

/** @import { ModeName } from '../modes.js' */
/** @import { Timeline } from './timeline.js' */

/**
 * A station that was heard. `position` is where its slot would have begun, had its DT been zero.
 * @typedef {{call: string, offsetHz: number, position: number}} Vote
 */

/**
 * How many stations, and what share of all, must lie within `spreadMs` of one time. In ft8_lib's recordings 64 % or more
 * of a full slot's stations lie within 0.3 s of its median. Many FT2 stations ignore the slots, and by chance eight of
 * ten such agree less than once in 100,000.
 * @type {Record<ModeName, {stations: number, share: number, spreadMs: number}>}
 */
const QUORUM = {
  FT8: { stations: 4, share: 0.51, spreadMs: 300 },
  FT4: { stations: 4, share: 0.51, spreadMs: 250 },
  FT2: { stations: 8, share: 0.75, spreadMs: 150 },
};
/** From a sender's program to ours. Where the recorder's clock was right, the median DT of a slot is 0.06 to 0.28 s. */
const AUDIO_DELAY_MS = 100;
const MAX_VOTES = 32;
/** In this time a sound card that is 100 ppm fast moves a position by 0.12 s. */
const VOTE_LIFE_MS = 20 * 60_000;

/** @param {number[]} values */
const medianOf = values => values.sort((a, b) => a - b)[values.length >> 1];

/**
 * What the stations on the band say that the time is. Votes are kept by position, so they stay true when the clock is set.
 * @param {ModeName} mode @param {Timeline} timeline
 */
export function createTimeVotes(mode, timeline) {
  const { slotMs, txStartMs, nominalStartMs, widthHz } = MODES[mode];
  const { stations, share, spreadMs } = QUORUM[mode];
  const punctualDtMs = txStartMs - nominalStartMs + AUDIO_DELAY_MS;
  /** @type {Vote[]} */
  let votes = [];

  /** To the nearest slot. @param {number} ms */
  const wrap = ms => ms - slotMs * Math.round(ms / slotMs);
  const errorMsOf = (/** @type {Vote} */ vote) => wrap(timeline.utcOf(vote.position) - punctualDtMs);

  return {
    /** How far our clock is ahead of one station's. */
    errorMsOf,

    /**
     * A station has one vote, and so has a frequency: a signal that is misread gives a new call each time.
     * @param {Vote} vote
     */
    add(vote) {
      const isOther = (/** @type {Vote} */ { call, offsetHz }) =>
        call !== vote.call && Math.abs(offsetHz - vote.offsetHz) > widthHz / 4;
      votes = votes.filter(isOther).slice(1 - MAX_VOTES);
      votes.push(vote);
    },

    clear: () => void (votes = []),

    /**
     * How far our clock is ahead of the band's, within half a slot. Null unless enough stations agree.
     * @param {number} [caution] Asks for this many times the usual number.
     */
    consensusMs(caution = 1) {
      votes = votes.filter(vote => timeline.head() - vote.position < VOTE_LIFE_MS * SAMPLES_PER_MS);
      const errorsMs = votes.map(errorMsOf);
      const near = (/** @type {number} */ centreMs) =>
        errorsMs.map(errorMs => centreMs + wrap(errorMs - centreMs)).filter(ms => Math.abs(ms - centreMs) <= spreadMs);
      const agreeing = errorsMs.map(near).reduce((most, group) => (group.length > most.length ? group : most), []);
      return agreeing.length >= Math.max(caution * stations, share * votes.length) ? wrap(medianOf(agreeing)) : null;
    },
  };
}
