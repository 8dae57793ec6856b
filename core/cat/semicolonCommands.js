import { bytesToLatin1, encodeUtf8 } from '../utf8.js';
import { CatError } from './rig.js';

/** @import { Ask } from './serialRig.js' */

/**
 * The framing that Kenwood and Yaesu share: two letters, a value and a semicolon.
 * @param {Ask} ask @param {number} idDigits How long the family's answer to `ID;` is.
 */
export function semicolonCommands(ask, idDigits) {
  /** @param {string[]} commands Sets, and last one read. @param {{optional?: boolean}} [options] */
  function exchange(commands, options) {
    const name = commands[commands.length - 1];
    return ask(
      encodeUtf8(commands.map(command => `${command};`).join('')),
      input => {
        // Some radios send stray bytes before a reply, and unsolicited reports between replies.
        const replies = bytesToLatin1(input)
          .split(';')
          .slice(0, -1)
          .map(reply => reply.replace(/^[^A-Z?]+/, ''));
        const refusals = replies.filter(reply => reply === '?').length;
        const answer = replies.find(reply => reply.startsWith(name) && reply.length > name.length);
        if (answer === undefined && refusals < commands.length) return undefined;
        if (answer === undefined || (refusals > 0 && commands.length > 1)) throw new CatError('refused');
        return answer.slice(name.length);
      },
      options,
    );
  }

  /** A set has no reply, so a read follows it to show that it was taken. @param {...string} commands */
  const set = async (...commands) => void (await exchange([...commands, 'ID']));

  return {
    /** @param {string} name @param {{optional?: boolean}} [options] */
    get: (name, options) => exchange([name], options),
    set,
    /** `TX0;` unkeys a Yaesu and keys a Kenwood, so nothing else is sent until the family is certain. */
    async prepare() {
      const id = await exchange(['ID']);
      if (id.length !== idDigits) throw new CatError('wrongRadio', `ID${id}`);
      // Not every radio has unsolicited reports to switch off.
      await set('AI0').catch(error => {
        if (error.code !== 'refused') throw error;
      });
    },
  };
}
