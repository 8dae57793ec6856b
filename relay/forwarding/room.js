import { classifyPacket, decodePacket } from '../../core/link/packets.js';
import { EVERYONE, openEnvelope, sealEnvelope } from '../../core/relay/envelope.js';
import { trackAirTime } from './airTime.js';
import { guardSocket, hangUp } from './connection.js';

/** @import { WebSocket } from 'ws' */
/** @import { Role } from '../../core/link/types.js' */
/** @import { Transmission } from '../store/transmissions.js' */
/** @import { Connection } from './connection.js' */
/** @typedef {{secret: string, token: import('../store/tokens.js').Token, stationId: string, role: Role}} Pass */
/** @typedef {{pass: Pass, connection: Connection}} Member */
/** @typedef {Member & {sinceMs: number, airTime: ReturnType<typeof trackAirTime>, onlyTookOver: boolean}} Operator */
/** @typedef {ReturnType<typeof openRoom>} Room */

const MAX_OPERATORS = 32;
const MAX_PER_ACCOUNT = 4;

/** An operator's queue holds ten seconds of audio. A listener only pings, and a speaker adds lean voice. */
const LISTENER_LIMITS = { bytesPerSec: 4000, maxQueuedBytes: 64_000 };
const SPEAKER_LIMITS = { bytesPerSec: 32_000, maxQueuedBytes: 64_000 };
/** Its audio counts once for each operator, and its queue outlasts the largest burst that an operator may send. */
const COMPANION_LIMITS = { bytesPerSec: 1_000_000, maxQueuedBytes: 1_000_000 };

/**
 * One station on the air: its companion and the operators connected to it. It ends when the companion goes.
 * Who holds the rig is for the companion to say, since it also serves its LAN.
 * @param {WebSocket} socket The companion's.
 * @param {Pass} pass
 * @param {object} options
 * @param {() => number} options.now
 * @param {() => number} options.monotonic
 * @param {(transmission: Transmission) => void} options.record Called again whenever its end moves.
 * @param {() => void} options.onEnd
 */
export function openRoom(socket, pass, { now, monotonic, record, onEnd }) {
  /** @type {Map<number, Operator>} */
  const operators = new Map();
  let lastPeerId = EVERYONE;

  const companion = guardSocket(socket, {
    ...COMPANION_LIMITS,
    monotonic,
    onFrame: fromCompanion,
    onEnd() {
      onEnd();
      for (const operator of operators.values()) operator.connection.close('stationOffline');
    },
  });

  /** @param {Uint8Array} frame */
  function fromCompanion(frame) {
    const envelope = openEnvelope(frame);
    const facts = envelope?.kind === 'packet' ? classifyPacket(envelope.packet) : null;
    if (envelope?.kind !== 'packet' || facts?.sender !== 'station') return companion.close('malformed');
    if (envelope.peerId === EVERYONE) {
      companion.spend(frame.length * operators.size);
      for (const operator of operators.values()) operator.connection.send(envelope.packet);
      return;
    }
    const operator = operators.get(envelope.peerId);
    if (operator) noteAirTime(operator, envelope.packet, facts.transmitting);
    operator?.connection.send(envelope.packet);
  }

  /** @param {number} peerId @param {Operator} operator @param {Uint8Array} packet */
  function fromOperator(peerId, operator, packet) {
    const facts = classifyPacket(packet);
    if (facts?.sender !== 'app') return operator.connection.close('malformed');
    if (facts.needsControl && operator.pass.role === 'listen') return;
    if (facts.needsControl) operator.onlyTookOver = decodePacket(packet)?.type === 'takeOver';
    companion.send(sealEnvelope({ kind: 'packet', peerId, packet }));
  }

  /**
   * The record follows what the station reports, not what the operator asks for.
   * @param {Operator} operator @param {Uint8Array} bytes @param {string | null} [transmitting] Known from a status.
   */
  function noteAirTime({ airTime, onlyTookOver }, bytes, transmitting) {
    const wasOnAir = airTime.isOnAir();
    // Just after a take-over, what is on the air is the tail of the last holder's signal.
    if (!wasOnAir && (!transmitting || onlyTookOver)) return;
    const packet = /** @type {import('../../core/link/packets.js').Packet} */ (decodePacket(bytes));
    if (packet.type === 'status') airTime.report(Boolean(transmitting), packet.timeMs);
    else if (packet.type === 'txState' && packet.keyed) airTime.report(true, packet.timeMs);
  }

  /** @param {Pass} newcomer */
  function hasRoomFor({ token, role }) {
    const sameAccount = [...operators.values()].filter(other => other.pass.token.account.id === token.account.id);
    return sameAccount.length < MAX_PER_ACCOUNT && (operators.size < MAX_OPERATORS || role === 'owner');
  }

  return {
    /** @param {WebSocket} operatorSocket @param {Pass} operatorPass */
    join(operatorSocket, operatorPass) {
      const { token, role } = operatorPass;
      // A phone that changed networks leaves a dead connection behind, which may still hold the rig.
      for (const other of operators.values()) if (other.pass.token.id === token.id) other.connection.close('replaced');
      if (!hasRoomFor(operatorPass)) return hangUp(operatorSocket, 'stationFull');

      const peerId = ++lastPeerId;
      /** @type {Operator} */
      const operator = {
        pass: operatorPass,
        sinceMs: now(),
        airTime: trackAirTime({ stationId: pass.stationId, call: token.account.call }, { now, record }),
        onlyTookOver: false,
        connection: guardSocket(operatorSocket, {
          ...(role === 'listen' ? LISTENER_LIMITS : SPEAKER_LIMITS),
          monotonic,
          onFrame: packet => fromOperator(peerId, operator, packet),
          onEnd() {
            operators.delete(peerId);
            operator.airTime.cut();
            companion.send(sealEnvelope({ kind: 'left', peerId }));
          },
        }),
      };
      operators.set(peerId, operator);
      companion.send(sealEnvelope({ kind: 'joined', peerId, role, call: token.account.call }));
    },

    companion: /** @type {Member} */ ({ pass, connection: companion }),
    operators: () => [...operators.values()],
  };
}
