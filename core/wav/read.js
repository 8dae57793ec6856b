import { MAX_RATE_HZ, MIN_RATE_HZ } from '../receiver/engine.js';

/** Its message continues a sentence that begins with the file's name. */
export class WavError extends Error {}

/**
 * @typedef {object} Wav
 * @property {number} rateHz
 * @property {number} channelCount
 * @property {number} frameCount As many as are really there.
 * @property {boolean} truncated The header promises more.
 * @property {(firstFrame: number, count: number, channel: number) => Int16Array | Float32Array} read One channel.
 */

/** @typedef {(offset: number, length: number) => Uint8Array} ReadBytes Gives fewer bytes at the end of the file. */

const [PCM, FLOAT, EXTENSIBLE] = [1, 3, 0xfffe];

/** One infinite sample would make its channel the loudest. @param {number} sample */
const orSilence = sample => (Number.isFinite(Math.fround(sample)) ? sample : 0);

/** By format and bytes a sample. @type {Record<string, (view: DataView, at: number) => number>} */
const SAMPLE_READERS = {
  [`${PCM}/1`]: (view, at) => (view.getUint8(at) - 128) / 2 ** 7,
  [`${PCM}/2`]: (view, at) => view.getInt16(at, true) / 2 ** 15,
  [`${PCM}/3`]: (view, at) => (view.getUint8(at) + 256 * view.getInt16(at + 1, true)) / 2 ** 23,
  [`${PCM}/4`]: (view, at) => view.getInt32(at, true) / 2 ** 31,
  [`${FLOAT}/4`]: (view, at) => orSilence(view.getFloat32(at, true)),
  [`${FLOAT}/8`]: (view, at) => orSilence(view.getFloat64(at, true)),
};

/** What a recorder writes when it cannot go back to fill in the size: zero, or close to 2 or 4 GB. */
const isUnknownSize = (/** @type {number} */ size) =>
  size === 0 || ((size + 2 ** 17) % 2 ** 31 <= 2 ** 17 && size > 2 ** 30);

const viewOf = (/** @type {Uint8Array} */ bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const tagOf = (/** @type {Uint8Array} */ bytes, at = 0) => String.fromCharCode(...bytes.subarray(at, at + 4));

/** @param {ReadBytes} readBytes @param {number} sizeBytes */
function findChunks(readBytes, sizeBytes) {
  if (sizeBytes === 0) throw new WavError('is empty');
  const header = readBytes(0, 12);
  if (!['RIFF', 'RF64'].includes(tagOf(header)) || !'WAVE'.startsWith(tagOf(header, 8))) {
    throw new WavError('is not a WAV file; convert other audio first, for example with sox or ffmpeg');
  }
  let format = null;
  let data = null;
  for (let offset = 12; !(format && data);) {
    const head = readBytes(offset, 8);
    if (head.length < 8) throw new WavError('is cut off before its audio begins');
    if (!/^[ -~]{4}$/.test(tagOf(head))) throw new WavError(`has a damaged header at byte ${offset}`);
    const size = viewOf(head).getUint32(4, true);
    if (tagOf(head) === 'fmt ') format = readBytes(offset + 8, Math.min(size, 40));
    if (tagOf(head) === 'data') data = { offset: offset + 8, size };
    offset += 8 + size + (size % 2);
  }
  return { format, data };
}

/** @param {Uint8Array} bytes */
function parseFormat(bytes) {
  if (bytes.length < 16) throw new WavError('has a damaged format header');
  const view = viewOf(bytes);
  const outerCode = view.getUint16(0, true);
  const code = outerCode === EXTENSIBLE && bytes.length >= 26 ? view.getUint16(24, true) : outerCode;
  const channelCount = view.getUint16(2, true);
  const rateHz = view.getUint32(4, true);
  const sampleBytes = view.getUint16(12, true) / channelCount;
  if (code !== PCM && code !== FLOAT) {
    throw new WavError(`holds compressed audio (format ${code}); convert it to PCM, for example with sox or ffmpeg`);
  }
  const readSample = SAMPLE_READERS[`${code}/${sampleBytes}`];
  if (!readSample) throw new WavError('has a damaged format header');
  if (rateHz < MIN_RATE_HZ || rateHz > MAX_RATE_HZ) {
    throw new WavError(`is sampled at ${rateHz} Hz; resample it to between ${MIN_RATE_HZ} and ${MAX_RATE_HZ} Hz`);
  }
  return { channelCount, rateHz, sampleBytes, readSample };
}

/**
 * Reads the header only, so that a recording of any length can be taken a piece at a time.
 * @param {ReadBytes} readBytes @param {number} sizeBytes
 * @returns {Wav}
 */
export function openWav(readBytes, sizeBytes) {
  const { format, data } = findChunks(readBytes, sizeBytes);
  const { channelCount, rateHz, sampleBytes, readSample } = parseFormat(format);
  const frameBytes = channelCount * sampleBytes;
  const presentBytes = sizeBytes - data.offset;
  const promisedBytes = isUnknownSize(data.size) ? presentBytes : data.size;
  const frameCount = Math.floor(Math.min(presentBytes, promisedBytes) / frameBytes);
  if (frameCount === 0) throw new WavError('holds no audio');

  /** @type {Wav['read']} */
  function read(firstFrame, count, channel) {
    const wanted = Math.max(0, Math.min(count, frameCount - firstFrame));
    const bytes = readBytes(data.offset + firstFrame * frameBytes, wanted * frameBytes);
    const length = Math.floor(bytes.length / frameBytes);
    if (sampleBytes === 2 && channelCount === 1 && bytes.byteOffset % 2 === 0) {
      return new Int16Array(bytes.buffer, bytes.byteOffset, length);
    }
    const view = viewOf(bytes);
    const samples = new Float32Array(length);
    for (let frame = 0; frame < length; frame++) {
      samples[frame] = readSample(view, frame * frameBytes + channel * sampleBytes);
    }
    return samples;
  }

  return { rateHz, channelCount, frameCount, truncated: promisedBytes > presentBytes, read };
}

const PROBES = 16;
const PROBE_FRAMES = 4096;

/**
 * The first channel, unless another is over 6 dB louder. A radio may be wired to either side or to both in opposite
 * phase, so a mix of the channels could add noise or cancel the signal.
 * @param {Wav} wav
 */
export function findRadioChannel({ channelCount, frameCount, read }) {
  if (channelCount === 1) return 0;
  const energies = Array.from({ length: Math.min(channelCount, 32) }, (_, channel) => {
    let energy = 0;
    for (let probe = 0; probe < PROBES; probe++) {
      const samples = read(Math.floor((probe * frameCount) / PROBES), PROBE_FRAMES, channel);
      // Differences, so that the steady offset of an unused input counts for nothing.
      for (let at = 1; at < samples.length; at++) energy += (samples[at] - samples[at - 1]) ** 2;
    }
    return energy;
  });
  const loudest = Math.max(...energies);
  return energies.findIndex(energy => energy >= loudest / 4);
}

/** A whole file's radio channel, with a full scale of 1. @param {Uint8Array} bytes */
export function readWav(bytes) {
  const wav = openWav((offset, length) => bytes.subarray(offset, offset + length), bytes.length);
  const found = wav.read(0, wav.frameCount, findRadioChannel(wav));
  const samples = found instanceof Float32Array ? found : new Float32Array(found).map(sample => sample / 2 ** 15);
  return { rateHz: wav.rateHz, samples, truncated: wav.truncated };
}
