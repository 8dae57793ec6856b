import { prepareStandings } from 'hamdigi-core/log/standings.js';
import { all, call, cancel, fork, getContext, put, race, select, take, takeLeading } from 'redux-saga/effects';
import { waitUntil } from '../effects';
import { toServiceError } from '../services/serviceError';
import { dataCleared } from '../settings/slice';
import { exportLog } from './exporting';
import { importFile } from './importing';
import { paced } from './paced';
import { selectChunks, selectLog } from './selectors';
import {
  chunkWritten,
  exportPressed,
  importPressed,
  logLoaded,
  logNotListed,
  originalKept,
  saveRetried,
  writeFailed,
} from './slice';
import { keepOriginal, listChunks, readChunk, readExportedMs, writeChunk } from './stored';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('../services/types').Services} Services */

/** Each is decoded as it arrives, and the screen is drawn in between. */
const READS_AT_ONCE = 8;
const RETRY_MS = 5000;
/** The first decode is seconds away, and drawing the list comes before it. */
const STANDINGS_REST_MS = 50;

/** @returns {import('redux-saga').SagaIterator<string[]>} */
function* listUntilAnswered() {
  /** @type {Services} */
  const { storage, time } = yield getContext('services');
  while (true) {
    try {
      return yield call(listChunks, storage);
    } catch {
      yield put(logNotListed());
      yield call(time.sleep, RETRY_MS);
    }
  }
}

/** What cannot be read never enters the store, so nothing can write over it. @returns {Saga} */
function* load() {
  const { storage } = yield getContext('services');
  /** @type {string[]} */
  const ids = yield call(listUntilAnswered);
  /** @type {Record<string, import('./slice').Chunk>} */
  const chunks = {};
  /** @type {import('./slice').ChunkFault | null} */
  let fault = null;
  const damaged = [];
  const [unread, results] = [ids.values(), new Map()];
  /** @returns {Saga} */
  function* readOn() {
    for (const id of unread) results.set(id, yield call(readChunk, storage, id));
  }
  const readers = Array.from({ length: READS_AT_ONCE }, () => call(readOn));
  const [exportedMs] = yield all([call(readExportedMs, storage), ...readers]);
  for (const id of ids) {
    /** @type {Awaited<ReturnType<typeof readChunk>>} */
    const result = results.get(id);
    if (typeof result === 'string') {
      fault = fault === 'newer' ? fault : result;
    } else {
      chunks[id] = result.chunk;
      if (result.isDamaged) damaged.push(id);
    }
  }
  yield put(logLoaded({ chunks, fault, damaged, exportedMs }));
}

/** Writes every unsaved chunk once; one that fails does not hold up the rest. @returns {import('redux-saga').SagaIterator<boolean>} */
function* writeUnsaved() {
  const { storage } = yield getContext('services');
  let allWritten = true;
  for (const chunkId of (yield select(selectLog)).unsaved) {
    try {
      if ((yield select(selectLog)).damaged.includes(chunkId)) {
        yield call(keepOriginal, storage, chunkId);
        yield put(originalKept(chunkId));
      }
      const chunk = (yield select(selectLog)).chunks[chunkId];
      yield call(writeChunk, storage, chunkId, chunk);
      yield put(chunkWritten({ chunkId, chunk }));
    } catch (error) {
      allWritten = false;
      yield put(writeFailed(toServiceError(error).code === 'storageFull' ? 'storageFull' : 'notSaved'));
    }
  }
  return allWritten;
}

/** @returns {Saga} */
function* keepSaved() {
  const { time } = yield getContext('services');
  while (true) {
    yield call(waitUntil, state => selectLog(state).unsaved.length);
    if (yield call(writeUnsaved)) continue;
    const { chunks } = yield select(selectLog);
    const changed = call(waitUntil, state => selectLog(state).chunks !== chunks);
    yield race([changed, take(saveRetried.match), call(time.sleep, RETRY_MS)]);
  }
}

/** @returns {Saga} */
function* runLog() {
  yield fork(keepSaved);
  yield call(load);
  yield fork(paced, prepareStandings(yield select(selectChunks)), STANDINGS_REST_MS);
  yield takeLeading(importPressed.match, importFile);
  yield takeLeading(exportPressed.match, exportLog);
}

/** A write of ours may have been queued behind the clearing of the storage. @returns {Saga} */
function* removeStragglers() {
  const { storage } = yield getContext('services');
  for (const chunkId of yield call(listUntilAnswered)) {
    try {
      yield call(writeChunk, storage, chunkId, []);
    } catch {
      // The chunk is loaded next, so the operator sees that it is still there.
    }
  }
}

/** @returns {Saga} */
export default function* logSaga() {
  while (true) {
    const running = yield fork(runLog);
    yield take(dataCleared.match);
    yield cancel(running);
    yield call(removeStragglers);
  }
}
