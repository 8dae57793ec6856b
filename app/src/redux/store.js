import { configureStore } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import { selectClockOffsetMs } from './clock/selectors';
import { createLive } from './live';
import { rootReducer } from './rootReducer';
import { rootSaga } from './rootSaga';
import { createI18n } from './settings/i18n';

/** @typedef {import('./rootReducer').RootState} RootState */

/**
 * Makes the store and starts its sagas, which find `services`, `live` and `i18n` in their context.
 * @param {import('./services/types').Services} services
 */
export function createStore(services) {
  const live = createLive(() => services.time.now() + selectClockOffsetMs(store.getState()));
  const i18n = createI18n();
  const sagas = createSagaMiddleware({ context: { services, live, i18n } });
  /** @type {import('@reduxjs/toolkit').Store<RootState>} */
  const store = configureStore({ reducer: rootReducer, middleware: () => /** @type {any} */ ([sagas]) });
  const task = sagas.run(rootSaga);
  return { store, live, i18n, stop: () => task.cancel() };
}
