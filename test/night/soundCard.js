import { EventEmitter } from 'node:events';
import { pcmToBytes } from '../../core/link/pcm.js';
import { BASE_RATE_HZ } from '../../core/modes.js';

const CHUNK_SAMPLES = 480;
const CHUNK_SEC = CHUNK_SAMPLES / BASE_RATE_HZ;
/** A minute: longer than any packet is on its way. */
const REMEMBERED_CHUNKS = 1500;

/** A sound card whose clock drifts. It records only noise, and remembers when each chunk was truly captured. */
export function createSoundCard(random) {
  const noise = pcmToBytes(Int16Array.from({ length: CHUNK_SAMPLES }, () => random.between(-400, 400)));
  let recent = [];
  let capturedMs = 0;

  const card = {
    fastPpm: 0,
    /** Until then it drops what it records, without a word. */
    deafUntilMs: 0,

    /** As in the sound library. */
    Microphone: {
      async open() {
        const microphone = new EventEmitter();
        let nextMs = Date.now();
        const timer = setInterval(() => {
          const lengthMs = (1000 * CHUNK_SEC) / (1 + card.fastPpm / 1e6);
          for (; nextMs + lengthMs <= Date.now(); nextMs += lengthMs) {
            capturedMs = nextMs;
            if (nextMs >= card.deafUntilMs) microphone.emit('data', noise);
          }
        }, 30);
        return Object.assign(microphone, { stop: () => clearInterval(timer) });
      },
    },

    /** To be told how the companion has numbered the chunk that it was just given. */
    noteNumbering({ firstSample }) {
      if (recent.push({ streamSec: firstSample / BASE_RATE_HZ, capturedMs }) > 2 * REMEMBERED_CHUNKS)
        recent = recent.slice(-REMEMBERED_CHUNKS);
    },

    /** When the sample this far into a stream was captured. */
    trueMsOf(streamSec) {
      const chunk = recent.findLast(
        each => Math.abs(streamSec - each.streamSec - CHUNK_SEC / 2 + 1e-5) < CHUNK_SEC / 2,
      );
      return chunk && chunk.capturedMs + 1000 * (streamSec - chunk.streamSec);
    },
  };
  return card;
}
