import { decodeUtf8 } from '../utf8.js';

const IAC = 0xff;
const DONT = 0xfe;
const DO = 0xfd;
const WONT = 0xfc;
const WILL = 0xfb;
const SUB_BEGIN = 0xfa;
const SUB_END = 0xf0;
const LF = 0x0a;
const TAB = 0x09;
const ESC = 0x1b;
const SPACE = 0x20;
const DEL = 0x7f;

/** The rest of a longer line is dropped. */
export const MAX_LINE_BYTES = 1024;

/** What follows ESC in a code for a terminal: colours and cursor moves, or a short code such as a change of character set. */
const TERMINAL_CODE = /^(?:\[[0-?]*[ -/]*[@-~]?|[ -/]*[0-~]?)/;

/** @param {number[]} bytes */
const toText = bytes =>
  decodeUtf8(Uint8Array.from(bytes))
    .split(String.fromCharCode(ESC))
    .map((part, index) => (index === 0 ? part : part.replace(TERMINAL_CODE, '')))
    .join('');

/** Splits a telnet stream into lines of text, and declines every option that the other side offers or asks for. */
export function createTelnetReader() {
  /** @type {'data' | 'command' | 'option' | 'sub' | 'subCommand'} */
  let state = 'data';
  let verb = 0;
  /** @type {number[]} */
  let line = [];

  /** @param {Uint8Array} bytes @returns {{lines: string[], unfinished: string, reply: number[]}} */
  return function read(bytes) {
    const lines = [];
    const reply = [];
    for (const byte of bytes) {
      if (state === 'option') {
        if (verb === WILL) reply.push(IAC, DONT, byte);
        if (verb === DO) reply.push(IAC, WONT, byte);
        state = 'data';
      } else if (state === 'sub') {
        if (byte === IAC) state = 'subCommand';
      } else if (state === 'subCommand') {
        state = byte === SUB_END ? 'data' : 'sub';
      } else if (state === 'command' && byte !== IAC) {
        verb = byte;
        if (byte === SUB_BEGIN) state = 'sub';
        else state = byte >= WILL ? 'option' : 'data';
      } else if (state === 'data' && byte === IAC) {
        state = 'command';
      } else if (byte === LF) {
        lines.push(toText(line));
        line = [];
      } else {
        state = 'data';
        if (line.length < MAX_LINE_BYTES && (byte === TAB || byte === ESC || (byte >= SPACE && byte !== DEL)))
          line.push(byte);
      }
    }
    return { lines, unfinished: toText(line), reply };
  };
}
