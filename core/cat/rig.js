/**
 * Hamlib's mode names, whatever the radio. PKTUSB and PKTLSB are sideband with audio from the data or USB port.
 * @typedef {'USB' | 'LSB' | 'PKTUSB' | 'PKTLSB' | 'CW' | 'CWR' | 'AM' | 'FM' | 'PKTFM' | 'RTTY' | 'RTTYR'} SettableMode
 * @typedef {string} RigMode A `SettableMode`, or another name that the radio reported.
 */

/**
 * One radio. Commands run one at a time, in order. Unkeying goes first and cancels any keying that has not
 * finished. A failure is a `CatError`. A read gives null where the radio cannot tell.
 * @typedef {object} Rig
 * @property {() => Promise<number>} readDialHz Fails with `unsupported` on a radio that has only a PTT line.
 * @property {(dialHz: number) => Promise<void>} setDialHz
 * @property {() => Promise<RigMode | null>} readMode
 * @property {(mode: SettableMode) => Promise<void>} setMode A radio without a data mode takes the plain sideband.
 * @property {() => Promise<boolean | null>} readSplit
 * @property {(keyed: boolean) => Promise<void>} setPtt Keys the data input. Resolves once the radio has answered.
 * @property {() => Promise<boolean | null>} readPtt
 * @property {() => Promise<number | null>} readSwr
 * @property {() => Promise<void>} close Unkeys if the radio may be keyed, then closes the port. Never fails.
 */

/**
 * A Rig on a serial port or socket. Its owner hands it what arrives, and says when the stream has ended.
 * @typedef {Rig & {receive(bytes: Uint8Array): void, disconnected(): void}} StreamRig
 * @typedef {{write(bytes: Uint8Array): void, close(): void | Promise<void>}} Port
 * @typedef {(delayMs: number, callback: () => void) => () => void} StartTimer Returns what cancels the timer.
 */

/**
 * @typedef {'timeout' | 'disconnected' | 'refused' | 'unsupported' | 'badReply' | 'wrongRadio' | 'noCatPtt'
 *   | 'cancelled' | 'denied'} CatErrorCode
 */

export const CAT_TIMEOUT_MS = 2000;
export const DEFAULT_CAT_PORT = 4532;

/** @type {Record<CatErrorCode, string>} */
const EXPLANATIONS = {
  timeout: 'The radio did not answer',
  disconnected: 'The radio is not connected',
  refused: 'The radio refused the command',
  unsupported: 'The radio has no such command',
  badReply: 'The radio gave an answer that makes no sense',
  wrongRadio: 'The radio that answered is of another make than the one chosen',
  noCatPtt: 'This radio cannot be keyed over CAT',
  cancelled: 'Keying was cancelled',
  denied: 'Control of the radio is not allowed',
};

export class CatError extends Error {
  /** @param {CatErrorCode} code @param {string} [detail] */
  constructor(code, detail) {
    super(detail ? `${EXPLANATIONS[code]}: ${detail}` : EXPLANATIONS[code]);
    this.name = 'CatError';
    this.code = code;
  }
}

/** @param {unknown} error @param {...CatErrorCode} codes */
export const isCatError = (error, ...codes) => error instanceof CatError && codes.includes(error.code);

/** For `.catch` on a read that not every radio has. @param {unknown} error */
export function nullIfUnavailable(error) {
  if (isCatError(error, 'refused', 'unsupported')) return null;
  throw error;
}
