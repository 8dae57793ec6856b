const HEADER_BYTES = 44;

/**
 * A mono 16-bit WAV file.
 * @param {{samples: Int16Array | Float32Array, rateHz: number}} audio Floats have a full scale of 1.
 */
export function writeWav({ samples, rateHz }) {
  const bytes = new Uint8Array(HEADER_BYTES + 2 * samples.length);
  const view = new DataView(bytes.buffer);
  const putText = (/** @type {number} */ at, /** @type {string} */ text) =>
    bytes.set(
      Array.from(text, character => character.charCodeAt(0)),
      at,
    );
  putText(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  putText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // The size of the format chunk.
  view.setUint16(20, 1, true); // PCM.
  view.setUint16(22, 1, true); // Channels.
  view.setUint32(24, rateHz, true);
  view.setUint32(28, 2 * rateHz, true); // Bytes a second.
  view.setUint16(32, 2, true); // Bytes a frame.
  view.setUint16(34, 16, true); // Bits a sample.
  putText(36, 'data');
  view.setUint32(40, 2 * samples.length, true);
  const scale = samples instanceof Int16Array ? 1 : 32767;
  samples.forEach((sample, index) => {
    view.setInt16(HEADER_BYTES + 2 * index, Math.max(-32768, Math.min(32767, Math.round(scale * sample))), true);
  });
  return bytes;
}
