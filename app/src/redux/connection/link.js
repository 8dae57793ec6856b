import { createLinkClient } from 'hamdigi-core/link/client.js';
import { buffers, channel } from 'redux-saga';
import { call, getContext, put, select, take, takeEvery } from 'redux-saga/effects';
import { selectMode } from '../tuning/selectors';
import { modeChosen } from '../tuning/slice';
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

/**
 * Runs one link until it fails, which it does by throwing a `ConnectionError`, or is cancelled.
 * @param {{ role: import('./slice').Role, lean?: boolean, open: OpenTransport }} options
 * @returns {import('redux-saga').SagaIterator}
 */
export function* runLink({ role, lean, open }) {
  /** @type {import('../services/types').Services} */
  const { time } = yield getContext('services');
  /** @type {import('../live').Live} */
  const live = yield getContext('live');
  const mode = yield select(selectMode);
  /** @type {import('redux-saga').Channel<LinkEvent | { type: 'failed', error: ConnectionError }>} */
  const events = channel(buffers.expanding());
  const client = createLinkClient({
    now: live.utcNow,
    monotonic: time.monotonicMs,
    lean,
    send: (bytes, to) => transport.send(bytes, to),
    emit: event => (event.type === 'audio' ? live.audio.emit(event.chunk) : events.put(event)),
  });
  const transport = open({ onBytes: client.receive, onFailure: error => events.put({ type: 'failed', error }) });
  const stopTicks = time.every(TICK_MS, client.tick);

  try {
    client.setMode(mode);
    yield takeEvery(modeChosen.match, ({ payload }) => client.setMode(payload));
    while (true) {
      const event = yield take(events);
      if (event.type === 'failed') throw event.error;
      if (event.type === 'source' && !live.link) {
        live.link = client;
        yield put(linkOpened({ role, source: event.source }));
      } else if (['source', 'holder', 'stats'].includes(event.type)) {
        yield put(linkReported({ [event.type]: event[event.type] }));
      }
      yield call(live.linkEvents.emit, event);
      if (event.type === 'lost') throw new ConnectionError({ domain: 'connection', code: event.code });
    }
  } finally {
    stopTicks();
    client.close();
    transport.close();
    if (live.link === client) {
      live.link = null;
      yield put(linkClosed());
    }
  }
}
