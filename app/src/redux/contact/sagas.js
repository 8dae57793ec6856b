import { isAnyOf } from '@reduxjs/toolkit';
import { isTo } from 'hamdigi-core/activity/rank.js';
import { RECENT_MS } from 'hamdigi-core/activity/roster.js';
import { isSameStation } from 'hamdigi-core/callsign.js';
import { MODES } from 'hamdigi-core/modes.js';
import { nextTurnMs } from 'hamdigi-core/sequencer/turns.js';
import { call, fork, getContext, put, race, select, take, takeEvery } from 'redux-saga/effects';
import { selectAsNowKnown, selectSlots } from '../decodes/selectors';
import { decodesHeard } from '../decodes/slice';
import { follow, waitUntil } from '../effects';
import { selectRxOffsetHz } from '../modem/selectors';
import { rxOffsetMoved, txOffsetFound } from '../modem/slice';
import { isSamePlace, selectPlace } from '../place/selectors';
import { txKeyed, txStopped } from '../ptt/slice';
import { selectSettings } from '../settings/selectors';
import { selectTxRefusal } from '../transmit/refusal';
import { selectRefused } from '../transmit/selectors';
import { refusalLapsed, txNoticeCleared, txRefused } from '../transmit/slice';
import { createOffsetKeeper } from './clearOffset';
import { feed } from './feed';
import { logCompleted } from './logging';
import { selectStandingRefusal } from './notice';
import {
  selectContactNews,
  selectDueAfter,
  selectIsArmed,
  selectIsHound,
  selectOperator,
  selectSequencer,
} from './selectors';
import {
  contactAnnounced,
  cqPressed,
  decodeTapped,
  dxCallEntered,
  enablePressed,
  houndSwitched,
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
const NEW_ENTITY_SHOWN_MS = 60_000;
/** The report for a station that has not been heard, should the operator pick Tx2. */
const UNHEARD_DB = -15;

const isTouch = isAnyOf(
  operatorTouched,
  enablePressed,
  cqPressed,
  decodeTapped,
  dxCallEntered,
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

/** @param {import('hamdigi-core/sequencer/exchange.js').Heard} heard @returns {SagaIterator} */
function* choose(heard) {
  const choice = /** @type {const} */ ({ type: 'choose', heard });
  yield call(arm, choice, [choice, { type: 'disarm' }]);
}

/** @param {ReturnType<typeof decodeTapped>} action @returns {SagaIterator} */
function* callStation({ payload }) {
  /** @type {typeof payload} */
  const heard = yield select(selectAsNowKnown, payload);
  if (!isSamePlace(heard, yield select(selectPlace))) {
    // While our own dial is in doubt, where he was heard may yet turn out to be here.
    const place = (yield select(selectTxRefusal)) ? null : heard;
    return yield put(txRefused({ kind: 'digital', place }));
  }
  yield put(rxOffsetMoved(heard.offsetHz));
  const { myCall, hound } = yield select(selectOperator);
  if (!heard.call || isSameStation(heard.call, myCall)) return;
  // A station that calls us is listening where we are.
  const stays = (yield select(selectSettings)).holdTxOffset || hound || isTo(heard, myCall);
  if (!stays) yield put(txOffsetFound(heard.offsetHz));
  yield call(choose, heard);
}

/** As a tap on his latest message, or on one that he might have sent facing our slots. @param {ReturnType<typeof dxCallEntered>} action @returns {SagaIterator} */
function* callTyped({ payload: dxCall }) {
  /** @type {import('../store').RootState} */
  const state = yield select();
  const nowMs = (yield getContext('live')).utcNow();
  const place = selectPlace(state);
  const latest = selectSlots(state)
    .filter(({ startMs }) => nowMs - startMs < RECENT_MS)
    .flatMap(({ decodes }) => decodes)
    .find(decode => decode.call === dxCall && isSamePlace(decode, place));
  if (latest) return yield call(callStation, decodeTapped(latest));
  if (!place.dialHz) return yield put(txRefused({ kind: 'digital' }));
  const parity = selectIsHound(state) ? 'odd' : selectSequencer(state).parity;
  const slotStartMs = nextTurnMs(place.mode, parity, nowMs) - 3 * MODES[place.mode].slotMs;
  const unheard = { text: '', type: '', call: dxCall, grid: null, parts: [], snrDb: UNHEARD_DB };
  yield call(choose, { ...unheard, ...place, slotStartMs, offsetHz: selectRxOffsetHz(state) });
}

/** @returns {SagaIterator} */
function* callCq() {
  yield put(houndSwitched(false));
  yield call(arm, { type: 'cq' });
}

/** @param {ReturnType<typeof houndSwitched>} action @returns {SagaIterator} */
function* becomeHound({ payload: isHound }) {
  if (!isHound) return;
  if (yield select(selectIsArmed)) yield put(txStopped(null));
  yield call(feed, { type: 'setParity', parity: 'odd' });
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

/** @param {() => SagaIterator} beforeTurn @returns {SagaIterator} */
function* runArmed(beforeTurn) {
  yield fork(runWatchdog);
  yield call(takeTurns, beforeTurn);
}

/** @param {import('./slice').News} news @returns {SagaIterator} */
function* announce({ newEntity }) {
  /** @type {Services} */
  const { time, haptics } = yield getContext('services');
  if (newEntity) haptics.alert();
  yield call(time.sleep, newEntity ? NEW_ENTITY_SHOWN_MS : LATE_CONTACT_SHOWN_MS);
  yield put(contactAnnounced(null));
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
      yield put(rxOffsetMoved(rxOffsetHz));
    },
  );
}

/** @returns {SagaIterator} */
export default function* contactSaga() {
  yield takeEvery(enablePressed.match, () => arm({ type: 'enable' }));
  yield takeEvery(cqPressed.match, callCq);
  yield takeEvery(dxCallEntered.match, callTyped);
  yield takeEvery(houndSwitched.match, becomeHound);
  yield takeEvery(decodeTapped.match, callStation);
  yield takeEvery(messageEdited.match, ({ payload }) => feed({ type: 'edit', ...payload }));
  yield takeEvery(decodesHeard.match, hearDecodes);
  yield takeEvery(txKeyed.match, countAsSent);
  const offsets = createOffsetKeeper();
  yield fork(offsets.run);
  yield fork(() => follow(selectIsArmed, () => runArmed(offsets.beforeTurn)));
  yield fork(() => follow(selectContactNews, announce));
  for (const saga of [followPlace, followPartner, logCompleted, lapseRefusals]) yield fork(saga);
}
