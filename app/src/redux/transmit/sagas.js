import { call, fork, getContext, put, race, select, take, takeEvery } from 'redux-saga/effects';
import { channelOf } from '../channels';
import { selectIsDemo } from '../connection/selectors';
import { linkClosed, linkFailed, linkReported, networkChanged, stopPressed } from '../connection/slice';
import { selectDue } from '../contact/selectors';
import { rigMoved, swrRead } from '../rig/slice';
import { selectSettings } from '../settings/selectors';
import { settingsChanged } from '../settings/slice';
import { modeChosen } from '../tuning/slice';
import { voiceChosen } from '../voice/slice';
import { runKeying } from './keying';
import { freeStuckRadio } from './ownPtt';
import { selectPttPath } from './refusal';
import { selectTransmission, selectTxEnabled, selectTxRefusal } from './selectors';
import {
  haltPressed,
  swrTripped,
  tunePressed,
  txDisarmed,
  txEnded,
  txKeyed,
  txRefused,
  txReleased,
  txRequested,
} from './slice';

/** @typedef {import('redux-saga').SagaIterator} SagaIterator */
/** @typedef {import('../store').RootState} RootState */
/** @typedef {import('../services/types').Services} Services */

/** Most radios fold back their power from here. */
const MAX_SWR = 3;
/** An automatic tuner needs a few seconds of carrier, at a high SWR, to find its match. */
const TUNER_GRACE_MS = 5000;
/** The lockout has a notice of its own, and the question about the timer waits until TX is next wanted. */
const SHOWN_ELSEWHERE = ['swr', 'timeoutTimer'];

/** What is on the air or is about to be. @param {RootState} state @returns {import('./slice').TxIntent | null} */
function selectActiveIntent(state) {
  const current = selectTransmission(state);
  if (current && current.phase !== 'unkeying') return current;
  return selectTxEnabled(state) ? { kind: 'digital', text: selectDue(state)?.text } : null;
}

/** @param {import('./slice').TxProblem | null} problem @returns {SagaIterator} */
function* disarmIfActive(problem) {
  if (yield select(selectActiveIntent)) yield put(txDisarmed(problem));
}

/** The system knows that Wi-Fi has gone sooner than the link can tell. @param {import('@reduxjs/toolkit').Action} action */
const wentOffline = action => networkChanged.match(action) && !action.payload.online;

/** A program that starts in the place of another, too soon for the link to time out. @param {import('@reduxjs/toolkit').Action} action */
const stationReplaced = action => linkReported.match(action) && 'source' in action.payload;

/** @param {import('@reduxjs/toolkit').Action} action */
const catChosen = action => settingsChanged.match(action) && 'catKind' in action.payload;

/** Whatever would refuse a transmission also ends one. @param {import('@reduxjs/toolkit').Action} action @returns {SagaIterator} */
function* enforceRules(action) {
  const intent = yield select(selectActiveIntent);
  if (!intent) return;
  if (stopPressed.match(action)) yield put(haltPressed());
  else if (
    linkClosed.match(action) ||
    stationReplaced(action) ||
    (wentOffline(action) && !(yield select(selectIsDemo)))
  )
    yield put(txDisarmed({ code: 'linkLost' }));
  else if (voiceChosen.match(action) || (catChosen(action) && (yield select(selectPttPath)) !== 'lease'))
    yield put(txDisarmed(null));
  else if (rigMoved.match(action) || modeChosen.match(action)) yield put(txDisarmed({ code: 'retuned' }));
  else {
    const refusal = yield select(selectTxRefusal, intent);
    if (refusal?.code === 'retuning') yield put(txDisarmed({ code: 'retuned' }));
    else if (refusal) yield put(txDisarmed(SHOWN_ELSEWHERE.includes(refusal.code) ? null : refusal));
  }
}

/** CAT through the station falls silent before the link is known to be lost, and is not the cause. @returns {SagaIterator} */
function* blameLink() {
  const code = yield select((/** @type {RootState} */ state) => state.transmit.problem?.code);
  if (code === 'catLost' || code === 'notReceiving') yield put(txDisarmed({ code: 'linkLost' }));
}

/** @param {ReturnType<typeof swrRead>} action @returns {SagaIterator} */
function* guardSwr({ payload: swr }) {
  const { utcNow } = yield getContext('live');
  const current = yield select(selectTransmission);
  const isMatching = current?.kind === 'tune' && utcNow() - current.startMs < TUNER_GRACE_MS;
  if (swr !== null && swr > MAX_SWR && current?.phase === 'onAir' && !isMatching) yield put(swrTripped(swr));
}

/** @returns {SagaIterator} */
function* toggleTune() {
  const current = yield select(selectTransmission);
  if (current?.kind === 'tune') return yield put(txReleased());
  if (yield select(selectTxRefusal, { kind: 'tune' })) return yield put(txRefused({ kind: 'tune' }));
  yield call(disarmIfActive, null);
  if (yield select(selectTransmission)) {
    const { halted } = yield race({ ended: take(txEnded.match), halted: take(haltPressed.match) });
    if (halted) return;
  }
  yield put(txRequested({ kind: 'tune' }));
}

/** @returns {SagaIterator} */
function* tickOnKeying() {
  /** @type {Services} */
  const { haptics } = yield getContext('services');
  while (true) {
    yield take(txKeyed.match);
    haptics.tick();
    yield take(txEnded.match);
    haptics.tick();
  }
}

/** iOS suspends an app that leaves the screen, and a suspended app can neither unkey nor halt. @returns {SagaIterator} */
function* disarmInBackground() {
  /** @type {Services} */
  const { appState, background } = yield getContext('services');
  if (background.keepsRunning) return;
  const states = channelOf(appState.subscribe);
  try {
    while (true) if ((yield take(states)) === 'background') yield call(disarmIfActive, { code: 'suspended' });
  } finally {
    states.close();
  }
}

/** The operator's word about the time-out timer holds for one radio. @returns {SagaIterator} */
function* askAgainForAnotherRadio() {
  /** @param {RootState} state */
  function selectRadio(state) {
    const { catKind, catHost, catPort, usbDeviceId } = selectSettings(state);
    return [catKind, catHost, catPort, usbDeviceId].join();
  }
  let known = yield select(selectRadio);
  while (true) {
    const { payload } = yield take(settingsChanged.match);
    const radio = yield select(selectRadio);
    const isVoid =
      radio !== known && !payload.timeoutTimerConfirmed && (yield select(selectSettings)).timeoutTimerConfirmed;
    known = radio;
    if (isVoid) yield put(settingsChanged({ timeoutTimerConfirmed: false }));
  }
}

/** @returns {SagaIterator} */
export default function* transmitSaga() {
  yield takeEvery('*', enforceRules);
  yield takeEvery(linkFailed.match, blameLink);
  yield takeEvery(swrRead.match, guardSwr);
  yield takeEvery(tunePressed.match, toggleTune);
  for (const saga of [runKeying, freeStuckRadio, tickOnKeying, disarmInBackground, askAgainForAnotherRadio])
    yield fork(saga);
}
