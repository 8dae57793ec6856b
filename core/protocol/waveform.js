import { BASE_RATE_HZ, MODES } from '../modes.js';

/**
 * @typedef {object} Signal
 * @property {ArrayLike<number>} tones
 * @property {import('../modes.js').ModeName} mode
 * @property {number} offsetHz The frequency of tone 0.
 * @property {number} rateHz
 */

/** Abramowitz and Stegun 7.1.26; its error is below 1.5e-7. @param {number} x */
function erf(x) {
  const t = 1 / (1 + 0.3275911 * Math.abs(x));
  const series = t * (0.254829592 + t * (-0.284496736 + t * (1.421413741 + t * (-1.453152027 + t * 1.061405429))));
  return Math.sign(x) * (1 - series * Math.exp(-x * x));
}

/** @type {Map<string, Float64Array>} */
const spills = new Map();

/**
 * How much of a neighbouring symbol's tone has spilt in, at each of a symbol's samples. Read forwards for the
 * previous symbol and backwards for the next; a symbol's own share is what those two leave.
 * @param {number} bt @param {number} steps
 */
function spillFor(bt, steps) {
  const key = `${bt}/${steps}`;
  const steepness = Math.PI * Math.sqrt(2 / Math.LN2) * bt;
  const spill =
    spills.get(key) ?? Float64Array.from({ length: steps + 1 }, (_, step) => (1 - erf((steepness * step) / steps)) / 2);
  spills.set(key, spill);
  return spill;
}

/**
 * Makes a transmission's Gaussian FSK waveform piece by piece, so that a phone which streams it never stalls.
 * @param {Signal} signal
 * @returns {{ length: number, read(count: number): Float32Array, skip(count: number): void }} `read` gives fewer samples at the end.
 */
export function createSynthesizer({ tones, mode, offsetHz, rateHz }) {
  const { symbolSamples, rampSymbols, bt, toneSpacingHz } = MODES[mode];
  // Not whole at every rate: an FT4 symbol is 2116.8 samples at 44100 Hz.
  const samplesPerSymbol = (symbolSamples * rateHz) / BASE_RATE_HZ;
  const steps = Math.round(samplesPerSymbol);
  const spill = spillFor(bt, steps);
  const length = Math.round((tones.length + 2 * rampSymbols) * samplesPerSymbol);
  const rampSamples = rampSymbols ? samplesPerSymbol : samplesPerSymbol / 8;
  // FT8 holds its first and last tone beyond the ends; the ramp symbols of FT4 and FT2 sit at tone 0.
  const padded = rampSymbols
    ? [0, 0, ...Array.from(tones), 0, 0]
    : [tones[0], ...Array.from(tones), tones[tones.length - 1]];
  const radiansPerHz = (2 * Math.PI) / rateHz;
  let next = 0;
  let phase = 0;

  /** @param {number} count */
  function read(count) {
    const samples = new Float32Array(Math.min(count, length - next));
    for (let index = 0; index < samples.length; index++, next++) {
      const fromEdge = Math.min(next, length - next);
      const envelope = fromEdge < rampSamples ? (1 - Math.cos((Math.PI * fromEdge) / rampSamples)) / 2 : 1;
      samples[index] = envelope * Math.sin(phase);

      const symbol = Math.floor(next / samplesPerSymbol);
      const step = Math.min(steps, Math.round(((next + 1) / samplesPerSymbol - symbol) * steps));
      const own = padded[symbol + 1];
      const tone = own + (padded[symbol] - own) * spill[step] + (padded[symbol + 2] - own) * spill[steps - step];
      phase += radiansPerHz * (offsetHz + toneSpacingHz * tone);
    }
    return samples;
  }

  return { length, read, skip: count => void (next = Math.min(length, next + count)) };
}

/** One whole transmission with peak 1, ramps included. @param {Signal} signal */
export function synthesize(signal) {
  return createSynthesizer(signal).read(Infinity);
}
