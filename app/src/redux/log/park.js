import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { countFromPark } from 'hamdigi-core/log/summary.js';
import { selectSettings } from '../settings/selectors';
import { selectChunks } from './selectors';

/** @typedef {import('../store').RootState} RootState */

/** The POTA reference that we operate from, or empty. */
export const selectMyPark = (/** @type {RootState} */ state) => selectSettings(state).park;

/** The contacts from my park on a UTC day, counted from 1970. @type {(state: RootState, day: number) => number} */
export const selectParkCount = createSelector([selectChunks, selectMyPark, (_, day) => day], countFromPark, {
  memoize: lruMemoize,
});
