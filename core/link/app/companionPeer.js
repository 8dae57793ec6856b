import { decodeAudio } from '../audioCoding.js';
import { createLeasedTransmissions } from './leasedTransmissions.js';
import { createStationClock } from './stationClock.js';

/** @import { OutgoingPacket, Packet } from '../packets.js' */
/** @import { FarEnd, FarEndContext } from './farEnd.js' */

/** Pings come quickly until the clock difference rests on this many. */
const FIRST_TRIPS = 8;
const QUICK_PING_MS = 200;
const PING_MS = 1000;
const NO_ANSWER_MS = 6000;
/** A simulated band opens with as much as a whole slot at once. */
const MAX_HELD_PACKETS = 500;
/** Audio stamped further ahead shows that our clock stood still while the phone slept. It waits for the next pong. */
const MAX_LEAD_MS = 2000;
/** Taking and releasing the rig are not acknowledged, so each is said a few times. */
const REPEATS = 3;

/**
 * The conversation with one run of our own companion.
 * @param {FarEndContext} context @param {number} nonce
 * @returns {FarEnd}
 */
export function createCompanionPeer(context, nonce) {
  const { now, monotonic, emit, emitOnChange, gaps, cat, session, lean } = context;
  const clock = createStationClock();
  const proof = () => ({ nonce, session });
  const utcAheadMs = () => now() - monotonic() - clock.aheadMs();
  /** Stamped with the station's own time, so that it can tell a packet which sat in a queue. */
  const send = (/** @type {OutgoingPacket} */ packet) =>
    context.send({ ...packet, timeMs: Math.max(0, monotonic() + clock.aheadMs()) });
  const transmissions = createLeasedTransmissions({ monotonic, proof, send, emit, lean });

  /** @type {Map<number, number>} When each unanswered ping left. */
  const pings = new Map();
  let pingCount = 0;
  let pingedMs = -Infinity;
  let answeredMs = monotonic();
  /** @type {Packet<'status'> | null} */
  let status = null;
  /** @type {Packet<'audio'>[]} Audio cannot be placed in time before the first pong. */
  let held = [];

  function ping() {
    pingedMs = monotonic();
    pings.set(++pingCount, pingedMs);
    pings.delete(pingCount - 30);
    send({ type: 'ping', sequence: pingCount, ...proof(), mode: context.mode() });
    if (status?.live === false && clock.tripCount()) send({ type: 'utc', ...proof(), utcMs: now() });
  }

  /** @param {Packet<'audio'>} packet */
  function deliver({ streamId, firstSample, rateHz, timeMs, coding, data }) {
    const samples = decodeAudio({ coding, rateHz, data });
    if (!samples) return context.countJunk();
    const captureMs = timeMs + utcAheadMs();
    emit({ type: 'audio', chunk: { streamId, firstSample, rateHz, samples, captureMs, exact: true } });
  }

  function reportStatus() {
    if (!status || !clock.tripCount()) return;
    const { live, radio, call, grid, dialHz, radioMode, onAir, holder, holderCall } = status;
    const hasRadio = radio !== 'none';
    const address = context.address();
    emitOnChange({ type: 'source', source: { kind: 'companion', live, hasRadio, call, grid, address } });
    if (hasRadio) {
      const rig = { online: radio === 'online', dialHz: dialHz || null, mode: radioMode, onAir: onAir !== null };
      emitOnChange({ type: 'rig', rig });
    }
    emitOnChange({ type: 'holder', holder: holder === 'nobody' ? null : { call: holderCall, isMe: holder === 'you' } });
  }

  /** @param {Packet<'pong'>} pong */
  function onPong({ sequence, timeMs }) {
    const sentMs = pings.get(sequence);
    if (sentMs === undefined) return;
    pings.delete(sequence);
    answeredMs = monotonic();
    clock.add({ sentMs, stationMs: timeMs, receivedMs: answeredMs });
    if (clock.tripCount() > 1) return;
    reportStatus();
    held.splice(0).forEach(deliver);
  }

  /** @param {'takeOver' | 'release'} type */
  function insist(type) {
    for (let count = 0; count < REPEATS; count++) send({ type, ...proof() });
  }

  return {
    nonce,
    isReady: () => clock.tripCount() > 0,
    delayMs: clock.delayMs,

    receive(packet) {
      if (packet.type === 'audio') {
        if (!gaps.heard(packet.sequence, monotonic())) return;
        const isFromTheFuture = packet.timeMs - clock.aheadMs() > monotonic() + MAX_LEAD_MS;
        if (clock.tripCount() && !isFromTheFuture) deliver(packet);
        else held = [...held.slice(1 - MAX_HELD_PACKETS), { ...packet, data: new Uint8Array(packet.data) }];
      } else if (packet.type === 'status') {
        if (status && packet.sequence <= status.sequence) return;
        status = packet;
        if (!pingCount) ping();
        reportStatus();
      } else if ('session' in packet && packet.session === session) {
        if (packet.type === 'pong') onPong(packet);
        else if (packet.type === 'txState') transmissions.onState(packet);
        else if (packet.type === 'catReply') cat.answer(packet.sequence, packet.text);
      }
    },

    isUnanswered: () => transmissions.isUnanswered() || monotonic() - answeredMs > NO_ANSWER_MS,

    tick() {
      transmissions.tick();
      if (monotonic() - pingedMs >= (clock.tripCount() < FIRST_TRIPS ? QUICK_PING_MS : PING_MS)) ping();
      const sequences = gaps.due(monotonic(), (clock.delayMs() ?? 0) + 100);
      if (sequences.length && status?.resends) send({ type: 'resend', ...proof(), sequences });
    },

    start(txId, request) {
      const timed = request.kind === 'digital' ? { ...request, startMs: request.startMs - utcAheadMs() } : request;
      transmissions.start(txId, timed);
    },
    pushVoice: transmissions.pushVoice,
    stop: transmissions.stop,
    abandon: transmissions.abandon,
    sendCat: (sequence, text) => send({ type: 'cat', sequence, ...proof(), text }),
    modeChanged: ping,
    takeOver: () => insist('takeOver'),
    release: () => insist('release'),
  };
}
