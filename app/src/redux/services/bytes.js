import { Buffer } from 'buffer';

/** A view, not a copy. @param {Uint8Array | Int16Array} array */
export const asBuffer = array =>
  Buffer.from(/** @type {ArrayBuffer} */ (array.buffer), array.byteOffset, array.byteLength);

/** A plain view: a `Buffer`'s `slice` shares memory, which the code in core/ does not expect. @param {Uint8Array} buffer */
export const asBytes = buffer => new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);

// Audio crosses to and from the native side as base64. Hermes has `atob` and `btoa` in C++, while `Buffer` is JavaScript.

/** @param {string} text */
export function fromBase64(text) {
  const binary = atob(text);
  const { length } = binary;
  const bytes = new Uint8Array(length);
  for (let index = 0; index < length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/** For one packet, since each byte is an argument. @param {Uint8Array | Int16Array} array */
export const toBase64 = ({ buffer, byteOffset, byteLength }) =>
  btoa(Reflect.apply(String.fromCharCode, null, new Uint8Array(buffer, byteOffset, byteLength)));
