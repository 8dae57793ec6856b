import { relayOrigin } from 'hamdigi-core/relay/address.js';

/** @typedef {import('../store').RootState} RootState */

export const selectRelay = (/** @type {RootState} */ state) => state.relay;

/** @param {RootState} state @returns {import('./slice').Account} @throws {Error} A RelayError, for a bad address. */
export function selectAccount(state) {
  const { relayUrl, relayUser } = state.settings.values;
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
  state.relay.stations?.find(({ id }) => id === state.settings.values.stationId) ?? null;

/** The chosen station, while the relay is the connection in use. @param {RootState} state */
export const selectRelayStation = state =>
  (state.connection.type ?? state.settings.values.connectionType) === 'relay' ? selectChosenStation(state) : null;
