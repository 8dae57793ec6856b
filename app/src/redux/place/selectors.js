import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectIsNotLive, selectIsReceiving, selectIsRelay, selectRadioName } from '../connection/selectors';
import { selectMode } from '../modem/selectors';
import { selectDialHz, selectIsDialManual, selectIsDialMoving, selectIsDialStale } from '../rig/selectors';

/** @typedef {import('../store').RootState} RootState */
/** @typedef {import('hamdigi-core/sequencer/exchange.js').Place} Place */

const LATEST_ONLY = { memoize: lruMemoize };

export const selectPlaceHistory = (/** @type {RootState} */ state) => state.place;

/** The dial, unless it is unknown, stale or moving. */
const selectSureDialHz = (/** @type {RootState} */ state) =>
  selectIsDialStale(state) || selectIsDialMoving(state) ? null : selectDialHz(state);

/** Through a relay only the radio's word counts for a report: nobody here can see it. */
export const selectIsDialReportable = (/** @type {RootState} */ state) =>
  selectSureDialHz(state) !== null && !(selectIsRelay(state) && selectIsDialManual(state));

/** @type {(state: RootState) => import('hamdigi-core/bands/placeHistory.js').Listening | null} */
export const selectListening = createSelector(
  [
    selectIsReceiving,
    selectMode,
    selectSureDialHz,
    selectIsDialMoving,
    selectIsNotLive,
    selectRadioName,
    selectIsDialReportable,
  ],
  (isReceiving, mode, dialHz, moving, demo, radio, reportable) =>
    isReceiving ? { mode, dialHz, moving, demo, radio, reportable } : null,
  LATEST_ONLY,
);

/** Where we are, or last were while there was a link to tell a real band from a simulated one. @type {(state: RootState) => Place} */
export const selectPlace = createSelector(
  [
    selectMode,
    selectDialHz,
    state => (selectIsReceiving(state) ? selectIsNotLive(state) : (selectPlaceHistory(state)[0]?.demo ?? false)),
  ],
  (mode, dialHz, demo) => ({ mode, dialHz, demo }),
  LATEST_ONLY,
);

/** Whether a signal sent from `here` would be where `heard` was. @param {Place} heard @param {Place} here */
export const isSamePlace = (heard, here) =>
  Boolean(here.dialHz) && heard.dialHz === here.dialHz && heard.mode === here.mode && !heard.demo === !here.demo;
