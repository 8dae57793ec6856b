/** Its message continues a sentence that begins with the file's name. */
export class WavError extends Error {}

/**
 * @typedef {object} Wav
 * @property {number} rateHz
 * @property {number} channelCount
 * @property {number} frameCount As many as are really there. For a stream, infinite until its end has been read.
 * @property {boolean} truncated The header promises more.
 * @property {(frame: number) => number} offsetOf In bytes.
 * @property {(firstFrame: number, count: number, channel: number) => Int16Array | Float32Array} read One channel.
 */

/** @typedef {(offset: number, length: number) => Uint8Array} ReadBytes Gives fewer bytes at the end of the file. */

const [PCM, FLOAT, EXTENSIBLE] = [1, 3, 0xfffe];
/** What the engine can resample. */
const [MIN_RATE_HZ, MAX_RATE_HZ] = [6000, 384_000];
/** Room for a cover picture. A stream holds this much to see whether its audio has ended. */
const MAX_TRAILER_BYTES = 2 ** 25;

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

const isTag = (/** @type {string} */ tag) => /^[ -~]{4}$/.test(tag);

/** @param {ReadBytes} readBytes */
function findChunks(readBytes) {
  const header = readBytes(0, 12);
  if (header.length === 0) throw new WavError('is empty');
  if (!['RIFF', 'RF64'].includes(tagOf(header)) || !'WAVE'.startsWith(tagOf(header, 8))) {
    throw new WavError('is not a WAV file; convert other audio first, for example with sox or ffmpeg');
  }
  let format = null;
  let data = null;
  for (let offset = 12; !(format && data);) {
    const head = readBytes(offset, 8);
    if (head.length < 8) throw new WavError('is cut off before its audio begins');
    if (!isTag(tagOf(head))) throw new WavError(`has a damaged header at byte ${offset}`);
    const size = viewOf(head).getUint32(4, true);
    if (tagOf(head) === 'data') data = { offset: offset + 8, size };
    else if (tagOf(head) === 'fmt ') format = Uint8Array.from(readBytes(offset + 8, Math.min(size, 40)));
    offset += 8 + size + (size % 2);
  }
  return { format, data };
}

/**
 * Whether the file holds only tags and other chunks from `first` on. A recorder that was killed leaves a size that is
 * too small, and so does one that ran past 4 GB: then the audio goes on.
 * @param {ReadBytes} readBytes @param {number} first
 */
function isTrailer(readBytes, first) {
  for (let offset = first; offset - first < MAX_TRAILER_BYTES;) {
    // Some writers leave out the byte that pads an odd size.
    if (offset % 2 && readBytes(offset, 1)[0] === 0) offset++;
    const head = readBytes(offset, 8);
    if (head.length < 8) return offset === first || readBytes(offset - 1, 1).length > 0;
    const [tag, size] = [tagOf(head), viewOf(head).getUint32(4, true)];
    if (/^ID3[^ -~]/.test(tag) && head[3] <= 4 && head[4] === 0) return true;
    if (tag.startsWith('TAG') && readBytes(offset, 129).length === 128) return true;
    if (!isTag(tag) || tag === 'RIFF') return false;
    offset += 8 + size;
  }
  return false;
}

/** @param {number} rateHz @param {number} minHz @param {number} maxHz */
export function requireRate(rateHz, minHz, maxHz) {
  if (rateHz >= minHz && rateHz <= maxHz) return;
  throw new WavError(`is sampled at ${rateHz} Hz; resample it to between ${minHz} and ${maxHz} Hz`);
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
  requireRate(rateHz, MIN_RATE_HZ, MAX_RATE_HZ);
  return { channelCount, rateHz, sampleBytes, readSample };
}

/**
 * Reads the header only, so that a recording of any length can be taken a piece at a time.
 * @param {ReadBytes} readBytes @param {number} sizeBytes Infinite for a stream.
 * @returns {Wav}
 */
export function openWav(readBytes, sizeBytes) {
  const { format, data } = findChunks(readBytes);
  const { channelCount, rateHz, sampleBytes, readSample } = parseFormat(format);
  const frameBytes = channelCount * sampleBytes;
  const offsetOf = (/** @type {number} */ frame) => data.offset + frame * frameBytes;
  const promisedEnd = data.offset + (isUnknownSize(data.size) ? 0 : data.size);
  let end = sizeBytes;
  let isEndChecked = false;

  /** A stream cannot look ahead, so this waits until the audio is read that far. @param {number} wantedEnd */
  function checkEnd(wantedEnd) {
    if (isEndChecked || wantedEnd <= promisedEnd) return;
    isEndChecked = true;
    if (isTrailer(readBytes, promisedEnd)) end = Math.min(end, promisedEnd);
  }
  if (sizeBytes < Infinity) checkEnd(sizeBytes);
  if (end < offsetOf(1)) throw new WavError('holds no audio');

  /** @type {Wav['read']} */
  function read(firstFrame, count, channel) {
    const first = offsetOf(firstFrame);
    checkEnd(offsetOf(firstFrame + count));
    const wanted = Math.max(0, Math.min(count * frameBytes, end - first));
    const bytes = readBytes(first, wanted);
    // A read that begins beyond the end finds it only roughly, until one that begins before it.
    if (bytes.length < wanted) end = first + bytes.length;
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

  return {
    rateHz,
    channelCount,
    get frameCount() {
      return Math.floor((end - data.offset) / frameBytes);
    },
    get truncated() {
      return end < promisedEnd;
    },
    offsetOf,
    read,
  };
}

const PROBES = 16;
const PROBE_FRAMES = 4096;

/**
 * The first channel, unless another is over 6 dB louder. A radio may be wired to either side or to both in opposite
 * phase, so a mix of the channels could add noise or cancel the signal.
 * @param {Wav} wav
 * @returns {(firstFrame: number, count: number) => number} Probes these frames, and judges by all that it has probed.
 */
export function createChannelFinder({ channelCount, read }) {
  if (channelCount === 1) return () => 0;
  const energies = Array(Math.min(channelCount, 32)).fill(0);
  return (firstFrame, count) => {
    for (let probe = 0; probe < PROBES; probe++) {
      energies.forEach((_, channel) => {
        const samples = read(firstFrame + Math.floor((probe * count) / PROBES), PROBE_FRAMES, channel);
        // Differences, so that the steady offset of an unused input counts for nothing.
        for (let at = 1; at < samples.length; at++) energies[channel] += (samples[at] - samples[at - 1]) ** 2;
      });
    }
    const loudest = Math.max(...energies);
    return energies.findIndex(energy => energy >= loudest / 4);
  };
}

/** A whole file's radio channel, with a full scale of 1. @param {Uint8Array} bytes */
export function readWav(bytes) {
  const wav = openWav((offset, length) => bytes.subarray(offset, offset + length), bytes.length);
  const found = wav.read(0, wav.frameCount, createChannelFinder(wav)(0, wav.frameCount));
  const samples = found instanceof Float32Array ? found : new Float32Array(found).map(sample => sample / 2 ** 15);
  return { rateHz: wav.rateHz, samples, truncated: wav.truncated };
}
