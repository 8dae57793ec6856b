import { bytesToLatin1, latin1ToUtf8Text } from '../utf8.js';

const IAC = 0xff;
const DONT = 0xfe;
const DO = 0xfd;
const WONT = 0xfc;
const WILL = 0xfb;
const SUB_BEGIN = 0xfa;
const SUB_END = 0xf0;
const LF = 0x0a;
const TAB = 0x09;
const SPACE = 0x20;
const DEL = 0x7f;

/** The rest of a longer line is dropped. */
export const MAX_LINE_BYTES = 512;

/** Nodes pass on whatever their users type, in UTF-8 or Latin-1. @param {number[]} bytes */
function toText(bytes) {
  const latin1 = bytesToLatin1(bytes);
  return latin1ToUtf8Text(latin1) ?? latin1;
}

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
        if (line.length < MAX_LINE_BYTES && (byte === TAB || (byte >= SPACE && byte !== DEL))) line.push(byte);
      }
    }
    return { lines, unfinished: toText(line), reply };
  };
}
