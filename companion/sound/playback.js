import { setTimeout as sleep } from 'node:timers/promises';
import { createCarrier } from '../../core/link/carrier.js';
import { FULL_SCALE, scaleToPcm } from '../../core/link/pcm.js';
import { createSynthesizer } from '../../core/protocol/waveform.js';
import { steadyNow } from '../clock.js';
import { selectorOf } from './devices.js';
import { createVoiceBuffer } from './voiceBuffer.js';

/** @import { Speaker } from 'decibri' */
/** @import { Output } from '../../core/link/types.js' */

/**
 * @typedef {object} Programme
 * @property {{ read(count: number): Float32Array }} source
 * @property {number} gain
 * @property {number | null} startMs Null for voice, which plays as it comes.
 */

/** The one rate that every radio's USB codec has. */
const RATE_HZ = 48000;
const SAMPLES_PER_MS = RATE_HZ / 1000;
/** From starting the device to its first sound. PulseAudio takes 0 to 40 ms, depending on its buffers. */
const DEVICE_MS = 20;
/** What a device takes from the queue as it starts. */
const OPENING_MS = 64;
/** Made signals are queued well ahead, to ride out a busy PC. Voice cannot be. */
const MADE = { blockMs: 250, aheadMs: 1000 };
const VOICE = { blockMs: 20, aheadMs: 160 };
const REOPEN_MS = 2000;

/**
 * Plays a programme so that each sample sounds at its own time. The device is started for each transmission, which
 * ties its count of samples to the clock. What is already past at a late start is left out.
 * @param {Speaker} speaker @param {Programme} programme @param {() => boolean} isWanted
 */
async function perform(speaker, { source, gain, startMs }, isWanted) {
  const { blockMs, aheadMs } = startMs === null ? VOICE : MADE;
  // Skipping takes time, so most of it is done before the device is waiting.
  const skipped = source.read(Math.max(0, Math.round((steadyNow() - (startMs ?? Infinity)) * SAMPLES_PER_MS))).length;
  // This write starts the device before it returns. Later ones must not be able to block, whatever the device does.
  speaker.write(new Uint8Array(2 * OPENING_MS * SAMPLES_PER_MS));
  let queuedUntilMs = steadyNow() + DEVICE_MS + OPENING_MS;
  const leadIn = skipped + Math.round(((startMs ?? queuedUntilMs) - queuedUntilMs) * SAMPLES_PER_MS);
  if (leadIn < 0) source.read(-leadIn);

  for (let silence = Math.max(0, leadIn); isWanted(); silence = 0) {
    const sound = source.read(blockMs * SAMPLES_PER_MS);
    if (!sound.length) return;
    const block = new Int16Array(silence + sound.length);
    block.set(scaleToPcm(sound, gain * FULL_SCALE), silence);
    await speaker.writeAsync(Buffer.from(block.buffer));
    queuedUntilMs += block.length / SAMPLES_PER_MS;
    if (queuedUntilMs - aheadMs > steadyNow()) await sleep(queuedUntilMs - aheadMs - steadyNow());
  }
}

/**
 * Transmit audio to the radio. The device is looked up ahead of time, since that can be slow, and so a missing one is
 * known before anything is keyed.
 * @param {object} options
 * @param {typeof Speaker} options.Speaker
 * @param {import('./devices.js').SoundDevice} options.device
 * @param {(problem: string | null) => void} options.onStatus
 * @returns {Output & { tick(): void, refresh(): void }}
 */
export function createPlayback({ Speaker, device, onStatus }) {
  /** @type {Promise<Speaker | null>} */
  let next = Promise.resolve(null);
  /** @type {{ speaker?: Speaker | null, voice?: ReturnType<typeof createVoiceBuffer> } | null} */
  let playing = null;
  /** @type {number | null} */
  let failedMs = null;

  /** @param {Error} error */
  function fail(error) {
    failedMs = steadyNow();
    onStatus(error.message);
    return null;
  }

  function refresh() {
    next = Speaker.open({ device: selectorOf(device), sampleRate: RATE_HZ }).then(speaker => {
      failedMs = null;
      onStatus(null);
      return speaker.on('error', error => playing?.speaker === speaker && fail(error));
    }, fail);
  }

  function stop() {
    if (!playing) return;
    playing.speaker?.stop();
    playing = null;
    refresh();
  }

  /** @param {Programme} programme @param {ReturnType<typeof createVoiceBuffer>} [voice] */
  async function play(programme, voice) {
    stop();
    /** @type {NonNullable<typeof playing>} */
    const mine = (playing = { voice });
    const isWanted = () => playing === mine;
    mine.speaker = await next;
    if (mine.speaker && isWanted()) await perform(mine.speaker, programme, isWanted).catch(e => isWanted() && fail(e));
  }

  refresh();
  return {
    stop,
    /** For when the sound card has been plugged in again. */
    refresh,
    isReady: () => failedMs === null,
    playTones: signal => void play({ ...signal, source: createSynthesizer({ ...signal, rateHz: RATE_HZ }) }),
    playCarrier: tone => void play({ ...tone, source: createCarrier({ ...tone, rateHz: RATE_HZ }) }),
    playVoice({ gain, rateHz, ...piece }) {
      if (!playing) {
        const voice = createVoiceBuffer({ fromHz: rateHz, toHz: RATE_HZ });
        play({ source: voice, gain, startMs: null }, voice);
      }
      playing?.voice?.add(piece);
    },
    tick() {
      if (playing || failedMs === null || steadyNow() - failedMs < REOPEN_MS) return;
      failedMs = steadyNow();
      refresh();
    },
  };
}
