import { createCarrier } from '../../core/link/carrier.js';
import { FULL_SCALE, scaleToPcm } from '../../core/link/pcm.js';
import { createSynthesizer } from '../../core/protocol/waveform.js';
import { steadyNow } from '../clock.js';
import { CARD_RATE_HZ, SAMPLES_PER_MS } from './drivers/card.js';
import { holdDevice } from './heldDevice.js';
import { createVoiceBuffer } from './voiceBuffer.js';

/** @import { Output } from '../../core/link/types.js' */
/** @import { SoundDevice, SoundDriver, SoundOutput } from './drivers/types.js' */

/**
 * @typedef {object} Programme
 * @property {{ read(count: number): Float32Array }} source
 * @property {number} gain
 * @property {number} startMs When its first sample is due.
 * @property {number} aheadMs How much of it is kept queued.
 * @property {number} blockMs The least that is worth writing.
 */

/** Made signals ride out any stall that the lease does. Voice cannot be queued ahead of the speaker. */
const MADE = { aheadMs: 800, blockMs: 50 };
const VOICE = { aheadMs: 100, blockMs: 10 };
/** A queue's length is known only to a block or two of the device's. */
const SLIP_MS = 100;
/** Just after a stall, a sound server's queue still counts what it has played. So a slip must outlast some looks. */
const SLIP_LOOKS = 8;
const FADE_SAMPLES = 5 * SAMPLES_PER_MS;
const FIRST_BLOCK_SAMPLES = 100 * SAMPLES_PER_MS;
const STUCK_MS = 1500;

/**
 * Gives what feeds a programme to a device, so that each sample sounds at its own time. What is already past, at a
 * late start or after the device ran dry, is left out.
 * @param {Programme} programme @returns {(output: SoundOutput) => void}
 */
function createFeeder({ source, gain, startMs, aheadMs, blockMs }) {
  /** Counted from the programme's start, so negative in the silence before it. */
  let next = -Infinity;
  let [readCount, slippedLooks] = [0, 0];
  let fedMs = steadyNow();

  const dueAfter = (/** @type {number} */ queuedMs) => Math.round((steadyNow() + queuedMs - startMs) * SAMPLES_PER_MS);

  /** @param {number} index */
  function skipTo(index) {
    if (index > readCount) source.read(index - readCount);
    readCount = Math.max(readCount, index);
    next = index;
  }

  /** @param {number} count @param {boolean} isEntry A start in mid-wave would click. */
  function take(count, isEntry) {
    const block = new Int16Array(count);
    const silence = Math.min(count, readCount - next);
    const sound = source.read(count - silence);
    if (isEntry && readCount > 0) sound.subarray(0, FADE_SAMPLES).forEach((_, at) => (sound[at] *= at / FADE_SAMPLES));
    block.set(scaleToPcm(sound, gain * FULL_SCALE), silence);
    readCount += count - silence;
    next += count;
    return block;
  }

  return output => {
    const queuedMs = output.queuedMs();
    slippedLooks = dueAfter(queuedMs) - next > SLIP_MS * SAMPLES_PER_MS ? slippedLooks + 1 : 0;
    const roomMs = Math.min(aheadMs, output.capacityMs) - queuedMs;
    if (roomMs < Math.min(blockMs, output.capacityMs / 4)) {
      if (steadyNow() - fedMs > STUCK_MS) throw new Error('it takes no audio');
      return;
    }
    const isEntry = next === -Infinity || queuedMs === 0 || slippedLooks >= SLIP_LOOKS;
    if (isEntry) {
      // Skipping takes time, which a second, short skip makes up. The first block is short for the same reason.
      skipTo(dueAfter(queuedMs));
      skipTo(dueAfter(output.queuedMs()));
    }
    const count = Math.floor(roomMs * SAMPLES_PER_MS);
    const first = isEntry ? Math.min(count, FIRST_BLOCK_SAMPLES) : count;
    output.write(take(first, isEntry));
    if (first < count) output.write(take(count - first, false));
    fedMs = steadyNow();
  };
}

/**
 * Transmit audio to the radio. The device is held open and watched, so a missing one is known before anything is keyed.
 * @param {object} options
 * @param {Pick<SoundDriver, 'openOutput'>} options.driver
 * @param {SoundDevice} options.device
 * @param {(problem: string | null) => void} options.onStatus
 * @returns {Output & { tick(): void, close(): void }}
 */
export function createPlayback({ driver, device, onStatus }) {
  /** @type {{ feed: ReturnType<typeof createFeeder>, voice?: ReturnType<typeof createVoiceBuffer> } | null} */
  let playing = null;

  const output = holdDevice(() => {
    const stream = driver.openOutput(device);
    onStatus(null);
    return stream;
  }, onStatus);
  const tick = () => output.use(stream => (playing ? playing.feed(stream) : stream.queuedMs()));

  function stop() {
    if (!playing) return;
    playing = null;
    output.use(stream => stream.clear());
  }

  /** @param {Programme} programme @param {ReturnType<typeof createVoiceBuffer>} [voice] */
  function play(programme, voice) {
    stop();
    playing = { feed: createFeeder(programme), voice };
    tick();
  }

  tick();
  return {
    tick,
    stop,
    close: output.close,
    isReady: output.isOpen,
    playTones: signal => play({ ...signal, ...MADE, source: createSynthesizer({ ...signal, rateHz: CARD_RATE_HZ }) }),
    playCarrier: tone => play({ ...tone, ...MADE, source: createCarrier({ ...tone, rateHz: CARD_RATE_HZ }) }),
    playVoice({ gain, rateHz, ...piece }) {
      if (!playing) {
        const voice = createVoiceBuffer({ fromHz: rateHz, toHz: CARD_RATE_HZ });
        play({ ...VOICE, source: voice, gain, startMs: steadyNow() + VOICE.aheadMs }, voice);
      }
      playing?.voice?.add(piece);
    },
  };
}
