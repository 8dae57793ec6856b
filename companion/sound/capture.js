import { BASE_RATE_HZ } from '../../core/modes.js';
import { steadyNow } from '../clock.js';
import { createCaptureClock } from './captureClock.js';
import { holdDevice } from './heldDevice.js';

/** @import { AudioChunk } from '../../core/link/types.js' */
/** @import { SoundDevice, SoundDriver, SoundInput } from './drivers/types.js' */

const CHUNK_SAMPLES = 480;
/** Some drivers report no error when the cable is pulled; they only fall silent. */
const STALLED_MS = 2500;

/**
 * Records from the radio, and opens the device again whenever it fails or falls silent.
 * @param {object} options
 * @param {Pick<SoundDriver, 'openInput'>} options.driver
 * @param {SoundDevice} options.device
 * @param {(chunk: AudioChunk) => void} options.onAudio
 * @param {(problem: string | null) => void} options.onStatus
 */
export function startCapture({ driver, device, onAudio, onStatus }) {
  let streamId = 0;
  let clock = createCaptureClock(BASE_RATE_HZ);
  let held = new Int16Array(0);
  let heardMs = 0;

  /** Samples are placed by their count, so what follows a loss is another stream. */
  function beginStream() {
    streamId++;
    clock = createCaptureClock(BASE_RATE_HZ);
    held = new Int16Array(0);
  }

  /** @param {SoundInput} stream */
  function collect(stream) {
    const askedMs = steadyNow();
    const recorded = stream.read();
    if (!recorded) return beginStream();
    if (!recorded.length && askedMs - heardMs > STALLED_MS) throw new Error('it gives no audio');
    if (!recorded.length) return;
    heardMs = steadyNow();
    onStatus(null);
    const all = new Int16Array(held.length + recorded.length);
    all.set(held);
    all.set(recorded, held.length);
    held = all;
  }

  const input = holdDevice(() => {
    const stream = driver.openInput(device);
    beginStream();
    heardMs = steadyNow();
    return stream;
  }, onStatus);

  return {
    close: input.close,
    tick() {
      input.use(collect);
      while (held.length >= CHUNK_SAMPLES) {
        const samples = held.slice(0, CHUNK_SAMPLES);
        held = held.subarray(CHUNK_SAMPLES);
        // What is held behind a chunk was recorded after it.
        const { slipped, ...place } = clock.date(CHUNK_SAMPLES, heardMs - (1000 * held.length) / BASE_RATE_HZ);
        onAudio({ ...place, streamId, samples, rateHz: BASE_RATE_HZ, exact: true });
        if (slipped) beginStream();
      }
    },
  };
}
