import { decodeChunk, encodeChunk } from 'hamdigi-core/log/chunks.js';

/**
 * Each chunk is one value, and there is no index that could disagree with them. So a write is as atomic as the
 * storage's own.
 * @typedef {import('../services/types').Storage} Storage
 * @typedef {import('./slice').Chunk} Chunk
 */

const PREFIX = 'log.';

/** @param {Storage} storage */
export const listChunks = async storage =>
  (await storage.keys()).filter(key => key.startsWith(PREFIX)).map(key => key.slice(PREFIX.length));

/** @param {Storage} storage @param {string} chunkId @returns {Promise<Chunk | import('./slice').ChunkFault>} */
export const readChunk = (storage, chunkId) =>
  storage.get(PREFIX + chunkId).then(
    text => (text === null ? [] : decodeChunk(text)),
    () => 'unreadable',
  );

/** @param {Storage} storage @param {string} chunkId @param {Chunk} chunk */
export const writeChunk = (storage, chunkId, chunk) =>
  chunk.length > 0 ? storage.set(PREFIX + chunkId, encodeChunk(chunk)) : storage.remove(PREFIX + chunkId);
