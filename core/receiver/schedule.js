import { RESEND_WINDOW_MS } from '../link/timing.js';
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
 * @property {number | null} endedMs How much the whole slot had when the audio passed its end; null until then.
 */

/** @typedef {{kind: 'partner' | 'main' | 'rest', slotStartMs: number, position: number, search: Search, missingMs: number}} Task */

/** When audio stops, a slot is searched as it is after this long. */
const PATIENCE_MS = 1000;
/** A hole this long is never filled. A shorter one may be, for as long again after it. */
const LASTING_HOLE_MS = RESEND_WINDOW_MS;
/** This much audio, arriving after a search, is worth searching the whole slot again. */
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
  let seenHead = timeline.head();
  /** The positions of the last hole that was reported. */
  let hole = { from: 0, to: 0 };

  const positionOf = (/** @type {OpenSlot} */ slot) => slot.position ?? timeline.positionOf(slot.startMs);
  const filledMs = (/** @type {OpenSlot} */ slot, /** @type {number} */ toMs) =>
    timeline.filledMs(positionOf(slot), positionOf(slot) + toMs * SAMPLES_PER_MS);
  const ageMs = (/** @type {OpenSlot} */ slot) => (timeline.head() - positionOf(slot)) / SAMPLES_PER_MS;

  /** @param {number} fromMs @param {number} toMs */
  function noteGap(fromMs, toMs) {
    gap = { fromMs: Math.min(gap?.fromMs ?? fromMs, fromMs), toMs: Math.max(gap?.toMs ?? toMs, toMs) };
  }

  /** @param {OpenSlot} slot */
  function close(slot) {
    slots = slots.filter(other => other !== slot);
    const isInHole = positionOf(slot) < hole.to && positionOf(slot) + slotMs * SAMPLES_PER_MS > hole.from;
    if (slot.searchedMs === null && slot.startMs > firstStartMs && !isInHole)
      noteGap(slot.startMs, slot.startMs + slotMs);
  }

  function findHole() {
    const [from, head] = [seenHead, timeline.head()];
    seenHead = head;
    const missingMs = (head - from) / SAMPLES_PER_MS - timeline.filledMs(from, head);
    if (missingMs < LASTING_HOLE_MS) return;
    hole = { from, to: from + missingMs * SAMPLES_PER_MS };
    noteGap(timeline.utcOf(hole.from), timeline.utcOf(hole.to));
  }

  function openSlots() {
    if (Math.abs(timeline.anchorMs() - anchorMs) > slotMs / 2) {
      // The clock has stepped. No audio is missing, but the slots that were planned are the wrong ones.
      slots = slots.filter(slot => slot.position !== null);
      const unsearchedMs = timeline.utcOf(searchedPosition) + slotMs / 2;
      firstStartMs = nextStartMs = Math.max(slotStartOf(mode, headMs()), slotStartOf(mode, unsearchedMs) + slotMs);
    }
    anchorMs = timeline.anchorMs();

    while (slots.length > 0 && ageMs(slots[0]) > HELD_MS) close(slots[0]);
    nextStartMs = Math.max(nextStartMs, slotStartOf(mode, headMs() - HELD_MS) + slotMs);
    for (; nextStartMs < headMs(); nextStartMs += slotMs) {
      slots.push({ startMs: nextStartMs, position: null, partnerSought: false, searchedMs: null, endedMs: null });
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
    const reachedMs = ageMs(slot) + (stalledMs >= PATIENCE_MS ? stalledMs : 0);
    if (slot.searchedMs === null && reachedMs >= mainMs) {
      if (filledMs(slot, main.toMs) < leastUsefulMs(mode)) return null;
      // The main search takes the partner's offset first in any case.
      slot.partnerSought = !partner || partner.toMs <= mainMs;
      slot.searchedMs = filledMs(slot, main.toMs);
      return taskFor('main', slot, { ...main, toMs: mainMs });
    }
    if (partner && ageMs(slot) >= partner.toMs) {
      slot.partnerSought = true;
      if (filledMs(slot, partner.toMs) >= leastUsefulMs(mode)) return taskFor('partner', slot, partner);
    }
    return null;
  }

  /** However long the audio stalls, a slot stays open until it has passed the slot's end. @param {OpenSlot} slot */
  function lastTask(slot) {
    if (ageMs(slot) < slotMs) return null;
    const heardMs = filledMs(slot, slotMs);
    const isFinal = heardMs > slotMs - REPAIR_MS || ageMs(slot) >= slotMs + 2 * LASTING_HOLE_MS;
    if (isFinal) close(slot);
    if (slot.searchedMs === null) return null;
    if (slot.endedMs !== null) {
      return isFinal && heardMs >= slot.endedMs + REPAIR_MS ? taskFor('rest', slot, wholeSearch(mode)) : null;
    }
    slot.endedMs = heardMs;
    const search = filledMs(slot, main.toMs) >= slot.searchedMs + REPAIR_MS ? wholeSearch(mode) : rest;
    return search && taskFor('rest', slot, search);
  }

  return {
    /** Call it whenever audio has been placed. */
    follow() {
      findHole();
      openSlots();
    },

    /**
     * The search to run now, if any. Each is given once.
     * @param {number} stalledMs How long ago the last audio came.
     * @param {number | null} partnerDtSec Null outside a contact.
     */
    takeTask(stalledMs, partnerDtSec) {
      for (const slot of slots) {
        const task = firstTask(slot, stalledMs, partnerDtSec) ?? lastTask(slot);
        if (task) return task;
      }
      return null;
    },

    /** The time that was passed over since the last call. */
    takeGap() {
      const taken = gap;
      gap = null;
      return taken;
    },
  };
}
