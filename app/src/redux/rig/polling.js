import { isCatError } from 'hamdigi-core/cat/rig.js';
import { call, getContext, put, race, select } from 'redux-saga/effects';
import { selectIsKeyed } from '../transmit/selectors';
import { waitUntil } from '../waitUntil';
import { selectRig } from './selectors';
import { rigMoved, rigRead, swrRead } from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('hamdigi-core/cat/rig.js').Rig} Rig */
/** @typedef {import('./slice').Reading} Reading */

/** Decolink stops sending audio while it asks the radio, so no faster than this. */
const POLL_MS = 1000;
const SWR_POLL_MS = 500;

/** @param {Rig} rig */
const readDialHz = rig =>
  rig.readDialHz().catch(error => {
    // A radio on a bare PTT line keys, but has no dial to read.
    if (isCatError(error, 'unsupported')) return null;
    throw error;
  });

/** @param {Rig} rig @returns {Promise<Reading>} */
export const readRig = async rig => ({
  dialHz: await readDialHz(rig),
  rigMode: await rig.readMode(),
  split: await rig.readSplit(),
});

/** @param {Reading} reading @returns {Saga} */
export function* report(reading) {
  /** @type {Reading} */
  const before = (yield select(selectRig)).reading;
  const moved = /** @type {const} */ (['dialHz', 'rigMode']).some(
    key => before[key] !== null && reading[key] !== null && before[key] !== reading[key],
  );
  yield put(rigRead(reading));
  if (moved) yield put(rigMoved());
}

/** A radio may refuse to be read while it transmits; only silence means that it is lost. @param {Rig} rig @returns {Saga} */
function* pollKeyed(rig) {
  const swr = yield call(rig.readSwr);
  // Meters fall back as the carrier ends, and the last true reading is the one worth keeping.
  if (yield select(selectIsKeyed)) yield put(swrRead(swr));
  try {
    const dialHz = yield call(readDialHz, rig);
    yield call(report, { ...(yield select(selectRig)).reading, dialHz });
  } catch (error) {
    if (!isCatError(error, 'refused')) throw error;
  }
}

/** Keeps `live.rig` set and the store current, until the radio fails with a `CatError`. @param {Rig} rig @returns {Saga} */
export function* poll(rig) {
  const { time } = yield getContext('services');
  /** @type {import('../live').Live} */
  const live = yield getContext('live');
  try {
    const first = yield call(readRig, rig);
    live.rig = rig;
    yield call(report, first);
    while (true) {
      if (!(yield select(selectIsKeyed))) yield race([call(time.sleep, POLL_MS), call(waitUntil, selectIsKeyed)]);
      if (yield select(selectIsKeyed)) yield call(time.sleep, SWR_POLL_MS);
      if (yield select(selectIsKeyed)) yield call(pollKeyed, rig);
      else yield call(report, yield call(readRig, rig));
    }
  } finally {
    if (live.rig === rig) live.rig = null;
  }
}
