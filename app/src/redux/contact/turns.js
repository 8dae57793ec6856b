import { KEY_LEAD_MS } from 'hamdigi-core/link/timing.js';
import { encodeMessage } from 'hamdigi-core/messages/index.js';
import { MODES } from 'hamdigi-core/modes.js';
import { call, getContext, put, race, select, take } from 'redux-saga/effects';
import { selectMode } from '../modem/selectors';
import { selectIsKeyed, selectTransmission } from '../ptt/selectors';
import { txReleased } from '../ptt/slice';
import { readDialNow } from '../rig/polling';
import { createGuard, GUARD_MS } from '../transmit/guard';
import { selectTravelMs } from '../transmit/selectors';
import { txRequested } from '../transmit/slice';
import { feed } from './feed';
import { selectDue, selectNextSlotMs, selectReachableSlotMs } from './selectors';

/** @typedef {import('redux-saga').SagaIterator} SagaIterator */
/** @typedef {import('../store').RootState} RootState */

/** Covers one tick, jitter, and one lost request. */
const HANDOVER_MARGIN_MS = 200;

/** How long it is until the radio must key for our next slot. Negative once that has begun. @param {RootState} state @param {number} utcMs */
const selectSpareMs = (state, utcMs) =>
  selectNextSlotMs(state, utcMs) + MODES[selectMode(state)].txStartMs - KEY_LEAD_MS - selectTravelMs(state) - utcMs;

/**
 * What to do about the transmitter now. A message is handed over as late as is safe, to give the decoder time, but
 * never waits for it: a decode that comes later replaces the message while the slot can still be joined.
 * @param {RootState} state @param {number} utcMs
 */
function selectTurnAction(state, utcMs) {
  const due = selectDue(state);
  const current = selectTransmission(state);
  if (!current) {
    const isTime = selectSpareMs(state, utcMs) <= HANDOVER_MARGIN_MS;
    return due && isTime ? txRequested({ kind: 'digital', slotStartMs: selectNextSlotMs(state, utcMs), ...due }) : null;
  }
  if (current.kind !== 'digital' || current.phase === 'unkeying') return null;

  const canJoin = selectReachableSlotMs(state, utcMs) === current.slotStartMs;
  // Once on the air, a sign-off runs its course, and so does the last repeat, after which only CQ or nothing is due.
  const isNews = current.phase === 'keying' || (due?.dxCall && current.step !== 'rr73' && current.step !== '73');
  if (!isNews || due?.text === current.text) return null;
  if (due && canJoin) return txRequested({ kind: 'digital', slotStartMs: current.slotStartMs, ...due });
  return current.phase === 'keying' ? txReleased() : null;
}

/** Sends in each of our slots, until it is cancelled. @param {() => SagaIterator} beforeTurn @returns {SagaIterator} */
export function* takeTurns(beforeTurn) {
  /** @type {import('../services/types').Services} */
  const { time } = yield getContext('services');
  const { utcNow } = yield getContext('live');
  const stopsTx = yield call(createGuard);
  let lastMs = utcNow();
  let readyForMs = 0;
  // On waking from sleep this may run before anything else, so the guard is asked here and not beside.
  while (!(yield call(stopsTx, { kind: 'digital', ...(yield select(selectDue)) }))) {
    const nowMs = utcNow();
    const state = yield select();
    const passedMs = selectReachableSlotMs(state, lastMs);
    const [slotStartMs, spareMs] = [selectNextSlotMs(state, nowMs), selectSpareMs(state, nowMs)];
    const isFree = !selectIsKeyed(state);
    lastMs = nowMs;
    if (isFree && passedMs !== selectReachableSlotMs(state, nowMs)) {
      yield call(feed, { type: 'idled', slotStartMs: passedMs });
    } else if (isFree && spareMs <= HANDOVER_MARGIN_MS && readyForMs !== slotStartMs) {
      readyForMs = slotStartMs;
      yield call(feed, { type: 'turn', slotStartMs });
      yield call(beforeTurn);
      // A late start keys at once, and the knob may have been turned since the last reading.
      if (spareMs <= 0) yield call(readDialNow);
    } else {
      const action = selectTurnAction(state, nowMs);
      if (action) yield put(action);
      yield race([call(time.sleep, GUARD_MS), take('*')]);
    }
  }
}

/** A message counts as sent, and as a used repeat, only once the radio is keyed. @returns {SagaIterator} */
export function* countAsSent() {
  const current = yield select(selectTransmission);
  if (current?.kind !== 'digital' || current.phase !== 'onAir') return;
  const { text, slotStartMs } = current;
  yield call(feed, { type: 'sent', due: current, message: encodeMessage(text), slotStartMs });
}
