// What has passed between us and one station, and whether that makes a contact. It does not care whom we answer.
import { bandOf } from '../bands/bands.js';
import { isSameStation } from '../callsign.js';

/** @typedef {import('../messages/index.js').Part} Part */
/** @typedef {import('../messages/index.js').Message} Message */

/**
 * `dialHz` is missing or null where it is not known. `demo` is true on a band that is not real.
 * @typedef {{ mode: import('../modes.js').ModeName, dialHz?: number | null, demo?: boolean }} Place
 */

/**
 * In a pile-up the caller with the highest `priority` is answered first.
 * @typedef {Message & Place & { slotStartMs: number, snrDb: number, offsetHz: number, priority?: number }} Heard
 */

/**
 * @typedef {object} Exchange
 * @property {string} dxCall
 * @property {string | null} dxGrid
 * @property {Place} place Where he was last heard.
 * @property {number | null} sentDb
 * @property {number | null} rcvdDb
 * @property {boolean} logged The contact is complete.
 * @property {{ myCall: string, myGrid: string | null, freqHz: number | null } | null} sentAs Of our latest transmission.
 * @property {number | null} startMs The slot of our first transmission.
 * @property {number} heardMs The latest slot in which he sent to us, or in which we chose him.
 * @property {number} sentMs The slot of our latest transmission.
 */

const REMEMBER_MS = 10 * 60_000;

/** @param {Place} heard @returns {Place} */
const placeOf = ({ mode, dialHz = null, demo = false }) => ({ mode, dialHz, demo });

/** As far as is known. @param {Place} a @param {Place} b */
export const isSameBand = (a, b) =>
  a.mode === b.mode && !a.demo === !b.demo && (!a.dialHz || !b.dialHz || bandOf(a.dialHz) === bandOf(b.dialHz));

/** @param {string} dxCall @param {Heard} heard @returns {Exchange} */
export const beginExchange = (dxCall, heard) => ({
  dxCall,
  dxGrid: heard.grid,
  place: placeOf(heard),
  sentDb: null,
  rcvdDb: null,
  logged: false,
  sentAs: null,
  startMs: null,
  heardMs: heard.slotStartMs,
  sentMs: 0,
});

/** @param {Exchange} exchange @param {number} utcMs */
export const isRemembered = ({ heardMs, sentMs }, utcMs) => utcMs - Math.max(heardMs, sentMs) < REMEMBER_MS;

/** The same station on another band or mode is another contact. @param {Exchange} exchange @param {string} call @param {Place} place */
export const isExchangeWith = (exchange, call, place) =>
  isSameStation(exchange.dxCall, call) && isSameBand(exchange.place, place);

/** @param {Exchange} exchange */
export const hasBothReports = ({ sentDb, rcvdDb }) => sentDb !== null && rcvdDb !== null;

/** @param {Part} part */
export const isSignOff = ({ kind }) => kind === 'rrr' || kind === 'rr73' || kind === '73';

/**
 * Notes that he sent `part` to us.
 * @template {Exchange} T @param {T} exchange @param {Heard} heard @param {Part} part
 * @param {boolean} isAwaited We are working him now, so his roger needs only a report of ours to confirm.
 * @returns {T}
 */
export function noteHeard(exchange, heard, part, isAwaited) {
  const confirms = hasBothReports(exchange) || (isAwaited && exchange.sentDb !== null && part.kind !== '73');
  const logged = exchange.logged || (isSignOff(part) && confirms && heard.slotStartMs > Number(exchange.startMs));
  if (heard.slotStartMs < exchange.heardMs) return logged === exchange.logged ? exchange : { ...exchange, logged };
  return {
    ...exchange,
    // A compound call is often cut to its base; the log wants the whole.
    dxCall: part.from && part.from.length > exchange.dxCall.length ? part.from : exchange.dxCall,
    dxGrid: part.grid ?? exchange.dxGrid,
    place: heard.dialHz ? placeOf(heard) : exchange.place,
    rcvdDb: exchange.logged ? exchange.rcvdDb : (part.reportDb ?? exchange.rcvdDb),
    heardMs: heard.slotStartMs,
    logged,
  };
}

/**
 * Notes that we sent `message` to him. It may be the operator's own wording.
 * @template {Exchange} T @param {T} exchange
 * @param {{ message: Message, slotStartMs: number, due: import('./messages.js').Due }} sent
 * @param {import('./messages.js').Operator} operator
 * @returns {T}
 */
export function noteSent(exchange, { message, slotStartMs, due }, { myCall, myGrid = null }) {
  const { dialHz } = exchange.place;
  const signsOff = (due.step === 'rr73' || due.step === '73') && /\b(RRR|RR73|73)\b/.test(message.text);
  return {
    ...exchange,
    sentDb: message.parts[0].reportDb ?? exchange.sentDb,
    logged: exchange.logged || (signsOff && exchange.rcvdDb !== null),
    sentAs: { myCall, myGrid, freqHz: dialHz ? dialHz + due.offsetHz : null },
    startMs: exchange.startMs ?? slotStartMs,
    sentMs: slotStartMs,
  };
}
