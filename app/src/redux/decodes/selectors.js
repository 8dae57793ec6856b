import { createSelector } from '@reduxjs/toolkit';
import { isSameStation } from 'hamdigi-core/callsign.js';
import { selectConnection } from '../connection/selectors';
import { selectMyCall } from '../operator/selectors';

/** @typedef {import('../store').RootState} RootState */
/** @typedef {import('./slice').HeardDecode} HeardDecode */
/** @typedef {{ kind: 'decode', key: string, decode: HeardDecode, isCq: boolean, forMe: boolean }} DecodeListRow */
/** @typedef {{ kind: 'slot', key: string, slot: import('./slice').Slot }} SlotListRow */

/** A quiet band is worth a hint only once both parities have been heard out. */
const QUIET_SLOTS = 3;

export const selectSlots = (/** @type {RootState} */ state) => state.decodes.slots;
export const selectFilter = (/** @type {RootState} */ state) => state.decodes.filter;
const selectIsBandQuiet = (/** @type {RootState} */ state) => state.decodes.emptySlots >= QUIET_SLOTS;
/** The depth in use, while the device is too slow for the chosen one. */
export const selectCutDepth = (/** @type {RootState} */ { decodes: { lastEnd } }) =>
  lastEnd?.depthCut ? lastEnd.depth : null;

/** Messages for me lead their slot, so that they stay in view on a busy band. Memoised for each slot. */
const rowsOfSlot = createSelector(
  [
    (/** @type {import('./slice').Slot} */ slot) => slot,
    (_, /** @type {string} */ filter) => filter,
    (_, __, /** @type {string} */ myCall) => myCall,
  ],
  /** @returns {(DecodeListRow | SlotListRow)[]} */
  (slot, filter, myCall) => {
    const rows = slot.decodes
      .map(decode => ({
        kind: /** @type {const} */ ('decode'),
        key: decode.id,
        decode,
        isCq: decode.parts[0]?.kind === 'cq',
        forMe: decode.parts.some(part => isSameStation(part.to, myCall)),
      }))
      .filter(({ isCq, forMe }) => filter === 'all' || forMe || (filter === 'cq' && isCq))
      .sort((a, b) => Number(b.forMe) - Number(a.forMe));
    if (rows.length === 0 && !slot.gapEndMs) return [];
    return [{ kind: 'slot', key: `${slot.mode}-${slot.startMs}`, slot }, ...rows];
  },
);

/** @type {(state: RootState) => (DecodeListRow | SlotListRow)[]} */
export const selectListRows = createSelector([selectSlots, selectFilter, selectMyCall], (slots, filter, myCall) =>
  slots.flatMap(slot => rowsOfSlot(slot, filter, myCall)),
);

/** Why the list has no rows. Each reason has its own remedy. */
export function selectEmptyReason(/** @type {RootState} */ state) {
  const { type, conn, audio } = selectConnection(state);
  if (selectSlots(state).length > 0) return 'filtered';
  if (!type) return 'idle';
  if (conn !== 'receiving') return type === 'lan' ? 'noAudio' : 'connecting';
  if (audio === 'silent') return 'silent';
  return selectIsBandQuiet(state) ? 'quiet' : 'listening';
}
