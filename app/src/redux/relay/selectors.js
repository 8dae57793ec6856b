import { invitedStationOf, relayOrigin } from 'hamdigi-core/relay/address.js';
import { selectSettings } from '../settings/selectors';

/** @typedef {import('../store').RootState} RootState */
/** @typedef {import('./slice').Account} Account */

export const selectRelay = (/** @type {RootState} */ state) => state.relay;

/** @param {RootState} state @returns {Account} @throws {Error} A RelayError, for a bad address. */
export function selectAccount(state) {
  const { relayUrl, relayUser } = selectSettings(state);
  return { origin: relayOrigin(relayUrl), user: relayUser.trim().toLowerCase() };
}

/** A secret goes only to the relay and the account that accepted it. @param {Account | null} held @param {Account} account */
export const belongsTo = (held, { origin, user }) => held?.origin === origin && held.user === user;

/** What the relay has granted the account that Setup names. @param {RootState} state */
export function selectGrant(state) {
  const { grant } = state.relay;
  try {
    return belongsTo(grant, selectAccount(state)) ? grant : null;
  } catch {
    return null;
  }
}

/** The station named by an invitation that was pasted as the address. @param {RootState} state */
export const selectInvitedId = state => invitedStationOf(selectSettings(state).relayUrl);

/** Signed in, but the wanted station must first be asked for or added on the relay's page. @param {RootState} state */
export function selectLacksStation(state) {
  const invitedId = selectInvitedId(state);
  return state.relay.stations?.some(({ id }) => !invitedId || id === invitedId) === false;
}

/** @param {RootState} state */
export const selectChosenStation = state =>
  state.relay.stations?.find(({ id }) => id === selectSettings(state).stationId) ?? null;
