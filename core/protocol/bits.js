export const PAYLOAD_BITS = 77;

/**
 * Bits travel between the stages as strings of 0 and 1, first bit highest: slicing and parsing them are native
 * operations, which matters on an interpreter.
 * @param {Uint8Array} payload
 */
export function payloadToBits(payload) {
  let bits = '';
  for (const byte of payload) bits += (byte | 0x100).toString(2).slice(1);
  return bits.slice(0, PAYLOAD_BITS);
}

/** @param {string} bits 77 of them. */
export function bitsToPayload(bits) {
  const padded = bits.padEnd(80, '0');
  return Uint8Array.from({ length: 10 }, (_, index) => parseInt(padded.slice(8 * index, 8 * index + 8), 2));
}
