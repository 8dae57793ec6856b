import { bytesToLatin1, encodeUtf8 } from '../utf8.js';
import { CatError, nullIfUnavailable } from './rig.js';

/** @import { Ask, Patience } from './serialRig.js' */

/** Refused or busy; two kinds of line error; a value that is not allowed. */
const FAILURES = ['?', 'E', 'O', 'N'];
/** An FTDX3000 has been seen busy for this long. */
const BUSY_SET_MS = 1600;
/** Some radios refuse reads for as long as they transmit, and the commands behind must not time out. */
const BUSY_READ_MS = 300;

/**
 * The framing that Kenwood and Yaesu share: two letters, a value and a semicolon.
 * @param {Ask} ask @param {number} idDigits How long the family's answer to `ID;` is.
 */
export function semicolonCommands(ask, idDigits) {
  /** @param {string[]} commands Sets, and last one read. @param {Patience} patience */
  function exchange(commands, patience) {
    const name = commands[commands.length - 1];
    return ask(
      commands.map(command => encodeUtf8(`${command};`)),
      input => {
        // Some radios send stray bytes before a reply, and unsolicited reports between replies.
        const replies = bytesToLatin1(input)
          .split(';')
          .slice(0, -1)
          .map(reply => reply.replace(/^[^A-Z?]+/, ''));
        const refusals = replies.filter(reply => FAILURES.includes(reply)).length;
        const answer = replies.find(reply => reply.startsWith(name) && reply.length > name.length);
        if (answer === undefined && refusals < commands.length) return undefined;
        if (answer === undefined || (refusals > 0 && commands.length > 1)) throw new CatError('refused');
        return answer.slice(name.length);
      },
      patience,
    );
  }

  /** @param {string} name @param {Patience} [patience] */
  const get = (name, patience) => exchange([name], { busyMs: BUSY_READ_MS, ...patience });
  /** A set has no reply, so a read follows it to show that it was taken. @param {string[]} commands @param {Patience} [patience] */
  const set = async (commands, patience) =>
    void (await exchange([...commands, 'ID'], { busyMs: BUSY_SET_MS, ...patience }));

  return {
    get,
    set,

    /** Whether any of these reads gives other than 0. Null if the radio answers none. @param {string[]} names */
    async isAnySet(names) {
      /** @type {boolean | null} */
      let result = null;
      for (const name of names) {
        const value = await get(name, { optional: true }).catch(nullIfUnavailable);
        if (value !== null && value !== '0') return true;
        if (value !== null) result = false;
      }
      return result;
    },

    /** `TX0;` unkeys a Yaesu and keys a Kenwood, so nothing else is sent until the family is certain. */
    async prepare() {
      const id = await get('ID');
      if (id.length !== idDigits) throw new CatError('wrongRadio', `ID${id}`);
      // Not every radio has unsolicited reports to switch off.
      await set(['AI0'], { busyMs: 0 }).catch(nullIfUnavailable);
    },
  };
}
