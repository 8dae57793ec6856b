import { buffers } from 'redux-saga';
import { actionChannel, call, cancel, fork, getContext, put, select, take, takeEvery } from 'redux-saga/effects';
import { selectIsSessionOpen } from '../connection/selectors';
import { sessionEnded, stopPressed } from '../connection/slice';
import { modeChosen } from '../tuning/slice';
import { chooseLanguage } from './i18n';
import { selectSettings } from './selectors';
import {
  clearDataConfirmed,
  dataCleared,
  deviceExamined,
  settingsChanged,
  settingsFailed,
  settingsLoaded,
  settingsSaved,
} from './slice';
import { readSettings, writeSettings } from './stored';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('../services/types').Services} Services */
/** @typedef {Partial<import('./slice').Settings>} SomeSettings */

/** Carries settings out to the parts of the device that they govern. @param {SomeSettings} settings @returns {Saga} */
function* apply({ language, orientation }) {
  const services = yield getContext('services');
  const i18n = yield getContext('i18n');
  if (language) i18n.changeLanguage(language);
  if (orientation) services.orientation.lock(orientation);
}

/** @param {SomeSettings} stored @returns {Saga} */
function* begin(stored) {
  const services = yield getContext('services');
  const values = { ...(yield select(selectSettings)), language: chooseLanguage(services.languages()), ...stored };
  yield put(deviceExamined({ canLockOrientation: services.orientation.supported }));
  yield call(apply, values);
  yield put(settingsLoaded(values));
}

/** @returns {Saga} */
export function* loadSettings() {
  /** @type {Services} */
  const { storage, time } = yield getContext('services');
  // Starting with defaults after a failed read would save them over the real settings, so keep trying.
  while (true) {
    try {
      const { values, unreadable } = yield call(readSettings, storage, time.now());
      yield put(unreadable ? settingsFailed('unreadable') : settingsSaved());
      return yield call(begin, values);
    } catch {
      yield put(settingsFailed('notSaved'));
      yield call(time.sleep, 1000);
    }
  }
}

/** @returns {Saga} */
function* saveChanges() {
  const { storage } = yield getContext('services');
  const changes = yield actionChannel(settingsChanged.match, buffers.sliding(1));
  try {
    while (true) {
      yield take(changes);
      try {
        yield call(writeSettings, storage, yield select(selectSettings));
        yield put(settingsSaved());
      } catch {
        yield put(settingsFailed('notSaved'));
      }
    }
  } finally {
    changes.close();
  }
}

/** @returns {import('redux-saga').SagaIterator<boolean>} */
function* clearData() {
  /** @type {Services} */
  const { storage, secrets, files } = yield getContext('services');
  yield put(stopPressed());
  if (yield select(selectIsSessionOpen)) yield take(sessionEnded.match);
  try {
    yield call(secrets.clear);
    yield call(files.clear);
    yield call(storage.clear);
  } catch {
    return false;
  }
  yield put(dataCleared());
  yield call(begin, {});
  return true;
}

/** @returns {Saga} */
export default function* settingsSaga() {
  yield takeEvery(settingsChanged.match, ({ payload }) => apply(payload));
  yield takeEvery(modeChosen.match, function* ({ payload: mode }) {
    yield put(settingsChanged({ mode }));
  });
  let saving = yield fork(saveChanges);
  while (true) {
    yield take(clearDataConfirmed.match);
    // A save that queued behind the clearing would bring the profile back.
    yield cancel(saving);
    const cleared = yield call(clearData);
    saving = yield fork(saveChanges);
    if (cleared) continue;
    // The settings stay in force, so what was not saved, or was half cleared, is written again.
    yield put(settingsChanged({}));
    yield put(settingsFailed('notCleared'));
  }
}
