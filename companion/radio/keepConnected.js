import { setTimeout as sleep } from 'node:timers/promises';
import { CatError, isCatError } from '../../core/cat/rig.js';
import { isPortThere } from './ports.js';
import { StuckLinesError } from './serialLine.js';

/** @import { Rig } from '../../core/cat/rig.js' */
/** @import { RadioStatus } from './index.js' */
/** @typedef {(onGone: () => void) => Promise<Rig>} Connect */

const RETRY_MS = 1000;
/** A radio that has just been lost may be keyed. */
const FIRST_RETRY_MS = 100;

/** @param {unknown} error */
const messageOf = error => /** @type {Error} */ (error).message;

/**
 * Holds one port or connection to the radio. It unkeys after every connect and before closing.
 * @param {Connect} connect @param {() => void} onChange Called when `status()` has changed.
 */
export function keepConnected(connect, onChange) {
  /** @type {Rig | null} */
  let rig = null;
  /** @type {RadioStatus} */
  let status = { connected: false, problem: null };
  /** @type {NodeJS.Timeout | undefined} */
  let retry;
  let closed = false;
  let resolveReady = () => {};
  /** @type {Promise<void>} */
  const ready = new Promise(resolve => (resolveReady = resolve));
  let attempt = open();

  /** @param {string | null} cause */
  function report(cause) {
    if (status.connected === (cause === null) && status.problem === cause) return;
    status = { connected: cause === null, problem: cause };
    resolveReady();
    onChange();
  }

  /** @param {Rig | null} lostRig @param {unknown} error @param {number} pauseMs */
  async function startOver(lostRig, error, pauseMs) {
    rig = null;
    await lostRig?.close();
    if (closed) return;
    report(messageOf(error));
    retry = setTimeout(() => (attempt = error instanceof StuckLinesError ? awaitUnplugging(error) : open()), pauseMs);
  }

  /** Each opening of such a port could key the radio. @param {StuckLinesError} error */
  async function awaitUnplugging(error) {
    await ((await isPortThere(error.path)) ? startOver(null, error, RETRY_MS) : open());
  }

  async function open() {
    /** @type {Rig | null} */
    let opened = null;
    const onGone = () => {
      if (opened && opened === rig) startOver(opened, new CatError('disconnected'), FIRST_RETRY_MS);
    };
    try {
      opened = await connect(onGone);
      await unkeyOnceItAnswers(opened);
      rig = opened;
      report(null);
    } catch (error) {
      await startOver(opened, error, RETRY_MS);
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

  return {
    ready,
    status: () => status,
    isOpen: () => rig !== null,

    /** @template T @param {(rig: Rig) => Promise<T>} command */
    async use(command) {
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
    },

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
