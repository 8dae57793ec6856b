import { MODES } from 'hamdigi-core/modes.js';
import { nextTurnMs } from 'hamdigi-core/sequencer/turns.js';
import { selectConnection } from '../connection/selectors';
import { selectSequencer } from '../contact/selectors';
import { selectMode } from '../tuning/selectors';
import { selectTxRefusal } from './refusal';

/** @typedef {import('../store').RootState} RootState */

export { selectTxRefusal };

/** Armed: the sequencer will send by itself. */
export const selectTxEnabled = (/** @type {RootState} */ state) => selectSequencer(state).armed;
export const selectTransmission = (/** @type {RootState} */ state) => state.transmit.current;
/** From asking for PTT until the radio has confirmed that it is off. */
export const selectIsKeyed = (/** @type {RootState} */ state) => state.transmit.current !== null;
export const selectIsStuck = (/** @type {RootState} */ state) => state.transmit.stuck;
export const selectLockoutSwr = (/** @type {RootState} */ state) => state.transmit.lockoutSwr;

/** Why TX stopped, or why it did not start. Compare by value. */
export function selectTxNotice(/** @type {RootState} */ state) {
  const { problem, refused } = state.transmit;
  return problem ?? (refused && selectTxRefusal(state, refused));
}

/** How long a packet takes to reach the station. */
export const selectTravelMs = (/** @type {RootState} */ state) => (selectConnection(state).stats?.delayMs ?? 0) / 2;

/** The start of the first slot that a message handed over now could still use. @param {RootState} state @param {number} utcMs */
export const selectReachableSlotMs = (state, utcMs) =>
  nextTurnMs(selectMode(state), selectSequencer(state).parity, utcMs + selectTravelMs(state));

/** The start of the slot in which we send next. @param {RootState} state @param {number} utcMs */
export function selectNextSlotMs(state, utcMs) {
  const slotMs = selectReachableSlotMs(state, utcMs);
  return slotMs === state.transmit.sentSlotMs ? slotMs + 2 * MODES[selectMode(state)].slotMs : slotMs;
}
