import { isSameStation } from 'hamdigi-core/callsign.js';
import { MODES } from 'hamdigi-core/modes.js';
import { call, put, select } from 'redux-saga/effects';
import { waitUntil } from '../effects';
import { qsoCompleted } from '../log/slice';
import { feed } from './feed';
import { selectSequencer } from './selectors';
import { lateContactNoted } from './slice';

/** A contact is logged as it was made, wherever the dial has gone since. @param {import('hamdigi-core/sequencer/exchange.js').Exchange} exchange */
const recordOf = ({ dxCall, dxGrid, place, sentAs, sentDb, rcvdDb, startMs, heardMs, sentMs }) => ({
  call: dxCall,
  grid: dxGrid,
  mode: place.mode,
  freqHz: sentAs?.freqHz ?? null,
  startMs: startMs ?? heardMs,
  endMs: Math.max(heardMs, sentMs) + MODES[place.mode].slotMs,
  sentDb,
  rcvdDb,
  stationCall: sentAs?.myCall ?? '',
  operator: sentAs?.myCall ?? '',
  myGrid: sentAs?.myGrid ?? null,
  demo: place.demo ?? false,
});

/** @returns {import('redux-saga').SagaIterator} */
export function* logCompleted() {
  while (true) {
    yield call(waitUntil, state => selectSequencer(state).completed.length);
    /** @type {ReturnType<typeof selectSequencer>} */
    const { completed, attempt } = yield select(selectSequencer);
    const [exchange] = completed;
    yield put(qsoCompleted(recordOf(exchange)));
    yield call(feed, { type: 'filed', exchange });
    if (!isSameStation(exchange.dxCall, attempt?.dxCall)) yield put(lateContactNoted(exchange.dxCall));
  }
}
