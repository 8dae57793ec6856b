import { DEPTHS } from './engine.js';

/** @import { Depth } from './engine.js' */

/** One slow slot may be a hiccup. */
const SLOW_SLOTS = 2;
const QUICK_SLOTS = 8;
/** Each depth costs up to about this many times the one below. */
const STEP_COST = 4;

/** Lowers the depth on a device that keeps running late, and raises it again when there is time to spare. */
export function createDepthGovernor() {
  let ceiling = DEPTHS.length - 1;
  let slowSlots = 0;
  let quickSlots = 0;

  return {
    depthFor: (/** @type {Depth} */ wanted) => DEPTHS[Math.min(ceiling, DEPTHS.indexOf(wanted))],

    /** @param {Depth} depth @param {number} load The time that a search took, over the time that it had. */
    note(depth, load) {
      slowSlots = load > 1 ? slowSlots + 1 : 0;
      quickSlots = load < 1 / STEP_COST ? quickSlots + 1 : 0;
      if (slowSlots === SLOW_SLOTS) ceiling = Math.max(0, DEPTHS.indexOf(depth) - 1);
      else if (quickSlots === QUICK_SLOTS) ceiling = Math.min(DEPTHS.length - 1, ceiling + 1);
      else return;
      slowSlots = quickSlots = 0;
    },
  };
}
