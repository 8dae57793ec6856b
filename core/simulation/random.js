/** @typedef {ReturnType<typeof createRandom>} Random */

/** A small seeded generator, the same on every JavaScript engine. @param {number} seed */
export function createRandom(seed) {
  let state = seed | 0;
  /** From 0 to below 1: a counter stepped by the golden ratio, through MurmurHash3's finaliser. */
  function fraction() {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  }
  return {
    between: (/** @type {number} */ low, /** @type {number} */ high) => low + (high - low) * fraction(),
    /** With a mean of 0 and a variance of 1. */
    gaussian: () => Math.sqrt(-2 * Math.log(1 - fraction())) * Math.cos(2 * Math.PI * fraction()),
    chance: (/** @type {number} */ probability) => fraction() < probability,
    /** @template T @param {ArrayLike<T>} choices */
    pick: choices => choices[Math.floor(fraction() * choices.length)],
  };
}
