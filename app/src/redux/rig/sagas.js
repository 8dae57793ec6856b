import { call, cancel, fork, getContext, put, race, select, take, takeLatest } from 'redux-saga/effects';
import { follow, waitUntil } from '../effects';
import { selectIsStuck } from '../ptt/selectors';
import { runDirectCat } from './directCat';
import { runMoves } from './moving';
import { freeStuckRadio } from './ownPtt';
import { selectCatPath } from './selectors';
import { catConnectPressed, catEnded, catStarted, usbListed, usbListRequested } from './slice';
import { runStationCat, watchStationRig } from './stationCat';

/** @typedef {import('redux-saga').SagaIterator} Saga */

/** @param {import('./slice').CatPath} path @returns {Saga} */
function* runCat(path) {
  yield put(catStarted(path));
  if (path === 'link') yield call(runStationCat);
  else if (path === 'watch') yield call(watchStationRig);
  else yield call(runDirectCat, path);
}

/** @returns {Saga} */
function* listUsbDevices() {
  /** @type {import('../services/types').Services} */
  const { usbSerial } = yield getContext('services');
  const devices = usbSerial.supported ? yield call(() => usbSerial.list().catch(() => [])) : [];
  yield put(usbListed({ supported: usbSerial.supported, devices }));
}

/** Runs whichever CAT the state calls for. Connect starts it afresh, with the settings as they then are. @returns {Saga} */
export default function* rigSaga() {
  yield fork(runMoves);
  yield fork(() => follow(selectIsStuck, freeStuckRadio));
  yield takeLatest(usbListRequested.match, listUsbDevices);
  while (true) {
    const path = yield call(waitUntil, selectCatPath);
    const task = yield fork(runCat, path);
    yield race([take(catConnectPressed.match), call(waitUntil, state => selectCatPath(state) !== path)]);
    yield cancel(task);
    // One path hands over to the next with no moment between in which TX would seem to need no CAT.
    if (!(yield select(selectCatPath))) yield put(catEnded());
  }
}
