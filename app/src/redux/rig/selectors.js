import { createSelector } from '@reduxjs/toolkit';
import { voiceSidebandOf } from 'hamdigi-core/bands/bands.js';
import { dialTable, entryForMode } from 'hamdigi-core/bands/dialTable.js';
import { selectHolder, selectIsDemo, selectIsListenOnly, selectIsRelay } from '../connection/selectors';
import { selectSettings } from '../settings/selectors';
import { selectMode } from '../tuning/selectors';
import { selectIsVoice } from '../voice/selectors';

/** @typedef {import('../store').RootState} RootState */

/** The band that the demo pretends to be on, and the one suggested while no dial is known. */
export const USUAL_DIAL_HZ = 14_074_000;

export const selectRig = (/** @type {RootState} */ state) => state.rig;
export const selectRigMode = (/** @type {RootState} */ state) => state.rig.reading.rigMode;
export const selectSwr = (/** @type {RootState} */ state) => state.rig.swr;

/** @type {(state: RootState) => import('hamdigi-core/bands/dialTable.js').BandEntry[]} */
export const selectDialTable = createSelector([state => selectSettings(state).userBands], dialTable);

/** The CAT that is running is the app's own, and not a station's. */
export const selectIsOwnCat = (/** @type {RootState} */ state) =>
  state.rig.path === 'network' || state.rig.path === 'usb';

/**
 * How the radio is reached. A station that has a radio always wins, since that is the radio that we hear and key.
 * @returns {import('./slice').CatPath | null}
 */
export function selectCatPath(/** @type {RootState} */ state) {
  const { wanted, stationHasRadio, path } = state.rig;
  const { catKind } = selectSettings(state);
  const isDemo = selectIsDemo(state);
  // Only the CAT that keyed a radio can unkey it, so that outlasts Stop and Demo, and at first even Disconnect.
  if (selectIsOwnCat(state) && state.transmit.current) return path;
  if (stationHasRadio && !isDemo) return selectIsListenOnly(state) ? 'watch' : 'link';
  if (state.transmit.stuck && path === catKind) return path;
  // What we hear through a relay is another radio than the one at hand.
  if (isDemo || selectIsRelay(state) || selectIsListenOnly(state)) return null;
  return wanted && catKind !== 'none' ? catKind : null;
}

/** @type {(state: RootState) => number | null} */
const selectDemoDialHz = createSelector(
  [selectDialTable, selectMode],
  (table, mode) => entryForMode(table, mode, USUAL_DIAL_HZ)?.dialHz ?? null,
);

/** Null while unknown. That includes the time between a hint to retune by hand and the operator's word that it is done. */
export function selectDialHz(/** @type {RootState} */ state) {
  if (selectIsDemo(state)) return selectDemoDialHz(state);
  const { reading, tuneHint, statedDialHz } = state.rig;
  return reading.dialHz ?? (tuneHint ? null : statedDialHz);
}

/** The dial shown is the last one read before CAT was lost. */
export const selectIsDialStale = (/** @type {RootState} */ state) =>
  state.rig.cat === 'lost' && state.rig.reading.dialHz !== null;

/** No radio reports the dial, so the operator turns it by hand and tells us. */
export const selectIsDialManual = (/** @type {RootState} */ state) =>
  !selectIsDemo(state) &&
  !selectIsListenOnly(state) &&
  (state.rig.cat === 'off' || (state.rig.cat === 'connected' && state.rig.reading.dialHz === null));

export const selectTuneHint = (/** @type {RootState} */ state) =>
  selectIsDialManual(state) ? state.rig.tuneHint : null;
export const selectTuneProblem = (/** @type {RootState} */ state) => state.rig.tuneProblem;

/** Whether commands may go to the radio. A transmission delays or refuses them besides. */
export const selectCanTune = (/** @type {RootState} */ state) =>
  state.rig.cat === 'connected' &&
  state.rig.reading.dialHz !== null &&
  !selectIsListenOnly(state) &&
  selectHolder(state)?.isMe !== false;

/**
 * Voice takes a data mode too: it reaches the radio as computer audio, which plain sideband would pass over for the
 * microphone in the shack.
 * @param {RootState} state @param {number | null} [dialHz]
 * @returns {import('hamdigi-core/cat/rig.js').SettableMode}
 */
export const selectRightRigMode = (state, dialHz = selectDialHz(state)) =>
  selectIsVoice(state) && dialHz !== null ? `PKT${voiceSidebandOf(dialHz)}` : 'PKTUSB';

/** Plain USB passes for digital, since many radios report their data mode so, or have none. */
function selectIsWrongMode(/** @type {RootState} */ state) {
  const rigMode = selectRigMode(state);
  return rigMode !== null && !(selectIsVoice(state) ? /^(PKT)?[UL]SB$/ : /^(PKT)?USB$/).test(rigMode);
}

/** What about the radio forbids transmitting. @returns {'catLost' | 'retuning' | 'wrongMode' | 'split' | null} */
export function selectRigObstacle(/** @type {RootState} */ state) {
  const { cat, tuning, reading } = state.rig;
  if (cat === 'lost' || cat === 'connecting') return 'catLost';
  if (tuning) return 'retuning';
  if (selectIsWrongMode(state)) return 'wrongMode';
  return reading.split ? 'split' : null;
}
