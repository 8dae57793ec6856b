import { nanoid } from '@reduxjs/toolkit';
import { createImporter, MAX_IMPORT_BYTES } from 'hamdigi-core/adif/importer.js';
import { workedIn } from 'hamdigi-core/log/standings.js';
import { actionChannel, call, flush, getContext, put, select, take } from 'redux-saga/effects';
import { paced } from './paced';
import { selectChunks, selectLog } from './selectors';
import { codePageAnswered, codePageAsked, importEnded, importProgressed, importStopped } from './slice';
import { prepareChunk, writeChunk } from './stored';

/**
 * @typedef {import('redux-saga').SagaIterator} Saga
 * @typedef {import('./slice').Chunk} Chunk
 * @typedef {object} Run
 * @property {import('../services/types').PickedFile} file
 * @property {import('redux-saga').FlushableChannel<import('@reduxjs/toolkit').Action>} stops
 * @property {Record<string, Chunk>} stored
 */

const PIECE_BYTES = 32 * 1024;
/** Of the progress bar. The rest is for storing. */
const READING_SHARE = 0.8;

/** @type {import('./slice').ImportResult} */
const NOTHING = {
  recordCount: 0,
  duplicateCount: 0,
  skipped: [],
  flawed: null,
  addedCount: 0,
  error: null,
  stopped: false,
};

/** Stopping waits for the write under way, so that what is stored and what is shown stay the same. @param {Run} run @param {number} fraction @returns {import('redux-saga').SagaIterator<boolean>} */
function* goesOn({ stops }, fraction) {
  const rounded = Math.floor(100 * fraction) / 100;
  if (rounded !== (yield select(selectLog)).importProgress) yield put(importProgressed(rounded));
  return (yield flush(stops)).length === 0;
}

/** @param {Run} run @param {Chunk[]} chunks @returns {import('redux-saga').SagaIterator<Partial<import('./slice').ImportResult>>} */
function* store(run, chunks) {
  const { storage } = yield getContext('services');
  for (const [index, chunk] of chunks.entries()) {
    if (!(yield call(goesOn, run, READING_SHARE + ((1 - READING_SHARE) * index) / chunks.length)))
      return { stopped: true };
    try {
      yield call(writeChunk, storage, chunk[0].id, chunk);
    } catch {
      return { error: 'notStored' };
    }
    prepareChunk(chunk);
    // Decodes may be on screen when the import ends, so the standings cannot wait as they do after loading.
    workedIn(chunk);
    run.stored[chunk[0].id] = chunk;
  }
  return {};
}

/**
 * Nothing is stored until the whole file is read, since its last byte may show that it is not UTF-8.
 * @param {Run} run @param {string | null} codePage
 * @returns {import('redux-saga').SagaIterator<import('./slice').ImportResult | null>} Null if no code page was named.
 */
function* readAndStore(run, codePage) {
  const { read, sizeBytes } = run.file;
  const importer = createImporter(codePage);
  for (let at = 0; at < sizeBytes; at += PIECE_BYTES) {
    if (!(yield call(goesOn, run, (READING_SHARE * at) / sizeBytes))) return { ...NOTHING, stopped: true };
    const sample = yield call(paced, importer.read(yield call(read, at, PIECE_BYTES)));
    if (sample === null) continue;
    yield put(codePageAsked(sample));
    const { payload: named } = yield take(codePageAnswered.match);
    return named && (yield call(readAndStore, run, named));
  }
  const { chunks, tally } = yield call(paced, importer.end(yield select(selectChunks), nanoid));
  if (tally.recordCount === 0) return { ...NOTHING, error: 'notAdif' };
  return { ...NOTHING, ...tally, ...(yield call(store, run, chunks)) };
}

/** An import that ends early keeps what it has stored, and importing the file again adds the rest. @returns {Saga} */
export function* importFile() {
  /** @type {import('../services/types').Services} */
  const { files } = yield getContext('services');
  const stops = yield actionChannel(importStopped.match);
  /** @type {Record<string, Chunk>} */
  const stored = {};
  let file = null;
  let result;
  try {
    file = yield call(files.pick);
    if (!file) return;
    if (file.sizeBytes > MAX_IMPORT_BYTES) result = { ...NOTHING, error: 'tooLarge' };
    else result = yield call(readAndStore, { file, stops, stored }, null);
  } catch {
    result = { ...NOTHING, error: 'notRead' };
  } finally {
    stops.close();
    file?.close();
  }
  const addedCount = Object.values(stored).reduce((sum, chunk) => sum + chunk.length, 0);
  yield put(importEnded({ chunks: stored, result: result && { ...result, addedCount } }));
}
