import { tableBySize } from './arrays.js';
import { BITS, ESCAPE_BITS, ESCAPE_ZEROS, MAX_BLOCK_SAMPLES, MAX_RICE_K, VERSION } from './format.js';
import { noiseFloorPower } from './noiseFloor.js';
import { fitPredictor, residualsOf } from './predictor.js';

/** Rounding noise this far below the band's own costs a weak signal 0.08 dB. Each decibel more takes 1.1 kbit/s. */
const MARGIN_DB = 17.5;

/** Audio with next to no noise, such as a test tone, would be coded losslessly. This holds it near 8 bits a sample. */
const MAX_STEPS_PER_ERROR = 64;

const FULL_SCALE = 32767;
const ESCAPE_LIMIT = 2 ** (ESCAPE_BITS - 1);
/** No code is longer than five bytes, and the header has less than 32. */
const MAX_BLOCK_BYTES = 32 + 5 * MAX_BLOCK_SAMPLES;

/** Scaled to keep the mean power. */
const hannWindow = tableBySize(length =>
  Float64Array.from({ length }, (_, i) => Math.sqrt(2 / 3) * (1 - Math.cos((2 * Math.PI * (i + 0.5)) / length))),
);

/** @type {import('./predictor.js').Predictor} */
const NO_PREDICTION = { coefficients: [], shift: 0 };

/**
 * Packs one block of band audio or voice.
 * @param {Int16Array} samples At `LEAN_RATE_HZ`; 1 to `MAX_BLOCK_SAMPLES` of them.
 * @returns {Uint8Array}
 */
export function packLeanAudio(samples) {
  if (samples.length === 0 || samples.length > MAX_BLOCK_SAMPLES) {
    throw new RangeError(`A lean block holds 1 to ${MAX_BLOCK_SAMPLES} samples, not ${samples.length}`);
  }
  if (samples.every(sample => sample === 0)) return writeBlock(samples.length, 0, NO_PREDICTION, new Int32Array(0));

  const tapered = taper(samples);
  // Rounding to a step adds white noise of power step² / 12.
  const noiseStep = Math.max(1, Math.sqrt(12 * noiseFloorPower(tapered) * 10 ** (-MARGIN_DB / 10)));
  const { predictor, errorEnergy } = fitPredictor(tapered, noiseStep ** 2 / 12);
  const finestStep = Math.sqrt(errorEnergy / samples.length) / MAX_STEPS_PER_ERROR;
  const step = Math.min(FULL_SCALE, Math.round(Math.max(noiseStep, finestStep)));

  const levels = levelsOf(samples, step);
  const residuals = residualsOf(levels, predictor);
  // The fit ignores the block's edges, where a click can make it worse than no prediction at all.
  return magnitudeOf(residuals) < Math.min(magnitudeOf(levels), ESCAPE_LIMIT)
    ? writeBlock(samples.length, step, predictor, residuals)
    : writeBlock(samples.length, step, NO_PREDICTION, levels);
}

/** @param {Int16Array} samples */
function taper(samples) {
  const count = samples.length;
  const window = hannWindow(count);
  const tapered = new Float64Array(count);
  for (let i = 0; i < count; i++) tapered[i] = samples[i] * window[i];
  return tapered;
}

/** @param {Int16Array} samples @param {number} step */
function levelsOf(samples, step) {
  const count = samples.length;
  const levels = new Int32Array(count);
  for (let i = 0; i < count; i++) {
    const sample = samples[i];
    // A clipped sample is rounded outwards, so that the far end still sees it clip.
    const round = sample >= FULL_SCALE ? Math.ceil : sample <= -FULL_SCALE ? Math.floor : Math.round;
    levels[i] = round(sample / step);
  }
  return levels;
}

/** @param {Int32Array} values */
function magnitudeOf(values) {
  let sum = 0;
  for (let i = values.length - 1; i >= 0; i--) sum += values[i] < 0 ? -values[i] : values[i];
  return sum;
}

const fold = (/** @type {number} */ value) => (value << 1) ^ (value >> 31);

/** The Rice parameter that codes `values` in the fewest bits, among those near their mean size. @param {Int32Array} values */
function bestRiceK(values) {
  const count = values.length;
  const k = Math.min(MAX_RICE_K - 1, Math.floor(Math.log2(1 + magnitudeOf(values) / Math.max(1, count))));
  let zerosSaved = 0;
  for (let i = 0; i < count; i++) zerosSaved += ((fold(values[i]) >> k) + 1) >> 1;
  return zerosSaved > count ? k + 1 : k;
}

/** @param {number} count @param {number} step @param {import('./predictor.js').Predictor} predictor @param {Int32Array} residuals */
function writeBlock(count, step, { coefficients, shift }, residuals) {
  const bytes = new Uint8Array(MAX_BLOCK_BYTES);
  let length = 0;
  let pending = 0;
  let pendingBits = 0;
  /** @param {number} value @param {number} width At most 24. */
  const write = (value, width) => {
    pending = (pending << width) | (value & ((1 << width) - 1));
    for (pendingBits += width; pendingBits >= 8; pendingBits -= 8) bytes[length++] = pending >>> (pendingBits - 8);
  };

  const order = coefficients.length;
  const warmUpK = bestRiceK(residuals.subarray(0, order));
  const riceK = bestRiceK(residuals.subarray(order));
  write(VERSION, BITS.version);
  write(count, BITS.count);
  write(step, BITS.step);
  write(order, BITS.order);
  write(shift, BITS.shift);
  write(warmUpK, BITS.riceK);
  write(riceK, BITS.riceK);
  for (const coefficient of coefficients) write(coefficient, BITS.coefficient);
  for (let i = 0, coded = residuals.length; i < coded; i++) {
    const k = i < order ? warmUpK : riceK;
    const folded = fold(residuals[i]);
    if (folded >> k < ESCAPE_ZEROS) {
      write(1, (folded >> k) + 1);
      write(folded, k);
    } else {
      write(0, ESCAPE_ZEROS);
      write(folded, ESCAPE_BITS);
    }
  }
  if (pendingBits > 0) write(0, 8 - pendingBits);
  return bytes.slice(0, length);
}
