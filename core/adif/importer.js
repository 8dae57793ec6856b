import { createChunkPacker } from '../log/chunks.js';
import { createDuplicateIndex } from '../log/duplicates.js';
import { createAdifReader } from './reader.js';
import { adifToQso } from './toQso.js';

/**
 * @typedef {import('../log/chunks.js').Chunk} Chunk
 * @typedef {object} Skipped
 * @property {import('./toQso.js').SkipReason} reason
 * @property {number} count
 * @property {number[]} first Places of the first few in the file, counting records from 1.
 * @typedef {{recordCount: number, duplicateCount: number, skipped: Skipped[]}} ImportTally
 */

export const MAX_IMPORT_BYTES = 150e6;
const LISTED_SKIPS = 5;

/**
 * Turns the pieces of an ADIF file into chunks of the contacts that are not in the log yet.
 * @param {{newId: () => string}} options
 */
export function createImporter({ newId }) {
  const reader = createAdifReader();
  const known = createDuplicateIndex();
  const packer = createChunkPacker();
  /** @type {Map<Skipped['reason'], Skipped>} */
  const skipped = new Map();
  let recordCount = 0;
  let duplicateCount = 0;

  /** @param {Skipped['reason']} reason */
  function skip(reason) {
    const { count, first } = skipped.get(reason) ?? { count: 0, first: [] };
    skipped.set(reason, { reason, count: count + 1, first: [...first, recordCount].slice(0, LISTED_SKIPS) });
  }

  /** @param {import('./reader.js').AdifRecord[]} records */
  function take(records) {
    /** @type {Chunk[]} */
    const chunks = [];
    for (const record of records) {
      recordCount++;
      const qso = adifToQso(record);
      if (typeof qso === 'string') {
        skip(qso);
      } else if (known.has(qso)) {
        duplicateCount++;
      } else {
        const added = Object.assign(qso, { id: newId() });
        known.add(added);
        const full = packer.add(added);
        if (full) chunks.push(full);
      }
    }
    return chunks;
  }

  return {
    /** To be called for each chunk of the log, before the file. @param {Chunk} chunk */
    exclude: chunk => chunk.forEach(known.add),
    /** @param {Uint8Array} bytes */
    push: bytes => take(reader.push(bytes)),
    end() {
      const chunks = take(reader.end());
      const rest = packer.flush();
      return rest ? [...chunks, rest] : chunks;
    },
    /** @returns {ImportTally} */
    tally: () => ({ recordCount, duplicateCount, skipped: [...skipped.values()] }),
  };
}
