// PTT by the app's own CAT. There is no lease on this path, so nothing else will ever unkey the radio.
import { CAT_TIMEOUT_MS } from 'hamdigi-core/cat/rig.js';
import { call, getContext, put, race, select, take } from 'redux-saga/effects';
import { txStopped, txKeyed, unkeyConfirmed, unkeyMissed } from '../ptt/slice';
import { selectIsOwnCat } from './selectors';
import { rigRead } from './slice';

/** @typedef {import('redux-saga').SagaIterator} SagaIterator */
/** @typedef {import('hamdigi-core/cat/rig.js').Rig} Rig */

const UNKEY_RETRY_MS = 250;

/** A station's radio is not the one that we keyed, so its word counts for nothing. @returns {SagaIterator} */
function* ownRig() {
  return (yield select(selectIsOwnCat)) ? (yield getContext('live')).rig : null;
}

/** The rig's own saga reports why a command failed. */
const failed = () => false;

/** @param {Rig} rig */
const tryKey = rig => rig.setPtt(true).then(() => true, failed);

/** "Done" proves nothing, so PTT is read back. A radio that cannot tell is taken at its word. @param {Rig} rig */
const tryUnkey = rig =>
  rig
    .setPtt(false)
    .then(rig.readPtt)
    .then(keyed => !keyed, failed);

/** @returns {SagaIterator} */
export function* keyByOwnCat() {
  const rig = yield call(ownRig);
  yield put(rig && (yield call(tryKey, rig)) ? txKeyed() : txStopped({ code: 'keyFailed' }));
}

/** Goes on across any loss of CAT. @returns {SagaIterator} */
function* unkeyUntilConfirmed() {
  /** @type {import('../services/types').Services} */
  const { time } = yield getContext('services');
  while (true) {
    const rig = yield call(ownRig);
    if (rig && (yield call(tryUnkey, rig))) return true;
    yield rig ? call(time.sleep, UNKEY_RETRY_MS) : take(rigRead.match);
  }
}

/** A radio that has not confirmed in time counts as stuck. @returns {SagaIterator} */
export function* unkeyByOwnCat() {
  /** @type {import('../services/types').Services} */
  const { time } = yield getContext('services');
  const { confirmed } = yield race({ confirmed: call(unkeyUntilConfirmed), late: call(time.sleep, CAT_TIMEOUT_MS) });
  if (!confirmed) yield put(unkeyMissed());
}

/** @returns {SagaIterator} */
export function* freeStuckRadio() {
  yield call(unkeyUntilConfirmed);
  yield put(unkeyConfirmed());
}
