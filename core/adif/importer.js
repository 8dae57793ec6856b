import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { createChunkPacker } from '../log/chunks.js';
import { createDuplicateFinder } from '../log/duplicates.js';
import { sampleOf } from './codePages.js';
import { createAdifReader } from './reader.js';
import { adifToQso, COPY_FIELD } from './toQso.js';

/**
 * @typedef {import('../log/chunks.js').Chunk} Chunk
 * @typedef {object} Remark
 * @property {import('./toQso.js').SkipReason | 'flawed'} reason
 * @property {number} count
 * @property {number[]} first Places of the first few in the file, counting records from 1.
 * @typedef {{recordCount: number, duplicateCount: number, skipped: Remark[], flawed: Remark | null}} ImportTally
 */

export const MAX_IMPORT_BYTES = 150e6;
const LISTED_PLACES = 5;
const STEP_BYTES = 2048;
const STEP_RECORDS = 50;

/**
 * Turns the pieces of an ADIF file into chunks of the contacts that are not in the log yet.
 * @param {string | null} codePage Without one, the file must be UTF-8, or UTF-16 with its byte-order mark.
 */
export function createImporter(codePage) {
  const reader = createAdifReader();
  const duplicates = createDuplicateFinder();
  /** @type {import('../log/duplicates.js').Incoming[]} */
  const incoming = [];
  /** @type {Map<Remark['reason'], Remark>} */
  const remarks = new Map();
  let recordCount = 0;
  /** @type {InstanceType<typeof TextDecoder> | undefined} */
  let decoder;
  /** A character that is cut by the end of one step fails only in the next. @type {Uint8Array} */
  let lastStep = new Uint8Array(0);

  /** @param {Remark['reason']} reason */
  function remark(reason) {
    const { count, first } = remarks.get(reason) ?? { count: 0, first: [] };
    remarks.set(reason, { reason, count: count + 1, first: [...first, recordCount].slice(0, LISTED_PLACES) });
  }

  /** @param {import('./reader.js').AdifRecord} record */
  function take(record) {
    recordCount++;
    const qso = adifToQso(record);
    if (typeof qso === 'string') return remark(qso);
    if (record.isFlawed) remark('flawed');
    const entry = { qso, copy: record.fields[COPY_FIELD] ?? '', isDuplicate: false };
    incoming.push(entry);
    duplicates.add(entry);
  }

  return {
    /** @param {Uint8Array} bytes @returns {import('../steps.js').Steps<string | null>} A sample for `previewOf`, if they are not UTF-8. */
    *read(bytes) {
      decoder ??= new TextDecoder(codePage ?? getBOMEncoding(bytes) ?? 'utf-8', { fatal: codePage === null });
      for (let at = 0; at < bytes.length; at += STEP_BYTES) {
        const step = bytes.subarray(at, at + STEP_BYTES);
        let text;
        try {
          text = decoder.decode(step, { stream: true });
        } catch {
          return sampleOf([lastStep, bytes.subarray(at)]);
        }
        lastStep = step;
        yield reader.push(text).forEach(take);
      }
      return null;
    },

    /**
     * @param {import('../log/chunks.js').Chunks} log
     * @param {() => string} newId
     * @returns {import('../steps.js').Steps<{chunks: Chunk[], tally: ImportTally}>}
     */
    *end(log, newId) {
      reader.end().forEach(take);
      yield* duplicates.mark(log);
      const packer = createChunkPacker();
      /** @type {Chunk[]} */
      const chunks = [];
      let duplicateCount = 0;
      for (let at = 0; at < incoming.length; at++) {
        const { qso, isDuplicate } = incoming[at];
        if (isDuplicate) duplicateCount++;
        const full = isDuplicate ? null : packer.add(Object.assign(qso, { id: newId(), savedMs: 0 }));
        if (full) chunks.push(full);
        if (at % STEP_RECORDS === 0) yield;
      }
      const rest = packer.flush();
      if (rest) chunks.push(rest);
      const skipped = [...remarks.values()].filter(({ reason }) => reason !== 'flawed');
      return { chunks, tally: { recordCount, duplicateCount, skipped, flawed: remarks.get('flawed') ?? null } };
    },
  };
}
