import { call, fork, getContext, put, race } from 'redux-saga/effects';
import { follow, waitUntil } from '../effects';
import { chooseLanguage } from './i18n';
import { selectSettings, selectSettingsToSave } from './selectors';
import { deviceExamined, settingsFailed, settingsLoaded, settingsSaved } from './slice';
import { readSettings, writeSettings } from './stored';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('../services/types').Services} Services */

const READ_RETRY_MS = 1000;
const WRITE_RETRY_MS = 5000;

/** @param {Partial<import('./slice').Settings>} stored @returns {Saga} */
export function* beginWith(stored) {
  /** @type {Services} */
  const { languages, orientation } = yield getContext('services');
  yield put(deviceExamined({ canLockOrientation: orientation.supported }));
  yield put(settingsLoaded({ language: chooseLanguage(languages()), ...stored }));
}

/** @returns {Saga} */
export function* loadSettings() {
  /** @type {Services} */
  const { storage, time } = yield getContext('services');
  // Starting with defaults after a failed read would save them over the real settings, so keep trying.
  while (true) {
    try {
      const { values, unreadable } = yield call(readSettings, storage, time.now());
      yield put(settingsFailed(unreadable ? 'unreadable' : null));
      return yield call(beginWith, values);
    } catch {
      yield put(settingsFailed('notSaved'));
      yield call(time.sleep, READ_RETRY_MS);
    }
  }
}

/** @returns {Saga} */
function* keepSaved() {
  /** @type {Services} */
  const { storage, time } = yield getContext('services');
  while (true) {
    const values = yield call(waitUntil, selectSettingsToSave);
    try {
      yield call(writeSettings, storage, values);
      yield put(settingsSaved(values));
    } catch {
      yield put(settingsFailed('notSaved'));
      yield race([call(time.sleep, WRITE_RETRY_MS), call(waitUntil, state => selectSettings(state) !== values)]);
    }
  }
}

/** @returns {Saga} */
export default function* settingsSaga() {
  /** @type {Services} */
  const { orientation } = yield getContext('services');
  /** @type {import('i18next').i18n} */
  const i18n = yield getContext('i18n');
  yield fork(keepSaved);
  yield fork(() => follow(state => selectSettings(state).language, i18n.changeLanguage));
  yield* follow(state => selectSettings(state).orientation, orientation.lock);
}
