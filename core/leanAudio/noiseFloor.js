import { LEAN_RATE_HZ } from './format.js';

/** Every SSB filter passes this range, so the skirts outside it are not mistaken for a quiet band. */
const PASSBAND_HZ = { min: 300, max: 2700 };

/** The floor is read where this share of the spectrum is weaker: low enough to fall between a busy band's signals. */
const QUANTILE = 0.2;

/**
 * The noise under a block's signals, as the power that white noise of the same density would have.
 * @param {Float64Array} tapered The block, windowed so that its mean power is unchanged.
 */
export function noiseFloorPower(tapered) {
  const size = 2 ** Math.ceil(Math.log2(Math.max(tapered.length, 64)));
  const binOf = (/** @type {number} */ hz) => Math.round((hz * size) / LEAN_RATE_HZ);
  const powers = powerSpectrum(tapered, size).slice(binOf(PASSBAND_HZ.min), binOf(PASSBAND_HZ.max)).sort();
  // A bin of noise has exponentially distributed power, which turns a quantile into the mean.
  return powers[Math.floor(QUANTILE * powers.length)] / -Math.log(1 - QUANTILE) / tapered.length;
}

/** A radix-2 FFT, since the companion has no engine. @param {Float64Array} samples @param {number} size A power of two. */
function powerSpectrum(samples, size) {
  const re = new Float64Array(size);
  const im = new Float64Array(size);
  for (let i = 0, reversed = 0; i < samples.length; i++) {
    re[reversed] = samples[i];
    let bit = size >> 1;
    for (; reversed & bit; bit >>= 1) reversed ^= bit;
    reversed |= bit;
  }
  for (let half = 1; half < size; half *= 2) {
    for (let k = 0; k < half; k++) {
      const cos = Math.cos((Math.PI * k) / half);
      const sin = -Math.sin((Math.PI * k) / half);
      for (let a = k, b = k + half; a < size; a += 2 * half, b += 2 * half) {
        const turnedRe = re[b] * cos - im[b] * sin;
        const turnedIm = re[b] * sin + im[b] * cos;
        re[b] = re[a] - turnedRe;
        im[b] = im[a] - turnedIm;
        re[a] += turnedRe;
        im[a] += turnedIm;
      }
    }
  }
  return re.subarray(0, size / 2).map((value, i) => value * value + im[i] * im[i]);
}
