import { bandOf } from '../bands/bands.js';
import { baseCall, isSameStation } from '../callsign.js';
import { lookupDxcc } from '../dxcc/lookup.js';
import { oncePer } from '../oncePer.js';
import { summaryOf } from './summary.js';

/**
 * @typedef {import('./chunks.js').Chunk} Chunk
 * @typedef {import('./chunks.js').Chunks} Chunks
 *
 * @typedef {object} Standing
 * @property {'dxcc' | 'dxccOnBand' | 'square' | null} want The best thing that a contact would add to the log.
 * @property {boolean} isWorked The call is in the log on this band and mode.
 *
 * @typedef {(heard: {call: string | null, grid?: string | null, freqHz: number | null, mode: string | null}) => Standing} StandingOf
 *
 * @typedef {object} Worked What a chunk's contacts count for. The demo's count for nothing.
 * @property {Chunk} chunk
 * @property {string} callText All calls in one text, which is quick to look through for a part of one.
 * @property {Set<string>} calls
 * @property {Set<number>} squares
 * @property {Map<string | null, Set<number | null>>} entitiesByBand
 */

/** A set takes a number faster than a text. @param {string} grid */
const squareKey = grid => parseInt(grid.slice(0, 4), 36);

export const workedIn = oncePer((/** @type {Chunk} */ chunk) => {
  const callText = chunk.map(record => record.call).join();
  /** @type {Worked} */
  const worked = { chunk, callText, calls: new Set(), squares: new Set(), entitiesByBand: new Map() };
  const { calls, squares, entitiesByBand } = worked;
  for (const { call, grid, band, dxccId, demo } of chunk) {
    if (demo) continue;
    calls.add(call);
    if (grid) squares.add(squareKey(grid));
    if (!entitiesByBand.get(band)?.add(dxccId)) entitiesByBand.set(band, new Set([dxccId]));
  }
  return worked;
});

/** Does ahead what the first question would have to do at once. @param {Chunks} chunks @returns {import('../steps.js').Steps<void>} */
export function* prepareStandings(chunks) {
  for (const chunk of Object.values(chunks)) yield void workedIn(chunk);
}

/** Equal standings are the same object, so that a row is redrawn only when its own changes. */
const STANDINGS = new Map(
  /** @type {const} */ ([null, 'dxcc', 'dxccOnBand', 'square']).map(want => [
    want,
    [false, true].map(isWorked => Object.freeze({ want, isWorked })),
  ]),
);

/** @param {Standing['want']} want @param {boolean} isWorked */
const standing = (want, isWorked) => /** @type {Standing[]} */ (STANDINGS.get(want))[Number(isWorked)];

export const UNKNOWN_STANDING = standing(null, false);

/** A busy band has a few hundred stations in an hour. */
const MAX_ANSWERS = 5000;

/**
 * How a station stands with the log. What needs a band or a square that is not known is not claimed. A null mode
 * stands for any mode.
 * @param {Chunks} chunks
 * @returns {StandingOf}
 */
export function createStandings(chunks) {
  /** The latest contacts first, as the likeliest to be with a station on the band. @type {Worked[] | undefined} */
  let all;
  /** A long log has hundreds of chunks to ask, and the same stations are heard slot after slot. @type {Map<string, boolean>} */
  const answers = new Map();

  /** @param {string} question @param {(worked: Worked) => boolean | undefined} holds */
  function ask(question, holds) {
    all ??= Object.values(chunks).map(workedIn).reverse();
    if (answers.size > MAX_ANSWERS) answers.clear();
    if (!answers.has(question)) answers.set(question, all.some(holds));
    return /** @type {boolean} */ (answers.get(question));
  }

  /** @param {number} id @param {string | null} band Null for any. */
  const hasEntity = (id, band) =>
    ask(`#${id} ${band}`, ({ chunk, entitiesByBand }) =>
      (band ? entitiesByBand.get(band) : summaryOf(chunk).entities)?.has(id),
    );

  /** @param {number} square */
  const hasSquare = square => ask(`${square}`, ({ squares }) => squares.has(square));

  /** @param {string} call @param {string} band @param {string | null} mode */
  const hasCall = (call, band, mode) =>
    ask(
      `${call} ${band} ${mode}`,
      ({ calls, chunk }) =>
        calls.has(call) &&
        chunk.some(r => r.call === call && r.band === band && r.mode === (mode ?? r.mode) && !r.demo),
    );

  /** @param {string} call @param {string | null | undefined} grid @param {string | null} band @returns {Standing['want']} */
  function wantOf(call, grid, band) {
    const entity = lookupDxcc(call);
    if (entity && !hasEntity(entity.id, null)) return 'dxcc';
    if (entity && !hasEntity(entity.id, band)) return 'dxccOnBand';
    return grid && !hasSquare(squareKey(grid)) ? 'square' : null;
  }

  return ({ call, grid, freqHz, mode }) => {
    if (!call) return UNKNOWN_STANDING;
    const band = bandOf(freqHz);
    return standing(wantOf(call, grid, band), band !== null && hasCall(call, band, mode));
  };
}

/** The real contacts with one station under any form of its call, newest first. @param {Chunks} chunks @param {string} call */
export function contactsWith(chunks, call) {
  const base = baseCall(call);
  return Object.values(chunks)
    .filter(chunk => workedIn(chunk).callText.includes(base))
    .flatMap(chunk => chunk.filter(record => !record.demo && isSameStation(record.call, call)))
    .sort((a, b) => b.startMs - a.startMs);
}
