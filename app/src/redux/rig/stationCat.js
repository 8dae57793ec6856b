import { createLinkRig } from 'hamdigi-core/cat/rigctldClient.js';
import { call, getContext, put, race, take, takeEvery } from 'redux-saga/effects';
import { channelOf } from '../channels';
import { selectSource } from '../connection/selectors';
import { linkClosed } from '../connection/slice';
import { waitUntil } from '../waitUntil';
import { problemOfCatError } from './directCat';
import { poll, report } from './polling';
import { catLost } from './slice';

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
    yield call(waitUntil, selectSource);
    yield race([take(linkClosed.match), ...(live.link ? [call(pollOverLink, live.link)] : [])]);
    yield put(catLost('linkDown'));
  }
}

/** A listener sends no commands, and sees what the station announces. @returns {Saga} */
export function* watchStationRig() {
  /** @type {Live} */
  const live = yield getContext('live');
  const events = channelOf(live.linkEvents.subscribe);
  try {
    yield takeEvery(linkClosed.match, function* () {
      yield put(catLost('linkDown'));
    });
    while (true) {
      /** @type {import('hamdigi-core/link/types.js').LinkEvent} */
      const event = yield take(events);
      if (event.type !== 'rig') continue;
      const { online, dialHz, mode } = event.rig;
      yield online ? call(report, { dialHz, rigMode: mode || null, split: null }) : put(catLost('noAnswer'));
    }
  } finally {
    events.close();
  }
}
