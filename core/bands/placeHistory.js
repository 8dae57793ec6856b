// Where the receiver has been listening, so that a decode is never credited to a frequency it was not heard on.
import { MODES } from '../modes.js';

/**
 * @typedef {object} Listening
 * @property {import('../modes.js').ModeName} mode
 * @property {number | null} dialHz Null while unknown.
 * @property {boolean} moving The dial is on its way, by CAT or by hand.
 * @property {boolean} demo
 * @property {string} radio Changes when another radio is heard.
 * @property {boolean} reportable The dial is sure enough to be published.
 *
 * @typedef {Listening & { id: number, fromMs: number }} Stay
 *
 * @typedef {object} Stamp
 * @property {number | null} dialHz Null if it is unknown, or if the dial moved and no one dial held the signal.
 * @property {number | null} likelyDialHz The dial that held most of the signal.
 * @property {boolean} moved The dial, the mode or the radio changed during the signal.
 * @property {boolean} demo
 * @property {string} radio
 * @property {boolean} reportable
 * @property {number} stayId Through it, a dial that becomes known later reaches what was heard before.
 */

/** Enough for a knob that is spun through a whole slot and read every half second. */
const MAX_STAYS = 64;
/** The rest of a signal is too little to decode from, so it cannot have been heard anywhere else. */
const SURE_SHARE = 0.75;
/** For a signal from before all that is remembered. @type {Stamp} */
const UNPLACED = {
  dialHz: null,
  likelyDialHz: null,
  moved: true,
  demo: false,
  radio: '',
  reportable: false,
  stayId: 0,
};

/**
 * A dial that was unknown has been where it is now found, unless something says that it moved.
 * @param {Stay[]} history Newest first. @param {Listening} next
 */
export function revealsDial([last, ...older], next) {
  if (!last || last.dialHz !== null || last.moving || last.radio !== next.radio || next.dialHz === null) return false;
  const before = older.find(stay => stay.radio === next.radio && stay.dialHz !== null);
  return !before || before.dialHz === next.dialHz;
}

/** @param {Stay[]} history Newest first. @param {Listening} next @param {number} atMs @returns {Stay[]} */
export function withListening(history, next, atMs) {
  const [last, ...older] = history;
  const { dialHz, reportable } = next;
  const known = revealsDial(history, next) ? [{ ...last, dialHz, reportable }, ...older] : history;
  return [{ ...next, id: atMs, fromMs: last ? atMs : -Infinity }, ...known].slice(0, MAX_STAYS);
}

/**
 * @param {Stay[]} history Newest first. @param {import('../modes.js').ModeName} mode
 * @param {number} slotStartMs On the history's clock.
 * @returns {Stamp}
 */
export function stampOf(history, mode, slotStartMs) {
  const { nominalStartMs, signalMs } = MODES[mode];
  const [startMs, endMs] = [slotStartMs + nominalStartMs, slotStartMs + nominalStartMs + signalMs];
  const spans = history
    .map((stay, index) => ({
      stay,
      ms: Math.min(endMs, history[index - 1]?.fromMs ?? Infinity) - Math.max(startMs, stay.fromMs),
    }))
    .filter(({ ms }) => ms > 0);
  const keyOf = (/** @type {Stay} */ stay) => `${stay.radio} ${stay.mode} ${stay.dialHz} ${stay.moving}`;
  const heldMs = (/** @type {Stay} */ stay) =>
    spans.reduce((sum, other) => sum + (keyOf(other.stay) === keyOf(stay) ? other.ms : 0), 0);
  const stays = spans.map(({ stay }) => stay).sort((a, b) => heldMs(b) - heldMs(a));
  const [main] = stays;
  if (!main) return UNPLACED;
  const moved = stays.some(stay => stay.moving || keyOf(stay) !== keyOf(main));
  return {
    dialHz: heldMs(main) >= SURE_SHARE * signalMs ? main.dialHz : null,
    likelyDialHz: stays.find(stay => stay.dialHz !== null)?.dialHz ?? null,
    moved,
    // A simulated band opens with audio from before it was there.
    demo: stays.some(stay => stay.demo) || history.some(stay => stay.demo && stay.fromMs > startMs),
    radio: main.radio,
    reportable: !moved && stays.every(stay => stay.reportable),
    stayId: main.id,
  };
}
