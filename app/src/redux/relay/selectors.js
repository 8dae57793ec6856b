import { relayOrigin } from 'hamdigi-core/relay/address.js';
import { selectSettings } from '../settings/selectors';

/** @typedef {import('../store').RootState} RootState */

export const selectRelay = (/** @type {RootState} */ state) => state.relay;

/** @param {RootState} state @returns {import('./slice').Account} @throws {Error} A RelayError, for a bad address. */
export function selectAccount(state) {
  const { relayUrl, relayUser } = selectSettings(state);
  return { origin: relayOrigin(relayUrl), user: relayUser.trim().toLowerCase() };
}

/** A saved password goes only to the relay and the account that accepted it. @param {RootState} state */
export function selectHasSavedPassword(state) {
  try {
    const { origin, user } = selectAccount(state);
    return state.relay.savedAccount?.origin === origin && state.relay.savedAccount.user === user;
  } catch {
    return false;
  }
}

/** @param {RootState} state */
export const selectChosenStation = state =>
  state.relay.stations?.find(({ id }) => id === selectSettings(state).stationId) ?? null;
