import { BAND_NAMES } from '../bands/bands.js';
import { oncePer } from '../oncePer.js';
import { parkOf } from './park.js';
import { DAY_MS } from './record.js';

/** @typedef {import('./chunks.js').Chunks} Chunks */

/** What a chunk holds. Loading asks for it early, to spread the cost. */
export const summaryOf = oncePer((/** @type {import('./chunks.js').Chunk} */ chunk) => {
  const summary = {
    count: chunk.length,
    demoCount: 0,
    bandlessCount: 0,
    bands: /** @type {Set<string>} */ (new Set()),
    modes: /** @type {Set<string>} */ (new Set()),
    submodes: /** @type {Set<string>} */ (new Set()),
    /** Without the demo's. */
    entities: /** @type {Set<number>} */ (new Set()),
    lastSavedMs: 0,
    hasPark: false,
  };
  const { bands, modes, submodes, entities } = summary;
  for (const { band, mode, submode, dxccId, demo, extra, savedMs } of chunk) {
    if (band) bands.add(band);
    else summary.bandlessCount++;
    modes.add(mode);
    if (submode) submodes.add(submode);
    if (demo) summary.demoCount++;
    else if (dxccId) entities.add(dxccId);
    if (savedMs > summary.lastSavedMs) summary.lastSavedMs = savedMs;
    if (extra?.MY_SIG_INFO) summary.hasPark = true;
  }
  return summary;
});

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
    summary.entities.forEach(id => entities.add(id));
    summary.bands.forEach(band => bands.add(band));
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

/** @param {Chunks} chunks */
export const countBandless = chunks =>
  Object.values(chunks).reduce((sum, chunk) => sum + summaryOf(chunk).bandlessCount, 0);

/** The real contacts that were made or changed after a time. @param {Chunks} chunks @param {number} sinceMs */
export const countSavedSince = (chunks, sinceMs) =>
  Object.values(chunks)
    .filter(chunk => summaryOf(chunk).lastSavedMs > sinceMs)
    .reduce((sum, chunk) => sum + chunk.filter(({ savedMs, demo }) => savedMs > sinceMs && !demo).length, 0);

/**
 * The contacts that count towards an activation: POTA takes a station once for each band and mode in a UTC day.
 * @param {Chunks} chunks @param {string} park @param {number} day Counted from 1970.
 */
export function countFromPark(chunks, park, day) {
  const worked = new Set();
  for (const chunk of Object.values(chunks)) {
    if (!summaryOf(chunk).hasPark) continue;
    for (const record of chunk) {
      const counts = Math.floor(record.startMs / DAY_MS) === day && !record.demo && parkOf(record) === park;
      if (counts) worked.add(`${record.call} ${record.band} ${record.mode}`);
    }
  }
  return worked.size;
}
