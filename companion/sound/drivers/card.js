import { createDownsampler } from '../../../core/leanAudio/downsampler.js';
import { LEAN_RATE_HZ } from '../../../core/leanAudio/format.js';
import { BASE_RATE_HZ } from '../../../core/modes.js';

/** The one rate that every radio's USB codec has. */
export const CARD_RATE_HZ = 48000;
export const SAMPLES_PER_MS = CARD_RATE_HZ / 1000;
/**
 * What the system is asked to hold for us. It lies outside this process, so it fills and plays while we get no CPU.
 * No sound library on npm lets it be longer than two of its blocks, which is why ALSA and WASAPI are called directly.
 */
export const BUFFER_MS = 1000;

/** Lowers a card's rate to the link's. ALSA's own converter would fold noise into the band. */
export function createRateConverter() {
  // Only the ratio of the rates matters.
  const { push } = createDownsampler((LEAN_RATE_HZ * CARD_RATE_HZ) / BASE_RATE_HZ, 0);
  return (/** @type {Int16Array} */ samples) => Int16Array.from(push(samples));
}
