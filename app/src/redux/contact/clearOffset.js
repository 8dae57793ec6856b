import { createSpectrumMemory, findClearOffsetHz } from 'hamdigi-core/activity/clearOffset.js';
import { RECENT_MS } from 'hamdigi-core/activity/roster.js';
import { isInsideAmateurBand } from 'hamdigi-core/bands/bands.js';
import { MODES, parityOf } from 'hamdigi-core/modes.js';
import { LOWEST_HOUND_HZ } from 'hamdigi-core/sequencer/hound.js';
import { call, getContext, put, select, takeEvery } from 'redux-saga/effects';
import { selectSlots } from '../decodes/selectors';
import { follow, waitUntil } from '../effects';
import { txOffsetFound } from '../modem/slice';
import { selectPlace } from '../place/selectors';
import { selectIsKeyed } from '../ptt/selectors';
import { selectSettings } from '../settings/selectors';
import { selectDue, selectOperator, selectSequencer } from './selectors';
import { clearOffsetRequested } from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {ReturnType<typeof createSpectrumMemory>} Memory */

/** @param {Memory} memory @returns {Saga} */
function* moveToClearOffset(memory) {
  const nowMs = (yield getContext('live')).utcNow();
  /** @type {import('../store').RootState} */
  const state = yield select();
  const { mode, dialHz } = selectPlace(state);
  const { parity } = selectSequencer(state);
  const { hound, txOffsetHz: presentHz = 0 } = selectOperator(state);
  const decodedHz = selectSlots(state)
    .filter(slot => slot.mode === mode && nowMs - slot.startMs < RECENT_MS && parityOf(mode, slot.startMs) === parity)
    .flatMap(({ decodes }) => decodes.filter(decode => decode.dialHz === dialHz).map(({ offsetHz }) => offsetHz));
  const isAllowed = (/** @type {number} */ hz) =>
    (!hound || hz > LOWEST_HOUND_HZ) &&
    (!dialHz || isInsideAmateurBand(dialHz + hz, dialHz + hz + MODES[mode].widthHz));
  yield put(txOffsetFound(findClearOffsetHz({ mode, rows: memory.rowsOf(parity), decodedHz, presentHz, isAllowed })));
}

/** Our own transmissions mute the receiver, and would pass for a clear band. @param {Memory} memory @returns {Saga} */
function* watchSpectrum(memory) {
  /** @type {import('../live').Live} */
  const { rows } = yield getContext('live');
  while (true) {
    yield call(waitUntil, state => !selectIsKeyed(state));
    const unsubscribe = rows.subscribe(memory.add);
    try {
      yield call(waitUntil, selectIsKeyed);
    } finally {
      unsubscribe();
    }
  }
}

/** An offset that was set by hand, or that a tap has put on the partner, is not ours to move. @param {import('../store').RootState} state */
function selectIsOffsetPlaced(state) {
  const { isTxOffsetOwn, holdTxOffset, txOffsetHz } = selectSettings(state);
  if (selectOperator(state).hound) return isTxOffsetOwn && txOffsetHz > LOWEST_HOUND_HZ;
  return isTxOffsetOwn || (Boolean(selectDue(state)?.dxCall) && !holdTxOffset);
}

/** `run` watches the band. `beforeTurn` moves to a clear offset before the first transmission of each dial, mode and parity. */
export function createOffsetKeeper() {
  /** @type {{ memory: Memory, parity: string | null }} */
  let band;

  /** @param {ReturnType<typeof selectPlace>} place @returns {Saga} */
  function* watchPlace({ mode }) {
    band = { memory: createSpectrumMemory(mode), parity: null };
    yield takeEvery(clearOffsetRequested.match, moveToClearOffset, band.memory);
    yield call(watchSpectrum, band.memory);
  }

  return {
    run: () => follow(selectPlace, watchPlace),
    /** @returns {Saga} */
    *beforeTurn() {
      const { parity } = yield select(selectSequencer);
      if (parity === band.parity || !(yield select(selectDue))) return;
      band.parity = parity;
      if (!(yield select(selectIsOffsetPlaced))) yield call(moveToClearOffset, band.memory);
    },
  };
}
