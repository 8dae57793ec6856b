import { createCatRequests } from './app/catRequests.js';
import { createCompanionPeer } from './app/companionPeer.js';
import { createDecolinkPeer } from './app/decolinkPeer.js';
import { createGapTracker } from './app/gapTracker.js';
import { LinkError } from './linkError.js';
import { decodePacket, encodePacket, randomId } from './packets.js';

/** @import { ModeName } from '../modes.js' */
/** @import { FarEnd, FarEndContext } from './app/farEnd.js' */
/** @import { Packet } from './packets.js' */
/** @import { Address, DigitalSignal, LinkEvent, LinkLoss, TxRequest } from './types.js' */
/** @typedef {ReturnType<typeof createLinkClient>} LinkClient */

const AUDIO_STOPPED_MS = 3000;
/** A station that is there says something at least once a second. */
const HEARD_LATELY_MS = 1500;
/** A program that was started again has a new port. Another port is followed only once ours has been this quiet. */
const PORT_CHANGE_MS = 600;
/** Random junk can look like one packet of a format that we cannot read, but not like a stream of them. */
const FOREIGN_PACKETS = 10;
const STATS_MS = 1000;
/** After a stall of our own, packets wait in the socket, and the silence says nothing about the link. */
const STALL_MS = 400;

/**
 * The app's end of the link, over any transport that carries whole packets. It waits without limit for a first
 * source and locks to it. After `lost` it is closed: the caller makes a new one, so nothing outlives a connection.
 * Events are emitted only from `receive`, `tick` and `close`; `send` must not call back before it returns.
 *
 * @param {object} options
 * @param {() => number} options.now UTC. It may step.
 * @param {() => number} [options.monotonic] Any clock that does not step.
 * @param {(bytes: Uint8Array, to?: Address) => void} options.send `to` is the `from` that the source's packets had.
 * @param {(event: LinkEvent) => void} options.emit
 * @param {boolean} [options.lean] Send voice as lean audio, for a metered connection.
 */
export function createLinkClient({ now, monotonic = now, send, emit, lean = false }) {
  const gaps = createGapTracker();
  const cat = createCatRequests({ monotonic, send: (sequence, text) => farEnd?.sendCat(sequence, text) });
  const counts = { bytesIn: 0, bytesOut: 0, junk: 0 };
  /** @type {Map<string, string>} */
  const lastEvents = new Map();
  /** @type {LinkEvent[]} Held back so that a caller has its `txId` before any event names it. */
  const outbox = [];
  /** @type {Set<number>} Of companions that have since restarted, whose packets may still be on their way. */
  const oldNonces = new Set();
  /** @type {FarEnd | null} */
  let farEnd = null;
  /** @type {Address | undefined} */
  let source;
  /** @type {ModeName} */
  let mode = 'FT8';
  let isClosed = false;
  let txCount = 0;
  let foreignCount = 0;
  let heardMs = -Infinity;
  let audioMs = -Infinity;
  let tickedMs = monotonic();
  let statsMs = monotonic();

  /** @type {FarEndContext} */
  const context = {
    now,
    monotonic,
    lean,
    gaps,
    cat,
    session: randomId(),
    mode: () => mode,
    address: () => source?.address ?? null,
    countJunk: () => void counts.junk++,
    emit: event => void outbox.push(event),
    emitOnChange(event) {
      const text = JSON.stringify(event);
      if (lastEvents.get(event.type) !== text) outbox.push(event);
      lastEvents.set(event.type, text);
    },
    send(packet) {
      const bytes = encodePacket(packet);
      counts.bytesOut += bytes.length;
      send(bytes, source);
    },
  };

  function flush() {
    for (let event = outbox.shift(); event; event = outbox.shift()) emit(event);
  }

  function shutDown() {
    isClosed = true;
    farEnd?.abandon();
    farEnd?.release?.();
    farEnd = null;
    cat.close();
  }

  /** @param {LinkLoss} code */
  function lose(code) {
    shutDown();
    outbox.push({ type: 'lost', code });
  }

  /** @param {Address | undefined} from */
  function isOurSource(from) {
    if (!source || !from) return true;
    return from.address === source.address && (from.port === source.port || monotonic() - heardMs >= PORT_CHANGE_MS);
  }

  /** Whether the packet comes from a program that we have yet to meet. @param {Packet} packet @param {boolean} moved */
  function isNewFarEnd(packet, moved) {
    if (packet.type === 'status') return packet.nonce !== farEnd?.nonce && !oldNonces.has(packet.nonce);
    return packet.type === 'decolinkAudio' && (!farEnd || moved);
  }

  /** @param {Packet} packet @param {Address | undefined} from */
  function accept(packet, from) {
    const moved = from?.port !== source?.port;
    if (isNewFarEnd(packet, moved)) {
      if (farEnd?.nonce) oldNonces.add(farEnd.nonce);
      farEnd?.abandon();
      gaps.restart();
      lastEvents.clear();
      source = from;
      audioMs = monotonic();
      farEnd = packet.type === 'status' ? createCompanionPeer(context, packet.nonce) : createDecolinkPeer(context);
    } else if (!farEnd || moved || (packet.type === 'status' && packet.nonce !== farEnd.nonce)) return;
    heardMs = monotonic();
    if (packet.type === 'audio' || packet.type === 'decolinkAudio') audioMs = heardMs;
    farEnd.receive(packet);
  }

  /** @param {FarEnd} end @returns {LinkLoss | null} */
  function findLoss(end) {
    const quietMs = monotonic() - heardMs;
    if (end.isUnanswered()) return quietMs < PORT_CHANGE_MS ? 'noAnswer' : 'silent';
    if (monotonic() - audioMs < AUDIO_STOPPED_MS) return null;
    return quietMs < HEARD_LATELY_MS ? 'audioStopped' : 'silent';
  }

  /** @param {TxRequest} request */
  function start(request) {
    const txId = ++txCount;
    if (farEnd?.isReady()) farEnd.start(txId, request);
    else outbox.push({ type: 'txFailed', txId, code: 'linkLost' });
    return txId;
  }

  return {
    /** @param {Uint8Array} bytes @param {Address} [from] Left out where the transport has one far end. */
    receive(bytes, from) {
      if (isClosed) return;
      counts.bytesIn += bytes.length;
      const packet = isOurSource(from) ? decodePacket(bytes) : null;
      if (!packet) counts.junk++;
      else if (packet.type === 'compressed' || packet.type === 'otherVersion') {
        counts.junk++;
        if (++foreignCount >= FOREIGN_PACKETS) lose(packet.type === 'compressed' ? 'compressed' : 'version');
      } else {
        foreignCount = 0;
        accept(packet, from);
      }
      flush();
    },

    /** To be called about every 50 ms. It keeps the lease alive, so the radio drops when the calls stop. */
    tick() {
      const nowMs = monotonic();
      const stalled = nowMs - tickedMs > STALL_MS;
      tickedMs = nowMs;
      const loss = farEnd && !stalled ? findLoss(farEnd) : null;
      if (loss) lose(loss);
      farEnd?.tick();
      cat.tick(farEnd?.delayMs() ?? null);
      if (!isClosed && nowMs - statsMs >= STATS_MS) {
        statsMs = nowMs;
        const stats = { delayMs: farEnd?.delayMs() ?? null, lossPercent: gaps.lossPercent(), ...counts };
        outbox.push({ type: 'stats', stats });
      }
      flush();
    },

    /**
     * Each of these three ends any earlier transmission, and returns the id that its events carry. PTT stays on between
     * two digital signals of one slot.
     */
    transmit: (/** @type {DigitalSignal} */ signal) => start({ ...signal, kind: 'digital' }),
    tune: (/** @type {{ offsetHz: number, gain: number }} */ tone) => start({ ...tone, kind: 'tune' }),
    startVoice: (/** @type {{ gain: number }} */ { gain }) => start({ kind: 'voice', gain }),

    /** @param {Int16Array} samples From the microphone, at 12 kHz. */
    pushVoice: samples => farEnd?.pushVoice(samples),
    /** Lets the last words play, and unkeys. */
    endVoice: () => farEnd?.stop('drain'),
    halt: () => farEnd?.stop('halt'),

    /**
     * Sends one rigctld command. Rejects with a LinkError after 2 s without an answer.
     * @param {string} line @returns {Promise<string>} The reply's lines, each ended by LF.
     */
    cat: line => (farEnd?.isReady() ? cat.ask(line) : Promise.reject(new LinkError('linkLost'))),

    /** A simulated band follows the app's mode. @param {ModeName} name */
    setMode(name) {
      if (name === mode) return;
      mode = name;
      farEnd?.modeChanged?.();
    },

    /** Takes the rig from whoever holds it. The station obeys only its owner. */
    takeOver: () => farEnd?.takeOver?.(),
    release: () => farEnd?.release?.(),

    /** Halts and gives up the rig. Call it before closing the transport. */
    close() {
      shutDown();
      flush();
    },
  };
}
