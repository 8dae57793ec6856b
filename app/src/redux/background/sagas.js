import { buffers, channel } from 'redux-saga';
import { all, call, getContext, put, race, select, take, takeEvery } from 'redux-saga/effects';
import { sessionEnded, sessionStarted, stopPressed } from '../connection/slice';
import { selectIsKeyed, selectTxEnabled } from '../transmit/selectors';
import { SLEPT_MS } from '../transmit/sleep';
import { haltPressed, txDisarmed } from '../transmit/slice';
import { selectNotice } from './selectors';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('../services/types').Services} Services */

/** Shorter than the notice that a transmission needs, so that waking disarms before anything is keyed. */
const HEARTBEAT_MS = 200;

/** @returns {Saga} */
function* keepScreenOn() {
  /** @type {Services} */
  const { keepAwake } = yield getContext('services');
  keepAwake.set(true);
  try {
    yield take(sessionEnded.match);
  } finally {
    keepAwake.set(false);
  }
}

/** Shows the notification under which Android lets us receive with the screen off, and obeys its buttons. @returns {Saga} */
function* showNotice() {
  /** @type {Services} */
  const { background } = yield getContext('services');
  /** @type {import('i18next').i18n} */
  const i18n = yield getContext('i18n');
  /** @param {ReturnType<typeof selectNotice>} notice */
  function translate({ titleKey, text, language }) {
    const t = i18n.getFixedT(language);
    const channelName = t('connection.status.receiving');
    return { title: t(titleKey), text, stopLabel: t('station.stop'), haltLabel: t('txBar.halt'), channelName };
  }

  const presses = channel(buffers.expanding());
  let shown = yield select(selectNotice);
  const notification = background.open(translate(shown), presses.put);
  try {
    yield takeEvery(presses, function* (button) {
      yield put(button === 'stop' ? stopPressed() : haltPressed());
    });
    while (true) {
      yield take('*');
      const notice = yield select(selectNotice);
      if (notice !== shown) notification.update(translate(notice));
      shown = notice;
    }
  } finally {
    notification.close();
  }
}

/**
 * A laptop's lid or a battery saver stops the app without a word. The operator armed TX for the band as it was then,
 * so nothing may go out on waking. Only the wall clock runs through such a sleep.
 * @returns {Saga}
 */
function* disarmAfterSleep() {
  /** @type {Services} */
  const { time } = yield getContext('services');
  while (true) {
    const beforeMs = time.now();
    yield call(time.sleep, HEARTBEAT_MS);
    if (time.now() - beforeMs < SLEPT_MS) continue;
    if ((yield select(selectTxEnabled)) || (yield select(selectIsKeyed))) yield put(txDisarmed({ code: 'suspended' }));
  }
}

/** @param {ReturnType<typeof sessionStarted>} action @returns {Saga} */
function* attendSession({ payload: type }) {
  // The demo is for watching, and should not open with a permission prompt.
  const tasks = type === 'demo' ? [disarmAfterSleep] : [disarmAfterSleep, showNotice];
  yield race([call(keepScreenOn), all(tasks.map(task => call(task)))]);
}

/** @returns {Saga} */
export default function* backgroundSaga() {
  yield takeEvery(sessionStarted.match, attendSession);
}
