import { createSelector } from '@reduxjs/toolkit';
import { placeOfSpot } from 'hamdigi-core/cluster/spot.js';
import { selectIsDemo, selectIsListenOnly, selectNetwork } from '../connection/selectors';
import { selectIsKeyed } from '../ptt/selectors';
import { selectCanMoveDial, selectDialTable } from '../rig/selectors';
import { spotKey } from './slice';

/** @typedef {import('../store').RootState} RootState */

export const selectCluster = (/** @type {RootState} */ state) => state.cluster;

/** Why the cluster and PSK Reporter may not use the network now. */
export function selectNetworkPause(/** @type {RootState} */ state) {
  if (selectIsDemo(state)) return 'demo';
  return selectNetwork(state).online ? null : 'offline';
}

/** The node that there should be a connection to right now. */
export const selectActiveNode = (/** @type {RootState} */ state) =>
  selectNetworkPause(state) || state.cluster.status === 'stopped' ? null : state.cluster.node;

/** Why a tap on a spot does not move the dial. */
export function selectSpotRefusal(/** @type {RootState} */ state) {
  if (selectIsListenOnly(state)) return 'listenOnly';
  if (!selectCanMoveDial(state)) return 'noCat';
  return selectIsKeyed(state) ? 'transmitting' : null;
}

export const selectSpotRows = createSelector(
  [(/** @type {RootState} */ state) => state.cluster.spots, selectDialTable],
  (spots, table) => spots.map(spot => ({ key: spotKey(spot), kind: 'spot', spot, place: placeOfSpot(spot, table) })),
);
