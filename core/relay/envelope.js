import { MAX_PACKET_BYTES } from '../link/packets.js';

/*
 * A companion has one connection to the relay for all its operators, so its frames say whose they are:
 *
 *   kind (1 byte) | peer id (4 bytes, big-endian) | body
 *
 * A phone's frames are bare link packets.
 */

/**
 * @typedef {{kind: 'packet', peerId: number, packet: Uint8Array}
 *   | {kind: 'joined', peerId: number, role: PeerRole, call: string}
 *   | {kind: 'left', peerId: number}} Envelope
 * @typedef {import('../link/types.js').Role} PeerRole
 */

/** As a peer id: every operator of the station. The home uplink then carries the audio once. */
export const EVERYONE = 0;

const KINDS = /** @type {const} */ (['packet', 'joined', 'left']);
const ROLES = /** @type {const} */ (['listen', 'full', 'owner']);
const HEADER_BYTES = 5;
const MAX_CALL_BYTES = 13;

export const MAX_FRAME_BYTES = HEADER_BYTES + MAX_PACKET_BYTES;

/** @param {Envelope} envelope */
export function sealEnvelope(envelope) {
  const body = bodyOf(envelope);
  const bytes = new Uint8Array(HEADER_BYTES + body.length);
  bytes[0] = KINDS.indexOf(envelope.kind);
  new DataView(bytes.buffer).setUint32(1, envelope.peerId);
  bytes.set(body, HEADER_BYTES);
  return bytes;
}

/** @param {Envelope} envelope @returns {ArrayLike<number>} */
function bodyOf(envelope) {
  if (envelope.kind === 'packet') return envelope.packet;
  if (envelope.kind === 'left') return [];
  return [ROLES.indexOf(envelope.role), ...Array.from(envelope.call, letter => letter.charCodeAt(0))];
}

/** @param {Uint8Array} bytes @returns {Envelope | null} Null if malformed. */
export function openEnvelope(bytes) {
  if (bytes.length < HEADER_BYTES) return null;
  const kind = KINDS[bytes[0]];
  const peerId = ((bytes[1] << 24) | (bytes[2] << 16) | (bytes[3] << 8) | bytes[4]) >>> 0;
  const body = bytes.subarray(HEADER_BYTES);
  if (kind === 'packet') return { kind, peerId, packet: body };
  if (kind === 'left') return body.length === 0 ? { kind, peerId } : null;
  const role = ROLES[body[0]];
  if (kind !== 'joined' || !role || body.length > 1 + MAX_CALL_BYTES) return null;
  return { kind, peerId, role, call: String.fromCharCode(...body.subarray(1)) };
}
