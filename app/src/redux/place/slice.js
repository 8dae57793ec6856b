import { createAction } from '@reduxjs/toolkit';
import { withListening } from 'hamdigi-core/bands/placeHistory.js';
import { sessionStarted } from '../connection/slice';

/** @typedef {import('hamdigi-core/bands/placeHistory.js').Stay} Stay */

/**
 * `atMs` is monotonic, so that setting the clock leaves the history whole. `revealed` names the stay, if any, whose
 * unknown dial has turned out to be this one.
 * @type {import('@reduxjs/toolkit').ActionCreatorWithPayload<{ listening: import('hamdigi-core/bands/placeHistory.js').Listening, atMs: number, revealed: number | null }>}
 */
export const placeChanged = createAction('place/placeChanged');

/** The one history of dial and mode, newest first. @param {Stay[]} history @param {import('@reduxjs/toolkit').Action} action */
export default function placeReducer(history = [], action) {
  // Each session has a receiver of its own, whose audio may begin before its link does.
  if (sessionStarted.match(action)) return [];
  return placeChanged.match(action) ? withListening(history, action.payload.listening, action.payload.atMs) : history;
}
