/** Long enough that the start makes no key click. */
const RAMP_MS = 10;

/** A steady tone with peak 1, made piece by piece. @param {{ offsetHz: number, rateHz: number }} tone */
export function createCarrier({ offsetHz, rateHz }) {
  const rampSamples = (RAMP_MS * rateHz) / 1000;
  const radiansPerSample = (2 * Math.PI * offsetHz) / rateHz;
  let next = 0;
  return {
    skip: (/** @type {number} */ count) => void (next += count),
    /** @param {number} count */
    read(count) {
      const samples = new Float32Array(count);
      for (let index = 0; index < count; index++, next++) {
        samples[index] = Math.min(1, next / rampSamples) * Math.sin(radiansPerSample * next);
      }
      return samples;
    },
  };
}
