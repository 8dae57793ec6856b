import { dotProduct, joinSamples } from './arrays.js';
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
  const tapCount = 2 * reach + 1;
  /** @type {Float64Array[]} */
  const tapsByPhase = [];
  /** The input from the next output's first tap on. */
  let held = new Int16Array(reach);
  const firstOutput = Math.ceil((firstInput * LEAN_RATE_HZ) / rateHz);
  /** Where in `held` the next output's taps begin, in 1 / LEAN_RATE_HZ of a sample. */
  let position = firstOutput * rateHz - firstInput * LEAN_RATE_HZ;

  return {
    firstOutput,

    /** @param {Int16Array} samples The run's next samples. @returns {Int16Array} The next output samples. */
    push(samples) {
      const input = joinSamples(held, samples);
      const count = Math.max(0, Math.ceil(((input.length - tapCount + 1) * LEAN_RATE_HZ - position) / rateHz));
      const output = new Int16Array(count);
      for (let n = 0; n < count; n++, position += rateHz) {
        const phase = position % LEAN_RATE_HZ;
        const taps = (tapsByPhase[phase] ??= lowPassTaps(rateHz, reach, phase / LEAN_RATE_HZ));
        const sum = dotProduct(taps, input, (position - phase) / LEAN_RATE_HZ, tapCount);
        output[n] = sum > 32767 ? 32767 : sum < -32768 ? -32768 : Math.round(sum);
      }
      const used = Math.floor(position / LEAN_RATE_HZ);
      held = input.slice(used);
      position -= used * LEAN_RATE_HZ;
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
