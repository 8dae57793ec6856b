import { BITS, ESCAPE_BITS, ESCAPE_ZEROS, MAX_BLOCK_SAMPLES, MAX_ORDER, VERSION } from './format.js';

/**
 * The samples of one block, at `LEAN_RATE_HZ`, or null if the block is malformed.
 * @param {Uint8Array} bytes
 * @returns {Int16Array | null}
 */
export function unpackLeanAudio(bytes) {
  let position = 0;
  const read = (/** @type {number} */ width) => {
    position += width;
    return bitsAt(bytes, position - width, width);
  };
  const endsAt = (/** @type {number} */ bit) => (bit + 7) >> 3 === bytes.length;

  const version = read(BITS.version);
  const count = read(BITS.count);
  const step = read(BITS.step);
  const order = read(BITS.order);
  const shift = read(BITS.shift);
  const warmUpK = read(BITS.riceK);
  const riceK = read(BITS.riceK);
  if (version !== VERSION || count === 0 || count > MAX_BLOCK_SAMPLES || order > MAX_ORDER || order > count)
    return null;
  if (step === 0) return endsAt(position) ? new Int16Array(count) : null;

  const coefficients = new Array(MAX_ORDER).fill(0);
  const signShift = 32 - BITS.coefficient;
  for (let i = 0; i < order; i++) coefficients[i] = (read(BITS.coefficient) << signShift) >> signShift;

  const residuals = new Int32Array(count);
  position = readRiceCodes(bytes, position, warmUpK, residuals.subarray(0, order));
  position = readRiceCodes(bytes, position, riceK, residuals.subarray(order));
  return endsAt(position) ? restore(residuals, coefficients, order, shift, step) : null;
}

/** Up to 24 bits. Past the end they read as zeros. @param {Uint8Array} bytes @param {number} position @param {number} width */
function bitsAt(bytes, position, width) {
  const at = position >> 3;
  const word = (bytes[at] << 24) | (bytes[at + 1] << 16) | (bytes[at + 2] << 8) | bytes[at + 3];
  return (word << (position & 7)) >>> (32 - width);
}

/**
 * Fills `values` and returns the bit position after them. Phones interpret this loop 8000 times a second, so it calls
 * nothing of ours and keeps its bits in a small integer.
 * @param {Uint8Array} bytes @param {number} position @param {number} k @param {Int32Array} values
 */
function readRiceCodes(bytes, position, k, values) {
  const { clz32 } = Math;
  const count = values.length;
  const lowMask = (1 << k) - 1;
  let at = position >> 3;
  let held = 8 - (position & 7);
  let window = bytes[at++];
  for (let i = 0; i < count; i++) {
    while (held < ESCAPE_ZEROS) {
      window = ((window & 0x3fffff) << 8) | bytes[at++];
      held += 8;
    }
    const zeros = clz32(window & ((1 << held) - 1)) + held - 32;
    let folded;
    if (zeros < ESCAPE_ZEROS) {
      held -= zeros + 1;
      while (held < k) {
        window = ((window & 0x3fffff) << 8) | bytes[at++];
        held += 8;
      }
      held -= k;
      folded = (zeros << k) | ((window >> held) & lowMask);
    } else {
      const valueAt = 8 * at - held + ESCAPE_ZEROS;
      folded = bitsAt(bytes, valueAt, ESCAPE_BITS);
      at = (valueAt + ESCAPE_BITS) >> 3;
      held = 8 - ((valueAt + ESCAPE_BITS) & 7);
      window = bytes[at++];
    }
    values[i] = (folded >> 1) ^ -(folded & 1);
  }
  return 8 * at - held;
}

/**
 * Undoes prediction and quantisation. The sixteen taps are written out because an interpreter reads a local variable
 * several times faster than an array element.
 * @param {Int32Array} residuals @param {number[]} coefficients @param {number} order @param {number} shift @param {number} step
 */
// prettier-ignore
function restore(residuals, coefficients, order, shift, step) {
  const count = residuals.length;
  const samples = new Int16Array(count);
  const [c0, c1, c2, c3, c4, c5, c6, c7, c8, c9, c10, c11, c12, c13, c14, c15] = coefficients;
  let x0 = 0, x1 = 0, x2 = 0, x3 = 0, x4 = 0, x5 = 0, x6 = 0, x7 = 0;
  let x8 = 0, x9 = 0, x10 = 0, x11 = 0, x12 = 0, x13 = 0, x14 = 0, x15 = 0;
  const half = (1 << shift) >> 1;
  for (let i = 0; i < count; i++) {
    let level = residuals[i];
    if (i >= order) {
      level += (half + c0 * x0 + c1 * x1 + c2 * x2 + c3 * x3 + c4 * x4 + c5 * x5 + c6 * x6 + c7 * x7 + c8 * x8 +
        c9 * x9 + c10 * x10 + c11 * x11 + c12 * x12 + c13 * x13 + c14 * x14 + c15 * x15) >> shift;
    }
    x15 = x14; x14 = x13; x13 = x12; x12 = x11; x11 = x10; x10 = x9; x9 = x8; x8 = x7;
    x7 = x6; x6 = x5; x5 = x4; x4 = x3; x3 = x2; x2 = x1; x1 = x0; x0 = level;
    const sample = level * step;
    samples[i] = sample > 32767 ? 32767 : sample < -32768 ? -32768 : sample;
  }
  return samples;
}
