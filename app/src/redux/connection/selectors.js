import { selectRelayStation } from '../relay/selectors';

/** @typedef {import('../store').RootState} RootState */

export const selectConnection = (/** @type {RootState} */ state) => state.connection;
export const selectIsSessionOpen = (/** @type {RootState} */ state) => state.connection.type !== null;
export const selectIsReceiving = (/** @type {RootState} */ state) => state.connection.conn === 'receiving';
export const selectIsDemo = (/** @type {RootState} */ state) => state.connection.type === 'demo';
export const selectIsRelay = (/** @type {RootState} */ state) => state.connection.type === 'relay';
/** The role holds from sign-in, before any link is open. */
export const selectIsListenOnly = (/** @type {RootState} */ state) =>
  state.connection.role === 'listen' || selectRelayStation(state)?.role === 'listen';
export const selectSource = (/** @type {RootState} */ state) => state.connection.source;
export const selectHolder = (/** @type {RootState} */ state) => state.connection.holder;
export const selectNetwork = (/** @type {RootState} */ state) => state.connection.network;

/** True for the demo and for a simulated or replayed band, whose contacts and spots are not real. */
export const selectIsNotLive = (/** @type {RootState} */ state) =>
  selectIsDemo(state) || selectSource(state)?.live === false;

export const selectConnectionError = (/** @type {RootState} */ state) => state.connection.error;
export const selectRetryAtMs = (/** @type {RootState} */ state) => state.connection.retryAtMs;
export const selectAudioVerdict = (/** @type {RootState} */ state) => state.connection.audio;

/** The word on the connection chip. */
export function selectConnectionStatus(/** @type {RootState} */ state) {
  const { conn, error } = state.connection;
  if (conn === 'connecting' && error) return 'reconnecting';
  if (conn !== 'receiving') return conn;
  return selectIsDemo(state) ? 'demo' : selectIsNotLive(state) ? 'notLive' : 'receiving';
}
