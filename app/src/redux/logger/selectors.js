import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { formatReport } from 'hamdigi-core/messages/fields.js';
import { selectIsNotLive, selectIsReceiving } from '../connection/selectors';
import { selectTxNotice } from '../contact/notice';
import { selectOperator, selectSequencer } from '../contact/selectors';
import { selectMode, selectRxOffsetHz } from '../modem/selectors';
import { selectTransmission } from '../ptt/selectors';
import { selectDialHz } from '../rig/selectors';
import { selectSettings } from '../settings/selectors';

/** @typedef {import('../store').RootState} RootState */

export const selectLogger = (/** @type {RootState} */ state) => state.logger;

/** Where messages go right now: while a real band is received, or a contact waits. */
export function selectActiveAddress(/** @type {RootState} */ state) {
  const hasNews = selectIsReceiving(state) || state.logger.unsent.length > 0;
  return (hasNews && !selectIsNotLive(state) && selectSettings(state).loggerAddress) || null;
}

export const selectHasLoggerFailed = (/** @type {RootState} */ state) =>
  state.logger.sendFailed && selectActiveAddress(state) !== null;

/** Null while the dial is unknown, or nothing is received. @type {(state: RootState) => import('hamdigi-core/wsjtx/messages.js').Status | null} */
export const selectStatus = createSelector(
  [
    state => (selectIsReceiving(state) ? selectDialHz(state) : null),
    selectMode,
    selectRxOffsetHz,
    selectOperator,
    state => selectSequencer(state).attempt,
    state => selectSequencer(state).armed,
    selectTransmission,
    state => selectTxNotice(state)?.code === 'watchdog',
  ],
  (dialHz, mode, rxOffsetHz, operator, attempt, txEnabled, transmission, watchdog) =>
    dialHz === null
      ? null
      : {
          dialHz,
          mode,
          dxCall: attempt?.dxCall ?? '',
          dxGrid: attempt?.dxGrid ?? '',
          report: attempt ? formatReport(attempt.sentDb ?? attempt.snrDb) : '',
          txEnabled,
          transmitting: transmission !== null,
          decoding: false,
          rxOffsetHz,
          txOffsetHz: transmission?.offsetHz ?? operator.txOffsetHz ?? 0,
          myCall: operator.myCall,
          myGrid: operator.myGrid ?? '',
          watchdog,
          hound: Boolean(operator.hound),
          txMessage: transmission?.kind === 'digital' ? transmission.text : '',
        },
  { memoize: lruMemoize },
);
