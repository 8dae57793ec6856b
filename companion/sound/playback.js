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
/** From starting the device to its first sound; typical of PulseAudio. */
const DEVICE_MS = 20;
/** What a device takes from the queue as it starts. */
const OPENING_MS = 64;
/** Made signals are queued well ahead, to ride out a busy PC. Voice cannot be. The queue holds 32 blocks. */
const MADE = { blockMs: 100, aheadMs: 1500 };
const VOICE = { blockMs: 20, aheadMs: 160 };
const REOPEN_MS = 2000;

/** @param {Speaker} speaker @param {Int16Array} samples */
const write = (speaker, samples) => speaker.writeAsync(Buffer.from(samples.buffer));

/**
 * Plays a programme so that each sample sounds at its own time. The device is started for each transmission, which
 * ties its count of samples to the clock. Whatever is past, at a late start or after an underrun, is left out.
 * @param {Speaker} speaker @param {Programme} programme @param {() => boolean} isWanted
 */
async function perform(speaker, { source, gain, startMs }, isWanted) {
  const { blockMs, aheadMs } = startMs === null ? VOICE : MADE;
  let written = OPENING_MS * SAMPLES_PER_MS;
  const opening = write(speaker, new Int16Array(written));
  const originMs = steadyNow() + DEVICE_MS;
  await opening;
  let taken = 0;

  while (isWanted()) {
    const position = written + speaker.underrunCount;
    if (originMs + position / SAMPLES_PER_MS - steadyNow() > aheadMs) {
      await sleep(blockMs / 2);
      continue;
    }
    const due = startMs === null ? taken : position - Math.round((startMs - originMs) * SAMPLES_PER_MS);
    if (due > taken) taken += source.read(due - taken).length;
    const block = due < 0 ? new Float32Array(-due) : source.read(blockMs * SAMPLES_PER_MS);
    if (!block.length) return;
    if (due >= 0) taken += block.length;
    written += block.length;
    await write(speaker, scaleToPcm(block, gain * FULL_SCALE));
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
      return speaker;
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
