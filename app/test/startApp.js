import { createRandom } from 'hamdigi-core/simulation/random.js';
import { settingsChanged } from '../src/redux/settings/slice';
import { createStore } from '../src/redux/store';
import { createFakeServices } from './fakeServices';

/** The start of a UTC minute, and so of an even slot in every mode. */
export const START_MS = Date.UTC(2027, 0, 5, 12, 0, 0);

const running = [];

/** HAMDIGI_SEED gives the app other chances, such as those that spread its retries. */
export const SEED = Number(process.env.HAMDIGI_SEED ?? 0);

beforeEach(() => {
  const random = createRandom(SEED);
  Math.random = () => random.between(0, 1);
  jest.useFakeTimers({ now: START_MS });
});
afterEach(() => {
  running.splice(0).forEach(stop => stop());
  jest.useRealTimers();
});

/** Lets time pass, and everything that waits on it run. */
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** The real store with all its sagas, over fake services and a fake clock. It is stopped when the test ends. */
export async function startApp({ services = createFakeServices(), settings } = {}) {
  const app = createStore(services);
  running.push(app.stop);
  await pass();
  if (settings) app.store.dispatch(settingsChanged(settings));
  return {
    ...app,
    services,
    select: (selector, ...args) => selector(app.store.getState(), ...args),
    dispatch(action) {
      app.store.dispatch(action);
      return pass();
    },
  };
}
