import { createSelector } from '@reduxjs/toolkit';
import { voiceSidebandOf } from 'hamdigi-core/bands/bands.js';
import { dialTable, entryForMode } from 'hamdigi-core/bands/dialTable.js';
import { selectIsDemo, selectIsListenOnly, selectIsRelay, selectIsRigHeld } from '../connection/selectors';
import { selectSettings } from '../settings/selectors';
import { selectIsVoice, selectMode } from '../modem/selectors';
import { selectIsKeyed, selectIsStuck } from '../ptt/selectors';

/** @typedef {import('../store').RootState} RootState */

/** The band that the demo pretends to be on. */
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
  // Only the CAT that keyed a radio can unkey it, so that outlasts Stop, Demo, Disconnect and Clear all data.
  if (selectIsOwnCat(state) && selectIsKeyed(state)) return path;
  if (stationHasRadio && !isDemo) return selectIsListenOnly(state) ? 'watch' : 'link';
  if (selectIsOwnCat(state) && selectIsStuck(state)) return catKind === 'none' ? path : catKind;
  // What we hear through a relay is another radio than the one at hand.
  if (isDemo || selectIsRelay(state) || selectIsListenOnly(state)) return null;
  return wanted && catKind !== 'none' ? catKind : null;
}

/** @type {(state: RootState) => number | null} */
const selectDemoDialHz = createSelector(
  [selectDialTable, selectMode],
  (table, mode) => entryForMode(table, mode, USUAL_DIAL_HZ)?.dialHz ?? null,
);

/** Null while unknown. That includes the time between a hint to move it by hand and the operator's word that it is done. */
export function selectDialHz(/** @type {RootState} */ state) {
  if (selectIsDemo(state)) return selectDemoDialHz(state);
  const { reading, statedDialHz } = state.rig;
  return reading.dialHz ?? (selectDialHint(state) ? null : statedDialHz);
}

/** The dial shown is the last one read before CAT was lost. */
export const selectIsDialStale = (/** @type {RootState} */ state) =>
  state.rig.cat === 'lost' && state.rig.reading.dialHz !== null;

/** No radio reports the dial, so the operator turns it by hand and tells us. */
export const selectIsDialManual = (/** @type {RootState} */ state) =>
  !selectIsDemo(state) &&
  !selectIsListenOnly(state) &&
  (state.rig.cat === 'off' || (state.rig.cat === 'connected' && state.rig.reading.dialHz === null));

/** Null where the wish leaves the dial alone, or where no band is known to place a mode on. @param {RootState} state */
function selectWishedDialHz(state) {
  const { wish, reading, statedDialHz } = state.rig;
  if (!wish?.mode || wish.isExact) return wish?.dialHz ?? null;
  const nearHz = wish.dialHz ?? reading.dialHz ?? statedDialHz;
  if (nearHz === null || selectIsVoice(state)) return null;
  return entryForMode(selectDialTable(state), wish.mode, nearHz)?.dialHz ?? null;
}

/** What CAT is to set, to grant the wish. @param {RootState} state */
export function selectTarget(state) {
  const { wish } = state.rig;
  const dialHz = selectWishedDialHz(state);
  // A typed dial leaves the radio's digital mode as it is.
  const setsMode = wish?.mode || !wish?.dialHz || selectIsVoice(state);
  return { dialHz, rigMode: setsMode ? selectRightRigMode(state, dialHz ?? selectDialHz(state)) : null };
}

/** The dial that the operator is to set by hand. */
export function selectDialHint(/** @type {RootState} */ state) {
  const dialHz = state.rig.wish && selectIsDialManual(state) ? selectWishedDialHz(state) : null;
  return dialHz === state.rig.statedDialHz ? null : dialHz;
}

/** Nobody has said where a radio without CAT is. */
export const selectNeedsBand = (/** @type {RootState} */ state) =>
  selectIsDialManual(state) && selectDialHz(state) === null && selectDialHint(state) === null;

/** From the operator's wish until the radio is there. A wish that waits for CAT has moved nothing yet. */
export const selectIsDialMoving = (/** @type {RootState} */ state) =>
  state.rig.wish !== null && (selectCanMoveDial(state) || selectDialHint(state) !== null);

/** Why the radio did not move, for as long as that is so. */
export function selectMoveProblem(/** @type {RootState} */ state) {
  const problem = state.rig.moveProblem;
  const hasGone =
    (problem === 'transmitting' && !selectIsKeyed(state)) || (problem === 'held' && !selectIsRigHeld(state));
  return hasGone ? null : problem;
}

/** The chosen mode's own dial, while the radio stands on one that is customary for other modes only. */
export function selectBetterDialHz(/** @type {RootState} */ state) {
  const [table, mode, dialHz] = [selectDialTable(state), selectMode(state), selectDialHz(state)];
  if (
    dialHz === null ||
    selectIsVoice(state) ||
    selectIsDialMoving(state) ||
    !table.some(entry => entry.dialHz === dialHz)
  )
    return null;
  const betterHz = entryForMode(table, mode, dialHz)?.dialHz ?? dialHz;
  return betterHz === dialHz ? null : betterHz;
}

/** Whether commands may go to the radio. A transmission delays or refuses them besides. */
export const selectCanMoveDial = (/** @type {RootState} */ state) =>
  state.rig.cat === 'connected' &&
  state.rig.reading.dialHz !== null &&
  !selectIsListenOnly(state) &&
  !selectIsRigHeld(state);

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

/** What about the radio forbids transmitting. @returns {'catLost' | 'moving' | 'wrongMode' | 'split' | null} */
export function selectRigObstacle(/** @type {RootState} */ state) {
  const { cat, reading } = state.rig;
  if (cat === 'lost' || cat === 'connecting') return 'catLost';
  if (selectIsDialMoving(state) && selectCanMoveDial(state)) return 'moving';
  if (selectIsWrongMode(state)) return 'wrongMode';
  return reading.split ? 'split' : null;
}
