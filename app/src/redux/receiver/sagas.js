import { NO_FINDINGS } from 'hamdigi-core/receiver/diagnosis.js';
import { createReceiver } from 'hamdigi-core/receiver/receiver.js';
import { buffers, channel } from 'redux-saga';
import { call, fork, getContext, put, select, take } from 'redux-saga/effects';
import { appraise } from '../activity/appraise';
import { bandTimed } from '../clock/slice';
import { engineError } from '../connection/connectionError';
import { TICK_MS } from '../connection/link';
import { selectLinkId, selectSessionType } from '../connection/selectors';
import { audioJudged, sessionFailed } from '../connection/slice';
import { decodesHeard, slotEnded, slotsMissed } from '../decodes/slice';
import { follow } from '../effects';
import { getStamper } from '../place/sagas';
import { createAudioJudge } from './audioJudge';
import { selectReceiverSettings } from './selectors';
import { emptinessExplained } from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('hamdigi-core/receiver/receiver.js').ReceiverEvent} ReceiverEvent */

/** @param {import('hamdigi-core/decoding/session.js').Decode[]} decodes @returns {Saga} */
function* publish(decodes) {
  const stamp = yield call(getStamper);
  const state = yield select();
  yield put(decodesHeard({ decodes: decodes.map(decode => appraise(state, { ...decode, ...stamp(decode) })) }));
}

/** @param {typeof NO_FINDINGS} findings @returns {Saga} */
function* publishFindings({ clockErrorMs, whyEmpty }) {
  yield put(bandTimed(clockErrorMs));
  yield put(emptinessExplained(whyEmpty));
}

/**
 * Decodes whatever audio arrives, for one session. It outlives each link, so that it remembers the stations heard.
 * @returns {Saga}
 */
function* runReceiver() {
  /** @type {import('../services/types').Services} */
  const { openEngine, time } = yield getContext('services');
  /** @type {import('../live').Live} */
  const live = yield getContext('live');
  /** @type {import('redux-saga').Channel<ReceiverEvent | { type: 'audioJudged', verdict: Parameters<typeof audioJudged>[0] }>} */
  const events = channel(buffers.expanding());
  const judge = createAudioJudge(verdict => events.put({ type: 'audioJudged', verdict }));

  /** @param {ReceiverEvent} event */
  function route(event) {
    if (event.type === 'row') return live.rows.emit(event);
    if (event.type !== 'level') return events.put(event);
    live.level.emit(event);
    judge.hear(event, time.monotonicMs());
  }

  const receiver = createReceiver({ openEngine, now: live.utcNow, emit: route });
  const stopAudio = live.audio.subscribe(receiver.pushAudio);
  const stopTicks = time.every(TICK_MS, receiver.tick);
  try {
    yield fork(() => follow(selectReceiverSettings, receiver.configure));
    yield fork(() => follow(selectLinkId, judge.reset));
    while (true) {
      const { type, ...event } = yield take(events);
      if (type === 'decodes') yield call(publish, event.decodes);
      if (type === 'slotEnded') yield put(slotEnded(event));
      if (type === 'gap') yield put(slotsMissed(event));
      if (type === 'findings') yield call(publishFindings, event);
      if (type === 'audioJudged') yield put(audioJudged(event.verdict));
      if (type === 'failed') yield put(sessionFailed(engineError(event.message).problem));
    }
  } finally {
    stopAudio();
    stopTicks();
    receiver.close();
    yield call(publishFindings, NO_FINDINGS);
  }
}

/** @returns {Saga} */
export default function* receiverSaga() {
  yield* follow(selectSessionType, runReceiver);
}
