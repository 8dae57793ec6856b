// How sagas follow the state, so that one which starts late, or starts again after a fault, catches up.
import { call, cancel, fork, select, take } from 'redux-saga/effects';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('./store').RootState} RootState */

/** Gives the selector's value as soon as it is truthy, which may be at once. @param {(state: RootState) => unknown} selector @returns {Saga} */
export function* waitUntil(selector) {
  let value;
  while (!(value = yield select(selector))) yield take('*');
  return value;
}

/**
 * Runs `saga` for the selector's present value, and in its place for each later one. Null and false run nothing.
 * @template T
 * @param {(state: RootState) => T | null | false} selector @param {(value: T) => unknown} saga @returns {Saga}
 */
export function* follow(selector, saga) {
  while (true) {
    const value = yield select(selector);
    const task = value === null || value === false ? null : yield fork(saga, value);
    yield call(waitUntil, state => selector(state) !== value);
    if (task) yield cancel(task);
  }
}

/** For a saga that holds something until it is cancelled. @returns {Saga} */
export function* untilCancelled() {
  yield call(() => new Promise(() => {}));
}
