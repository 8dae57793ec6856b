import { LEAN_RATE_HZ } from './format.js';

/** The filter reaches this far to each side. It is flat to 3.4 kHz, and nothing folds back below that. */
const HALF_SPAN_SEC = 0.0025;

/**
 * Converts an unbroken run of samples to `LEAN_RATE_HZ` without shifting it in time: output sample n and input sample
 * n × rateHz / LEAN_RATE_HZ are the same instant. Output therefore lags input by the filter's reach.
 * @param {number} rateHz A whole number, at least `LEAN_RATE_HZ`.
 * @param {number} firstInput The run's first sample, counted from the start of the stream.
 */
export function createDownsampler(rateHz, firstInput) {
  const reach = rateHz === LEAN_RATE_HZ ? 0 : Math.ceil(HALF_SPAN_SEC * rateHz);
  /** @type {Map<number, Float64Array>} */
  const tapsByPhase = new Map();
  let held = new Int16Array(reach);
  let firstHeld = firstInput - reach;
  let next = Math.ceil((firstInput * LEAN_RATE_HZ) / rateHz);
  const firstTapOf = (/** @type {number} */ output) => Math.floor((output * rateHz) / LEAN_RATE_HZ) - reach;

  /** @param {number} output */
  function tapsFor(output) {
    const phase = (output * rateHz) % LEAN_RATE_HZ;
    const taps = tapsByPhase.get(phase) ?? lowPassTaps(rateHz, reach, phase / LEAN_RATE_HZ);
    tapsByPhase.set(phase, taps);
    return taps;
  }

  return {
    firstOutput: next,

    /** @param {Int16Array} samples The run's next samples. @returns {number[]} The next output samples. */
    push(samples) {
      const input = new Int16Array(held.length + samples.length);
      input.set(held);
      input.set(samples, held.length);
      const output = [];
      for (; firstTapOf(next) + 2 * reach < firstHeld + input.length; next++) {
        const taps = tapsFor(next);
        const from = firstTapOf(next) - firstHeld;
        let sum = 0;
        for (let i = 0; i < taps.length; i++) sum += taps[i] * input[from + i];
        output.push(Math.max(-32768, Math.min(32767, Math.round(sum))));
      }
      held = input.slice(firstTapOf(next) - firstHeld);
      firstHeld += input.length - held.length;
      return output;
    },
  };
}

/** A Blackman-windowed sinc centred `fraction` of a sample after its middle tap. @param {number} rateHz @param {number} reach @param {number} fraction */
function lowPassTaps(rateHz, reach, fraction) {
  const taps = Float64Array.from({ length: 2 * reach + 1 }, (_, i) => {
    const distance = i - reach - fraction;
    const angle = (Math.PI * distance * LEAN_RATE_HZ) / rateHz;
    const edge = (Math.PI * distance) / (reach + 1);
    return (angle === 0 ? 1 : Math.sin(angle) / angle) * (0.42 + 0.5 * Math.cos(edge) + 0.08 * Math.cos(2 * edge));
  });
  const gain = taps.reduce((sum, tap) => sum + tap, 0);
  return taps.map(tap => tap / gain);
}
