import { isSameStation } from 'hamdigi-core/callsign.js';
import { getContext, select, takeEvery } from 'redux-saga/effects';
import { decodesHeard } from '../decodes/slice';
import { selectMyCall } from '../operator/selectors';

/** A station that keeps calling, or is working us, makes the phone vibrate once. */
const ALERT_AGAIN_MS = 2 * 60_000;

/** @returns {import('redux-saga').SagaIterator} */
export default function* activitySaga() {
  /** @type {import('../services/types').Services} */
  const { haptics } = yield getContext('services');
  /** @type {import('../decodes/slice').HeardDecode[]} */
  let calls = [];
  yield takeEvery(decodesHeard.match, function* ({ payload }) {
    /** @type {string} */
    const myCall = yield select(selectMyCall);
    for (const decode of payload.decodes.filter(({ parts }) => parts.some(({ to }) => isSameStation(to, myCall)))) {
      calls = calls.filter(({ slotStartMs }) => decode.slotStartMs - slotStartMs < ALERT_AGAIN_MS);
      if (!calls.some(({ call: caller }) => caller === decode.call)) haptics.alert();
      calls.push(decode);
    }
  });
}
