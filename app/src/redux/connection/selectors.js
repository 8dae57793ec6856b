import { selectChosenStation, selectRelay } from '../relay/selectors';
import { selectSettings } from '../settings/selectors';

/** @typedef {import('../store').RootState} RootState */

export const selectConnection = (/** @type {RootState} */ state) => state.connection;
export const selectSessionType = (/** @type {RootState} */ state) => state.connection.type;
export const selectIsSessionOpen = (/** @type {RootState} */ state) => state.connection.type !== null;
export const selectIsReceiving = (/** @type {RootState} */ state) => state.connection.conn === 'receiving';
export const selectIsDemo = (/** @type {RootState} */ state) => state.connection.type === 'demo';
export const selectIsRelay = (/** @type {RootState} */ state) => state.connection.type === 'relay';
/** Null without a link, and another number for each. */
export const selectLinkId = (/** @type {RootState} */ state) =>
  selectIsReceiving(state) ? state.connection.linkCount : null;
export const selectHasHadLink = (/** @type {RootState} */ state) => state.connection.linkCount > 0;

/** The chosen station, while the relay is the connection in use. */
const selectRelayStation = (/** @type {RootState} */ state) =>
  (selectSessionType(state) ?? selectSettings(state).connectionType) === 'relay' ? selectChosenStation(state) : null;
/** The role holds from sign-in, before any link is open. */
export const selectIsListenOnly = (/** @type {RootState} */ state) =>
  state.connection.role === 'listen' || selectRelayStation(state)?.role === 'listen';
export const selectSource = (/** @type {RootState} */ state) => state.connection.source;
export const selectHolder = (/** @type {RootState} */ state) => state.connection.holder;
export const selectIsRigHeld = (/** @type {RootState} */ state) => selectHolder(state)?.isMe === false;
/** A companion gives its LAN to one phone, which is the owner's. */
export const selectMayTakeOver = (/** @type {RootState} */ state) =>
  selectIsRigHeld(state) && (selectSessionType(state) === 'lan' || selectRelayStation(state)?.owner === true);
export const selectStationRig = (/** @type {RootState} */ state) => state.connection.rig;
export const selectNetwork = (/** @type {RootState} */ state) => state.connection.network;

/** True for the demo and for a simulated or replayed band, whose contacts and spots are not real. */
export const selectIsNotLive = (/** @type {RootState} */ state) =>
  selectIsDemo(state) || selectSource(state)?.live === false;

/** Tells the radio that we hear from any other. */
export const selectRadioName = (/** @type {RootState} */ state) =>
  [selectSessionType(state), selectRelayStation(state)?.id, selectSource(state)?.call, selectIsNotLive(state)].join();

/** All that the operator can change to get past a refusal. */
export function selectWayIn(/** @type {RootState} */ state) {
  const { connectionType, lanPort, relayUrl, relayUser, stationId } = selectSettings(state);
  return JSON.stringify([connectionType, lanPort, relayUrl, relayUser, stationId, selectRelay(state).edition]);
}

/** A refusal stands only while nothing that led to it has changed. */
export function selectConnectionError(/** @type {RootState} */ state) {
  const { type, error, refusedWay } = state.connection;
  return error && (type || refusedWay === selectWayIn(state)) ? error : null;
}

export const selectRetryAtMs = (/** @type {RootState} */ state) => state.connection.retryAtMs;
export const selectAudioVerdict = (/** @type {RootState} */ state) => state.connection.audio;

/** The word on the connection chip. */
export function selectConnectionStatus(/** @type {RootState} */ state) {
  const { conn } = state.connection;
  if (conn === 'error' && !selectConnectionError(state)) return 'idle';
  if (conn === 'connecting' && selectHasHadLink(state)) return 'reconnecting';
  if (conn !== 'receiving') return conn;
  return selectIsDemo(state) ? 'demo' : selectIsNotLive(state) ? 'notLive' : 'receiving';
}
