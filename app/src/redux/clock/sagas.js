import { parseAddress } from 'hamdigi-core/address.js';
import { afterAnswer, afterAsking, hurried, NEVER_ASKED } from 'hamdigi-core/sntp/manners.js';
import { NTP_PORT } from 'hamdigi-core/sntp/packet.js';
import { call, getContext, put, select } from 'redux-saga/effects';
import { selectIsDemo, selectIsSessionOpen, selectNetwork } from '../connection/selectors';
import { follow } from '../effects';
import { selectSettings } from '../settings/selectors';
import { askServer } from './askServer';
import { selectHasSynced, selectIsClockFresh } from './selectors';
import { clockJumped, clockSynced, syncFailed } from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('../services/types').Services} Services */

/**
 * Outlives a session, so that Stop and Receive cannot be used to pester a server.
 * @typedef {object} Memory
 * @property {Map<string, import('hamdigi-core/sntp/manners.js').Schedule>} schedules By `host:port`.
 * @property {number} wallAheadMs Wall time less monotonic time, at the last look.
 * @property {string | null} syncedWith
 */

const LOOK_EVERY_MS = 1000;
const JUMP_MS = 100;

/** @param {Memory} memory @param {import('../services/types').Address} server @param {string} key @returns {Saga} */
function* sync(memory, server, key) {
  /** @type {Services} */
  const { time } = yield getContext('services');
  const asked = afterAsking(memory.schedules.get(key) ?? NEVER_ASKED, time.monotonicMs());
  memory.schedules.set(key, asked);
  const { offsetMs, isRough, problem } = yield call(askServer, server);
  memory.schedules.set(key, afterAnswer(asked, problem ?? (isRough ? 'slow' : undefined), Math.random()));
  if (problem) return yield put(syncFailed(problem));
  // A rough answer is better than none, but a good offset stands until the second try, which comes soon.
  if (isRough && asked.failures === 1 && memory.syncedWith === key && (yield select(selectIsClockFresh))) return;
  memory.syncedWith = key;
  yield put(clockSynced({ offsetMs: Math.round(offsetMs), atMs: Math.round(time.now() + offsetMs) }));
}

/** @param {Memory} memory @returns {Saga} */
function* keepInSync(memory) {
  /** @type {Services} */
  const { time, launch } = yield getContext('services');
  let wasOnline = true;
  while (true) {
    const wallAheadMs = time.now() - time.monotonicMs();
    const jumped = Math.abs(wallAheadMs - memory.wallAheadMs) > JUMP_MS;
    memory.wallAheadMs = wallAheadMs;
    if (jumped) yield put(clockJumped());

    const { online } = yield select(selectNetwork);
    const server = launch.ntp ?? parseAddress((yield select(selectSettings)).ntpServer, NTP_PORT);
    if (server) {
      const key = `${server.host}:${server.port}`;
      const known = memory.schedules.get(key) ?? NEVER_ASKED;
      const hasOwnOffset = memory.syncedWith === key && (yield select(selectHasSynced));
      const inDoubt = jumped || (online && !wasOnline) || (known.failures === 0 && !hasOwnOffset);
      const schedule = inDoubt ? hurried(known) : known;
      memory.schedules.set(key, schedule);
      if (time.monotonicMs() >= schedule.dueMs) yield call(sync, memory, server, key);
    }
    wasOnline = online;
    yield call(time.sleep, LOOK_EVERY_MS);
  }
}

/** Nothing is sent before Receive, after Stop, or in the demo. @returns {Saga} */
export default function* clockSaga() {
  /** @type {Services} */
  const { time } = yield getContext('services');
  /** @type {Memory} */
  const memory = { schedules: new Map(), wallAheadMs: time.now() - time.monotonicMs(), syncedWith: null };
  yield* follow(
    state => selectIsSessionOpen(state) && !selectIsDemo(state),
    () => keepInSync(memory),
  );
}
