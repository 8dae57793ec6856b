import { answerRigctld } from '../../cat/rigctldServer.js';
import { decodeAudio } from '../audioCoding.js';
import { LEASE_MS } from '../timing.js';

/** @import { ServedRig } from '../../cat/rigctldServer.js' */
/** @import { ModeName } from '../../modes.js' */
/** @import { OutgoingPacket, Packet } from '../packets.js' */
/** @import { Output, TxEnding, TxRequest } from '../types.js' */
/** @import { Desk, Operator } from './desk.js' */
/** @import { Transmission } from './transmitter.js' */

/** Time in transit beyond this comes off the lease, so that no queue on the way can stretch it past one second. */
const TRANSIT_MS = 150;
const KEPT_TRANSMISSIONS = 4;
const MAX_CAT_IN_FLIGHT = 8;
/** Less than this is the wobble of the app's measurement, and no change of its clock. */
const UTC_STEP_MS = 100;

/** @param {Packet<'digital' | 'tune' | 'voice'>} packet @returns {TxRequest} */
function requestOf(packet) {
  const { gain } = packet;
  if (packet.type === 'voice') return { kind: 'voice', gain };
  if (packet.type === 'tune') return { kind: 'tune', gain, offsetHz: packet.offsetHz };
  const { mode, offsetHz, startMs } = packet;
  return { kind: 'digital', gain, mode, offsetHz, startMs, tones: new Uint8Array(packet.tones) };
}

/**
 * The station's dealings with one run of an app. Its packets may be lost, repeated or reordered; ids only ever go
 * up, so none of that can start a transmission twice or bring one back.
 * @param {object} options
 * @param {number} options.session
 * @param {Operator} options.operator
 * @param {Desk} options.desk
 * @param {ServedRig} options.rig Guarded for this operator.
 * @param {Output} options.output
 * @param {() => number} options.now
 * @param {(packet: OutgoingPacket) => void} options.send
 * @param {(mode: ModeName) => void} options.onMode
 * @param {(aheadMs: number) => void} options.onUtc
 */
export function createSession({ session, operator, desk, rig, output, now, send, onMode, onUtc }) {
  const { transmitter } = desk;
  /** @type {Map<number, Transmission | TxEnding>} The latest few, by id. */
  const transmissions = new Map();
  let highestTxId = 0;
  /** @type {{ sequence: number, reply: string | null }} */
  let latestCat = { sequence: 0, reply: null };
  let catInFlight = 0;
  let highestPing = 0;
  /** @type {ModeName | null} */
  let mode = null;
  let utcAheadMs = Infinity;

  /** @param {{ timeMs: number }} packet */
  const leaseOf = ({ timeMs }) => Math.min(now(), timeMs + TRANSIT_MS) + LEASE_MS;
  const isStale = (/** @type {{ timeMs: number }} */ packet) => leaseOf(packet) <= now();
  const isInCharge = () => (desk.holder() ?? operator) === operator;

  /** @param {number} txId @param {Transmission | TxEnding} [known] */
  function sendState(txId, known = transmissions.get(txId) ?? 'halted') {
    const isOver = typeof known === 'string' || known.phase === 'over';
    const ending = typeof known === 'string' ? known : isOver ? known.ending : null;
    send({ type: 'txState', session, txId, keyed: typeof known !== 'string' && known.phase === 'keyed', ending });
  }

  /** @param {number} txId @param {Transmission | TxEnding} outcome */
  function remember(txId, outcome) {
    highestTxId = txId;
    transmissions.set(txId, outcome);
    if (transmissions.size > KEPT_TRANSMISSIONS) transmissions.delete(Math.min(...transmissions.keys()));
  }

  /** @param {Packet<'digital' | 'tune' | 'voice' | 'renew'>} packet */
  function onRequest(packet) {
    const { txId } = packet;
    const leaseMs = leaseOf(packet);
    const known = transmissions.get(txId);
    if (typeof known === 'object') transmitter.renew(known, leaseMs);
    else if (txId > highestTxId) {
      if (packet.type === 'renew' || isStale(packet)) return;
      const onChange = (/** @type {Transmission} */ transmission) => sendState(txId, transmission);
      remember(txId, desk.transmit(operator, { request: requestOf(packet), leaseMs, onChange }));
    }
    sendState(txId);
  }

  /** @param {Packet<'halt'>} halt */
  function onHalt({ txId, drain }) {
    const isNamed = [...transmissions].some(([id, known]) => id <= txId && known === transmitter.current());
    if (isNamed && drain) transmitter.drain();
    else if (isNamed) transmitter.end('halted');
    if (txId > highestTxId) remember(txId, 'halted');
    sendState(txId);
  }

  /** @param {Packet<'voiceAudio'>} packet */
  function onVoice(packet) {
    const current = transmitter.current();
    if (current?.request.kind !== 'voice' || transmissions.get(packet.txId) !== current) return;
    const samples = current.phase === 'waiting' ? null : decodeAudio(packet);
    const { firstSample, rateHz } = packet;
    if (samples) output.playVoice({ samples, firstSample, rateHz, gain: current.request.gain });
  }

  /** @param {Packet<'cat'>} packet */
  async function onCat({ sequence, timeMs, text }) {
    const answer = (/** @type {string} */ reply) => send({ type: 'catReply', sequence, session, text: reply });
    if (sequence === latestCat.sequence && latestCat.reply) return answer(latestCat.reply);
    if (sequence <= latestCat.sequence || isStale({ timeMs }) || catInFlight >= MAX_CAT_IN_FLIGHT) return;
    const request = (latestCat = { sequence, reply: /** @type {string | null} */ (null) });
    catInFlight++;
    request.reply = await answerRigctld(rig, text);
    catInFlight--;
    answer(request.reply);
  }

  /** @param {Packet<'ping'>} ping */
  function onPing(ping) {
    send({ type: 'pong', sequence: ping.sequence, session });
    if (ping.sequence <= highestPing) return;
    highestPing = ping.sequence;
    if (ping.mode === mode || !isInCharge()) return;
    mode = ping.mode;
    onMode(mode);
  }

  /** Only a change is passed on, so that two apps which disagree do not pull the band to and fro. @param {Packet<'utc'>} packet */
  function onUtcTold({ utcMs, timeMs }) {
    const isFresh = Math.abs(timeMs - now()) < LEASE_MS;
    if (!isFresh || !isInCharge() || Math.abs(utcMs - timeMs - utcAheadMs) < UTC_STEP_MS) return;
    utcAheadMs = utcMs - timeMs;
    onUtc(utcAheadMs);
  }

  return {
    /** @param {Packet} packet */
    receive(packet) {
      switch (packet.type) {
        case 'ping':
          return onPing(packet);
        case 'utc':
          return onUtcTold(packet);
        case 'digital':
        case 'tune':
        case 'voice':
        case 'renew':
          return onRequest(packet);
        case 'halt':
          return onHalt(packet);
        case 'voiceAudio':
          return onVoice(packet);
        case 'cat':
          return void onCat(packet);
        case 'takeOver':
          return isStale(packet) ? undefined : desk.takeOver(operator);
        case 'release': {
          // An app's parting words must not end what its successor at the same address has begun.
          const current = transmitter.current();
          return !current || [...transmissions.values()].includes(current) ? desk.release(operator) : undefined;
        }
      }
    },
  };
}
