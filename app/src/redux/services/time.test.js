import { runSaga } from 'redux-saga';
import { call } from 'redux-saga/effects';
import { afterTimeout, createTime } from './time';

beforeEach(() => jest.useFakeTimers());

test('every beats on time until it is cancelled from its own callback', () => {
  const time = createTime(afterTimeout);
  const startMs = time.monotonicMs();
  const beats = [];
  const cancel = time.every(50, () => beats.push(time.monotonicMs() - startMs) === 3 && cancel());
  jest.advanceTimersByTime(1000);
  expect(beats).toEqual([50, 100, 150]);
});

test('cancelling a sleeping saga leaves no timer behind', () => {
  const time = createTime(afterTimeout);
  const task = runSaga({}, function* () {
    yield call(time.sleep, 1000);
  });
  expect(jest.getTimerCount()).toBe(1);
  task.cancel();
  expect(jest.getTimerCount()).toBe(0);
});
