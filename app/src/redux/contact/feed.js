import { put, select } from 'redux-saga/effects';
import { selectOperator } from './selectors';
import { sequencerFed } from './slice';

/** Gives the sequencer some events in one step. @param {...import('./slice').SequencerEvent} events @returns {import('redux-saga').SagaIterator} */
export function* feed(...events) {
  yield put(sequencerFed({ events, operator: yield select(selectOperator) }));
}
