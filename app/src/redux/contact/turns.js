import { KEY_LEAD_MS } from 'hamdigi-core/link/timing.js';
import { encodeMessage } from 'hamdigi-core/messages/index.js';
import { MODES } from 'hamdigi-core/modes.js';
import { call, getContext, put, race, select, take } from 'redux-saga/effects';
import { selectMode } from '../tuning/selectors';
import {
  selectNextSlotMs,
  selectReachableSlotMs,
  selectTransmission,
  selectTravelMs,
  selectTxEnabled,
} from '../transmit/selectors';
import { SLEPT_MS } from '../transmit/sleep';
import { txDisarmed, txReleased, txRequested } from '../transmit/slice';
import { feed } from './feed';
import { selectDue } from './selectors';
import { sequencerFed } from './slice';

/** @typedef {import('redux-saga').SagaIterator} SagaIterator */
/** @typedef {import('../store').RootState} RootState */

const TICK_MS = 50;
/** Covers one tick, jitter, and one lost request. */
const HANDOVER_MARGIN_MS = 200;

/**
 * What to do about the transmitter now. A message is handed over as late as is safe, to give the decoder time, but
 * never waits for it: a decode that comes later replaces the message while the slot can still be joined.
 * @param {RootState} state @param {number} utcMs
 */
function selectTurnAction(state, utcMs) {
  const due = selectDue(state);
  const current = selectTransmission(state);
  if (!current) {
    const slotStartMs = selectNextSlotMs(state, utcMs);
    const leadMs = KEY_LEAD_MS + HANDOVER_MARGIN_MS + selectTravelMs(state);
    const isTime = utcMs >= slotStartMs + MODES[selectMode(state)].txStartMs - leadMs;
    return due && isTime ? txRequested({ kind: 'digital', slotStartMs, ...due }) : null;
  }
  if (current.kind !== 'digital' || current.phase === 'unkeying') return null;

  const canJoin = selectReachableSlotMs(state, utcMs) === current.slotStartMs;
  // Once on the air, a sign-off runs its course, and so does the last repeat, after which only CQ or nothing is due.
  const isNews = current.phase === 'keying' || (due?.dxCall && current.step !== 'rr73' && current.step !== '73');
  if (!isNews || due?.text === current.text) return null;
  if (due && canJoin) return txRequested({ kind: 'digital', slotStartMs: current.slotStartMs, ...due });
  return current.phase === 'keying' ? txReleased() : null;
}

/** Sends in each of our slots for as long as TX is armed. @returns {SagaIterator} */
export function* takeTurns() {
  /** @type {import('../services/types').Services} */
  const { time } = yield getContext('services');
  const { utcNow } = yield getContext('live');
  let lastMs = utcNow();
  while (yield select(selectTxEnabled)) {
    const nowMs = utcNow();
    // On waking this timer may fire before any other, and a late start would key at once.
    if (nowMs - lastMs > SLEPT_MS) return yield put(txDisarmed({ code: 'suspended' }));

    const slotStartMs = yield select(selectReachableSlotMs, lastMs);
    const hasPassed = slotStartMs !== (yield select(selectReachableSlotMs, nowMs));
    lastMs = nowMs;
    if (hasPassed && !(yield select(selectTransmission))) yield call(feed, { type: 'idled', slotStartMs });

    const action = yield select(selectTurnAction, nowMs);
    if (action) yield put(action);
    yield race([call(time.sleep, TICK_MS), take(sequencerFed.match)]);
  }
}

/** A message counts as sent, and as a used repeat, only once the radio is keyed. @returns {SagaIterator} */
export function* countAsSent() {
  const current = yield select(selectTransmission);
  if (current?.kind !== 'digital' || current.phase !== 'onAir') return;
  const { step, text, dxCall, slotStartMs } = current;
  yield call(feed, { type: 'sent', due: { step, text, dxCall }, message: encodeMessage(text), slotStartMs });
}
