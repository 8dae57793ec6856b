import { MODES } from 'hamdigi-core/modes.js';

/** Enough for a knob that is spun through a whole slot and read every half second. */
const MAX_CHANGES = 64;

/** Remembers when the dial moved, so that a decode is never credited to a frequency it was not heard on. */
export function createDialHistory() {
  /** @type {{ dialHz: number | null, fromMs: number }[]} Newest first. */
  let changes = [];
  return {
    /** @param {number | null} dialHz @param {number} utcMs */
    note(dialHz, utcMs) {
      if (changes[0]?.dialHz === dialHz) return;
      // The first reading after none is no move: the radio was there all along.
      const fromMs = changes.some(change => change.dialHz !== null) ? utcMs : -Infinity;
      changes = [{ dialHz, fromMs }, ...changes].slice(0, MAX_CHANGES);
    },

    /** Null if the dial is unknown, or moved during the slot. @param {{ mode: import('hamdigi-core/modes.js').ModeName, slotStartMs: number }} decode */
    dialOf({ mode, slotStartMs }) {
      const { nominalStartMs, signalMs } = MODES[mode];
      const last = changes.find(({ fromMs }) => fromMs < slotStartMs + nominalStartMs + signalMs);
      return last && last.fromMs <= slotStartMs + nominalStartMs ? last.dialHz : null;
    },
  };
}
