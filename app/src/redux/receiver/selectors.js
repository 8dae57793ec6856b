import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectSequencer } from '../contact/selectors';
import { selectMode, selectRxOffsetHz } from '../modem/selectors';
import { selectMyCall } from '../operator/selectors';
import { selectSettings } from '../settings/selectors';

/** @typedef {import('../store').RootState} RootState */

/** A station that we have given up would only tempt the decoder into false decodes. */
function selectPartnerCall(/** @type {RootState} */ state) {
  const { attempt } = selectSequencer(state);
  return attempt && attempt.state !== 'abandoned' ? attempt.dxCall : null;
}

/** What the decoder should do and expect. @type {(state: RootState) => import('hamdigi-core/receiver/receiver.js').ReceiverSettings} */
export const selectReceiverSettings = createSelector(
  [selectMode, state => selectSettings(state).depth, selectMyCall, selectPartnerCall, selectRxOffsetHz],
  (mode, depth, myCall, dxCall, rxHz) => ({ mode, depth, hints: { myCall: myCall || null, dxCall, rxHz } }),
  // The default would keep a result for every call and offset of the night.
  { memoize: lruMemoize },
);
