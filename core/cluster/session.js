import { encodeUtf8 } from '../utf8.js';
import { parseSpot } from './spot.js';
import { createTelnetReader } from './telnet.js';

/**
 * Ends after which connecting again would not help, or would throw the operator's other program off the node.
 * @typedef {'callRefused' | 'passwordNeeded' | 'replaced'} Refusal
 */

const LOGIN = /^(?=.*\d)[A-Z0-9/]{3,13}(-\d{1,2})?$/;
const ASKS_FOR_CALL = /(?:login|call|callsign):\s*$/i;
const ASKS_FOR_PASSWORD = /^\s*(?:\S+ )?password:\s*$/i;
const REFUSES_CALL = /Sorry .* invalid callsign/i;
const REPLACED = /^(?:\S+ de \S+ [^>]*>\s*)?Reconnected as \S+ at .*disconnected/i;
const PROMPT = /^\S+ de \S+ [^>]*>\s*$/;

const FIRST_RETRY_MS = 10000;
const LAST_RETRY_MS = 300000;

/** A callsign, with a suffix such as -7 to tell it from the operator's other programs. @param {string} login */
export const isClusterLogin = login => LOGIN.test(login);

/** Nodes are run by volunteers, so this is far slower than the link's ladder. @param {number} attempt From 0. */
export const clusterRetryMs = attempt => Math.min(LAST_RETRY_MS, FIRST_RETRY_MS * 2 ** attempt);

/** A node that echoes nothing goes straight on after its question, on the same line. @param {string} line */
const afterLoginPrompt = line => line.replace(/^(?:login|Please enter your call):\s*(?=\S)/i, '');

/** Asks for recent spots, in the node's dialect. CC Cluster hides FT8 until told. @param {string} prompt */
function openingCommands(prompt) {
  if (/arc\d*\s*>/i.test(prompt)) return ['sh/dx/30'];
  return /CCC\s*>/.test(prompt) ? ['set/ft8', 'sh/dx/30'] : ['sh/dx 30'];
}

/**
 * One connection to a node: logs in and reads spots.
 * @param {{login: string, now: () => number}} options
 */
export function createClusterSession({ login, now }) {
  // Any other text could be a command, and one of those publishes a spot worldwide.
  if (!isClusterLogin(login)) throw new RangeError('A cluster login must be a callsign');
  const read = createTelnetReader();
  let callSent = false;
  let prompted = false;
  let loggedIn = false;
  /** @type {Refusal | null} */
  let refusal = null;

  /** @param {string} line @returns {string[]} The lines to answer with. */
  function answer(line) {
    if (!callSent && !loggedIn && ASKS_FOR_CALL.test(line)) {
      callSent = true;
      return [login];
    }
    if (callSent && !prompted && PROMPT.test(line)) {
      prompted = loggedIn = true;
      return openingCommands(line);
    }
    if (!loggedIn && ASKS_FOR_PASSWORD.test(line)) refusal = 'passwordNeeded';
    if (!loggedIn && REFUSES_CALL.test(line)) refusal = 'callRefused';
    if (REPLACED.test(line)) refusal = 'replaced';
    return [];
  }

  return {
    /** @param {Uint8Array} bytes */
    receive(bytes) {
      const { lines, unfinished, reply } = read(bytes);
      const spots = [];
      const answers = [];
      for (const line of lines.map(afterLoginPrompt)) {
        const spot = parseSpot(line, now());
        if (spot) {
          spots.push(spot);
          loggedIn = true;
        } else {
          answers.push(...answer(line));
        }
      }
      // Prompts often have no line end.
      answers.push(...answer(afterLoginPrompt(unfinished)));
      const text = encodeUtf8(answers.map(line => `${line}\r\n`).join(''));
      return { send: Uint8Array.from([...reply, ...text]), spots, callSent, loggedIn, refusal };
    },
  };
}
