import { createAction, createSlice } from '@reduxjs/toolkit';

/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */
/** @typedef {'lan' | 'relay' | 'demo'} ConnectionType */
/** @typedef {'full' | 'listen'} Role */
/** @typedef {import('hamdigi-core/link/types.js').Source} Source */
/** @typedef {import('hamdigi-core/link/types.js').LinkStats} LinkStats */
/** @typedef {import('hamdigi-core/link/types.js').RigReading} RigReading */
/** @typedef {{ call: string, isMe: boolean }} Holder */
/** @typedef {{ domain: string, code: string, params?: Record<string, string | number> }} Problem Shown as `<domain>.error.<code>`. */

export const receivePressed = createAction('connection/receivePressed');
export const demoPressed = createAction('connection/demoPressed');
export const stopPressed = createAction('connection/stopPressed');
export const takeOverPressed = createAction('connection/takeOverPressed');
/** Ends the session with a failure from outside the link. @type {import('@reduxjs/toolkit').ActionCreatorWithPayload<Problem>} */
export const sessionFailed = createAction('connection/sessionFailed');

const NO_LINK = {
  source: /** @type {Source | null} */ (null),
  holder: /** @type {Holder | null} */ (null),
  /** What the station says of its radio. */
  rig: /** @type {RigReading | null} */ (null),
  audio: /** @type {'normal' | 'silent' | 'clipped'} */ ('normal'),
};

const initialState = {
  /** Set from Receive or Demo until Stop or a refusal: the session, which outlives the links within it. */
  type: /** @type {ConnectionType | null} */ (null),
  conn: /** @type {'idle' | 'connecting' | 'receiving' | 'error'} */ ('idle'),
  error: /** @type {Problem | null} */ (null),
  /** What a refusal was about: see `selectWayIn`. */
  refusedWay: '',
  /** Counts the session's links, and the programs that have taken over one. */
  linkCount: 0,
  /** When the next attempt is due, while the session waits after a failure. */
  retryAtMs: /** @type {number | null} */ (null),
  role: /** @type {Role} */ ('full'),
  stats: /** @type {LinkStats | null} */ (null),
  network: /** @type {import('../services/types').NetworkState} */ ({ online: true, localIp: null }),
  ...NO_LINK,
};

const slice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    sessionStarted: (state, /** @type {Action<ConnectionType>} */ { payload }) => ({
      ...initialState,
      network: state.network,
      type: payload,
      conn: /** @type {const} */ ('connecting'),
    }),
    linkAttempted(state) {
      state.conn = 'connecting';
      state.retryAtMs = null;
    },
    /** The station is heard, or another program has taken its place. */
    linkOpened(state, /** @type {Action<{ role: Role, source: Source }>} */ { payload }) {
      Object.assign(state, payload, { conn: 'receiving', error: null, linkCount: state.linkCount + 1 });
    },
    /** Follows each attempt, whatever ended it. */
    linkClosed(state) {
      Object.assign(state, NO_LINK, { conn: 'connecting' });
    },
    /** What now stands in the way of the attempt, which goes on. */
    linkDiagnosed(state, /** @type {Action<Problem | null>} */ { payload }) {
      state.error = payload;
    },
    linkFailed(state, /** @type {Action<{ error: Problem, retryAtMs: number | null }>} */ { payload }) {
      Object.assign(state, payload, { conn: 'error' });
    },
    /** `error` stays on show when a refusal, not the operator, ended the session. */
    sessionEnded: (
      state,
      /** @type {Action<{ error: Problem | null, way?: string }>} */ { payload: { error, way = '' } },
    ) => ({
      ...initialState,
      network: state.network,
      error,
      refusedWay: way,
      conn: error ? /** @type {const} */ ('error') : /** @type {const} */ ('idle'),
    }),
    linkReported(
      state,
      /** @type {Action<{ rig?: RigReading, holder?: Holder | null, stats?: LinkStats }>} */ { payload },
    ) {
      Object.assign(state, payload);
    },
    audioJudged(state, /** @type {Action<typeof NO_LINK.audio>} */ { payload }) {
      state.audio = payload;
    },
    networkChanged(state, /** @type {Action<typeof initialState.network>} */ { payload }) {
      state.network = payload;
    },
  },
});

export const {
  sessionStarted,
  linkAttempted,
  linkOpened,
  linkClosed,
  linkDiagnosed,
  linkFailed,
  sessionEnded,
  linkReported,
  audioJudged,
  networkChanged,
} = slice.actions;
export default slice.reducer;
