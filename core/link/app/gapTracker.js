import { RESEND_WINDOW_MS } from '../timing.js';

/** A longer jump in the numbers is a new beginning, and not worth asking for. */
const LONGEST_GAP = 200;
const MAX_REQUEST = 64;
const LOSS_WINDOW_MS = 30_000;

/** Follows the sequence numbers of audio packets: which to ask for again, and how many stayed lost. */
export function createGapTracker() {
  /** @type {number | null} */
  let highest = null;
  /** @type {Map<number, { missedMs: number, askedMs: number }>} */
  const missing = new Map();
  /** @type {{ startMs: number, heard: number, lost: number }[]} One for each second. */
  let counts = [];

  /** @param {number} nowMs */
  function countAt(nowMs) {
    if (!counts.length || nowMs - counts[counts.length - 1].startMs >= 1000) {
      counts = [...counts.filter(c => nowMs - c.startMs < LOSS_WINDOW_MS), { startMs: nowMs, heard: 0, lost: 0 }];
    }
    return counts[counts.length - 1];
  }

  return {
    /** @param {number} sequence @param {number} nowMs @returns {boolean} False for a repeat. */
    heard(sequence, nowMs) {
      if (highest === null || Math.abs(sequence - highest) > LONGEST_GAP) {
        missing.clear();
        highest = sequence;
      } else if (sequence > highest) {
        while (++highest < sequence) missing.set(highest, { missedMs: nowMs, askedMs: -Infinity });
      } else if (!missing.delete(sequence)) return false;
      countAt(nowMs).heard++;
      return true;
    },

    restart() {
      highest = null;
    },

    /** Gives up on old gaps, and returns the numbers to ask for now. @param {number} nowMs @param {number} retryMs */
    due(nowMs, retryMs) {
      const sequences = [];
      for (const [sequence, gap] of missing) {
        if (nowMs - gap.missedMs > RESEND_WINDOW_MS) {
          missing.delete(sequence);
          countAt(nowMs).lost++;
        } else if (nowMs - gap.askedMs >= retryMs && sequences.length < MAX_REQUEST) {
          gap.askedMs = nowMs;
          sequences.push(sequence);
        }
      }
      return sequences;
    },

    lossPercent() {
      const lost = counts.reduce((sum, count) => sum + count.lost, 0);
      const heard = counts.reduce((sum, count) => sum + count.heard, 0);
      return lost && (100 * lost) / (lost + heard);
    },
  };
}
