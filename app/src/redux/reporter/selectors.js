import { isCallsign, normalizeCallsign } from 'hamdigi-core/callsign.js';
import { isLocator, normalizeLocator } from 'hamdigi-core/locator.js';
import { selectConnection, selectIsNotLive, selectSource } from '../connection/selectors';
import { selectIsDialReportable } from '../place/selectors';
import { selectSettings } from '../settings/selectors';

/** @typedef {import('../store').RootState} RootState */

export const selectReporter = (/** @type {RootState} */ state) => state.reporter;
export const selectReportingOn = (/** @type {RootState} */ state) => selectSettings(state).pskReportEnabled;

/**
 * The station with the antenna. Only on a LAN, where the radio is in the same house, does the operator's profile
 * stand in for what the station does not say.
 * @returns {import('hamdigi-core/pskreporter/ipfix.js').Receiver | null}
 */
export function selectReceiver(/** @type {RootState} */ state) {
  const source = selectSource(state);
  if (!source) return null;
  const profile = selectConnection(state).type === 'lan' ? selectSettings(state) : { callsign: '', locator: '' };
  const call = normalizeCallsign(source.call || profile.callsign);
  const grid = normalizeLocator(source.grid || profile.locator);
  return isCallsign(call) && isLocator(grid) ? { call, grid } : null;
}

/** Why nothing that is decoded now would be reported. */
export function selectReportObstacle(/** @type {RootState} */ state) {
  if (selectIsNotLive(state)) return 'notLive';
  if (!selectSource(state)) return 'notReceiving';
  if (!selectReceiver(state)) return 'noStation';
  return selectIsDialReportable(state) ? null : 'noDial';
}
