import { BASE_RATE_HZ } from '../../core/modes.js';

const CHUNK_SAMPLES = 480;
const CHUNK_SEC = CHUNK_SAMPLES / BASE_RATE_HZ;
/** A minute: longer than any packet is on its way. */
const REMEMBERED_CHUNKS = 1500;
const NOTHING = new Int16Array(0);

/** A sound card whose clock drifts. It records only noise, and remembers when each chunk was truly captured. */
export function createSoundCard(random) {
  const noise = Int16Array.from({ length: CHUNK_SAMPLES }, () => random.between(-400, 400));
  let recent = [];
  let capturedMs = 0;

  const card = {
    fastPpm: 0,
    /** Until then it drops what it records, without a word. */
    deafUntilMs: 0,

    /** As for a real card. It gives one chunk at a time, so that each can be told apart by its number. */
    driver: {
      openInput() {
        let nextMs = Date.now();
        function read() {
          const lengthMs = (1000 * CHUNK_SEC) / (1 + card.fastPpm / 1e6);
          if (nextMs + lengthMs > Date.now()) return NOTHING;
          capturedMs = nextMs;
          nextMs += lengthMs;
          return capturedMs >= card.deafUntilMs ? noise : NOTHING;
        }
        return { read, close() {} };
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
