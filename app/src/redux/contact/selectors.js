import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isLocator } from 'hamdigi-core/locator.js';
import { dueMessage, messagesOf, stepSequencer } from 'hamdigi-core/sequencer/sequencer.js';
import { selectIsDemo, selectSource } from '../connection/selectors';
import { selectSettings } from '../settings/selectors';
import { selectRxOffsetHz, selectTxOffsetHz } from '../tuning/selectors';

/** @typedef {import('../store').RootState} RootState */
/** @typedef {import('hamdigi-core/sequencer/sequencer.js').Due} Due */

/** For a newcomer who has skipped to the demo. The prefix G9 is not issued to amateurs. */
const DEMO_STATION = { call: 'G9ZZA', grid: 'IO91' };

export const selectSequencer = (/** @type {RootState} */ state) => state.contact.sequencer;
export const selectPlace = (/** @type {RootState} */ state) => state.contact.place;

/** The call that we sign, or empty. */
export const selectMyCall = (/** @type {RootState} */ state) =>
  selectSettings(state).callsign || (selectIsDemo(state) ? DEMO_STATION.call : '');

/** The antenna's locator, which through a relay is not the operator's own. */
function selectMyGrid(/** @type {RootState} */ state) {
  const antenna = selectSource(state)?.grid ?? '';
  if (isLocator(antenna)) return antenna;
  return selectSettings(state).locator || (selectIsDemo(state) ? DEMO_STATION.grid : null);
}

/** @type {(state: RootState) => import('hamdigi-core/sequencer/sequencer.js').Station} */
export const selectStation = createSelector(
  [selectMyCall, selectMyGrid, selectTxOffsetHz],
  (myCall, myGrid, txOffsetHz) => ({ myCall, myGrid, txOffsetHz }),
);

/** The sequencer keeps each decode as it was given. */
export const selectWaitingCallers = (/** @type {RootState} */ state) =>
  /** @type {import('../decodes/slice').HeardDecode[]} */ (selectSequencer(state).waiting);

/** What goes out in our next slot; null while disarmed or only listening. @type {(state: RootState) => Due | null} */
export const selectDue = createSelector([selectSequencer, selectStation], dueMessage);

/** What goes out next, or would after Enable TX. @type {(state: RootState) => Due | null} */
export const selectNextMessage = createSelector([selectSequencer, selectStation], (sequencer, station) =>
  dueMessage(stepSequencer(sequencer, { type: 'enable' }, station), station),
);

/** @type {(state: RootState) => ReturnType<typeof messagesOf>} */
export const selectMessages = createSelector([selectSequencer, selectStation], messagesOf);

/** A station that we have given up would only tempt the decoder into false decodes. */
function selectPartnerCall(/** @type {RootState} */ state) {
  const { attempt } = selectSequencer(state);
  return attempt && attempt.state !== 'abandoned' ? attempt.dxCall : null;
}

/** What the decoder should expect. @type {(state: RootState) => { myCall: string | null, dxCall: string | null, rxHz: number }} */
export const selectHints = createSelector(
  [selectMyCall, selectPartnerCall, selectRxOffsetHz],
  (myCall, dxCall, rxHz) => ({
    myCall: myCall || null,
    dxCall,
    rxHz,
  }),
  // The default would keep a result for every call and offset of the night.
  { memoize: lruMemoize },
);
