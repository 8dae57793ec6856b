// Moves the radio to where the operator wants it, as soon as CAT allows.
import { isDialInRange } from 'hamdigi-core/bands/frequencyText.js';
import { CatError, isCatError } from 'hamdigi-core/cat/rig.js';
import { call, fork, getContext, put, select, takeEvery } from 'redux-saga/effects';
import { selectIsDemo, selectIsListenOnly, selectIsRigHeld } from '../connection/selectors';
import { follow, waitUntil } from '../effects';
import { selectIsVoice, selectMode } from '../modem/selectors';
import { modeChosen, voiceChosen } from '../modem/slice';
import { selectIsKeyed } from '../ptt/selectors';
import { readRig } from './polling';
import { selectCanMoveDial, selectIsDialManual, selectMoveProblem, selectRig, selectTarget } from './selectors';
import { dialRequested, dialStated, moveEnded, moveFailed, moveWished, rigRead, wishDropped } from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('hamdigi-core/cat/rig.js').Rig} Rig */
/** @typedef {import('../store').RootState} RootState */

/** The coarsest step of the radios that we know. */
const DIAL_STEP_HZ = 10;
/** rigctld may answer from a cache this old. */
const CACHE_MS = 600;
/** CAT may be failing just as it is wanted. A radio that reads well and never answers a command is given up. */
const TRIES = 3;

/** "Done" from a radio proves nothing, so the dial is read back. @param {Rig | null} rig @param {ReturnType<typeof selectTarget>} target @returns {Saga} */
function* setAndCheck(rig, { dialHz, rigMode }) {
  const { time } = yield getContext('services');
  if (!rig) throw new CatError('disconnected');
  // In this order, because a change of band can recall that band's last mode.
  if (dialHz) yield call(rig.setDialHz, dialHz);
  if (rigMode) yield call(rig.setMode, rigMode);
  /** @param {import('./slice').Reading} reading */
  const missed = reading => Boolean(dialHz && Math.abs(Number(reading.dialHz) - dialHz) > DIAL_STEP_HZ);
  let reading = yield call(readRig, rig);
  if (missed(reading)) {
    yield call(time.sleep, CACHE_MS);
    reading = yield call(readRig, rig);
  }
  yield put(rigRead(reading));
  if (missed(reading)) throw new CatError('refused');
}

/** A wish must not wait for someone else to finish, and then move the radio from under them. @param {RootState} state */
const selectIsNotOurs = state => selectIsListenOnly(state) || selectIsRigHeld(state);

/** The radio is never moved while it is keyed. @returns {Saga} */
function* grantWish() {
  const { time } = yield getContext('services');
  /** @type {import('../live').Live} */
  const live = yield getContext('live');
  for (let tries = 1; ; tries++) {
    yield call(waitUntil, state => selectIsNotOurs(state) || (selectCanMoveDial(state) && !selectIsKeyed(state)));
    if (yield select(selectIsNotOurs)) return yield put(wishDropped());
    try {
      yield call(setAndCheck, live.rig, yield select(selectTarget));
      return yield put(moveEnded(null));
    } catch (error) {
      if (!(error instanceof CatError)) throw error;
      if (error.code === 'denied') return yield put(moveEnded('held'));
      if (isCatError(error, 'refused', 'unsupported')) return yield put(moveEnded('refused'));
      if (tries === TRIES) return yield put(moveEnded('notMoved'));
      yield call(time.sleep, CACHE_MS);
    }
  }
}

/** @param {ReturnType<typeof dialRequested>} action @returns {Saga} */
function* takeRequest({ payload: { dialHz, mode } }) {
  const byHand = yield select(selectIsDialManual);
  if (mode && (yield select(selectIsDemo))) return yield put(modeChosen(mode));
  if (!byHand && !(yield select(selectCanMoveDial))) return;
  if (yield select(selectIsKeyed)) return yield put(moveFailed('transmitting'));
  if (!isDialInRange(dialHz)) return yield put(moveFailed('outOfRange'));
  if (byHand && !mode) return yield put(dialStated(dialHz));
  yield put(moveWished({ dialHz, mode: mode ?? null, isExact: true }));
  if (mode && (yield select(selectIsVoice))) yield put(voiceChosen(false));
  if (mode && mode !== (yield select(selectMode))) yield put(modeChosen(mode));
}

/** A problem whose cause has gone must not come back with the next cause. @returns {Saga} */
function* lapseProblems() {
  while (true) {
    yield call(waitUntil, state => selectRig(state).moveProblem && !selectMoveProblem(state));
    yield put(moveFailed(null));
  }
}

/** The latest wish wins. @returns {Saga} */
export function* runMoves() {
  yield takeEvery(dialRequested.match, takeRequest);
  yield fork(lapseProblems);
  yield* follow(state => selectRig(state).wish, grantWish);
}
