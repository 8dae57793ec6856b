import { lookupDxcc } from 'hamdigi-core/dxcc/lookup.js';
import { createReceiver } from 'hamdigi-core/receiver/receiver.js';
import { buffers, channel } from 'redux-saga';
import { fork, getContext, put, select, take } from 'redux-saga/effects';
import { createAudioJudge } from '../connection/audioJudge';
import { engineError } from '../connection/connectionError';
import { TICK_MS } from '../connection/link';
import { selectIsNotLive } from '../connection/selectors';
import { audioJudged, linkOpened } from '../connection/slice';
import { selectDialHz } from '../rig/selectors';
import { createDialHistory } from './dialHistory';
import { selectReceiverSettings } from './selectors';
import { decodesHeard, slotEnded, slotsMissed } from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('hamdigi-core/receiver/receiver.js').ReceiverEvent} ReceiverEvent */

/**
 * Decodes whatever audio arrives, for one session. It outlives each link, so that it remembers the stations heard.
 * @returns {Saga}
 */
export function* runReceiver() {
  /** @type {import('../services/types').Services} */
  const { openEngine, time } = yield getContext('services');
  /** @type {import('../live').Live} */
  const live = yield getContext('live');
  /** @type {import('redux-saga').Channel<ReceiverEvent | { type: 'audioJudged', verdict: Parameters<typeof audioJudged>[0] }>} */
  const events = channel(buffers.expanding());
  const judge = createAudioJudge(verdict => events.put({ type: 'audioJudged', verdict }));
  const dials = createDialHistory();
  // A slot is decoded after its audio came, and by then the link may have gone or another station have taken over.
  let notLiveUntilMs = -Infinity;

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

  /** @returns {Saga} */
  function* followStore() {
    let applied = null;
    while (true) {
      const state = yield select();
      const settings = selectReceiverSettings(state);
      if (settings !== applied) receiver.configure(settings);
      applied = settings;
      dials.note(selectDialHz(state), live.utcNow());
      notLiveUntilMs = selectIsNotLive(state) ? Infinity : Math.min(notLiveUntilMs, live.utcNow());
      if (linkOpened.match(yield take('*'))) judge.reset();
    }
  }

  /** @param {import('hamdigi-core/decoding/session.js').Decode} decode */
  const describe = decode => ({
    ...decode,
    dialHz: dials.dialOf(decode),
    entity: (decode.call && lookupDxcc(decode.call)?.name) || null,
    demo: decode.slotStartMs < notLiveUntilMs,
  });

  try {
    yield fork(followStore);
    while (true) {
      const { type, ...event } = yield take(events);
      if (type === 'decodes') yield put(decodesHeard({ decodes: event.decodes.map(describe) }));
      if (type === 'slotEnded') yield put(slotEnded(event));
      if (type === 'gap') yield put(slotsMissed(event));
      if (type === 'audioJudged') yield put(audioJudged(event.verdict));
      if (type === 'failed') throw engineError(event.message);
    }
  } finally {
    stopAudio();
    stopTicks();
    receiver.close();
  }
}
