import { TIME_LIMIT_MS } from 'hamdigi-core/link/timing.js';
import { encodeMessage } from 'hamdigi-core/messages/index.js';
import { MODES } from 'hamdigi-core/modes.js';
import { payloadToTones } from 'hamdigi-core/protocol/tones.js';
import { buffers } from 'redux-saga';
import { actionChannel, call, cancel, fork, getContext, put, race, select, take } from 'redux-saga/effects';
import { channelOf } from '../channels';
import { linkClosed } from '../connection/slice';
import { rigRead } from '../rig/slice';
import { selectSettings } from '../settings/selectors';
import { selectMode, selectTxOffsetHz } from '../tuning/selectors';
import { selectPttPath, selectTxRefusal } from './refusal';
import { selectTransmission } from './selectors';
import {
  haltPressed,
  txBegan,
  txDisarmed,
  txEnded,
  txKeyed,
  txRefused,
  txReleased,
  txRequested,
  unkeyConfirmed,
} from './slice';

/** @typedef {import('redux-saga').SagaIterator} SagaIterator */
/** @typedef {import('../live').Live} Live */
/** @typedef {NonNullable<Live['link']>} Link */
/** @typedef {import('./slice').TxRequest} TxRequest */

const UNKEY_RETRY_MS = 250;

/** Failures that differ only to the link. @type {Record<string, string>} */
const SAME_TO_OPERATOR = {
  leaseExpired: 'linkLost',
  stationClosed: 'linkLost',
  tooLate: 'linkLost',
  badRequest: 'keyFailed',
};

/** Hands `request` to the link, in place of anything that it is sending. @param {Link} link @param {TxRequest} request @returns {SagaIterator} */
function* begin(link, request) {
  /** @type {Live} */
  const live = yield getContext('live');
  /** @type {import('../store').RootState} */
  const state = yield select();
  const [mode, offsetHz, gain] = [selectMode(state), selectTxOffsetHz(state), selectSettings(state).txGain];
  const isDigital = request.kind === 'digital';
  const startMs = isDigital ? request.slotStartMs + MODES[mode].txStartMs : live.utcNow();
  const endMs = startMs + (isDigital ? MODES[mode].signalMs : TIME_LIMIT_MS[request.kind]);

  let txId;
  if (isDigital) {
    const tones = payloadToTones(encodeMessage(request.text).payload, mode);
    txId = link.transmit({ mode, tones, offsetHz, gain, startMs });
  } else txId = request.kind === 'tune' ? link.tune({ offsetHz, gain }) : link.startVoice({ gain });
  yield put(txBegan({ ...request, phase: 'keying', vox: selectPttPath(state) === 'vox', startMs, endMs }));
  return txId;
}

/** Whether the radio took the command. @param {boolean} keyed @returns {SagaIterator} */
function* setOwnPtt(keyed) {
  /** @type {Live} */
  const { rig } = yield getContext('live');
  if (!rig) return false;
  try {
    yield call(rig.setPtt, keyed);
    return true;
  } catch {
    return false; // The rig's own saga reports why.
  }
}

/** @returns {SagaIterator} */
function* keyByOwnCat() {
  yield put((yield call(setOwnPtt, true)) ? txKeyed() : txDisarmed({ code: 'keyFailed' }));
}

/** Nothing else will unkey a radio without a lease, so this goes on across any loss of CAT. @returns {SagaIterator} */
function* unkeyUntilConfirmed() {
  /** @type {import('../services/types').Services} */
  const { time } = yield getContext('services');
  /** @type {Live} */
  const live = yield getContext('live');
  do yield live.rig ? call(time.sleep, UNKEY_RETRY_MS) : take(rigRead.match);
  while (!(yield call(setOwnPtt, false)));
  yield put(unkeyConfirmed());
}

/**
 * Follows one transmission until the link says that it is over, or is gone.
 * @param {TxRequest} request @param {import('redux-saga').Channel<import('@reduxjs/toolkit').Action>} orders
 * @returns {SagaIterator} `{ failure, keyedByUs }`: a problem's code, and whether our own CAT has to unkey.
 */
function* follow(request, orders) {
  /** @type {Live} */
  const live = yield getContext('live');
  const link = /** @type {Link} */ (live.link);
  const path = yield select(selectPttPath);
  const events = channelOf(live.linkEvents.subscribe);
  /** @type {import('redux-saga').Task | null} */
  let ownKeying = null;
  const outcome = (/** @type {string | null} */ failure) => ({ failure, keyedByUs: ownKeying !== null });
  try {
    let txId = yield call(begin, link, request);
    while (true) {
      const { order, event } = yield race({ order: take(orders), event: take(events) });
      const phase = (yield select(selectTransmission))?.phase;

      if (event) {
        if (event.txId !== txId) continue;
        if (event.type === 'txFailed') return outcome(event.code);
        if (!event.on) return outcome(event.reason === 'timeLimit' ? 'timeLimit' : null);
        if (phase !== 'keying') continue;
        if (ownKeying) yield cancel(ownKeying);
        if (path === 'cat') ownKeying = yield fork(keyByOwnCat);
        else yield put(txKeyed());
      } else if (linkClosed.match(order)) {
        return outcome('linkLost');
      } else if (txRequested.match(order)) {
        // Only a digital message can take the place of another, when a late decode has overtaken it.
        const fits = request.kind === 'digital' && order.payload.kind === 'digital' && phase !== 'unkeying';
        if (fits && !(yield select(selectTxRefusal, order.payload))) txId = yield call(begin, link, order.payload);
      } else if (request.kind === 'voice' && txReleased.match(order)) {
        link.endVoice();
      } else {
        link.halt();
        // Our own CAT need not wait for the link's word, which may never come.
        if (path === 'cat') return outcome(null);
      }
    }
  } finally {
    events.close();
    link.halt();
    if (ownKeying) yield cancel(ownKeying);
  }
}

/**
 * The one saga that keys the radio: for digital, Tune and voice, with a lease and without.
 * @returns {SagaIterator}
 */
export function* runKeying() {
  /** @type {Live} */
  const live = yield getContext('live');
  let unkeying = null;
  while (true) {
    const { payload: request } = yield take(txRequested.match);
    if (!live.link || (yield select(selectTxRefusal, request))) {
      yield put(txRefused({ kind: request.kind, text: request.text }));
      continue;
    }
    // A radio that may be stuck on the air gets nothing more to send.
    if (unkeying?.isRunning() && (yield select(selectPttPath)) === 'cat') {
      yield put(txRefused({ kind: request.kind }));
      yield put(txDisarmed({ code: 'unkeyFailed' }));
      continue;
    }
    const types = [txRequested, haltPressed, txDisarmed, txReleased, linkClosed].map(action => action.type);
    const orders = yield actionChannel(types, buffers.expanding());
    const { failure, keyedByUs } = yield call(follow, request, orders);
    orders.close();
    if (failure) yield put(txDisarmed({ code: SAME_TO_OPERATOR[failure] ?? failure }));
    if (keyedByUs && !(yield call(setOwnPtt, false))) {
      yield put(txDisarmed({ code: 'unkeyFailed' }));
      unkeying = yield fork(unkeyUntilConfirmed);
    }
    yield put(txEnded());
  }
}
