import { isAnyOf } from '@reduxjs/toolkit';
import { bandOf } from 'hamdigi-core/bands/bands.js';
import { isSameStation } from 'hamdigi-core/callsign.js';
import { MODES } from 'hamdigi-core/modes.js';
import { dueMessage, stepSequencer } from 'hamdigi-core/sequencer/sequencer.js';
import { call, fork, getContext, put, race, select, take, takeEvery } from 'redux-saga/effects';
import { selectIsNotLive, selectIsReceiving } from '../connection/selectors';
import { decodeTapped, decodesHeard } from '../decodes/slice';
import { qsoCompleted } from '../log/slice';
import { selectDialHz, selectIsDialManual } from '../rig/selectors';
import { selectSettings } from '../settings/selectors';
import { selectTxEnabled, selectTxRefusal } from '../transmit/selectors';
import {
  cqPressed,
  enablePressed,
  operatorTouched,
  txDisarmed,
  txKeyed,
  txNoticeCleared,
  txRefused,
} from '../transmit/slice';
import { selectMode } from '../tuning/selectors';
import { offsetsMoved } from '../tuning/slice';
import { feed } from './feed';
import { selectMyCall, selectPlace, selectSequencer, selectStation } from './selectors';
import { messageEdited, parityChosen, placeChanged, sequencerFed, stepPicked } from './slice';
import { countAsSent, takeTurns } from './turns';

/** @typedef {import('redux-saga').SagaIterator} SagaIterator */
/** @typedef {import('../store').RootState} RootState */
/** @typedef {import('../services/types').Services} Services */
/** @typedef {import('./slice').Place} Place */
/** @typedef {import('./slice').SequencerEvent} SequencerEvent */

const WATCHDOG_MS = 6 * 60_000;
/** A station that keeps calling, or is working us, makes the phone vibrate once. */
const ALERT_AGAIN_MS = 2 * 60_000;

const isTouch = isAnyOf(
  operatorTouched,
  enablePressed,
  cqPressed,
  decodeTapped,
  messageEdited,
  stepPicked,
  parityChosen,
);

/** An unknown dial is taken to be the known one. @param {Place} a @param {Place} b */
const isSamePlace = (a, b) =>
  a.mode === b.mode && a.demo === b.demo && (!a.dialHz || !b.dialHz || bandOf(a.dialHz) === bandOf(b.dialHz));

/** Whether the message that `event` would lead to may be sent; if not, says why. @param {SequencerEvent} event @returns {SagaIterator} */
function* mayArm(event) {
  const station = yield select(selectStation);
  const text = dueMessage(stepSequencer(yield select(selectSequencer), event, station), station)?.text;
  const intent = /** @type {const} */ ({ kind: 'digital', text });
  const refusal = yield select(selectTxRefusal, intent);
  yield put(refusal ? txRefused(intent) : txNoticeCleared());
  return !refusal;
}

/** @param {SequencerEvent} event @returns {SagaIterator} */
function* arm(event) {
  if (yield call(mayArm, event)) yield call(feed, event);
}

/** @param {ReturnType<typeof decodeTapped>} action @returns {SagaIterator} */
function* callStation({ payload: heard }) {
  const place = yield select(selectPlace);
  if (heard.mode !== (yield select(selectMode)) || (place && !isSamePlace(place, heard))) {
    return yield put(txDisarmed({ code: 'heardElsewhere' }));
  }
  if (!heard.call || isSameStation(heard.call, yield select(selectMyCall))) {
    return yield put(offsetsMoved({ rxOffsetHz: heard.offsetHz }));
  }
  const { holdTxOffset } = yield select(selectSettings);
  yield put(offsetsMoved({ rxOffsetHz: heard.offsetHz, txOffsetHz: holdTxOffset ? undefined : heard.offsetHz }));
  const choice = /** @type {const} */ ({ type: 'choose', heard });
  yield (yield call(mayArm, choice)) ? call(feed, choice) : call(feed, choice, { type: 'disarm' });
}

/** @param {ReturnType<typeof decodesHeard>} action @returns {SagaIterator} */
function* hearDecodes({ payload }) {
  const place = yield select(selectPlace);
  const before = (yield select(selectSequencer)).attempt;
  const here = payload.decodes.filter(decode => place && isSamePlace(place, decode));
  yield call(feed, ...here.map(heard => /** @type {const} */ ({ type: 'heard', heard })));
  const { attempt } = yield select(selectSequencer);
  // The decoder looks at the RX offset first, so that follows the partner.
  if (attempt && attempt.heardMs !== before?.heardMs) yield put(offsetsMoved({ rxOffsetHz: attempt.dxOffsetHz }));
}

/** @returns {SagaIterator} */
function* vibrateWhenCalled() {
  /** @type {Services} */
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

/** @returns {SagaIterator} */
function* logCompleted() {
  /** @type {RootState} */
  const state = yield select();
  const { completed } = selectSequencer(state);
  const place = selectPlace(state);
  if (!completed.length || !place) return;
  const { myCall, txOffsetHz = 0 } = selectStation(state);
  // The last dial that was known stands in while CAT reconnects, but not for one that is turned by hand.
  const dialHz = selectIsDialManual(state) ? selectDialHz(state) : place.dialHz;
  yield call(feed, { type: 'filed' });
  for (const { dxCall, dxGrid, sentDb, rcvdDb, startMs, heardMs, sentMs } of completed) {
    yield put(
      qsoCompleted({
        call: dxCall,
        grid: dxGrid,
        mode: place.mode,
        freqHz: dialHz && dialHz + txOffsetHz,
        startMs: startMs ?? heardMs,
        endMs: Math.max(heardMs, sentMs) + MODES[place.mode].slotMs,
        sentDb,
        rcvdDb,
        stationCall: myCall,
        operator: myCall,
        myGrid: place.myGrid ?? null,
        demo: place.demo,
      }),
    );
  }
}

/** Null while there is no link to tell a real band from a simulated one. @param {RootState} state @returns {Place | null} */
const selectPlaceNow = state =>
  selectIsReceiving(state)
    ? {
        mode: selectMode(state),
        dialHz: selectDialHz(state),
        demo: selectIsNotLive(state),
        myGrid: selectStation(state).myGrid,
      }
    : null;

/** A contact does not follow us to another band or mode, nor from a simulated band to a real one. @returns {SagaIterator} */
function* followPlace() {
  const place = yield select(selectPlaceNow);
  const known = yield select(selectPlace);
  if (!place) return;
  const isSame = known && isSamePlace(known, place);
  const dialHz = place.dialHz ?? (isSame ? known.dialHz : null);
  if (isSame && dialHz === known.dialHz && place.myGrid === known.myGrid) return;
  yield put(placeChanged({ ...place, dialHz }));
  if (known && !isSame) yield call(feed, { type: 'reset' });
}

/** @returns {SagaIterator} */
function* runWatchdog() {
  /** @type {Services} */
  const { time } = yield getContext('services');
  while ((yield race({ touched: take(isTouch), expired: call(time.sleep, WATCHDOG_MS) })).touched);
  yield put(txDisarmed({ code: 'watchdog' }));
}

/** @returns {SagaIterator} */
function* runWhileArmed() {
  while (true) {
    if (yield select(selectTxEnabled)) yield race([call(takeTurns), call(runWatchdog)]);
    else yield take(sequencerFed.match);
  }
}

/** @returns {SagaIterator} */
export default function* contactSaga() {
  yield takeEvery('*', followPlace);
  yield takeEvery(enablePressed.match, () => arm({ type: 'enable' }));
  yield takeEvery(cqPressed.match, () => arm({ type: 'cq' }));
  yield takeEvery(decodeTapped.match, callStation);
  yield takeEvery(decodesHeard.match, hearDecodes);
  yield takeEvery(txKeyed.match, countAsSent);
  yield takeEvery(sequencerFed.match, logCompleted);
  yield fork(vibrateWhenCalled);
  yield fork(runWhileArmed);
}
