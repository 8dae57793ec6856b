import { MODES, slotStartOf } from '../modes.js';
import { SAMPLES_PER_MS } from './engine.js';
import { LIVE_SEARCHES, leastUsefulMs, partnerSearch, wholeSearch } from './searches.js';
import { HELD_MS } from './timeline.js';

/** @import { ModeName } from '../modes.js' */
/** @import { Search } from './searches.js' */
/** @import { Timeline } from './timeline.js' */

/**
 * @typedef {object} OpenSlot
 * @property {number} startMs
 * @property {number | null} position Fixed by the slot's first search.
 * @property {boolean} partnerSought
 * @property {number | null} searchedMs How much audio the main search had; null until it has run.
 */

/** @typedef {{kind: 'partner' | 'main' | 'rest', slotStartMs: number, position: number, search: Search, missingMs: number}} Task */

/** When audio stops, a slot is searched as it is after this long. */
const MAIN_PATIENCE_MS = 1000;
/** Its second search waits longer, since a stalled link often delivers everything in the end. */
const REST_PATIENCE_MS = 5000;
/** This much audio, arriving after the main search, is worth searching the whole slot again. */
const REPAIR_MS = 100;
/** The main search waits for a late partner up to here, before the slot's end, so as not to hold up the look for him. */
const LATEST_MAIN_MS = 200;

/**
 * Says which search is due. It follows the audio, not the clock: a slow link delays decodes but loses none.
 * @param {ModeName} mode @param {Timeline} timeline Must hold audio already.
 */
export function createSchedule(mode, timeline) {
  const { slotMs } = MODES[mode];
  const { main, rest } = LIVE_SEARCHES[mode];
  const headMs = () => timeline.utcOf(timeline.head());
  /** @type {OpenSlot[]} */
  let slots = [];
  /** @type {{fromMs: number, toMs: number} | null} */
  let gap = null;
  let nextStartMs = slotStartOf(mode, headMs() - 1);
  /** What we missed before listening began is no gap. */
  let firstStartMs = nextStartMs;
  let anchorMs = timeline.anchorMs();
  let searchedPosition = -Infinity;

  const positionOf = (/** @type {OpenSlot} */ slot) => slot.position ?? timeline.positionOf(slot.startMs);
  const filledMs = (/** @type {OpenSlot} */ slot, /** @type {number} */ toMs) =>
    timeline.filledMs(positionOf(slot), positionOf(slot) + toMs * SAMPLES_PER_MS);
  const ageMs = (/** @type {OpenSlot} */ slot) => (timeline.head() - positionOf(slot)) / SAMPLES_PER_MS;
  const close = (/** @type {OpenSlot} */ slot) => (slots = slots.filter(other => other !== slot));

  /** @param {number} fromMs @param {number} toMs */
  function noteGap(fromMs, toMs) {
    if (toMs > firstStartMs + slotMs)
      gap = { fromMs: Math.min(gap?.fromMs ?? fromMs, fromMs), toMs: Math.max(gap?.toMs ?? toMs, toMs) };
  }

  function openSlots() {
    if (Math.abs(timeline.anchorMs() - anchorMs) > slotMs / 2) {
      // The clock has stepped. No audio is missing, but the slots that were planned are the wrong ones.
      slots = slots.filter(slot => slot.position !== null);
      const unsearchedMs = timeline.utcOf(searchedPosition) + slotMs / 2;
      firstStartMs = nextStartMs = Math.max(slotStartOf(mode, headMs()), slotStartOf(mode, unsearchedMs) + slotMs);
    }
    anchorMs = timeline.anchorMs();

    for (const slot of slots.filter(each => ageMs(each) > HELD_MS)) {
      if (slot.searchedMs === null) noteGap(slot.startMs, slot.startMs + slotMs);
      close(slot);
    }
    const oldestHeldMs = slotStartOf(mode, headMs() - HELD_MS) + slotMs;
    if (nextStartMs < oldestHeldMs) noteGap(nextStartMs, oldestHeldMs);
    for (nextStartMs = Math.max(nextStartMs, oldestHeldMs); nextStartMs < headMs(); nextStartMs += slotMs) {
      slots.push({ startMs: nextStartMs, position: null, partnerSought: false, searchedMs: null });
    }
  }

  /** @param {Task['kind']} kind @param {OpenSlot} slot @param {Search} search @returns {Task} */
  function taskFor(kind, slot, search) {
    slot.position = positionOf(slot);
    searchedPosition = Math.max(searchedPosition, slot.position);
    const missingMs = Math.round(main.toMs - filledMs(slot, main.toMs));
    return { kind, slotStartMs: slot.startMs, position: slot.position, search, missingMs };
  }

  /** @param {OpenSlot} slot @param {number} stalledMs @param {number | null} partnerDtSec */
  function firstTask(slot, stalledMs, partnerDtSec) {
    const partner = partnerDtSec === null || slot.partnerSought ? null : partnerSearch(mode, partnerDtSec);
    const waitsForPartner = partner && partner.toMs <= slotMs - LATEST_MAIN_MS;
    const mainMs = waitsForPartner ? Math.max(main.toMs, partner.toMs) : main.toMs;
    const reachedMs = ageMs(slot) + (stalledMs >= MAIN_PATIENCE_MS ? stalledMs : 0);
    if (slot.searchedMs === null && reachedMs >= mainMs) {
      // The main search takes the partner's offset first in any case.
      slot.partnerSought = !partner || partner.toMs <= mainMs;
      slot.searchedMs = filledMs(slot, main.toMs);
      if (slot.searchedMs >= leastUsefulMs(mode)) return taskFor('main', slot, { ...main, toMs: mainMs });
      noteGap(slot.startMs, slot.startMs + slotMs);
    } else if (partner && ageMs(slot) >= partner.toMs) {
      slot.partnerSought = true;
      if (filledMs(slot, partner.toMs) >= leastUsefulMs(mode)) return taskFor('partner', slot, partner);
    }
    return null;
  }

  /** @param {OpenSlot} slot @param {number} stalledMs */
  function lastTask(slot, stalledMs) {
    const whole = wholeSearch(mode);
    const reachedMs = ageMs(slot) + (stalledMs >= REST_PATIENCE_MS ? stalledMs : 0);
    if (slot.searchedMs === null || reachedMs < whole.toMs) return null;
    close(slot);
    if (filledMs(slot, whole.toMs) < leastUsefulMs(mode)) return null;
    const search = filledMs(slot, main.toMs) >= slot.searchedMs + REPAIR_MS ? whole : rest;
    return search && taskFor('rest', slot, search);
  }

  return {
    /**
     * The search to run now, if any. Each is given once.
     * @param {number} stalledMs How long ago the last audio came.
     * @param {number | null} partnerDtSec Null outside a contact.
     */
    takeTask(stalledMs, partnerDtSec) {
      openSlots();
      for (const slot of slots) {
        const task = firstTask(slot, stalledMs, partnerDtSec) ?? lastTask(slot, stalledMs);
        if (task) return task;
      }
      return null;
    },

    /** The slots that were passed over since the last call. */
    takeGap() {
      const taken = gap;
      gap = null;
      return taken;
    },
  };
}
