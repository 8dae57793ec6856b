import { shallowEqual } from 'react-redux';

/**
 * @template T
 * @param {T} initial
 * @returns {import('./types').Watched<T> & {set: (value: T) => void}}
 */
export function createWatched(initial) {
  let value = initial;
  /** @type {Set<(value: T) => void>} */
  const listeners = new Set();
  return {
    current: () => value,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    set(next) {
      if (shallowEqual(value, next)) return;
      value = next;
      for (const listener of [...listeners]) listener(next);
    },
  };
}
