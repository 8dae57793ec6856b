import { isSameStation } from '../callsign.js';
import { formatReport } from '../messages/fields.js';
import { MessageError, encodeMessage } from '../messages/index.js';
import { parityOf } from '../modes.js';
import { inventStation } from './callbook.js';

/** @import { Message } from '../messages/index.js' */
/** @import { Sending } from './population.js' */
/** @typedef {{ call: string, tries: number, hasReported: boolean, isUser: boolean }} Hound */

export const FOX_CALL = 'ZL9ZZF';
const STREAMS_HZ = [310, 370];
/** The rest of the band keeps above this in the Fox's slots. */
export const FOX_TOP_HZ = 440;
const LOWEST_CALL_HZ = 1000;
const TRIES = 3;

/**
 * A DXpedition in FT8, with two streams and no end of Hounds. Like a real Fox it ignores calls below 1000 Hz.
 * @param {import('./random.js').Random} random
 */
export function createFox(random) {
  /** @type {(Hound | null)[]} Whom each stream has given a report. */
  const working = STREAMS_HZ.map(() => null);
  /** @type {string | null} */
  let queuedCall = null;

  /** @returns {Hound} */
  function nextHound() {
    const call = queuedCall ?? inventStation(random, () => false).myCall;
    const isUser = queuedCall !== null;
    queuedCall = null;
    return { call, tries: 0, hasReported: false, isUser };
  }

  /** @param {number} stream */
  function nextText(stream) {
    const last = working[stream];
    const hound = last && !last.hasReported && last.tries < TRIES ? last : nextHound();
    working[stream] = { ...hound, tries: hound.tries + 1, hasReported: !hound.isUser };
    const report = formatReport(-2 * Math.round(random.between(2, 9)));
    return last?.hasReported
      ? `${last.call} RR73; ${hound.call} <${FOX_CALL}> ${report}`
      : `${hound.call} ${FOX_CALL} ${report}`;
  }

  return {
    /** @param {number} slotStartMs @returns {Sending[]} */
    playSlot(slotStartMs) {
      if (parityOf('FT8', slotStartMs) !== 'even') return [];
      return STREAMS_HZ.flatMap((offsetHz, stream) => {
        // A listener can read the hash only once he has heard the call in full, so one stream never doubles up.
        const last = working[stream];
        const isPlainRoger = stream === 0 && last?.hasReported;
        const text = isPlainRoger ? `${last.call} ${FOX_CALL} RR73` : nextText(stream);
        if (isPlainRoger) working[stream] = null;
        try {
          return [{ message: encodeMessage(text), offsetHz, snrDb: -3, lateMs: 0 }];
        } catch (error) {
          if (!(error instanceof MessageError)) throw error;
          return []; // The user's call cannot be put in a reply.
        }
      });
    },

    /** @param {Message} message @param {number} slotStartMs @param {number} offsetHz */
    hearUser({ call, parts: [{ to, kind }] }, slotStartMs, offsetHz) {
      if (!call || to !== FOX_CALL || parityOf('FT8', slotStartMs) !== 'odd') return;
      const hound = working.find(other => isSameStation(other?.call, call));
      if (hound && kind === 'rReport') hound.hasReported = true;
      else if (!hound && (kind === 'grid' || kind === 'call') && offsetHz > LOWEST_CALL_HZ) queuedCall = call;
    },
  };
}
