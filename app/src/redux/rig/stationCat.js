import { createLinkRig } from 'hamdigi-core/cat/rigctldClient.js';
import { call, getContext, put, race } from 'redux-saga/effects';
import { selectIsReceiving, selectStationRig } from '../connection/selectors';
import { follow, waitUntil } from '../effects';
import { problemOfCatError } from './directCat';
import { poll } from './polling';
import { catLost, rigRead } from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('../live').Live} Live */

const RETRY_MS = 1000;

/** @param {NonNullable<Live['link']>} link @returns {Saga} */
function* pollOverLink(link) {
  const { time } = yield getContext('services');
  while (true) {
    // The station holds PTT under a lease, so there is nothing to unkey here, and it may be someone else's turn.
    const rig = createLinkRig(link.cat, time.after);
    try {
      yield call(poll, rig);
    } catch (error) {
      yield put(catLost(problemOfCatError(error)));
    } finally {
      rig.close();
    }
    yield call(time.sleep, RETRY_MS);
  }
}

/** CAT through the companion's own radio, on a LAN or through the relay. @returns {Saga} */
export function* runStationCat() {
  /** @type {Live} */
  const live = yield getContext('live');
  while (true) {
    yield call(waitUntil, selectIsReceiving);
    yield race([
      call(waitUntil, state => !selectIsReceiving(state)),
      ...(live.link ? [call(pollOverLink, live.link)] : []),
    ]);
    yield put(catLost('linkDown'));
  }
}

/** A listener sends no commands, and sees what the station announces. @returns {Saga} */
export function* watchStationRig() {
  yield* follow(
    state => (selectIsReceiving(state) ? selectStationRig(state) : 'linkDown'),
    function* (rig) {
      if (typeof rig === 'string' || !rig.online) yield put(catLost(rig === 'linkDown' ? rig : 'noAnswer'));
      else yield put(rigRead({ dialHz: rig.dialHz, rigMode: rig.mode || null, split: null }));
    },
  );
}
