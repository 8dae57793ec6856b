import { takeTurn } from 'hamdigi-core/steps.js';
import { call, getContext } from 'redux-saga/effects';

/**
 * Runs long work, and lets the screen, the link and the PTT's keep-alive in between its turns.
 * @template Result
 * @param {import('hamdigi-core/steps.js').Steps<Result>} steps
 * @param {number} [restMs] Between turns.
 * @returns {import('redux-saga').SagaIterator<Result>}
 */
export function* paced(steps, restMs = 0) {
  /** @type {import('../services/types').Services} */
  const { time } = yield getContext('services');
  while (true) {
    const step = takeTurn(steps, time.monotonicMs);
    if (step.done) return step.value;
    yield call(time.sleep, restMs);
  }
}
