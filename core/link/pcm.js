// The link's samples are little-endian, as is every machine that we run on, so no loop over samples is needed.

/** @param {Int16Array} samples */
export const pcmToBytes = samples => new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);

/** Copies, since the bytes may start at an odd address. @param {Uint8Array} bytes */
export const bytesToPcm = bytes => new Int16Array(new Uint8Array(bytes).buffer, 0, bytes.length >> 1);

/** @param {Float32Array | Int16Array} samples @param {number} scale Must keep them within 16 bits. */
export function scaleToPcm(samples, scale) {
  const scaled = new Int16Array(samples.length);
  for (let index = 0; index < samples.length; index++) scaled[index] = Math.round(samples[index] * scale);
  return scaled;
}

export const FULL_SCALE = 32767;

/** RMS relative to full scale. Digital silence gives -99. @param {Int16Array} samples */
export function levelDbOf(samples) {
  const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / (samples.length || 1);
  return Math.max(-99, Math.round(10 * Math.log10(power / FULL_SCALE ** 2)));
}
