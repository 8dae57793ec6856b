import { isLocator } from 'hamdigi-core/locator.js';
import { selectIsDemo, selectSource } from '../connection/selectors';
import { selectSettings } from '../settings/selectors';

/** @typedef {import('../store').RootState} RootState */

/** For a newcomer who has skipped to the demo. The prefix G9 is not issued to amateurs. */
const DEMO_OPERATOR = { call: 'G9ZZA', grid: 'IO91' };

/** The call that we sign, or empty. */
export const selectMyCall = (/** @type {RootState} */ state) =>
  selectSettings(state).callsign || (selectIsDemo(state) ? DEMO_OPERATOR.call : '');

/** The antenna's locator, which through a relay is not the operator's own. */
export function selectMyGrid(/** @type {RootState} */ state) {
  const antenna = selectSource(state)?.grid ?? '';
  if (isLocator(antenna)) return antenna;
  return selectSettings(state).locator || (selectIsDemo(state) ? DEMO_OPERATOR.grid : null);
}
