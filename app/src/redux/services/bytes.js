import { Buffer } from 'buffer';

/** A view, not a copy. @param {Uint8Array | Int16Array} array */
export const asBuffer = array =>
  Buffer.from(/** @type {ArrayBuffer} */ (array.buffer), array.byteOffset, array.byteLength);

/** A plain view: a `Buffer`'s `slice` shares memory, which the code in core/ does not expect. @param {Uint8Array} buffer */
export const asBytes = buffer => new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);

/** @param {string} text */
export const fromBase64 = text => asBytes(Buffer.from(text, 'base64'));
