import { BAND_NAMES, bandOf } from '../bands/bands.js';
import { toPlainUpperCase } from '../callsign.js';
import { dxccById, lookupDxcc } from '../dxcc/lookup.js';

/**
 * @typedef {import('./chunks.js').Chunk} Chunk
 * @typedef {import('./chunks.js').Chunks} Chunks
 * @typedef {{newEntity: boolean, newCall: boolean}} NewFlags
 * @typedef {(heard: {call: string | null, freqHz: number | null, mode: string | null}) => NewFlags} NewFlagsOf
 *
 * @typedef {object} Summary
 * @property {string[]} texts What a search looks at, for each record.
 * @property {Set<string>} worked
 * @property {Set<number | null>} entities
 * @property {Set<string | null>} bands
 * @property {Set<string>} modes
 * @property {number} demoCount
 */

/** @type {WeakMap<Chunk, Summary>} */
const summaries = new WeakMap();

/** @type {Map<number | null, string>} */
const entityNames = new Map([[null, '']]);

/** @param {number | null} dxccId */
function entityName(dxccId) {
  if (dxccId !== null && !entityNames.has(dxccId)) entityNames.set(dxccId, dxccById(dxccId)?.name.toUpperCase() ?? '');
  return entityNames.get(dxccId);
}

/** @param {import('./record.js').QsoRecord} record */
function searchText({ call, grid, dxccId, notes, extra }) {
  const free = extra ? `${notes} ${extra.COMMENT ?? ''} ${extra.NAME ?? ''} ${extra.QTH ?? ''}` : notes;
  return `${call} ${grid ?? ''} ${entityName(dxccId)} ${free && toPlainUpperCase(free)}`;
}

/** Computed once for a chunk. Loading asks for it early, to spread the cost. @param {Chunk} chunk */
export function summaryOf(chunk) {
  let summary = summaries.get(chunk);
  if (summary) return summary;
  summary = {
    texts: chunk.map(searchText),
    worked: new Set(),
    entities: new Set(),
    bands: new Set(),
    modes: new Set(),
    demoCount: 0,
  };
  for (const { call, band, mode, dxccId, demo } of chunk) {
    summary.bands.add(band);
    summary.modes.add(mode);
    if (demo) {
      summary.demoCount++;
    } else {
      summary.worked.add(`${call} ${band} ${mode}`);
      summary.entities.add(dxccId);
    }
  }
  summaries.set(chunk, summary);
  return summary;
}

/** Equal flags are the same object, so that a row is redrawn only when its own flags change. */
const FLAGS = [false, true].map(newEntity => [false, true].map(newCall => Object.freeze({ newEntity, newCall })));

export const NOTHING_NEW = FLAGS[0][0];

/**
 * "New entity" is an entity that is not in the log; "new call" a call that is not in it on this band and mode.
 * A null mode stands for any mode.
 * @param {Chunks} chunks
 * @returns {NewFlagsOf}
 */
export function createNewFlags(chunks) {
  const all = Object.values(chunks).map(summaryOf);

  /** @param {string} call @param {string | null} band @param {string | null} mode */
  function isWorked(call, band, mode) {
    const prefix = `${call} ${band} `;
    const key = prefix + mode;
    if (mode !== null) return all.some(({ worked }) => worked.has(key));
    return all.some(({ worked, modes }) => [...modes].some(anyMode => worked.has(prefix + anyMode)));
  }

  return ({ call, freqHz, mode }) => {
    if (!call) return NOTHING_NEW;
    const entity = lookupDxcc(call);
    const newEntity = entity !== null && !all.some(({ entities }) => entities.has(entity.id));
    const band = bandOf(freqHz);
    return FLAGS[Number(newEntity)][Number(band !== null && !isWorked(call, band, mode))];
  };
}

/** What the log holds, for its heading and its filters. @param {Chunks} chunks */
export function totalsOf(chunks) {
  const entities = new Set();
  const bands = new Set();
  const modes = new Set();
  let count = 0;
  let demoCount = 0;
  for (const summary of Object.values(chunks).map(summaryOf)) {
    count += summary.texts.length;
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
