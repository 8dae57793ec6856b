import { createAudioEncoder } from '../audioCoding.js';
import { encodePacket, randomId } from '../packets.js';
import { RESEND_WINDOW_MS } from '../timing.js';

/** @import { Coding } from '../audioCoding.js' */
/** @import { AudioChunk } from '../types.js' */

/** A sound card's chunks, and so the packets, are 40 ms long. */
const KEPT_PACKETS = RESEND_WINDOW_MS / 40;

/** Numbers the audio packets of one transport and keeps the latest for resending. @param {Coding} coding */
export function createAudioFeed(coding) {
  const encoder = createAudioEncoder(coding);
  /** @type {Map<number, Uint8Array>} */
  const kept = new Map();
  let sequence = 0;
  /** @type {{ name: AudioChunk['streamId'], id: number } | null} The id differs from run to run, whatever the name. */
  let stream = null;

  return {
    /** @param {AudioChunk} chunk */
    packetsFor(chunk) {
      if (chunk.streamId !== stream?.name) stream = { name: chunk.streamId, id: randomId() };
      return encoder.push({ ...chunk, streamId: stream.id }).map(({ captureMs, payload, ...position }) => {
        const bytes = encodePacket({ type: 'audio', sequence, timeMs: captureMs, ...position, coding, data: payload });
        kept.set(sequence, bytes);
        kept.delete(sequence++ - KEPT_PACKETS);
        return bytes;
      });
    },

    /** @param {number[]} sequences */
    again: sequences => [...new Set(sequences)].map(wanted => kept.get(wanted)).filter(bytes => bytes !== undefined),
  };
}
