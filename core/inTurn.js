/** Makes a function that runs asynchronous jobs one after another. A job that fails does not hold up the next. */
export function createInTurn() {
  /** @type {Promise<unknown>} */
  let last = Promise.resolve();
  /**
   * @template T
   * @param {() => T | Promise<T>} job
   * @returns {Promise<T>}
   */
  return function inTurn(job) {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
