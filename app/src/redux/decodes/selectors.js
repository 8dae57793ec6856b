import { oncePer } from 'hamdigi-core/oncePer.js';
import { selectConnection } from '../connection/selectors';

/** @typedef {import('../store').RootState} RootState */
/** @typedef {import('./slice').HeardDecode} HeardDecode */

export const selectSlots = (/** @type {RootState} */ state) => state.decodes.slots;
export const selectLastEndMs = (/** @type {RootState} */ state) => state.decodes.lastEnd?.slotStartMs ?? null;
/** The depth in use, while the device is too slow for the chosen one. */
export const selectCutDepth = (/** @type {RootState} */ { decodes: { lastEnd } }) =>
  lastEnd?.depthCut ? lastEnd.depth : null;

const gridsIn = oncePer(
  (/** @type {import('./slice').Slot} */ slot) => new Map(slot.decodes.map(one => [one.call, one.knownGrid])),
);

/** The locator that `call` was last heard to send. @param {RootState} state @param {string} call */
export function selectGridOf(state, call) {
  for (const slot of selectSlots(state)) {
    const grid = gridsIn(slot).get(call);
    if (grid) return grid;
  }
  return null;
}

/** A view may hold a decode from before its dial became known. @param {RootState} state @param {HeardDecode} decode */
export const selectAsNowKnown = (state, decode) =>
  selectSlots(state)
    .find(slot => slot.startMs === decode.slotStartMs && slot.mode === decode.mode)
    ?.decodes.find(({ id }) => id === decode.id) ?? decode;

/** Why the list has no rows. Each reason has its own remedy. */
export function selectEmptyReason(/** @type {RootState} */ state) {
  const { type, conn, audio } = selectConnection(state);
  if (selectSlots(state).length > 0) return 'filtered';
  if (!type) return 'idle';
  if (conn !== 'receiving') return type === 'lan' ? 'noAudio' : 'connecting';
  return audio === 'silent' ? 'silent' : 'listening';
}
