import { exportAdif } from 'hamdigi-core/adif/exporter.js';
import { NO_FILTER, searchInSteps } from 'hamdigi-core/log/search.js';
import { call, getContext, put, select } from 'redux-saga/effects';
import { selectSettings } from '../settings/selectors';
import { paced } from './paced';
import { selectLog } from './selectors';
import { exportEnded, exportFailed } from './slice';
import { writeExportedMs } from './stored';

/**
 * An export of the contacts shown is for one purpose, such as POTA, and so does not count as the last export.
 * @param {ReturnType<typeof import('./slice').exportPressed>} action
 * @returns {import('redux-saga').SagaIterator}
 */
export function* exportLog({ payload: { scope, filter = NO_FILTER } }) {
  /** @type {import('../services/types').Services} */
  const { files, storage, time } = yield getContext('services');
  const own = { callsign: (yield select(selectSettings)).callsign, nowMs: (yield getContext('live')).utcNow() };
  /** @type {ReturnType<typeof selectLog>} */
  const { chunks, exportedMs } = yield select(selectLog);
  const beganMs = time.now();
  const wanted = { shown: filter, since: { ...NO_FILTER, savedAfterMs: exportedMs }, all: NO_FILTER }[scope];
  const records = yield call(paced, searchInSteps(chunks, wanted));
  const file = yield call(paced, exportAdif(records, own));
  let isShared;
  try {
    // With a text type, browsers and mail programs add ".txt" to the name.
    isShared = yield call(files.share, { name: file.name, mimeType: 'application/octet-stream', parts: file.parts });
  } catch {
    return yield put(exportFailed());
  }
  const { parts: _parts, lastSavedMs, ...result } = file;
  const latestMs = isShared && scope !== 'shown' ? Math.max(exportedMs, lastSavedMs, beganMs - 1) : exportedMs;
  if (latestMs !== exportedMs) yield call(writeExportedMs, storage, latestMs);
  yield put(exportEnded({ result: isShared ? result : null, exportedMs: latestMs }));
}
