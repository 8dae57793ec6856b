import { MAX_RATE_HZ, MIN_RATE_HZ } from '../core/receiver/engine.js';
import { WavError, createChannelFinder, openWav, requireRate } from '../core/wav/read.js';
import { openByteSource } from './byteSource.js';
import { withFileErrors } from './files.js';
import { UserError } from './userError.js';

/**
 * @typedef {object} Recording
 * @property {string} file As the user gave it.
 * @property {number} rateHz
 * @property {number} durationMs For a stream, infinite until its end has been read.
 * @property {boolean} truncated Likewise known at the end.
 * @property {(firstFrame: number, count: number) => Int16Array | Float32Array} read
 */

/** @template T @param {string} file @param {() => T} work */
function reading(file, work) {
  try {
    return withFileErrors(`read ${file}`, work);
  } catch (error) {
    throw error instanceof WavError ? new UserError(`${file} ${error.message}`) : error;
  }
}

/** @param {string} file @param {number | undefined} channel @param {boolean} streamed @returns {Recording} */
function open(file, channel, streamed) {
  const source = openByteSource(file, { streamed });
  const wav = openWav(source.read, source.size);
  if (channel && channel > wav.channelCount) throw new WavError(`has no channel ${channel}`);
  const findChannel = channel ? () => channel - 1 : createChannelFinder(wav);
  const index = source.size < Infinity ? findChannel(0, wav.frameCount) : null;
  return {
    file,
    rateHz: wav.rateHz,
    get durationMs() {
      return (1000 * wav.frameCount) / wav.rateHz;
    },
    get truncated() {
      return wav.truncated;
    },
    read: (firstFrame, count) =>
      reading(file, () => {
        source.forget(wav.offsetOf(firstFrame));
        return wav.read(firstFrame, count, index ?? findChannel(firstFrame, count));
      }),
  };
}

/**
 * For reading from start to end. Of a pipe, only the piece that was read last can be read again.
 * @param {string} file A WAV file, a pipe, or "-" for standard input.
 * @param {number} [channel] Counted from 1. By default, the one that carries the radio.
 */
export const streamRecording = (file, channel) => reading(file, () => open(file, channel, true));

/** For playing as live audio: it can be read in any order, and has a rate that the link carries. @param {string} file */
export const openRecording = file =>
  reading(file, () => {
    const recording = open(file, undefined, false);
    requireRate(recording.rateHz, MIN_RATE_HZ, MAX_RATE_HZ);
    return recording;
  });
