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
 * @property {number} count
 * @property {Set<string>} worked Calls with their band and mode; entities, alone and with their band; squares.
 * @property {string} calls All in one text, which is quick to look through.
 * @property {Set<number | null>} entities
 * @property {Set<string | null>} bands
 * @property {Set<string>} modes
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
    count: chunk.length,
    calls: chunk.map(({ call }) => call).join(),
    worked: new Set(),
    entities: new Set(),
    bands: new Set(),
    modes: new Set(),
    demoCount: 0,
  };
  for (const { call, grid, band, mode, dxccId, demo } of chunk) {
    summary.bands.add(band);
    summary.modes.add(mode);
    if (demo) {
      summary.demoCount++;
    } else {
      summary.worked.add(`${call} ${band} ${mode}`).add(`#${dxccId}`).add(`#${dxccId} ${band}`);
      if (grid) summary.worked.add(squareKey(grid));
      summary.entities.add(dxccId);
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

  /** @param {string} key */
  function isLogged(key) {
    if (answers.size > MAX_ANSWERS) answers.clear();
    if (!answers.has(key))
      answers.set(
        key,
        all.some(({ worked }) => worked.has(key)),
      );
    return /** @type {boolean} */ (answers.get(key));
  }

  /** @param {string} call @param {string | null | undefined} grid @param {string | null} band @returns {Standing['want']} */
  function wantOf(call, grid, band) {
    const entity = lookupDxcc(call);
    if (entity && !isLogged(`#${entity.id}`)) return 'dxcc';
    if (entity && band && !isLogged(`#${entity.id} ${band}`)) return 'dxccOnBand';
    return grid && !isLogged(squareKey(grid)) ? 'square' : null;
  }

  /** @type {string[] | undefined} */
  let everyMode;
  return ({ call, grid, freqHz, mode }) => {
    if (!call) return UNKNOWN_STANDING;
    const band = bandOf(freqHz);
    const modes = mode === null ? (everyMode ??= totalsOf(chunks).modes) : [mode];
    const isWorked = band !== null && modes.some(one => isLogged(`${call} ${band} ${one}`));
    return standing(wantOf(call, grid, band), isWorked);
  };
}

/** The real contacts with one station under any form of its call, newest first. @param {Chunks} chunks @param {string} call */
export function contactsWith(chunks, call) {
  const base = baseCall(call);
  return Object.values(chunks)
    .filter(chunk => summaryOf(chunk).calls.includes(base))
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
    count += summary.count;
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
