import { civDriver } from './civ.js';
import { queueCommands } from './commandQueue.js';
import { ft817Driver } from './ft817.js';
import { kenwoodDriver } from './kenwood.js';
import { createPacedWriter } from './pacedWriter.js';
import { CAT_TIMEOUT_MS, CatError, isCatError } from './rig.js';
import { yaesuDriver } from './yaesu.js';

/** @import { Radio } from './radios.js' */
/** @import { Port, Rig, StartTimer, StreamRig } from './rig.js' */

/**
 * @typedef {object} Patience
 * @property {boolean} [optional] Silence soon fails as `unsupported`.
 * @property {number} [busyMs] For this long a refusal is taken to mean "busy", and the commands are sent again.
 */

/**
 * Sends commands and waits for their reply. `read` sees all that has arrived since the first was sent, and
 * returns undefined until the reply is complete.
 * @typedef {<T>(commands: Uint8Array[], read: (input: Uint8Array) => T | undefined, patience?: Patience) => Promise<T>} Ask
 */

const MAX_INPUT_BYTES = 512;
const OPTIONAL_REPLY_MS = 250;
/** Every command can safely be repeated, and a bus collision or a dropped byte should not cost the whole timeout. */
export const RESEND_MS = 500;
const BUSY_PAUSE_MS = 100;

/** @param {Radio} radio @param {Ask} ask */
function driverFor(radio, ask) {
  switch (radio.family) {
    case 'civ':
      return civDriver(radio, ask);
    case 'kenwood':
      return kenwoodDriver(radio, ask);
    case 'yaesu':
      return yaesuDriver(radio, ask);
    case 'ft817':
      return ft817Driver(radio, ask);
  }
}

/**
 * Repeats the keying until anyone asks for the opposite. A repeat is an ordinary keying, which unkeying cancels.
 * @param {Rig} rig @param {number} rekeyMs @param {StartTimer} startTimer @returns {Rig}
 */
function withRekeying(rig, rekeyMs, startTimer) {
  let stopTimer = () => {};
  /** @param {boolean} keyed */
  function setPtt(keyed) {
    stopTimer();
    const done = rig.setPtt(keyed);
    if (keyed) {
      const stop = (stopTimer = startTimer(rekeyMs, () => setPtt(true).catch(() => {})));
      done.catch(stop);
    }
    return done;
  }
  return { ...rig, setPtt, close: () => (stopTimer(), rig.close()) };
}

/**
 * A radio on an open serial port, whether that is the companion's or the phone's.
 * @param {{radio: Radio, civAddress?: number | null}} choice @param {Port} port @param {StartTimer} startTimer
 * @returns {StreamRig}
 */
export function createSerialRig({ radio, civAddress }, port, startTimer) {
  const writer = createPacedWriter(radio, port, startTimer);
  /** @type {{take(bytes: Uint8Array): void, fail(error: unknown): void} | null} */
  let inFlight = null;
  let ended = false;

  /** @type {Ask} */
  const ask = (commands, read, { optional = false, busyMs = 0 } = {}) =>
    new Promise((resolve, reject) => {
      if (ended) throw new CatError('disconnected');
      const exchange = { take, fail };
      let input = new Uint8Array(0);
      /** Until then, what arrives may be the end of the last exchange, and must not pass for this one's reply. */
      let isSent = false;
      let waitedMs = 0;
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
        if (!isSent) return;
        try {
          const reply = read(input);
          if (reply === undefined) return;
          finish();
          resolve(reply);
        } catch (error) {
          if (!isCatError(error, 'refused') || waitedMs >= busyMs) return fail(error);
          isSent = false;
          sendAgainAfter(BUSY_PAUSE_MS);
        }
      }
      /** @param {number} pauseMs */
      function sendAgainAfter(pauseMs) {
        stopTimer();
        stopTimer = startTimer(pauseMs, () => {
          waitedMs += pauseMs;
          if (waitedMs >= CAT_TIMEOUT_MS) fail(new CatError('timeout'));
          else send();
        });
      }
      function send() {
        isSent = false;
        writer.send(commands, {
          onStart: () => void (input = new Uint8Array(0)),
          onEnd() {
            if (inFlight !== exchange) return;
            isSent = true;
            if (optional) stopTimer = startTimer(OPTIONAL_REPLY_MS, () => fail(new CatError('unsupported')));
            else sendAgainAfter(RESEND_MS);
          },
        });
      }

      inFlight = exchange;
      send();
    });

  function close() {
    inFlight?.fail(new CatError('disconnected'));
    if (ended) return;
    ended = true;
    writer.stop();
    return port.close();
  }

  const addressed = radio.family === 'civ' && civAddress ? { ...radio, civAddress } : radio;
  const channel = { keepsOrder: true, abandon: () => inFlight?.fail(new CatError('cancelled')), close };
  const rig = queueCommands(driverFor(addressed, ask), channel, startTimer);
  return {
    ...(radio.rekeyMs ? withRekeying(rig, radio.rekeyMs, startTimer) : rig),
    receive: bytes => inFlight?.take(bytes),
    disconnected: () => void close(),
  };
}
