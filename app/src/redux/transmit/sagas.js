import { call, fork, getContext, put, race, select, take, takeEvery } from 'redux-saga/effects';
import { follow, waitUntil } from '../effects';
import { selectIsKeyed, selectTransmission } from '../ptt/selectors';
import { haltPressed, txReleased, txStopped } from '../ptt/slice';
import { selectSwr } from '../rig/selectors';
import { swrRead } from '../rig/slice';
import { runKeying } from './keying';
import { selectTxRefusal } from './refusal';
import { swrTripped, tunePressed, txRefused, txRequested } from './slice';

/** @typedef {import('redux-saga').SagaIterator} SagaIterator */

/** Most radios fold back their power from here. */
const MAX_SWR = 3;
/** An automatic tuner needs a few seconds of carrier, at a high SWR, to find its match. */
const TUNER_GRACE_MS = 5000;

/** @returns {SagaIterator} */
function* guardSwr() {
  const { utcNow } = yield getContext('live');
  const [current, swr] = [yield select(selectTransmission), yield select(selectSwr)];
  const isMatching = current?.kind === 'tune' && utcNow() - current.startMs < TUNER_GRACE_MS;
  if (swr !== null && swr > MAX_SWR && current?.phase === 'onAir' && !isMatching) yield put(swrTripped(swr));
}

/** @returns {SagaIterator} */
function* toggleTune() {
  if ((yield select(selectTransmission))?.kind === 'tune') return yield put(txReleased());
  if (yield select(selectTxRefusal, { kind: 'tune' })) return yield put(txRefused({ kind: 'tune' }));
  yield put(txStopped(null));
  const { free } = yield race({ free: call(waitUntil, state => !selectIsKeyed(state)), _: take(haltPressed.match) });
  if (free) yield put(txRequested({ kind: 'tune' }));
}

/** @returns {SagaIterator} */
function* tickOnKeying() {
  /** @type {import('../services/types').Services} */
  const { haptics } = yield getContext('services');
  yield call(waitUntil, state => selectTransmission(state)?.phase === 'onAir');
  try {
    haptics.tick();
    yield call(waitUntil, state => !selectIsKeyed(state));
  } finally {
    haptics.tick();
  }
}

/** @returns {SagaIterator} */
export default function* transmitSaga() {
  yield takeEvery(swrRead.match, guardSwr);
  yield takeEvery(tunePressed.match, toggleTune);
  yield fork(runKeying);
  yield* follow(selectIsKeyed, tickOnKeying);
}
