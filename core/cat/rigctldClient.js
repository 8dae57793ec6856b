import { bytesToLatin1, encodeUtf8 } from '../utf8.js';
import { queueCommands } from './commandQueue.js';
import { CAT_TIMEOUT_MS, CatError, isCatError, nullIfUnavailable } from './rig.js';
import { errorOfReport } from './rigctldCodes.js';

/** @import { Driver } from './commandQueue.js' */
/** @import { Port, Rig, StartTimer, StreamRig } from './rig.js' */
/** @typedef {(line: string, lineCount: number) => Promise<string[]>} Exchange */

const MAX_REPLY_LENGTH = 1000;
/** Anything higher, infinity included, must still trip the guard, and be a number that can be shown and passed on. */
const HIGHEST_SWR = 99;
const REPORT = /^RPRT (-?\d+)$/;
/** A reading that takes longer is given up, in time for whoever asked us for it. */
const LEVEL_PATIENCE_MS = 1500;
/** No reply but a level's has a decimal point and so few digits. An error may be anyone's. */
const LEVEL_REPLY = /^(\d{1,3}\.\d+|RPRT -\d+)$/;
/** An unanswered reading can hold up an unkey inside rigctld, so this many are left out after one. */
const SWR_SKIPS = 30;

/** @param {string} text */
function readNumber(text) {
  if (!/^\d{1,12}(\.\d*)?$/.test(text)) throw new CatError('badReply', JSON.stringify(text));
  return Number(text);
}

/**
 * Keeps to one-letter commands and whole hertz, which is all that Decolink's server knows.
 * @param {Exchange} exchange @returns {Driver}
 */
function rigctldDriver(exchange) {
  let vfo = /** @type {string[]} */ ([]);
  let isDecolink = false;
  let swrSkips = 0;

  /** @param {string} name @param {(string | number)[]} args @param {number} lineCount */
  async function send(name, args, lineCount) {
    const lines = await exchange([name, ...vfo, ...args].join(' '), lineCount);
    const report = REPORT.exec(lines[0]);
    if (report && report[1] !== '0') throw errorOfReport(Number(report[1]));
    return report ? null : lines;
  }

  /** @param {string} name @param {number} [lineCount] @param {string[]} [args] */
  async function get(name, lineCount = 1, args = []) {
    const lines = await send(name, args, lineCount);
    if (!lines) throw new CatError('unsupported');
    return lines[0];
  }

  /** @param {string} name @param {...(string | number)} args */
  async function set(name, ...args) {
    const lines = await send(name, args, 1);
    if (lines) throw new CatError('badReply', JSON.stringify(lines[0]));
  }

  /** @param {Promise<string>} reply */
  const readFlag = reply => reply.then(text => readNumber(text) !== 0, nullIfUnavailable);

  return {
    async prepare() {
      const [reply] = await exchange('\\chk_vfo', 1);
      if (!/^((CHKVFO )?[01]|RPRT -?\d+)$/.test(reply)) throw new CatError('badReply', JSON.stringify(reply));
      vfo = /^(CHKVFO )?1$/.test(reply) ? ['currVFO'] : [];
      // Decolink says "done" to every command that it does not know.
      isDecolink = reply === 'RPRT 0';
    },
    readDialHz: async () => Math.round(readNumber(await get('f'))),
    setDialHz: dialHz => set('F', Math.round(dialHz)),
    readMode: () => get('m', 2).then(mode => (/^[A-Z][\w-]{0,15}$/.test(mode) ? mode : null), nullIfUnavailable),
    async setMode(mode) {
      try {
        await set('M', mode, -1);
      } catch (error) {
        nullIfUnavailable(error);
        if (mode !== 'PKTUSB' && mode !== 'PKTLSB') throw error;
        await set('M', mode.slice(3), -1);
      }
    },
    readSplit: async () => (isDecolink ? null : readFlag(get('s', 2))),
    // Hamlib's 1 keys the microphone input of some Kenwoods. Its 3 is the data input, and plain PTT elsewhere.
    setPtt: keyed => set('T', keyed ? (isDecolink ? 1 : 3) : 0),
    // Decolink says "receiving" whenever it does not know.
    readPtt: async () => (isDecolink ? (await readFlag(get('t'))) || null : readFlag(get('t'))),
    async readSwr() {
      if (swrSkips-- > 0) return null;
      try {
        const swr = Number(await get('l', 1, ['SWR']));
        // A radio that measures nothing says 0, which is no ratio.
        return swr >= 1 ? Math.min(swr, HIGHEST_SWR) : null;
      } catch (error) {
        if (!isCatError(error, 'timeout')) return nullIfUnavailable(error);
        swrSkips = SWR_SKIPS;
        return null;
      }
    },
  };
}

/**
 * A rigctld server on a TCP connection. Replies carry no label, so after a timeout the connection is closed for
 * good rather than risk taking one reply for another. A level is the exception: its reply can be told by its form.
 * @param {Port} port @param {StartTimer} startTimer
 * @returns {StreamRig}
 */
export function createRigctldRig(port, startTimer) {
  /**
   * An abandoned request stays in the list, to swallow its reply.
   * @type {{isLevel: boolean, lineCount: number, lines: string[], resolve(lines: string[]): void, reject(error: Error): void,
   *   stopTimer(): void}[]}
   */
  const pending = [];
  let partial = '';
  let ended = false;

  /** @param {CatError} error */
  function end(error) {
    for (const request of pending.splice(0)) {
      request.stopTimer();
      request.reject(error);
    }
    if (ended) return;
    ended = true;
    return port.close();
  }

  /** @type {Exchange} */
  const exchange = (line, lineCount) =>
    new Promise((resolve, reject) => {
      if (ended) throw new CatError('disconnected');
      const isLevel = line.startsWith('l ');
      const stopTimer = isLevel
        ? startTimer(LEVEL_PATIENCE_MS, () => reject(new CatError('timeout')))
        : startTimer(CAT_TIMEOUT_MS, () => end(new CatError('timeout')));
      pending.push({ isLevel, lineCount, lines: [], resolve, reject, stopTimer });
      port.write(encodeUtf8(`${line}\n`));
    });

  /** @param {string} line */
  function takeLine(line) {
    while (pending.length > 1 && pending[0].isLevel && !LEVEL_REPLY.test(line)) pending.shift()?.stopTimer();
    const request = pending[0];
    if (!request) return;
    request.lines.push(line);
    if (request.lines.length < request.lineCount && !REPORT.test(line)) return;
    pending.shift();
    request.stopTimer();
    request.resolve(request.lines);
  }

  const channel = {
    keepsOrder: true,
    abandon: () => pending.forEach(request => request.reject(new CatError('cancelled'))),
    close: () => end(new CatError('disconnected')),
  };
  return {
    ...queueCommands(rigctldDriver(exchange), channel, startTimer),
    receive(bytes) {
      const lines = (partial + bytesToLatin1(bytes)).split('\n');
      partial = lines.pop() ?? '';
      for (const line of lines) takeLine(line.trim());
      if (partial.length > MAX_REPLY_LENGTH) end(new CatError('badReply'));
    },
    disconnected: () => void channel.close(),
  };
}

/**
 * A rigctld server at the far end of the audio link, where each request gets its whole reply as one message.
 * @param {(line: string) => Promise<string>} cat @param {StartTimer} startTimer
 * @returns {Rig}
 */
export function createLinkRig(cat, startTimer) {
  /** @type {(error: CatError) => void} */
  let fail = () => {};

  /** @type {Exchange} */
  function exchange(line) {
    const stopTimer = startTimer(CAT_TIMEOUT_MS, () => fail(new CatError('timeout')));
    /** @type {Promise<string>} */
    const reply = new Promise((resolve, reject) => {
      fail = reject;
      cat(line).then(resolve, error => reject(error instanceof CatError ? error : new CatError('timeout')));
    });
    return reply.then(text => text.trim().split(/\r?\n/)).finally(stopTimer);
  }

  const channel = {
    keepsOrder: false,
    abandon: () => fail(new CatError('cancelled')),
    close: () => fail(new CatError('disconnected')),
  };
  return queueCommands(rigctldDriver(exchange), channel, startTimer);
}
