import { MODES, parityOf, slotStartOf } from '../modes.js';

/** The code shrugs off a missing fifth of the signal at the price of a decibel or two. Beyond that, waiting is better. */
const LATE_FRACTION = 0.2;

/** How far into its slot a transmission may still begin. @param {import('../modes.js').ModeName} mode */
const lateStartLimitMs = mode => Math.round(MODES[mode].txStartMs + LATE_FRACTION * MODES[mode].signalMs);

/**
 * The start of the first slot of our parity in which we can still send. It may be the one that is running.
 * @param {import('../modes.js').ModeName} mode @param {import('../modes.js').Parity} parity @param {number} utcMs
 */
export function nextTurnMs(mode, parity, utcMs) {
  const startMs = slotStartOf(mode, utcMs - lateStartLimitMs(mode)) + MODES[mode].slotMs;
  return parityOf(mode, startMs) === parity ? startMs : startMs + MODES[mode].slotMs;
}
