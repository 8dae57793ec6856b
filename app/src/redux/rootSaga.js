import { call, fork } from 'redux-saga/effects';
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
import voice from './voice/sagas';

/** The connection comes last, because it may start receiving at once and the others must be listening by then. */
const DOMAINS = [settings, log, clock, rig, transmit, contact, voice, cluster, reporter, relay, background, connection];

/** Every domain starts with the stored settings already in the store. @returns {import('redux-saga').SagaIterator} */
export function* rootSaga() {
  yield call(loadSettings);
  for (const domain of DOMAINS) yield fork(domain);
}
