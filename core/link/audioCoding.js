import { createLeanEncoder, LEAN_RATE_HZ, unpackLeanAudio } from '../leanAudio/index.js';
import { MAX_RATE_HZ, MIN_RATE_HZ } from '../receiver/engine.js';
import { bytesToPcm, pcmToBytes } from './pcm.js';

/** @import { AudioChunk } from './types.js' */
/** @typedef {'pcm' | 'lean'} Coding */
/** @typedef {Omit<AudioChunk, 'exact' | 'streamId'> & { streamId: number }} Chunk */
/** @typedef {Omit<Chunk, 'samples'> & { payload: Uint8Array }} Frame */

/** 40 ms at 12 kHz, which fits one datagram. */
const PCM_FRAME_SAMPLES = 480;

/** @param {Chunk} chunk @returns {Frame[]} */
const splitPcm = ({ streamId, firstSample, rateHz, captureMs, samples }) =>
  Array.from({ length: Math.ceil(samples.length / PCM_FRAME_SAMPLES) }, (_, index) => {
    const at = index * PCM_FRAME_SAMPLES;
    const payload = pcmToBytes(samples.subarray(at, at + PCM_FRAME_SAMPLES));
    return { streamId, firstSample: firstSample + at, rateHz, captureMs: captureMs + (1000 * at) / rateHz, payload };
  });

/**
 * Turns audio into the payloads of packets.
 * @param {Coding} coding @returns {{ push(chunk: Chunk): Frame[] }}
 */
export const createAudioEncoder = coding => (coding === 'lean' ? createLeanEncoder() : { push: splitPcm });

/** @param {{ coding: Coding, rateHz: number, data: Uint8Array }} packet @returns {Int16Array | null} */
export function decodeAudio({ coding, rateHz, data }) {
  if (coding === 'lean' ? rateHz !== LEAN_RATE_HZ : rateHz < MIN_RATE_HZ || rateHz > MAX_RATE_HZ) return null;
  const samples = coding === 'lean' ? unpackLeanAudio(data) : bytesToPcm(data);
  return samples?.length ? samples : null;
}
