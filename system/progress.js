/** A log file gets a line this often; a terminal has one line rewritten. */
const LOG_INTERVAL_MS = 5000;

/**
 * Progress on standard error.
 * @param {string} label
 * @param {{quietMs?: number}} [options] Work that ends within `quietMs` shows none.
 */
export function createProgress(label, { quietMs = 0 } = {}) {
  let dueMs = Date.now() + quietMs;
  let onScreen = false;
  return {
    /** @param {number} done @param {number} total */
    show(done, total) {
      if (Date.now() < dueMs) return;
      const text = `${label}: ${Math.floor((100 * done) / total)} %`;
      onScreen = process.stderr.isTTY;
      process.stderr.write(onScreen ? `\r${text}\x1b[K` : `${text}\n`);
      if (!onScreen) dueMs = Date.now() + LOG_INTERVAL_MS;
    },
    /** Frees the line for other output. */
    clear() {
      if (onScreen) process.stderr.write('\r\x1b[K');
      onScreen = false;
    },
  };
}
