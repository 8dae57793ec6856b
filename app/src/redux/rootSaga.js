import { call, fork, getContext, put } from 'redux-saga/effects';
import activity from './activity/sagas';
import background from './background/sagas';
import clock from './clock/sagas';
import cluster from './cluster/sagas';
import connection from './connection/sagas';
import contact from './contact/sagas';
import data from './data/sagas';
import demo from './demo/sagas';
import log from './log/sagas';
import logger from './logger/sagas';
import place from './place/sagas';
import { txStopped } from './ptt/slice';
import receiver from './receiver/sagas';
import relay from './relay/sagas';
import reporter from './reporter/sagas';
import rig from './rig/sagas';
import settings, { loadSettings } from './settings/sagas';
import transmit from './transmit/sagas';
import voice from './voice/sagas';

const DOMAINS = [
  settings,
  log,
  relay,
  rig,
  place,
  clock,
  transmit,
  contact,
  activity,
  receiver,
  voice,
  cluster,
  reporter,
  logger,
  background,
  demo,
  data,
  connection,
];

const RESTART_MS = 1000;

/**
 * A fault in one domain must not take down the others, least of all the one that unkeys the radio. Each follows the
 * state, so starting it again is all that it needs.
 * @param {() => import('redux-saga').SagaIterator} domain
 * @returns {import('redux-saga').SagaIterator}
 */
function* supervise(domain) {
  const { time } = yield getContext('services');
  let lastCause = '';
  while (true) {
    const startedMs = time.monotonicMs();
    try {
      return yield call(domain);
    } catch (error) {
      console.error(error);
      // A domain that cannot start at all must not take TX away every second.
      const isAgain = String(error) === lastCause && time.monotonicMs() - startedMs < RESTART_MS;
      lastCause = String(error);
      if (!isAgain) yield put(txStopped({ code: 'fault', params: { cause: lastCause } }));
      yield call(time.sleep, RESTART_MS);
    }
  }
}

/** Every domain starts with the stored settings already in the store. @returns {import('redux-saga').SagaIterator} */
export function* rootSaga() {
  yield call(loadSettings);
  for (const domain of DOMAINS) yield fork(supervise, domain);
}
