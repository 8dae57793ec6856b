import { fork, getContext, put, select, takeEvery } from 'redux-saga/effects';
import { decodesHeard } from '../decodes/slice';
import { follow } from '../effects';
import { selectIsLogEmpty } from '../log/selectors';
import { selectTransmission } from '../ptt/selectors';
import { messageSent } from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */

/** A station that keeps calling us, or a country that stays on the band, makes the phone vibrate once. */
const ALERT_AGAIN_MS = { toMe: 2 * 60_000, dxcc: 60 * 60_000 };

/** @returns {Saga} */
function* alert() {
  /** @type {import('../services/types').Services} */
  const { haptics } = yield getContext('services');
  /** @type {Map<string | null, number>} By call or by country. */
  const quietUntilMs = new Map();
  yield takeEvery(
    decodesHeard.match,
    /** @returns {Saga} */ function* ({ payload }) {
      // With nothing in the log every country is new, which is no news.
      const hasLog = !(yield select(selectIsLogEmpty));
      let isNews = false;
      for (const { rank, call, entity, slotStartMs } of payload.decodes) {
        if (rank !== 'toMe' && !(rank === 'dxcc' && hasLog)) continue;
        const subject = rank === 'toMe' ? call : entity;
        quietUntilMs.forEach((ms, other) => ms <= slotStartMs && quietUntilMs.delete(other));
        isNews ||= !quietUntilMs.has(subject);
        quietUntilMs.set(subject, slotStartMs + ALERT_AGAIN_MS[rank]);
      }
      if (isNews) haptics.alert();
    },
  );
}

/** @param {import('../ptt/slice').Transmission} transmission @returns {Saga} */
function* noteSent(transmission) {
  if (transmission.kind !== 'digital' || transmission.phase !== 'onAir') return;
  const { text, slotStartMs, offsetHz } = transmission;
  yield put(messageSent({ text, slotStartMs, offsetHz }));
}

/** @returns {Saga} */
export default function* activitySaga() {
  yield fork(alert);
  yield* follow(selectTransmission, noteSent);
}
