import { BASE_RATE_HZ } from '../../modes.js';
import { createAudioEncoder } from '../audioCoding.js';
import { isSameSlot } from '../sameSlot.js';
import { LEASE_MS, RENEW_MS } from '../timing.js';

/** @import { OutgoingPacket, Packet } from '../packets.js' */
/** @import { LinkEvent, TxEnding, TxRequest } from '../types.js' */

/** Ticks come every 50 ms or so; renewing on the one just short of the interval keeps the promised rate. */
const RENEW_DUE_MS = RENEW_MS - 25;
/**
 * Datagrams are renewed on every tick. A locked phone's Wi-Fi holds packets back by 300 ms each way, which leaves so
 * little of the lease that at the promised rate one or two lost packets would end a transmission.
 */
const LOSSY_RENEW_DUE_MS = 25;
const RETRY_MS = 75;
/** The first answer needs a whole round trip, so it gets a little longer than the lease. */
const FIRST_ANSWER_MS = 900;

/**
 * @typedef {object} Attempt
 * @property {TxRequest} request
 * @property {null | 'halt' | 'drain'} stopping
 * @property {boolean} accepted
 * @property {boolean} keyed
 * @property {number} sentMs
 * @property {number} answerDueMs
 * @property {number} voiceSamples
 * @property {ReturnType<typeof createAudioEncoder>} encoder
 */

/** The event that closes a transmission. @param {number} txId @param {TxEnding} ending @returns {LinkEvent} */
export const endingEvent = (txId, ending) =>
  ending === 'done' || ending === 'halted' || ending === 'timeLimit'
    ? { type: 'ptt', txId, on: false, reason: ending }
    : { type: 'txFailed', txId, code: ending };

/**
 * The app's half of the lease: asks until the station answers, renews, and halts until the station confirms.
 * @param {object} options
 * @param {() => number} options.monotonic
 * @param {() => { nonce: number, session: number }} options.proof
 * @param {(packet: OutgoingPacket) => void} options.send
 * @param {(event: LinkEvent) => void} options.emit
 * @param {boolean} options.lean The transport is metered, and loses nothing.
 */
export function createLeasedTransmissions({ monotonic, proof, send, emit, lean }) {
  /** @type {Map<number, Attempt>} All but the latest are stopping. */
  const attempts = new Map();
  const coding = lean ? 'lean' : 'pcm';
  const renewDueMs = lean ? RENEW_DUE_MS : LOSSY_RENEW_DUE_MS;

  /** @param {number} txId @param {Attempt} attempt */
  function speak(txId, attempt) {
    const names = { ...proof(), txId };
    const { kind, ...details } = attempt.request;
    attempt.sentMs = monotonic();
    if (attempt.stopping) send({ type: 'halt', ...names, drain: attempt.stopping === 'drain' });
    else if (attempt.accepted) send({ type: 'renew', ...names });
    else send(/** @type {OutgoingPacket} */ ({ type: kind, ...names, ...details }));
  }

  /** @param {number} txId @param {TxEnding} ending */
  function finish(txId, ending) {
    if (attempts.delete(txId)) emit(endingEvent(txId, ending));
  }

  /** @param {'halt' | 'drain'} how */
  function stop(how) {
    for (const [txId, attempt] of attempts) {
      if (attempt.stopping === 'halt' || (how === 'drain' && attempt.request.kind !== 'voice')) continue;
      attempt.stopping = how;
      speak(txId, attempt);
    }
  }

  return {
    /** @param {number} txId @param {TxRequest} request With times on the station's clock. */
    start(txId, request) {
      // The station lets the new signal take over, and a halt that names it ends either.
      for (const [id, old] of attempts) if (!old.stopping && isSameSlot(old.request, request)) finish(id, 'halted');
      stop('halt');
      /** @type {Attempt} */
      const attempt = {
        request,
        stopping: null,
        accepted: false,
        keyed: false,
        sentMs: -Infinity,
        answerDueMs: monotonic() + FIRST_ANSWER_MS,
        voiceSamples: 0,
        encoder: createAudioEncoder(coding),
      };
      attempts.set(txId, attempt);
      speak(txId, attempt);
    },

    /** @param {Int16Array} samples */
    pushVoice(samples) {
      for (const [txId, attempt] of attempts) {
        if (attempt.request.kind !== 'voice' || attempt.stopping) continue;
        const chunk = { streamId: txId, firstSample: attempt.voiceSamples, rateHz: BASE_RATE_HZ, samples };
        attempt.voiceSamples += samples.length;
        for (const { firstSample, rateHz, payload } of attempt.encoder.push({ ...chunk, captureMs: 0 })) {
          send({ type: 'voiceAudio', ...proof(), txId, rateHz, firstSample, coding, data: payload });
        }
      }
    },

    stop,

    /** @param {Packet<'txState'>} state */
    onState({ txId, keyed, ending }) {
      const attempt = attempts.get(txId);
      if (!attempt) return;
      if (ending) return finish(txId, ending);
      attempt.accepted = true;
      attempt.answerDueMs = monotonic() + LEASE_MS;
      if (keyed && !attempt.keyed) {
        attempt.keyed = true;
        emit({ type: 'ptt', txId, on: true });
      }
    },

    isUnanswered: () => [...attempts.values()].some(attempt => monotonic() >= attempt.answerDueMs),

    tick() {
      for (const [txId, attempt] of attempts) {
        // An app that wakes from sleep must not ask for what it wanted before.
        if (monotonic() >= attempt.answerDueMs) continue;
        const intervalMs = attempt.accepted && !attempt.stopping ? renewDueMs : Math.min(renewDueMs, RETRY_MS);
        if (monotonic() - attempt.sentMs >= intervalMs) speak(txId, attempt);
      }
    },

    abandon() {
      for (const txId of [...attempts.keys()]) {
        send({ type: 'halt', ...proof(), txId, drain: false });
        finish(txId, 'linkLost');
      }
    },
  };
}
