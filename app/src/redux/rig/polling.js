import { CatError, isCatError } from 'hamdigi-core/cat/rig.js';
import { call, getContext, put, race, select } from 'redux-saga/effects';
import { selectIsKeyed, selectTransmission } from '../ptt/selectors';
import { waitUntil } from '../effects';
import { rigRead, swrRead } from './slice';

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

/** A radio may refuse to be read while it transmits; only silence means that it is lost. @param {Rig} rig @returns {Saga} */
function* readDialAlone(rig) {
  try {
    const dialHz = yield call(readDialHz, rig);
    yield put(rigRead({ dialHz }));
  } catch (error) {
    if (!isCatError(error, 'refused')) throw error;
  }
}

/** Out of turn. If the radio fails, the polling finds that too, and says so. @returns {Saga} */
export function* readDialNow() {
  const { rig } = yield getContext('live');
  try {
    if (rig) yield call(readDialAlone, rig);
  } catch (error) {
    if (!(error instanceof CatError)) throw error;
  }
}

/** @param {Rig} rig @returns {Saga} */
function* pollWhileKeyed(rig) {
  const { time } = yield getContext('services');
  // A signal is handed over before it keys, which leaves time to find that the knob has been turned.
  yield call(readDialAlone, rig);
  yield call(time.sleep, SWR_POLL_MS);
  while (yield select(selectIsKeyed)) {
    const swr = yield call(rig.readSwr);
    // A meter falls back as the carrier ends, and the reading before that is the one worth keeping.
    if ((yield select(selectTransmission))?.phase === 'onAir') yield put(swrRead(swr));
    yield call(readDialAlone, rig);
    yield call(time.sleep, swr === null ? POLL_MS : SWR_POLL_MS);
  }
  // Mode and split went unread meanwhile, and the next transmission may be close.
  yield put(rigRead(yield call(readRig, rig)));
}

/** Keeps `live.rig` set and the store current, until the radio fails with a `CatError`. @param {Rig} rig @returns {Saga} */
export function* poll(rig) {
  const { time } = yield getContext('services');
  /** @type {import('../live').Live} */
  const live = yield getContext('live');
  try {
    const first = yield call(readRig, rig);
    live.rig = rig;
    yield put(rigRead(first));
    while (true) {
      const { keyed } = yield race({ keyed: call(waitUntil, selectIsKeyed), due: call(time.sleep, POLL_MS) });
      yield keyed ? call(pollWhileKeyed, rig) : put(rigRead(yield call(readRig, rig)));
    }
  } finally {
    if (live.rig === rig) live.rig = null;
  }
}
