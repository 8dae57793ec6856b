// Phones pack voice in an interpreter, where a callback or a typed array's `length` costs several times as much as a
// multiplication. The loops of this folder avoid both.

/** The sum of a[i] × b[from + i]. @param {ArrayLike<number>} a @param {ArrayLike<number>} b @param {number} from @param {number} count */
export function dotProduct(a, b, from, count) {
  let sum = 0;
  for (let i = 0; i < count; i++) sum += a[i] * b[from + i];
  return sum;
}

/** @param {Int16Array} first @param {Int16Array} second @returns {Int16Array} */
export function joinSamples(first, second) {
  const joined = new Int16Array(first.length + second.length);
  joined.set(first);
  joined.set(second, first.length);
  return joined;
}

/** Keeps the table of the latest size, which is nearly always that of a whole block. @template T @param {(size: number) => T} make */
export function tableBySize(make) {
  /** @type {{size: number, table: T} | undefined} */
  let latest;
  return (/** @type {number} */ size) => {
    if (latest?.size !== size) latest = { size, table: make(size) };
    return latest.table;
  };
}
