// Importing node:fs as an ES module loads its streams and promises too, which costs every command several ms.
const { closeSync, openSync, readFileSync, readSync, statSync } = process.getBuiltinModule('node:fs');

/**
 * @typedef {object} ByteSource
 * @property {number} size Infinite for a stream.
 * @property {import('../core/wav/read.js').ReadBytes} read What it gives lasts until the next call.
 * @property {(offset: number) => void} forget Nothing before this will be read any more.
 */

const LEAST_STREAM_BYTES = 2 ** 16;
const RETRY_MS = 5;

/** Holds no file open between reads, since a night's recording is thousands of files. @param {string} file @param {number} size @returns {ByteSource} */
const fileSource = (file, size) => ({
  size,
  read(offset, length) {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
    const descriptor = openSync(file, 'r');
    try {
      return bytes.subarray(0, readSync(descriptor, bytes, 0, bytes.length, offset));
    } finally {
      closeSync(descriptor);
    }
  },
  forget() {},
});

/** @param {Uint8Array} bytes @returns {ByteSource} */
const memorySource = bytes => ({
  size: bytes.length,
  read: (offset, length) => bytes.subarray(offset, offset + length),
  forget() {},
});

/** Gives 0 at the end. The writer may have made the pipe non-blocking. @param {number} descriptor @param {Uint8Array} into */
function readSome(descriptor, into) {
  for (;;) {
    try {
      return readSync(descriptor, into);
    } catch (error) {
      const { code } = /** @type {NodeJS.ErrnoException} */ (error);
      if (code === 'EOF') return 0;
      if (code !== 'EAGAIN') throw error;
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, RETRY_MS);
    }
  }
}

/** @param {number} descriptor @returns {ByteSource} */
function streamSource(descriptor) {
  let held = new Uint8Array(LEAST_STREAM_BYTES);
  let [start, filled, ended] = [0, 0, false];
  return {
    size: Infinity,
    read(offset, length) {
      while (!ended && start + filled < offset + length) {
        if (filled === held.length) {
          const larger = new Uint8Array(2 * filled);
          larger.set(held);
          held = larger;
        }
        const count = readSome(descriptor, held.subarray(filled));
        filled += count;
        ended = count === 0;
      }
      return held.subarray(Math.min(offset - start, filled), Math.min(offset + length - start, filled));
    },
    forget(offset) {
      const count = Math.min(offset - start, filled);
      held.copyWithin(0, count, filled);
      start += count;
      filled -= count;
    },
  };
}

/**
 * @param {string} file A file, a pipe, or "-" for standard input.
 * @param {{streamed: boolean}} options Otherwise a pipe is read whole, at once.
 */
export function openByteSource(file, { streamed }) {
  const stats = file === '-' ? null : statSync(file);
  if (stats?.isFile()) return fileSource(file, stats.size);
  if (!streamed) return memorySource(readFileSync(stats ? file : 0));
  return streamSource(stats ? openSync(file, 'r') : 0);
}
