import { BASE_RATE_HZ, MODES } from '../../modes.js';
import { createSynthesizer } from '../../protocol/waveform.js';
import { createCarrier } from '../carrier.js';
import { FULL_SCALE, scaleToPcm } from '../pcm.js';
import { KEY_LEAD_MS, KEY_TAIL_MS, TIME_LIMIT_MS } from '../timing.js';

/** @import { TxEnding, TxRequest } from '../types.js' */

/** Decolink has no jitter buffer, so we keep its queue this full. */
const LEAD_MS = 250;
/** From Decolink's first packet to sound. */
const DEVICE_MS = 100;
const PACKET_SAMPLES = 480;
const SAMPLES_PER_MS = BASE_RATE_HZ / 1000;

/** @param {TxRequest} request */
function sourceOf(request) {
  if (request.kind === 'digital') return createSynthesizer({ ...request, rateHz: BASE_RATE_HZ });
  return request.kind === 'tune' ? createCarrier({ ...request, rateHz: BASE_RATE_HZ }) : null;
}

/**
 * One transmission as paced audio, which is all that Decolink knows. Times are monotonic.
 * @param {TxRequest} request
 * @param {{ monotonic(): number, sendAudio(samples: Int16Array): void, onKey(): void }} io
 * @param {number} backlogMs Until when Decolink still plays an earlier transmission's audio.
 */
export function createStreamedTransmission(request, { monotonic, sendAudio, onKey }, backlogMs) {
  const gain = Math.min(1, Math.max(0, request.gain));
  const isDigital = request.kind === 'digital';
  const startMs = isDigital ? request.startMs : monotonic() + KEY_LEAD_MS;
  let endMs = isDigital
    ? startMs + MODES[request.mode].signalMs + KEY_TAIL_MS
    : monotonic() + TIME_LIMIT_MS[request.kind];
  /** @type {TxEnding} */
  let ending = isDigital ? 'done' : 'timeLimit';
  const source = sourceOf(request);
  /** @type {number | null} When the next sample that we send will sound. */
  let queuedUntilMs = null;
  let sourceSamples = 0;

  /** @param {Int16Array} samples */
  function queue(samples) {
    for (let at = 0; at < samples.length; at += PACKET_SAMPLES) sendAudio(samples.subarray(at, at + PACKET_SAMPLES));
    queuedUntilMs = (queuedUntilMs ?? 0) + samples.length / SAMPLES_PER_MS;
  }

  /** The next packet: silence before the start, and nothing of what is already past. @param {number} atMs */
  function packetAt(atMs) {
    const first = Math.round((atMs - startMs) * SAMPLES_PER_MS);
    if (!source || first < 0) return new Int16Array(source ? Math.min(PACKET_SAMPLES, -first) : PACKET_SAMPLES);
    if (first > sourceSamples) source.skip(first - sourceSamples);
    sourceSamples = first + PACKET_SAMPLES;
    return scaleToPcm(source.read(PACKET_SAMPLES), gain * FULL_SCALE);
  }

  return {
    backlogMs: () => queuedUntilMs ?? backlogMs,

    /** @returns {TxEnding | null} */
    tick() {
      const nowMs = monotonic();
      if (nowMs >= endMs) return queuedUntilMs === null ? 'tooLate' : ending;
      if (nowMs < startMs - KEY_LEAD_MS) return null;
      const isFirst = queuedUntilMs === null;
      if (isFirst) onKey();
      // If the queue has run dry, Decolink has played silence meanwhile, and what we send now sounds now.
      queuedUntilMs = Math.max(queuedUntilMs ?? backlogMs, nowMs + DEVICE_MS);
      while ((source || isFirst) && queuedUntilMs < Math.min(endMs, nowMs + DEVICE_MS + LEAD_MS)) {
        const samples = packetAt(queuedUntilMs);
        if (!samples.length) break;
        queue(samples);
      }
      return null;
    },

    /** @param {Int16Array} samples */
    pushVoice(samples) {
      if (!source && ending === 'timeLimit') queue(scaleToPcm(samples, gain));
    },

    drain() {
      if (source) return;
      ending = 'done';
      endMs = Math.min(endMs, monotonic() + LEAD_MS + DEVICE_MS);
    },
  };
}
