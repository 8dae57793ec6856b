import { select, take } from 'redux-saga/effects';

/**
 * Gives the selector's value as soon as it is truthy, which may be at once.
 * @param {(state: import('./store').RootState) => unknown} selector
 * @returns {import('redux-saga').SagaIterator}
 */
export function* waitUntil(selector) {
  let value;
  while (!(value = yield select(selector))) yield take('*');
  return value;
}
