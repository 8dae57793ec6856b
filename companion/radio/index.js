import { setTimeout as sleep } from 'node:timers/promises';
import { radioById } from '../../core/cat/radios.js';
import { CatError, isCatError } from '../../core/cat/rig.js';
import { connectRadio } from './connect.js';
import { openSerialLine } from './serialLine.js';

export { listSerialPorts } from './serialLine.js';

/** @import { Rig } from '../../core/cat/rig.js' */

/**
 * @typedef {object} SerialCat
 * @property {string} path
 * @property {string} radioId Of a row in `RADIOS` (core/cat/radios.js).
 * @property {number} [baud] The table's by default.
 * @property {number} [civAddress] The table's by default.
 * @property {boolean} [rtsHigh] For a radio that stays silent while RTS is low.
 *
 * @typedef {{path: string, line: 'rts' | 'dtr'}} PttLine `path` may be the CAT port.
 *
 * At most one of `serial` and `rigctld`. Without `pttLine` the radio is keyed over CAT.
 * @typedef {{serial?: SerialCat, rigctld?: {host: string, port: number}, pttLine?: PttLine}} RadioConfig
 *
 * @typedef {{connected: boolean, problem: string | null}} RadioStatus
 */

const RETRY_MS = 1000;
/** A radio that has just been lost may be keyed. */
const FIRST_RETRY_MS = 100;

/** @param {unknown} error */
const messageOf = error => /** @type {Error} */ (error).message.replace(/^Error: /, '');

/** @param {RadioConfig} config @returns {string | null} Why it cannot work, as a sentence for the operator. */
export function findConfigProblem({ serial, rigctld, pttLine }) {
  if (serial && rigctld) return 'Choose either a serial radio or rigctld, not both.';
  if (!serial) return rigctld || pttLine ? null : 'Choose a serial radio, rigctld or a PTT line.';
  const radio = radioById(serial.radioId);
  if (!radio) return `"${serial.radioId}" is not a known radio.`;
  if (radio.needsPttLine && !pttLine) return `The ${radio.name} cannot be keyed over CAT: choose RTS or DTR.`;
  const lineOnCatPort = pttLine?.path === serial.path ? pttLine.line : null;
  if (lineOnCatPort === 'rts' && serial.rtsHigh) return 'RTS cannot both stay high and key the radio.';
  if (lineOnCatPort === 'dtr' && radio.needsDtrHigh) return `DTR resets the ${radio.name}, so it cannot key it.`;
  return null;
}

/**
 * The station's radio. It connects in the background, unkeys after every connect and before closing, and keeps
 * trying when a cable is pulled or rigctld stops. Meanwhile commands fail with the `CatError` code `disconnected`;
 * none is kept for later.
 * @param {RadioConfig} config
 * @param {{onStatus?: (status: RadioStatus) => void, openLine?: typeof openSerialLine}} [options]
 * @returns {Rig & {ready: Promise<RadioStatus>}} `ready` gives the outcome of the first attempt.
 */
export function openRadio(config, { onStatus = () => {}, openLine = openSerialLine } = {}) {
  const problem = findConfigProblem(config);
  if (problem) throw new Error(problem);

  /** @type {Rig | null} */
  let rig = null;
  /** @type {RadioStatus} */
  let status = { connected: false, problem: null };
  /** @type {NodeJS.Timeout | undefined} */
  let retry;
  let closed = false;
  /** @type {(status: RadioStatus) => void} */
  let resolveReady = () => {};
  /** @type {Promise<RadioStatus>} */
  const ready = new Promise(resolve => (resolveReady = resolve));
  let attempt = connect();

  /** @param {string | null} cause */
  function report(cause) {
    if (status.connected === (cause === null) && status.problem === cause) return;
    status = { connected: cause === null, problem: cause };
    resolveReady(status);
    onStatus(status);
  }

  /** @param {Rig | null} lostRig @param {string} cause @param {number} pauseMs */
  async function startOver(lostRig, cause, pauseMs) {
    rig = null;
    await lostRig?.close();
    if (closed) return;
    report(cause);
    retry = setTimeout(() => (attempt = connect()), pauseMs);
  }

  async function connect() {
    /** @type {Rig | null} */
    let opened = null;
    const onGone = () => {
      if (opened && opened === rig) startOver(opened, new CatError('disconnected').message, FIRST_RETRY_MS);
    };
    try {
      opened = await connectRadio(config, { onGone, openLine });
      await unkeyOnceItAnswers(opened);
      rig = opened;
      report(null);
    } catch (error) {
      await startOver(opened, messageOf(error), RETRY_MS);
    }
  }

  /**
   * PTT set over CAT outlives a pulled cable and a crash. A radio that is switched off is asked again on the open
   * port, since opening it anew would pulse RTS and DTR.
   * @param {Rig} opened
   */
  async function unkeyOnceItAnswers(opened) {
    while (!closed) {
      try {
        return await opened.setPtt(false);
      } catch (error) {
        // A rigctld that has no way to key still tunes.
        if (isCatError(error, 'refused', 'unsupported')) return;
        if (isCatError(error, 'disconnected')) throw error;
        report(messageOf(error));
        await sleep(RETRY_MS);
      }
    }
  }

  /** @template T @param {(rig: Rig) => Promise<T>} command */
  async function use(command) {
    const current = rig;
    if (!current) throw new CatError('disconnected');
    try {
      const result = await command(current);
      if (current === rig) report(null);
      return result;
    } catch (error) {
      if (current === rig && isCatError(error, 'timeout')) report(messageOf(error));
      throw error;
    }
  }

  return {
    ready,
    readDialHz: () => use(current => current.readDialHz()),
    setDialHz: dialHz => use(current => current.setDialHz(dialHz)),
    readMode: () => use(current => current.readMode()),
    setMode: mode => use(current => current.setMode(mode)),
    readSplit: () => use(current => current.readSplit()),
    setPtt: keyed => use(current => current.setPtt(keyed)),
    readPtt: () => use(current => current.readPtt()),
    readSwr: () => use(current => current.readSwr()),
    async close() {
      closed = true;
      clearTimeout(retry);
      await attempt;
      const current = rig;
      rig = null;
      await current?.setPtt(false).catch(() => {});
      await current?.close();
    },
  };
}
