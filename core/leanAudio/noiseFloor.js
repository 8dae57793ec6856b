import { tableBySize } from './arrays.js';
import { LEAN_RATE_HZ } from './format.js';

/** Every SSB filter passes this range, so the skirts outside it are not mistaken for a quiet band. */
const PASSBAND_HZ = { min: 300, max: 2700 };

/** The floor is read where this share of the spectrum is weaker: low enough to fall between a busy band's signals. */
const QUANTILE = 0.2;

const fftTables = tableBySize(size => {
  const reversed = new Int32Array(size);
  for (let i = 1; i < size; i++) reversed[i] = (reversed[i >> 1] >> 1) | (i & 1 ? size >> 1 : 0);
  const angles = Float64Array.from({ length: size / 2 }, (_, k) => (-2 * Math.PI * k) / size);
  return { reversed, cosines: angles.map(Math.cos), sines: angles.map(Math.sin) };
});

/**
 * The noise under a block's signals, as the power that white noise of the same density would have.
 * @param {Float64Array} tapered The block, windowed so that its mean power is unchanged.
 */
export function noiseFloorPower(tapered) {
  const size = 2 ** Math.ceil(Math.log2(Math.max(tapered.length, 64)));
  const { re, im } = transform(tapered, size);
  const [from, to] = [PASSBAND_HZ.min, PASSBAND_HZ.max].map(hz => Math.round((hz * size) / LEAN_RATE_HZ));
  const powers = new Float64Array(to - from);
  for (let bin = from; bin < to; bin++) powers[bin - from] = re[bin] * re[bin] + im[bin] * im[bin];
  // A bin of noise has exponentially distributed power, which turns a quantile into the mean.
  return powers.sort()[Math.floor(QUANTILE * powers.length)] / -Math.log(1 - QUANTILE) / tapered.length;
}

/** A radix-2 FFT, since the companion has no engine. @param {Float64Array} samples @param {number} size A power of two. */
function transform(samples, size) {
  const { reversed, cosines, sines } = fftTables(size);
  const re = new Float64Array(size);
  const im = new Float64Array(size);
  for (let i = samples.length - 1; i >= 0; i--) re[reversed[i]] = samples[i];
  for (let half = 1, stride = size / 2; half < size; half *= 2, stride /= 2) {
    for (let k = 0; k < half; k++) {
      const cos = cosines[k * stride];
      const sin = sines[k * stride];
      for (let a = k, b = k + half; a < size; a += 2 * half, b += 2 * half) {
        const aRe = re[a];
        const aIm = im[a];
        const bRe = re[b];
        const bIm = im[b];
        const turnedRe = bRe * cos - bIm * sin;
        const turnedIm = bRe * sin + bIm * cos;
        re[a] = aRe + turnedRe;
        im[a] = aIm + turnedIm;
        re[b] = aRe - turnedRe;
        im[b] = aIm - turnedIm;
      }
    }
  }
  return { re, im };
}
