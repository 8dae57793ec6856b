// Who was heard in earlier slots, where, and what each is likely to send next.
import { MODES, parityOf } from '../modes.js';
import { packForms } from './priorsCodec.js';
import { CALL_BITS, CQ, TO_ANYONE, TO_HEARD, anyGrid, anySignal, exactEnding, exactly, typeOf } from './traffic.js';

/** @typedef {import('./priorsCodec.js').Form} Form */
/** @typedef {import('./session.js').Slot} Slot */
/** @typedef {Slot & { thirds: import('./priorsCodec.js').Thirds, offsetHz: number, dtSec: number, isCq: boolean, hasGrid: boolean }} Heard */

const MAX_CALLS = 400;
const CALL_LIFE_MS = 15 * 60_000;
const MAX_STATIONS = 200;

/** By slots since a station was heard: the odds that a signal in its place is its own. Few stations change parity. Swept: flat. */
const ODDS_BY_AGE = [0, 0, 40, 0, 15, 0, 8];

/** What a station's next message has in common with its last: all, both calls, or its own call. Counted off the air. */
const SHARE = { all: 0.58, calls: 0.21, sender: 0.21 };
const KEPT_BITS = [
  { share: SHARE.all, firstBit: 0, width: 174 },
  { share: SHARE.calls, firstBit: 0, width: 2 * CALL_BITS },
  { share: SHARE.sender, firstBit: CALL_BITS, width: CALL_BITS },
];

/** How fast the shares of known calls follow the band: the weight of one message. Swept: flat. */
const LEARNING_RATE = 0.01;

/** How far a station strays from turn to turn. @param {Slot['mode']} mode */
const reachIn = mode => ({ reachHz: Math.max(3, MODES[mode].toneSpacingHz / 5), reachSec: 0.1 });

/** @param {Heard} heard */
const isStandard = heard => [1, 2].includes(typeOf(heard.thirds[2]));

/** @param {Heard} heard @param {number | undefined} grid The ending that holds its locator. @returns {Form[]} */
function nextMessages(heard, grid) {
  const [to, from, ending] = [exactly(heard.thirds[0]), exactly(heard.thirds[1]), exactEnding(heard.thirds[2])];
  const repeat = { weight: SHARE.all, thirds: [to, from, ending] };
  if (!isStandard(heard)) return [repeat];
  const type = typeOf(ending.bits);
  const [locator, signal] = [grid === undefined ? anyGrid(type) : exactEnding(grid), anySignal(type)];
  return [
    repeat,
    ...(heard.isCq ? [] : [{ weight: SHARE.calls, thirds: [to, from, signal] }]),
    { weight: 0.3 * SHARE.sender, thirds: [CQ, from, locator] },
    { weight: 0.3 * SHARE.sender, thirds: [TO_HEARD, from, signal] },
    { weight: 0.15 * SHARE.sender, thirds: [TO_HEARD, from, locator] },
    { weight: 0.17 * SHARE.sender, thirds: [TO_ANYONE, from, signal] },
    { weight: 0.08 * SHARE.sender, thirds: [TO_ANYONE, from, locator] },
  ];
}

/**
 * For signals that were heard but not decoded, of which the engine keeps traces.
 * @param {Slot} slot @returns {import('./priorsCodec.js').Sequels}
 */
export const sequelsAt = ({ mode, slotStartMs }) => ({
  slot: Math.round(slotStartMs / MODES[mode].slotMs),
  ...reachIn(mode),
  kinds: ODDS_BY_AGE.flatMap((odds, slotsLater) =>
    odds ? KEPT_BITS.map(({ share, ...bits }) => ({ slotsLater, ...bits, weight: odds * share })) : [],
  ),
});

/** Keeps a map's entries in order of their last use, and its size within bounds. @template K, V @param {Map<K, V>} map @param {K} key @param {V} value @param {number} maxSize */
function setLatest(map, key, value, maxSize) {
  map.delete(key);
  map.set(key, value);
  if (map.size > maxSize) map.delete(/** @type {K} */ (map.keys().next().value));
}

export function createMemory() {
  /** @type {Map<number, { heardMs: number, grid?: number }>} By call field. */
  const calls = new Map();
  /** @type {Map<string, Slot & { words: Uint32Array }>} What each sender may send next, in each parity. */
  const stations = new Map();
  const heardShare = { to: 0.1, from: 0.1 };

  /** @param {'to' | 'from'} role @param {number} call @param {number} heardMs @param {number} [grid] */
  function noteCall(role, call, heardMs, grid) {
    const before = calls.get(call);
    heardShare[role] += LEARNING_RATE * ((before ? 0.9 : 0.01) - heardShare[role]);
    setLatest(calls, call, { heardMs, grid: grid ?? before?.grid }, MAX_CALLS);
  }

  return {
    heardShare,

    /** @param {Heard} heard */
    note(heard) {
      const {
        mode,
        slotStartMs,
        thirds: [to, from, ending],
      } = heard;
      if (isStandard(heard)) {
        if (!heard.isCq) noteCall('to', to, slotStartMs);
        noteCall('from', from, slotStartMs, heard.hasGrid ? ending : undefined);
      }
      const place = { offsetHz: heard.offsetHz, dtSec: heard.dtSec, ...reachIn(mode) };
      const forms = nextMessages(heard, calls.get(from)?.grid).map(({ weight, thirds }) => ({ weight, thirds, place }));
      setLatest(
        stations,
        `${parityOf(mode, slotStartMs)}/${from}`,
        { mode, slotStartMs, words: packForms(forms) },
        MAX_STATIONS,
      );
    },

    /** The weight of each call field heard lately. @param {Slot} slot */
    callsAt({ slotStartMs }) {
      /** @type {Map<number, number>} */
      const weights = new Map();
      calls.forEach(({ heardMs }, call) => {
        const ageMs = Math.abs(slotStartMs - heardMs);
        if (ageMs < CALL_LIFE_MS) weights.set(call, 1 / (ageMs + 60_000));
      });
      return weights;
    },

    /** @param {Slot} slot @returns {import('./priorsCodec.js').PackedForms[]} */
    formsAt: ({ mode, slotStartMs }) =>
      [...stations.values()]
        .filter(station => station.mode === mode)
        .map(({ words, slotStartMs: heardMs }) => ({
          words,
          scale: ODDS_BY_AGE[Math.round((slotStartMs - heardMs) / MODES[mode].slotMs)],
        }))
        .filter(forms => forms.scale > 0),
  };
}
