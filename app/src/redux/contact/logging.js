import { isSameStation } from 'hamdigi-core/callsign.js';
import { lookupDxcc } from 'hamdigi-core/dxcc/lookup.js';
import { MODES } from 'hamdigi-core/modes.js';
import { call, put, select } from 'redux-saga/effects';
import { waitUntil } from '../effects';
import { selectStandingOf } from '../log/selectors';
import { selectMyPark } from '../log/park';
import { qsoCompleted } from '../log/slice';
import { feed } from './feed';
import { selectSequencer } from './selectors';
import { contactAnnounced } from './slice';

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
    const record = recordOf(exchange);
    const isNewEntity = !record.demo && (yield select(selectStandingOf))(record).want === 'dxcc';
    yield put(qsoCompleted({ ...record, park: yield select(selectMyPark) }));
    yield call(feed, { type: 'filed', exchange });
    if (!isNewEntity && isSameStation(record.call, attempt?.dxCall)) continue;
    yield put(
      contactAnnounced({ call: record.call, newEntity: (isNewEntity && lookupDxcc(record.call)?.name) || null }),
    );
  }
}
