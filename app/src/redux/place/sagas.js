import { revealsDial, stampOf } from 'hamdigi-core/bands/placeHistory.js';
import { getContext, put, select } from 'redux-saga/effects';
import { follow } from '../effects';
import { selectListening, selectPlaceHistory } from './selectors';
import { placeChanged } from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */

/**
 * Gives the function that says where a decode was heard.
 * @returns {import('redux-saga').SagaIterator<(decode: { mode: import('hamdigi-core/modes.js').ModeName, slotStartMs: number }) => import('hamdigi-core/bands/placeHistory.js').Stamp>}
 */
export function* getStamper() {
  const { time } = yield getContext('services');
  const utcAheadMs = (yield getContext('live')).utcNow() - time.monotonicMs();
  const history = yield select(selectPlaceHistory);
  return ({ mode, slotStartMs }) => stampOf(history, mode, slotStartMs - utcAheadMs);
}

/** @returns {Saga} */
export default function* placeSaga() {
  const { time } = yield getContext('services');
  yield* follow(
    selectListening,
    /** @returns {Saga} */ function* (listening) {
      const history = yield select(selectPlaceHistory);
      const revealed = revealsDial(history, listening) ? history[0].id : null;
      yield put(placeChanged({ listening, atMs: time.monotonicMs(), revealed }));
    },
  );
}
