/** @typedef {'full' | 'listen'} Role */
/** @typedef {{id: string, name: string, role: Role, owner: boolean, online: boolean}} RelayStation */

/** The relay pings every connection this often, so longer silence means that the path is dead. */
export const RELAY_PING_MS = 2000;

/** Why the relay closed a connection. A phone cannot read a refused upgrade's HTTP status, so refusals are here too. */
export const CLOSE_CODES = {
  relayStopped: 1001,
  tooLarge: 1009,
  malformed: 4000,
  tokenRefused: 4001,
  notAllowed: 4003,
  stationOffline: 4004,
  roleChanged: 4005,
  stationFull: 4006,
  tooFast: 4007,
  tooSlow: 4008,
  replaced: 4009,
};

/** @typedef {keyof typeof CLOSE_CODES} CloseReason */

/** @param {number} code @returns {CloseReason | undefined} */
export const closeReasonOf = code =>
  /** @type {CloseReason[]} */ (Object.keys(CLOSE_CODES)).find(reason => CLOSE_CODES[reason] === code);

/** A failure to use a relay. The app words it by `code`, and so does the companion. */
export class RelayError extends Error {
  /** @param {string} code @param {number} [retryAfterMs] How long the relay asks to be left alone. */
  constructor(code, retryAfterMs = 0) {
    super(code);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}
