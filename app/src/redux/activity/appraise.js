import { priorityOf, rankOf } from 'hamdigi-core/activity/rank.js';
import { lookupDxcc } from 'hamdigi-core/dxcc/lookup.js';
import { selectSequencer } from '../contact/selectors';
import { selectGridOf } from '../decodes/selectors';
import { selectStandingOf } from '../log/selectors';
import { selectMyCall } from '../operator/selectors';

/**
 * What a decode is worth as it comes in. That fixes its place in the list, which a later contact must not upset.
 * @template {import('hamdigi-core/decoding/session.js').Decode & { dialHz: number | null }} T
 * @param {import('../store').RootState} state @param {T} decode
 * @returns {T & import('../decodes/slice').Appraisal}
 */
export function appraise(state, decode) {
  const { call, mode, dialHz } = decode;
  const knownGrid = decode.grid ?? (call && selectGridOf(state, call));
  const standing = selectStandingOf(state)({ call, grid: knownGrid, freqHz: dialHz, mode });
  const { attempt } = selectSequencer(state);
  return {
    ...decode,
    knownGrid,
    entity: (call && lookupDxcc(call)?.name) || null,
    rank: rankOf(decode, standing, { myCall: selectMyCall(state), dxCall: attempt?.dxCall ?? null }),
    priority: priorityOf(standing),
    isWanted: standing.want !== null,
  };
}
