import { afterTimeout } from './time';

const DRAIN_LIMIT_MS = 1000;

/**
 * The phone libraries throw away unsent data when they close, and the last thing sent is often "PTT off". So each
 * write is tracked, and closing waits for them; but not for long, since a dead socket never answers.
 */
export function createDrain() {
  /** @type {Set<Promise<unknown>>} */
  const writing = new Set();
  return {
    /** @template T @param {Promise<T>} write Never rejects. */
    track(write) {
      writing.add(write);
      void write.then(() => writing.delete(write));
      return write;
    },
    /** @returns {Promise<void>} */
    done: () =>
      new Promise(resolve => {
        const cancel = afterTimeout(DRAIN_LIMIT_MS, resolve);
        void Promise.all(writing).then(() => (cancel(), resolve()));
      }),
  };
}
