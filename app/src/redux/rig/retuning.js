import { entryForMode } from 'hamdigi-core/bands/dialTable.js';
import { isDialInRange } from 'hamdigi-core/bands/frequencyText.js';
import { CatError, isCatError } from 'hamdigi-core/cat/rig.js';
import { call, getContext, put, select, takeLatest } from 'redux-saga/effects';
import { selectIsKeyed } from '../transmit/selectors';
import { selectMode } from '../tuning/selectors';
import { modeChosen } from '../tuning/slice';
import { selectIsVoice } from '../voice/selectors';
import { voiceChosen } from '../voice/slice';
import { waitUntil } from '../waitUntil';
import { readRig, report } from './polling';
import {
  selectCanTune,
  selectDialTable,
  selectIsDialManual,
  selectRig,
  selectRightRigMode,
  USUAL_DIAL_HZ,
} from './selectors';
import { dialStated, rigModeRequested, rigMoved, tuneEnded, tuneHinted, tuneRequested, tuneStarted } from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('hamdigi-core/cat/rig.js').Rig} Rig */
/** @typedef {import('hamdigi-core/cat/rig.js').SettableMode} SettableMode */
/** @typedef {{ dialHz?: number, rigMode?: SettableMode }} Target */

/** The coarsest step of the radios that we know. */
const DIAL_STEP_HZ = 10;
/** rigctld may answer from a cache this old. */
const CACHE_MS = 600;
/** Marks the actions that a table entry brings with it, which must not start a retune of their own. */
const PART_OF_ENTRY = { meta: { partOfEntry: true } };

/** "Done" from a radio proves nothing, so the dial is read back. @param {Rig} rig @param {Target} target @returns {Saga} */
function* setAndCheck(rig, { dialHz, rigMode }) {
  const { time } = yield getContext('services');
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
  yield call(report, reading);
  if (missed(reading)) throw new CatError('refused');
}

/** @param {Target} target @returns {Saga} */
function* moveRadio(target) {
  /** @type {import('../live').Live} */
  const live = yield getContext('live');
  let problem = null;
  try {
    yield put(tuneStarted());
    yield put(rigMoved());
    yield call(waitUntil, state => !selectIsKeyed(state));
    if (!live.rig) throw new CatError('disconnected');
    yield call(setAndCheck, live.rig, target);
  } catch (error) {
    if (!(error instanceof CatError)) throw error;
    if (error.code === 'denied') problem = 'held';
    else problem = isCatError(error, 'refused', 'unsupported') ? 'refused' : 'noAnswer';
  } finally {
    yield put(tuneEnded({ problem }));
  }
}

/** @param {import('./slice').TuneHint} entry @returns {Saga} */
function* goToEntry({ dialHz, mode }) {
  if (yield select(selectCanTune)) return yield call(moveRadio, { dialHz, rigMode: 'PKTUSB' });
  if (!(yield select(selectIsDialManual))) return;
  const isThere = (yield select(selectRig)).statedDialHz === dialHz;
  yield put(tuneHinted(isThere ? null : { dialHz, mode }));
  if (!isThere) yield put(rigMoved());
}

/** @param {ReturnType<typeof tuneRequested>['payload']} request @returns {Saga} */
function* tune({ dialHz, mode }) {
  const byHand = yield select(selectIsDialManual);
  if (!byHand && !(yield select(selectCanTune))) return;
  if (yield select(selectIsKeyed)) return yield put(tuneEnded({ problem: 'transmitting' }));
  if (!isDialInRange(dialHz)) return yield put(tuneEnded({ problem: 'outOfRange' }));
  const isVoice = yield select(selectIsVoice);
  if (mode) {
    if (isVoice) yield put({ ...voiceChosen(false), ...PART_OF_ENTRY });
    if (mode !== (yield select(selectMode))) yield put({ ...modeChosen(mode), ...PART_OF_ENTRY });
    yield call(goToEntry, { dialHz, mode });
  } else if (byHand) {
    yield put(dialStated(dialHz));
    yield put(rigMoved());
  } else {
    yield call(moveRadio, { dialHz, rigMode: isVoice ? yield select(selectRightRigMode, dialHz) : undefined });
  }
}

/** Each mode has its own place in a band. @param {import('hamdigi-core/modes.js').ModeName} mode @returns {Saga} */
function* followMode(mode) {
  if (yield select(selectIsVoice)) return;
  const { reading, tuneHint, statedDialHz } = yield select(selectRig);
  const dialHz = reading.dialHz ?? tuneHint?.dialHz ?? statedDialHz ?? USUAL_DIAL_HZ;
  const entry = entryForMode(yield select(selectDialTable), mode, dialHz);
  yield entry ? call(goToEntry, entry) : put(tuneHinted(null));
}

/** @returns {Saga} */
function* setRigMode() {
  if (!(yield select(selectCanTune))) return;
  yield call(moveRadio, { rigMode: yield select(selectRightRigMode) });
}

/** @param {import('redux-saga').AnyAction} action */
const startsRetune = action =>
  action.meta !== PART_OF_ENTRY.meta &&
  [tuneRequested, modeChosen, voiceChosen, rigModeRequested].some(creator => creator.match(action));

/** @param {import('redux-saga').AnyAction} action @returns {Saga} */
function* retune(action) {
  if (tuneRequested.match(action)) yield call(tune, action.payload);
  else if (modeChosen.match(action)) yield call(followMode, action.payload);
  else yield call(setRigMode);
}

/** The radio is never moved while it is keyed, and the latest wish wins. @returns {Saga} */
export function* watchRetuning() {
  yield takeLatest(startsRetune, retune);
}
