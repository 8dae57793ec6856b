/**
 * `subscribe` returns the function that unsubscribes.
 * @template T
 * @typedef {{ emit: (value: T) => void, subscribe: (listener: (value: T) => void) => () => void }} Emitter
 */

/** @template T @returns {Emitter<T>} */
export function createEmitter() {
  /** @type {Set<(value: T) => void>} */
  const listeners = new Set();
  return {
    emit: value => listeners.forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
