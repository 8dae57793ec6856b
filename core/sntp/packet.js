export const NTP_PORT = 123;

const PACKET_BYTES = 48;
const VERSION_4_CLIENT = 0x23;
const SERVER_MODE = 4;
const UNSYNCHRONISED = 3;
const AT = { rootDelay: 4, rootDispersion: 8, kissCode: 12, originate: 24, receive: 32, transmit: 40 };
const SECONDS_1900_TO_1970 = 2208988800;
const ONE_SECOND_16_16 = 0x10000;
const MAX_DELAY_MS = 1000;
const ROUNDING_MS = 5;

/**
 * `denied` and `rate` are the server's kiss-o'-death: stop asking, and ask less often.
 * @typedef {'denied' | 'rate' | 'unsynchronised' | 'slow'} SntpProblem
 * @typedef {{offsetMs: number, delayMs: number, problem?: undefined} | {problem: SntpProblem}} SntpResult
 *   True time is our clock plus `offsetMs`, give or take half of `delayMs`.
 */

/**
 * The transmit field is random: the server only echoes it, and so learns nothing about our clock.
 * @param {() => number} random From 0 up to 1.
 */
export function buildRequest(random) {
  const request = new Uint8Array(PACKET_BYTES);
  request[0] = VERSION_4_CLIENT;
  for (let index = AT.transmit; index < PACKET_BYTES; index++) request[index] = random() * 256;
  return request;
}

/** The seconds wrap in 2036; a clear top bit means after that. @param {DataView} view @param {number} at */
function readTimeMs(view, at) {
  const seconds = view.getUint32(at);
  const era = seconds < 2 ** 31 ? 2 ** 32 : 0;
  return (seconds + era - SECONDS_1900_TO_1970 + view.getUint32(at + 4) / 2 ** 32) * 1000;
}

/** @param {Uint8Array} reply @param {Uint8Array} request */
function answers(reply, request) {
  const version = (reply[0] >> 3) & 7;
  return (
    reply.length >= PACKET_BYTES &&
    (reply[0] & 7) === SERVER_MODE &&
    (version === 3 || version === 4) &&
    request.subarray(AT.transmit).every((byte, index) => reply[AT.originate + index] === byte)
  );
}

/**
 * @param {Uint8Array} reply
 * @param {{request: Uint8Array, sentMs: number, arrivedMs: number}} exchange Times on our clock.
 * @returns {SntpResult | null} Null for a packet that is no answer to `request`: keep waiting.
 */
export function readReply(reply, { request, sentMs, arrivedMs }) {
  if (!answers(reply, request)) return null;
  const view = new DataView(reply.buffer, reply.byteOffset, PACKET_BYTES);
  const stratum = reply[1];
  if (stratum === 0) {
    const kiss = String.fromCharCode(...reply.subarray(AT.kissCode, AT.kissCode + 4));
    if (kiss === 'DENY' || kiss === 'RSTR') return { problem: 'denied' };
    if (kiss === 'RATE') return { problem: 'rate' };
  }
  const knowsTheTime =
    stratum >= 1 &&
    stratum <= 15 &&
    reply[0] >> 6 !== UNSYNCHRONISED &&
    reply.subarray(AT.transmit, PACKET_BYTES).some(byte => byte !== 0) &&
    view.getUint32(AT.rootDelay) < ONE_SECOND_16_16 &&
    view.getUint32(AT.rootDispersion) < ONE_SECOND_16_16;
  if (!knowsTheTime) return { problem: 'unsynchronised' };

  const outwardMs = readTimeMs(view, AT.receive) - sentMs;
  const homewardMs = arrivedMs - readTimeMs(view, AT.transmit);
  const delayMs = outwardMs + homewardMs;
  if (delayMs < -ROUNDING_MS || delayMs >= MAX_DELAY_MS) return { problem: 'slow' };
  return { offsetMs: (outwardMs - homewardMs) / 2, delayMs };
}
