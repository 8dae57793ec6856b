import { call, fork, getContext, put } from 'redux-saga/effects';
import background from './background/sagas';
import clock from './clock/sagas';
import cluster from './cluster/sagas';
import connection from './connection/sagas';
import contact from './contact/sagas';
import log from './log/sagas';
import relay from './relay/sagas';
import reporter from './reporter/sagas';
import rig from './rig/sagas';
import settings, { loadSettings } from './settings/sagas';
import transmit from './transmit/sagas';
import { haltPressed } from './transmit/slice';
import voice from './voice/sagas';

/** The connection comes last, because it may start receiving at once and the others must be listening by then. */
const DOMAINS = [settings, log, clock, rig, transmit, contact, voice, cluster, reporter, relay, background, connection];

const RESTART_MS = 1000;

/**
 * A fault in one domain must not take down the others, least of all the one that unkeys the radio.
 * @param {() => import('redux-saga').SagaIterator} domain
 * @returns {import('redux-saga').SagaIterator}
 */
function* supervise(domain) {
  const { time } = yield getContext('services');
  while (true) {
    try {
      return yield call(domain);
    } catch (error) {
      console.error(error);
      yield put(haltPressed());
      yield call(time.sleep, RESTART_MS);
    }
  }
}

/** Every domain starts with the stored settings already in the store. @returns {import('redux-saga').SagaIterator} */
export function* rootSaga() {
  yield call(loadSettings);
  for (const domain of DOMAINS) yield fork(supervise, domain);
}
