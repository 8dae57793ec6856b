import { call, getContext, put, select } from 'redux-saga/effects';
import { selectIsDemo, selectLinkId, selectNetwork } from '../connection/selectors';
import { selectIsVoice, selectMode } from '../modem/selectors';
import { txStopped } from '../ptt/slice';
import { selectDialHz, selectIsDialMoving, selectRigMode } from '../rig/selectors';
import { selectSettings } from '../settings/selectors';
import { selectPttPath, selectTxRefusal } from './refusal';
import { txRefused } from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('../store').RootState} RootState */
/** @typedef {import('./slice').TxIntent} TxIntent */

/** How often a guard must be asked, besides after each action. */
export const GUARD_MS = 50;
/** A timer this late means that the device slept, and not merely that it was busy. */
const SLEPT_MS = 5000;

/**
 * What has changed since the operator said yes. A change without a code needs no word, since it was their own.
 * @param {RootState} then @param {RootState} now @returns {{ code: string | null } | null}
 */
function findChange(then, now) {
  /** @param {(state: RootState) => unknown} selector */
  const differs = selector => selector(then) !== selector(now);
  /** A reading that is merely missing is the refusal's to name. @param {(state: RootState) => unknown} selector */
  const hasMoved = selector => selector(then) !== null && selector(now) !== null && differs(selector);

  // The system knows that Wi-Fi has gone sooner than the link can tell.
  const wentOffline = selectNetwork(then).online && !selectNetwork(now).online && !selectIsDemo(now);
  if (differs(selectLinkId) || wentOffline) return { code: 'linkLost' };
  if (differs(selectIsVoice) || differs(state => selectSettings(state).callsign)) return { code: null };
  if (selectPttPath(then) !== 'lease' && differs(state => selectSettings(state).catKind)) return { code: null };
  const moved = differs(selectMode) || selectIsDialMoving(now) || hasMoved(selectDialHz) || hasMoved(selectRigMode);
  return moved ? { code: 'moved' } : null;
}

/**
 * The one rule for when TX must end by itself, armed or on the air: things are no longer as they were when it began,
 * or it would now be refused. Gives the saga that applies the rule, which says whether it has stopped TX.
 * @returns {import('redux-saga').SagaIterator<(intent: TxIntent) => Saga>}
 */
export function* createGuard() {
  /** @type {import('../services/types').Services} */
  const { time, appState, background } = yield getContext('services');
  const then = yield select();
  let lastMs = time.now();

  /** Only the wall clock runs through a sleep. iOS suspends an app that leaves the screen, which then cannot unkey. */
  function isSuspended() {
    const sinceMs = time.now() - lastMs;
    lastMs += sinceMs;
    return sinceMs > SLEPT_MS || (!background.keepsRunning && appState.current() === 'background');
  }

  return function* stopsTx(intent) {
    const now = yield select();
    const change = isSuspended() ? { code: 'suspended' } : findChange(then, now);
    if (change) yield put(txStopped(change.code ? { code: change.code } : null));
    else if (selectTxRefusal(now, intent)) yield call(stopAsRefused, intent);
    else return false;
    return true;
  };
}

/** @param {TxIntent} intent @returns {Saga} */
function* stopAsRefused(intent) {
  // Stopping ends the saga that asked, so it comes last.
  yield put(txRefused({ ...intent, wasRunning: true }));
  yield put(txStopped(null));
}
