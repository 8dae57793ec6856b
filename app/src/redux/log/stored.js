import { nanoid } from '@reduxjs/toolkit';
import { decodeChunk, encodeChunk } from 'hamdigi-core/log/chunks.js';
import { searchIndexOf } from 'hamdigi-core/log/searchIndex.js';
import { summaryOf } from 'hamdigi-core/log/summary.js';

/**
 * Each chunk is one value, and there is no index that could disagree with them. So a write is as atomic as the
 * storage's own.
 * @typedef {import('../services/types').Storage} Storage
 * @typedef {import('./slice').Chunk} Chunk
 */

const PREFIX = 'log.';
const DAMAGED_PREFIX = 'damagedLog.';
const EXPORT_KEY = 'lastExport';
const EXPORT_VERSION = 1;

/** Works out what the screens will ask of a chunk, so that they need not do it for the whole log at once. @param {Chunk} chunk */
export function prepareChunk(chunk) {
  summaryOf(chunk);
  searchIndexOf(chunk);
}

/** @param {Storage} storage */
export const listChunks = async storage =>
  (await storage.keys()).filter(key => key.startsWith(PREFIX)).map(key => key.slice(PREFIX.length));

/** @param {Storage} storage @param {string} chunkId @returns {Promise<ReturnType<typeof decodeChunk>>} */
export async function readChunk(storage, chunkId) {
  const text = await storage.get(PREFIX + chunkId).catch(() => '');
  const read = text === null ? { chunk: [], isDamaged: false } : decodeChunk(text);
  if (typeof read !== 'string') prepareChunk(read.chunk);
  return read;
}

/** Copies a damaged chunk to a key that is never written again. @param {Storage} storage @param {string} chunkId */
export async function keepOriginal(storage, chunkId) {
  const text = await storage.get(PREFIX + chunkId);
  if (text !== null) await storage.set(`${DAMAGED_PREFIX}${chunkId}.${nanoid(6)}`, text);
}

/** @param {Storage} storage @param {string} chunkId @param {Chunk} chunk */
export const writeChunk = (storage, chunkId, chunk) =>
  chunk.length > 0 ? storage.set(PREFIX + chunkId, encodeChunk(chunk)) : storage.remove(PREFIX + chunkId);

/** Without it the next export only holds more than it need. @param {Storage} storage @returns {Promise<number>} */
export const readExportedMs = storage =>
  storage
    .get(EXPORT_KEY)
    .then(text => JSON.parse(text ?? ''))
    .then(({ version, exportedMs }) => (version === EXPORT_VERSION && Number.isFinite(exportedMs) ? exportedMs : 0))
    .catch(() => 0);

/** @param {Storage} storage @param {number} exportedMs */
export const writeExportedMs = (storage, exportedMs) =>
  storage.set(EXPORT_KEY, JSON.stringify({ version: EXPORT_VERSION, exportedMs })).catch(() => {});
