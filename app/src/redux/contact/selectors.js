import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isSameStation } from 'hamdigi-core/callsign.js';
import { MODES } from 'hamdigi-core/modes.js';
import { dueMessage, messagesOf, stepSequencer } from 'hamdigi-core/sequencer/sequencer.js';
import { nextTurnMs } from 'hamdigi-core/sequencer/turns.js';
import { selectMyPark } from '../log/park';
import { selectMode, selectTxOffsetHz } from '../modem/selectors';
import { selectMyCall, selectMyGrid } from '../operator/selectors';
import { selectSentSlotMs } from '../ptt/selectors';
import { selectSettings } from '../settings/selectors';
import { selectTravelMs } from '../transmit/selectors';

/** @typedef {import('../store').RootState} RootState */
/** @typedef {import('hamdigi-core/sequencer/messages.js').Due} Due */

export const selectSequencer = (/** @type {RootState} */ state) => state.contact.sequencer;
/** Armed: the sequencer will send by itself. */
export const selectIsArmed = (/** @type {RootState} */ state) => selectSequencer(state).armed;
export const selectContactNews = (/** @type {RootState} */ state) => state.contact.news;
/** Only FT8 has Foxes. */
export const selectIsHound = (/** @type {RootState} */ state) => state.contact.isHound && selectMode(state) === 'FT8';

/** Our own side of a contact. @type {(state: RootState) => import('hamdigi-core/sequencer/messages.js').Operator} */
export const selectOperator = createSelector(
  [selectMyCall, selectMyGrid, selectTxOffsetHz, state => selectSettings(state).repeats, selectIsHound, selectMyPark],
  (myCall, myGrid, txOffsetHz, repeats, hound, park) => ({ myCall, myGrid, txOffsetHz, repeats, hound, park }),
  { memoize: lruMemoize },
);

/** The sequencer keeps each decode as it was given. */
export const selectWaitingCallers = createSelector(
  [state => selectSequencer(state).waiting, state => selectSequencer(state).attempt],
  (waiting, attempt) =>
    /** @type {import('../decodes/slice').HeardDecode[]} */ (waiting).filter(
      ({ call }) => !attempt?.step || attempt.state === 'abandoned' || !isSameStation(call, attempt.dxCall),
    ),
);

/** What goes out in our next slot; null while disarmed or only listening. @type {(state: RootState) => Due | null} */
export const selectDue = createSelector([selectSequencer, selectOperator], dueMessage);

/** What would go out next after `event`. @param {RootState} state @param {import('./slice').SequencerEvent} event */
export const selectDueAfter = (state, event) =>
  dueMessage(stepSequencer(selectSequencer(state), event, selectOperator(state)), selectOperator(state));

/** What goes out next, or would after Enable TX. @type {(state: RootState) => Due | null} */
export const selectNextMessage = createSelector([selectSequencer, selectOperator], (sequencer, operator) =>
  dueMessage(stepSequencer(sequencer, { type: 'enable' }, operator), operator),
);

/** @type {(state: RootState) => ReturnType<typeof messagesOf>} */
export const selectMessages = createSelector([selectSequencer, selectOperator], messagesOf);

/** The start of the first slot that a message handed over now could still use. @param {RootState} state @param {number} utcMs */
export const selectReachableSlotMs = (state, utcMs) =>
  nextTurnMs(selectMode(state), selectSequencer(state).parity, utcMs + selectTravelMs(state));

/** The start of the slot in which we send next. @param {RootState} state @param {number} utcMs */
export function selectNextSlotMs(state, utcMs) {
  const slotMs = selectReachableSlotMs(state, utcMs);
  return slotMs === selectSentSlotMs(state) ? slotMs + 2 * MODES[selectMode(state)].slotMs : slotMs;
}
