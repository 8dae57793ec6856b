import { selectConnection } from '../connection/selectors';

/** @typedef {import('../store').RootState} RootState */

export const selectLockoutSwr = (/** @type {RootState} */ state) => state.transmit.lockoutSwr;
export const selectRefused = (/** @type {RootState} */ state) => state.transmit.refused;
export const selectTxProblem = (/** @type {RootState} */ state) => state.transmit.problem;

/** How long a packet takes to reach the station. */
export const selectTravelMs = (/** @type {RootState} */ state) => (selectConnection(state).stats?.delayMs ?? 0) / 2;
