import { CatError } from './rig.js';
import { reportOfError } from './rigctldCodes.js';

/** @import { Rig, SettableMode } from './rig.js' */
/** @typedef {Omit<Rig, 'close'>} ServedRig */
/** @typedef {(rig: ServedRig, args: string[]) => string[] | Promise<string[]>} Command */

const MAX_LINE_LENGTH = 200;
const MAX_WAITING_LINES = 64;
const DONE = ['RPRT 0'];
const BAD_ARGUMENT = ['RPRT -1'];
const SETTABLE_MODES = ['USB', 'LSB', 'PKTUSB', 'PKTLSB', 'CW', 'CWR', 'AM', 'FM', 'PKTFM', 'RTTY', 'RTTYR'];
const MODE_BITS = '0xc2f';
const END_OF_RANGES = '0 0 0 0 0 0 0';

/** What Hamlib's network client needs to know before it opens a radio. */
const CAPABILITIES = [
  ...['1', '2', '0'], // Format version, model, ITU region.
  ...[`100000.000000 470000000.000000 ${MODE_BITS} -1 -1 0x3 0x1`, END_OF_RANGES], // Receive.
  ...[`1800000.000000 450000000.000000 ${MODE_BITS} 1000 100000 0x3 0x1`, END_OF_RANGES], // Transmit.
  ...[`${MODE_BITS} 1`, '0 0'], // Tuning steps.
  ...['0xc0c 3000', '0 0'], // Filters.
  ...Array(6).fill('0'), // RIT, XIT, IF shift, announcements, preamplifiers, attenuators.
  ...['0x0', '0x0', '0x10000000', '0x0', '0x0', '0x0'], // Functions, levels (SWR), parameters: to read, to set.
  ...['vfo_ops=0x0', 'ptt_type=0x1', 'targetable_vfo=0x3'],
  ...['has_set_vfo=1', 'has_get_vfo=1', 'has_set_freq=1', 'has_get_freq=1', 'done'],
];

/** @template T @param {T | null} value */
function known(value) {
  if (value === null) throw new CatError('unsupported');
  return value;
}

const done = () => DONE;

/** @type {[string[], Command][]} */
const COMMAND_TABLE = [
  [['f', '\\get_freq'], async rig => [String(await rig.readDialHz())]],
  [
    ['F', '\\set_freq'],
    (rig, [hz = '']) =>
      /^\d{1,9}(\.\d*)?$/.test(hz) ? rig.setDialHz(Math.round(Number(hz))).then(done) : BAD_ARGUMENT,
  ],
  [['m', '\\get_mode'], async rig => [known(await rig.readMode()), '3000']],
  [
    ['M', '\\set_mode'],
    (rig, [mode]) =>
      SETTABLE_MODES.includes(mode) ? rig.setMode(/** @type {SettableMode} */ (mode)).then(done) : BAD_ARGUMENT,
  ],
  [['t', '\\get_ptt'], async rig => [known(await rig.readPtt()) ? '1' : '0']],
  [['T', '\\set_ptt'], (rig, [ptt = '']) => (/^[0-3]$/.test(ptt) ? rig.setPtt(ptt !== '0').then(done) : BAD_ARGUMENT)],
  [['s', '\\get_split_vfo'], async rig => ((await rig.readSplit()) ? ['1', 'VFOB'] : ['0', 'VFOA'])],
  [
    ['S', '\\set_split_vfo'],
    // Clients switch split off as a matter of course; that succeeds if there is nothing to do.
    async (rig, [split]) => known(split === '0' && !(await rig.readSplit()) ? DONE : null),
  ],
  [['l', '\\get_level'], async (rig, [level]) => [known(level === 'SWR' ? await rig.readSwr() : null).toFixed(6)]],
  [['v', '\\get_vfo'], () => ['VFOA']],
  [['V', '\\set_vfo'], done],
  [['q', 'Q'], done],
  [['\\chk_vfo'], () => ['0']],
  [['\\get_powerstat'], () => ['1']],
  // Without the second line Hamlib 5 stalls, and after an error it silently skips the mode change.
  [['\\get_lock_mode'], () => ['0', ...DONE]],
  [['\\dump_state'], () => CAPABILITIES],
];
const COMMANDS = new Map(COMMAND_TABLE.flatMap(([names, command]) => names.map(name => [name, command])));

/**
 * Carries out one rigctld command. Never fails: an error of the rig becomes its RPRT line.
 * To guard a command, pass a rig whose method throws `new CatError('denied')`.
 * @param {ServedRig} rig @param {string} line
 * @returns {Promise<string>} The answer, each line ended by LF.
 */
export async function answerRigctld(rig, line) {
  const [name, ...args] = line.trim().split(/\s+/);
  try {
    const command = known(COMMANDS.get(name) ?? null);
    return `${(await command(rig, args)).join('\n')}\n`;
  } catch (error) {
    return `RPRT ${reportOfError(error)}\n`;
  }
}

/** A web page can make a browser send lines of its choice, inside HTTP or inside a binary handshake. */
const isForeign = (/** @type {string} */ line) => line.length > MAX_LINE_LENGTH || /[^\t\r -~]| HTTP\/\d/.test(line);
const isPtt = (/** @type {string} */ line) => /^(T|\\set_ptt)\s/.test(line);
const isUnkey = (/** @type {string} */ line) => /^(T|\\set_ptt)\s+0$/.test(line);

/**
 * One TCP connection to the rigctld server. It hangs up on anything that is not rigctld, such as HTTP, before
 * running any of it.
 * @param {{rig: ServedRig, write(text: string): void, hangUp(): void}} connection
 * @returns {{receive(text: string): void, ended(): void}} `receive` takes the socket's data as Latin-1 text.
 */
export function createRigctldSession({ rig, write, hangUp }) {
  /** @type {{line: string, answer?: Promise<string>}[]} */
  const waiting = [];
  let partial = '';
  let open = true;

  function close() {
    if (open) hangUp();
    open = false;
  }

  async function serve() {
    while (open && waiting.length > 0) {
      const request = waiting[0];
      const answer = await (request.answer ??= answerRigctld(rig, request.line));
      waiting.shift();
      if (open) write(answer);
      if (/^q$/i.test(request.line)) close();
    }
  }

  /** Answers keep their order, but unkeying does not wait its turn. @param {string} line */
  function accept(line) {
    const overtakes = isUnkey(line) && !waiting.some(request => !request.answer && isPtt(request.line));
    waiting.push({ line, answer: overtakes ? answerRigctld(rig, line) : undefined });
    if (waiting.length === 1) serve();
  }

  return {
    receive(text) {
      if (!open) return;
      const lines = (partial + text).split('\n');
      if (lines.some(isForeign) || waiting.length + lines.length > MAX_WAITING_LINES) return close();
      partial = lines.pop() ?? '';
      for (const line of lines) if (line.trim()) accept(line.trim());
    },
    ended() {
      open = false;
    },
  };
}
