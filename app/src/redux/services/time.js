import { CANCEL } from 'redux-saga';

/** @typedef {import('./types').Time} Time */

/** @type {Time['after']} */
export function afterTimeout(ms, callback) {
  const timer = setTimeout(callback, ms);
  return () => clearTimeout(timer);
}

/**
 * @param {Time['after']} after
 * @returns {Time}
 */
export function createTime(after) {
  const monotonicMs = () => performance.now();
  return {
    now: () => Date.now(),
    monotonicMs,
    after,
    every(ms, callback) {
      let dueMs = monotonicMs() + ms;
      const beat = () => {
        const nowMs = monotonicMs();
        dueMs = dueMs + ms > nowMs ? dueMs + ms : nowMs + ms;
        cancel = after(dueMs - nowMs, beat);
        callback();
      };
      let cancel = after(ms, beat);
      return () => cancel();
    },
    sleep(ms) {
      let cancel;
      /** @type {Promise<true>} */
      const slept = new Promise(resolve => (cancel = after(ms, () => resolve(true))));
      return Object.assign(slept, { [CANCEL]: cancel });
    },
  };
}
