import { TIME_LIMIT_MS } from 'hamdigi-core/link/timing.js';
import { encodeMessage } from 'hamdigi-core/messages/index.js';
import { MODES } from 'hamdigi-core/modes.js';
import { payloadToTones } from 'hamdigi-core/protocol/tones.js';
import { buffers } from 'redux-saga';
import { actionChannel, call, cancel, fork, getContext, put, race, select, spawn, take } from 'redux-saga/effects';
import { channelOf } from '../channels';
import { linkClosed } from '../connection/slice';
import { waitUntil } from '../effects';
import { selectMode, selectTxOffsetHz } from '../modem/selectors';
import { selectIsKeyed, selectTransmission } from '../ptt/selectors';
import { haltPressed, txBegan, txEnded, txKeyed, txReleased, txStopped } from '../ptt/slice';
import { keyByOwnCat, unkeyByOwnCat } from '../rig/ownPtt';
import { selectSettings } from '../settings/selectors';
import { createGuard, GUARD_MS } from './guard';
import { selectPttPath, selectTxRefusal } from './refusal';
import { txRefused, txRequested } from './slice';

/** @typedef {import('redux-saga').SagaIterator} SagaIterator */
/** @typedef {import('../live').Live} Live */
/** @typedef {NonNullable<Live['link']>} Link */
/** @typedef {import('../ptt/slice').TxRequest} TxRequest */

const ORDERS = [txRequested, haltPressed, txStopped, txReleased, linkClosed].map(action => action.type);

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
  const [mode, gain] = [selectMode(state), selectSettings(state).txGain];
  const isDigital = request.kind === 'digital';
  const offsetHz = isDigital ? request.offsetHz : selectTxOffsetHz(state);
  const startMs = isDigital ? request.slotStartMs + MODES[mode].txStartMs : live.utcNow();
  const endMs = startMs + (isDigital ? MODES[mode].signalMs : TIME_LIMIT_MS[request.kind]);

  let txId;
  if (isDigital) {
    const tones = payloadToTones(encodeMessage(request.text).payload, mode);
    txId = link.transmit({ mode, tones, offsetHz, gain, startMs });
  } else txId = request.kind === 'tune' ? link.tune({ offsetHz, gain }) : link.startVoice({ gain });
  yield put(txBegan({ ...request, phase: 'keying', vox: selectPttPath(state) === 'vox', offsetHz, startMs, endMs }));
  return txId;
}

/** @param {boolean} keyedByUs @returns {SagaIterator} */
function* end(keyedByUs) {
  if (keyedByUs) yield call(unkeyByOwnCat);
  yield put(txEnded());
}

/** @param {string} code */
const stopFor = code => put(txStopped({ code: SAME_TO_OPERATOR[code] ?? code }));

/** @returns {SagaIterator} */
function* guardTransmission() {
  const { time } = yield getContext('services');
  const stopsTx = yield call(createGuard);
  while (true) {
    const current = yield select(selectTransmission);
    if (current && current.phase !== 'unkeying') yield call(stopsTx, current);
    yield race([take('*'), call(time.sleep, GUARD_MS)]);
  }
}

/**
 * Follows one transmission until the link says that it is over, or is gone.
 * @param {Link} link @param {TxRequest} request @returns {SagaIterator}
 */
function* transmit(link, request) {
  /** @type {Live} */
  const live = yield getContext('live');
  const path = yield select(selectPttPath);
  const orders = yield actionChannel(ORDERS, buffers.expanding());
  const events = channelOf(live.linkEvents.subscribe);
  /** @type {import('redux-saga').Task | null} */
  let ownKeying = null;
  try {
    let txId = yield call(begin, link, request);
    let latest = request;
    while (true) {
      const { order, event } = yield race({ order: take(orders), event: take(events) });
      const phase = (yield select(selectTransmission))?.phase;

      if (event) {
        if (event.txId !== txId) continue;
        if (event.type === 'txFailed') return yield stopFor(event.code);
        if (event.reason === 'timeLimit') return yield stopFor('timeLimit');
        if (!event.on) return;
        if (phase !== 'keying') continue;
        if (ownKeying) yield cancel(ownKeying);
        if (path === 'cat') ownKeying = yield fork(keyByOwnCat);
        else yield put(txKeyed());
      } else if (linkClosed.match(order)) {
        return yield stopFor('linkLost');
      } else if (txRequested.match(order)) {
        // Only a digital message can take the place of another, when a late decode has overtaken it.
        const next = order.payload;
        const fits = latest.kind === 'digital' && next.kind === 'digital' && next.text !== latest.text;
        if (!fits || phase === 'unkeying' || (yield select(selectTxRefusal, next))) continue;
        latest = next;
        txId = yield call(begin, link, next);
      } else if (request.kind === 'voice' && txReleased.match(order)) {
        link.endVoice();
      } else {
        link.halt();
        // Our own CAT need not wait for the link's word, which may never come.
        if (path === 'cat') return;
      }
    }
  } finally {
    orders.close();
    events.close();
    if (ownKeying) yield cancel(ownKeying);
    // Detached, so that a fault which ends this saga cannot end the unkeying too.
    yield spawn(end, ownKeying !== null);
    link.halt();
  }
}

/**
 * The one saga that keys the radio: for digital, Tune and voice, with a lease and without.
 * @returns {SagaIterator}
 */
export function* runKeying() {
  /** @type {Live} */
  const live = yield getContext('live');
  while (true) {
    yield call(waitUntil, state => !selectIsKeyed(state));
    const { payload: request } = yield take(txRequested.match);
    if (!live.link || (yield select(selectTxRefusal, request))) yield put(txRefused(request));
    else yield race([call(guardTransmission), call(transmit, live.link, request)]);
  }
}
