import { bytesToPcm } from '../../core/link/pcm.js';
import { BASE_RATE_HZ } from '../../core/modes.js';
import { steadyNow } from '../clock.js';
import { createCaptureClock } from './captureClock.js';
import { selectorOf } from './devices.js';

/** @import { AudioChunk } from '../../core/link/types.js' */

const CHUNK_SAMPLES = 480;
/** Some drivers report no error when the cable is pulled; they only fall silent. */
const STALLED_MS = 2500;

/**
 * Records from the radio, and opens the device again whenever it fails or falls silent.
 * @param {object} options
 * @param {typeof import('decibri').Microphone} options.Microphone
 * @param {import('./devices.js').SoundDevice} options.device
 * @param {(chunk: AudioChunk) => void} options.onAudio
 * @param {(problem: string | null) => void} options.onStatus
 */
export function startCapture({ Microphone, device, onAudio, onStatus }) {
  /** @type {import('decibri').Microphone | null} */
  let microphone = null;
  let isOpening = false;
  let isClosed = false;
  let heardMs = -Infinity;
  let streamId = 0;

  /** @param {string} problem */
  function fail(problem) {
    microphone?.stop();
    microphone = null;
    onStatus(problem);
  }

  /** @param {import('decibri').Microphone} opened */
  function listen(opened) {
    let clock = createCaptureClock(BASE_RATE_HZ);
    streamId++;
    opened.on('error', error => opened === microphone && fail(error.message));
    opened.on('data', bytes => {
      if (opened !== microphone) return;
      heardMs = steadyNow();
      onStatus(null);
      const samples = bytesToPcm(bytes);
      const { firstSample, captureMs, slipped } = clock.date(samples.length, heardMs);
      onAudio({ streamId, firstSample, captureMs, samples, rateHz: BASE_RATE_HZ, exact: true });
      if (!slipped) return;
      clock = createCaptureClock(BASE_RATE_HZ);
      streamId++;
    });
  }

  async function open() {
    isOpening = true;
    try {
      const options = { device: selectorOf(device), sampleRate: BASE_RATE_HZ, framesPerBuffer: CHUNK_SAMPLES };
      const opened = await Microphone.open(options);
      if (!isClosed) listen((microphone = opened));
    } catch (error) {
      fail(/** @type {Error} */ (error).message);
    }
    heardMs = steadyNow();
    isOpening = false;
  }

  return {
    tick() {
      if (isClosed || isOpening || steadyNow() - heardMs < STALLED_MS) return;
      if (microphone) fail('it gives no audio');
      open();
    },
    close() {
      isClosed = true;
      microphone?.stop();
      microphone = null;
    },
  };
}
