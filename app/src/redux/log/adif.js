import { nanoid } from '@reduxjs/toolkit';
import { exportAdif } from 'hamdigi-core/adif/exporter.js';
import { createImporter, MAX_IMPORT_BYTES } from 'hamdigi-core/adif/importer.js';
import { summaryOf } from 'hamdigi-core/log/summary.js';
import { PRODUCT } from 'hamdigi-core/product.js';
import { actionChannel, call, flush, getContext, put, select } from 'redux-saga/effects';
import { selectChunks } from './selectors';
import { exportEnded, importEnded, importProgressed, importStopped } from './slice';
import { writeChunk } from './stored';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('../services/types').Services} Services */
/** @typedef {import('./slice').Chunk} Chunk */
/** @typedef {import('./slice').ImportError} ImportError */
/** @typedef {{importer: ReturnType<typeof createImporter>, stored: Record<string, Chunk>, stopped: boolean}} Run */

/** Both are about one frame's work for an interpreter. The screen is drawn while the next piece is fetched. */
const PIECE_BYTES = 48 * 1024;
const CHUNKS_PER_TURN = 20;

/** @param {Run} run @returns {Saga} */
function* excludeLog({ importer }) {
  const { time } = yield getContext('services');
  /** @type {Chunk[]} */
  const chunks = Object.values(yield select(selectChunks));
  for (const [index, chunk] of chunks.entries()) {
    importer.exclude(chunk);
    if ((index + 1) % CHUNKS_PER_TURN === 0) yield call(time.sleep, 0);
  }
}

/** @param {Run} run @param {Chunk[]} chunks @returns {import('redux-saga').SagaIterator<boolean>} */
function* store({ stored }, chunks) {
  const { storage } = yield getContext('services');
  for (const chunk of chunks) {
    try {
      yield call(writeChunk, storage, chunk[0].id, chunk);
    } catch {
      return false;
    }
    summaryOf(chunk);
    stored[chunk[0].id] = chunk;
  }
  return true;
}

/** @param {Run} run @param {import('../services/types').PickedFile} file @returns {import('redux-saga').SagaIterator<ImportError | null>} */
function* readAndStore(run, file) {
  if (file.sizeBytes > MAX_IMPORT_BYTES) return 'tooLarge';
  // Stopping waits for the write under way, so that what is stored and what is shown stay the same.
  const stops = yield actionChannel(importStopped.match);
  try {
    yield put(importProgressed(0));
    yield call(excludeLog, run);
    for (let at = 0; at < file.sizeBytes; at += PIECE_BYTES) {
      run.stopped = (yield flush(stops)).length > 0;
      if (run.stopped) return null;
      const bytes = yield call(file.read, at, PIECE_BYTES);
      if (!(yield call(store, run, run.importer.push(bytes)))) return 'notStored';
      yield put(importProgressed(Math.floor((100 * at) / file.sizeBytes) / 100));
    }
    if (!(yield call(store, run, run.importer.end()))) return 'notStored';
    return run.importer.tally().recordCount === 0 ? 'notAdif' : null;
  } finally {
    stops.close();
  }
}

/** An import that ends early keeps what it has stored, and importing the file again adds the rest. @returns {Saga} */
export function* importFile() {
  /** @type {Services} */
  const { files } = yield getContext('services');
  /** @type {Run} */
  const run = { importer: createImporter({ newId: nanoid }), stored: {}, stopped: false };
  let file = null;
  let error;
  try {
    file = yield call(files.pick);
    if (!file) return;
    error = yield call(readAndStore, run, file);
  } catch {
    error = 'notRead';
  } finally {
    file?.close();
  }
  const addedCount = Object.values(run.stored).reduce((sum, chunk) => sum + chunk.length, 0);
  yield put(
    importEnded({ chunks: run.stored, result: { ...run.importer.tally(), addedCount, error, stopped: run.stopped } }),
  );
}

/** @returns {Saga} */
export function* exportLog() {
  /** @type {Services} */
  const { files } = yield getContext('services');
  const nowMs = (yield getContext('live')).utcNow();
  const parts = exportAdif(yield select(selectChunks), {
    programName: PRODUCT.name,
    programVersion: PRODUCT.version,
    nowMs,
  });
  const name = `hamdigi-${new Date(nowMs).toISOString().slice(0, 10)}.adi`;
  try {
    // With a text type, browsers and mail programs add ".txt" to the name.
    yield call(files.share, { name, mimeType: 'application/octet-stream', parts });
    yield put(exportEnded({ failed: false }));
  } catch {
    yield put(exportEnded({ failed: true }));
  }
}
