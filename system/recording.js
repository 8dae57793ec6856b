import { WavError, findRadioChannel, openWav } from '../core/wav/read.js';
import { withFileErrors } from './files.js';
import { UserError } from './userError.js';

// Importing node:fs as an ES module loads its streams and promises too, which costs every command several ms.
const { closeSync, openSync, readFileSync, readSync, statSync } = process.getBuiltinModule('node:fs');

/**
 * @typedef {object} Recording
 * @property {string} file As the user gave it.
 * @property {number} rateHz
 * @property {number} durationMs
 * @property {boolean} truncated
 * @property {(firstFrame: number, count: number) => Int16Array | Float32Array} read
 */

/** Holds no file open between reads, since a night's recording is thousands of files. @param {string} file */
function byteSourceOf(file) {
  const stats = file === '-' ? null : statSync(file);
  if (!stats?.isFile()) {
    const bytes = readFileSync(stats ? file : 0);
    return {
      size: bytes.length,
      read: (/** @type {number} */ at, /** @type {number} */ length) => bytes.subarray(at, at + length),
    };
  }
  return {
    size: stats.size,
    /** @param {number} at @param {number} length */
    read(at, length) {
      const bytes = new Uint8Array(length);
      const descriptor = openSync(file, 'r');
      try {
        return bytes.subarray(0, readSync(descriptor, bytes, 0, length, at));
      } finally {
        closeSync(descriptor);
      }
    },
  };
}

/**
 * @param {string} file A WAV file, a pipe, or "-" for standard input.
 * @param {number} [channel] Counted from 1. By default, the one that carries the radio.
 * @returns {Recording}
 */
export function openRecording(file, channel) {
  try {
    return withFileErrors(`read ${file}`, () => {
      const source = byteSourceOf(file);
      const wav = openWav(source.read, source.size);
      if (channel && channel > wav.channelCount) throw new WavError(`has no channel ${channel}`);
      const index = channel ? channel - 1 : findRadioChannel(wav);
      return {
        file,
        rateHz: wav.rateHz,
        durationMs: (1000 * wav.frameCount) / wav.rateHz,
        truncated: wav.truncated,
        read: (firstFrame, count) => withFileErrors(`read ${file}`, () => wav.read(firstFrame, count, index)),
      };
    });
  } catch (error) {
    throw error instanceof WavError ? new UserError(`${file} ${error.message}`) : error;
  }
}
