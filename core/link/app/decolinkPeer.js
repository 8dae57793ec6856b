import { BASE_RATE_HZ } from '../../modes.js';
import { randomId } from '../packets.js';
import { bytesToPcm, pcmToBytes } from '../pcm.js';
import { endingEvent } from './leasedTransmissions.js';
import { createStreamedTransmission } from './streamedTransmission.js';

/** @import { Packet } from '../packets.js' */
/** @import { TxEnding } from '../types.js' */
/** @import { FarEnd, FarEndContext } from './farEnd.js' */

const RATES_HZ = [12000, 24000, 48000];
/** Half a second. A number further back than this means that Decolink was started again. */
const REORDER_PACKETS = 50;
const LONGEST_GAP_PACKETS = 1000;
/** Decolink's audio pauses for up to 0.5 s while its radio is slow to answer. */
const SILENT_WHILE_TRANSMITTING_MS = 900;

/**
 * The conversation with Decolink, which streams audio, takes audio and CAT, and answers nothing else.
 * @param {FarEndContext} context
 * @returns {FarEnd}
 */
export function createDecolinkPeer({ now, monotonic, send, emit, emitOnChange, countJunk, address, gaps, cat }) {
  /** @type {{ id: number, rateHz: number, packetSamples: number, first: number, highest: number } | null} */
  let stream = null;
  /** @type {{ txId: number, audio: ReturnType<typeof createStreamedTransmission> } | null} */
  let current = null;
  let txSequence = 0;
  let heardMs = monotonic();

  /** @param {Packet<'decolinkAudio'>} packet */
  function onAudio({ sequence, rateHz, data }) {
    if (!RATES_HZ.includes(rateHz) || data.length < 2) return countJunk();
    heardMs = monotonic();
    const samples = bytesToPcm(data);
    const step = sequence - (stream?.highest ?? -Infinity);
    const isRestart = step < -REORDER_PACKETS || step > LONGEST_GAP_PACKETS;
    const isNewFormat = stream?.rateHz !== rateHz || stream.packetSamples !== samples.length;
    if (!stream || isRestart || (isNewFormat && step > 0)) {
      stream = { id: randomId(), rateHz, packetSamples: samples.length, first: sequence, highest: sequence };
      gaps.restart();
      const source = { live: true, hasRadio: false, call: '', grid: '', address: address() };
      emitOnChange({ type: 'source', source: { kind: 'decolink', ...source } });
    } else if (isNewFormat || sequence < stream.first) return;
    if (!gaps.heard(sequence, heardMs)) return;
    stream.highest = Math.max(stream.highest, sequence);
    // Its stamps say when a packet was built, on an uncorrected clock. Only the count of samples can be trusted.
    const firstSample = (sequence - stream.first) * samples.length;
    const captureMs = now() - (1000 * samples.length) / rateHz;
    emit({ type: 'audio', chunk: { streamId: stream.id, firstSample, rateHz, samples, captureMs, exact: false } });
  }

  /** @param {TxEnding} ending */
  function finish(ending) {
    if (!current) return;
    const { txId } = current;
    current = null;
    emit(endingEvent(txId, ending));
  }

  function tickTransmission() {
    const ending = current?.audio.tick();
    if (ending) finish(ending);
  }

  return {
    nonce: null,
    isReady: () => true,
    isUnanswered: () => current !== null && monotonic() - heardMs >= SILENT_WHILE_TRANSMITTING_MS,
    delayMs: () => null,

    receive(packet) {
      if (packet.type === 'decolinkAudio') onAudio(packet);
      else if (packet.type === 'decolinkCatReply') cat.answer(packet.sequence, packet.text);
      else countJunk();
    },

    tick() {
      gaps.due(monotonic(), Infinity);
      tickTransmission();
    },

    start(txId, request) {
      const timed =
        request.kind === 'digital' ? { ...request, startMs: request.startMs - now() + monotonic() } : request;
      const backlogMs = current?.audio.backlogMs() ?? -Infinity;
      finish('halted');
      const audio = createStreamedTransmission(
        timed,
        {
          monotonic,
          onKey: () => emit({ type: 'ptt', txId, on: true }),
          sendAudio(samples) {
            const header = { sequence: txSequence++, timeMs: now(), rateHz: BASE_RATE_HZ };
            send({ type: 'decolinkTxAudio', ...header, data: pcmToBytes(samples) });
          },
        },
        backlogMs,
      );
      current = { txId, audio };
      tickTransmission();
    },
    pushVoice: samples => current?.audio.pushVoice(samples),
    stop: how => (how === 'drain' ? current?.audio.drain() : finish('halted')),
    abandon: () => finish('linkLost'),
    sendCat: (sequence, text) => send({ type: 'decolinkCat', sequence, timeMs: now(), text }),
  };
}
