import { BITS, ESCAPE_BITS, ESCAPE_ZEROS, MAX_BLOCK_SAMPLES, MAX_RICE_K, VERSION } from './format.js';
import { noiseFloorPower } from './noiseFloor.js';
import { fitPredictor, residualsOf } from './predictor.js';

/** Rounding noise 20 dB below the band's own costs a weak signal 0.04 dB. On a busy band the floor reads up to 3 dB high. */
const MARGIN_DB = 23;

/** Audio with next to no noise, such as a test tone, would be coded losslessly. This holds it near 8 bits a sample. */
const MAX_STEPS_PER_ERROR = 64;

const FULL_SCALE = 32767;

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
  const { predictor, errorEnergy } = fitPredictor(tapered);
  // Rounding to a step adds white noise of power step² / 12.
  const noiseStep = Math.sqrt(12 * noiseFloorPower(tapered) * 10 ** (-MARGIN_DB / 10));
  const finestStep = Math.sqrt(errorEnergy / samples.length) / MAX_STEPS_PER_ERROR;
  const step = Math.min(FULL_SCALE, Math.max(1, Math.round(Math.max(noiseStep, finestStep))));

  // A clipped sample is rounded outwards, so that the far end still sees it clip.
  const levels = Int32Array.from(samples, sample =>
    Math.abs(sample) < FULL_SCALE ? Math.round(sample / step) : Math.sign(sample) * Math.ceil(Math.abs(sample) / step),
  );
  const residuals = residualsOf(levels, predictor);
  // The fit ignores the block's edges, where a click can make it worse than no prediction at all.
  const predicts = magnitudeOf(residuals) < magnitudeOf(levels) && residuals.every(fitsEscape);
  return predicts
    ? writeBlock(samples.length, step, predictor, residuals)
    : writeBlock(samples.length, step, NO_PREDICTION, levels);
}

const fold = (/** @type {number} */ value) => (value << 1) ^ (value >> 31);
const fitsEscape = (/** @type {number} */ value) => Math.abs(value) < 2 ** (ESCAPE_BITS - 1);
const magnitudeOf = (/** @type {Int32Array} */ values) => values.reduce((sum, value) => sum + Math.abs(value), 0);

/** A Hann window, scaled to keep the mean power. @param {Int16Array} samples */
function taper(samples) {
  const turn = (2 * Math.PI) / samples.length;
  const scale = Math.sqrt(2 / 3);
  return Float64Array.from(samples, (sample, i) => sample * scale * (1 - Math.cos(turn * (i + 0.5))));
}

/** The Rice parameter that codes `values` in the fewest bits, among those near their mean size. @param {Int32Array} values */
function bestRiceK(values) {
  const guess = Math.min(MAX_RICE_K - 1, Math.floor(Math.log2(1 + magnitudeOf(values) / Math.max(1, values.length))));
  const bitsWith = (/** @type {number} */ k) => values.reduce((bits, value) => bits + k + (fold(value) >> k), 0);
  return bitsWith(guess) <= bitsWith(guess + 1) ? guess : guess + 1;
}

/** @param {number} count @param {number} step @param {import('./predictor.js').Predictor} predictor @param {Int32Array} residuals */
function writeBlock(count, step, { coefficients, shift }, residuals) {
  /** @type {number[]} */
  const bytes = [];
  let pending = 0;
  let pendingBits = 0;
  /** @param {number} value @param {number} width At most 24. */
  const write = (value, width) => {
    pending = (pending << width) | (value & ((1 << width) - 1));
    for (pendingBits += width; pendingBits >= 8; pendingBits -= 8) bytes.push((pending >>> (pendingBits - 8)) & 0xff);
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
  residuals.forEach((residual, i) => {
    const k = i < order ? warmUpK : riceK;
    const folded = fold(residual);
    if (folded >> k < ESCAPE_ZEROS) {
      write(1, (folded >> k) + 1);
      write(folded, k);
    } else {
      write(0, ESCAPE_ZEROS);
      write(folded, ESCAPE_BITS);
    }
  });
  if (pendingBits > 0) write(0, 8 - pendingBits);
  return Uint8Array.from(bytes);
}
