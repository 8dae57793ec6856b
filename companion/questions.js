import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';
import { UserError } from '../system/userError.js';
import { BAUD_RATES, RADIOS } from '../core/cat/radios.js';
import { listSerialPorts } from './radio/index.js';
import { askForRelay } from './relay/questions.js';
import { listSoundDevices } from './sound/devices.js';
import { readCall, readGrid, readPhone, readRigctld } from './values.js';

/** @import { Settings } from './config.js' */
/** @import { RadioConfig } from './radio/index.js' */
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

/** @template T @param {readonly T[]} items @param {(item: T) => string} labelOf @returns {[string, T][]} */
const listOf = (items, labelOf) => items.map(item => [labelOf(item), item]);
/** @template T @param {(text: string) => T} read */
const optional = read => (/** @type {string} */ text) => (text ? read(text) : undefined);

/** @param {Interview} interview @param {string} title @param {string} [usual] */
async function choosePort({ ask, choose }, title, usual) {
  const ports = await listSerialPorts();
  /** @type {[string, string][]} */
  const choices = ports.map(({ path, label }) => [label, path]);
  const path = await choose(title, [...choices, ['Another port', '']], usual);
  if (path) return path;
  return ask('Port (such as COM4 or /dev/ttyUSB0):', text => {
    if (!text) throw new UserError('Type the name of the port.');
    return text;
  });
}

/** @param {Interview} interview @returns {Promise<RadioConfig | null>} */
async function askRadio(interview) {
  const { ask, choose } = interview;
  const way = await choose('How is the radio controlled?', [
    ['By a USB or serial cable', 'serial'],
    ['By Hamlib’s rigctld, for any other radio', 'rigctld'],
    ['It has only a PTT line (RTS or DTR)', 'line'],
    ['Not by this computer', 'none'],
  ]);
  if (way === 'none') return null;
  if (way === 'rigctld') return { rigctld: await ask('Address of rigctld (HOST:PORT):', readRigctld) };

  /** @type {[string, 'rts' | 'dtr' | null][]} */
  const lines = [
    ['RTS', 'rts'],
    ['DTR', 'dtr'],
  ];
  /** @type {RadioConfig} */
  const config = {};
  if (way === 'serial') {
    const radio = await choose(
      'Which radio?',
      listOf(RADIOS, ({ name }) => name),
    );
    const path = await choosePort(interview, 'On which port?');
    const baud = await choose('Which CAT speed is set in its menu?', listOf(BAUD_RATES, String), radio.baud);
    config.serial = { radioId: radio.id, path, baud };
    if (!radio.needsPttLine) lines.unshift(['A CAT command', null]);
  }
  const line = await choose('What keys the transmitter?', lines, null);
  if (line)
    config.pttLine = { line, path: await choosePort(interview, 'On which port is that line?', config.serial?.path) };
  return config;
}

/**
 * Asks for whatever a live station needs and `known` leaves undefined.
 * @param {Interview} interview @param {Settings} known @returns {Promise<Settings>}
 */
export async function askForSettings(interview, known) {
  const { ask, choose } = interview;
  const settings = { ...known };
  if (!settings.input) {
    const { inputs, outputs } = await listSoundDevices();
    if (!inputs.length) throw new UserError('No sound input was found. Connect the radio and switch it on.');
    const nameOf = (/** @type {{ name: string }} */ { name }) => name;
    settings.input = await choose('Which sound input carries the radio’s receive audio?', listOf(inputs, nameOf));
    if (settings.output === undefined) {
      const title = 'Which sound output goes to the radio?';
      settings.output = await choose(title, [...listOf(outputs, nameOf), ['None: receive only', null]]);
    }
    if (settings.radio === undefined) settings.radio = await askRadio(interview);
    settings.call ??= await ask('\nStation callsign (Enter to skip):', optional(readCall));
    settings.grid ??= await ask('Locator of the antenna (Enter to skip):', optional(readGrid));
  }
  if (!settings.phone && !settings.relay) {
    const question = '\nThe phone’s address, as the app shows it under Setup (or "relay"):';
    settings.phone = await ask(question, text => (text.toLowerCase() === 'relay' ? undefined : readPhone(text)));
    if (!settings.phone) settings.relay = await askForRelay(interview, {});
  }
  return settings;
}
