import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';
import { UserError } from '../system/userError.js';

/** @typedef {ReturnType<typeof createInterview>} Interview */

/** @param {NodeJS.ReadableStream} input @param {NodeJS.WritableStream} output */
export function createInterview(input, output) {
  let isSecret = false;
  const echo = new Writable({
    write(text, _, done) {
      if (!isSecret) output.write(text);
      done();
    },
  });
  const terminal = createInterface({ input, output: echo, terminal: 'isTTY' in output, historySize: 0 });
  terminal.on('SIGINT', () => terminal.close());
  // Unlike `question`, the iterator keeps lines that were typed or piped ahead.
  const lines = terminal[Symbol.asyncIterator]();

  /** @param {string} question */
  async function readLine(question) {
    output.write(`${question} `);
    // Editing the answer redraws the line.
    terminal.setPrompt(`${question.trimStart()} `);
    const { value, done } = await lines.next();
    if (done) throw new UserError('The set-up was not finished, so nothing was saved. See --help for the flags.');
    return value;
  }

  /** Asks until `read` accepts the answer. @template T @param {string} question @param {(text: string) => T} read */
  async function ask(question, read) {
    while (true) {
      const line = await readLine(question);
      try {
        return read(line.trim());
      } catch (error) {
        if (!(error instanceof UserError)) throw error;
        output.write(`${error.message}\n`);
      }
    }
  }

  return {
    ask,
    say: (/** @type {string} */ text) => void output.write(`${text}\n`),
    /** A passing line, which the next takes the place of. A log file gets none. @param {string} text */
    flash: text => void ('isTTY' in output && output.write(`\r\x1b[K${text}`)),

    /** A bare Enter is no. @param {string} question */
    confirm: question =>
      ask(`${question} (y/n) [n]:`, text => {
        if (!/^(y(es)?|no?)?$/i.test(text)) throw new UserError('Type y or n.');
        return /^y/i.test(text);
      }),

    close: () => terminal.close(),

    /** What is typed is neither shown nor trimmed. @param {string} question */
    async askSecret(question) {
      isSecret = true;
      const secret = await readLine(question);
      isSecret = false;
      output.write('\n');
      return secret;
    },

    /**
     * @template T
     * @param {string} title @param {[label: string, value: T][]} choices @param {T} [usual] Taken on a bare Enter.
     * @returns {Promise<T>}
     */
    choose(title, choices, usual) {
      output.write(`\n${title}\n${choices.map(([label], at) => `${String(at + 1).padStart(4)}  ${label}\n`).join('')}`);
      const usualNumber = usual === undefined ? 0 : 1 + choices.findIndex(([, value]) => value === usual);
      return ask(usualNumber ? `Number [${usualNumber}]:` : 'Number:', text => {
        const choice = choices[Number(text || usualNumber) - 1];
        if (!choice) throw new UserError(`Type a number from 1 to ${choices.length}.`);
        return choice[1];
      });
    },
  };
}
