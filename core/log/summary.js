import { BAND_NAMES, bandOf } from '../bands/bands.js';
import { baseCall, isSameStation } from '../callsign.js';
import { lookupDxcc } from '../dxcc/lookup.js';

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
 * @typedef {object} Summary
 * @property {Chunk} chunk
 * @property {Set<string | null>} bands
 * @property {Set<string>} modes
 * @property {string} callText All calls in one text, which is quick to look through for a part of one.
 * @property {Set<string>} calls This and the next three leave out the demo's contacts.
 * @property {Set<string>} squares
 * @property {Set<number | null>} entities
 * @property {Map<string | null, Set<number | null>>} entitiesByBand
 * @property {number} demoCount
 */

/** @type {WeakMap<Chunk, Summary>} */
const summaries = new WeakMap();

/** @param {string} grid */
const squareKey = grid => grid.slice(0, 4);

/** Computed once for a chunk. Loading asks for it early, to spread the cost. @param {Chunk} chunk */
export function summaryOf(chunk) {
  let summary = summaries.get(chunk);
  if (summary) return summary;
  summary = {
    chunk,
    bands: new Set(),
    modes: new Set(),
    callText: chunk.map(record => record.call).join(),
    calls: new Set(),
    squares: new Set(),
    entities: new Set(),
    entitiesByBand: new Map(),
    demoCount: 0,
  };
  const { bands, modes, calls, squares, entities, entitiesByBand } = summary;
  for (const { call, grid, band, mode, dxccId, demo } of chunk) {
    bands.add(band);
    modes.add(mode);
    if (demo) {
      summary.demoCount++;
    } else {
      calls.add(call);
      if (grid) squares.add(squareKey(grid));
      entities.add(dxccId);
      if (!entitiesByBand.get(band)?.add(dxccId)) entitiesByBand.set(band, new Set([dxccId]));
    }
  }
  summaries.set(chunk, summary);
  return summary;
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
  const all = Object.values(chunks).map(summaryOf);
  /** A long log has hundreds of chunks to ask, and the same stations are heard slot after slot. @type {Map<string, boolean>} */
  const answers = new Map();

  /** @param {string} question @param {(summary: Summary) => boolean | undefined} holds */
  function ask(question, holds) {
    if (answers.size > MAX_ANSWERS) answers.clear();
    if (!answers.has(question)) answers.set(question, all.some(holds));
    return /** @type {boolean} */ (answers.get(question));
  }

  /** @param {number} id @param {string | null} band Null for any. */
  const hasEntity = (id, band) =>
    ask(`#${id} ${band}`, ({ entities, entitiesByBand }) => (band ? entitiesByBand.get(band) : entities)?.has(id));

  /** @param {string} square */
  const hasSquare = square => ask(square, ({ squares }) => squares.has(square));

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
    .filter(chunk => summaryOf(chunk).callText.includes(base))
    .flatMap(chunk => chunk.filter(record => !record.demo && isSameStation(record.call, call)))
    .sort((a, b) => b.startMs - a.startMs);
}

/** What the log holds, for its heading and its filters. @param {Chunks} chunks */
export function totalsOf(chunks) {
  const entities = new Set();
  const bands = new Set();
  const modes = new Set();
  let count = 0;
  let demoCount = 0;
  for (const summary of Object.values(chunks).map(summaryOf)) {
    count += summary.chunk.length;
    demoCount += summary.demoCount;
    summary.entities.forEach(id => id && entities.add(id));
    summary.bands.forEach(band => band && bands.add(band));
    summary.modes.forEach(mode => modes.add(mode));
  }
  const otherBands = [...bands].filter(band => !BAND_NAMES.includes(band)).sort();
  return {
    count,
    demoCount,
    entityCount: entities.size,
    bands: /** @type {string[]} */ ([...BAND_NAMES.filter(band => bands.has(band)), ...otherBands]),
    modes: /** @type {string[]} */ ([...modes].sort()),
  };
}
