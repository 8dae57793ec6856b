import { createAction, createSlice, original } from '@reduxjs/toolkit';
import { bandOf } from 'hamdigi-core/bands/bands.js';
import { sessionStarted } from '../connection/slice';

/** @typedef {import('hamdigi-core/cluster/spot.js').Spot} Spot */
/** @typedef {import('hamdigi-core/cluster/session.js').Refusal | 'unknownHost' | 'unreachable' | 'silent' | 'closed'} ClusterProblem */
/** @typedef {{host: string, port: number, login: string}} Node */
/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */

const MAX_SPOTS = 200;

/** @type {import('@reduxjs/toolkit').ActionCreatorWithPayload<Spot>} */
export const spotTapped = createAction('cluster/spotTapped');

/** A busy station is spotted again and again. The list holds its latest spot on each band. @param {Spot} spot */
export const spotKey = ({ dxCall, freqHz }) => `${dxCall} ${bandOf(freqHz) ?? freqHz}`;

const initialState = {
  /** The node that the operator wants to be connected to. */
  node: /** @type {Node | null} */ (null),
  status: /** @type {'connecting' | 'connected' | 'waiting' | 'stopped'} */ ('connecting'),
  problem: /** @type {ClusterProblem | null} */ (null),
  /** Newest first. */
  spots: /** @type {Spot[]} */ ([]),
};

/** @param {typeof initialState} state */
function resume(state) {
  if (state.status === 'stopped') state.status = 'connecting';
}

const slice = createSlice({
  name: 'cluster',
  initialState,
  reducers: {
    clusterConnectPressed: (_, /** @type {Action<Node>} */ { payload }) => ({ ...initialState, node: payload }),
    clusterDisconnectPressed: () => initialState,
    clusterRefused: (_, /** @type {Action<ClusterProblem>} */ { payload }) => ({ ...initialState, problem: payload }),
    /** The node and its spots are kept for the next Receive. */
    clusterStopped(state) {
      if (state.node) Object.assign(state, { status: 'stopped', problem: null });
    },
    clusterResumed: resume,
    clusterAttempted(state) {
      state.status = 'connecting';
    },
    clusterLoggedIn(state) {
      state.status = 'connected';
      state.problem = null;
    },
    clusterLost(state, /** @type {Action<ClusterProblem>} */ { payload }) {
      state.status = 'waiting';
      state.problem = payload;
    },
    spotsHeard(state, /** @type {Action<Spot[]>} */ { payload }) {
      const all = [...[...payload].reverse(), ...(original(state.spots) ?? [])].sort((a, b) => b.timeMs - a.timeMs);
      const seen = new Set();
      state.spots = all.filter(spot => seen.size < seen.add(spotKey(spot)).size).slice(0, MAX_SPOTS);
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionStarted, (state, { payload: type }) => (type === 'demo' ? state : resume(state))),
});

export const {
  clusterConnectPressed,
  clusterDisconnectPressed,
  clusterRefused,
  clusterStopped,
  clusterResumed,
  clusterAttempted,
  clusterLoggedIn,
  clusterLost,
  spotsHeard,
} = slice.actions;
export default slice.reducer;
