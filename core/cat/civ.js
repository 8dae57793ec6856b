import { codeOfMode, fromBcd, joinDataMode, modeOfCode, splitDataMode, takesDataFlag, toBcd } from './coding.js';
import { CatError, nullIfUnavailable } from './rig.js';

/** @import { Driver } from './commandQueue.js' */
/** @import { CivDialect, RadioBase } from './radios.js' */
/** @import { Ask, Patience } from './serialRig.js' */

const PREAMBLE = 0xfe;
const END = 0xfd;
const COLLISION = 0xfc;
const ACCEPTED = 0xfb;
const REFUSED = 0xfa;
const CONTROLLER = 0xe0;
const PTT = [0x1c, 0x00];
const WIDE_FILTER = 0x01;
const MODE_CODES = { LSB: 0x00, USB: 0x01, AM: 0x02, CW: 0x03, RTTY: 0x04, FM: 0x05, CWR: 0x07, RTTYR: 0x08 };

/**
 * The bodies of the whole frames from this radio to us. That leaves out our own echo, the radio's broadcasts, and
 * frames spoilt by a collision.
 * @param {Uint8Array} input @param {number} address
 */
function repliesIn(input, address) {
  const bodies = [];
  let start = -1;
  for (const [index, byte] of input.entries()) {
    if (byte === PREAMBLE) start = input[index - 1] === PREAMBLE ? index + 1 : -1;
    if (byte === END && start >= 0 && input[start] === CONTROLLER && input[start + 1] === address) {
      bodies.push([...input.subarray(start + 2, index)]);
    }
    if (byte === END || byte === COLLISION) start = -1;
  }
  return bodies;
}

/** Icom and Xiegu. @param {RadioBase & CivDialect} radio @param {Ask} ask @returns {Driver} */
export function civDriver({ civAddress, hasVfoMode, dataSubcommand, needsPttLine, isXiegu }, ask) {
  /** @param {number[]} body @param {number[][]} replyStarts Any of them will do. @param {Patience} [patience] */
  const exchange = (body, replyStarts, patience) =>
    ask(
      [Uint8Array.of(PREAMBLE, PREAMBLE, civAddress, CONTROLLER, ...body, END)],
      input => {
        for (const reply of repliesIn(input, civAddress)) {
          if (reply[0] === REFUSED) throw new CatError('refused');
          const start = replyStarts.find(bytes => bytes.every((byte, index) => reply[index] === byte));
          if (start) return reply.slice(start.length);
        }
        return undefined;
      },
      patience,
    );
  /** @param {number[]} command @param {Patience} [patience] */
  const get = (command, patience) => exchange(command, [command], patience);
  /** @param {number[]} body @param {Patience} [patience] */
  const set = async (body, patience) => void (await exchange(body, [[ACCEPTED]], patience));

  /** For the data mode's commands, which came with later firmware. */
  const lateAddition = { optional: isXiegu };
  /** @template T @param {() => Promise<T>} command */
  const tryVfoMode = async command => (hasVfoMode ? command().catch(nullIfUnavailable) : null);
  const readDataFlag = async () => dataSubcommand && get([0x1a, dataSubcommand], lateAddition).catch(nullIfUnavailable);

  return {
    async readDialHz() {
      const bcd = await get([0x03]);
      if (bcd.length !== 5) throw new CatError('badReply');
      return fromBcd(bcd.reverse());
    },
    setDialHz: async dialHz => set([0x05, ...toBcd(dialHz, 5).reverse()]),
    async readMode() {
      const both = await tryVfoMode(() => get([0x26, 0x00], lateAddition));
      const [code] = both ?? (await get([0x04]));
      const data = both?.slice(1) ?? (await readDataFlag());
      return joinDataMode(modeOfCode(MODE_CODES, code), Boolean(data && data[0]));
    },
    async setMode(mode) {
      const { plain, isData } = splitDataMode(mode);
      const code = codeOfMode(MODE_CODES, plain);
      // Of the oldest radios, one takes no filter byte and the others number their filters differently.
      if (!dataSubcommand) return set([0x06, code]);
      if ((await tryVfoMode(() => set([0x26, 0x00, code, Number(isData), WIDE_FILTER], lateAddition))) !== null) return;
      await set([0x06, code, WIDE_FILTER]);
      if (!takesDataFlag(plain)) return;
      const flagged = set([0x1a, dataSubcommand, Number(isData), isData ? WIDE_FILTER : 0], lateAddition);
      await (isXiegu ? flagged.catch(nullIfUnavailable) : flagged);
    },
    readSplit: async () =>
      isXiegu ? null : get([0x0f], { optional: true }).then(([state]) => state === 0x01, nullIfUnavailable),
    async setPtt(keyed) {
      if (!needsPttLine) await exchange([...PTT, Number(keyed)], isXiegu ? [[ACCEPTED], PTT] : [[ACCEPTED]]);
      else if (keyed) throw new CatError('noCatPtt');
    },
    readPtt: async () => (needsPttLine ? null : get(PTT).then(([state]) => state !== 0, nullIfUnavailable)),
    readSwr: async () => null,
  };
}
