import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectBandErrorMs, selectClockOffsetMs, selectIsClockKnown } from '../clock/selectors';
import { selectAudioVerdict, selectIsReceiving } from '../connection/selectors';
import { selectSequencer } from '../contact/selectors';
import { selectIsVoice, selectMode, selectRxOffsetHz } from '../modem/selectors';
import { selectMyCall } from '../operator/selectors';
import { selectTransmission } from '../ptt/selectors';
import { selectDialHz, selectRigObstacle } from '../rig/selectors';
import { selectSettings } from '../settings/selectors';

/** @typedef {import('../store').RootState} RootState */

/** A station that we have given up would only tempt the decoder into false decodes. */
function selectPartnerCall(/** @type {RootState} */ state) {
  const { attempt } = selectSequencer(state);
  return attempt && attempt.state !== 'abandoned' ? attempt.dxCall : null;
}

const selectHints = createSelector(
  [selectMyCall, selectPartnerCall, selectRxOffsetHz],
  (myCall, dxCall, rxHz) => ({ myCall: myCall || null, dxCall, rxHz }),
  // The default would keep a result for every call and offset of the night.
  { memoize: lruMemoize },
);

/** What the decoder should do and expect. @type {(state: RootState) => import('hamdigi-core/receiver/receiver.js').ReceiverSettings} */
export const selectReceiverSettings = createSelector(
  [
    selectMode,
    state => selectSettings(state).depth,
    selectHints,
    selectDialHz,
    selectClockOffsetMs,
    selectIsClockKnown,
  ],
  (mode, depth, hints, dialHz, clockOffsetMs, isClockKnown) => ({
    mode,
    depth,
    hints,
    dialHz,
    clockOffsetMs,
    isClockKnown,
  }),
  { memoize: lruMemoize },
);

const OTHERS_CLOCKS = /** @type {const} */ ({ cause: 'notOurClock' });
const RADIO_MODE = /** @type {const} */ ({ cause: 'radioMode' });

/**
 * Why nothing is decoded: what the receiver found, sharpened by what else is known. Null where the audio's verdict or
 * the offer of the band's time says it already, and where no decode is expected.
 * @param {RootState} state
 */
export function selectWhyEmpty(state) {
  const why = state.receiver.whyEmpty;
  if (!why || !selectIsReceiving(state) || selectIsVoice(state) || selectTransmission(state)?.kind === 'tune')
    return null;
  if (why.cause === selectAudioVerdict(state) || selectBandErrorMs(state) !== null) return null;
  if (why.cause === 'clock' && selectIsClockKnown(state)) return OTHERS_CLOCKS;
  return why.cause === 'quiet' && selectRigObstacle(state) === 'wrongMode' ? RADIO_MODE : why;
}
