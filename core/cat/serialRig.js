import { civDriver } from './civ.js';
import { queueCommands } from './commandQueue.js';
import { ft817Driver } from './ft817.js';
import { kenwoodDriver } from './kenwood.js';
import { CAT_TIMEOUT_MS, CatError } from './rig.js';
import { yaesuDriver } from './yaesu.js';

/** @import { Radio } from './radios.js' */
/** @import { Port, StartTimer, StreamRig } from './rig.js' */

/**
 * Sends a command and waits for its reply. `read` sees all that has arrived since the command was sent, and
 * returns undefined until the reply is complete. If the reply is `optional`, silence soon fails as `unsupported`.
 * @typedef {<T>(bytes: Uint8Array, read: (input: Uint8Array) => T | undefined,
 *   options?: {optional?: boolean}) => Promise<T>} Ask
 */

const MAX_INPUT_BYTES = 512;
const OPTIONAL_REPLY_MS = 250;
/** Every command can safely be repeated, and a bus collision or a dropped byte should not cost the whole timeout. */
const RESEND_MS = 500;

/** @param {Radio} radio @param {Ask} ask */
function driverFor(radio, ask) {
  switch (radio.family) {
    case 'civ':
      return civDriver(radio, ask);
    case 'kenwood':
      return kenwoodDriver(radio, ask);
    case 'yaesu':
      return yaesuDriver(ask);
    case 'ft817':
      return ft817Driver(ask);
  }
}

/**
 * A radio on an open serial port, whether that is the companion's or the phone's.
 * @param {{radio: Radio, civAddress?: number | null}} choice @param {Port} port @param {StartTimer} startTimer
 * @returns {StreamRig}
 */
export function createSerialRig({ radio, civAddress }, port, startTimer) {
  /** @type {{take(bytes: Uint8Array): void, fail(error: unknown): void} | null} */
  let inFlight = null;
  let ended = false;

  /** @type {Ask} */
  const ask = (bytes, read, { optional = false } = {}) =>
    new Promise((resolve, reject) => {
      if (ended) throw new CatError('disconnected');
      let input = new Uint8Array(0);
      let stopTimer = () => {};

      function finish() {
        inFlight = null;
        stopTimer();
      }
      /** @param {unknown} error */
      function fail(error) {
        finish();
        reject(error);
      }
      /** @param {Uint8Array} more */
      function take(more) {
        input = Uint8Array.from([...input, ...more].slice(-MAX_INPUT_BYTES));
        try {
          const reply = read(input);
          if (reply === undefined) return;
          finish();
          resolve(reply);
        } catch (error) {
          fail(error);
        }
      }
      /** @param {number} waitedMs */
      function send(waitedMs) {
        if (waitedMs >= CAT_TIMEOUT_MS) return fail(new CatError('timeout'));
        input = new Uint8Array(0);
        stopTimer = optional
          ? startTimer(OPTIONAL_REPLY_MS, () => fail(new CatError('unsupported')))
          : startTimer(RESEND_MS, () => send(waitedMs + RESEND_MS));
        port.write(bytes);
      }

      inFlight = { take, fail };
      send(0);
    });

  function close() {
    inFlight?.fail(new CatError('disconnected'));
    if (ended) return;
    ended = true;
    return port.close();
  }

  const addressed = radio.family === 'civ' && civAddress ? { ...radio, civAddress } : radio;
  const channel = { keepsOrder: true, abandon: () => inFlight?.fail(new CatError('cancelled')), close };
  return {
    ...queueCommands(driverFor(addressed, ask), channel, startTimer),
    receive: bytes => inFlight?.take(bytes),
    disconnected: () => void close(),
  };
}
