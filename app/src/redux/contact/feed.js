import { put, select } from 'redux-saga/effects';
import { selectStation } from './selectors';
import { sequencerFed } from './slice';

/** Gives the sequencer some events in one step. @param {...import('./slice').SequencerEvent} events @returns {import('redux-saga').SagaIterator} */
export function* feed(...events) {
  yield put(sequencerFed({ events, station: yield select(selectStation) }));
}
