import { codeOfMode, fromDigits, joinDataMode, modeOfCode, splitDataMode, takesDataFlag, toDigits } from './coding.js';
import { CatError, nullIfUnavailable } from './rig.js';
import { semicolonCommands } from './semicolonCommands.js';

/** @import { Driver } from './commandQueue.js' */
/** @import { KenwoodDialect } from './radios.js' */
/** @import { Ask } from './serialRig.js' */
/** @typedef {Pick<Driver, 'readMode' | 'setMode'>} ModeCommands */
/** @typedef {ReturnType<typeof semicolonCommands>} Commands */

const DIAL_DIGITS = 11;
const VOICE_AND_CW = { LSB: '1', USB: '2', CW: '3', FM: '4', AM: '5', CWR: '7' };
const KENWOOD_MODES = { ...VOICE_AND_CW, RTTY: '6', RTTYR: '9' };
const TS890_MODES = { ...KENWOOD_MODES, PKTLSB: 'C', PKTUSB: 'D', PKTFM: 'E' };
/** The TS-990 has three sets of data modes, which differ only in where their audio comes from. @type {Record<string, string>} */
const AS_FIRST_DATA_SET = { G: 'C', K: 'C', H: 'D', L: 'D', I: 'E', M: 'E' };
const DIGI_MODES = { ...VOICE_AND_CW, PKTUSB: '6', PKTLSB: '9' };
/** Places in the answer to `IF;`, after its two letters. */
const STATUS = { length: 35, keyed: 26, vfo: 28, split: 30 };

/** @type {Record<KenwoodDialect['dataMode'], (commands: Commands) => ModeCommands>} */
const MODE_COMMANDS = {
  none: ({ get, set }) => ({
    readMode: async () => modeOfCode(KENWOOD_MODES, await get('MD')),
    setMode: async mode => set([`MD${codeOfMode(KENWOOD_MODES, splitDataMode(mode).plain)}`]),
  }),
  da: ({ get, set }) => ({
    async readMode() {
      const plain = modeOfCode(KENWOOD_MODES, await get('MD'));
      return joinDataMode(plain, takesDataFlag(plain) && (await get('DA').catch(nullIfUnavailable)) === '1');
    },
    async setMode(mode) {
      const { plain, isData } = splitDataMode(mode);
      const flag = takesDataFlag(plain) ? [`DA${Number(isData)}`] : [];
      await set([`MD${codeOfMode(KENWOOD_MODES, plain)}`, ...flag]);
    },
  }),
  sf: ({ get, set }) => ({
    readMode: async () => modeOfCode(TS890_MODES, (await get('SF0'))[DIAL_DIGITS]),
    async setMode(mode) {
      const state = await get('SF0');
      const dial = toDigits(fromDigits(state.slice(0, DIAL_DIGITS)), DIAL_DIGITS);
      await set([`SF0${dial}${codeOfMode(TS890_MODES, mode)}${state.slice(DIAL_DIGITS + 1)}`]);
    },
  }),
  om: ({ get, set }) => {
    const readMode = () => get('OM0').then(code => modeOfCode(TS890_MODES, AS_FIRST_DATA_SET[code] ?? code));
    return {
      readMode,
      // The operator's choice among the three sets stays.
      async setMode(mode) {
        if ((await readMode()) !== mode) await set([`OM0${codeOfMode(TS890_MODES, mode)}`]);
      },
    };
  },
  elecraft: ({ get, set }) => ({
    async readMode() {
      const mode = modeOfCode(DIGI_MODES, await get('MD'));
      // Only the first data sub-mode takes plain audio; the others are RTTY and PSK.
      return mode.startsWith('PKT') && (await get('DT')) !== '0' ? 'RTTY' : mode;
    },
    setMode: async mode => set([`MD${codeOfMode(DIGI_MODES, mode)}`, ...(splitDataMode(mode).isData ? ['DT0'] : [])]),
  }),
  digi: ({ get, set }) => ({
    readMode: async () => modeOfCode(DIGI_MODES, await get('MD')),
    setMode: async mode => set([`MD${codeOfMode(DIGI_MODES, mode)}`]),
  }),
  only: () => ({
    readMode: async () => 'PKTUSB',
    setMode: async mode => void codeOfMode({ PKTUSB: true, USB: true }, mode),
  }),
};

/** Kenwood, Elecraft, QRP Labs and (tr)uSDX. @param {KenwoodDialect} radio @param {Ask} ask @returns {Driver} */
export function kenwoodDriver({ dataMode, keyCommand, splitReads, lacksStatus }, ask) {
  const commands = semicolonCommands(ask, 3);
  const { get, set, prepare, isAnySet } = commands;

  async function readStatus() {
    // Some QMX firmware writes the RIT offset with a decimal point, which moves all that follows.
    const status = (await get('IF')).replace('.', '');
    if (status.length < STATUS.length) throw new CatError('badReply', JSON.stringify(status));
    return status;
  }

  const readPtt = async () =>
    lacksStatus ? null : readStatus().then(status => status[STATUS.keyed] !== '0', nullIfUnavailable);

  /** A TS-480 refuses `RX;` while it is receiving already, so a refusal is weighed before it is repeated. */
  async function unkey() {
    const isRefused = (await set(['RX'], { busyMs: 0 }).catch(nullIfUnavailable)) === null;
    if (isRefused && (await readPtt()) !== false) await set(['RX']);
  }

  return {
    prepare,
    ...MODE_COMMANDS[dataMode](commands),
    async readDialHz() {
      const digits = await get('FA');
      if (digits.length !== DIAL_DIGITS) throw new CatError('badReply', JSON.stringify(digits));
      return fromDigits(digits);
    },
    setDialHz: async dialHz => set([`FA${toDigits(dialHz, DIAL_DIGITS)}`]),
    // We read VFO A. On VFO B or a memory the radio would transmit elsewhere, just as it would in split.
    readSplit: () =>
      splitReads
        ? isAnySet(splitReads)
        : readStatus().then(status => status[STATUS.split] !== '0' || status[STATUS.vfo] !== '0', nullIfUnavailable),
    setPtt: keyed => (keyed ? set([keyCommand]) : unkey()),
    readPtt,
    readSwr: async () => null,
  };
}
