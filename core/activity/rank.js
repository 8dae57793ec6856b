// What a decode is worth to this operator.
import { isSameStation } from '../callsign.js';

/** @typedef {import('../messages/index.js').Message} Message */
/** @typedef {import('../log/standings.js').Standing} Standing */

/** Best first. */
const RANKS = /** @type {const} */ (['toMe', 'partner', 'dxcc', 'dxccOnBand', 'square', 'cq', 'workedCq', 'rest']);

/** @typedef {(typeof RANKS)[number]} Rank */

/** @param {Message} message */
export const isCq = ({ parts }) => parts[0]?.kind === 'cq';

/** @param {Message} message @param {string | null} call */
export const isTo = ({ parts }, call) => parts.some(({ to }) => isSameStation(to, call));

/** Its sender can be called without breaking into a contact. @param {Message} message */
export const isFree = ({ parts }) => parts.every(({ kind }) => kind === 'cq' || kind === 'rr73' || kind === '73');

/** @param {Message} message @param {Standing} standing Its sender's. @param {{ myCall: string, dxCall: string | null }} contact @returns {Rank} */
export function rankOf(message, { want, isWorked }, { myCall, dxCall }) {
  if (isTo(message, myCall)) return 'toMe';
  if (isSameStation(message.call, dxCall)) return 'partner';
  return want ?? (!isCq(message) ? 'rest' : isWorked ? 'workedCq' : 'cq');
}

/** In a pile-up: a new country first, then whoever is not in the log. @param {Standing} standing */
export const priorityOf = ({ want, isWorked }) => (want === 'dxcc' ? 2 : isWorked ? 0 : 1);

/** @typedef {{ rank: Rank, priority?: number, snrDb: number }} Ranked */

/** Within a rank the order is that of a pile-up. @param {Ranked} a @param {Ranked} b */
export const byRank = (a, b) =>
  RANKS.indexOf(a.rank) - RANKS.indexOf(b.rank) || (b.priority ?? 0) - (a.priority ?? 0) || b.snrDb - a.snrDb;
