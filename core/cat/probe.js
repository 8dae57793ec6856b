import { DTR_RESTART_MS, RADIOS } from './radios.js';
import { isCatError } from './rig.js';
import { createSerialRig, RESEND_MS } from './serialRig.js';

/** @import { Radio } from './radios.js' */
/** @import { StartTimer, StreamRig } from './rig.js' */
/** @typedef {{baud: number, civAddress?: number}} LineSettings */
/** @typedef {LineSettings & {dialHz: number, keyed: boolean | null}} Answer */

/** Each setting is asked once: repeats could collide with the next address's question on a one-wire bus. */
const SILENCE_MS = RESEND_MS - 50;
/** Longer than a question and its answer take at 4800 baud. */
const NEXT_ADDRESS_MS = 80;

/**
 * The rates to try, in order. A five-byte command that is sent slower than the radio listens can arrive as five other
 * bytes, which are some other command. Sent faster it arrives as fewer, which the radio drops. So those radios are
 * asked from the fastest rate down, and answer before any slower one is used.
 * @param {Radio} radio @param {number} first
 */
function baudsToTry({ family, bauds }, first) {
  const fastestFirst = [...new Set([first, ...bauds])].sort((a, b) => b - a);
  return family === 'ft817' ? fastestFirst : [...new Set([first, ...fastestFirst])];
}

/** Owners often set another model's address, to suit some program. @param {Radio} radio @param {number} [first] */
function addressesToTry(radio, first) {
  if (radio.family !== 'civ') return [undefined];
  const others = RADIOS.flatMap(other => (other.family === 'civ' ? [other.civAddress] : []));
  return [...new Set([first ?? radio.civAddress, radio.civAddress, ...others])];
}

/**
 * Looks for a radio on an open port. It only reads, and only in the language of the chosen model.
 * @param {Radio} radio
 * @param {{write(bytes: Uint8Array): void, setBaud(baud: number): Promise<void>}} port
 * @param {StartTimer} startTimer
 */
export function createProbe(radio, port, startTimer) {
  /** @type {Set<StreamRig>} */
  const listening = new Set();
  const sleep = (/** @type {number} */ ms) => new Promise(resolve => startTimer(ms, () => resolve(undefined)));

  /** Null after silence or nonsense. @param {LineSettings} settings @returns {Promise<Answer | null>} */
  async function ask(settings) {
    let stopTimer = () => {};
    /** @param {Uint8Array} bytes */
    function write(bytes) {
      stopTimer();
      stopTimer = startTimer(SILENCE_MS, rig.disconnected);
      port.write(bytes);
    }
    const rig = createSerialRig({ radio, ...settings }, { write, close: () => stopTimer() }, startTimer);
    listening.add(rig);
    try {
      return { ...settings, dialHz: await rig.readDialHz(), keyed: await rig.readPtt().catch(() => null) };
    } catch (error) {
      if (isCatError(error, 'wrongRadio')) throw error;
      return null;
    } finally {
      rig.disconnected();
      listening.delete(rig);
    }
  }

  /** The waits overlap, except for the first address, which is nearly always right. @param {number} baud @param {number} [firstAddress] */
  async function askEveryAddress(baud, firstAddress) {
    const [first, ...others] = addressesToTry(radio, firstAddress);
    let answer = await ask({ baud, civAddress: first });
    const asked = [];
    for (const civAddress of others) {
      if (answer) break;
      asked.push(ask({ baud, civAddress }).then(found => (answer ??= found)));
      await sleep(NEXT_ADDRESS_MS);
    }
    await Promise.all(asked);
    return answer;
  }

  return {
    /** @param {Uint8Array} bytes */
    receive: bytes => listening.forEach(rig => rig.receive(bytes)),

    /**
     * Fails with `wrongRadio` if a radio of the other text family answers.
     * @param {Partial<LineSettings>} expected Tried first. @param {(baud: number) => void} onTry
     * @returns {Promise<Answer | null>}
     */
    async find({ baud: firstBaud = radio.baud, civAddress }, onTry) {
      for (const baud of baudsToTry(radio, firstBaud)) {
        onTry(baud);
        await port.setBaud(baud);
        if (radio.needsDtrHigh) await sleep(DTR_RESTART_MS);
        // A radio can lose its first command to the remains of what came at a wrong rate.
        const answer = (await askEveryAddress(baud, civAddress)) ?? (await ask({ baud, civAddress }));
        if (answer) return answer;
      }
      return null;
    },
  };
}
