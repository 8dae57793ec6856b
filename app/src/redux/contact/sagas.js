import { isAnyOf } from '@reduxjs/toolkit';
import { isSameStation } from 'hamdigi-core/callsign.js';
import { call, fork, getContext, put, race, select, take, takeEvery } from 'redux-saga/effects';
import { decodesHeard } from '../decodes/slice';
import { follow, waitUntil } from '../effects';
import { offsetsMoved } from '../modem/slice';
import { selectMyCall } from '../operator/selectors';
import { isSamePlace, selectPlace } from '../place/selectors';
import { txKeyed, txStopped } from '../ptt/slice';
import { selectSettings } from '../settings/selectors';
import { selectTxRefusal } from '../transmit/refusal';
import { selectRefused } from '../transmit/selectors';
import { refusalLapsed, txNoticeCleared, txRefused } from '../transmit/slice';
import { feed } from './feed';
import { logCompleted } from './logging';
import { selectStandingRefusal } from './notice';
import { selectDueAfter, selectIsArmed, selectLateCall, selectSequencer } from './selectors';
import {
  cqPressed,
  decodeTapped,
  enablePressed,
  lateContactNoted,
  messageEdited,
  operatorTouched,
  parityChosen,
  stepPicked,
} from './slice';
import { countAsSent, takeTurns } from './turns';

/** @typedef {import('redux-saga').SagaIterator} SagaIterator */
/** @typedef {import('../services/types').Services} Services */
/** @typedef {import('./slice').SequencerEvent} SequencerEvent */

const WATCHDOG_MS = 6 * 60_000;
const LATE_CONTACT_SHOWN_MS = 20_000;

const isTouch = isAnyOf(
  operatorTouched,
  enablePressed,
  cqPressed,
  decodeTapped,
  messageEdited,
  stepPicked,
  parityChosen,
);

/**
 * Arms by `event` if the message that it leads to may be sent, and otherwise says why not.
 * @param {SequencerEvent} event @param {SequencerEvent[]} [ifRefused] What is to be done all the same.
 * @returns {SagaIterator}
 */
function* arm(event, ifRefused = []) {
  const intent = { kind: 'digital', ...(yield select(selectDueAfter, event)) };
  const isRefused = yield select(selectTxRefusal, intent);
  yield call(feed, ...(isRefused ? ifRefused : [event]));
  yield put(isRefused ? txRefused(intent) : txNoticeCleared());
}

/** @param {ReturnType<typeof decodeTapped>} action @returns {SagaIterator} */
function* callStation({ payload: heard }) {
  if (!isSamePlace(heard, yield select(selectPlace))) {
    // While our own dial is in doubt, where he was heard may yet turn out to be here.
    const place = (yield select(selectTxRefusal)) ? null : heard;
    return yield put(txRefused({ kind: 'digital', place }));
  }
  if (!heard.call || isSameStation(heard.call, yield select(selectMyCall))) {
    return yield put(offsetsMoved({ rxOffsetHz: heard.offsetHz }));
  }
  const { holdTxOffset } = yield select(selectSettings);
  yield put(offsetsMoved({ rxOffsetHz: heard.offsetHz, txOffsetHz: holdTxOffset ? undefined : heard.offsetHz }));
  const choice = /** @type {const} */ ({ type: 'choose', heard });
  yield call(arm, choice, [choice, { type: 'disarm' }]);
}

/** @param {ReturnType<typeof decodesHeard>} action @returns {SagaIterator} */
function* hearDecodes({ payload }) {
  const here = yield select(selectPlace);
  /** @type {SequencerEvent[]} */
  const events = payload.decodes.map(heard => ({ type: isSamePlace(heard, here) ? 'heard' : 'heardElsewhere', heard }));
  yield call(feed, ...events);
}

/** A dial that is merely unknown for a while has not moved. @returns {SagaIterator} */
function* followPlace() {
  let known = yield select(selectPlace);
  while (true) {
    const before = known;
    known = yield call(waitUntil, state => {
      const place = selectPlace(state);
      return !isSamePlace(place, before) && place !== before && (place.dialHz || place.mode !== before.mode) && place;
    });
    yield call(feed, { type: 'moved', place: known });
  }
}

/** @returns {SagaIterator} */
function* runWatchdog() {
  /** @type {Services} */
  const { time } = yield getContext('services');
  while ((yield race({ touched: take(isTouch), expired: call(time.sleep, WATCHDOG_MS) })).touched);
  yield put(txStopped({ code: 'watchdog' }));
}

/** @returns {SagaIterator} */
function* runArmed() {
  yield fork(runWatchdog);
  yield call(takeTurns);
}

/** @returns {SagaIterator} */
function* expireLateContact() {
  yield call((yield getContext('services')).time.sleep, LATE_CONTACT_SHOWN_MS);
  yield put(lateContactNoted(null));
}

/** A refusal whose cause has gone must not come back with the next cause. @returns {SagaIterator} */
function* lapseRefusals() {
  while (true) {
    yield call(waitUntil, state => selectRefused(state) && !selectStandingRefusal(state));
    yield put(refusalLapsed());
  }
}

/** The decoder looks at the RX offset first, so that follows the partner. @returns {SagaIterator} */
function* followPartner() {
  yield* follow(
    state => selectSequencer(state).attempt?.dxOffsetHz ?? null,
    function* (rxOffsetHz) {
      yield put(offsetsMoved({ rxOffsetHz }));
    },
  );
}

/** @returns {SagaIterator} */
export default function* contactSaga() {
  yield takeEvery(enablePressed.match, () => arm({ type: 'enable' }));
  yield takeEvery(cqPressed.match, () => arm({ type: 'cq' }));
  yield takeEvery(decodeTapped.match, callStation);
  yield takeEvery(messageEdited.match, ({ payload }) => feed({ type: 'edit', ...payload }));
  yield takeEvery(decodesHeard.match, hearDecodes);
  yield takeEvery(txKeyed.match, countAsSent);
  yield fork(() => follow(selectIsArmed, runArmed));
  yield fork(() => follow(selectLateCall, expireLateContact));
  for (const saga of [followPlace, followPartner, logCompleted, lapseRefusals]) yield fork(saga);
}
