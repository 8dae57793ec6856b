import { flag, fraction, oneOf, rest, restSequences, restText, shortText, unsigned } from './fields.js';

/** @import { Field } from './fields.js' */
/** @import { TxKind } from './types.js' */

/** The UDP port on which the app listens. */
export const DEFAULT_LAN_PORT = 5555;
export const MAX_PACKET_BYTES = 8192;
const HEADER_BYTES = 22;
const MAGIC = 0x48464757; // "HFGW"
const DECOLINK_VERSION = 2;
const LINK_VERSION = 3;
const FIRST_OWN_TYPE = 16;
const NO_AUDIO_RATE_HZ = 48000;

const [u8, u16, u32, u48, u64] = [1, 2, 4, 6, 8].map(unsigned);
// The order of each list is part of the format.
const mode = oneOf(['FT8', 'FT4', 'FT2']);
const coding = oneOf(['pcm', 'lean']);
// prettier-ignore
const ending = oneOf([
  null, 'done', 'halted', 'timeLimit', 'listenOnly', 'rigHeld', 'takenOver', 'tooLate', 'badRequest', 'leaseExpired',
  'radioLost', 'keyFailed', 'unkeyFailed', 'soundCard', 'stationClosed', 'linkLost',
]);

/** `nonce` shows that the sender hears this station now; `session` tells one run of the app from the next. */
const PROOF = { nonce: u32, session: u32 };
const TX = { ...PROOF, txId: u32 };

/** docs/link.md explains each packet. */
const LAYOUTS = {
  decolinkAudio: { code: 0, fields: { data: rest } },
  decolinkCat: { code: 5, fields: { text: restText } },
  decolinkCatReply: { code: 6, fields: { text: restText } },
  decolinkTxAudio: { code: 7, fields: { data: rest } },

  audio: { code: 16, fields: { streamId: u32, firstSample: u48, coding, data: rest } },
  status: {
    code: 17,
    fields: {
      nonce: u32,
      live: flag,
      radio: oneOf(['none', 'online', 'offline']),
      dialHz: u48,
      onAir: oneOf([null, 'digital', 'tune', 'voice', 'cat']),
      holder: oneOf(['nobody', 'you', 'other']),
      resends: flag,
      radioMode: shortText,
      holderCall: shortText,
      call: shortText,
      grid: shortText,
    },
  },
  pong: { code: 18, fields: { session: u32 } },
  txState: { code: 19, fields: { session: u32, txId: u32, keyed: flag, ending } },
  catReply: { code: 20, fields: { session: u32, text: restText } },

  ping: { code: 32, fields: { ...PROOF, mode } },
  resend: { code: 33, fields: { ...PROOF, sequences: restSequences } },
  utc: { code: 34, fields: { ...PROOF, utcMs: u48 } },

  digital: { code: 48, fields: { ...TX, gain: fraction, offsetHz: u16, startMs: u64, mode, tones: rest } },
  tune: { code: 49, fields: { ...TX, gain: fraction, offsetHz: u16 } },
  voice: { code: 50, fields: { ...TX, gain: fraction } },
  voiceAudio: { code: 51, fields: { ...TX, firstSample: u32, coding, data: rest } },
  renew: { code: 52, fields: TX },
  halt: { code: 53, fields: { ...TX, drain: flag } },
  cat: { code: 54, fields: { ...PROOF, text: restText } },
  takeOver: { code: 55, fields: PROOF },
  release: { code: 56, fields: PROOF },
};
const FIRST_APP_TYPE = LAYOUTS.ping.code;
const FIRST_CONTROL_TYPE = LAYOUTS.digital.code;

/** @typedef {keyof typeof LAYOUTS} PacketType */
/** @typedef {{ sequence: number, timeMs: number, rateHz: number }} Header */
/** @template F @typedef {{ [K in keyof F]: F[K] extends Field<infer T> ? T : never }} Values */
/** @template {PacketType} T @typedef {T extends T ? { type: T } & Values<(typeof LAYOUTS)[T]['fields']> : never} Body */
/** @template {PacketType} [T=PacketType] @typedef {Body<T> & Header} Packet */
/** @typedef {Body<PacketType> & Partial<Header>} OutgoingPacket */
/** @typedef {{ type: 'compressed' } | { type: 'otherVersion' }} ForeignPacket A relative that we cannot read. */

const ROWS = Object.entries(LAYOUTS).map(([type, { code, fields }]) => ({
  type,
  code,
  fields: /** @type {[string, Field<unknown>][]} */ (Object.entries(fields)),
}));
const ROW_BY_TYPE = Object.fromEntries(ROWS.map(row => [row.type, row]));
const ROW_BY_CODE = new Map(ROWS.map(row => [row.code, row]));

/** For the 32-bit fields that tell one stream or session from the next. */
export const randomId = () => Math.floor(Math.random() * 2 ** 32);

/** @param {OutgoingPacket} packet @returns {Uint8Array} */
export function encodePacket(packet) {
  const { code, fields } = ROW_BY_TYPE[packet.type];
  const values = /** @type {Record<string, unknown>} */ (packet);
  const size = fields.reduce((sum, [name, field]) => sum + field.size(values[name]), HEADER_BYTES);
  const cursor = { bytes: new Uint8Array(size), at: 0 };
  u32.write(cursor, MAGIC);
  u8.write(cursor, code < FIRST_OWN_TYPE ? DECOLINK_VERSION : LINK_VERSION);
  u8.write(cursor, code);
  u32.write(cursor, packet.sequence ?? 0);
  u64.write(cursor, packet.timeMs ?? 0);
  u32.write(cursor, packet.rateHz ?? NO_AUDIO_RATE_HZ);
  for (const [name, field] of fields) field.write(cursor, values[name]);
  return cursor.bytes;
}

/** @param {Uint8Array} bytes @returns {Packet | ForeignPacket | null} Null for anything malformed. */
export function decodePacket(bytes) {
  if (bytes[0] === 0x44 && bytes[1] === 0x30 && bytes.length >= 10) return { type: 'compressed' };
  if (bytes.length < HEADER_BYTES || bytes.length > MAX_PACKET_BYTES) return null;
  const cursor = { bytes, at: 0 };
  if (u32.read(cursor) !== MAGIC) return null;
  const version = u8.read(cursor);
  const code = u8.read(cursor);
  if (code >= FIRST_OWN_TYPE && version > LINK_VERSION) return { type: 'otherVersion' };
  const known = code < FIRST_OWN_TYPE ? version === 1 || version === DECOLINK_VERSION : version === LINK_VERSION;
  const row = ROW_BY_CODE.get(code);
  if (!known || !row) return null;

  /** @type {Record<string, unknown>} */
  const packet = { type: row.type, sequence: u32.read(cursor), timeMs: u64.read(cursor), rateHz: u32.read(cursor) };
  try {
    for (const [name, field] of row.fields) packet[name] = field.read(cursor);
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
  return /** @type {Packet} */ (packet);
}

/** Whether a packet keys or tunes, and so is refused to a listener. @param {PacketType} type */
const needsControl = type => LAYOUTS[type].code >= FIRST_CONTROL_TYPE;

/**
 * What a relay needs to know about a packet that it forwards.
 * @param {Uint8Array} bytes
 * @returns {{ sender: 'app' | 'station', needsControl: boolean, transmitting?: TxKind | null } | null}
 *   Null for anything but our own, well-formed packets. `transmitting` is there on a status packet, and says what the
 *   peer that it is addressed to has on the air. A status goes out at every change.
 */
export function classifyPacket(bytes) {
  const packet = decodePacket(bytes);
  if (!packet || packet.type === 'compressed' || packet.type === 'otherVersion') return null;
  const { code } = LAYOUTS[packet.type];
  if (code < FIRST_OWN_TYPE) return null;
  return {
    sender: code < FIRST_APP_TYPE ? 'station' : 'app',
    needsControl: needsControl(packet.type),
    ...(packet.type === 'status' && { transmitting: packet.holder === 'you' ? packet.onAir : null }),
  };
}
