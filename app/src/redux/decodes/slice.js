import { createSlice, original } from '@reduxjs/toolkit';
import { HELD_MS } from 'hamdigi-core/receiver/timeline.js';
import { sessionStarted } from '../connection/slice';
import { placeChanged } from '../place/slice';

/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */
/** @typedef {import('hamdigi-core/receiver/receiver.js').ReceiverEvent} ReceiverEvent */
/** @typedef {Omit<Extract<ReceiverEvent, { type: 'slotEnded' }>, 'type'>} SlotEnd */
/** @typedef {import('hamdigi-core/modes.js').ModeName} ModeName */

/**
 * `knownGrid` may be from an earlier message of the same station.
 * @typedef {{ knownGrid: string | null, entity: string | null, rank: import('hamdigi-core/activity/rank.js').Rank, priority: number, isWanted: boolean }} Appraisal
 * @typedef {import('hamdigi-core/decoding/session.js').Decode & import('hamdigi-core/bands/placeHistory.js').Stamp & Appraisal} HeardDecode
 * @typedef {{ mode: ModeName, startMs: number, decodes: HeardDecode[], gapEndMs?: number }} Slot A run of slots that were missed has `gapEndMs`.
 */

/** A quarter of an hour of FT8. Older decodes are of no use for calling, and the list stays light. */
const MAX_SLOTS = 60;

const initialState = {
  /** Newest first. */
  slots: /** @type {Slot[]} */ ([]),
  lastEnd: /** @type {SlotEnd | null} */ (null),
};

/**
 * A slot goes on top, or below those that overtook it. One that is older than any audio that the receiver holds has not
 * been overtaken: the clock was set back, and sorting by time would bury all that is heard from now on.
 * @param {Slot[]} slots @param {Slot} slot
 */
function withSlot(slots, slot) {
  const others = slots.filter(({ mode, startMs }) => mode !== slot.mode || startMs !== slot.startMs);
  const endMs = slot.gapEndMs ?? slot.startMs;
  const place = others.findIndex(({ startMs }) => startMs <= slot.startMs || startMs > endMs + HELD_MS);
  others.splice(place < 0 ? others.length : place, 0, slot);
  return others.slice(0, MAX_SLOTS);
}

const slice = createSlice({
  name: 'decodes',
  initialState,
  reducers: {
    decodesHeard(state, /** @type {Action<{ decodes: HeardDecode[] }>} */ { payload }) {
      for (const decode of payload.decodes) {
        const { mode, slotStartMs: startMs } = decode;
        const slot = state.slots.find(other => other.startMs === startMs && other.mode === mode && !other.gapEndMs);
        if (slot) slot.decodes.push(decode);
        else state.slots = withSlot(state.slots, { mode, startMs, decodes: [decode] });
      }
    },
    slotEnded(state, /** @type {Action<SlotEnd>} */ { payload }) {
      state.lastEnd = payload;
    },
    slotsMissed(state, /** @type {Action<{ mode: ModeName, fromMs: number, toMs: number }>} */ { payload }) {
      state.slots = withSlot(state.slots, {
        mode: payload.mode,
        startMs: payload.fromMs,
        decodes: [],
        gapEndMs: payload.toMs,
      });
    },
  },
  extraReducers: builder =>
    builder
      .addCase(placeChanged, (state, { payload: { listening, revealed } }) => {
        if (revealed === null) return;
        const { dialHz } = listening;
        const reveal = (/** @type {HeardDecode} */ decode) =>
          decode.stayId === revealed && !decode.moved && !decode.dialHz
            ? { ...decode, dialHz, likelyDialHz: dialHz }
            : decode;
        state.slots = (original(state.slots) ?? []).map(slot =>
          slot.decodes.some(({ stayId }) => stayId === revealed)
            ? { ...slot, decodes: slot.decodes.map(reveal) }
            : slot,
        );
      })
      // A made-up station must never be tapped on a real radio, so demo decodes do not outlive their session.
      .addCase(sessionStarted, (state, { payload: type }) => ({
        ...initialState,
        slots: type === 'demo' ? [] : state.slots.filter(slot => !slot.decodes.some(decode => decode.demo)),
      })),
});

export const { decodesHeard, slotEnded, slotsMissed } = slice.actions;
export default slice.reducer;
