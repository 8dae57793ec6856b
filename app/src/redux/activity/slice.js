import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import { tidied, withoutSilent, withSightings } from 'hamdigi-core/activity/roster.js';
import { sessionEnded, sessionStarted } from '../connection/slice';
import { decodesHeard, slotEnded } from '../decodes/slice';
import { placeChanged } from '../place/slice';

/** @template P @typedef {import('@reduxjs/toolkit').PayloadAction<P>} Action */
/** @typedef {import('../decodes/slice').HeardDecode} HeardDecode */
/** @typedef {'all' | 'cq' | 'wanted' | 'me'} Filter */
/** @typedef {{ text: string, slotStartMs: number, offsetHz: number }} Sent */

/** As far back as the decodes go. */
const MAX_SENT = 30;

const initialState = {
  filter: /** @type {Filter} */ ('all'),
  /** The wanted stations, each in its place. */
  roster: /** @type {(HeardDecode | null)[]} */ ([]),
  /** Where the roster's stations are. */
  place: /** @type {{ mode: string, dialHz: number | null } | null} */ (null),
  /** Our own messages, newest first. */
  sent: /** @type {Sent[]} */ ([]),
};

/** Reading decodes through Immer's proxies would be slow. @param {typeof initialState} state */
const rosterOf = state => /** @type {typeof initialState} */ (original(state)).roster;

const slice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    filterChosen(state, /** @type {Action<Filter>} */ { payload }) {
      if (payload === 'wanted') state.roster = tidied(rosterOf(state));
      state.filter = payload;
    },
    messageSent(state, /** @type {Action<Sent>} */ { payload }) {
      const others = state.sent.filter(({ slotStartMs }) => slotStartMs !== payload.slotStartMs);
      state.sent = [payload, ...others].slice(0, MAX_SENT);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(decodesHeard, (state, { payload }) => {
        const { mode, dialHz } = state.place ?? {};
        const here = payload.decodes.filter(one => one.call && one.mode === mode && (one.dialHz ?? dialHz) === dialHz);
        state.roster = withSightings(rosterOf(state), here);
      })
      .addCase(slotEnded, (state, { payload }) => {
        state.roster = withoutSilent(rosterOf(state), payload.slotStartMs);
      })
      .addCase(placeChanged, (state, { payload: { listening } }) => {
        const [before, { mode }] = [state.place, listening];
        const dialHz = listening.dialHz ?? before?.dialHz ?? null;
        if (before && (before.mode !== mode || (before.dialHz ?? dialHz) !== dialHz)) state.roster = [];
        state.place = { mode, dialHz };
      })
      .addCase(sessionStarted, state => {
        state.sent = [];
      })
      .addMatcher(isAnyOf(sessionStarted, sessionEnded), state => {
        Object.assign(state, { roster: [], place: null });
      }),
});

export const { filterChosen, messageSent } = slice.actions;
export default slice.reducer;
