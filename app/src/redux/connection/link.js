import { createLinkClient } from 'hamdigi-core/link/client.js';
import { buffers, channel } from 'redux-saga';
import { call, cancel, fork, getContext, put, take } from 'redux-saga/effects';
import { follow } from '../effects';
import { selectMode } from '../modem/selectors';
import { ConnectionError } from './connectionError';
import { linkClosed, linkOpened, linkReported } from './slice';

/** @typedef {import('hamdigi-core/link/types.js').Address} Address */
/** @typedef {import('hamdigi-core/link/types.js').LinkEvent} LinkEvent */

/**
 * Opens whatever carries whole packets: a UDP port, a WebSocket or a pipe to the demo's station.
 * @callback OpenTransport
 * @param {{ onBytes: (bytes: Uint8Array, from?: Address) => void, onFailure: (error: ConnectionError) => void }} handlers
 * @returns {{ send: (bytes: Uint8Array, to?: Address) => void, close: () => void }}
 */

export const TICK_MS = 50;
/** The link's events that are kept in the store. */
const REPORTS = ['holder', 'rig', 'stats'];

/**
 * Runs one link until it fails, which it does by throwing a `ConnectionError`, or is cancelled. It counts as open once
 * the station has both answered and sent audio.
 * @param {{ role: import('./slice').Role, lean?: boolean, open: OpenTransport, whileUnheard?: () => import('redux-saga').SagaIterator }} options
 * @returns {import('redux-saga').SagaIterator}
 */
export function* runLink({ role, lean, open, whileUnheard }) {
  /** @type {import('../services/types').Services} */
  const { time } = yield getContext('services');
  /** @type {import('../live').Live} */
  const live = yield getContext('live');
  /** @type {import('redux-saga').Channel<LinkEvent | { type: 'failed', error: ConnectionError }>} */
  const events = channel(buffers.expanding());
  let hasAudio = false;

  /** @param {LinkEvent} event */
  function route(event) {
    if (event.type !== 'audio' || !hasAudio) events.put(event);
    if (event.type !== 'audio') return;
    hasAudio = true;
    live.audio.emit(event.chunk);
  }

  const client = createLinkClient({
    now: live.utcNow,
    monotonic: time.monotonicMs,
    lean,
    send: (bytes, to) => transport.send(bytes, to),
    emit: route,
  });
  const transport = open({ onBytes: client.receive, onFailure: error => events.put({ type: 'failed', error }) });
  const stopTicks = time.every(TICK_MS, client.tick);

  try {
    yield fork(() => follow(selectMode, client.setMode));
    const unheard = whileUnheard && (yield fork(whileUnheard));
    let [source, isAudible] = [null, false];
    while (true) {
      const event = yield take(events);
      if (event.type === 'failed') throw event.error;
      if (event.type === 'source' && unheard) yield cancel(unheard);
      source = event.source ?? source;
      isAudible ||= event.type === 'audio';
      if (source && isAudible && (event.source || !live.link)) {
        live.link = client;
        yield put(linkOpened({ role, source }));
      }
      if (REPORTS.includes(event.type)) yield put(linkReported({ [event.type]: event[event.type] }));
      else if (event.type !== 'audio') yield call(live.linkEvents.emit, event);
      if (event.type === 'lost') throw new ConnectionError({ domain: 'connection', code: event.code });
    }
  } finally {
    stopTicks();
    client.close();
    transport.close();
    live.link = null;
    yield put(linkClosed());
  }
}
