import { call, getContext, put } from 'redux-saga/effects';
import { selectIsSessionOpen } from '../connection/selectors';
import { stopPressed } from '../connection/slice';
import { waitUntil } from '../effects';
import { beginWith } from '../settings/sagas';
import { selectIsClearing } from '../settings/selectors';
import { clearingFailed, dataCleared } from '../settings/slice';

/** @param {import('../services/types').Services} services */
async function clearStores({ secrets, files, storage }) {
  try {
    for (const store of [secrets, files, storage]) await store.clear();
    return true;
  } catch {
    return false;
  }
}

/** Clear all data. @returns {import('redux-saga').SagaIterator} */
export default function* dataSaga() {
  while (true) {
    yield call(waitUntil, selectIsClearing);
    yield put(stopPressed());
    yield call(waitUntil, state => !selectIsSessionOpen(state));
    if (yield call(clearStores, yield getContext('services'))) {
      yield put(dataCleared());
      yield call(beginWith, {});
    } else yield put(clearingFailed());
  }
}
