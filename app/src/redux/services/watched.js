import { createEmitter } from 'hamdigi-core/emitter.js';
import { shallowEqual } from 'react-redux';

/**
 * @template T
 * @param {T} initial
 * @returns {import('./types').Watched<T> & {set: (value: T) => void}}
 */
export function createWatched(initial) {
  let value = initial;
  /** @type {import('hamdigi-core/emitter.js').Emitter<T>} */
  const { emit, subscribe } = createEmitter();
  return {
    current: () => value,
    subscribe,
    set(next) {
      if (shallowEqual(value, next)) return;
      value = next;
      emit(next);
    },
  };
}
