import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { byRank, isCq } from 'hamdigi-core/activity/rank.js';
import { RECENT_MS } from 'hamdigi-core/activity/roster.js';
import { positionOf } from 'hamdigi-core/activity/whereabouts.js';
import { isSameStation } from 'hamdigi-core/callsign.js';
import { selectIsSessionOpen } from '../connection/selectors';
import { selectSequencer } from '../contact/selectors';
import { selectLastEndMs, selectSlots } from '../decodes/selectors';

/** @typedef {import('../store').RootState} RootState */
/** @typedef {import('../decodes/slice').HeardDecode} HeardDecode */
/** @typedef {import('../decodes/slice').Slot} Slot */

/**
 * A `decode` stands under the heading of its `slot`. A `line` of the conversation and a wanted `station` have none.
 * @typedef {{ key: string } & ({ kind: 'slot', slot: Slot } | { kind: 'decode' | 'line' | 'station', decode: HeardDecode }
 *   | { kind: 'sent', sent: import('./slice').Sent } | { kind: 'vacant' })} ListRow
 */

const LATEST_ONLY = { memoize: lruMemoize };

export const selectFilter = (/** @type {RootState} */ state) => state.activity.filter;
const selectPartnerCall = (/** @type {RootState} */ state) => selectSequencer(state).attempt?.dxCall ?? null;

/** Memoised for each slot. */
const rowsOfSlot = createSelector(
  [(/** @type {Slot} */ slot) => slot, (_, /** @type {boolean} */ isCqOnly) => isCqOnly],
  /** @returns {ListRow[]} */
  (slot, isCqOnly) => {
    const decodes = slot.decodes.filter(decode => !isCqOnly || isCq(decode) || decode.rank === 'toMe').sort(byRank);
    if (decodes.length === 0 && !slot.gapEndMs) return [];
    const rows = decodes.map(decode => ({ kind: /** @type {const} */ ('decode'), key: decode.id, decode }));
    return [{ kind: 'slot', key: `${slot.mode}-${slot.startMs}`, slot }, ...rows];
  },
);

const selectSlotRows = createSelector(
  [selectSlots, state => selectFilter(state) === 'cq'],
  (slots, isCqOnly) => slots.flatMap(slot => rowsOfSlot(slot, isCqOnly)),
  LATEST_ONLY,
);

const selectWantedRows = createSelector(
  [(/** @type {RootState} */ state) => state.activity.roster],
  /** @returns {ListRow[]} */
  roster =>
    roster.map((decode, place) =>
      decode ? { kind: 'station', key: `${decode.call}`, decode } : { kind: 'vacant', key: `${place}` },
    ),
);

/** Memoised for each slot. */
const linesOfSlot = createSelector(
  [(/** @type {Slot} */ slot) => slot, (_, /** @type {string | null} */ dxCall) => dxCall],
  (slot, dxCall) =>
    slot.decodes.filter(({ rank, call }) => rank === 'toMe' || rank === 'partner' || isSameStation(call, dxCall)),
);

/** What we sent, what was sent to us, and all that a partner sent to anyone. */
const selectConversationRows = createSelector(
  [selectSlots, selectPartnerCall, (/** @type {RootState} */ state) => state.activity.sent],
  /** @returns {ListRow[]} */
  (slots, dxCall, sent) =>
    /** @type {(HeardDecode | import('./slice').Sent)[]} */ ([
      ...slots.flatMap(slot => linesOfSlot(slot, dxCall)),
      ...sent,
    ])
      .sort((a, b) => b.slotStartMs - a.slotStartMs)
      .map(line =>
        'parts' in line
          ? { kind: 'line', key: line.id, decode: line }
          : { kind: 'sent', key: `${line.slotStartMs}`, sent: line },
      ),
  LATEST_ONLY,
);

const ROWS = { all: selectSlotRows, cq: selectSlotRows, wanted: selectWantedRows, me: selectConversationRows };

/** @type {(state: RootState) => ListRow[]} */
export const selectListRows = state => ROWS[selectFilter(state)](state);

/** What one station has sent, newest first. @type {(state: RootState, call: string) => HeardDecode[]} */
export const selectMessagesFrom = createSelector(
  [selectSlots, (_, /** @type {string} */ call) => call],
  (slots, call) => slots.flatMap(({ decodes }) => decodes.filter(decode => isSameStation(decode.call, call))),
  LATEST_ONLY,
);

/** For the map: the stations of the last two minutes whose squares are known, and the partner. */
export const selectStationsHeard = createSelector(
  [selectSlots, selectLastEndMs, selectIsSessionOpen, state => selectSequencer(state).attempt],
  (slots, lastMs, isOpen, attempt) => {
    const recent = isOpen ? slots.filter(({ startMs }) => Math.abs((lastMs ?? startMs) - startMs) < RECENT_MS) : [];
    /** @type {Map<string, boolean>} */
    const squares = new Map();
    for (const { knownGrid, isWanted } of recent.flatMap(slot => slot.decodes))
      if (knownGrid) squares.set(knownGrid, isWanted || Boolean(squares.get(knownGrid)));
    return {
      heard: [...squares].flatMap(([grid, isWanted]) => {
        const position = positionOf({ call: null, grid });
        return position ? [{ ...position, isWanted }] : [];
      }),
      partner: attempt && positionOf({ call: attempt.dxCall, grid: attempt.dxGrid }),
    };
  },
  LATEST_ONLY,
);
