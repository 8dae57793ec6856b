// The stations that are calling us, and which of them is next.
import { isSameStation } from '../callsign.js';
import { MODES } from '../modes.js';
import { dueStep } from './attempt.js';

/** @typedef {import('./attempt.js').Attempt} Attempt */
/** @typedef {import('./exchange.js').Heard} Heard */

/** A caller may be missed once, in fading or under another, and still count as calling. */
const WAITING_SLOTS = 3;

/** Each caller keeps his place, so that none moves under a finger. @param {Heard[]} waiting @param {Heard} heard */
export function withCaller(waiting, heard) {
  const callers = waiting.map(other => (isSameStation(other.call, heard.call) ? heard : other));
  return callers.includes(heard) ? callers : [...callers, heard];
}

/** @param {Heard[]} waiting @param {(caller: Heard) => boolean} isGone @returns {Heard[]} The same array if none is. */
export const without = (waiting, isGone) => (waiting.some(isGone) ? waiting.filter(one => !isGone(one)) : waiting);

/** @param {Heard} caller @param {number} slotStartMs */
export const hasGoneQuiet = (caller, slotStartMs) =>
  slotStartMs - caller.slotStartMs > WAITING_SLOTS * MODES[caller.mode].slotMs;

/**
 * Higher goes first, and null never unasked.
 * @param {Attempt | null} known What has passed between us lately. @param {Heard} caller @param {{ repeats?: number }} operator
 */
function standingOf(known, caller, operator) {
  if (!known) return caller.parts.some(({ kind }) => kind === 'rReport') ? null : 1;
  if (known.logged) return dueStep(known, operator) === 'rr73' ? 2 : null;
  // One RR73 finishes a contact that is nearly made. One who has had our replies and calls on may not hear us.
  return known.startMs === null ? 1 : known.step === 'rr73' ? 2 : 0;
}

/**
 * The caller to answer: one whom we owe RR73, then by priority, then the strongest.
 * @param {Heard[]} waiting @param {(caller: Heard) => Attempt | null} findAttempt @param {{ repeats?: number }} operator
 * @returns {Heard | undefined}
 */
export const bestCaller = (waiting, findAttempt, operator) =>
  waiting
    .flatMap(caller => {
      const standing = standingOf(findAttempt(caller), caller, operator);
      return standing === null ? [] : [{ caller, standing, priority: caller.priority ?? 0 }];
    })
    .sort((a, b) => b.standing - a.standing || b.priority - a.priority || b.caller.snrDb - a.caller.snrDb)[0]?.caller;
