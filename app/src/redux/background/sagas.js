import { buffers, channel } from 'redux-saga';
import { call, fork, getContext, put, select, takeEvery } from 'redux-saga/effects';
import { stopPressed } from '../connection/slice';
import { follow, untilCancelled } from '../effects';
import { haltPressed } from '../ptt/slice';
import { selectNeedsNotice, selectNeedsScreen, selectNotice } from './selectors';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('../services/types').Services} Services */

/** @returns {Saga} */
function* keepScreenOn() {
  /** @type {Services} */
  const { keepAwake } = yield getContext('services');
  keepAwake.set(true);
  try {
    yield call(untilCancelled);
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
  function translate({ titleKey, isStuck, text, language }) {
    const t = i18n.getFixedT(language);
    return {
      title: t(titleKey),
      text: isStuck ? t('transmit.error.unkeyFailed') : text,
      stopLabel: t('station.stop'),
      haltLabel: t('txBar.halt'),
      channelName: t('connection.status.receiving'),
    };
  }

  const presses = channel(buffers.expanding());
  const notification = background.open(translate(yield select(selectNotice)), presses.put);
  try {
    yield takeEvery(presses, function* (button) {
      yield put(button === 'stop' ? stopPressed() : haltPressed());
    });
    yield* follow(selectNotice, notice => notification.update(translate(notice)));
  } finally {
    notification.close();
  }
}

/** @returns {Saga} */
export default function* backgroundSaga() {
  yield fork(() => follow(selectNeedsScreen, keepScreenOn));
  yield* follow(selectNeedsNotice, showNotice);
}
